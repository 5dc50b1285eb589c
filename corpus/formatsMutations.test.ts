import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { seededRandom } from 'audio-engine/dsp/random';
import { nodeAac } from 'audio-engine/formats/aac/nodeAac';
import { TrackStore } from 'audio-engine/formats/trackStore';
import { EngineError } from 'audio-engine/model/errors';
import { MAX_BLOCK_FRAMES } from 'audio-engine/ports';
import { MemoryFiles } from 'audio-engine/testing/memoryFiles';

import { generate, PACKINGS } from './formats/generated';

const MUTATIONS = Number(process.env.MUTATIONS ?? 2000);
const EDGE_NUMBERS = [0, 1, 0x7fffffff, 0x80000000, 0xffffffff, 0x00ffffff, 0xffff];

/** Most changes land near the ends of the file, where its headers and index are. */
function mutate(original: Buffer, seed: number): Buffer {
  const random = seededRandom(seed);
  const below = (limit: number) => Math.floor(random() * limit);
  const last = original.length - 4;
  const place = () => [below(100), below(1000), last - below(1000), below(last)][below(4)];
  const bytes = Buffer.from(original);
  if (below(5) === 0) return bytes.subarray(0, place());
  if (below(8) === 0) return Buffer.concat([bytes.subarray(0, place()), bytes.subarray(place())]);
  for (let changes = 1 + below(6); changes > 0; changes--) {
    if (below(3) === 0) bytes.writeUInt32BE(EDGE_NUMBERS[below(EDGE_NUMBERS.length)], place());
    else bytes[place()] = below(256);
  }
  return bytes;
}

test(`${MUTATIONS} mutations and truncations each end in audio or a named error`, { timeout: 600_000 }, async (t) => {
  const originals: Buffer[] = [];
  for (const packing of PACKINGS) originals.push(readFileSync(await generate(packing, 0.8, '-metadata', 'title=夜')));
  const files = new MemoryFiles();
  const outcomes: Record<string, number> = {};

  for (let seed = 0; seed < MUTATIONS; seed++) {
    const label = `seed ${seed}, ${PACKINGS[seed % PACKINGS.length]}`;
    files.contents.set('file', mutate(originals[seed % originals.length], seed));
    const outcome = await new TrackStore(files, nodeAac)
      .use('file', async ({ info, blocks }) => {
        let frames = 0;
        for await (const block of blocks()) {
          const { length } = block[0];
          assert.ok(block.length === info.channels && length > 0 && length <= MAX_BLOCK_FRAMES, label);
          assert.ok(
            block.every((samples) => samples.length === length && samples.every(Number.isFinite)),
            label,
          );
          frames += length;
        }
        assert.equal(info.frames, frames, label);
        return 'audio';
      })
      .catch((error) => (error instanceof EngineError ? error.code : Promise.reject(error)));
    outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
  }

  const peakMb = Math.round(process.resourceUsage().maxRSS / 1024);
  t.diagnostic(`${JSON.stringify(outcomes)}, peak memory ${peakMb} MB`);
  assert.ok(peakMb < 600, `${peakMb} MB`);
});
