// Files that hold more, less or other than their headers say: each is read whole, or says what it lost.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';

import { LoudnessMeter } from 'audio-engine/dsp/loudness';
import { blocksOf } from 'audio-engine/testing/signals';

import { bytesOf, generate, junk, saved } from './formats/generated';
import { readWhole } from './formats/reading';
import { decode } from './support/ffmpeg';
import { recording } from './support/recordings';

const fault = (name: string) => recording(`faults/${name}`);
const read = (...parts: Uint8Array[]) => readWhole(saved('case', ...parts));
const kindsOf = ({ notices }) => notices.map(({ kind }) => kind);
const peakOf = (samples: Float32Array) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
const errorOf = (a: Float32Array, b: Float32Array) => peakOf(a.map((sample, at) => sample - b[at]));

describe('reported files', () => {
  for (const [name, seconds, channels] of [
    ['stale.wav', 8, 1],
    ['over44.wav', 4, 1],
    ['spatial.qta', 4, 2],
    ['config-first.m4a', 4.04, 2],
    ['note.opus', 4, 1],
    ['pcm.mov', 4, 1],
  ] as const) {
    test(`${name} lasts ${seconds} s, with no notice`, async () => {
      const { info } = await readWhole(fault(name));
      assert.deepEqual([info.durationMs / 1000, info.channels, info.notices], [seconds, channels, []]);
    });
  }

  test('two-tracks.mp4 is mixed', async () => {
    const { info, channels } = await readWhole(fault('two-tracks.mp4'));
    const loudness = new LoudnessMeter(info.sampleRate, info.channels);
    for (const block of blocksOf(channels)) loudness.push(block);
    assert.ok(Math.abs(loudness.integratedLufs() + 21.8) < 0.2 && info.notices.length === 0);
  });

  test('gap.m4a keeps its gap', async () => {
    const { info, channels } = await readWhole(fault('gap.m4a'));
    const peaks = [3, 4.1, 5, 6.1].map((second) => peakOf(channels[0].subarray(48_000 * second).subarray(0, 43_000)));
    assert.deepEqual([info.durationMs, peaks.map((peak) => peak > 0)], [10_000, [true, false, false, true]]);
  });

  test('reordered.m4a plays as its edits say', async () => {
    const [played] = (await readWhole(fault('reordered.m4a'))).channels;
    const unedited = readFileSync(fault('reordered.m4a'));
    unedited.write('free', unedited.indexOf('edts'));
    const media = (await decode(saved('unedited.m4a', unedited))).channels[0].subarray(1024);
    assert.equal(played.length, 5 * 48_000);
    assert.ok(errorOf(played.subarray(0, 3 * 48_000), media.subarray(4 * 48_000)) < 0.002);
    assert.ok(errorOf(played.subarray(3 * 48_000), media) < 0.002);
  });

  test('one-bad.m4a keeps its length, and its notice gives the place', async () => {
    const { info } = await readWhole(fault('one-bad.m4a'));
    assert.deepEqual([info.durationMs, kindsOf(info)], [8000, ['damaged']]);
    assert.match(info.notices[0].message, /damaged at 0:0[34] for \d\d ms/);
  });

  test('joined.mp3 is stereo, as is a mono part joined to a stereo one', async () => {
    const { info } = await readWhole(fault('joined.mp3'));
    assert.ok(Math.abs(info.durationMs - 6060) < 26 && info.channels === 2 && info.notices.length === 0);
    const { channels } = await read(await bytesOf('mono.mp3 -ac 1', 9), await bytesOf('stereo.mp3'));
    const [start, end] = [(samples) => samples.subarray(0, 44_100), (samples) => samples.subarray(-44_100)];
    assert.ok(errorOf(...channels.map(start)) === 0 && errorOf(...channels.map(end)) > 0.3);
  });
});

describe('the size of a sound chunk', () => {
  for (const packing of ['s.wav', 's24.wav -c:a pcm_s24le', 'ima.wav -c:a adpcm_ima_wav', 's.aiff -write_id3v2 1']) {
    test(`may be stale, unset or over: ${packing}`, async () => {
      const isWav = packing.includes('.wav');
      const plain = await bytesOf(`${packing} -metadata album=A`);
      const tags = Buffer.from(isWav ? 'LIST\x0e\0\0\0INFOIGNR\x02\0\0\0G\0' : '');
      const whole = await read(plain, tags);
      const at = plain.indexOf(isWav ? 'data' : 'SSND') + 4;
      const size = plain[isWav ? 'readUInt32LE' : 'readUInt32BE'](at);
      for (const stated of [0, 6152, 6144 * Math.floor(size / 12_288) + 8, size + 8, size + 44, 0x7fffffff]) {
        const bytes = Buffer.from(plain);
        bytes[isWav ? 'writeUInt32LE' : 'writeUInt32BE'](stated, at);
        const { info, channels } = await read(bytes, tags);
        assert.deepEqual([info.frames, info.notices, info.tags], [whole.info.frames, [], whole.info.tags], `${stated}`);
        assert.equal(errorOf(channels[0], whole.channels[0]), 0);
      }
    });
  }
});

