import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { MAX_BLOCK_FRAMES } from '../ports';
import { resampled } from './resampler';
import { sine, whiteNoise } from '../testing/signals';
import { collect, streamOf } from '../testing/streams';

const SECONDS = 0.25;

/** The worst difference from the ideal result, in dB under the tone. The ends, where the tone starts, are left out. */
async function errorDb(hz, fromRate, toRate) {
  const tone = (sampleRate) => sine({ hz, db: 0, seconds: SECONDS, sampleRate, phaseDegrees: 30 });
  const [output] = await collect(resampled(streamOf([tone(fromRate)]), 1, fromRate, toRate));
  const ideal = hz < toRate / 2 ? tone(toRate) : new Float32Array(output.length);
  const edge = Math.floor(output.length / 8);
  const errors = output.subarray(edge, -edge).map((sample, at) => Math.abs(sample - ideal[at + edge]));
  return 20 * Math.log10(errors.reduce((worst, error) => Math.max(worst, error)));
}

// An error under -100 dB against the ideal tone bounds ripple, delay, images and aliases at once.
for (const [fromRate, toRate] of [
  [44_100, 48_000],
  [48_000, 44_100],
  [96_000, 44_100],
  [192_000, 48_000],
  [44_101, 48_000],
]) {
  test(`${fromRate} to ${toRate} Hz is flat and clean to 20 kHz, with no delay`, async () => {
    for (const hz of [20, 997, 5000, 12_345, 17_000, 19_500, 19_900, 20_000]) {
      const error = await errorDb(hz, fromRate, toRate);
      assert.ok(error < -100, `${hz} Hz: ${error} dB`);
    }
  });
}

test('what the lower rate cannot carry is removed, not folded back', async () => {
  for (const hz of [22_060, 22_200, 23_000, 23_900]) assert.ok((await errorDb(hz, 48_000, 44_100)) < -100, `${hz} Hz`);
  for (const hz of [24_010, 40_000, 95_000]) assert.ok((await errorDb(hz, 192_000, 48_000)) < -100, `${hz} Hz`);
});

test('a low rate is raised without images', async () => {
  for (const hz of [300, 3600]) assert.ok((await errorDb(hz, 8000, 44_100)) < -100, `${hz} Hz`);
});

test('the output has the exact length, in bounded blocks, whatever the sizes of the input blocks', async () => {
  const rate = fc.constantFrom(8000, 22_050, 44_100, 48_000, 96_000);
  const sizes = fc.array(fc.integer({ min: 1, max: MAX_BLOCK_FRAMES }), { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(rate, rate, fc.integer({ min: 1, max: 20_000 }), sizes, async (from, to, frames, blockSizes) => {
      const input = [whiteNoise(frames, -6, 1), whiteNoise(frames, -6, 2)];
      const output = await collect(resampled(streamOf(input, blockSizes), 2, from, to));
      assert.equal(output[0].length, Math.max(1, Math.round((frames * to) / from)));
      assert.deepEqual([output[1]], await collect(resampled(streamOf([input[1]]), 1, from, to)));
      for await (const block of resampled(streamOf(input), 2, from, to)) assert.ok(block[0].length <= MAX_BLOCK_FRAMES);
    }),
    { seed: 6, numRuns: 20 },
  );
});
