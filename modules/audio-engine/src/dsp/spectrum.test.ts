import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { BandSpectrum } from './spectrum';
import { sine, whiteNoise } from '../testing/signals';

function firstFrame(channels, setup) {
  const frames = [];
  const spectrum = new BandSpectrum({ channels: channels.length, beside: 'crossPower', ...setup }, (powers, beside) =>
    frames.push({ powers: [...powers], beside: [...beside] }),
  );
  spectrum.push(channels);
  return frames[0];
}

function dftBin(signal, bin) {
  let [re, im] = [0, 0];
  signal.forEach((sample, at) => {
    const weighted = (sample * Math.sin((Math.PI * (at + 0.5)) / signal.length) ** 2) / signal.length;
    re += weighted * Math.cos((2 * Math.PI * bin * at) / signal.length);
    im -= weighted * Math.sin((2 * Math.PI * bin * at) / signal.length);
  });
  return [re, im];
}

test('every size matches a plain DFT', () => {
  fc.assert(
    fc.property(fc.integer({ min: 6, max: 13 }), fc.nat(), fc.nat(), (order, seed, pick) => {
      const size = 2 ** order;
      const bin = 1 + (pick % (size / 2 - 1));
      const channels = [whiteNoise(size, 0, seed), whiteNoise(size, -3, seed + 1)];
      const { powers, beside } = firstFrame(channels, {
        sampleRate: size,
        frameMs: 1000,
        edgesHz: [bin - 0.5, bin + 0.5],
      });
      const [[lRe, lIm], [rRe, rIm]] = channels.map((channel) => dftBin(channel, bin));
      assert.ok(Math.abs(powers[0] - (16 / 3) * (lRe ** 2 + lIm ** 2 + rRe ** 2 + rIm ** 2)) < 1e-4 / size);
      assert.ok(Math.abs(beside[0] - (32 / 3) * (lRe * rRe + lIm * rIm)) < 1e-4 / size);
    }),
    { seed: 4, numRuns: 80 },
  );
});

test('a tone lands in its band at its mean square, and bands above Nyquist are empty', () => {
  const tone = sine({ hz: 1000, db: 0, seconds: 0.1, sampleRate: 16000 });
  const { powers } = firstFrame([tone], { sampleRate: 16000, frameMs: 40, edgesHz: [100, 800, 1200, 9000, 12000] });
  assert.deepEqual(
    powers.map((power) => Number(power.toFixed(3))),
    [0, 0.5, 0, 0],
  );
});

test('a click is flat, a note is not, and noise lies between', () => {
  const setup = { sampleRate: 48000, frameMs: 43, edgesHz: [2000, 4000], beside: 'flatness' };
  const flatnessOf = (signal) => firstFrame([signal], setup).beside[0];
  assert.ok(flatnessOf(new Float32Array(2048).fill(1, 1000, 1001)) > 0.999);
  assert.ok(flatnessOf(sine({ hz: 3000, db: -6, seconds: 0.1, sampleRate: 48000 })) < 0.001);
  const noise = flatnessOf(whiteNoise(2048, -6, 1));
  assert.ok(noise > 0.02 && noise < 0.6);
});
