import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';

import { recipeFor, repairsFor } from 'audio-engine';

import { cleanRecordings, recordings, sampleOf } from '../support/recordings';
import { analyzed, soundOf } from '../wash/washing';

const isUnclipped = (file) => basename(file) !== 'human_rap_recuerdo.mp3';
const SHELVES = {
  'clean voices': cleanRecordings('speech'),
  songs: sampleOf(
    [...cleanRecordings('music'), ...recordings('vocal').filter(isUnclipped), ...recordings('generated')],
    10,
    2,
  ),
};

const reports = new Map();

function reportOn(file) {
  if (!reports.has(file)) reports.set(file, analyzed(file));
  return reports.get(file);
}

for (const [name, files] of Object.entries(SHELVES)) {
  test(`each repair switches itself on for at most 1 in 10 ${name}`, async (t) => {
    const called = { clipping: [], channels: [], hum: [], pops: [], noise: [], levelling: [] };
    for (const file of files) {
      const report = await reportOn(file);
      assert.ok(!report.issues.some(({ kind }) => kind.endsWith('-noise')), basename(file));
      for (const id of repairsFor(report)) called[id]?.push(basename(file));
    }
    t.diagnostic(`of ${files.length}: ${JSON.stringify(called)}`);
    for (const [id, needless] of Object.entries(called)) assert.ok(needless.length <= files.length / 10, id);
  });
}

test('Auto Wash does no more than hold the pauses of 4 in 5 steady clean voices', async (t) => {
  const amounts = [];
  for (const file of SHELVES['clean voices']) {
    if ((await soundOf(file, [])).loudnessRangeLu <= 3)
      amounts.push(recipeFor(await reportOn(file)).controls.compAmount);
  }
  t.diagnostic(`Compression: ${amounts}`);
  assert.ok(amounts.length >= 5 && amounts.filter((amount) => amount <= 0.05).length >= 0.8 * amounts.length);
});
