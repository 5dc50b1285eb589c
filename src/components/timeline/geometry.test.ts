import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { loopAround, MIN_LOOP_MS } from '@/src/audio/player/listening';
import { peakCode, type Issue } from 'audio-engine';

import { barsPath } from './bars';
import { drawnBetween, withEdgeAt } from './loopEdits';
import { markerGroups } from './markerGroups';
import { neighbourhoodOf, timeAt, xOf, zoomed } from './viewport';

const HOUR = 3_600_000;
const WHOLE = { startMs: 0, spanMs: HOUR, width: 375, durationMs: HOUR, minSpanMs: 1000 };
const moments = fc.integer({ min: 0, max: HOUR });
const views = fc
  .tuple(fc.double({ min: 0.1, max: 9000, noNaN: true }), moments)
  .map(([factor, ms]) => zoomed(WHOLE, factor, ms, 100));
const SEEDED = { seed: 5, numRuns: 200 };

test('a zoom keeps its anchor under the finger', () => {
  assert.ok(Math.abs(xOf(zoomed(WHOLE, 8, HOUR / 2, 120), HOUR / 2) - 120) < 1e-6);
});

test('both ends of the track lie outside the 30 pt of the system’s Back swipe', () => {
  assert.ok(xOf(WHOLE, 0) > 30 && xOf(WHOLE, HOUR) < WHOLE.width - 30);
});

test('a view stays inside the track, and its neighbourhood covers the screen and little more', () => {
  const property = fc.property(views, (view) => {
    const { fromMs, toMs } = neighbourhoodOf(view);
    assert.ok(view.startMs >= 0 && view.startMs + view.spanMs <= HOUR + 1e-6 && view.spanMs >= 1000);
    assert.ok(fromMs <= timeAt(view, 0) && toMs >= timeAt(view, view.width) && toMs - fromMs < 3 * view.spanMs);
  });
  fc.assert(property, SEEDED);
});

test('an hour is drawn with one screenful of bars, and a single peak shows at its place', () => {
  const quiet = String.fromCharCode(peakCode(0));
  const level = quiet.repeat(1800) + String.fromCharCode(peakCode(1)) + quiet.repeat(1799);
  const shape = { waveform: { peak: 1, bucketMs: 1000, levels: [level] }, reach: 40, middleY: 50 };
  const property = fc.property(views, (view) => barsPath(shape, view, 0, Infinity).split('v').length <= 375 / 3 + 3);
  fc.assert(property, SEEDED);
  const tall = [...barsPath(shape, WHOLE, 0, Infinity).matchAll(/M(\d+) 11v78/g)].map(([, x]) => Number(x));
  assert.equal(tall.length, 1);
  assert.ok(Math.abs(tall[0] - xOf(WHOLE, HOUR / 2)) <= 2);
});

test('close markers stack under the worst, and part when zoomed in', () => {
  const issues = [61_000, 60_000, 2_000_000, 0].map((startMs) => ({ startMs, wholeTrack: startMs === 0 }) as Issue);
  const [worst, near, far] = issues;
  assert.deepEqual(markerGroups(issues, neighbourhoodOf(WHOLE)), [[worst, near], [far]]);
  assert.deepEqual(markerGroups(issues, neighbourhoodOf(zoomed(WHOLE, 720, 60_000, 180))), [[near], [worst]]);
});

test('however a loop is made, it lies in the track and is long enough to play', () => {
  const property = fc.property(moments, moments, moments, (one, other, edgeMs) => {
    const drawn = drawnBetween(one, other, HOUR);
    const edited = [withEdgeAt(drawn, 'startMs', edgeMs, HOUR), withEdgeAt(drawn, 'endMs', edgeMs, HOUR)];
    return [drawn, ...edited, loopAround({ startMs: one, endMs: one }, HOUR)].every(
      ({ startMs, endMs }) => startMs >= 0 && endMs <= HOUR && endMs - startMs >= MIN_LOOP_MS,
    );
  });
  fc.assert(property, SEEDED);
});
