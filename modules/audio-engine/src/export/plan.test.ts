import assert from 'node:assert/strict';
import { test } from 'node:test';

import { planExport } from './plan';
import { STAND_IN_SOURCE } from '../testing/standInReport';

function plan({ sampleRate = 44_100, channels = 2, seconds = 10 }, choices) {
  const source = { ...STAND_IN_SOURCE, sampleRate, channels, frames: seconds * sampleRate };
  return planExport(source, { format: 'wav24', rate: 'keep', stereo: false, ...choices });
}

test('WAV keeps any rate, and takes a chosen one at the same duration', () => {
  assert.equal(plan({ sampleRate: 8000 }).sampleRate, 8000);
  const { sampleRate, frames, rateNotice } = plan({ sampleRate: 96_000 }, { rate: 44_100 });
  assert.deepEqual({ sampleRate, frames, rateNotice }, { sampleRate: 44_100, frames: 441_000, rateNotice: null });
});

test('M4A moves other rates to 44.1 or 48 kHz, and says so', () => {
  const m4a = (sampleRate, rate = 'keep') => plan({ sampleRate }, { format: 'm4a', rate });
  assert.match(m4a(16_000).rateNotice, /16 kHz track will be raised to 44.1 kHz/);
  assert.match(m4a(96_000).rateNotice, /96 kHz track will be lowered to 48 kHz/);
  assert.deepEqual(
    [m4a(44_100).rateNotice, m4a(48_000).rateNotice, m4a(16_000, 48_000).rateNotice],
    [null, null, null],
  );
});

test('mono stays mono unless stereo is chosen', () => {
  assert.equal(plan({ channels: 1 }).channels, 1);
  assert.equal(plan({ channels: 1 }, { stereo: true }).channels, 2);
});

test('a WAV over 4 GB is refused, with a way out that works', () => {
  const hour = { sampleRate: 384_000, channels: 1, seconds: 3600 };
  assert.match(plan(hour, { stereo: true }).refusal, /8.29 GB.*4.29 GB.*48 kHz, or M4A/);
  assert.equal(plan(hour, { stereo: true, rate: 48_000 }).refusal, null);
  assert.equal(plan(hour, { stereo: true, format: 'm4a' }).refusal, null);
});
