import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { windowed } from './windowed';
import { whiteNoise } from '../testing/signals';
import { collect } from '../testing/streams';
import { trackOf } from '../wash/testing/bench';

test('a windowed track keeps its length and timing from any frame, whatever the sizes of windows and blocks', async () => {
  const size = (max) => fc.integer({ min: 1, max });
  const blockSizes = fc.array(size(8192), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(
      size(30_000),
      size(12_000),
      fc.nat(300),
      fc.nat(),
      blockSizes,
      async (length, frames, margin, seed, sizes) => {
        const signal = whiteNoise(length, 0, seed);
        const track = windowed(trackOf({ sampleRate: 8000, channels: [signal] }, sizes), {
          key: 'edges',
          frames,
          margin,
          mend: ({ around: [around], body: [body] }) =>
            body.forEach((_, at) => (body[at] += around[at] - around[at + 2 * margin])),
        });
        const from = seed % length;
        const expected = signal.map((sample, at) => sample + ((signal[at - margin] ?? 0) - (signal[at + margin] ?? 0)));
        assert.deepEqual(await collect(track.blocks(from)), [expected.slice(from)]);
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});
