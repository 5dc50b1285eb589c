import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { clamp } from '../../dsp/level';
import { analyzed } from '../../testing/analyzed';
import { concat, mix, whiteNoise } from '../../testing/signals';
import { briefly, clippedAtTwo, cutOff, issuesOf, RATE, reportOn, scaled, tone } from '../../testing/synthetic';

test('clipping comes first, at its place', () => {
  const report = reportOn(clippedAtTwo);
  assert.deepEqual(briefly(report.issues)[0], ['flat-tops', 'high', 2000, 2300]);
  assert.equal(report.issues[0].control, null);
});

test('flat tops are found after turning down and dithering to 16 bits; a round bass note is not flat', () => {
  const dithered = (signal) =>
    mix(signal, whiteNoise(signal.length, -96.3, 1), whiteNoise(signal.length, -96.3, 2)).map(
      (sample) => Math.round(sample * 32768) / 32768,
    );
  assert.deepEqual(briefly(issuesOf(reportOn(dithered(scaled(clippedAtTwo, 0.1))), 'clipping')), [
    ['turned-down', 'high', 2000, 2300],
  ]);
  for (const db of [-1, -20, -38]) assert.deepEqual(issuesOf(reportOn(dithered(tone(db, 3, 41))), 'clipping'), []);
});

test("flat tops are still found under a codec's ripple, at any level and in one channel", () => {
  const noise = (seconds, db, seed) => mix(...[0, 1, 2].map((part) => whiteNoise(seconds * RATE, db, 3 * seed + part)));
  const cut = noise(1, 0, 1).map((sample) => clamp(sample, -1.4, 1.4));
  const signal = mix(concat([noise(2, -20, 2), cut, noise(2, -20, 3)]), noise(5, -32, 4));
  for (const gain of [0.5, 0.05]) {
    const [issue, ...others] = issuesOf(reportOn(scaled(noise(5, -20, 5), gain), scaled(signal, gain)), 'clipping');
    assert.deepEqual(briefly([issue, ...others]), [['turned-down', 'high', 2000, 3000]]);
    assert.match(issue.evidence, gain === 0.5 ? /at .3\.\d dBFS/ : /at .23\.\d dBFS/);
  }
});

test('the few values of a quiet 8-bit file are not clipping', () => {
  for (const steps of [1, 2, 4, 8, 16]) {
    const coarse = whiteNoise(2 * RATE, 0, steps).map((sample) => Math.round(steps * sample) / 128);
    assert.deepEqual(issuesOf(analyzed({ channels: [coarse], sampleRate: RATE }, { codec: 'pcm-u8' }), 'clipping'), []);
  }
});

test('plain synthesizer notes and saturated kick drums are not clipping', () => {
  const waves = [
    Math.sin,
    (phase) => Math.asin(Math.sin(phase)),
    (phase) => Math.sign(Math.sin(phase)),
    (phase) => (Math.sin(phase) > 0.7 ? 1 : -0.4),
    (phase) => Math.sin(phase) + Math.sin(3 * phase) / 9,
  ];
  const hiss = whiteNoise(2 * RATE, -45, 1);
  const played = (note) => hiss.map((sample, at) => sample + 0.3 * note((at / RATE) % 0.5));
  const isClean = (signal) => issuesOf(reportOn(signal), 'clipping').length === 0;
  fc.assert(
    fc.property(fc.constantFrom(...waves), fc.integer({ min: 40, max: 2000 }), (wave, hz) =>
      isClean(played((time) => wave(2 * Math.PI * hz * time) * Math.min(1, time / 0.03, (0.5 - time) / 0.12))),
    ),
    { seed: 1, numRuns: 40, examples: waves.flatMap((wave) => [1000, 1600].map((hz) => [wave, hz])) },
  );
  const kick = (time) => Math.tanh(12 * Math.exp(-25 * time) * Math.sin(2 * Math.PI * 55 * time));
  assert.ok(isClean(played(kick)));
});

test('many clipped places make a short list that leaves none out', () => {
  const issues = issuesOf(reportOn(concat(new Array(40).fill(concat([cutOff(0.1), tone(-14, 1.4)])))), 'clipping');
  assert.equal(issues.length, 10);
  for (let ms = 50; ms < 60_000; ms += 1500) assert.ok(issues.some(({ startMs, endMs }) => startMs < ms && ms < endMs));
});

test('a steady tone at full scale is not clipping', () => {
  for (const hz of [50, 100, 440]) {
    const sixteenBits = tone(0, 2, hz).map((sample) => Math.round(sample * 32767) / 32768);
    assert.deepEqual(issuesOf(reportOn(sixteenBits), 'clipping'), []);
  }
});
