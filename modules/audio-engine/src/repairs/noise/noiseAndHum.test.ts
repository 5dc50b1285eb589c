import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { reduceNoise } from './reduceNoise';
import { assertNear } from '../../testing/assertNear';
import { differenceDb, HUMS, mainsHum, rmsDb, talking } from '../../testing/noisySpeech';
import { concat, mix, sine, whiteNoise } from '../../testing/signals';
import { collect } from '../../testing/streams';
import { scaled } from '../../testing/synthetic';
import { reportOf, trackOf } from '../../wash/testing/bench';
import { removeHum } from '../hum/removeHum';

const RATE = 16_000;
const voice = talking(10, RATE);
const hum = (frames, sampleRate = RATE, amplitudes = HUMS.falling) =>
  mainsHum(frames, sampleRate, { hz: 50.3, amplitudes, db: -45, wanderHz: 0.03 });
const hiss = (frames, seed = 1) => whiteNoise(frames, -40, seed);
const during = (samples, from, to, sampleRate = RATE) => samples.subarray(from * sampleRate, to * sampleRate);

function repaired(repair, channels, { sampleRate = RATE, presetId = 'auto' } = {}) {
  const audio = { sampleRate, channels };
  return collect(repair(trackOf(audio), { profile: reportOf(audio, 'speech'), presetId }).blocks());
}

for (const [name, repair] of Object.entries({ removeHum, reduceNoise })) {
  test(`${name} gives the same samples from any start, whatever the blocks`, async () => {
    const audio = { sampleRate: RATE, channels: [mix(voice, hum(voice.length), hiss(voice.length)).subarray(7)] };
    const request = { profile: reportOf(audio, 'speech'), presetId: 'auto' };
    const [whole] = await collect(repair(trackOf(audio), request).blocks());
    assert.equal(whole.length, audio.channels[0].length);
    assert.notDeepEqual(whole, audio.channels[0]);
    const property = fc.asyncProperty(
      fc.nat(whole.length - 1),
      fc.integer({ min: 50, max: 8192 }),
      async (from, size) => {
        const [rest] = await collect(repair(trackOf(audio, [size]), request).blocks(from));
        assert.deepEqual(rest, whole.subarray(from));
      },
    );
    await fc.assert(property, { seed: 2, numRuns: 4 });
  });
}

test('wandering hum goes from under the words too, on each side, at any rate', async () => {
  for (const sampleRate of [8000, 44_100, 192_000]) {
    const clean = talking(5, sampleRate);
    const planted = hum(clean.length, sampleRate);
    const sides = await repaired(removeHum, [mix(clean, planted), mix(clean, scaled(planted, -0.5))], { sampleRate });
    for (const side of sides) assert.ok(differenceDb(side, clean) < -45 - 30, `${sampleRate} Hz`);
  }
});

test('hum goes beside a weaker one that beats with it', async () => {
  const rest = mix(voice, mainsHum(voice.length, RATE, { hz: 49.7, amplitudes: HUMS.pure, db: -51 }));
  const [result] = await repaired(removeHum, [mix(rest, hum(voice.length, RATE, HUMS.odd))]);
  assert.ok(differenceDb(during(result, 2, 8), during(rest, 2, 8)) < -45 - 25);
});

test('no hum is put into a muted stretch', async () => {
  const source = mix(voice, hum(voice.length, RATE, HUMS.buzz)).fill(0, 4 * RATE, 6 * RATE);
  const [result] = await repaired(removeHum, [source]);
  assert.equal(rmsDb(during(result, 4.1, 5.9)), -Infinity);
  assert.ok(differenceDb(during(result, 0, 3.9), voice) < -45 - 25);
});

test('noise falls as far as is needed, further under Voice Clean, and never to silence', async () => {
  const source = mix(voice, hiss(voice.length));
  const { underDb } = reportOf({ sampleRate: RATE, channels: [source] }, 'speech').detail.traits.background;
  const fallDb = async (presetId) => {
    const [result] = await repaired(reduceNoise, [source], { presetId });
    assertNear(rmsDb(result), rmsDb(voice), 1);
    return rmsDb(during(source, 5.75, 5.88)) - rmsDb(during(result, 5.75, 5.88));
  };
  const [usual, deep] = [await fallDb('auto'), await fallDb('voice-clean')];
  assert.ok(underDb + usual > 45 && deep > usual + 2 && deep < 40, `${underDb}, ${usual} and ${deep} dB`);
});

test('a voice with one channel inverted is kept, at any rate', async () => {
  for (const sampleRate of [8000, 96_000]) {
    const clean = talking(3, sampleRate);
    const noisy = [mix(clean, hiss(clean.length, 1)), mix(scaled(clean, -1), hiss(clean.length, 2))];
    const [left] = await repaired(reduceNoise, noisy, { sampleRate });
    assert.ok(differenceDb(left, clean) < differenceDb(noisy[0], clean) - 1, `${sampleRate} Hz`);
  }
});

test("an intro's music is left as it is", async () => {
  const chord = mix(...[220, 277, 330].map((hz) => sine({ hz, db: -24, seconds: 7, sampleRate: RATE })));
  const source = concat([chord, mix(voice, hiss(voice.length))]);
  const [result] = await repaired(reduceNoise, [source]);
  assert.ok(differenceDb(during(result, 0, 5), source) < -120);
  assert.ok(rmsDb(during(result, 12.75, 12.88)) < -60);
});

test('a second run starts no thread, even under another preset', async () => {
  const audio = { sampleRate: RATE, channels: [during(mix(voice, hiss(voice.length)), 0, 4)] };
  const [track, profile] = [trackOf(audio), reportOf(audio, 'speech')];
  let threads = 0;
  process.on('worker', () => threads++);
  for (const presetId of ['auto', 'deep-clean']) {
    await collect(reduceNoise(track, { profile, presetId }).blocks());
    assert.equal(threads, 1);
  }
});
