// A song-length MP3 is decoded on workers that the engine's worker starts, from code that has been through the minifier.
import { expect, test } from '@playwright/test';

import { generate } from '@/corpus/formats/generated';
import { createNodeEngine } from 'audio-engine/node/nodeEngine';

import { chromiumView } from './support/chromiumView';
import { startPhone } from './support/phoneHarness';
import { webkitView } from './support/webkitView';

test('a long MP3 measures as in Node, in Chromium and in WebKit', async ({ browser }) => {
  const song = await generate('long.mp3 -compression_level 9', 95);
  const expected = await createNodeEngine().measure(song, {});
  for (const phone of [startPhone(chromiumView(browser), { os: 'android' }), startPhone(webkitView, { os: 'ios' })]) {
    try {
      phone.put(song, 'data/song');
      const { source, integratedLufs, truePeakDbtp } = await phone.appEngine.measure('data/song', {});
      expect(source).toEqual(expected.source);
      expect(integratedLufs).toBeCloseTo(expected.integratedLufs!, 6);
      expect(truePeakDbtp).toBeCloseTo(expected.truePeakDbtp!, 6);
    } finally {
      await phone.close();
    }
  }
});
