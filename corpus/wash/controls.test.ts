// The controls that are not tonal cuts: each answers its own planted fault, and stays neutral without it.
import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';

import { PRESETS } from 'audio-engine';
import { median } from 'audio-engine/dsp/statistics';
import { concat } from 'audio-engine/testing/signals';
import { planAutoWash } from 'audio-engine/wash/plan';

import { analyzed, between, middleOf, saved, soundOf, washed } from './washing';
import { excerpt, withBassOutOfPhase, withClipping, withGain, withRumble, withWideImage } from '../support/faults';
import { decode, ffprobe, meter } from '../support/ffmpeg';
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

test('a guest 10 dB quieter than the host ends up within 5 dB', async (t) => {
  const voices = [];
  for (const file of cleanRecordings('speech')) {
    if ((await ffprobe(file)).sampleRate === 48000) voices.push(file);
  }
  const turnOf = async (file, lufs) => {
    const turn = excerpt(await decode(file), { startSeconds: 0, seconds: 8 });
    const voice = { ...turn, channels: [turn.channels[0]] };
    return withGain(voice, lufs - (await meter(saved(voice))).lufs).channels[0];
  };
  const pairs = voices.map((host, at) => [host, voices[(at + 3) % voices.length], ['HGHG', 'HHGH', 'GHGG'][at % 3]]);
  const gapsLu = [];
  for (const [host, guest, order] of sampleOf(pairs, 4, 8)) {
    const turns = { H: await turnOf(host, -22), G: await turnOf(guest, -32) };
    const episode = { sampleRate: 48000, channels: [concat([...order].map((who) => turns[who]))] };
    const output = await decode((await washed(saved(episode))).output);
    const loudnessOf = async (who) =>
      (await meter(saved(excerpt(output, { startSeconds: 8 * order.indexOf(who), seconds: 8 })))).lufs;
    gapsLu.push((await loudnessOf('H')) - (await loudnessOf('G')));
  }
  t.diagnostic(`gaps of ${gapsLu.map((lu) => lu.toFixed(1))} LU`);
  assert.ok(gapsLu.every((lu) => Math.abs(lu) <= 5));
});

test('one steady voice, and music, are not compressed', async (t) => {
  const compressed = [];
  for (const file of [...speech, ...music]) {
    if (planAutoWash(await analyzed(file)).controls.compAmount > 0) compressed.push(basename(file));
  }
  t.diagnostic(`compressed: [${compressed}]`);
  assert.ok(compressed.length <= 0.2 * speech.length);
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
