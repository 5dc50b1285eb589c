import assert from 'node:assert/strict';
import { test } from 'node:test';

import { correctedAim, FIRST_AAC_AIM } from './aacAim';

const master = { lufs: -14, truePeakDbtp: -1.68 };
const after = (decoded, changes = {}) =>
  correctedAim({ number: 1, aim: FIRST_AAC_AIM, master, decoded, durationMs: 60_000, ...changes }, -1);

test('a small overshoot stands, and so does silence', () => {
  assert.equal(after({ lufs: -14.1, truePeakDbtp: -1.4 }), null);
  assert.equal(after({ lufs: null, truePeakDbtp: null }), null);
});

test('a peak just under the ceiling stands, and one just over goes again with clearly more room', () => {
  assert.equal(after({ lufs: -14, truePeakDbtp: -1.05 }), null);
  assert.ok(after({ lufs: -14, truePeakDbtp: -0.95 }).extraHeadroomDb >= FIRST_AAC_AIM.extraHeadroomDb + 0.4);
});

test('loudness that the codec took is made up, once', () => {
  const aim = after({ lufs: -14.5, truePeakDbtp: -1.6 });
  assert.deepEqual(aim, { ...FIRST_AAC_AIM, extraLu: 0.5 });
  assert.equal(after({ lufs: -14, truePeakDbtp: -1.6 }, { aim, master: { ...master, lufs: -13.5 } }), null);
});

test('the sixth encode stands', () => {
  assert.equal(after({ lufs: -14, truePeakDbtp: 0 }, { number: 6 }), null);
});
