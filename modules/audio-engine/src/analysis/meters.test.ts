import assert from 'node:assert/strict';
import { test } from 'node:test';

import { METERS } from './meters';

test('each meter has a good range inside its scale, and another word outside it', () => {
  for (const { min, max, good, describe } of METERS) {
    assert.ok(min <= good[0] && good[0] < good[1] && good[1] <= max);
    assert.notEqual(describe((good[0] + good[1]) / 2), describe(good[0] > min ? min : max));
  }
});
