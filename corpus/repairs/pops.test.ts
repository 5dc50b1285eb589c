import assert from 'node:assert/strict';
import { test } from 'node:test';

import { median } from 'audio-engine/dsp/statistics';
import { assertNear } from 'audio-engine/testing/assertNear';

import { exported } from './exported';
import { repairedBy, sdrDb } from './repairing';
import { monoAt } from '../support/excerpts';
import { meter } from '../support/ffmpeg';
import { cleanRecordings, recording, sampleOf } from '../support/recordings';
import { analyzed, between, soundOf } from '../wash/washing';

const RATE = 32000;

test('plosives.flac has a card, and its thumps end 15 dB lower', async (t) => {
  const file = recording('faults/plosives.flac');
  assert.equal((await analyzed(file)).issues.filter(({ kind }) => kind === 'pops').length, 8);
  const thumpsIn = async (each) => (await soundOf(each, [between(20, 90)])).levels[0];
  const fallDb = (await thumpsIn(file)) - (await thumpsIn(await exported(file)));
  t.diagnostic(`${fallDb.toFixed(1)} dB lower`);
  assert.ok(fallDb >= 15);
});

test('thumps as high as the loudest word end 15 dB lower on any voice, with harm to the voice counted in', async (t) => {
  const fallsDb = [];
  for (const file of sampleOf(cleanRecordings('speech'), 5, 3)) {
    const clean = await monoAt(file, RATE, 8);
    const thumped = clean.channels[0].slice();
    const peak = thumped.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
    for (const [place, hz] of [35, 50, 65, 80].entries()) {
      const start = Math.round([0.7, 2.1, 4.4, 6.1][place] * RATE);
      for (let at = 0; at < RATE / 4; at++) {
        thumped[start + at] += peak * Math.exp((-40 * at) / RATE) * Math.sin((2 * Math.PI * hz * at) / RATE);
      }
    }
    const spoiled = { sampleRate: RATE, channels: [thumped] };
    fallsDb.push(sdrDb(clean, await repairedBy('pops', spoiled)) - sdrDb(clean, spoiled));
  }
  t.diagnostic(`median ${median(fallsDb).toFixed(1)} dB of ${fallsDb.map((db) => db.toFixed(0)).join(', ')}`);
  assert.ok(median(fallsDb) >= 15);
});

test('the one loud sample of quiet-click.flac does not decide its loudness', async () => {
  assertNear((await meter(await exported(recording('faults/quiet-click.flac')))).lufs, -16, 0.5);
});
