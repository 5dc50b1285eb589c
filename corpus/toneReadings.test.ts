// How the tonal readings follow a fault, and what must not move them.
import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';

import { planAutoWash, PRESETS } from 'audio-engine';
import { isToneKind } from 'audio-engine/analysis/tone/regions';
import { analyzed } from 'audio-engine/testing/analyzed';

import { monoAt } from './support/excerpts';
import { BELLS, varied, withBell, withGain, withNoise } from './support/faults';
import { decode } from './support/ffmpeg';
import { cleanRecordings, recording, recordings, sampleOf } from './support/recordings';
import { middleOf, saved, washed } from './wash/washing';

function cutsOf(audio) {
  const { mudCutDb, harshCutDb, deEssDb } = planAutoWash(analyzed(audio)).controls;
  return [mudCutDb, harshCutDb, deEssDb];
}

const mostAddedDb = (cuts, others) => Math.max(...others.map((db, at) => db - cuts[at]));
const gapDb = (cuts, others) => Math.max(mostAddedDb(cuts, others), mostAddedDb(others, cuts));

async function assertNoCliff(t, songs) {
  const steps = [];
  for (const [seed, file] of songs) {
    const song = await middleOf(file, 20);
    const plain = cutsOf(song);
    for (const bell of [BELLS.mud, BELLS.harshness].map((usual) => varied(usual, seed + 1))) {
      const cuts = Array.from({ length: 11 }, (_, db) => (db === 0 ? plain : cutsOf(withBell(song, { ...bell, db }))));
      const db = Math.max(...cuts.slice(1).map((next, at) => mostAddedDb(cuts[at], next)));
      steps.push({ db: Number(db.toFixed(1)), name: `${basename(file)} at ${Math.round(bell.hz)} Hz` });
    }
  }
  t.diagnostic(`at most ${Math.max(...steps.map(({ db }) => db))} dB, in ${steps.length} sweeps`);
  assert.deepEqual(
    steps.filter(({ db }) => db > 1.5),
    [],
  );
}

const SONGS = [...[...recordings('generated'), ...recordings('vocal'), ...cleanRecordings('music')].entries()];
const isSolo = ([, file]) => file.endsWith('vocadito10.wav');

test('as a bell grows from 0 to 10 dB, its cut grows by at most 1.5 dB for each, on 9 s of one singer too', (t) => {
  const others = SONGS.filter((song) => !isSolo(song));
  return assertNoCliff(t, [...sampleOf(others, 2, 9), ...SONGS.filter(isSolo)]);
});

async function assertSameCuts(t, files) {
  const faulty = (audio) => withBell(withBell(audio, { ...BELLS.mud, db: 7 }), { ...BELLS.harshness, db: 7 });
  let worstDb = 0;
  for (const file of files) {
    const [cd, studio] = [faulty(await monoAt(file, 44100)), faulty(await monoAt(file, 96000))];
    const [samples] = cd.channels;
    const cuts = cutsOf(cd);
    const opposed = withGain({ ...cd, channels: [samples, samples.map((sample) => -sample)] }, -25);
    assert.equal(gapDb(cuts, cutsOf(opposed)), 0, basename(file));
    worstDb = Math.max(worstDb, gapDb(cuts, cutsOf(studio)));
  }
  t.diagnostic(`44.1 against 96 kHz: cuts differ by at most ${worstDb.toFixed(1)} dB`);
  assert.ok(worstDb < 1.5);
}

test('the cuts do not depend on level, polarity or sample rate', (t) =>
  assertSameCuts(t, [...sampleOf(cleanRecordings('music'), 2, 4), ...sampleOf(cleanRecordings('speech'), 3, 4)]));

test(
  'nor do they on a sparse piece',
  { todo: 'frames differ in length, and with them the texture of low notes' },
  (t) => assertSameCuts(t, [recording('music/jazz_macleod_vibe-ace.mp3')]),
);

test('a running shower is not sibilance', async () => {
  const { issues } = analyzed(await decode(recording('spoken/memo_phone_shower.mp3')));
  assert.ok(!issues.some(({ type }) => type === 'sibilance'));
});

test('a bright meeting at 16 kHz gets no de-esser', async () => {
  assert.equal(cutsOf(await decode(recording('spoken/meeting_ami_overlap.wav'))).at(-1), 0);
});

test('neither noise under a voice nor its removal makes a tonal fault, 19 times in 20', async (t) => {
  const pairs = cleanRecordings('speech').flatMap((voice) => recordings('noise').map((noise) => [voice, noise]));
  const mixes = sampleOf(pairs, 6, 10);
  const [byNoise, byRemoval] = [[], []];
  const newIn = (report, earlier) =>
    report.issues.filter(
      ({ kind, severity }) =>
        isToneKind(kind) &&
        severity !== 'low' &&
        !earlier.some(({ issues }) => issues.some((old) => old.kind === kind)),
    );
  for (const [voiceFile, noiseFile] of mixes) {
    const voice = await middleOf(voiceFile);
    const noisy = withNoise(voice, (await monoAt(noiseFile, voice.sampleRate, 20)).channels[0], -15);
    const [clean, before] = [analyzed(voice), analyzed(noisy)];
    const { after } = (await washed(saved(noisy), { ...PRESETS.auto.base, targetLufs: -23 }, before)).result;
    const named = ({ kind, excess }) =>
      `${basename(voiceFile)} with ${basename(noiseFile)}: ${kind} ${excess.toFixed(1)}`;
    byNoise.push(...newIn(before, [clean]).map(named));
    byRemoval.push(...newIn(after, [before]).map(named));
  }
  t.diagnostic(`of ${mixes.length} mixes, by the noise: ${byNoise.length} ${byNoise}`);
  t.diagnostic(`by its removal: ${byRemoval.length} ${byRemoval}`);
  assert.ok(Math.max(byNoise.length, byRemoval.length) <= mixes.length / 20);
});
