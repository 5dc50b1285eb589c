import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { LimiterGain } from './limiterGain';
import { assertNear } from '../testing/assertNear';

/** The gain at the end of each cell, under a threshold of 1. */
function gainsFor(peaks, cellsPerSecond = 1000, batch = 256) {
  const limiter = new LimiterGain(1, cellsPerSecond, batch);
  const values = new Float32Array(batch * Math.ceil((peaks.length + limiter.delayCells) / batch));
  values.set(peaks);
  for (let at = 0; at < values.length; at += batch) limiter.run(values.subarray(at, at + batch));
  return values.slice(limiter.delayCells, limiter.delayCells + peaks.length);
}

test('both ends of every cell hold its peak, at any rate and in batches of any size', () => {
  const peak = fc.oneof({ arbitrary: fc.constant(0.5), weight: 30 }, fc.float({ min: 0, max: 100, noNaN: true }));
  const anyPeaks = fc.array(peak, { minLength: 300, maxLength: 600 });
  fc.assert(
    fc.property(
      anyPeaks,
      fc.integer({ min: 20, max: 3000 }),
      fc.integer({ min: 8, max: 300 }),
      (peaks, rate, batch) => {
        const [gains, usual] = [gainsFor(peaks, rate, batch), gainsFor(peaks, rate)];
        gains.forEach((gain, at) => {
          assert.ok(gain > 0 && gain <= 1 && gain * Math.max(peaks[at], peaks[at + 1] ?? 0) < 1.0001);
          assertNear(gain, usual[at], 1e-6);
        });
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

test('the gain stands still through the peaks of a 27 Hz beat', () => {
  const gains = gainsFor(Array.from({ length: 1000 }, (_, at) => (at % 37 === 0 ? 2 : 0.2)));
  assert.deepEqual(new Set(gains.slice(0, 999)), new Set([0.5]));
});

test('a lone hit is let go within 45 ms, and most of it within 20', () => {
  const gains = gainsFor(Array.from({ length: 400 }, (_, at) => (at === 200 ? 2 : 0.2)));
  assert.deepEqual([gains[155], gains[200], gains[245]], [1, 0.5, 1]);
  assert.ok(gains[220] > 0.79);
});
