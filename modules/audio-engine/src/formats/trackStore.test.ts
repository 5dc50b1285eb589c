import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { EngineError } from '../model/errors';
import { MemoryFiles } from '../testing/memoryFiles';
import { sine } from '../testing/signals';
import { collect, streamOf } from '../testing/streams';
import { nodeAac } from './aac/nodeAac';
import { TrackStore } from './trackStore';
import { writeAudio } from './write/writeAudio';

function wavHeader({ dataBytes, bits = 16, channels = 2, rate = 44100, code = 1, blockBytes = (channels * bits) / 8 }) {
  const header = Buffer.from(`RIFF....WAVEfmt ${'\0'.repeat(20)}data....`);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(code, 20);
  header.writeUInt16LE(channels, 22);
  header.writeUInt32LE(rate, 24);
  header.writeUInt16LE(blockBytes, 32);
  header.writeUInt16LE(bits, 34);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

/** A store over one file, under any name, that starts with `head` and goes on in zeros. */
function storeOver(head, size = head.length) {
  const reads = { count: 0, bytes: 0, failAt: -1 };
  const read = async (offset, length) => {
    if (reads.count++ === reads.failAt) throw new EngineError('read-failed', 'The file could not be read.');
    const bytes = new Uint8Array(Math.min(length, size - offset));
    bytes.set(head.subarray(offset, offset + length));
    reads.bytes += bytes.length;
    return bytes;
  };
  return { reads, store: new TrackStore({ open: async () => ({ size, read, close: async () => {} }) }, nodeAac) };
}

const silentWav = (dataBytes, format = {}) => storeOver(wavHeader({ dataBytes, ...format }), 44 + dataBytes);

async function countFrames(track) {
  let frames = 0;
  for await (const block of track.blocks()) frames += block[0].length;
  return frames;
}

const samplesOf = (track) => collect(track.blocks());

test('a song is read once, in large ranges, however many calls use it', async () => {
  const { store, reads } = silentWav(40e6);
  for (let call = 0; call < 3; call++) assert.equal(await store.use('song', countFrames), 10e6);
  assert.equal(reads.bytes, 44 + 40e6);
  assert.ok(reads.count < 45, `${reads.count} reads`);
});

test('decoded audio is kept in place of a compressed file, but not from an unfinished run', async () => {
  const { store, reads } = silentWav(10240 * 1024, { code: 0x11, bits: 4, channels: 1, blockBytes: 1024 });
  await store.use('song', async (track) => {
    for await (const block of track.blocks()) if (block) break;
  });
  const frames = await store.use('song', countFrames);
  const { bytes } = reads;
  assert.deepEqual([frames, await store.use('song', countFrames)], [10240 * 2041, 10240 * 2041]);
  assert.equal(reads.bytes, bytes);
});

test('a fresh read goes to the file and evicts nothing, and another song does evict', async () => {
  const { store, reads } = silentWav(12e6);
  const passes = () => Math.round(reads.bytes / 12e6);
  await store.use('song', countFrames);
  await store.useFresh('song', countFrames);
  await store.use('song', countFrames);
  assert.equal(passes(), 2);
  await store.use('other', countFrames);
  await store.use('song', countFrames);
  assert.equal(passes(), 4);
});

test('a long recording is not kept', async () => {
  const { store, reads } = silentWav(48e6, { rate: 8000 });
  await store.use('long', countFrames);
  await store.use('long', countFrames);
  assert.equal(Math.round(reads.bytes / 48e6), 2);
});

test('a failed read is named, and is tried again by the next call', async () => {
  const { store, reads } = silentWav(4e6);
  reads.failAt = 0;
  await assert.rejects(store.use('song', countFrames), { code: 'read-failed' });
  assert.equal(await store.use('song', countFrames), 1e6);
});

test('refusals name the cause after reading little', async () => {
  for (const [{ store, reads }, code] of [
    [storeOver(new Uint8Array()), 'empty'],
    [silentWav(0), 'empty'],
    [silentWav(2 ** 31), 'too-large'],
    [silentWav(4 * 44100 * 3602), 'too-long'],
    [silentWav(1200, { channels: 6 }), 'too-many-channels'],
    [storeOver(Buffer.from('Dear diary'), 1e9), 'unsupported-format'],
    [storeOver(wavHeader({ dataBytes: 400 })), 'damaged'],
  ]) {
    await assert.rejects(store.probe('file'), { code });
    assert.ok(reads.bytes < 2e6, `${code} took ${reads.bytes} bytes`);
  }
  assert.equal((await silentWav(4 * 44100 * 3600).store.probe('hour')).durationMs, 3_600_000);
});

test('an export over the import limit is still read back', async () => {
  const { store } = silentWav(3 * 2 ** 30, { bits: 24, rate: 192_000 });
  const lastFrames = (track) => countFrames({ blocks: () => track.blocks(2 ** 29 - 100) });
  assert.equal(await store.useFresh('export', lastFrames), 100);
});

test('integer PCM of any width unpacks exactly', async () => {
  const widths = fc.integer({ min: 2, max: 4 });
  await fc.assert(
    fc.asyncProperty(widths, fc.constantFrom(1, 2), fc.uint8Array({ minLength: 8 }), async (width, channels, bytes) => {
      const data = Buffer.from(bytes);
      const { store } = storeOver(
        Buffer.concat([wavHeader({ dataBytes: data.length, bits: 8 * width, channels }), data]),
      );
      const expected = Array.from({ length: channels }, (_, channel) =>
        new Float32Array(Math.floor(data.length / (width * channels))).map(
          (_, at) => data.readIntLE((at * channels + channel) * width, width) / 2 ** (8 * width - 1),
        ),
      );
      assert.deepEqual(await store.use('file', samplesOf), expected);
    }),
    { seed: 1 },
  );
});

test('floats over full scale are kept, and those that are not numbers become silence', async () => {
  const data = Buffer.from(Float32Array.of(10, NaN, -Infinity, 3e38, -0.5).buffer);
  const { store } = storeOver(Buffer.concat([wavHeader({ dataBytes: 20, bits: 32, channels: 1, code: 3 }), data]));
  assert.deepEqual(await store.use('file', samplesOf), [Float32Array.of(10, 0, 0, 0, -0.5)]);
});

for (const format of ['wav16', 'm4a']) {
  test(`text that ends a ${format} is not taken for an ID3v1 tag`, async () => {
    for (const shift of ['', '.', '..']) {
      const files = new MemoryFiles();
      const metadata = { title: '', artist: '', explicit: false, aiNote: 'TAG'.repeat(60) + shift };
      await writeAudio(
        files,
        'out',
        { format, sampleRate: 44100, channels: 1, metadata },
        streamOf([new Float32Array(99)]),
      );
      const { tags } = await new TrackStore(files, nodeAac).probe('out');
      assert.deepEqual([tags.title, tags.comment], ['', metadata.aiNote]);
    }
  });
}

for (const format of ['wav16', 'wav24', 'm4a']) {
  test(`our own ${format} reads back with its length, timing and tags`, async () => {
    const files = new MemoryFiles();
    const tone = sine({ hz: 440, db: -6, seconds: 0.7, sampleRate: 44100 });
    const metadata = { title: '夜の歌 🎵', artist: 'Zoë', explicit: true, aiNote: 'AI "drums"' };
    await writeAudio(files, 'out', { format, sampleRate: 44100, channels: 2, metadata }, streamOf([tone, tone]));
    const store = new TrackStore(files, nodeAac);
    const [left] = await store.use('out', samplesOf);
    const { tags, notices } = await store.probe('out');
    const { aiNote: comment, ...same } = metadata;
    assert.deepEqual(tags, { ...same, comment, artwork: null, generatorNote: '', otherTags: [] });
    assert.deepEqual([left.length, notices], [tone.length, []]);
    assert.ok(tone.subarray(2048, -2048).every((sample, at) => Math.abs(sample - left[at + 2048]) < 0.01));
  });
}
