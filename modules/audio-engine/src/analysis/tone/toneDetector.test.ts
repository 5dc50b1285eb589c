import assert from 'node:assert/strict';
import { test } from 'node:test';

import { concat, mix } from '../../testing/signals';
import { issuesOf, musicLike, reportOn, silence, tone } from '../../testing/synthetic';

test('a harsh passage is marked where it is, with its frequency', () => {
  const ring = mix(...[3000, 3200, 3400, 3600, 3800, 4100].map((hz) => tone(-28, 4, hz)));
  const [issue, ...others] = issuesOf(reportOn(mix(musicLike(40), concat([silence(20), ring]))), 'harshness');
  assert.deepEqual(others, []);
  assert.ok(Math.abs(issue.startMs - 20_000) <= 1000 && Math.abs(issue.endMs - 24_000) <= 1000, JSON.stringify(issue));
  assert.ok(Math.abs(Math.log2(issue.band.centreHz / 3500)) < 0.2);
});
