import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { passageLufs } from './passage';
import { diagnosisOf } from '../faults/diagnosis';
import { peakBetween } from '../model/waveform';
import { analyzed } from '../testing/analyzed';
import { assertNear } from '../testing/assertNear';
import { concat, mix, sine, whiteNoise } from '../testing/signals';

const RATE = 48000;
const tone = (db, seconds, hz = 1000, sampleRate = RATE) => sine({ hz, db, seconds, sampleRate });
const silence = (seconds) => new Float32Array(seconds * RATE);

/** A report is stored as JSON, which would turn NaN and Infinity into null. */
function sane(channels, sampleRate = RATE, options?) {
  const report = analyzed({ channels, sampleRate }, options);
  const text = JSON.stringify(report, (key, value) => {
    assert.ok(typeof value !== 'number' || Number.isFinite(value), `${key} is ${value}`);
    return key === 'waveform' ? undefined : value;
  });
  assert.doesNotMatch(text + diagnosisOf(report, null).verdict, /NaN|Infinity|undefined/);
  for (const { startMs, endMs } of report.issues)
    assert.ok(startMs >= 0 && startMs <= endMs && endMs <= report.source.durationMs);
  return report;
}

const kindsOf = ({ issues }) => issues.map(({ kind }) => kind);

for (const sampleRate of [8000, 11025, 44100, 192000]) {
  test(`a tone at ${sampleRate} Hz reads as arithmetic says`, () => {
    const signal = tone(-18, 4, 1000, sampleRate);
    const { analysis, detail, source } = sane([signal, signal], sampleRate);
    assertNear(analysis.integratedLufs, -18, 0.25);
    assertNear(analysis.samplePeakDbfs, -18, 0.01);
    assertNear(analysis.headroomDb, 18, 0.01);
    assertNear(analysis.crestDb, 3.01, 0.02);
    assertNear(analysis.correlation, 1, 1e-6);
    assertNear(detail.spectrum.levelsDb[detail.spectrum.centresHz.indexOf(1000)], -21, 0.1);
    assert.ok(detail.spectrum.centresHz.at(-1) < sampleRate / 2);
    assert.equal(detail.traits.sideToMidDb, null);
    assert.equal(source.durationMs, 4000);
  });
}

test('digital silence has no readings, and one issue that says so', () => {
  const report = sane([silence(3), silence(3)]);
  const { integratedLufs, truePeakDbtp, crestDb, correlation, harshnessIndex } = report.analysis;
  assert.deepEqual([integratedLufs, truePeakDbtp, crestDb, correlation, harshnessIndex], [null, null, null, null, 0]);
  assert.deepEqual(kindsOf(report), ['silent']);
});

test('a 0.28 s clip and four samples are measured', () => {
  assertNear(sane([tone(-12, 0.28)]).analysis.integratedLufs, -15, 0.1);
  const { analysis, source } = sane([Float32Array.of(0, 0.5, -0.5, 0)]);
  assertNear(analysis.samplePeakDbfs, -6.02, 0.01);
  assert.ok(analysis.truePeakDbtp >= analysis.samplePeakDbfs);
  assert.equal(source.frames, 4);
});

test('a full-scale square wave is clipped throughout; a quieter one is just a square wave', () => {
  const square = tone(0, 2, 100).map((sample) => (sample < 0 ? -1 : 1));
  const { analysis, issues } = sane([square]);
  assert.equal(analysis.clippedSamples, square.length);
  assertNear(analysis.crestDb, 0, 0.01);
  assert.deepEqual([issues[0].kind, issues[0].severity], ['flat-tops', 'high']);
  assert.ok(sane([square.map((sample) => sample / 4)]).issues.every(({ type }) => type !== 'clipping'));
});

test('a float file at +20 dBFS is too big, not cut off', () => {
  const { analysis, issues } = sane([tone(20, 2, 220)]);
  assertNear(analysis.truePeakDbtp, 20, 0.2);
  assert.deepEqual([issues[0].kind, issues[0].severity, issues[0].control], ['overs', 'high', 'ceilingDbtp']);
});

test('DC is reported, and is taken for neither rumble nor correlation', () => {
  const offset = (seed) => whiteNoise(4 * RATE, -20, seed).map((sample) => sample + 0.2);
  const { analysis, detail } = sane([offset(1), offset(2)]);
  assertNear(detail.dcOffset, 0.2, 0.001);
  assertNear(analysis.correlation, 0, 0.02);
  assert.equal(detail.traits.rumbleDb, null);
  sane([silence(2).fill(0.3), silence(2).fill(0.3)]);
});

test('a single full-scale sample is a click and a peak, not clipping', () => {
  const signal = tone(-14, 3);
  signal[2 * RATE + 100] = 1;
  const report = sane([signal]);
  assert.deepEqual(kindsOf(report), ['click', 'true-peak', 'sample-peak']);
  assert.deepEqual([report.issues[0].startMs, report.issues[0].endMs], [1990, 2020]);
});

test('the waveform and the passage loudness follow the level', () => {
  const report = sane([concat([tone(-6, 2), silence(1), tone(-26, 2)])]);
  assertNear(peakBetween(report.waveform, 0, 5000), 0.5, 0.01);
  assert.equal(peakBetween(report.waveform, 2300, 2700), 0);
  assertNear(peakBetween(report.waveform, 4000, 4010), 0.05, 0.003);
  assertNear(passageLufs(report.detail.passageLufs, { startMs: 250, endMs: 1750 }), -9, 0.1);
  assertNear(passageLufs(report.detail.passageLufs, { startMs: 3000, endMs: 9000 }), -29, 0.1);
  assert.equal(passageLufs(report.detail.passageLufs, { startMs: 2200, endMs: 2900 }), null);
});

test('the noise floor is read in the pauses, and only there', () => {
  const words = concat(new Array(6).fill(concat([tone(-12, 0.5), silence(0.5)])));
  const noisy = mix(words, whiteNoise(words.length, -50, 1));
  assertNear(sane([noisy], RATE, { content: 'speech' }).detail.noiseFloorDbfs, -54.8, 0.5);
  assert.equal(sane([tone(-12, 3)]).detail.noiseFloorDbfs, null);
});

test('any short signal gives a sane report that does not depend on block size', () => {
  const part = fc.record({
    frames: fc.integer({ min: 1, max: 9000 }),
    db: fc.constantFrom(-400, -90, -30, 0, 20),
    seed: fc.nat(),
  });
  const sizes = fc.array(fc.integer({ min: 1, max: 9000 }), { minLength: 1 });
  fc.assert(
    fc.property(
      fc.array(part, { minLength: 1 }),
      fc.constantFrom(8000, 22050),
      fc.constantFrom(null, 0, -1, 1),
      sizes,
      (parts, rate, rightGain, blockSizes) => {
        const left = concat(parts.map(({ frames, db, seed }) => whiteNoise(frames, db, seed)));
        const channels = rightGain === null ? [left] : [left, left.map((sample) => rightGain * sample)];
        const rounded = (report) =>
          JSON.stringify(report, (_, value) => (typeof value === 'number' ? value.toFixed(4) : value));
        assert.equal(rounded(sane(channels, rate, { blockSizes })), rounded(sane(channels, rate)));
      },
    ),
    { seed: 5, numRuns: 60 },
  );
});
