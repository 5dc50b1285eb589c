import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatBytes, formatChange, formatHz, formatLevel, formatTime } from './wording';

test('a level has a real minus, no negative zero, and a dash for silence', () => {
  assert.deepEqual(
    [-14, -0.04, null].map((value) => formatLevel(value, 'dB')),
    ['−14.0 dB', '0.0 dB', '–'],
  );
});

test('a change shows its direction unless it rounds to nothing', () => {
  assert.deepEqual(
    [2.5, -2.5, 0.04].map((value) => formatChange(value)),
    ['+2.5', '−2.5', '0.0'],
  );
});

test('frequencies, times and sizes change unit where people expect', () => {
  assert.deepEqual([313, 998, 3470].map(formatHz), ['310 Hz', '1 kHz', '3.5 kHz']);
  assert.deepEqual([999, 187_000, 3_600_000].map(formatTime), ['0:00', '3:07', '1:00:00']);
  assert.deepEqual([10, 84_700_000, 2e9].map(formatBytes), ['1 kB', '84.7 MB', '2.00 GB']);
});
