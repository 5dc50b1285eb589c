import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';

import { analyzed } from 'audio-engine/testing/analyzed';

import { decode, meter } from './support/ffmpeg';
import { recordings, sampleOf } from './support/recordings';

test('loudness is within 0.1 LU and true peak within 0.2 dB of ffmpeg', async (context) => {
  const worst = { lufs: 0, peak: 0 };
  for (const file of [...sampleOf(recordings('music'), 3, 1), ...sampleOf(recordings('speech'), 10, 1)]) {
    const { analysis } = analyzed(await decode(file));
    const reference = await meter(file);
    worst.lufs = Math.max(worst.lufs, Math.abs(analysis.integratedLufs - reference.lufs));
    worst.peak = Math.max(worst.peak, Math.abs(analysis.truePeakDbtp - reference.truePeakDbtp));
    assert.ok(worst.lufs <= 0.1 && worst.peak <= 0.2, `${basename(file)}: ${JSON.stringify(worst)}`);
  }
  context.diagnostic(`worst: ${worst.lufs.toFixed(3)} LU, ${worst.peak.toFixed(3)} dB`);
});
