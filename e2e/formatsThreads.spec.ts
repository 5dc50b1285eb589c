// A long MP3 or FLAC is decoded on workers that the engine's worker starts, from code that has been minified.
import { expect, test } from '@playwright/test';

import { generate } from '@/corpus/formats/generated';
import { createNodeEngine } from 'audio-engine/node/nodeEngine';

import { chromiumView } from './support/chromiumView';
import { startPhone } from './support/phoneHarness';
import { webkitView } from './support/webkitView';

test('a long MP3, a long FLAC and Opus measure as in Node, in Chromium and in WebKit', async () => {
  const songs = [
    await generate('long.mp3 -compression_level 9', 95),
    await generate('long.flac', 40),
    await generate('note.opus'),
  ];
  const node = createNodeEngine();
  const expected = await Promise.all(songs.map((song) => node.measure(song, {})));
  for (const phone of [startPhone(chromiumView(), { os: 'android' }), startPhone(webkitView, { os: 'ios' })]) {
    try {
      for (const [index, song] of songs.entries()) {
        phone.put(song, `data/song${index}`);
        const { source, integratedLufs, truePeakDbtp } = await phone.appEngine.measure(`data/song${index}`, {});
        expect(source).toEqual(expected[index].source);
        expect(integratedLufs).toBeCloseTo(expected[index].integratedLufs!, 6);
        expect(truePeakDbtp).toBeCloseTo(expected[index].truePeakDbtp!, 6);
      }
    } finally {
      await phone.close();
    }
  }
});
