// The web host by itself: the real worker and the real app files, on OPFS.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '@playwright/test';

import { cleanRecordings, scratchFolder } from '@/corpus/support/recordings';
import { createNodeEngine } from 'audio-engine/node/nodeEngine';

import { tune } from './support/washJob';
import { openWebHost } from './support/webHost';

test('a picked file renders as in Node, and no file is replaced or left over', async ({ page }) => {
  const song = cleanRecordings('music').find((file) => !file.endsWith('.m4a'))!;
  const node = createNodeEngine();
  const master = await tune(node, song);
  const output = join(scratchFolder(), 'after.wav');
  await node.render(song, { ...master, output });

  await openWebHost(page, song);
  const seen = await page.evaluate(async (request) => {
    const { appEngine, deviceFiles } = window.host;
    await deviceFiles.adopt(await deviceFiles.pickAudio(), 'cache/new/song');
    await deviceFiles.move('cache/new/song', 'data/one/song');
    const render = () => appEngine.render('data/one/song', { ...request, output: 'data/one/after.wav' });
    await render();
    const again = await render().catch((error) => error.code);
    const bytes = await (await fetch((await deviceFiles.playable('data/one/after.wav')).uri)).arrayBuffer();
    const drafts = await (await navigator.storage.getDirectory()).getDirectoryHandle('drafts');
    const result = {
      again,
      digest: btoa(String.fromCharCode(...new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)))),
      names: (await deviceFiles.list('data/one')).sort(),
      size: await deviceFiles.sizeOf('data'),
      hasNoDrafts: (await drafts.keys().next()).done,
    };
    await deviceFiles.remove('data/one');
    return { ...result, isGone: !(await deviceFiles.exists('data/one')) };
  }, master);

  expect(seen).toEqual({
    again: 'write-failed',
    digest: createHash('sha256').update(readFileSync(output)).digest('base64'),
    names: ['after.wav', 'song'],
    size: readFileSync(song).length + readFileSync(output).length,
    hasNoDrafts: true,
    isGone: true,
  });
});
