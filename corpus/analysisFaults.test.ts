// False alarms on clean recordings, and catches of planted faults. CORPUS_FULL plants more variations of each.
import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { before, test } from 'node:test';

import { median } from 'audio-engine/dsp/statistics';
import { analyzed } from 'audio-engine/testing/analyzed';

import {
  BELLS,
  excerpt,
  middle,
  onlyDuring,
  placeIn,
  varied,
  withBassOutOfPhase,
  withBell,
  withClipping,
  withGain,
  withRumble,
  withShimmer,
} from './support/faults';
import { decode } from './support/ffmpeg';
import { cleanRecordings } from './support/recordings';

const VARIATIONS = process.env.CORPUS_FULL ? 2 : 1;
const outcomes = new Map();
const offsetsOctaves = [];

function note(trial, file, isHit) {
  outcomes.set(trial, [...(outcomes.get(trial) ?? []), { name: basename(file), isHit }]);
}

function serious(report, type) {
  return report.issues.find((issue) => issue.type === type && issue.severity !== 'low');
}

function plantTone(file, audio, shelf, seed) {
  for (const type of shelf === 'speech' ? ['mud', 'harshness', 'sibilance'] : ['mud', 'harshness']) {
    const bell = seed === null ? BELLS[type] : varied(BELLS[type], seed);
    const hz = Math.min(bell.hz, 0.45 * audio.sampleRate);
    const report = analyzed(withBell(audio, { ...bell, hz }));
    const issue = serious(report, type);
    note(
      `${type}, as any card`,
      file,
      report.issues.some((found) => found.type === type && found.wholeTrack),
    );
    note(`${type}, ${seed === null ? 'usual' : 'varied'}`, file, Boolean(issue));
    if (type === 'sibilance' && audio.sampleRate > 16_000) note('sibilance, with its whole band', file, Boolean(issue));
    if (issue) offsetsOctaves.push(Math.abs(Math.log2(issue.band.centreHz / hz)));
  }
}

function plantClipping(file, audio, seed) {
  const span = placeIn(audio, 0.5, seed);
  const clipped = onlyDuring(audio, span, (part) => withClipping(part, 0.02 + 0.06 * (seed % 4)));
  // A voice may be pausing for a part of the span, so the place is where samples were in fact cut off.
  const isCutOff = (sample, at, samples) =>
    Math.abs(sample) === 1 && samples[at + 1] === sample && samples[at + 2] === sample;
  const startMs =
    (1000 * Math.min(...clipped.channels.map((samples) => samples.findIndex(isCutOff)).filter((at) => at >= 0))) /
    audio.sampleRate;
  const isFound = ({ issues }) =>
    issues.some(
      (issue) => issue.type === 'clipping' && issue.severity === 'high' && Math.abs(issue.startMs - startMs) <= 50,
    );
  note('clipping', file, isFound(analyzed(clipped)));
  note('clipping, turned down', file, isFound(analyzed(withGain(clipped, -6))));
}

function plantBass(file, audio, shelf, seed) {
  const traitsOf = (faulty) => analyzed(faulty).detail.traits;
  note('rumble', file, traitsOf(withRumble(audio, -6, 25 + 5 * (seed % 4), seed)).rumbleDb !== null);
  if (shelf === 'music') note('out-of-phase bass', file, traitsOf(withBassOutOfPhase(audio, 150)).bassOutOfPhaseHz > 0);
}

before(async () => {
  let seed = 0;
  for (const shelf of ['music', 'speech'] as const) {
    for (const file of cleanRecordings(shelf)) {
      const audio = await decode(file);
      const opening = excerpt(audio, { startSeconds: 0, seconds: 30 });
      const centre = middle(audio, 40);
      const clean = analyzed(audio, { codec: 'mp3' });
      for (const type of ['mud', 'harshness', 'sibilance', 'clipping', 'stereo'])
        note(`clean ${type}`, file, Boolean(serious(clean, type)));
      note('clean rumble', file, clean.detail.traits.rumbleDb !== null);
      plantTone(file, centre, shelf, null);
      plantBass(file, opening, shelf, seed);
      for (let variation = 0; variation < VARIATIONS; variation++) {
        plantTone(file, centre, shelf, ++seed);
        plantClipping(file, opening, seed);
        if (shelf === 'music')
          note(
            'shimmer',
            file,
            Boolean(serious(analyzed(withShimmer(opening, -14 - 2 * (seed % 4), seed)), 'harshness')),
          );
      }
    }
  }
});

function shareOf(context, trial, listed) {
  const results = outcomes.get(trial);
  const hits = results.filter(({ isHit }) => isHit).length;
  const names = new Set(results.filter(({ isHit }) => isHit === listed).map(({ name }) => name));
  context.diagnostic(
    `${trial}: ${hits} of ${results.length}; ${listed ? 'flagged' : 'missed'}: ${[...names].join(' ')}`,
  );
  return hits / results.length;
}

for (const type of ['mud', 'harshness', 'sibilance', 'clipping', 'stereo', 'rumble']) {
  test(`at most 1 clean recording in 8 is flagged for ${type}`, (context) =>
    assert.ok(shareOf(context, `clean ${type}`, true) <= 1 / 8));
}

const TONE_TRIALS = ['mud', 'harshness', 'sibilance'].flatMap((type) => [
  `${type}, usual`,
  `${type}, varied`,
  `${type}, as any card`,
]);
const CUT_SHORT = 'the audiobooks end at 8 kHz, where only strong S sounds count';
const MISSED = {
  'mud, varied': 'a thin recording stays within normal after a boost',
  'sibilance, usual': CUT_SHORT,
  'sibilance, varied': CUT_SHORT,
  'sibilance, as any card': CUT_SHORT,
};
for (const trial of [...TONE_TRIALS, 'sibilance, with its whole band', 'shimmer', 'rumble', 'out-of-phase bass']) {
  test(`at least 80% of planted faults are found: ${trial}`, { todo: MISSED[trial] }, (context) =>
    assert.ok(shareOf(context, trial, false) >= 0.8),
  );
}

for (const trial of ['clipping', 'clipping, turned down']) {
  test(`${trial} is high and within 50 ms every time`, (context) => assert.equal(shareOf(context, trial, false), 1));
}

test('the offending frequency is found within a sixth of an octave in the median', (context) => {
  context.diagnostic(`median offset: ${median(offsetsOctaves).toFixed(2)} octaves`);
  assert.ok(median(offsetsOctaves) <= 1 / 6);
});
