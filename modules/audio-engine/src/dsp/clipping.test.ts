import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { ClippingMeter } from './clipping';
import { blocksOf } from '../testing/signals';

function clipped(channels, sizes?) {
  const meter = new ClippingMeter(channels.length);
  for (const block of blocksOf(
    channels.map((samples) => Float32Array.from(samples)),
    sizes,
  ))
    meter.push(block);
  return meter.clippedSamples;
}

test('it takes three samples in a row, in one channel, at -0.1 dBFS', () => {
  assert.equal(clipped([[0, 1, 0, 1, 1, 0]]), 0);
  assert.equal(
    clipped([
      [1, 1, 0],
      [0, 1, 1],
    ]),
    0,
  );
  assert.equal(clipped([[0.988, 0.988, 0.988]]), 0);
  assert.equal(clipped([[0, -0.989, -1, -4, -1, 0]]), 4);
});

test('the count matches a plain search at any block size', () => {
  const samples = fc.array(fc.constantFrom(0, 1), { minLength: 1, maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(samples, fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 }), (signal, sizes) => {
      assert.equal(clipped([signal], sizes), (signal.join('').match(/1{3,}/g) ?? []).join('').length);
    }),
    { seed: 3 },
  );
});
