import assert from 'node:assert/strict';
import { test } from 'node:test';

import { remixed } from './channels';
import { assertNear } from '../testing/assertNear';
import { differenceDb, rmsDb, talking } from '../testing/noisySpeech';
import { repairedBy } from '../testing/repairing';
import { concat, mix, whiteNoise } from '../testing/signals';
import { issuesOf, musicLike, RATE, scaled, silence } from '../testing/synthetic';

const voice = talking(4, RATE);
const kindsIn = (report) => issuesOf(report, 'stereo').map(({ kind }) => kind);

test('a voice on one side goes on both, as loud as it was and without the hiss of the dead side', async () => {
  const { report, output } = await repairedBy(remixed, 'speech', [whiteNoise(voice.length, -70, 1), voice]);
  assert.deepEqual(kindsIn(report), ['silent-side']);
  assert.deepEqual(output[0], output[1]);
  assert.ok(differenceDb(output[0], scaled(voice, Math.SQRT1_2)) < rmsDb(voice) - 50);
});

test('a song that leans to one side keeps both, at one level', async () => {
  const [middle, own] = [musicLike(3), musicLike(3, 2)];
  const { output } = await repairedBy(remixed, 'music', [middle, scaled(mix(middle, own), 0.2)]);
  assertNear(rmsDb(output[0]), rmsDb(output[1]), 0.1);
  assert.ok(differenceDb(...output) > rmsDb(output[0]) - 6);
});

test('two voices, one on each side, end in the middle at one level', async () => {
  const sides = [concat([voice, silence(4)]), concat([silence(4), scaled(voice, 0.2)])];
  const { report, output } = await repairedBy(remixed, 'speech', sides);
  assert.deepEqual(kindsIn(report), ['split-voices']);
  assert.deepEqual(output[0], output[1]);
  assertNear(rmsDb(output[0].subarray(0, 4 * RATE)), rmsDb(output[0].subarray(4 * RATE)), 0.5);
});

test('a side that drops out is filled in for speech, and left for music', async () => {
  const whole = concat([voice, voice, voice]);
  const sides = [whole, whole.slice().fill(0, 4.13 * RATE, 8.27 * RATE)];
  const { report, output } = await repairedBy(remixed, 'speech', sides);
  assert.deepEqual(kindsIn(report), ['one-sided-passage']);
  assert.ok(differenceDb(output[1], whole) < -100);
  assert.deepEqual((await repairedBy(remixed, 'music', sides)).output, sides);
});
