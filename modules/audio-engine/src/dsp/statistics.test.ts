import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { dot, inner, percentile } from './statistics';

const lists = fc.array(fc.integer({ min: -50, max: 50 }), { minLength: 1, maxLength: 900, size: 'max' });

test('a percentile is the sorted value of nearest rank', () => {
  const isRanked = (values, share) =>
    assert.equal(percentile(values, share), values.toSorted((a, b) => a - b)[Math.round(share * (values.length - 1))]);
  fc.assert(fc.property(lists, fc.constantFrom(0, 0.1, 0.5, 0.995, 1), isRanked), { seed: 1 });
});

test('the inner product is the dot product, at any length', () => {
  const isDot = (values) => inner(Float64Array.from(values), Float64Array.from(values)) === dot(values, values);
  fc.assert(fc.property(lists, isDot), { seed: 1 });
});
