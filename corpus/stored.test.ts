// A result that does not come back from JSON as it went in would be measured again each time its project opens.
import assert from 'node:assert/strict';
import { basename, join } from 'node:path';
import { test } from 'node:test';

import {
  exportAndVerify,
  profileOf,
  recipeFor,
  suggestedTags,
  renderResultSchema,
  trackReportSchema,
  verificationSchema,
} from 'audio-engine';
import { createNodeEngine } from 'audio-engine/node/nodeEngine';

import { ffmpeg } from './support/ffmpeg';
import { recording, recordings, sampleOf, scratchFolder } from './support/recordings';

const engine = createNodeEngine();

function assertComesBack(schema, result) {
  const stored = JSON.parse(
    JSON.stringify(result, (field, value) => {
      assert.ok(typeof value !== 'number' || Number.isFinite(value), `${field} is ${value}`);
      return value;
    }),
  );
  assert.deepEqual(schema.parse(stored), stored);
}

async function assertStorable(file: string) {
  const report = await engine.analyze(file, {});
  assertComesBack(trackReportSchema, report);
  const master = { profile: profileOf(report), ...recipeFor(report) };
  assertComesBack(renderResultSchema, await engine.render(file, { ...master, output: null }));
  const { verification } = await exportAndVerify(engine, file, {
    ...master,
    format: 'wav16',
    rate: 'keep',
    stereo: false,
    metadata: suggestedTags(report.source.tags, 'Title'),
    output: join(scratchFolder(), 'export.wav'),
  });
  assertComesBack(verificationSchema, verification);
}

const EDGES = ['faults/short.wav', 'faults/left.wav', 'faults/room.wav'] as const;

for (const file of new Set([...EDGES.map(recording), ...sampleOf(recordings('faults'), 6, 1)])) {
  test(`the results for ${basename(file)} can be stored`, () => assertStorable(file));
}

for (const [name, signal] of [
  ['digital silence', '0|0'],
  ['sides that cancel exactly', '0.5*sin(2000*t)|-0.5*sin(2000*t)'],
]) {
  test(`the results for ${name} can be stored`, async () => {
    const file = join(scratchFolder(), 'signal.wav');
    await ffmpeg('-f', 'lavfi', '-i', `aevalsrc=${signal}:d=4`, '-c:a', 'pcm_f32le', file);
    await assertStorable(file);
  });
}
