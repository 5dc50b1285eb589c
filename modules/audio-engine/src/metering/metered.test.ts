import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { measured, metered } from './metered';
import { drain } from '../drain';
import { analyzed } from '../testing/analyzed';
import { STAND_IN_SOURCE } from '../testing/standInReport';
import { collect, streamOf } from '../testing/streams';
import { musicLike, RATE } from '../testing/synthetic';

const source = { ...STAND_IN_SOURCE, codec: 'pcm-f32', sampleRate: RATE, channels: 1 };
/** More than is ever in flight. */
const long = musicLike(40);
const inOneThread = (samples) => analyzed({ channels: [samples], sampleRate: RATE });

test('blocks of any size pass unchanged, and measure as they do on one thread', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.nat(3000), fc.nat(long.length)),
      fc.array(fc.integer({ min: 500, max: 8192 }), { minLength: 1, maxLength: 3 }),
      async (frames, sizes) => {
        const samples = long.slice(0, frames + 1);
        const { blocks, result } = metered('analysis', { source }, streamOf([samples], sizes));
        assert.deepEqual(await collect(blocks), [samples]);
        assert.deepEqual(await result(), inOneThread(samples));
      },
    ),
    { seed: 1, numRuns: 6, examples: [[long.length, [8192]]] },
  ));

test('measurements at once do not mix, also beside one that is given up', async () => {
  const tracks = [long, musicLike(9, 2)];
  const results = tracks.map((samples) => measured('analysis', { source }, streamOf([samples])));
  for await (const block of metered('analysis', { source }, streamOf([long])).blocks) if (block) break;
  assert.deepEqual(await Promise.all(results), tracks.map(inOneThread));
});

test('a measurement outlasts the change of threads that follows a long track', async () => {
  const { blocks, result } = metered('analysis', { source }, streamOf([long]));
  const begun = blocks[Symbol.asyncIterator]();
  for (let block = 0; block < 60; block++) await begun.next();
  await measured('signal', { source, content: 'music' }, streamOf([new Float32Array(4e7)]));
  await drain(blocks);
  assert.deepEqual(await result(), inOneThread(long));
});

test('a meter that fails says so, and the next measurement gets new threads', async () => {
  await assert.rejects(measured('analysis', {}, streamOf([long])), { code: 'read-failed' });
  assert.deepEqual(await measured('analysis', { source }, streamOf([long])), inOneThread(long));
});
