// What Auto Wash and the presets do to the tone of recordings that the norms were not fitted to.
import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';

import { CONTROLS, overlaps, PRESET_IDS, PRESETS, recipeFor } from 'audio-engine';
import { isToneKind } from 'audio-engine/analysis/tone/regions';
import { median } from 'audio-engine/dsp/statistics';
import { isBare } from 'audio-engine/faults/diagnosis';
import { mastered, reportOf } from 'audio-engine/wash/testing/bench';

import { bandsAt, largestMove, movesBetween, takenBackDb, THIRDS_HZ } from './tonalMeter';
import { analyzed, middleOf, saved, soundOf, washed } from './washing';
import { BELLS, varied, withBell, withShimmer } from '../support/faults';
import { cleanRecordings, recording, recordings, sampleOf } from '../support/recordings';

const FINISHED = [...cleanRecordings('music'), ...recordings('vocal').filter((file) => file.includes('_rap_'))];

const tonalIssues = ({ issues }) => issues.filter(({ kind }) => isToneKind(kind));

function limitingDb(report) {
  const { targetLufs, ceilingDbtp } = recipeFor(report).controls;
  return report.analysis.truePeakDbtp + targetLufs - report.analysis.integratedLufs - ceilingDbtp;
}

function assertShareWithin(t, moves, count, limitDb, share) {
  const moved = moves.filter(({ db }) => db > limitDb);
  t.diagnostic(`${count - moved.length} of ${count}; not ${moved.map(({ name, db }) => `${name} ${db.toFixed(1)}`)}`);
  assert.ok(count - moved.length >= share * count);
}

test('Auto Wash does no harm to finished music', async (t) => {
  // Every piece that gets more than a change of level and light limiting is metered, and a sample of the others.
  const sampled = sampleOf(FINISHED, 1, 4);
  const [moves, marked] = [[], []];
  for (const file of FINISHED) {
    const report = await analyzed(file);
    if (report.issues.some(({ repair }) => repair === 'passages')) marked.push(basename(file));
    if (sampled.includes(file) || !isBare(recipeFor(report)) || limitingDb(report) > 5)
      moves.push(
        ...(await movesBetween(report.source.sampleRate, file, (await washed(file, undefined, report)).output)),
      );
  }
  await t.test('no less than 80% stays within 1 dB', (t) => assertShareWithin(t, moves, FINISHED.length, 1, 0.8));
  await t.test('85% stays within 1 dB in every band', { todo: 'limiting a quiet piece takes its bass' }, (t) =>
    assertShareWithin(t, moves, FINISHED.length, 1, 0.85),
  );
  await t.test('95% stays within 3 dB', (t) => assertShareWithin(t, moves, FINISHED.length, 3, 0.95));
  await t.test('at most 1 piece in 4 gets a passage marker', (t) => {
    t.diagnostic(`${marked.length} of ${FINISHED.length}: ${marked}`);
    assert.ok(marked.length <= FINISHED.length / 4);
  });
  await t.test('its loudness range is kept', () => assert.ok(median(moves.map(({ rangeLu }) => rangeLu)) <= 1));
});

test('Auto Wash does no harm to clean voices', async (t) => {
  const [firsts, seconds] = [[], []];
  for (const file of sampleOf(cleanRecordings('speech'), 8, 4)) {
    const once = await washed(file);
    const [first, second] = await movesBetween(
      once.result.after.source.sampleRate,
      file,
      once.output,
      (await washed(once.output)).output,
    );
    firsts.push(first);
    seconds.push(second);
  }
  await t.test(
    '80% stay within 1 dB in every band',
    { todo: 'limiting a peaky voice to -16 LUFS takes its loudest vowels' },
    (t) => assertShareWithin(t, firsts, firsts.length, 1, 0.8),
  );
  await t.test('a second wash moves none by 1 dB', (t) => assertShareWithin(t, seconds, seconds.length, 1, 1));
});

const bellFault = (bell) => (audio, seed) => {
  const planted = varied(bell, seed);
  return { faulty: withBell(audio, planted), hz: planted.hz };
};
const shimmer = (audio, seed) => ({ faulty: withShimmer(audio, undefined, seed), hz: 11000 });

const [SONGS, VOICES] = [cleanRecordings('music'), cleanRecordings('speech')];
const PLANTED = [
  ['mud in music', SONGS, 3, bellFault(BELLS.mud)],
  ['mud in speech', VOICES, 5, bellFault(BELLS.mud)],
  ['harshness in music', SONGS, 5, bellFault(BELLS.harshness)],
  ['harshness in speech', VOICES, 5, bellFault(BELLS.harshness)],
  ['mud in generated songs', recordings('generated'), 3, bellFault(BELLS.mud)],
  ['harshness in generated songs', recordings('generated'), 3, bellFault(BELLS.harshness)],
  // The audiobooks end at 8 kHz.
  ['sibilance in speech', VOICES.filter((file) => !file.includes('audiobook')), 13, bellFault(BELLS.sibilance)],
  ['shimmer in music', SONGS, 3, shimmer],
  ['shimmer in music, with Deep Clean', SONGS, 3, shimmer, 'deep-clean'],
];

