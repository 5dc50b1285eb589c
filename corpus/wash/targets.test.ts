// Loudness, ceiling, length and timing of what the chain writes, by ffmpeg's meter.
import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';

import { CONTROLS, PRESET_IDS, presetControls, PRESETS } from 'audio-engine';
import { sine, whiteNoise } from 'audio-engine/testing/signals';
import { mastered } from 'audio-engine/wash/testing/bench';

import { analyzed, middleOf, saved, washed } from './washing';
import { decode, ffmpeg, meter } from '../support/ffmpeg';
import { recording, recordings, sampleOf } from '../support/recordings';

const LOUDEST = { ...PRESETS.auto.base, targetLufs: CONTROLS.targetLufs.max, ceilingDbtp: CONTROLS.ceilingDbtp.max };

/** The lag, within 8 samples, at which the slopes of two signals agree best. Slopes weigh the highs, which no filter delays. */
function lagBetween(source, output) {
  const scores = Array.from({ length: 17 }, (_, index) => {
    let score = 0;
    for (let at = 9; at < source.length - 9; at += 7) {
      const shifted = at + index - 8;
      score += (source[at] - source[at - 1]) * (output[shifted] - output[shifted - 1]);
    }
    return score;
  });
  return scores.indexOf(Math.max(...scores)) - 8;
}

/** Checks what must always hold, and gives the miss in LU and the room left under the ceiling. */
async function checked(name, source, { output, controls, result }) {
  const [reading, { channels }] = await Promise.all([meter(output), decode(output)]);
  const roomDb = controls.ceilingDbtp - reading.truePeakDbtp;
  assert.ok(roomDb >= 0, `${name}: ${reading.truePeakDbtp} dBTP`);
  if (result.after) assert.equal(result.after.analysis.clippedSamples, 0, name);
  assert.ok(
    channels.every((samples) => samples.every((sample) => Math.abs(sample) < 10 ** (-0.1 / 20))),
    name,
  );
  assert.deepEqual([channels.length, channels[0].length], [source.channels.length, source.channels[0].length], name);
  assert.equal(lagBetween(source.channels[0], channels[0]), 0, name);
  assert.ok(Math.abs(reading.lufs - result.lufs) <= 0.1, `${name}: says ${result.lufs}, is ${reading.lufs}`);
  return { name, roomDb, missLu: Math.abs(reading.lufs - controls.targetLufs), ...result };
}

function worst(results, key, sign = 1) {
  const [first] = [...results].sort((a, b) => sign * (b[key] - a[key]));
  return `${first[key].toFixed(3)} (${first.name})`;
}

test('every preset lands on target, under the ceiling and in place, on music and on speech', async (t) => {
  const files = new Set([
    ...sampleOf(recordings('music'), 1, 1),
    recording('music/demo_bydariogamer_piloting-waves.wav'),
    ...sampleOf(recordings('speech'), 1, 1),
    // Voices whose peaks stand far over their loudness.
    recording('speech/home_nl_pim.mp3'),
    recording('speech/home_en_joe.mp3'),
  ]);
  const results = [];
  for (const file of files) {
    const [source, report] = [await decode(file), await analyzed(file)];
    for (const id of PRESET_IDS) {
      const wash = await washed(file, id === 'auto' ? undefined : presetControls(id, report.content), report);
      results.push(await checked(`${basename(file)} ${id}`, source, wash));
    }
  }
  const close = results.filter(({ missLu }) => missLu <= 0.1).length;
  t.diagnostic(`${close} of ${results.length} within 0.1 LU; worst miss ${worst(results, 'missLu')}`);
  t.diagnostic(`least room ${worst(results, 'roomDb', -1)}; deepest limiting ${worst(results, 'limiterMaxDb')}`);
  assert.deepEqual(
    results.filter(({ missLu }) => missLu > 0.1).map(({ name, missLu }) => `${name}: ${missLu}`),
    [],
  );
});

test('the loudest target is reached, or stops short after at least 12 dB of limiting', async (t) => {
  const results = [];
  const files = [...sampleOf(recordings('music'), 1, 2), ...sampleOf(recordings('speech'), 3, 2)];
  // Its loudness dips as the gain rises, when its noise comes up through the meter's gate.
  for (const file of new Set([...files, recording('speech/noisy_ptdb_male_heavy.wav')])) {
    const source = await decode(file);
    const { figures, ...audio } = await mastered(source, LOUDEST);
    const result = await checked(basename(file), source, { output: saved(audio), controls: LOUDEST, result: figures });
    if (result.stoppedShort) assert.ok(result.limiterMaxDb > 11.5, `${result.name} gave up early`);
    else assert.ok(result.missLu <= 0.15, `${result.name} missed by ${result.missLu}`);
    results.push(result);
  }
  const reached = results.filter(({ stoppedShort }) => !stoppedShort).length;
  t.diagnostic(`${reached} of ${results.length} reached -9 LUFS; least room ${worst(results, 'roomDb', -1)}`);
});

for (const name of ['quiet-click.flac', 'faint.wav']) {
  test(`Auto Wash brings the voice in ${name} to -16 LUFS`, async (t) => {
    const file = recording(`faults/${name}`);
    const { lufs, missLu } = await checked(name, await decode(file), await washed(file));
    t.diagnostic(`${name}: ${missLu.toFixed(3)} LU off`);
    assert.ok(missLu <= 0.1 && Math.abs(lufs + 16) <= 0.1, `${lufs} LUFS`);
  });
}

test('a file of nothing but room noise gets no gain', async () => {
  assert.equal((await washed(recording('faults/room.wav'))).result.gainDb, 0);
});

test('the ceiling holds at every rate, on music and on the hardest signals', async (t) => {
  const song = await middleOf(sampleOf(recordings('music'), 1, 3)[0], 10);
  const songAt = async (rate) =>
    new Float32Array(
      new Uint8Array(await ffmpeg('-i', saved(song), '-ac', '1', '-ar', `${rate}`, '-f', 'f32le', '-')).buffer,
    );
  const rates = [8000, 11025, 16000, 22050, 32000, 44100, 48000, 88200, 96000, 192000];
  const results = [];
  for (const sampleRate of rates) {
    const bursts = (samples) =>
      samples.map((sample, at) => (at % (sampleRate >> 1) < sampleRate / 100 ? sample : sample / 12));
    const hardest = {
      music: await songAt(sampleRate),
      noise: bursts(whiteNoise(2 * sampleRate, 0, sampleRate)),
      'full-scale noise': bursts(whiteNoise(2 * sampleRate, 0, sampleRate + 1).map(Math.sign)),
      'a tone near Nyquist': bursts(sine({ hz: 0.44 * sampleRate, db: 0, seconds: 2, sampleRate, phaseDegrees: 40 })),
    };
    for (const [kind, samples] of Object.entries(hardest)) {
      const { channels } = await mastered({ sampleRate, channels: [samples] }, LOUDEST);
      const { truePeakDbtp } = await meter(saved({ sampleRate, channels }));
      results.push({ name: `${kind} at ${sampleRate} Hz`, roomDb: LOUDEST.ceilingDbtp - truePeakDbtp });
    }
  }
  t.diagnostic(`least room ${worst(results, 'roomDb', -1)}`);
  assert.deepEqual(
    results.filter(({ roomDb }) => roomDb < 0),
    [],
  );
});
