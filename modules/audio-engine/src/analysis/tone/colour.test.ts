import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { colourOf } from './colour';
import { NORMS } from './norms';
import { MODEL_RATE, REGIONS, responseDb } from './regions';
import { bell } from '../../dsp/filterShape';
import { seededRandom } from '../../dsp/random';
import { CONTENTS } from '../../model/categories';
import { assertNear } from '../../testing/assertNear';
import { TONE_GRID } from '../bandGrid';

/** Of a track with a rough spectrum and any texture, behind an equalizer. */
function colourWith(content, seed, gainsDb = []) {
  const random = seededRandom(seed);
  const { forecaster } = NORMS[content];
  const { middles, spreads } = forecaster.usual;
  const levelsDb = TONE_GRID.centresHz.map((_, band) => 4 * random() + (gainsDb[band] ?? 0));
  const traits = middles.map((middle, at) => levelsDb.map(() => middle + spreads[at] * (4 * random() - 2)));
  return colourOf({ texture: { levelsDb, othersDb: traits.splice(0, 4), traits }, sampleRate: MODEL_RATE }, forecaster);
}

const bellDb = (centreHz, widthOctaves, db) => responseDb([bell({ centreHz, widthOctaves }, db, MODEL_RATE)]);
const ratio = fc.double({ min: 0.7, max: 1.3, noNaN: true });
const cases = fc.record({
  content: fc.constantFrom(...CONTENTS),
  kind: fc.constantFrom('mud', 'presence', 'sibilance'),
  seed: fc.nat(),
  db: fc.integer({ min: 1, max: 10 }),
  place: ratio,
  width: ratio,
});
const check = (holds) => fc.assert(fc.property(cases, holds), { seed: 13, numRuns: 60 });

test('a bell of the usual shape adds its own gain, whatever the track', () =>
  check(({ content, kind, seed, db }) => {
    const boosted = colourWith(content, seed, bellDb(REGIONS[kind].usualHz, REGIONS[kind].widthOctaves, db));
    assertNear(boosted.gainDb(kind) - colourWith(content, seed).gainDb(kind), db, 0.2);
  }));

test('no other bell adds 1.2 times its gain, or makes the gain any more or less certain', () =>
  check(({ content, kind, seed, db, place, width }) => {
    const gainsDb = bellDb(place * REGIONS[kind].usualHz, width * REGIONS[kind].widthOctaves, db);
    const [plain, boosted] = [colourWith(content, seed), colourWith(content, seed, gainsDb)];
    assert.ok(boosted.gainDb(kind) - plain.gainDb(kind) < 1.2 * db);
    assertNear(boosted.errorDb(kind), plain.errorDb(kind), 0.005);
  }));

test('the end of a bandwidth is no bell', () => {
  const cutOff = TONE_GRID.centresHz.map((hz) => (hz > 11300 ? -50 : 0));
  assertNear(colourWith('speech', 1, cutOff).gainDb('sibilance'), colourWith('speech', 1).gainDb('sibilance'), 3);
});
