import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';

import { median } from 'audio-engine/dsp/statistics';
import { concat } from 'audio-engine/testing/signals';

import { exported, lufsDuring } from './exported';
import { monoAt } from '../support/excerpts';
import { withGain } from '../support/faults';
import { cleanRecordings, recording, sampleOf } from '../support/recordings';
import { analyzed, saved, washed } from '../wash/washing';

const RATE = 16000;
const PAUSE_SECONDS = 0.4;
const voices = cleanRecordings('speech');
/** The lengths of the turns in seconds, the host's first. */
const EPISODES = {
  'in turns of 8 s': [8, 8, 8, 8],
  'with 9 s of the guest in two minutes': [55, 9, 55],
  'in a quick exchange': new Array(12).fill(3),
};

/** Each voice is looped for as long as it speaks. */
async function episodeOf(files, turns, gapDb) {
  const speakers = [];
  for (const [who, file] of files.entries()) {
    const [voice] = (await monoAt(file, RATE)).channels;
    const seconds = turns.reduce((total, turn, at) => total + (at % 2 === who ? turn : 0), 0);
    const looped = concat(new Array(Math.ceil((seconds * RATE) / voice.length)).fill(voice));
    const audio = { sampleRate: RATE, channels: [looped.subarray(0, seconds * RATE)] };
    const lufs = await lufsDuring(saved(audio), [[0, seconds]]);
    speakers.push({ left: withGain(audio, -22 - who * gapDb - lufs).channels[0], spans: [] });
  }
  let time = 0;
  const parts = turns.flatMap((seconds, at) => {
    const speaker = speakers[at % 2];
    const turn = speaker.left.subarray(0, seconds * RATE);
    speaker.left = speaker.left.subarray(turn.length);
    speaker.spans.push([time, time + seconds]);
    time += seconds + PAUSE_SECONDS;
    return [turn, new Float32Array(PAUSE_SECONDS * RATE)];
  });
  return { file: saved({ sampleRate: RATE, channels: [concat(parts)] }), spans: speakers.map(({ spans }) => spans) };
}

async function gapLu(file, [host, guest]) {
  return Math.abs((await lufsDuring(file, host)) - (await lufsDuring(file, guest)));
}

for (const [seed, [name, turns]] of Object.entries(EPISODES).entries()) {
  test(`two voices 5 to 24 dB apart, ${name}, end within 2 LU`, async (t) => {
    const cases = voices.map((host, at) => [host, voices[(at + 5 + seed) % voices.length], [5, 9, 15, 24][at % 4]]);
    const gaps = [];
    for (const [host, guest, gapDb] of sampleOf(cases, 3, seed + 1)) {
      const { file, spans } = await episodeOf([host, guest], turns, gapDb);
      gaps.push({ lu: await gapLu(await exported(file), spans), name: `${basename(guest)} at ${gapDb} dB` });
    }
    const lus = gaps.map(({ lu }) => lu);
    t.diagnostic(
      `${lus.length} pairs: median ${median(lus).toFixed(1)} LU, worst ${Math.max(...lus).toFixed(1)}, ${lus.filter((lu) => lu <= 1).length} within 1`,
    );
    assert.deepEqual(
      gaps.filter(({ lu }) => lu > 2),
      [],
    );
  });
}

for (const name of ['guest-6dB.flac', 'guest-24dB.flac', 'one-voice-a-side.flac']) {
  test(`the voices of ${name} end within 2 LU, also under a preset that hardly compresses`, async (t) => {
    const file = recording(`faults/${name}`);
    const [host, guest] = [
      [
        [0, 18.8],
        [41.8, 44],
      ],
      [[21.8, 38.8]],
    ];
    for (const preset of ['auto', 'light-polish']) {
      const lu = await gapLu(await exported(file, preset), [host, guest]);
      t.diagnostic(`${preset}: ${lu.toFixed(1)} LU`);
      assert.ok(lu <= 2);
    }
  });
}

test("a card marks the quiet guest's passage", async () => {
  const { issues } = await analyzed(recording('faults/guest-6dB.flac'));
  const marked = issues.filter(({ kind }) => kind === 'quiet-voice');
  assert.deepEqual(
    marked.map(({ startMs, endMs }) => [startMs, endMs].map((ms) => Math.round(ms / 1000))),
    [[22, 39]],
  );
});

test('a quiet dictation leaves the limiter only peaks', async (t) => {
  const { result } = await washed(recording('spoken/dictation_headset_quiet.mp3'));
  const { limiterMaxDb, limiterShare } = result;
  t.diagnostic(
    `at most ${limiterMaxDb.toFixed(1)} dB, and over 1 dB for ${(100 * limiterShare).toFixed(1)}% of the time`,
  );
  assert.ok(limiterMaxDb < 5 && limiterShare < 0.05);
});
