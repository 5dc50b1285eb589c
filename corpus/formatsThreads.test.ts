import assert from 'node:assert/strict';
import { test } from 'node:test';

import { nodeAac } from 'audio-engine/formats/aac/nodeAac';
import { TrackStore } from 'audio-engine/formats/trackStore';
import { nodeFiles } from 'audio-engine/node/nodeFiles';

import { generate } from './formats/generated';
import { assertReadsLikeFfmpeg } from './formats/reading';

// The smaller its frames, the more of them a frame's data can reach back through.
for (const packing of ['long-vbr.mp3 -q:a 5 -ar 48000', 'long-small.mp3 -b:a 8k -ar 24000']) {
  test(`a long MP3 has no seam between its threads' runs: ${packing}`, async () => {
    const rate = Number(packing.split(' ').at(-1));
    await assertReadsLikeFfmpeg(await generate(`${packing} -compression_level 9`, 4_100_000 / rate));
  });
}

test('a reader that stops early leaves no thread running', async () => {
  const file = await generate('long-left.mp3 -ac 1 -compression_level 9', 95);
  const threads = () => process.report.getReport().workers.length;
  const before = threads();
  await new TrackStore(nodeFiles, nodeAac).useFresh(file, async (track) => {
    for await (const block of track.blocks()) {
      assert.ok(block[0].length > 0 && threads() > before);
      break;
    }
  });
  for (let tries = 0; threads() > before; tries++) {
    assert.ok(tries < 200, 'a thread is still running');
    await new Promise((resolve) => setTimeout(resolve, 50));
  }
});
