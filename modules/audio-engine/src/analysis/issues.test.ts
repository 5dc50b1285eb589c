import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { METERS } from './meters';
import { issueOutcomes } from './outcomes';
import { verdictOf } from './verdict';
import { clamp } from '../dsp/level';
import { analyzed } from '../testing/analyzed';
import { concat, mix, sine, whiteNoise } from '../testing/signals';

const RATE = 32000;
const tone = (db, seconds, hz = 1000) => sine({ hz, db, seconds, sampleRate: RATE });
const silence = (seconds) => new Float32Array(seconds * RATE);
const scaled = (signal, gain) => signal.map((sample) => sample * gain);
const reportOn = (...channels) => analyzed({ channels, sampleRate: RATE });
const issuesOf = (report, type) => report.issues.filter((issue) => issue.type === type);
const briefly = (issues) => issues.map(({ kind, severity, startMs, endMs }) => [kind, severity, startMs, endMs]);

/** Noise that falls towards the highs about as music does. */
function musicLike(seconds, seed = 1) {
  const states = [0, 0, 0];
  return whiteNoise(seconds * RATE, -3, seed).map((sample) => {
    [0.02, 0.2].forEach((rate, at) => (states[at] += rate * (sample - states[at])));
    return (states[2] += 0.5 * (3 * states[0] + 0.7 * states[1] - states[2]));
  });
}

const cutOff = (seconds) => tone(6, seconds, 217).map((sample) => clamp(sample, -1, 1));
const clippedAtTwo = concat([tone(-14, 2), cutOff(0.3), tone(-14, 2)]);

test('a clean track is told that it is clean', () => {
  const report = reportOn(musicLike(12));
  assert.deepEqual(report.issues, []);
  assert.equal(verdictOf(report), 'This track is clean: nothing needs fixing.');
});

