// Each control ahead of the gain but the three cuts, by what it does to a signal.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { dbToGain, gainToDb } from '../dsp/level';
import { mean } from '../dsp/statistics';
import { assertNear } from '../testing/assertNear';
import { concat, mix, sine, whiteNoise } from '../testing/signals';
import { changesBy, mastered, toneIn } from './testing/bench';

const RATE = 48000;
const tone = (hz, db, seconds = 2) => sine({ hz, db, seconds, sampleRate: RATE });
const audioOf = (...channels) => ({ sampleRate: RATE, channels });
const inverted = (samples) => samples.map((sample) => -sample);

test('neutral controls give the input times one gain, to -100 dB', async () => {
  const audio = audioOf(mix(whiteNoise(50001, -20, 1), tone(40, -20)), whiteNoise(50001, -26, 2));
  const { channels, figures } = await mastered(audio, { targetLufs: -20 });
  const gain = dbToGain(figures.gainDb);
  channels.forEach((output, channel) => {
    assert.equal(output.length, 50001);
    const worst = output.reduce((most, y, at) => Math.max(most, Math.abs(y - gain * audio.channels[channel][at])), 0);
    assert.ok(gainToDb(worst) < -120);
  });
});

test('the low cut is 3 dB down at its value, steep under it and flat above it', async () => {
  const change = await changesBy(audioOf(mix(tone(40, -20), tone(80, -20), tone(240, -20))), { lowCutHz: 80 });
  assertNear(change(40), -24.1, 0.1);
  assertNear(change(80), -3, 0.05);
  assertNear(change(240), 0, 0.01);
});

test('the lowest cut adds no noise at 192 kHz', async () => {
  const audio = { sampleRate: 192000, channels: [sine({ hz: 100, db: -10, seconds: 2, sampleRate: 192000 })] };
  const { db, restDb } = toneIn(await mastered(audio, { lowCutHz: 21 }), 100, [1, 2]);
  assert.ok(restDb - db < -100, `${restDb - db}`);
});

test('a constant offset is removed without a thump, with or without the low cut', async () => {
  const audio = audioOf(...[0.2, -0.1].map((offset) => tone(500, -20).map((sample) => sample + offset)));
  for (const lowCutHz of [20, 60]) {
    for (const output of (await mastered(audio, { lowCutHz })).channels) {
      assertNear(mean(output), 0, 1e-4);
      assertNear(mean(output.subarray(0, 480)), 0, 0.01);
    }
  }
});

test('compression closes a 10 dB step by its amount, on both channels alike and without distortion', async () => {
  const steps = concat([tone(100, -10, 3), tone(100, -20, 3)]);
  const audio = audioOf(steps, tone(1000, -50, 6));
  const gaps = [];
  for (const compAmount of [0.3, 0.6, 1]) {
    const output = await mastered(audio, { compAmount, targetLufs: -23 });
    const gap = (hz, channel) => toneIn(output, hz, [2, 3], channel).db - toneIn(output, hz, [5, 6], channel).db;
    assertNear(gap(1000, 1), gap(100, 0) - 10, 0.01);
    const { db, restDb } = toneIn(output, 100, [2, 3]);
    assert.ok(restDb - db < -60, `distortion at ${restDb - db} dB`);
    gaps.push(gap(100, 0));
  }
  assert.ok(gaps[0] < 9 && gaps[1] < gaps[0] - 2, `${gaps}`);
  assertNear(gaps[2], 2, 0.1);
});

test('width scales the side and leaves the middle', async () => {
  const [middle, side] = [tone(500, -20), tone(2000, -26)];
  const audio = audioOf(mix(middle, side), mix(middle, inverted(side)));
  for (const stereoWidth of [0.5, 1.5]) {
    const change = await changesBy(audio, { stereoWidth });
    assertNear(change(500), 0, 0.001);
    assertNear(change(2000), gainToDb(stereoWidth), 0.001);
  }
});

test('mono bass takes the side out under its value, and leaves the middle and the highs', async () => {
  const [middle, side] = [tone(70, -15), mix(tone(50, -25), tone(1000, -25))];
  const change = await changesBy(audioOf(mix(middle, side), mix(middle, inverted(side))), { monoBassHz: 150 });
  assertNear(change(50), -38.3, 0.2);
  assertNear(change(70), 0, 0.01);
  assertNear(change(1000), 0, 0.01);
});

test('mono bass leaves a panned instrument on its own side, in time, with no seam between chunks', async () => {
  const left = mix(tone(150, -20), tone(600, -20));
  const output = await mastered(audioOf(left, new Float32Array(left.length)), { monoBassHz: 150, targetLufs: -23 });
  const gain = dbToGain(output.figures.gainDb);
  const expected = mix(tone(150, -20 + gainToDb(1 / 4)), tone(600, -20 + gainToDb(1 / 514)));
  for (let at = RATE / 2; at < 1.5 * RATE; at++) assertNear(output.channels[1][at] / gain, expected[at], 1e-5);
});

test('mono bass adds nothing ahead of a panned kick, also over a quiet wide bed', async () => {
  const kick = concat([new Float32Array(RATE), tone(55, -6, 1).map((sample, at) => sample * Math.exp(-at / 4000))]);
  const bed = tone(700, -40);
  const output = await mastered(audioOf(mix(kick, bed), inverted(bed)), { monoBassHz: 100, targetLufs: -23 });
  assert.ok(toneIn(output, 700, [0.98, 1]).restDb - output.figures.gainDb < -60);
});

test('with one channel inverted, mono bass keeps the bass and puts it in phase', async () => {
  const left = mix(tone(25, -20), tone(150, -20), tone(1000, -20));
  for (const right of [inverted(left), left.map((sample) => -3 * sample)]) {
    const audio = audioOf(left, right);
    const output = await mastered(audio, { monoBassHz: 150, targetLufs: -23 });
    const kept = (signal, hz) => toneIn(audioOf(signal), hz, [1, 2]).db - output.figures.gainDb;
    assertNear(kept(mix(...output.channels), 25) - gainToDb(2), toneIn(audio, 25, [1, 2], 1).db, 0.2);
    assertNear(kept(output.channels[1], 150), toneIn(audio, 150, [1, 2], 1).db, 3);
  }
});
