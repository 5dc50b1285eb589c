import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { gainToDb } from './level';
import { TruePeakMeter } from './truePeak';
import { peakTone, TRUE_PEAK_CASES } from '../testing/ebuCases';
import { blocksOf, sine, whiteNoise } from '../testing/signals';

function truePeak(channels, sampleRate = 48000, sizes?) {
  const meter = new TruePeakMeter(sampleRate, channels.length);
  for (const block of blocksOf(channels, sizes)) meter.push(block);
  return meter.finish();
}

function faded(signal) {
  return signal.map((sample, at) => sample * Math.min(1, at / 500, (signal.length - 1 - at) / 500));
}

for (const sampleRate of [44100, 48000, 96000]) {
  test(`EBU Tech 3341 true-peak cases at ${sampleRate} Hz`, () => {
    for (const peakCase of TRUE_PEAK_CASES) {
      const tone = peakTone(peakCase, sampleRate);
      const error = gainToDb(truePeak([tone, tone], sampleRate)) - peakCase.dbtp;
      assert.ok(error <= 0.2 && error >= -0.4, `${JSON.stringify(peakCase)} is off by ${error} dB`);
    }
  });
}

test('a peak is found wherever it falls between two samples', () => {
  for (let offset = 0; offset < 1; offset += 1 / 16) {
    const pulse = new Float32Array(400).map((_, at) => {
      const time = at - 200 - offset;
      return Math.cos(2 * Math.PI * 0.35 * time) * Math.exp(-((time / 12) ** 2));
    });
    assert.ok(Math.abs(gainToDb(truePeak([pulse]))) < 0.03, `offset ${offset}`);
  }
});

test('skipping and block size change nothing, and the reading is never below the sample peak', () => {
  const sizes = fc.array(fc.integer({ min: 1, max: 3000 }), { minLength: 1 });
  fc.assert(
    fc.property(
      fc.nat(),
      fc.integer({ min: 1, max: 4000 }),
      fc.integer({ min: 0, max: 9 }),
      sizes,
      (seed, frames, tenths, blocks) => {
        const noise = whiteNoise(frames, -6, seed);
        for (let at = 1; at < frames; at++) noise[at] += (tenths / 10) * noise[at - 1];
        // An alarm at zero, raised afresh for each sample, makes the meter look into every gap.
        const unskipped = new TruePeakMeter(48000, 1);
        for (const block of blocksOf([noise], [1])) unskipped.push(block, 0);
        const peak = truePeak([noise], 48000, blocks);
        assert.equal(peak, unskipped.finish());
        assert.ok(noise.every((sample) => Math.abs(sample) <= peak));
      },
    ),
    { seed: 2, numRuns: 60 },
  );
});

test('the alarm sounds for a block under the record', () => {
  const meter = new TruePeakMeter(48000, 1);
  const burst = (db) => [faded(sine({ hz: 12000, db, seconds: 0.1, sampleRate: 48000, phaseDegrees: 45 }))];
  assert.deepEqual(
    [3, -0.9, -1.1].map((db) => meter.push(burst(db), 10 ** (-1 / 20))),
    [true, true, false],
  );
});
