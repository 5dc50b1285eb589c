// The analysis on files as they come from disk, through the engine's own readers.
import assert from 'node:assert/strict';
import { basename, join } from 'node:path';
import { test } from 'node:test';

import { EngineError } from 'audio-engine/model/errors';
import { createNodeEngine } from 'audio-engine/node/nodeEngine';
import { sine } from 'audio-engine/testing/signals';

import { excerpt, saveFloatWav, withClipping, withGain } from './support/faults';
import { decode, ffmpeg } from './support/ffmpeg';
import { cleanRecordings, recordings, sampleOf, scratchFolder } from './support/recordings';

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

test('a clipped take that was turned down and saved as MP3 or M4A is still found', async (context) => {
  const folder = scratchFolder();
  const severities = [];
  for (const [index, file] of sampleOf([...cleanRecordings('music'), ...cleanRecordings('speech')], 8, 1).entries()) {
    const take = excerpt(await decode(file), { startSeconds: 0, seconds: 12 });
    const [wav, mp3, m4a] = ['wav', 'mp3', 'm4a'].map((extension) => join(folder, `${index}.${extension}`));
    saveFloatWav(wav, withGain(withClipping(take, 0.08), -6));
    const { length: channels } = take.channels;
    await ffmpeg('-i', wav, '-b:a', `${64 * channels}k`, mp3, '-b:a', `${96 * channels}k`, m4a);
    for (const saved of [mp3, m4a]) {
      const { issues } = await engine.analyze(saved, {});
      severities.push(issues.find(({ kind }) => kind === 'turned-down')?.severity);
    }
  }
  const found = severities.filter(Boolean);
  const serious = found.filter((severity) => severity !== 'low');
  context.diagnostic(`${found.length} of ${severities.length}, ${serious.length} as medium or high`);
  assert.ok(found.length >= 0.8 * severities.length);
});
