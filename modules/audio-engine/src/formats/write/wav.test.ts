import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { writeAudio } from './writeAudio';
import { mean } from '../../dsp/statistics';
import { noSpace } from '../../model/errors';
import { MAX_BLOCK_FRAMES } from '../../ports';
import { MemoryFiles } from '../../testing/memoryFiles';
import { concat, whiteNoise } from '../../testing/signals';
import { streamOf } from '../../testing/streams';

const specOf = (format, channels) => ({ format, sampleRate: 44_100, channels, metadata: null });

async function written(format, channels, sizes?) {
  const files = new MemoryFiles();
  await writeAudio(files, 'out', specOf(format, channels.length), streamOf(channels, sizes));
  return Buffer.from(files.contents.get('out'));
}

function stepsOf(file, bytes) {
  return Array.from({ length: file.readUInt32LE(40) / bytes }, (_, at) => file.readIntLE(44 + at * bytes, bytes));
}

test('24-bit samples are rounded, interleaved and held at full scale', async () => {
  const left = Float32Array.of(0, 0.5, 1, 7, 2.6 / 2 ** 23);
  const file = await written('wav24', [left, left.map((sample) => -sample)]);
  assert.deepEqual(stepsOf(file, 3), [
    0,
    0,
    2 ** 22,
    -(2 ** 22),
    2 ** 23 - 1,
    -(2 ** 23),
    2 ** 23 - 1,
    -(2 ** 23),
    3,
    -3,
  ]);
});

test('the header states the format and the sizes, and odd data is padded', async () => {
  const file = await written('wav24', [new Float32Array(3)]);
  assert.equal(
    file.subarray(0, 44).toString('hex'),
    '524946462e00000057415645666d7420100000000100010044ac0000cc040200030018006461746109000000',
  );
  assert.equal(file.length, 54);
});

test('16-bit dither keeps a level between two steps, with the same white noise at every level', async () => {
  for (const level of [0.01, 0.25, 0.5, 100.75]) {
    const steps = stepsOf(await written('wav16', [new Float32Array(100_000).fill(level / 32_768)]), 2);
    const errors = steps.map((step) => step - level);
    assert.ok(Math.abs(mean(errors)) < 0.01, `mean at ${level}`);
    assert.ok(Math.abs(mean(errors.map((error) => error ** 2)) - 0.25) < 0.01, `power at ${level}`);
    assert.ok(Math.abs(mean(errors.slice(1).map((error, at) => error * errors[at]))) < 0.005, `colour at ${level}`);
  }
});

test('silence stays digital silence in 16 bits, also after a sound', async () => {
  const tail = new Float32Array(5000).fill(1e-9, 0, 2000);
  const steps = stepsOf(await written('wav16', [concat([new Float32Array(5000), whiteNoise(100, -6, 1), tail])]), 2);
  assert.deepEqual(new Set([...steps.slice(0, 5000), ...steps.slice(5100)]), new Set([0]));
});

test('the bytes do not depend on block sizes', async () => {
  const sizes = fc.array(fc.integer({ min: 1, max: MAX_BLOCK_FRAMES }), { minLength: 2, maxLength: 4 });
  const input = [whiteNoise(300_001, -3, 1), whiteNoise(300_001, -3, 2)];
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('wav16', 'wav24'), fc.constantFrom(1, 2), sizes, async (format, count, blocks) => {
      const channels = input.slice(0, count);
      assert.ok((await written(format, channels, blocks)).equals(await written(format, channels)));
    }),
    { seed: 2, numRuns: 12 },
  );
});

test('a full disk at any write discards the file', async () => {
  const input = [whiteNoise(800_000, -3, 1)];
  for (const failingWrite of [1, 2, 3, 4]) {
    const calls = [];
    const sink = {
      write: async () => {
        if (calls.push('write') === failingWrite) throw noSpace();
      },
      commit: async () => void calls.push('commit'),
      discard: async () => void calls.push('discard'),
    };
    const writing = writeAudio({ create: async () => sink }, 'out', specOf('wav24', 1), streamOf(input));
    await assert.rejects(writing, { code: 'no-space' });
    assert.deepEqual(calls.slice(failingWrite), ['discard']);
  }
});
