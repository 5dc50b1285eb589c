import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { isRefusal } from 'audio-engine';
import { seededRandom } from 'audio-engine/dsp/random';
import { nodeAac } from 'audio-engine/formats/aac/nodeAac';
import { TrackStore } from 'audio-engine/formats/trackStore';
import { EngineError } from 'audio-engine/model/errors';
import { MAX_BLOCK_FRAMES } from 'audio-engine/ports';
import { MemoryFiles } from 'audio-engine/testing/memoryFiles';
import { collect } from 'audio-engine/testing/streams';
import { checkSource } from 'audio-engine/verify/fileChecks';

import { bytesOf, junk, PACKINGS } from './formats/generated';

const MUTATIONS = Number(process.env.MUTATIONS ?? 2000);
const EDGE_NUMBERS = [0, 1, 0x7fffffff, 0x80000000, 0xffffffff, 0x00ffffff, 0xffff];

const originals: Buffer[] = [];
for (const packing of PACKINGS) originals.push(await bytesOf(packing.replace(' ', ' -metadata title=夜 '), 0.8));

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

const SPOILINGS = {
  cut: (bytes: Buffer, at: number) => bytes.subarray(0, at),
  padded: (bytes: Buffer, _at: number, length: number) => Buffer.concat([bytes, new Uint8Array(length)]),
  extended: (bytes: Buffer, _at: number, length: number) => Buffer.concat([bytes, junk(length)]),
  doubled: (bytes: Buffer) => Buffer.concat([bytes, bytes]),
  zeroed: (bytes: Buffer, at: number, length: number) =>
    Buffer.from(bytes).fill(0, at, Math.min(bytes.length, at + length)),
  garbled: (bytes: Buffer, at: number, length: number) =>
    Buffer.from(bytes).fill(junk(length), at, Math.min(bytes.length, at + length)),
};
const STATES_NO_LENGTH = /^(piped|fragments|adts|note)/;
const HAS_CHECKSUMS = /\.(flac|opus) /;

test('a file that is cut, extended or damaged ends whole, warns in verification, or is refused by name', async (t) => {
  const files = new MemoryFiles();
  const store = new TrackStore(files, nodeAac);
  function read(bytes: Uint8Array) {
    files.contents.set('file', bytes);
    return store.useFresh('file', async ({ blocks, info }) => ({ channels: await collect(blocks()), info }));
  }
  const wholes = [];
  for (const bytes of originals) wholes.push(await read(bytes));
  const outcomes = { whole: 0, warned: 0, refused: 0, 'cut with no stated length': 0 };

  const spoiled = fc.record({
    packing: fc.constantFrom(...PACKINGS),
    how: fc.constantFrom(...Object.keys(SPOILINGS)),
    place: fc.noBias(fc.nat(9999)),
    length: fc.noBias(fc.integer({ min: 1, max: 60 })).map((root) => root * root),
  });
  await fc.assert(
    fc.asyncProperty(spoiled, async ({ packing, how, place, length }) => {
      const [original, whole] = [originals, wholes].map((list) => list[PACKINGS.indexOf(packing)]);
      const at = Math.floor((place * original.length) / 10_000);
      const result = await read(SPOILINGS[how](original, at, length)).catch((error) =>
        assert.ok(isRefusal(error), error),
      );
      if (!result) return void outcomes.refused++;
      if (checkSource(null, { source: result.info }).verdict === 'warn') return void outcomes.warned++;
      // Zeros at either end cannot be told from padding, so they are a cut too.
      const isCut = how === 'cut' || (how === 'zeroed' && (at < 100 || at + length >= original.length));
      if (isCut && STATES_NO_LENGTH.test(packing)) return void outcomes['cut with no stated length']++;
      const extraFrames = result.info.frames - (how === 'doubled' ? 2 : 1) * whole.info.frames;
      const mayGrow = how === 'doubled' || packing.startsWith('piped.wav');
      // A size that is a few bytes over is no loss.
      const mayShrink = how === 'cut' && original.length - at <= 64 && /\.(wav|aiff) /.test(packing);
      assert.ok(extraFrames === 0 || (extraFrames > 0 ? mayGrow : mayShrink), `${extraFrames} frames more`);
      const isSame = whole.channels[0].every((sample, frame) => sample === (result.channels[0][frame] ?? sample));
      assert.ok(isSame || (/zeroed|garbled/.test(how) && !HAS_CHECKSUMS.test(packing)), 'the sound changed');
      outcomes.whole++;
    }),
    { seed: Number(process.env.SEED ?? 16), numRuns: MUTATIONS, endOnFailure: true },
  );
  t.diagnostic(JSON.stringify(outcomes));
});
