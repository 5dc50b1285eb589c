// Bundles the engine's worker for the web app, and the phone's inline page around the same worker.
import { createHash } from 'node:crypto';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { build, type BuildOptions } from 'esbuild';

const engine = join(import.meta.dirname, '../modules/audio-engine');
const generated = join(engine, 'generated');

async function bundle(entry: string, options: BuildOptions): Promise<string> {
  const { outputFiles, metafile } = await build({
    entryPoints: [join(engine, 'src/worker', entry)],
    bundle: true,
    minify: true,
    format: 'iife',
    legalComments: 'eof',
    // The codecs name these for Node, in branches that a browser never takes.
    external: ['worker_threads', 'node:*'],
    ...options,
    write: false,
    metafile: true,
  });
  if (Object.keys(metafile.inputs).some((input) => input.includes('@audio/decode-aac')))
    throw new Error('The GPL AAC decoder is for Node only, and must stay out of the app.');
  return outputFiles[0].text;
}

/** Only the page's own script may run, and nothing may be framed, submitted or asked of a network. Workers inherit this. */
function pageAround(script: string): string {
  const hash = createHash('sha256').update(script).digest('base64');
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${hash}' 'wasm-unsafe-eval'`,
    'worker-src blob:',
    'connect-src file:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return `<meta http-equiv="Content-Security-Policy" content="${policy}"><script>${script}</script>`;
}

/** Renamed into place, so that a running bundler never reads half a file. */
function writeModule(name: string, text: string): void {
  const target = join(generated, `${name}.ts`);
  const part = `${target}.${process.pid}`;
  writeFileSync(part, `export const ${name}: string = ${JSON.stringify(text)};\n`);
  renameSync(part, target);
}

mkdirSync(generated, { recursive: true });
const target = ['safari16.4', 'chrome110'];
// First, since the engine holds these scripts, in Node too.
writeModule(
  'noiseThreadSource',
  await bundle('../repairs/noise/threadMain.ts', { target, loader: { '.wasm': 'binary' } }),
);
writeModule('flacThreadSource', await bundle('../formats/flac/threadMain.ts', { target }));
writeModule('meterThreadSource', await bundle('../metering/threadMain.ts', { target }));
const workerSource = await bundle('workerMain.ts', { target });
// The page must still parse in a WebView that is too old for the worker, so that it can say so.
const pageScript = await bundle('pageMain.ts', {
  target: 'es2015',
  supported: { 'template-literal': false },
  define: { WORKER_SOURCE: JSON.stringify(workerSource) },
});

writeModule('workerSource', workerSource);
writeModule('enginePage', pageAround(pageScript));
