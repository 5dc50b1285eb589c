// Music or speech. The repairs that are made for voices depend on this answer.
import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';

import { analyzed } from 'audio-engine/testing/analyzed';
import { concat, mix, sine } from 'audio-engine/testing/signals';

import { monoAt } from './support/excerpts';
import { withClipping, withHiss, withNoise } from './support/faults';
import { decode } from './support/ffmpeg';
import { cleanRecordings, recording, recordings, sampleOf } from './support/recordings';

async function assertAll(t, content, files, read) {
  const wrong = [];
  for (const [index, file] of files.entries()) {
    if (analyzed(await read(file, index)).content !== content) wrong.push(basename(file));
  }
  t.diagnostic(`${files.length - wrong.length} of ${files.length}`);
  assert.deepEqual(wrong, []);
}

const whole = (file) => decode(file);
const SPOKEN_FAULTS = ['left.wav', 'one-voice-a-side.flac', 'guest-24dB.flac', 'plosives.flac', 'quiet-click.flac'].map(
  (name) => recording(`faults/${name}`),
);
const songs = [...recordings('music'), ...recordings('generated')];

test('songs are music', (t) => assertAll(t, 'music', sampleOf(songs, 2, 5), whole));

test('songs are music in mono too', (t) =>
  assertAll(t, 'music', sampleOf(songs, 6, 6), (file) => monoAt(file, 44100, 60)));

test('rap and unaccompanied singing are music', (t) => assertAll(t, 'music', recordings('vocal'), whole));

test('memos, talks and meetings are speech', (t) => {
  const files = [...recordings('spoken'), ...sampleOf(recordings('speech'), 6, 5), ...SPOKEN_FAULTS];
  return assertAll(t, 'speech', files, whole);
});

const RATE = 44100;
const ROOM = 'aecho=0.8:0.8:23|41|67|97|131|173:0.4|0.3|0.22|0.15|0.1|0.06';
const HUM = mix(...[50, 100, 150].map((hz, at) => sine({ hz, db: -6 * at, seconds: 1, sampleRate: RATE })));

const over = (shelf, db) => async (file, index) => {
  const behind = recordings(shelf);
  const { channels } = await monoAt(behind[index % behind.length], RATE, 20);
  return withNoise(await monoAt(file, RATE), channels[0], db);
};

const HARD_VOICES = {
  'in a live room': (file) => decode(file, ROOM),
  'under loud hiss': async (file) => withHiss(await decode(file), -8),
  'levelled like a phone memo': async (file) =>
    withHiss(await decode(file, `${ROOM},acompressor=threshold=0.005:ratio=4:attack=10:release=60`), -15),
  'badly clipped': async (file) => withClipping(await monoAt(file, RATE)),
  'at 8 kHz': (file) => monoAt(file, 8000),
  'with real noise 6 dB under it': over('noise', -6),
  'with hum 6 dB under it': async (file) => withNoise(await monoAt(file, RATE), HUM, -6),
  'that speaks for half of a noisy recording': async (file) => {
    const [samples] = (await monoAt(file, RATE)).channels;
    return withHiss({ sampleRate: RATE, channels: [concat([samples, new Float32Array(samples.length)])] }, -3);
  },
  'over a music bed': over('music', -15),
};
for (const [seed, [condition, spoiled]] of Object.entries(HARD_VOICES).entries()) {
  test(`a voice ${condition} is still speech`, (t) =>
    assertAll(t, 'speech', sampleOf(cleanRecordings('speech'), 4, seed + 1), spoiled));
}

test('an episode of voices with a music intro is speech', async (t) => {
  const talk = await monoAt(recording('spoken/interview_nasa_twovoices.mp3'), RATE, 90);
  await assertAll(t, 'speech', sampleOf(cleanRecordings('music'), 2, 2), async (song) => ({
    sampleRate: RATE,
    channels: [concat([await monoAt(song, RATE, 30), talk].map(({ channels }) => channels[0]))],
  }));
});

test('the kind and the loudness of a single word are guesses', async () => {
  assert.deepEqual(analyzed(await decode(recording('faults/short.wav'))).guesses, ['content', 'loudness']);
});
