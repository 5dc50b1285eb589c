import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { hasten } from './hasten';
import { BANDS, SpectralFilter } from './spectralFilter';
import { powerToDb } from '../../dsp/level';
import { sum } from '../../dsp/statistics';
import { assertNear } from '../../testing/assertNear';
import { differenceDb, rmsDb } from '../../testing/noisySpeech';
import { sine, whiteNoise } from '../../testing/signals';

const rates = fc.constantFrom(8000, 22_050, 48_000, 192_000);

test('a tone reads in its own bin at its own power, and frames that are kept whole add up to the input', () => {
  const property = fc.property(rates, fc.integer({ min: 300, max: 3500 }), (sampleRate, hz) => {
    const filter = new SpectralFilter(sampleRate, 2);
    const tone = sine({ hz, db: -10, seconds: 0.2, sampleRate });
    const input = [tone, whiteNoise(tone.length, -50, hz)];
    const powers = filter.analyze(input, 0);
    assertNear(powers.indexOf(Math.max(...powers)) + 0.5, hz / filter.binHz, 0.55);
    assertNear(powerToDb(sum(powers)), rmsDb(tone), 0.1);

    filter.restart(powers.slice());
    for (let start = 0; start < 3 * filter.hop; start += filter.hop) {
      filter.analyze(input, start);
      filter.suppress(new Uint8Array(BANDS), 1).forEach((output, side) => {
        assert.ok(start === 0 || differenceDb(output, input[side].subarray(start)) < -130);
      });
    }
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});

test('hastened sound keeps its pitch and level, and each part its place', () => {
  const property = fc.property(rates, fc.integer({ min: 85, max: 300 }), (sampleRate, hz) => {
    const input = sine({ hz, db: -10, seconds: 4, sampleRate }).fill(0, 2 * sampleRate);
    const output = new Float32Array(2 * sampleRate);
    hasten(input, output, sampleRate);
    const sound = output.subarray(0, sampleRate);
    assertNear(sound.filter((sample, at) => sample > 0 && sound[at - 1] <= 0).length, hz, 0.02 * hz);
    assertNear(rmsDb(sound), rmsDb(input.subarray(0, sampleRate)), 0.3);
    assert.equal(rmsDb(output.subarray(Math.round(1.03 * sampleRate))), -Infinity);
  });
  fc.assert(property, { seed: 1, numRuns: 12 });
});
