// The analysis on files as they come from disk, through the engine's own readers.
import assert from 'node:assert/strict';
import { basename, join } from 'node:path';
import { test } from 'node:test';

import { EngineError } from 'audio-engine/model/errors';
import { createNodeEngine } from 'audio-engine/node/nodeEngine';
import { assertNear } from 'audio-engine/testing/assertNear';
import { LOUDNESS_CASES, peakTone, RANGE_CASES, steppedTone, TRUE_PEAK_CASES } from 'audio-engine/testing/ebuCases';
import { sine } from 'audio-engine/testing/signals';

import { saveFloatWav } from './support/faults';
import { recordings, scratchFolder } from './support/recordings';

const engine = createNodeEngine();

function assertFinite(report, name) {
  JSON.stringify(report, (key, value) => {
    assert.ok(typeof value !== 'number' || Number.isFinite(value), `${name}: ${key} is ${value}`);
    return value;
  });
}

const signalFile = join(scratchFolder(), 'signal.wav');

/** The report on a stereo float file with the signal in both channels. */
async function reportOn(signal, sampleRate = 48000) {
  saveFloatWav(signalFile, { sampleRate, channels: [signal, signal] });
  const report = await createNodeEngine().analyze(signalFile, {});
  assertFinite(report, 'signal.wav');
  return report;
}

const tone = (db, seconds = 3, sampleRate = 48000) => sine({ hz: 1000, db, seconds, sampleRate });
const kindsOf = ({ issues }) => issues.map(({ kind }) => kind);

for (const rate of [44100, 48000, 96000]) {
  test(`the EBU Tech 3341 and 3342 cases pass as files at ${rate} Hz`, async () => {
    for (const { steps, lufs } of LOUDNESS_CASES)
      assertNear((await reportOn(steppedTone(steps, rate), rate)).analysis.integratedLufs, lufs, 0.1);
    for (const { steps, lu } of RANGE_CASES)
      assertNear((await reportOn(steppedTone(steps, rate), rate)).detail.loudnessRangeLu, lu, 1);
    for (const peakCase of TRUE_PEAK_CASES)
      assertNear((await reportOn(peakTone(peakCase, rate), rate)).analysis.truePeakDbtp, peakCase.dbtp, 0.2);
  });
}

test('silent, very short, and 8 and 192 kHz files have sensible readings', async () => {
  assert.deepEqual(kindsOf(await reportOn(new Float32Array(48000))), ['silent']);
  assertNear((await reportOn(tone(-12, 0.28))).analysis.integratedLufs, -12, 0.1);
  assertNear((await reportOn(Float32Array.of(0, 0.5, -0.5, 0))).analysis.samplePeakDbfs, -6.02, 0.01);
  for (const rate of [8000, 192000])
    assertNear((await reportOn(tone(-18, 3, rate), rate)).analysis.integratedLufs, -18, 0.25);
});

test('a square wave, +20 dBFS, DC and one full-scale sample are each named for what they are', async () => {
  assert.equal(kindsOf(await reportOn(tone(0).map((sample) => (sample < 0 ? -1 : 1))))[0], 'flat-tops');
  assertNear((await reportOn(tone(20))).analysis.truePeakDbtp, 20, 0.2);
  assertNear((await reportOn(tone(-14).map((sample) => sample + 0.2))).detail.dcOffset, 0.2, 0.001);
  assert.deepEqual(kindsOf(await reportOn(tone(-14).fill(1, 96100, 96101))), ['click', 'true-peak', 'sample-peak']);
});

test('NaN and infinite samples in a float file leave the readings as they were', async () => {
  const signal = tone(-14);
  [NaN, Infinity, -Infinity].forEach((sample, at) => (signal[48000 + 480 * at] = sample));
  const report = await reportOn(signal);
  assertNear(report.analysis.integratedLufs, -14, 0.1);
  assert.deepEqual(report.issues, []);
});

test('every readable format gives a finite report, and coarse samples are not taken for clipping', async () => {
  const turnedDown = [];
  for (const file of recordings('formats')) {
    const report = await engine.analyze(file, {}).catch((error) => assert.ok(error instanceof EngineError, error));
    if (!report) continue;
    assertFinite(report, basename(file));
    const issue = report.issues.find(({ kind }) => kind === 'turned-down');
    if (issue) turnedDown.push(`${basename(file)}: ${issue.severity}, ${issue.evidence}`);
  }
  assert.deepEqual(turnedDown, []);
});