describe('what follows the audio', () => {
  for (const packing of ['f.wav', 'f.aiff', 'f.flac', 'f.m4a', 'f.opus', 'f.mp3', 'f.aac']) {
    test(`is never played, and is a notice unless it is padding or a tag: ${packing}`, async () => {
      const plain = await bytesOf(packing);
      const { frames } = (await read(plain)).info;
      for (const [tail, kinds] of [
        [new Uint8Array(50_000), []],
        [Buffer.from('TAGTitle'.padEnd(128, '\0')), []],
        [junk(50_000), ['unread-data']],
      ] as const) {
        const { info } = await read(plain, tail);
        assert.deepEqual([info.frames, kindsOf(info)], [frames, kinds]);
      }
    });
  }
});

describe('a damaged stretch', () => {
  const PLAIN_AAC = '-aac_pns 0';
  for (const packing of ['d.flac', 'dl.m4a -c:a alac', `d.m4a ${PLAIN_AAC}`, `d.aac ${PLAIN_AAC}`, 'd.mp3', 'd.opus']) {
    test(`becomes silence, with its place, and the rest stays in step: ${packing}`, async () => {
      const bytes = await bytesOf(packing, 6);
      const whole = await read(bytes);
      bytes.set(junk(bytes.length >> 5), Math.floor(0.4 * bytes.length));
      const { info, channels } = await read(bytes);
      assert.deepEqual(kindsOf(info), ['damaged']);
      // ADTS frames have no numbers and vary in size, so how many are gone is a guess.
      assert.ok(Math.abs(info.frames - whole.info.frames) <= (info.format === 'aac' ? 1024 : 0));
      const [start, end] = Object.values(info.notices[0].places[0]).map((ms) => (ms * info.sampleRate) / 1000);
      assert.ok(start >= 0.3 * info.frames && end <= 0.55 * info.frames, info.notices[0].message);
      assert.equal(peakOf(channels[0].subarray(start + 50, end - 50)), 0);
      assert.ok(errorOf(...[channels, whole.channels].map(([left]) => left.subarray(-info.sampleRate))) < 0.002);
    });
  }

  test('refuses a file only where little is left', async () => {
    const bytes = await bytesOf('ruined.m4a', 6);
    const start = bytes.indexOf('mdat') + 2000;
    const ruined = (share) => read(bytes.subarray(0, start), junk(share), bytes.subarray(start + share));
    const audioBytes = bytes.indexOf('moov') - 4 - start;
    assert.deepEqual(kindsOf((await ruined(audioBytes >> 1)).info), ['damaged']);
    await assert.rejects(ruined(audioBytes), { code: 'damaged', message: /little or none/ });
  });
});

describe('several sound tracks', () => {
  const second = ['-itsoffset', '0.5', '-f', 'lavfi', '-i', 'sine=r=32000:d=2', '-map', '0', '-map', '1'];

  test('one that is switched off is a notice', async () => {
    const { info } = await readWhole(await generate('off.mov -c:a pcm_s16le', 1.5, ...second));
    assert.deepEqual([info.durationMs, kindsOf(info)], [1500, ['unread-track']]);
  });

  test('those that play together are mixed, each at its rate and from its start', async () => {
    const bytes = readFileSync(await generate('on.mov -c:a pcm_s16le -disposition:a default', 1.5, ...second));
    bytes.writeUInt16BE(0, bytes.indexOf('tkhd') + 38);
    const [{ info, channels }, first] = await Promise.all([read(bytes), generate('first.wav').then(readWhole)]);
    assert.deepEqual([info.durationMs, info.sampleRate, info.notices], [2500, 44_100, []]);
    const expected = first.channels[1].map(
      (sample, at) => sample + (Math.SQRT1_2 / 8) * Math.sin(2 * Math.PI * 440 * Math.max(0, at / 44_100 - 0.5)),
    );
    assert.ok(errorOf(expected, channels[1]) < 0.002);
  });
});

test('audio that an M4A’s index never got is a notice', async () => {
  const bytes = await bytesOf('stale.m4a -movflags faststart');
  bytes.writeUInt32BE(0, bytes.indexOf('mdat') - 4);
  assert.deepEqual(kindsOf((await read(bytes)).info), []);
  assert.deepEqual(kindsOf((await read(bytes, bytes.subarray(-15_000))).info), ['unread-data']);
});

test('an M4A whose first packet has a composition offset, as FAAC writes it, is whole', async () => {
  const bytes = await bytesOf('faac.m4a -use_editlist 0');
  const { frames } = (await read(bytes)).info;
  // The box takes the place of one of the same size or more.
  bytes.write('ctts\0\0\0\0\0\0\0\x01\0\0\0\x01\0\0\x04\0', bytes.indexOf('sbgp'), 'latin1');
  const { info } = await read(bytes);
  assert.deepEqual([info.frames, info.notices], [frames, []]);
});
