import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';

import { repairsFor } from 'audio-engine';

import { cleanRecordings, recordings, sampleOf } from '../support/recordings';
import { analyzed } from '../wash/washing';

const SHELVES = {
  'clean voices': cleanRecordings('speech'),
  songs: sampleOf([...cleanRecordings('music'), ...recordings('generated')], 10, 2),
};

for (const [name, files] of Object.entries(SHELVES)) {
  test(`each repair switches itself on for at most 1 in 10 ${name}`, async (t) => {
    const called = { clipping: [], channels: [], pops: [], levelling: [] };
    for (const file of files) {
      for (const id of repairsFor(await analyzed(file))) called[id]?.push(basename(file));
    }
    t.diagnostic(`of ${files.length}: ${JSON.stringify(called)}`);
    for (const [id, needless] of Object.entries(called)) assert.ok(needless.length <= files.length / 10, id);
  });
}
