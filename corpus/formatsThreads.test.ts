import assert from 'node:assert/strict';
import { test } from 'node:test';

import { nodeAac } from 'audio-engine/formats/aac/nodeAac';
import { TrackStore } from 'audio-engine/formats/trackStore';
import { nodeFiles } from 'audio-engine/node/nodeFiles';

import { generate } from './formats/generated';
import { assertReadsLikeFfmpeg } from './formats/reading';

const threads = () => process.report.getReport().workers.length;
const before = threads();

async function threadsEnded() {
  for (let tries = 0; threads() > before; tries++) {
    assert.ok(tries < 200, 'a thread is still running');
    await new Promise((resolve) => setTimeout(resolve, 50));
  }
}

// The smaller its frames, the more of them a frame's data can reach back through.
for (const packing of ['long-vbr.mp3 -q:a 5 -ar 48000', 'long-small.mp3 -b:a 8k -ar 24000']) {
  test(`a long MP3 has no seam between its threads' runs: ${packing}`, async () => {
    const rate = Number(packing.split(' ').at(-1));
    await assertReadsLikeFfmpeg(await generate(`${packing} -compression_level 9`, 4_100_000 / rate));
  });
}

test('a long FLAC is the same from its thread', async () => {
  await assertReadsLikeFfmpeg(await generate('long.flac', 40));
});

for (const [packing, seconds] of [
  ['long-left.mp3 -ac 1 -compression_level 9', 95],
  ['long-left.flac', 40],
] as const)
  test(`a short read starts no thread, and one that stops early leaves none running: ${packing}`, async () => {
    const file = await generate(packing, seconds);
    await threadsEnded();
    await new TrackStore(nodeFiles, nodeAac).useFresh(file, async (track) => {
      let frames = 0;
      for await (const block of track.blocks()) {
        if (frames === 0) assert.equal(threads(), before);
        if ((frames += block[0].length) < 25 * track.info.sampleRate) continue;
        return assert.ok(threads() > before);
      }
    });
    await threadsEnded();
  });
