import assert from 'node:assert/strict';
import { test } from 'node:test';

import { correctedAllowance, FIRST_AAC_ALLOWANCE, firstAllowance } from './aacAllowance';

const master = { lufs: -14, truePeakDbtp: -1.68 };
const after = (decoded, changes = {}) =>
  correctedAllowance(
    { number: 1, allowance: FIRST_AAC_ALLOWANCE, master, decoded, durationMs: 60_000, ...changes },
    -1,
  );

test('a small overshoot stands, and so does silence', () => {
  assert.equal(after({ lufs: -14.1, truePeakDbtp: -1.4 }), null);
  assert.equal(after({ lufs: null, truePeakDbtp: null }), null);
});

test('a peak just under the ceiling stands, and one just over goes again with clearly more room', () => {
  assert.equal(after({ lufs: -14, truePeakDbtp: -1.05 }), null);
  assert.ok(after({ lufs: -14, truePeakDbtp: -0.95 }).extraHeadroomDb >= FIRST_AAC_ALLOWANCE.extraHeadroomDb + 0.4);
});

test('loudness that the codec took is made up, once', () => {
  const allowance = after({ lufs: -14.5, truePeakDbtp: -1.6 });
  assert.deepEqual(allowance, { ...FIRST_AAC_ALLOWANCE, extraLu: 0.5 });
  assert.equal(after({ lufs: -14, truePeakDbtp: -1.6 }, { allowance, master: { ...master, lufs: -13.5 } }), null);
});

test('the sixth encode stands', () => {
  assert.equal(after({ lufs: -14, truePeakDbtp: 0 }, { number: 6 }), null);
});

test('a first encode leaves more room only where the limiter is nearly idle', () => {
  assert.deepEqual(
    [0.001, 0.2].map((limiterShare) => firstAllowance({ limiterShare }).extraHeadroomDb),
    [1, 0.5],
  );
});
