import assert from 'node:assert/strict';
import { test } from 'node:test';

import { concat } from '../../testing/signals';
import { briefly, issuesOf, reportOn, silence, tone } from '../../testing/synthetic';

test('loudness, peaks and silence turn into issues just past their limits', () => {
  const kinds = (signal, type) => issuesOf(reportOn(signal), type).map(({ kind }) => kind);
  assert.deepEqual(
    [-17.2, -16.8, -5.2, -4.8].map((db) => kinds(tone(db, 2), 'loudness')),
    [['quiet'], [], [], ['loud']],
  );
  assert.deepEqual(
    [-1.1, -0.9].map((db) => kinds(tone(db, 2), 'peaks')),
    [[], ['true-peak']],
  );
  assert.deepEqual(
    [-1.1, -0.9].map((db) => kinds(tone(db, 2), 'headroom')),
    [[], ['sample-peak']],
  );
  assert.deepEqual(briefly(issuesOf(reportOn(concat([silence(1.9), tone(-14, 2), silence(6)])), 'silence')), [
    ['tail', 'medium', 3900, 9900],
  ]);
});

test('the headroom card says under, at or over full scale', () => {
  const cards = [-0.5, -0.01, 0.01, 2].map((db) => issuesOf(reportOn(tone(db, 2)), 'headroom')[0]);
  assert.deepEqual(
    cards.map(({ title, evidence }) => [title, evidence.split('sample is ')[1]]),
    [
      ['Little headroom', '0.5 dB under full scale.'],
      ['No headroom', 'at full scale.'],
      ['No headroom', 'at full scale.'],
      ['No headroom', '2.0 dB over full scale.'],
    ],
  );
});

test('a faint track has a loudness, and its silence is judged against its own level', () => {
  const report = reportOn(concat([silence(3), tone(-77, 4), tone(-90, 3)]));
  assert.equal(Math.round(report.analysis.integratedLufs), -80);
  assert.deepEqual(briefly(issuesOf(report, 'silence')), [['lead', 'low', 0, 3000]]);
  assert.deepEqual(briefly(reportOn(silence(1)).issues), [['silent', 'high', 0, 1000]]);
});
