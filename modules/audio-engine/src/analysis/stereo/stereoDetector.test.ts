import assert from 'node:assert/strict';
import { test } from 'node:test';

import { mix } from '../../testing/signals';
import { briefly, issuesOf, musicLike, RATE, reportOn, scaled, silence, tone } from '../../testing/synthetic';

test('stereo: an inverted passage, an inverted side, a weak side and a silent one', () => {
  const left = musicLike(12);
  const stereoIssues = (right) => briefly(issuesOf(reportOn(left, right), 'stereo'));
  const flipped = left.map((sample, at) => (at >= 4 * RATE && at < 6 * RATE ? -sample : sample));
  assert.deepEqual(stereoIssues(flipped), [['out-of-phase', 'high', 4000, 6000]]);
  assert.deepEqual(stereoIssues(scaled(left, -1)), [['inverted', 'high', 0, 12000]]);
  assert.deepEqual(stereoIssues(scaled(left, 0.25)), [['weak-side', 'medium', 0, 12000]]);
  assert.deepEqual(stereoIssues(silence(12)), [['silent-side', 'high', 0, 12000]]);
  assert.deepEqual(stereoIssues(mix(left, scaled(musicLike(12, 2), 0.5))), []);
});

test('bass that cancels, and rumble, are told from bass that is wanted', () => {
  const music = musicLike(8);
  const bass = tone(-18, 8, 63);
  const cancelling = reportOn(mix(music, bass), mix(music, scaled(bass, -1)));
  assert.deepEqual(
    issuesOf(cancelling, 'stereo').map(({ control }) => control),
    ['monoBassHz'],
  );
  assert.ok(cancelling.detail.traits.bassOutOfPhaseHz > 63 && cancelling.detail.traits.bassOutOfPhaseHz < 100);
  const over = (low) => reportOn(mix(tone(-14, 8, 110), low)).detail.traits;
  assert.equal(over(bass).rumbleDb, null);
  assert.equal(Math.round(over(tone(-24, 8, 28)).rumbleDb), -10);
});
