// Compiles each file of the engine's assembly/ folder into its own WebAssembly module.
// Files in its subfolders are shared parts. Pass names to build only those.
import { mkdirSync, readdirSync, renameSync, writeFileSync } from 'node:fs';
import { basename, join, relative } from 'node:path';

import asc from 'assemblyscript/asc';

const engine = join(import.meta.dirname, '../modules/audio-engine');
const sources = join(engine, 'assembly');
const generated = join(engine, 'generated/kernels');
const FLAGS = [
  '-O3',
  '--enable',
  'simd',
  '--runtime',
  'stub',
  '--noAssert',
  '--use',
  'abort=',
  '--uncheckedBehavior',
  'always',
];

async function compile(name: string): Promise<void> {
  let wasm: Uint8Array | string = '';
  const entry = relative(process.cwd(), join(sources, `${name}.ts`));
  const { error, stderr } = await asc.main([entry, '--outFile', 'kernel.wasm', ...FLAGS], {
    writeFile: (_name, contents) => void (wasm = contents),
  });
  if (error) throw new Error(`${entry} did not compile:\n${stderr.toString()}`);
  // Renamed into place, so that a running test or bundler never reads half a file.
  const target = join(generated, `${name}.ts`);
  writeFileSync(`${target}.part`, `export const wasmBase64: string = '${Buffer.from(wasm).toString('base64')}';\n`);
  renameSync(`${target}.part`, target);
}

const allNames = readdirSync(sources)
  .filter((file) => file.endsWith('.ts'))
  .map((file) => basename(file, '.ts'));
const requested = process.argv.slice(2);

mkdirSync(generated, { recursive: true });
for (const name of requested.length > 0 ? requested : allNames) await compile(name);
