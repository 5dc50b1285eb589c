// Starts the `wash` command from a fresh bundle of its sources. A TypeScript loader would cost every run a second or
// more and over 100 MB, and as much again on each encoder's thread.
import { rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { build, stop } from 'esbuild';

const { outputFiles } = await build({
  entryPoints: [fileURLToPath(new URL('main.ts', import.meta.url))],
  bundle: true,
  platform: 'node',
  format: 'esm',
  packages: 'external',
  write: false,
});
await stop();

// Inside the project, so that it finds its packages. Its name is this run's own, since runs can overlap.
const bundle = new URL(`../../generated/wash-${process.pid}.js`, import.meta.url);
writeFileSync(bundle, outputFiles[0].contents);
process.once('exit', () => rmSync(bundle, { force: true }));
await import(bundle.href);
