// Compiles each file of the engine's assembly/ folder into its own WebAssembly module.
// Files in its subfolders are shared parts. Pass names to build only those.
import { execFile } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';

const engine = join(import.meta.dirname, '../modules/audio-engine');
const generated = join(engine, 'generated/kernels');
// Run as its own process: loading the compiler through tsx takes ten times as long as compiling.
const compiler = createRequire(import.meta.url).resolve('assemblyscript/bin/asc.js');
const FLAGS = '-O3 --enable simd --runtime stub --noAssert --use abort= --uncheckedBehavior always'.split(' ');

async function compile(name: string): Promise<void> {
  const wasm = join(generated, `${name}.wasm`);
  await promisify(execFile)(process.execPath, [compiler, `assembly/${name}.ts`, '-o', wasm, ...FLAGS], { cwd: engine });
  // Renamed into place, so that a running test or bundler never reads half a file.
  const target = join(generated, `${name}.ts`);
  writeFileSync(`${target}.part`, `export const wasmBase64: string = '${readFileSync(wasm, 'base64')}';\n`);
  renameSync(`${target}.part`, target);
  rmSync(wasm);
}

const allNames = readdirSync(join(engine, 'assembly'))
  .filter((file) => file.endsWith('.ts'))
  .map((file) => basename(file, '.ts'));
const requested = process.argv.slice(2);

mkdirSync(generated, { recursive: true });
await Promise.all((requested.length > 0 ? requested : allNames).map(compile));
