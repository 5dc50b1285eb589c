import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';

import { analyzed } from 'audio-engine/testing/analyzed';

import { monoAt } from './support/excerpts';
import { BELLS, excerpt, withBell, withGain } from './support/faults';
import { decode, meter } from './support/ffmpeg';
import { cleanRecordings, recordings, sampleOf } from './support/recordings';

/** The three cuts that the readings call for, in dB. */
function cutsOf(audio) {
  const { lowMidEnergyRatio, harshnessIndex, sibilanceIndex } = analyzed(audio).analysis;
  return [Math.min(8, Math.max(0, lowMidEnergyRatio - 0.25) * 40), harshnessIndex * 8, sibilanceIndex * 10];
}

function gapDb(one, other) {
  const cuts = cutsOf(one);
  return Math.max(...cutsOf(other).map((db, at) => Math.abs(db - cuts[at])));
}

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

test('tonal readings do not depend on level, polarity or sample rate', async (context) => {
  let worstDb = 0;
  for (const file of [...sampleOf(cleanRecordings('music'), 2, 4), ...sampleOf(cleanRecordings('speech'), 3, 4)]) {
    const faulty = (audio) => withBell(withBell(audio, { ...BELLS.mud, db: 7 }), { ...BELLS.harshness, db: 7 });
    const audio = faulty(excerpt(await decode(file), { startSeconds: 0, seconds: 40 }));
    const inverted = audio.channels.map((samples, channel) =>
      channel === 0 ? samples.map((sample) => -sample) : samples,
    );
    assert.ok(gapDb(audio, withGain({ ...audio, channels: inverted }, -25)) < 0.01, basename(file));
    const [cd, studio] = await Promise.all(
      [44100, 96000].map(async (rate) => faulty(excerpt(await monoAt(file, rate), { startSeconds: 0, seconds: 40 }))),
    );
    worstDb = Math.max(worstDb, gapDb(cd, studio));
  }
  context.diagnostic(`44.1 against 96 kHz: cuts differ by at most ${worstDb.toFixed(2)} dB`);
  // Frames fall differently at another rate. Where the cut is steepest, 3 dB of it is 0.75 dB of the reading.
  assert.ok(worstDb < 3);
});
