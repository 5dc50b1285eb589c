import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { loudnessPlot } from './plots';

const SIZE = { width: 300, height: 120 };
const pointsOf = (path: string) => [...path.matchAll(/[ML]([^ ]+) ([^MLh]+)/g)].map(([, x, y]) => [+x, +y]);

test('both sides lie at their real loudness on one scale, and silence leaves a gap', () => {
  const sides = [
    [-30, -30, null, -20],
    [-15, -15, null, -15],
  ].map((values) => ({ stepMs: 1000, values }));
  const { curves, rows } = loudnessPlot(sides, 4000, SIZE);
  const rowAt = (text: string) => rows.find((row) => row.text === text)!.at;
  const [before, after] = curves.map((path) => pointsOf(path).map(([, y]) => y));
  assert.deepEqual(before, [rowAt('−30'), rowAt('−30'), rowAt('−20')]);
  assert.equal(after[0], (rowAt('−10') + rowAt('−20')) / 2);
  assert.equal(curves[0].match(/M/g)!.length, 2);
});

test('a track of any length and level is drawn inside the chart, with no more points than fit', () => {
  const readings = fc.array(fc.option(fc.integer({ min: -120, max: 10 })), { maxLength: 2000, size: 'max' });
  const property = fc.property(readings, (values) => {
    const { curves, rows } = loudnessPlot([{ stepMs: 1800, values }], values.length * 1800, SIZE);
    const points = curves.flatMap(pointsOf);
    assert.ok(points.length <= SIZE.width / 2 && rows.length <= 5);
    assert.ok(points.every(([x, y]) => x >= 0 && x <= SIZE.width && y >= 0 && y <= SIZE.height));
  });
  fc.assert(property, { seed: 15, numRuns: 40, examples: [[[]], [[null]], [[-14]]] });
});
