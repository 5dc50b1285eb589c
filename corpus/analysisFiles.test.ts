// The analysis on files as they come from disk, through the engine's own readers.
import assert from 'node:assert/strict';
import { basename, join } from 'node:path';
import { test } from 'node:test';

import { EngineError } from 'audio-engine/model/errors';
import { createNodeEngine } from 'audio-engine/node/nodeEngine';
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

test('NaN and infinite samples in a float file leave the readings as they were', async () => {
  const tone = sine({ hz: 1000, db: -14, seconds: 3, sampleRate: 48000 });
  [NaN, Infinity, -Infinity].forEach((sample, at) => (tone[48000 + 480 * at] = sample));
  const file = join(scratchFolder(), 'nan.wav');
  saveFloatWav(file, { sampleRate: 48000, channels: [tone, tone] });
  const report = await engine.analyze(file, {});
  assertFinite(report, 'nan.wav');
  assert.ok(Math.abs(report.analysis.integratedLufs + 14) < 0.1);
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
