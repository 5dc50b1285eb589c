// Noise and hum on real recordings. Every figure is read from ffmpeg's decoding of a file, and none from our detectors.
import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';

import { diagnosisOf } from 'audio-engine';
import { dot, mean, median } from 'audio-engine/dsp/statistics';
import { removeHum } from 'audio-engine/repairs/hum/removeHum';
import { analyzed } from 'audio-engine/testing/analyzed';
import { differenceDb, HUMS, mainsHum, rmsDb } from 'audio-engine/testing/noisySpeech';
import { mix } from 'audio-engine/testing/signals';
import { collect } from 'audio-engine/testing/streams';
import { scaled } from 'audio-engine/testing/synthetic';
import { trackOf } from 'audio-engine/wash/testing/bench';

import { exported } from './repairs/exported';
import { monoAt } from './support/excerpts';
import { engine, exportOf } from './support/exporting';
import { withNoise } from './support/faults';
import { meter } from './support/ffmpeg';
import { cleanRecordings, recording, recordings, sampleOf } from './support/recordings';
import { saved } from './wash/washing';

const RATE = 48_000;
const voices = cleanRecordings('speech');
const kindsIn = ({ issues }) => issues.map(({ kind }) => kind);
const shown = (values) => `median ${median(values).toFixed(1)} dB, least ${Math.min(...values).toFixed(1)}`;

async function framePowers(file) {
  const [samples] = (await monoAt(file, 32_000, 300)).channels;
  return Array.from({ length: Math.floor(samples.length / 1600) }, (_, at) => {
    const frame = samples.subarray(1600 * at, 1600 * (at + 1));
    return dot(frame, frame);
  }).sort((a, b) => a - b);
}

/** From the louder half of a file's 50 ms frames down to its quietest tenth. */
async function overPausesDb(file) {
  const powers = await framePowers(file);
  return 10 * Math.log10(mean(powers.slice(powers.length / 2)) / mean(powers.slice(0, powers.length / 10)));
}

test('real noise 15 dB under a voice is found, and Auto Wash takes it from the pauses', async (t) => {
  const noises = recordings('noise');
  const mixes = voices.flatMap((voice, at) => [0, 3].map((turn) => [voice, noises[(at + turn) % noises.length]]));
  const gainsDb = [];
  for (const [voice, noise] of sampleOf(mixes, 4, 1)) {
    const noisy = withNoise(await monoAt(voice, RATE, 12), (await monoAt(noise, RATE, 12)).channels[0], -15);
    assert.ok(kindsIn(analyzed(noisy)).includes('background'), `${basename(noise)} under ${basename(voice)}`);
    const file = saved(noisy);
    gainsDb.push((await overPausesDb(await exported(file))) - (await overPausesDb(file)));
  }
  t.diagnostic(`${gainsDb.length} mixes, all found; the voice gains on its pauses by ${shown(gainsDb)}`);
  assert.ok(median(gainsDb) >= 15 && Math.min(...gainsDb) > 0);
});

test('Auto Wash and Voice Clean leave no voice nearer the noise of its pauses', async (t) => {
  const nearer = [];
  for (const file of [...sampleOf(recordings('speech'), 5, 2), ...sampleOf(recordings('spoken'), 2, 3)]) {
    const before = await overPausesDb(file);
    for (const preset of ['auto', 'voice-clean']) {
      const after = await overPausesDb(await exported(file, preset));
      const figures = `${basename(file)}, ${preset}: ${before.toFixed(1)} to ${after.toFixed(1)} dB`;
      t.diagnostic(figures);
      if (Number(after.toFixed(1)) < Math.min(45, Number(before.toFixed(1)))) nearer.push(figures);
    }
  }
  assert.deepEqual(nearer, []);
});

/** `null` where no hum is found. */
async function withoutHum(audio) {
  const profile = analyzed(audio);
  return kindsIn(profile).includes('hum') ? (await collect(removeHum(trackOf(audio), { profile }).blocks()))[0] : null;
}

test('hum 20 dB under a voice', async (t) => {
  const frequencies = [50, 60, 49.6, 60.3, 50.2, 59.8, 59.5];
  const cases = voices.flatMap((voice, at) =>
    Object.keys(HUMS).map((shape, turn) => ({ voice, shape, hz: frequencies[(at + 2 * turn) % frequencies.length] })),
  );
  const tried = sampleOf(cases, 12, 4);
  const [fallsDb, harmsDb, short] = [[], [], []];
  for (const { voice, shape, hz } of tried) {
    const clean = await monoAt(voice, RATE, 15);
    const [samples] = clean.channels;
    const hum = mainsHum(samples.length, RATE, { hz, amplitudes: HUMS[shape], db: 0, wanderHz: 0.02 });
    const upright = await withoutHum(withNoise(clean, hum, -20));
    const inverted = await withoutHum(withNoise(clean, scaled(hum, -1), -20));
    if (!upright || !inverted) continue;
    // Half the difference of the two results is the hum that is left, and half their sum is the voice.
    const fallDb = rmsDb(samples) - 20 - differenceDb(scaled(upright, 0.5), scaled(inverted, 0.5));
    fallsDb.push(fallDb);
    harmsDb.push(rmsDb(samples) - differenceDb(scaled(mix(upright, inverted), 0.5), samples));
    if (fallDb < 25) short.push(`${shape} at ${hz} Hz under ${basename(voice)}: ${fallDb.toFixed(1)} dB`);
  }
  t.diagnostic(`found in ${fallsDb.length} of ${tried.length}; lower by ${shown(fallsDb)}; short: ${short.join('; ')}`);
  t.diagnostic(`the change to the voice lies under it by ${shown(harmsDb)}`);
  await t.test('is found in 90% of cases', () => assert.ok(fallsDb.length >= 0.9 * tried.length));
  await t.test('ends 25 dB lower in the median, and leaves the voice as it was', () =>
    assert.ok(median(fallsDb) >= 25 && median(harmsDb) >= 45),
  );
  await t.test('ends 25 dB lower in every case', () => assert.deepEqual(short, []));
});

test('a real hum is hum, and a running shower is noise and not sibilance', async () => {
  const hummed = await engine.analyze(recording('spoken/speech_portuguese_hum50.mp3'), {});
  assert.deepEqual(
    [hummed.issues.find(({ kind }) => kind === 'hum').severity, Math.round(hummed.detail.traits.hum.hz)],
    ['high', 50],
  );
  const { issues } = await engine.analyze(recording('spoken/memo_phone_shower.mp3'), {});
  assert.ok(issues.some(({ kind }) => kind === 'background') && !issues.some(({ type }) => type === 'sibilance'));
});

test('a clean voice at -77 LUFS is raised to -16', async () => {
  const { lufs } = await meter(await exported(recording('faults/faint.wav')));
  assert.ok(Math.abs(lufs + 16) <= 0.5, `${lufs} LUFS`);
});

test('a file of only noise is said to be so, and is not made loud', async () => {
  const file = recording('faults/room.wav');
  assert.match(diagnosisOf(await engine.analyze(file, {}), null).verdict, /only noise/);
  const { output } = await exportOf(file);
  assert.ok((await meter(output)).lufs <= (await meter(file)).lufs + 0.1);
});
