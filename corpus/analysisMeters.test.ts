import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';

import { analyzed } from 'audio-engine/testing/analyzed';
import { concat, mix } from 'audio-engine/testing/signals';

import { BELLS, excerpt, withBell, withClipping, withGain, withHiss } from './support/faults';
import { decode, ffmpeg, meter } from './support/ffmpeg';
import { cleanRecordings, recordings, sampleOf } from './support/recordings';

async function monoAt(file, sampleRate) {
  const bytes = await ffmpeg('-i', file, '-vn', '-ac', '1', '-ar', String(sampleRate), '-f', 'f32le', '-');
  return { sampleRate, channels: [new Float32Array(new Uint8Array(bytes).buffer)] };
}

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

test('music or speech is right on every recording, and on music folded to mono', async () => {
  for (const shelf of ['music', 'speech'] as const) {
    for (const file of sampleOf(recordings(shelf), shelf === 'music' ? 6 : 19, 5)) {
      const audio = await decode(file);
      const [left, right] = audio.channels;
      assert.equal(analyzed(audio).content, shelf, basename(file));
      if (right)
        assert.equal(analyzed({ ...audio, channels: [mix(left, right)] }).content, shelf, `${basename(file)} in mono`);
    }
  }
});

const ROOM = 'aecho=0.8:0.8:23|41|67|97|131|173:0.4|0.3|0.22|0.15|0.1|0.06';
const HARD_VOICES = {
  'in a live room': (file) => decode(file, ROOM),
  'under loud hiss': async (file) => withHiss(await decode(file), -8),
  'levelled like a phone memo': async (file) =>
    withHiss(await decode(file, `${ROOM},acompressor=threshold=0.005:ratio=4:attack=10:release=60`), -15),
  'badly clipped': async (file) => withClipping(await decode(file)),
  'at 8 kHz': (file) => monoAt(file, 8000),
};
for (const [condition, spoiled] of Object.entries(HARD_VOICES)) {
  test(`a voice ${condition} is still speech`, async () => {
    const takenForMusic = [];
    for (const file of cleanRecordings('speech')) {
      if (analyzed(await spoiled(file)).content === 'music') takenForMusic.push(basename(file));
    }
    assert.deepEqual(takenForMusic, []);
  });
}

test('an episode of voices with a music intro is speech', async () => {
  const voices = await Promise.all(recordings('speech').map((file) => monoAt(file, 44100)));
  for (const song of sampleOf(cleanRecordings('music'), 2, 2)) {
    const intro = excerpt(await monoAt(song, 44100), { startSeconds: 10, seconds: 30 });
    const episode = concat([intro, ...voices].map(({ channels }) => channels[0]));
    assert.equal(analyzed({ sampleRate: 44100, channels: [episode] }).content, 'speech', basename(song));
  }
});

test('a guest 10 dB under the host shows as level spread', async () => {
  for (const file of sampleOf(cleanRecordings('speech'), 4, 3)) {
    const host = await decode(file);
    const turns = [host, withGain(host, -10), host, withGain(host, -10)];
    const spreadOf = (audio) => analyzed(audio).detail.traits.levelSpreadLu;
    const uneven = spreadOf({ ...host, channels: [concat(turns.map(({ channels }) => channels[0]))] });
    assert.ok(uneven >= 9 && uneven >= spreadOf(host) + 4, `${basename(file)}: ${uneven}`);
  }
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
