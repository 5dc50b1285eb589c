import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { easePassages } from './passages';
import { passageCutFor } from '../faults/tonal';
import { assertNear } from '../testing/assertNear';
import { mix } from '../testing/signals';
import { collect } from '../testing/streams';
import { musicLike, RATE, scaled, tone } from '../testing/synthetic';
import { differenceDb, toneIn, trackOf } from '../wash/testing/bench';

const MIDDLE = { repair: 'passages', startMs: 1000, endMs: 2000, band: null };
const MUDDY = { ...MIDDLE, kind: 'mud', excess: 2, band: { centreHz: 300, widthOctaves: 1.4 } };

const audioOf = (...channels) => ({ sampleRate: RATE, channels });
const during = ({ channels }, from, to?) => channels.map((samples) => samples.slice(from * RATE, to && to * RATE));

async function eased(audio, issues, { fromFrame = 0, blockSizes = undefined } = {}) {
  const track = easePassages(trackOf(audio, blockSizes), { profile: { issues } });
  return audioOf(...(await collect(track.blocks(fromFrame))));
}

/** The largest second difference, which a click raises far above that of a low tone. */
const sharpest = (samples) =>
  samples
    .subarray(2)
    .reduce((most, sample, at) => Math.max(most, Math.abs(sample - 2 * samples[at + 1] + samples[at])), 0);

test('a tonal passage is cut at its own frequency, with no click, and the rest keeps its samples', async () => {
  const audio = audioOf(mix(tone(-12, 3, 300), tone(-12, 3, 40)));
  const output = await eased(audio, [MUDDY]);
  assertNear(toneIn(output, 300, [1.25, 1.75]).db, -12 - passageCutFor(2), 0.05);
  assertNear(toneIn(output, 40, [1.25, 1.75]).db, -12, 0.15);
  assert.deepEqual([during(output, 0, 0.75), during(output, 2.25)], [during(audio, 0, 0.75), during(audio, 2.25)]);
  assert.ok(sharpest(output.channels[0]) <= 1.01 * sharpest(audio.channels[0]));
});

test('an inverted passage is turned back, with no click', async () => {
  const left = tone(-12, 3, 200);
  const output = await eased(audioOf(left, scaled(left, -1)), [{ ...MIDDLE, kind: 'out-of-phase', excess: 40 }]);
  assert.deepEqual(...during(output, 1.125, 1.875));
  assert.ok(sharpest(output.channels[1]) <= 1.5 * sharpest(left));
});

test('a passage that is too wide is narrowed, at the same power', async () => {
  const [mid, side] = [tone(-18, 3, 200), tone(-15, 3, 500)];
  const excess = 10 * Math.log10(3) - 3;
  const output = await eased(audioOf(mix(mid, side), mix(mid, scaled(side, -1))), [
    { ...MIDDLE, kind: 'out-of-phase', excess },
  ]);
  const [midDb, sideDb] = [200, 500].map((hz) => toneIn(output, hz, [1.25, 1.75]).db);
  assertNear(sideDb - midDb, -2, 0.05);
  assertNear(10 ** (midDb / 10) + 10 ** (sideDb / 10), 10 ** -1.8 + 10 ** -1.5, 1e-4);
});

test('a run from any frame, in blocks of any size, agrees with the whole', async () => {
  const audio = audioOf(musicLike(3), musicLike(3, 2));
  const issues = [MUDDY, { ...MIDDLE, kind: 'out-of-phase', excess: 1, startMs: 1500, endMs: 3000 }];
  const whole = await eased(audio, issues);
  const runs = fc.record({
    fromFrame: fc.integer({ min: 0, max: 3 * RATE - 1 }),
    blockSizes: fc.array(fc.integer({ min: 100, max: 8192 }), { minLength: 1, maxLength: 3 }),
  });
  const agrees = async (run) => {
    const expected = whole.channels.map((samples) => samples.subarray(run.fromFrame));
    return differenceDb((await eased(audio, issues, run)).channels, expected) < -80;
  };
  await fc.assert(fc.asyncProperty(runs, agrees), { seed: 1, numRuns: 20 });
});
