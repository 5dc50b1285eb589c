// Exports as the app does, and holds the file to ffmpeg's reading of it.
import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { exportAndVerify, profileOf, recipeFor } from 'audio-engine';
import { createNodeEngine } from 'audio-engine/node/nodeEngine';

import { decode, ffprobe, meter } from './ffmpeg';
import { scratchFolder } from './recordings';

const TAGS = { title: '夜の歌 🎵', artist: 'Zoë "Ω" / <b>', explicit: true, aiNote: 'ドラム by a model 🤖' };
const CODECS = { wav16: 'pcm_s16le', wav24: 'pcm_s24le', m4a: 'aac' };

export const engine = createNodeEngine();
const folder = scratchFolder();
let exports = 0;

export async function exportOf(sourceFile, { preset = 'auto', set = {}, ...chosen } = {}) {
  const profile = profileOf(await engine.analyze(sourceFile, {}));
  const recipe = recipeFor(profile, preset);
  const controls = { ...recipe.controls, ...set };
  const choices = { format: 'wav24', rate: 'keep', stereo: false, ...chosen };
  const output = join(folder, `${exports++}.${choices.format.slice(0, 3)}`);
  const request = { profile, ...recipe, controls, ...choices, metadata: TAGS, output };
  const { expected, encoded, verification } = await exportAndVerify(engine, sourceFile, request);
  return { output, request: expected, result: encoded, verification };
}

/** The lag, within ±2,200 frames, at which the two agree best over their first loud second. */
function startShiftFrames(file, source, sampleRate) {
  const peak = source.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  const start = source.findIndex((sample) => Math.abs(sample) > peak / 8);
  const end = Math.min(source.length, start + sampleRate);
  let best = { lag: 0, fit: 0 };
  for (let lag = -2200; lag <= 2200; lag++) {
    let fit = 0;
    const last = Math.min(end, file.length - lag);
    for (let at = Math.max(start, -lag); at < last; at += 3) fit += source[at] * file[at + lag];
    if (Math.abs(fit) > best.fit) best = { lag, fit: Math.abs(fit) };
  }
  return best.lag;
}

/** Checks an export by our verification and by ffmpeg, deletes it, and gives ffmpeg's figures. */
export async function assertSound({ output, request, result, verification }) {
  const { plan, source, sourceFile, ceilingDbtp, targetLufs } = request;
  const notPassed = verification.checks.filter(({ verdict }) => verdict !== 'pass').map(({ id }) => id);
  // A target that would crush the sound is not reached, and the report has to say so.
  assert.deepEqual(
    result.stoppedShort ? notPassed.filter((id) => id !== 'loudness') : notPassed,
    [],
    verification.summary,
  );

  // The bass is left out of the timing, since the low cut turns its phase.
  const treble = 'highpass=600,highpass=600';
  const [reading, probe, file, original] = await Promise.all([
    meter(output),
    ffprobe(output),
    decode(output, treble),
    decode(sourceFile, `atrim=end=30,aresample=${plan.sampleRate},${treble}`),
  ]);
  rmSync(output);
  assert.deepEqual(
    [probe.codec, probe.sampleRate, probe.channels],
    [CODECS[plan.format], plan.sampleRate, plan.channels],
  );
  const { title, artist, comment, rating } = probe.tags;
  assert.deepEqual([title, artist, comment], [TAGS.title, TAGS.artist, TAGS.aiNote]);
  if (plan.format === 'm4a') assert.equal(rating, '1');

  const figures = {
    overCeilingDb: reading.truePeakDbtp - ceilingDbtp,
    offTargetLu: reading.lufs - (result.stoppedShort ? result.lufs : targetLufs),
    extraFrames: file.channels[0].length - Math.round((source.frames * plan.sampleRate) / source.sampleRate),
    shiftFrames: startShiftFrames(file.channels[0], original.channels[0], plan.sampleRate),
  };
  const message = JSON.stringify(figures);
  assert.ok(figures.overCeilingDb <= 0.1, message);
  assert.ok(Math.abs(figures.offTargetLu) <= 0.5, message);
  // ffmpeg 5.1 plays an M4A's last packet whole.
  assert.ok(plan.format === 'm4a' ? Math.abs(figures.extraFrames) <= 1024 : figures.extraFrames === 0, message);
  assert.ok(Math.abs(figures.shiftFrames) <= plan.sampleRate / 1000, message);
  return figures;
}
