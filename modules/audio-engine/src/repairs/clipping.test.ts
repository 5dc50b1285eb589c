import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { declipped } from './clipping';
import { Inpainter } from '../dsp/inpainter';
import { clamp, powerToDb } from '../dsp/level';
import { dot } from '../dsp/statistics';
import { concat, mix } from '../testing/signals';
import { collect } from '../testing/streams';
import { RATE, reportOn, scaled, tone } from '../testing/synthetic';
import { recipeFor } from '../wash/plan';
import { trackOf } from '../wash/testing/bench';

const chord = (seconds, hz = 217) => mix(...[1, 1.51, 2.37].map((ratio) => tone(-10, seconds, ratio * hz)));
const cut = (signal, low, high) => signal.map((sample) => clamp(sample, -low, high));

function repaired(...channels) {
  const profile = reportOn(...channels);
  return declipped(trackOf({ sampleRate: RATE, channels }), { profile, ...recipeFor(profile) });
}

function errorDb(signal, clean) {
  const error = mix(signal, scaled(clean, -1));
  return powerToDb(dot(error, error));
}

test('cut tops come back, also where the two sides were cut unlike, and no other sample changes', async () => {
  const level = fc.integer({ min: 50, max: 75 }).map((percent) => percent / 100);
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 80, max: 400 }), level, level, async (hz, low, high) => {
      const [clean, other] = [chord(0.8, hz), scaled(chord(0.8, 1.2 * hz), 0.4)];
      const clipped = cut(clean, low, high);
      const [left, right] = await collect(repaired(clipped, other).blocks());
      assert.ok(errorDb(left, clean) < errorDb(clipped, clean) - 20);
      assert.ok(left.every((sample, at) => sample === clipped[at] || clipped[at] !== clean[at]));
      assert.deepEqual(right, other);
    }),
    { seed: 1, numRuns: 6 },
  );
});

test('louder, whole sound beside a passage that was turned down stays as it is', async () => {
  const input = concat([chord(1), scaled(cut(chord(1), 0.6, 0.6), 0.5), chord(1)]);
  const [output] = await collect(repaired(input).blocks());
  const changed = (sample, at) => sample !== input[at];
  assert.ok(output.findIndex(changed) >= RATE && output.findLastIndex(changed) < 2 * RATE);
});

test('a second run, from anywhere, gives the same audio without rebuilding it', async (t) => {
  const track = repaired(cut(chord(3), 0.6, 0.6));
  const [first] = await collect(track.blocks());
  const fill = t.mock.method(Inpainter.prototype, 'fill');
  assert.deepEqual(await collect(track.blocks(50_001)), [first.slice(50_001)]);
  assert.equal(fill.mock.callCount(), 0);
});
