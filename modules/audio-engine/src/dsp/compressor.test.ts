import assert from 'node:assert/strict';
import { test } from 'node:test';

import { dbToGain } from './level';
import { assertNear } from '../testing/assertNear';
import { rmsDb, talking } from '../testing/noisySpeech';
import { concat, mix, sine, whiteNoise } from '../testing/signals';
import { RATE, scaled } from '../testing/synthetic';
import { changesBy, mastered, reportOf } from '../wash/testing/bench';

const speech = mix(talking(6, RATE), whiteNoise(6 * RATE, -52, 1));
const overPauseDb = (signal) =>
  rmsDb(signal.subarray(3 * RATE, 3.6 * RATE)) - rmsDb(signal.subarray(3.7 * RATE, 3.95 * RATE));

async function compressed(gainDb, compAmount) {
  const audio = { sampleRate: RATE, channels: [scaled(speech, dbToGain(gainDb))] };
  return (await mastered(audio, { compAmount, targetLufs: -23 }, { report: reportOf(audio, 'speech') })).channels[0];
}

test('compression leaves a voice no nearer the noise of its pauses, and does not gate it', async () => {
  for (const amount of [0.15, 0.55, 1]) {
    const gainedDb = overPauseDb(await compressed(0, amount)) - overPauseDb(speech);
    assert.ok(gainedDb > 0 && gainedDb < 9, `${gainedDb} dB at ${amount}`);
  }
});

test('a soft S is not raised against the vowels, as a soft vowel is', async () => {
  const burst = (hz, db) => sine({ hz, db, seconds: 0.5, sampleRate: RATE });
  const audio = {
    sampleRate: RATE,
    channels: [concat([burst(1000, -14), burst(7000, -32), burst(1000, -29), burst(1000, -14)])],
  };
  const changeDb = await changesBy(
    audio,
    { compAmount: 0.55 },
    { report: reportOf(audio, 'speech'), traits: { phrases: [], pauseLufs: null } },
  );
  const vowelDb = changeDb(1000, [1.8, 1.9]);
  assertNear(changeDb(7000, [0.8, 0.9]), vowelDb - 1, 1);
  assert.ok(changeDb(1000, [1.3, 1.4]) > vowelDb + 4);
});

test('a whisper-quiet voice is compressed as a loud one is', async () => {
  assertNear(overPauseDb(await compressed(-40, 0.8)), overPauseDb(await compressed(0, 0.8)), 0.1);
});
