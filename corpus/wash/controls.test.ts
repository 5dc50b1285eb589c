// The controls that are not tonal cuts: each answers its own planted fault, and stays neutral without it.
import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';

import { PRESETS } from 'audio-engine';
import { median } from 'audio-engine/dsp/statistics';
import { planAutoWash } from 'audio-engine/wash/plan';

import { analyzed, between, middleOf, saved, soundOf, washed } from './washing';
import { withBassOutOfPhase, withClipping, withRumble, withWideImage } from '../support/faults';
import { cleanRecordings, sampleOf } from '../support/recordings';

const MID = 'pan=mono|c0=0.5*c0+0.5*c1';
const SIDE = 'pan=mono|c0=0.5*c0-0.5*c1';
const BASS = between(30, 90);
const neutral = PRESETS.auto.base;
const music = sampleOf(cleanRecordings('music'), 5, 7);
const speech = sampleOf(cleanRecordings('speech'), 5, 7);

async function gapIn(file, chains) {
  const [first, second] = (await soundOf(file, chains)).levels;
  return first - second;
}

const FAULTS = [
  [
    'rumble',
    'lowCutHz',
    [...music, ...speech],
    withRumble,
    (file) => gapIn(file, [between(5, 20), between(300, 3000)]),
    10,
  ],
  ['an over-wide image', 'stereoWidth', music, withWideImage, (file) => gapIn(file, [SIDE, MID]), 3],
  ['out-of-phase bass', 'monoBassHz', music, withBassOutOfPhase, (file) => gapIn(file, [BASS, `${MID},${BASS}`]), 6],
  ['a dense, hot master', 'ceilingDbtp', music, (audio) => withClipping(audio, 0.05, 0.98), null],
];

for (const [name, control, files, plant, measure, leastDb] of FAULTS) {
  test(`${control} answers ${name}, and is neutral without it`, async (t) => {
    const [missed, needless, betterDb] = [[], [], []];
    for (const file of files) {
      const clean = await middleOf(file);
      const report = await analyzed(saved(clean));
      // Some of the clean music is mastered hot, and rightly gets the lower ceiling.
      const isHot = control === 'ceilingDbtp' && report.analysis.integratedLufs > -9;
      if (!isHot && planAutoWash(report).controls[control] !== neutral[control]) needless.push(basename(file));
      const input = saved(plant(clean));
      const { output, controls } = await washed(input);
      if (controls[control] === neutral[control]) missed.push(basename(file));
      if (measure) betterDb.push((await measure(input)) - (await measure(output)));
    }
    t.diagnostic(
      `of ${files.length}: missed [${missed}], needless [${needless}], better by ${median(betterDb).toFixed(1)} dB`,
    );
    assert.ok(missed.length <= 0.2 * files.length && needless.length <= 0.2 * files.length);
    if (measure) assert.ok(median(betterDb) >= leastDb);
  });
}

test('music is not compressed', async () => {
  for (const file of music) {
    assert.equal(planAutoWash(await analyzed(saved(await middleOf(file)))).controls.compAmount, 0, basename(file));
  }
});

test('a song with one channel inverted keeps its bass under Auto Wash and every preset', async (t) => {
  let mostLostDb = -Infinity;
  for (const file of sampleOf(cleanRecordings('music'), 1, 9)) {
    const { sampleRate, channels } = await middleOf(file, 15);
    const [upright, inverted] = [1, -1].map((sign) =>
      saved({ sampleRate, channels: [channels[0], channels[1].map((sample) => sign * sample)] }),
    );
    const bassIn = async (input, controls) =>
      gapIn((await washed(input, controls)).output, [between(60, 150), between(500, 4000)]);
    for (const [id, { base }] of Object.entries(PRESETS)) {
      const controls = id === 'auto' ? undefined : base;
      const lostDb = (await bassIn(upright, controls)) - (await bassIn(inverted, controls));
      assert.ok(lostDb < 2, `${basename(file)} ${id} lost ${lostDb} dB`);
      mostLostDb = Math.max(mostLostDb, lostDb);
    }
  }
  t.diagnostic(`at most ${mostLostDb.toFixed(1)} dB less bass than the upright song keeps`);
});
