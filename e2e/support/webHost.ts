import { join } from 'node:path';

import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';

function hostScript(): string {
  const contents = `
    export { appEngine } from './src/audio/engine/appEngine';
    export { deviceFiles } from './src/storage/files/deviceFiles';
  `;
  return buildSync({
    stdin: { contents, resolveDir: join(import.meta.dirname, '../..') },
    bundle: true,
    globalName: 'host',
    write: false,
    resolveExtensions: ['.web.ts', '.web.js', '.ts', '.js'],
    external: ['expo-modules-core'],
    banner: { js: 'var require = () => ({ Platform: { isDOMAvailable: true } });' },
    logLevel: 'error',
  }).outputFiles[0].text;
}

/** A page with the web app's engine and files as `window.host`, and no screens. Its file picker picks `file`. */
export async function openWebHost(page: Page, file: string): Promise<void> {
  await page.route('http://localhost/', (route) => route.fulfill({ contentType: 'text/html', body: '<p>Host' }));
  await page.goto('http://localhost/');
  await page.addScriptTag({ content: hostScript() });
  page.on('filechooser', (chooser) => chooser.setFiles(file));
  await page.click('p');
}
