// The three tonal cuts, by what they do to a signal.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { planAutoWash } from './plan';
import { byKind, REGIONS } from '../analysis/tone/regions';
import { issuesFrom } from '../faults/table';
import { assertNear } from '../testing/assertNear';
import { concat, mix, sine, whiteNoise } from '../testing/signals';
import { changesBy, mastered, reportOf } from './testing/bench';

const RATE = 48000;
const tone = (hz, db, seconds = 2) => sine({ hz, db, seconds, sampleRate: RATE });
const audioOf = (...channels) => ({ sampleRate: RATE, channels });

/** The report on `audio` as if analysis had found just these faults. */
function reportWith(audio, faults = {}) {
  const report = reportOf(audio, 'music');
  const found = byKind((kind) => ({ kind, band: { centreHz: REGIONS[kind].usualHz }, excess: -10, ...faults[kind] }));
  const tone = byKind((kind) => ({
    centreHz: found[kind].band.centreHz,
    excessDb: found[kind].span ? -10 : found[kind].excess,
  }));
  return {
    ...report,
    detail: { ...report.detail, traits: { ...report.detail.traits, tone } },
    issues: issuesFrom(Object.values(found), 'music', report.source.durationMs),
  };
}

test('the mud cut takes its value off the frequency that was found', async () => {
  const audio = audioOf(mix(tone(50, -20), tone(410, -20), tone(3000, -20)));
  const report = reportWith(audio, { mud: { band: { centreHz: 410 } } });
  const change = await changesBy(audio, { mudCutDb: 6 }, { report });
  assertNear(change(410), -6, 0.02);
  assertNear(change(50), 0, 0.15);
  assertNear(change(3000), 0, 0.15);
});

const PASSAGE = { excess: 2, span: { startMs: 2000, endMs: 4000 } };

for (const [kind, hz] of Object.entries({ presence: 3500, brittle: 12000 })) {
  test(`the harshness cut acts at ${hz} Hz only while that stands out, alike at any level`, async () => {
    for (const db of [0, -40]) {
      const audio = audioOf(mix(concat([tone(hz, db - 50), tone(hz, db - 15)]), tone(300, db - 15, 4)));
      const change = await changesBy(
        audio,
        { harshCutDb: 6 },
        { report: reportWith(audio, { [kind]: { excess: 2 } }) },
      );
      assertNear(change(hz, [1, 2]), 0, 0.05);
      assertNear(change(hz, [3, 4]), -5.8, 0.25);
      assertNear(change(300, [3, 4]), 0, 0.05);
    }
  });
}

const EDGE_AND_FIZZ = audioOf(mix(tone(300, -15), tone(3500, -25), tone(14000, -25)));

async function assertCuts(faults, harshCutDb, [edgeDb, fizzDb]) {
  const change = await changesBy(EDGE_AND_FIZZ, { harshCutDb }, { report: reportWith(EDGE_AND_FIZZ, faults) });
  assertNear(-change(3500), edgeDb, 0.6, 'the edge');
  assertNear(-change(14000), fizzDb, 0.6, 'the fizz');
}

test('a hard edge and brittle highs are cut at once, each in proportion', async () => {
  const both = { presence: { excess: 4 }, brittle: { excess: 2 } };
  const step = planAutoWash(reportWith(EDGE_AND_FIZZ, both)).steps.find(({ control }) => control === 'harshCutDb');
  assert.equal(step.value, 5);
  assert.match(step.reason, /^Cut up to 5\.0 dB at 3\.5 kHz and 2\.5 dB at 11 kHz/);
  await assertCuts(both, 5, [5, 2.5]);
  await assertCuts(both, 2, [2, 1]);
  await assertCuts(both, 7, [7, 4.5]);
});

test('the harshness cut aims where a card points, and with no card at the edge', async () => {
  await assertCuts({ brittle: PASSAGE }, 6, [0, 3]);
  await assertCuts({}, 6, [3.3, 0]);
});

test("Auto Wash's cut for the whole track leaves a passage's band to its repair", () =>
  assertCuts({ presence: { excess: 4 }, brittle: PASSAGE }, 5, [5, 0]));

test('highs that are nearly brittle follow a deep cut of the edge, so that it does not uncover them', () =>
  assertCuts({ brittle: { excess: -1.6 } }, 6, [3.3, 2]));

test('the de-esser takes its value off an S, and leaves the vowels on both sides within 0.2 dB', async () => {
  const harmonics = [200, 600, 1200, 2800, 4000, 7000];
  const vowel = mix(...harmonics.map((hz, index) => tone(hz, -15 - 6 * index, 1)));
  const audio = audioOf(concat([vowel, tone(7000, -15, 0.15), vowel]));
  const change = await changesBy(audio, { deEssDb: 8 }, { report: reportWith(audio) });
  assertNear(change(7000, [1.02, 1.14]), -8, 0.1);
  for (const hz of harmonics) {
    assertNear(change(hz, [0.5, 1]), 0, 0.2, `${hz} Hz before`);
    assertNear(change(hz, [1.2, 1.4]), 0, 0.2, `${hz} Hz after`);
  }
});

test('in a pause, the de-esser takes just what the whole track is due', async () => {
  const audio = audioOf(mix(concat([tone(300, -15), tone(300, -60)]), tone(7000, -70, 4)));
  for (const [excess, pauseDb] of [
    [-10, 0],
    [4, -5],
  ]) {
    const change = await changesBy(audio, { deEssDb: 8 }, { report: reportWith(audio, { sibilance: { excess } }) });
    assertNear(change(7000, [1, 2]), 0, 0.05, 'under a vowel');
    assertNear(change(7000, [3, 4]), pauseDb, 0.05, 'in the pause');
  }
});

test('a band that the sample rate cannot hold is left alone', async () => {
  const audio = { sampleRate: 8000, channels: [whiteNoise(16000, -20, 3)] };
  const report = reportWith(audio, { brittle: { excess: 3 }, sibilance: { excess: 3 } });
  const [cut, plain] = [
    await mastered(audio, { deEssDb: 10, harshCutDb: 8 }, { report }),
    await mastered(audio, {}, { report }),
  ];
  assert.deepEqual(cut.channels, plain.channels);
});
