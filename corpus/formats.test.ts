import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { describe, test } from 'node:test';

import { LoudnessMeter } from 'audio-engine/dsp/loudness';
import { blocksOf } from 'audio-engine/testing/signals';

import { bytesOf, generate, generateHeAac, PACKINGS, saved } from './formats/generated';
import { assertReadsLikeFfmpeg, readWhole } from './formats/reading';
import { ffprobe, meter } from './support/ffmpeg';
import { recordings } from './support/recordings';

describe('files as real tools save them', { concurrency: 2 }, () => {
  for (const file of recordings('formats')) {
    test(basename(file), async () => {
      if ((await ffprobe(file)).channels > 2) {
        return assert.rejects(readWhole(file), { code: 'too-many-channels', message: /has 6 channels/ });
      }
      const { info, channels } = await assertReadsLikeFfmpeg(file);
      // The others have just matched sample for sample.
      if (info.codec !== 'aac' || info.durationMs < 400) return;
      const loudness = new LoudnessMeter(info.sampleRate, info.channels);
      for (const block of blocksOf(channels)) loudness.push(block);
      // ffmpeg reads nothing under the standard's gate, where our meter goes on for faint recordings.
      const difference = Math.max(-70, loudness.integratedLufs() ?? -70) - (await meter(file)).lufs;
      assert.ok(Math.abs(difference) <= 0.2, `${difference} LU from ffmpeg`);
    });
  }
});

describe('each packing', { concurrency: 2 }, () => {
  for (const packing of PACKINGS)
    test(packing, async () => void (await assertReadsLikeFfmpeg(await generate(packing))));
});

test('piped RF64 and AIFF, which ffmpeg cannot read back, match the plain file', async () => {
  const { channels } = await readWhole(await generate('plain.wav'));
  for (const packing of ['piped-rf64.wav -rf64 always -f wav', 'piped.aiff -f aiff']) {
    const piped = await readWhole(await generate(packing));
    assert.deepEqual([piped.channels, piped.info.notices], [channels, []]);
  }
});

test('HE-AAC that does not declare itself is read at its full rate', async () => {
  assert.equal((await assertReadsLikeFfmpeg(await generateHeAac())).info.sampleRate, 44100);
});

test('encoder delay and padding are trimmed to the sample', async () => {
  for (const name of ['exact.mp3', 'exact.m4a']) {
    const { info, channels } = await readWhole(await generate(name, 1.5, '-af', 'atrim=end_sample=60001'));
    assert.equal(info.frames, 60001);
    const error = Math.abs(channels[1][30000] - 0.3 * Math.sin((2764 * 30000) / 44100));
    assert.ok(error < 0.015, `${name} is off by ${error}`);
  }
});

test('an M4A whose packet times drift from its samples keeps all of them', async () => {
  for (const speed of [0.9, 1.1]) {
    const { info } = await readWhole(await generate('drift.m4a', 1.5, '-bsf:a', `setts=ts=TS*${speed}`));
    assert.ok(Math.abs(info.durationMs - 1500) < 30 && info.notices.length === 0, `${info.durationMs} ms`);
  }
});

test('the sound of a video is read, and a silent video is refused', async () => {
  const picture = ['-f', 'lavfi', '-i', 'testsrc=d=1.5:s=64x64', '-c:v', 'mpeg4'];
  await assertReadsLikeFfmpeg(await generate('video.mp4', 1.5, ...picture));
  await assert.rejects(readWhole(await generate('silent.mp4 -an', 1.5, ...picture)), /no sound track/);
});

test('MP3 is found behind junk, inside WAV, and joined end to end', async () => {
  const plain = await bytesOf('bare.mp3 -id3v2_version 0');
  const { channels } = await readWhole(saved('plain.mp3', plain));
  const junk = new Uint8Array(200_000).map((_, at) => (at % 7 ? at : 0xff));
  assert.deepEqual((await readWhole(saved('junk.mp3', junk, plain, junk))).channels, channels);
  await assertReadsLikeFfmpeg(await generate('mp3.wav -c:a libmp3lame'));
  const { info } = await readWhole(saved('joined.mp3', plain, await bytesOf('tagged.mp3')));
  assert.ok(Math.abs(info.durationMs - 3000) < 100 && info.notices.length === 0, `${info.durationMs} ms`);
  const mixed = saved('mixed.mp3', plain, await bytesOf('other-rate.mp3 -ar 32000'));
  await assert.rejects(readWhole(mixed), /changes its sample rate/);
});

test('a file that is cut short gives what it has, and says so', async () => {
  for (const packing of [
    'c.wav',
    'c.aiff',
    'c.flac',
    'c.mp3',
    'c.aac',
    'c.m4a -movflags faststart',
    'cl.m4a -c:a alac -movflags faststart',
  ]) {
    const whole = await bytesOf(packing, 3);
    const { info } = await readWhole(saved('cut', whole.subarray(0, Math.floor(0.6 * whole.length))));
    assert.ok(
      info.notices[0].kind === 'cut-short' && info.durationMs > 1200 && info.durationMs < 2200,
      `${packing}: ${info.durationMs} ms`,
    );
  }
  await assert.rejects(readWhole(saved('cut', (await bytesOf('end.m4a')).subarray(0, 5000))), /cut short/);
});

test('what is not read is refused by name', async () => {
  const names = {
    'a.ogg': /Ogg Vorbis/,
    'a.webm': /WebM/,
    'a.wma': /Windows Media/,
    'a.caf': /CAF/,
    'a.ac3': /Dolby Digital/,
    'a.mp2': /MP2/,
    'a.ts -c:a aac': /transport stream/,
    'a.mp4 -c:a ac3': /MP4 file with Dolby Digital/,
    'surround.m4a -ac 6': /6 channels/,
    'slow.wav -ar 4000': /4000 Hz/,
  };
  for (const [packing, name] of Object.entries(names))
    await assert.rejects(readWhole(await generate(packing, 0.3)), name);
});