for (const [name, files, count, plant, presetId] of PLANTED) {
  test(`at least 4 dB of ${name} is taken back`, async (t) => {
    const takenDb = [];
    for (const [seed, file] of sampleOf([...files.entries()], count, 2)) {
      const { faulty, hz } = plant(await middleOf(file), seed + 1);
      const report = reportOf(faulty);
      const output = await mastered(faulty, recipeFor(report, presetId).controls, { report });
      takenDb.push(await takenBackDb([saved(faulty), saved(output)], hz, faulty.sampleRate));
    }
    t.diagnostic(`median ${median(takenDb).toFixed(1)} dB of ${takenDb.map((db) => db.toFixed(1))}`);
    assert.ok(median(takenDb) >= 4, name);
  });
}

test("following a tonal card's advice lowers its band in its range", async (t) => {
  // It has a brittle passage, and no fault of the whole track.
  const carded = [recording('music/game_linietsky_mr-mrs-robot.mp3')];
  const falls = [];
  for (const file of new Set([...carded, ...sampleOf([...recordings('generated'), ...FINISHED], 0, 1)])) {
    const report = await analyzed(file);
    for (const issue of tonalIssues(report)) {
      const raised = { ...PRESETS.auto.base, targetLufs: -23, [issue.control]: CONTROLS[issue.control].max / 2 };
      const { output } = await washed(file, raised, {
        ...report,
        issues: report.issues.map((each) => ({ ...each, repair: null })),
      });
      const range = `atrim=${issue.startMs}ms:${issue.endMs}ms`;
      falls.push(await takenBackDb([file, output], issue.band.centreHz, report.source.sampleRate, range));
      assert.ok(falls.at(-1) >= 1, `${basename(file)}: ${issue.title} fell ${falls.at(-1)} dB`);
    }
  }
  t.diagnostic(`${falls.length} cards, each with its control at half: at least ${Math.min(...falls).toFixed(1)} dB`);
  assert.ok(falls.length >= carded.length);
});

test('no preset gives a generated song a medium or high tonal fault that it lacked', async (t) => {
  const [created, presets] = [[], new Set(['auto', 'deep-clean', ...sampleOf(PRESET_IDS, 0, 1)])];
  const songs = sampleOf(recordings('generated'), 1, 7);
  for (const file of songs) {
    const report = await analyzed(file);
    const wasThere = (issue) => report.issues.some((old) => old.kind === issue.kind && overlaps(old, issue));
    for (const id of presets) {
      const { after } = (await washed(file, recipeFor(report, id).controls, report)).result;
      for (const issue of tonalIssues(after).filter((found) => found.severity !== 'low' && !wasThere(found)))
        created.push(`${basename(file)}, ${id}: ${issue.title}, ${issue.evidence}`);
    }
  }
  t.diagnostic(`${created.length} in ${songs.length * presets.size} masters`);
  assert.deepEqual(created, []);
});

async function assertPresetsDiffer(t, files) {
  const gaps = [];
  for (const file of new Set(files)) {
    const input = saved(await middleOf(file, 20));
    const report = await analyzed(input);
    const [bands, sounds] = [bandsAt([40, ...THIRDS_HZ], report.source.sampleRate), []];
    for (const id of PRESET_IDS) {
      const sound = await soundOf((await washed(input, recipeFor(report, id).controls, report)).output, bands);
      for (const other of sounds) {
        const differences = ['lufs', 'loudnessRangeLu'].map((key) => Math.abs(sound[key] - other[key]));
        gaps.push({
          db: Math.max(largestMove(sound, other), ...differences),
          name: `${id} and ${other.id} on ${basename(file)}`,
        });
      }
      sounds.push({ id, ...sound });
    }
  }
  const [closest] = gaps.sort((a, b) => a.db - b.db);
  t.diagnostic(`the closest two differ by ${closest.db.toFixed(2)} dB: ${closest.name}`);
  assert.ok(closest.db >= 0.75);
}

test('each preset differs from every other in loudness, range or tone', (t) =>
  assertPresetsDiffer(t, [recording('music/folk-vocal_hobbs_lets-go-fishin.mp3'), ...sampleOf(SONGS, 0, 6)]));

test('also on an even piece with no fault', { todo: 'Natural Master is gentle, at the loudness of Auto' }, (t) =>
  assertPresetsDiffer(t, [recording('music/light_macleod_monkeys.mp3')]),
);
