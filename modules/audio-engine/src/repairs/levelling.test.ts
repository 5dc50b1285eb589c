import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { levelled, ridden } from './levelling';
import { dbToGain } from '../dsp/level';
import { assertNear } from '../testing/assertNear';
import { rmsDb, talking } from '../testing/noisySpeech';
import { repairedBy } from '../testing/repairing';
import { concat, mix, whiteNoise } from '../testing/signals';
import { RATE, scaled, silence } from '../testing/synthetic';

const voice = talking(8, RATE);
const during = (signal, from, to) => rmsDb(signal.subarray(from * RATE, to * RATE));
const withHiss = (signal) => mix(signal, whiteNoise(signal.length, -75, 1));

test("a guest is brought to the host's level, and the long pause before is not raised", async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 5, max: 28 }), async (gapDb) => {
      const input = withHiss(concat([voice, silence(4), scaled(voice, dbToGain(-gapDb))]));
      const {
        report,
        output: [output],
      } = await repairedBy(levelled, 'speech', [input]);
      const card = report.issues.find(({ kind }) => kind === 'quiet-voice');
      assertNear(card.startMs, 12_000, 100);
      assertNear(during(output, 12, 20), during(output, 0, 8), 0.3);
      assertNear(
        during(output, 0, 8) - during(output, 8.5, 11.5),
        during(input, 0, 8) - during(input, 8.5, 11.5),
        0.01,
      );
    }),
    { seed: 1, numRuns: 4, examples: [[5], [28]] },
  );
});

test("the host's one word inside the guest's turn is not raised with the guest", async () => {
  const guest = scaled(voice, 0.1);
  const input = concat([voice, guest, voice.subarray(0, 0.4 * RATE), guest]);
  const {
    output: [output],
  } = await repairedBy(levelled, 'speech', [input]);
  assertNear(during(output, 16, 16.4), during(output, 0, 0.4), 3);
});

test('Compression closes the gap between phrases, most of it early on, and at 0 changes nothing', async () => {
  const input = concat([voice, scaled(voice.subarray(0, 3 * RATE), 2), voice]);
  for (const [amount, gapDb] of [
    [0, 6],
    [0.1, 3.6],
    [0.5, 1.2],
    [1, 0],
  ]) {
    const {
      output: [output],
    } = await repairedBy(ridden, 'speech', [input], amount);
    assertNear(during(output, 9, 10) - during(output, 2, 3), gapDb, 0.3);
    if (amount === 0) assert.deepEqual(output, input);
  }
});