test('clipping comes first, at its place, and says that it cannot be repaired', () => {
  const report = reportOn(clippedAtTwo);
  assert.deepEqual(briefly(report.issues)[0], ['flat-tops', 'high', 2000, 2300]);
  assert.equal(report.issues[0].control, null);
  assert.match(verdictOf(report), /clipping, which processing cannot repair/);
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

test('loudness, peaks and silence turn into issues just past their limits', () => {
  const kinds = (signal, type) => issuesOf(reportOn(signal), type).map(({ kind }) => kind);
  assert.deepEqual(
    [-17.2, -16.8, -5.2, -4.8].map((db) => kinds(tone(db, 2), 'loudness')),
    [['quiet'], [], [], ['loud']],
  );
  assert.deepEqual(
    [-1.1, -0.9].map((db) => kinds(tone(db, 2), 'peaks')),
    [[], ['true-peak']],
  );
  assert.deepEqual(
    [-1.1, -0.9].map((db) => kinds(tone(db, 2), 'headroom')),
    [[], ['sample-peak']],
  );
  assert.deepEqual(briefly(issuesOf(reportOn(concat([silence(1.9), tone(-14, 2), silence(6)])), 'silence')), [
    ['tail', 'medium', 3900, 9900],
  ]);
});

test('the headroom card says under, at or over full scale', () => {
  const cards = [-0.5, -0.01, 0.01, 2].map((db) => issuesOf(reportOn(tone(db, 2)), 'headroom')[0]);
  assert.deepEqual(
    cards.map(({ title, evidence }) => [title, evidence.split('sample is ')[1]]),
    [
      ['Little headroom', '0.5 dB under full scale.'],
      ['No headroom', 'at full scale.'],
      ['No headroom', 'at full scale.'],
      ['No headroom', '2.0 dB over full scale.'],
    ],
  );
});

test('stereo: an inverted passage, an inverted side, a weak side and a silent one', () => {
  const left = musicLike(12);
  const stereoIssues = (right) => briefly(issuesOf(reportOn(left, right), 'stereo'));
  const flipped = left.map((sample, at) => (at >= 4 * RATE && at < 6 * RATE ? -sample : sample));
  assert.deepEqual(stereoIssues(flipped), [['out-of-phase', 'high', 4000, 6000]]);
  assert.deepEqual(stereoIssues(scaled(left, -1)), [['out-of-phase', 'high', 0, 12000]]);
  assert.deepEqual(stereoIssues(scaled(left, 0.25)), [['weak-side', 'medium', 0, 12000]]);
  assert.deepEqual(stereoIssues(silence(12)), [['silent-side', 'high', 0, 12000]]);
  assert.deepEqual(stereoIssues(mix(left, scaled(musicLike(12, 2), 0.5))), []);
});

test('bass that cancels, and rumble, are told from bass that is wanted', () => {
  const music = musicLike(8);
  const bass = tone(-18, 8, 63);
  const cancelling = reportOn(mix(music, bass), mix(music, scaled(bass, -1)));
  assert.deepEqual(
    issuesOf(cancelling, 'stereo').map(({ control }) => control),
    ['monoBassHz'],
  );
  assert.ok(cancelling.detail.traits.bassOutOfPhaseHz > 63 && cancelling.detail.traits.bassOutOfPhaseHz < 100);
  const over = (low) => reportOn(mix(tone(-14, 8, 110), low)).detail.traits;
  assert.equal(over(bass).rumbleDb, null);
  assert.equal(Math.round(over(tone(-24, 8, 28)).rumbleDb), -10);
});

test('a harsh passage is marked where it is, with its frequency', () => {
  const ring = mix(...[3000, 3200, 3400, 3600, 3800, 4100].map((hz) => tone(-28, 4, hz)));
  const [issue, ...others] = issuesOf(reportOn(mix(musicLike(40), concat([silence(20), ring]))), 'harshness');
  assert.deepEqual(others, []);
  assert.ok(Math.abs(issue.startMs - 20_000) <= 1000 && Math.abs(issue.endMs - 24_000) <= 1000, JSON.stringify(issue));
  assert.ok(Math.abs(Math.log2(issue.band.centreHz / 3500)) < 0.2);
});

function outcomesByKind(before, after) {
  const outcomes = issueOutcomes(before, after);
  return Object.fromEntries(before.issues.map(({ kind }, at) => [kind, outcomes[at]]));
}

test('turning down or filtering fixes peaks, but never clipping that is in the recording', () => {
  const filtered = clippedAtTwo.map(
    (sample, at) => 0.3 * (sample - 0.5 * (clippedAtTwo[at - 20] ?? 0) + 0.05 * Math.sin(at)),
  );
  const after = reportOn(filtered);
  assert.deepEqual(issuesOf(after, 'clipping'), []);
  const outcomes = outcomesByKind(reportOn(clippedAtTwo), after);
  assert.deepEqual(
    [outcomes['flat-tops'], outcomes['true-peak'], outcomes['sample-peak']],
    ['unchanged', 'fixed', 'fixed'],
  );
  assert.equal(outcomesByKind(reportOn(tone(6, 2, 220)), reportOn(tone(-12, 2, 220))).overs, 'fixed');
});

test('an outcome follows the second measurement', () => {
  const quiet = reportOn(tone(-30, 2));
  assert.deepEqual(
    [-29.5, -22, -12, -3].map((db) => outcomesByKind(quiet, reportOn(tone(db, 2))).quiet),
    ['unchanged', 'improved', 'fixed', 'improved'],
  );
  assert.equal(outcomesByKind(reportOn(tone(-17.4, 2)), reportOn(tone(-12, 2))).quiet, 'fixed');
  const muddy = (db) =>
    reportOn(
      mix(
        musicLike(8),
        ...[230, 270, 310, 360, 410].map((hz) => mix(...[0, 7].map((detune) => tone(db, 8, hz + detune)))),
      ),
    );
  assert.deepEqual(
    [-20, -90].map((db) => outcomesByKind(muddy(-20), muddy(db)).mud),
    ['unchanged', 'fixed'],
  );
});

test('each meter has a good range inside its scale, and another word outside it', () => {
  for (const { min, max, good, describe } of METERS) {
    assert.ok(min <= good[0] && good[0] < good[1] && good[1] <= max);
    assert.notEqual(describe((good[0] + good[1]) / 2), describe(good[0] > min ? min : max));
  }
});
