// Compiles each file of the engine's assembly/ folder into its own WebAssembly module, unless that is up to date.
// Files in its subfolders are shared parts. Pass names to consider only those.
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { Semaphore } from 'async-mutex';

const require = createRequire(import.meta.url);
const engine = join(import.meta.dirname, '../modules/audio-engine');
const generated = join(engine, 'generated/kernels');
// Run as its own process: loading the compiler through tsx takes ten times as long as compiling.
const compiler = require.resolve('assemblyscript/bin/asc.js');
const { version } = require('assemblyscript/package.json') as { version: string };
/**
 * Chromium has room for about 125 WebAssembly memories in all of a page's threads, and a thread collects its dead ones
 * only when they add up to many bytes. So each claims 8 MB, which costs nothing while it is untouched.
 */
const MEMORY_PAGES = 128;
const FLAGS =
  `-O3 --enable simd --runtime stub --noAssert --use abort= --uncheckedBehavior always --initialMemory ${MEMORY_PAGES}`.split(
    ' ',
  );

/** The text of a file and of all that it imports, by path. */
function sourcesOf(file: string, found = new Map<string, string>()): Map<string, string> {
  if (found.has(file)) return found;
  const text = readFileSync(file, 'utf8');
  found.set(file, text);
  for (const [, path] of text.matchAll(/from '(\.[^']+)'/g)) sourcesOf(join(dirname(file), `${path}.ts`), found);
  return found;
}

async function compile(name: string): Promise<void> {
  const source = `assembly/${name}.ts`;
  const target = join(generated, `${name}.ts`);
  const inputs = JSON.stringify([version, FLAGS, ...sourcesOf(join(engine, source)).values()]);
  const stamp = `// ${createHash('sha256').update(inputs).digest('hex')}\n`;
  if (existsSync(target) && readFileSync(target, 'utf8').startsWith(stamp)) return;

  const wasm = join(generated, `${name}.wasm`);
  await promisify(execFile)(process.execPath, [compiler, source, '-o', wasm, ...FLAGS], { cwd: engine });
  // Renamed into place, so that a running test or bundler never reads half a file.
  writeFileSync(`${target}.part`, `${stamp}export const wasmBase64: string = '${readFileSync(wasm, 'base64')}';\n`);
  renameSync(`${target}.part`, target);
  rmSync(wasm);
}

const allNames = readdirSync(join(engine, 'assembly'))
  .filter((file) => file.endsWith('.ts'))
  .map((file) => basename(file, '.ts'));
const requested = process.argv.slice(2);
const cores = new Semaphore(availableParallelism());

mkdirSync(generated, { recursive: true });
await Promise.all((requested.length > 0 ? requested : allNames).map((name) => cores.runExclusive(() => compile(name))));
