import assert from 'node:assert/strict';
import { test } from 'node:test';

import { diagnosisOf } from './diagnosis';
import { outcomeOf } from './outcomes';
import { analyzed } from '../testing/analyzed';
import { mix } from '../testing/signals';
import { clippedAtTwo, issuesOf, musicLike, RATE, reportOn, tone } from '../testing/synthetic';
import { recipeFor } from '../wash/plan';

/** What each fault of `source` comes to in `result`, which no repair made. */
function outcomesByKind(source, result) {
  const before = reportOn(source);
  const after = analyzed({ channels: [result], sampleRate: RATE }, { before, content: before.content });
  const recipe = { ...recipeFor(before), repairs: [] };
  return Object.fromEntries(before.issues.map((issue) => [issue.kind, outcomeOf(issue, { recipe, after })]));
}

test('a clean track is told that it is clean', () => {
  const report = reportOn(musicLike(12).map((sample, at) => (at % (RATE / 2) < RATE / 4 ? sample : sample / 3)));
  assert.deepEqual(report.issues, []);
  assert.match(diagnosisOf(report, null).verdict, /^This track is clean/);
});

test('turning down or filtering fixes peaks, but never clipping that is in the recording', () => {
  const filtered = clippedAtTwo.map(
    (sample, at) => 0.3 * (sample - 0.5 * (clippedAtTwo[at - 20] ?? 0) + 0.05 * Math.sin(at)),
  );
  assert.deepEqual(issuesOf(reportOn(filtered), 'clipping'), []);
  const outcomes = outcomesByKind(clippedAtTwo, filtered);
  assert.deepEqual(
    [outcomes['flat-tops'], outcomes['true-peak'], outcomes['sample-peak']],
    ['unchanged', 'fixed', 'fixed'],
  );
  assert.equal(outcomesByKind(tone(6, 2, 220), tone(-12, 2, 220)).overs, 'fixed');
});

test('an outcome follows the second measurement', () => {
  assert.deepEqual(
    [-29.5, -22, -12, -3].map((db) => outcomesByKind(tone(-30, 2), tone(db, 2)).quiet),
    ['unchanged', 'improved', 'fixed', 'improved'],
  );
  assert.equal(outcomesByKind(tone(-17.4, 2), tone(-12, 2)).quiet, 'fixed');
  const muddy = (db) =>
    mix(
      musicLike(8),
      ...[230, 270, 310, 360, 410].map((hz) => mix(...[0, 7].map((detune) => tone(db, 8, hz + detune)))),
    );
  assert.deepEqual(
    [-20, -90].map((db) => outcomesByKind(muddy(-20), muddy(db)).mud),
    ['unchanged', 'fixed'],
  );
});
