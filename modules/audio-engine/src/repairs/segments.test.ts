import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { keptResults, segmentsOf } from './segments';
import { trackOf } from '../wash/testing/bench';

test('segments hold the track at their places, with silence around it, whatever the blocks and the start', async () => {
  const upTo = (max, min = 0) => fc.integer({ min, max });
  const grids = fc.record({ before: upTo(30), length: upTo(20, 1), after: upTo(30) });
  const property = fc.asyncProperty(grids, upTo(90, 1), upTo(4, -1), upTo(50, 1), async (grid, total, first, size) => {
    fc.pre(first * grid.length < total);
    const source = new Float32Array(total).map((_, at) => at + 1);
    let next = first;
    for await (const segment of segmentsOf(trackOf({ sampleRate: 8000, channels: [source] }, [size]), grid, first)) {
      const start = next * grid.length;
      const expected = segment.samples[0].map((_, at) => source[start - grid.before + at] ?? 0);
      assert.deepEqual(segment, { index: next++, samples: [expected], frames: Math.min(grid.length, total - start) });
    }
    assert.equal(next, Math.ceil(total / grid.length));
  });
  await fc.assert(property, { seed: 1 });
});

test('results are kept for the two latest tracks', () => {
  const resultsOf = keptResults();
  for (const key of ['a', 'b', 'a', 'c']) resultsOf(key).push(key);
  assert.deepEqual(['a', 'c', 'b'].map(resultsOf), [['a', 'a'], ['c'], []]);
});
