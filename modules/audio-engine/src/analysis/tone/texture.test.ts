import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { TextureLog } from './texture';
import { toneSpectrum } from './toneLog';
import { filtered } from '../../dsp/filtered';
import { bell } from '../../dsp/filterShape';
import { concat } from '../../testing/signals';
import { musicLike, RATE, scaled, silence } from '../../testing/synthetic';
import { TONE_GRID } from '../bandGrid';

const BANDS = TONE_GRID.within([200, 12000]);
const BEATS = musicLike(6).map((sample, at) => sample * Math.exp(-(at % 9000) / 3000));

function textureOf(signal) {
  const log = new TextureLog();
  toneSpectrum(RATE, 1, (powers, flatness) => log.add(powers, flatness)).push([signal]);
  return log.finish();
}

function largestChange(...signals) {
  const [a, b] = signals.map(textureOf).map(({ othersDb, traits }) => [...othersDb, ...traits]);
  return Math.max(...a.flatMap((values, trait) => BANDS.map((band) => Math.abs(values[band] - b[trait][band]))));
}

test('a bell of 9 dB moves no trait by a tenth of that, at any level', () => {
  const cases = fc.tuple(fc.integer({ min: 250, max: 7000 }), fc.constantFrom(1, 1e-4));
  const staysPut = ([centreHz, gain]) =>
    largestChange(BEATS, filtered(scaled(BEATS, gain), [bell({ centreHz, widthOctaves: 1.4 }, 9, RATE)])) < 0.9;
  fc.assert(fc.property(cases, staysPut), { seed: 1, numRuns: 10 });
});

test('the length of the silence around a track changes nothing', () => {
  const padded = (frames) => concat([new Float32Array(frames), BEATS, new Float32Array(frames)]);
  assert.equal(largestChange(padded(2 ** 14), padded(2 ** 18)), 0);
});

test('silence has a finite texture', () => {
  assert.ok(
    Object.values(textureOf(silence(1)))
      .flat(2)
      .every(Number.isFinite),
  );
});
