import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { LoudnessMeter } from './loudness';
import { loudnessRangeLu } from './loudnessScale';
import { assertNear } from '../testing/assertNear';
import { LOUDNESS_CASES, RANGE_CASES, steppedTone } from '../testing/ebuCases';
import { blocksOf, sine, whiteNoise } from '../testing/signals';

function measured(channels, sampleRate, sizes?) {
  const meter = new LoudnessMeter(sampleRate, channels.length);
  for (const block of blocksOf(channels, sizes)) meter.push(block);
  return meter;
}

function toneSteps(sampleRate, ...steps) {
  const signal = steppedTone(steps, sampleRate);
  return measured([signal, signal], sampleRate);
}

for (const rate of [44100, 48000, 96000]) {
  test(`EBU Tech 3341 loudness cases at ${rate} Hz`, () => {
    for (const { steps, lufs } of LOUDNESS_CASES) assertNear(toneSteps(rate, ...steps).integratedLufs(), lufs, 0.1);
  });

  test(`EBU Tech 3342 range cases at ${rate} Hz`, () => {
    for (const { steps, lu } of RANGE_CASES) assertNear(loudnessRangeLu(toneSteps(rate, ...steps).stepPowers), lu, 1);
  });
}

test('mono counts as one channel', () => {
  assertNear(measured([sine({ hz: 1000, db: -20, seconds: 2, sampleRate: 48000 })], 48000).integratedLufs(), -23, 0.05);
});

test('a clip under 400 ms is measured ungated, and has no range', () => {
  const meter = toneSteps(48000, [-20, 0.1], [-90, 0.1]);
  assertNear(meter.integratedLufs(), -23, 0.1);
  assert.equal(loudnessRangeLu(meter.stepPowers), null);
});

test('silence and no audio at all have no loudness', () => {
  assert.equal(measured([new Float32Array(48000)], 48000).integratedLufs(), null);
  assert.equal(new LoudnessMeter(48000, 2).integratedLufs(), null);
});

test('the reading does not depend on block size', () => {
  const noise = [whiteNoise(30000, -10, 1), whiteNoise(30000, -20, 2)];
  const expected = measured(noise, 44100).integratedLufs();
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 20000 }), { minLength: 1 }), (sizes) =>
      assertNear(measured(noise, 44100, sizes).integratedLufs(), expected, 1e-9),
    ),
    { seed: 1, numRuns: 20 },
  );
});
