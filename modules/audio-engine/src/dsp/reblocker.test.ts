import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { Reblocker } from './reblocker';
import { blocksOf } from '../testing/signals';

test('windows step through the signal by their size less the overlap, whatever the block sizes', () => {
  const sizes = fc.array(fc.integer({ min: 1, max: 70 }), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(sizes, fc.integer({ min: 1, max: 30 }), fc.nat(20), fc.nat(20), (blockSizes, hop, overlap, lead) => {
      const leadIn = Math.min(lead, overlap);
      const ramp = Float32Array.from({ length: 200 }, (_, at) => at + 1);
      const padded = [...new Float32Array(leadIn), ...ramp];
      const reblocker = new Reblocker([new Float32Array(hop + overlap)], overlap, leadIn);
      let start = 0;
      for (const block of blocksOf([ramp], blockSizes)) {
        for (const [window] of reblocker.push(block)) {
          assert.deepEqual([...window], padded.slice(start, start + hop + overlap));
          start += hop;
        }
      }
      assert.equal(start + reblocker.filled, padded.length);
    }),
    { seed: 1, numRuns: 100 },
  );
});
