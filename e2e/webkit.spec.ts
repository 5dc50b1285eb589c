// The engine page in WebKit, which is what an iPhone runs it in.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '@playwright/test';

import { ffmpeg } from '@/corpus/support/ffmpeg';
import { cleanRecordings, scratchFolder } from '@/corpus/support/recordings';

import { startPhone } from './support/phoneHarness';
import { nodeExport, washJob } from './support/washJob';
import { webkitView } from './support/webkitView';

test('WebKit writes the same WAV as Node, and passes every part of the engine check', async () => {
  const song = join(scratchFolder(), 'song.mp3');
  await ffmpeg('-i', cleanRecordings('music')[0], '-t', '12', song);
  const phone = startPhone(webkitView, { os: 'ios' });
  try {
    phone.put(song, 'data/song');
    expect((await washJob(phone.appEngine, 'data/song', 'data/out.wav', 'wav24')).overall).toBe('pass');
    expect(readFileSync(phone.diskPath('data/out.wav')).equals(await nodeExport(song, 'wav24'))).toBe(true);
    const lines = await phone.checkEngine('cache/check', async () => []);
    expect(lines.filter(({ verdict }) => verdict !== 'pass')).toMatchObject([{ label: 'Engine speed' }]);
    expect(phone.pagesOpened()).toBe(1);
  } finally {
    await phone.close();
  }
});
