import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { depopped } from './pops';
import { differenceDb, talking } from '../testing/noisySpeech';
import { repairedBy } from '../testing/repairing';
import { concat, mix } from '../testing/signals';
import { musicLike, RATE, scaled, silence, tone } from '../testing/synthetic';

const voice = talking(4, RATE);
const thump = tone(-3, 0.25, 50).map((sample, at) => sample * Math.exp((-40 * at) / RATE));

test('a thump at the start of a word goes, and the other words stay as they were', async () => {
  const input = mix(voice, concat([silence(2), thump]));
  const { output } = await repairedBy(depopped, 'speech', [input]);
  const fallDb = differenceDb(input, voice) - differenceDb(output[0], voice);
  assert.ok(fallDb > 20, `${fallDb} dB`);
  assert.ok(output[0].every((sample, at) => sample === input[at] || Math.abs(at / RATE - 2.1) < 0.2));
});

test('the kick drums of an intro are not pops', async () => {
  const intro = mix(
    scaled(musicLike(8), 0.3),
    concat([silence(3), ...new Array(4).fill(concat([thump, silence(0.25)]))]),
  );
  const { report } = await repairedBy(depopped, 'speech', [concat([intro, voice, voice, voice, voice])]);
  assert.deepEqual(report.detail.traits.pops, []);
});

test('a click of up to half a millisecond is filled in, wherever it falls', async () => {
  const quiet = scaled(voice, 0.3);
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 0, max: quiet.length - 16 }),
      fc.integer({ min: 1, max: 16 }),
      async (at, length) => {
        const { output } = await repairedBy(depopped, 'speech', [quiet.slice().fill(-0.9, at, at + length), quiet]);
        assert.ok(output[0].every((sample, index) => Math.abs(sample - quiet[index]) < 0.02));
        assert.deepEqual(output[1], quiet);
      },
    ),
    {
      seed: 1,
      numRuns: 12,
      examples: [
        [0, 3],
        [quiet.length - 16, 16],
      ],
    },
  );
});

test('ticks that make a rhythm are music', async () => {
  const ticks = scaled(musicLike(8), 0.1).map((sample, at) => (at % (RATE / 2) === 100 ? 0.9 : sample));
  assert.deepEqual((await repairedBy(depopped, 'music', [ticks])).output, [ticks]);
});
