// What Auto Wash and the presets do to the sound of clean recordings and of planted faults, by ffmpeg's filters.
import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';

import { PRESET_IDS, PRESETS } from 'audio-engine';
import { median } from 'audio-engine/dsp/statistics';

import { between, middleOf, saved, soundOf, thirdOctave, washed } from './washing';
import { BELLS, varied, withBell, withShimmer } from '../support/faults';
import { ffprobe } from '../support/ffmpeg';
import { cleanRecordings, sampleOf } from '../support/recordings';

const OCTAVES_HZ = [125, 250, 500, 1000, 2000, 4000, 8000];
const BANDS_HZ = Array.from({ length: 20 }, (_, band) => Math.round(125 * 2 ** (band / 3)));

const largestMove = (a, b) => Math.max(...a.levels.map((db, band) => Math.abs(db - b.levels[band])));

async function bandsOf(file) {
  const { sampleRate } = await ffprobe(file);
  return BANDS_HZ.filter((hz) => hz < 0.45 * sampleRate).map(thirdOctave);
}

test('Auto Wash does no harm to clean recordings, and a second wash changes almost nothing', async (t) => {
  const music = sampleOf(cleanRecordings('music'), 2, 4);
  const results = [];
  for (const file of [...music, ...sampleOf(cleanRecordings('speech'), 8, 4)]) {
    const once = await washed(file);
    const twice = await washed(once.output);
    const bands = await bandsOf(file);
    const [source, first, second] = await Promise.all(
      [file, once.output, twice.output].map((at) => soundOf(at, bands)),
    );
    results.push({
      file,
      moveDb: largestMove(source, first),
      rangeLu: Math.abs(source.loudnessRangeLu - first.loudnessRangeLu),
      againDb: largestMove(first, second),
      againLu: Math.abs(twice.result.matchGainDb),
    });
  }
  const moved = results.filter(({ moveDb }) => moveDb > 1);
  const rangeLu = median(results.slice(0, music.length).map((result) => result.rangeLu));
  const again = results.map(({ againDb }) => againDb);
  t.diagnostic(
    `${results.length - moved.length} of ${results.length} within 1 dB; range moved ${rangeLu.toFixed(2)} LU`,
  );
  t.diagnostic(`moved: ${moved.map(({ file, moveDb }) => `${basename(file)} ${moveDb.toFixed(1)}`).join(', ')}`);
  t.diagnostic(`second wash: median ${median(again).toFixed(2)} dB, most ${Math.max(...again).toFixed(2)} dB`);
  assert.ok(moved.length <= 0.2 * results.length);
  assert.ok(rangeLu <= 1);
  assert.deepEqual(
    results.filter(({ againDb, againLu }) => againDb > 1 || againLu > 0.1),
    [],
  );
});

const bellFault = (bell) => (audio, seed) => {
  const planted = varied(bell, seed);
  return { faulty: withBell(audio, planted), band: thirdOctave(planted.hz), hz: planted.hz };
};
const shimmer = (audio, seed) => ({
  faulty: withShimmer(audio, undefined, seed),
  band: between(8000, 15500),
  hz: 11000,
});

const REPAIRS = [
  ['mud in music', 'music', bellFault(BELLS.mud)],
  ['mud in speech', 'speech', bellFault(BELLS.mud)],
  ['harshness in music', 'music', bellFault(BELLS.harshness)],
  ['harshness in speech', 'speech', bellFault(BELLS.harshness)],
  ['sibilance in speech', 'speech', bellFault(BELLS.sibilance), 22050],
  ['shimmer in music', 'music', shimmer],
  ['shimmer in music, with Deep Clean', 'music', shimmer, 0, PRESETS['deep-clean'].base],
];

for (const [name, shelf, plant, lowestRate = 0, controls] of REPAIRS) {
  test(`at least 4 dB of ${name} is taken back`, async (t) => {
    const [takenDb, againstLoudnessDb] = [[], []];
    for (const [seed, file] of sampleOf(cleanRecordings(shelf), 5, 5).entries()) {
      const audio = await middleOf(file);
      if (audio.sampleRate < lowestRate) continue;
      const { faulty, band, hz: faultHz } = plant(audio, seed + 1);
      // A fault this large is much of the loudness itself, so its band is held against the rest of the spectrum.
      const restHz = OCTAVES_HZ.filter((hz) => Math.abs(Math.log2(hz / faultHz)) > 1.25);
      const input = saved(faulty);
      const { output } = await washed(input, controls);
      const chains = [band, ...restHz.filter((hz) => hz < 0.45 * audio.sampleRate).map(thirdOctave)];
      const [before, after] = await Promise.all([soundOf(input, chains), soundOf(output, chains)]);
      const [faultDb, ...restDb] = before.levels.map((db, at) => db - after.levels[at]);
      takenDb.push(faultDb - median(restDb));
      againstLoudnessDb.push(faultDb);
    }
    t.diagnostic(
      `median ${median(takenDb).toFixed(1)} dB of ${takenDb.sort((a, b) => a - b).map((db) => db.toFixed(1))}`,
    );
    t.diagnostic(`against loudness: median ${median(againstLoudnessDb).toFixed(1)} dB`);
    assert.ok(median(takenDb) >= 4);
  });
}

test('each preset differs from every other in loudness, range or tone', async (t) => {
  let least = Infinity;
  for (const file of sampleOf(cleanRecordings('music'), 1, 6)) {
    const input = saved(await middleOf(file, 20));
    const bands = [...(await bandsOf(file)), thirdOctave(40)];
    const sounds = [];
    for (const id of PRESET_IDS) {
      const sound = await soundOf((await washed(input, id === 'auto' ? undefined : PRESETS[id].base)).output, bands);
      for (const other of sounds) {
        const differences = ['lufs', 'loudnessRangeLu'].map((key) => Math.abs(sound[key] - other[key]));
        const difference = Math.max(largestMove(sound, other), ...differences);
        assert.ok(difference >= 0.75, `${id} and ${other.id} differ by ${difference} dB on ${basename(file)}`);
        least = Math.min(least, difference);
      }
      sounds.push({ id, ...sound });
    }
  }
  t.diagnostic(`the closest two differ by ${least.toFixed(2)} dB`);
});
