// Bundles the AAC encoder's thread, the engine's worker for the web app, and the phone's page around that worker.
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { build, type BuildOptions, type Plugin } from 'esbuild';

const engine = join(import.meta.dirname, '../modules/audio-engine');
const generated = join(engine, 'generated');

async function bundle(entry: string, options: BuildOptions): Promise<string> {
  const { outputFiles, metafile } = await build({
    entryPoints: [join(engine, 'src', entry)],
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

/** Only the page's own script may run, and nothing may be fetched, framed or submitted. Workers inherit this. */
function pageAround(script: string): string {
  const hash = createHash('sha256').update(script).digest('base64');
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${hash}' 'wasm-unsafe-eval'`,
    'worker-src blob:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${policy}"><script>${script}</script>`;
}

/** Renamed into place, so that a running bundler never reads half a file. */
function writeModule(name: string, text: string): void {
  const file = join(generated, `${name}.ts`);
  const part = `${file}.${process.pid}`;
  writeFileSync(part, `export const ${name}: string = ${JSON.stringify(text)};\n`);
  renameSync(part, file);
}

/** The encoder's package ships its WebAssembly loader as CommonJS, with one `import.meta` that nothing needs. */
const libavAac: Plugin = {
  name: 'libav-aac',
  setup({ onResolve, onLoad }) {
    const main = createRequire(join(engine, 'package.json')).resolve('@mediabunny/aac-encoder');
    const path = join(main, '../../modules/build/aac.js');
    onResolve({ filter: /^libav-aac$/ }, () => ({ path, namespace: 'libav-aac' }));
    onLoad({ filter: /./, namespace: 'libav-aac' }, () => ({
      contents: `${readFileSync(path, 'utf8').replace('import.meta.url', '""')}\nmodule.exports = exports.default;`,
    }));
  },
};

const target = ['safari16.4', 'chrome110'];
const aacThreadSource = await bundle('formats/write/aacThreadMain.ts', { target, plugins: [libavAac] });
mkdirSync(generated, { recursive: true });
writeModule('aacThreadSource', aacThreadSource);

const workerSource = await bundle('worker/workerMain.ts', { target });
// The page must still parse in a WebView that is too old for the worker, so that it can say so.
const pageScript = await bundle('worker/pageMain.ts', {
  target: 'es2015',
  supported: { 'template-literal': false },
  define: { WORKER_SOURCE: JSON.stringify(workerSource) },
});

writeModule('workerSource', workerSource);
writeModule('enginePage', pageAround(pageScript));
