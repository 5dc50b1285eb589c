import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { dbToGain } from '../../dsp/level';
import { analyzed } from '../../testing/analyzed';
import { assertNear } from '../../testing/assertNear';
import { HUMS, mainsHum, talking } from '../../testing/noisySpeech';
import { concat, mix, sine, whiteNoise } from '../../testing/signals';
import { issuesOf, scaled } from '../../testing/synthetic';

const RATE = 16_000;
const voice = talking(8, RATE);
const hiss = (db, frames = voice.length) => whiteNoise(frames, db, 1);
const reportOn = (samples, options = {}) =>
  analyzed({ channels: [samples], sampleRate: RATE }, { content: 'speech', ...options });
const kindsIn = (samples, options) => issuesOf(reportOn(samples, options), 'noise').map(({ kind }) => kind);

test('noise is a fault by its distance from the voice, at any level, and only in speech', () => {
  assert.deepEqual(kindsIn(mix(voice, hiss(-65))), []);
  const noisy = mix(voice, hiss(-40));
  const [loud, faint] = [0, -55].map((db) => issuesOf(reportOn(scaled(noisy, dbToGain(db))), 'noise')[0]);
  assert.equal(loud.kind, 'background');
  assertNear(faint.excess, loud.excess, 0.1);
  assert.deepEqual(kindsIn(noisy, { content: 'music' }), []);
});

test('a result is measured against its own loudness, so gain alone mends nothing', () => {
  const hum = (db) => mainsHum(voice.length, RATE, { hz: 60, amplitudes: HUMS.falling, db });
  const before = reportOn(mix(voice, hiss(-45), hum(-42)));
  const { remeasured } = reportOn(scaled(mix(voice, hiss(-55), hum(-52)), 0.1), { before });
  const issues = issuesOf(before, 'noise');
  assert.equal(issues.length, 2);
  for (const { kind, excess } of issues) assertNear(remeasured[kind], excess - 10, 1);
});

test('hum is found at its own frequency and level', () => {
  const offsets = fc.integer({ min: -70, max: 70 });
  const shapes = fc.constantFrom(HUMS.pure, HUMS.falling, HUMS.rectified, HUMS.odd);
  const property = fc.property(fc.constantFrom(50, 60), offsets, shapes, (mainsHz, offset, amplitudes) => {
    const hz = mainsHz + offset / 100;
    const report = reportOn(mix(voice, hiss(-70), mainsHum(voice.length, RATE, { hz, amplitudes, db: -48 })));
    const [issue, ...others] = issuesOf(report, 'noise');
    assert.deepEqual([issue.kind, others], ['hum', []]);
    assertNear(report.detail.traits.hum.hz, hz, 0.05);
    assertNear(issue.excess, 40 - 48 - report.analysis.integratedLufs, 1.5);
  });
  fc.assert(property, { seed: 1, numRuns: 12 });
});

test("hum on only one speaker's microphone is found", () => {
  const hum = mainsHum(2 * voice.length, RATE, { hz: 50, amplitudes: HUMS.falling, db: -48 });
  assert.deepEqual(kindsIn(mix(concat(Array(5).fill(voice)), hiss(-70, 5 * voice.length), hum)), ['hum']);
});

test('a held bass note is not hum', () => {
  const note = (hz, db, seconds = 8) => sine({ hz, db, seconds, sampleRate: RATE });
  const basses = [note(49, -40), note(51.91, -40), note(58.27, -40), note(61.74, -40), note(50, -24), note(60, -40, 4)];
  for (const bass of basses) assert.deepEqual(kindsIn(mix(voice, hiss(-70), bass), { content: 'music' }), []);
});

test('noise alone is said to be so, and a tone, or noise with one word in it, is not', () => {
  const music = { content: 'music' };
  assert.deepEqual(kindsIn(hiss(-60), music), ['only-noise']);
  assert.deepEqual(kindsIn(hiss(-20), music), ['steady-noise']);
  assert.deepEqual(kindsIn(sine({ hz: 1000, db: -60, seconds: 8, sampleRate: RATE }), music), []);
  assert.deepEqual(kindsIn(mix(hiss(-50), voice.subarray(0, RATE / 5)), music), []);
});
