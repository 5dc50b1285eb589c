import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Worker } from 'node:worker_threads';

import { drain } from '../../drain';
import { seededRandom } from '../../dsp/random';
import { sum } from '../../dsp/statistics';
import { MemoryFiles } from '../../testing/memoryFiles';
import { sine, whiteNoise } from '../../testing/signals';
import { collect, streamOf } from '../../testing/streams';
import { parseAacConfig } from '../aac/aacConfig';
import { nodeAac } from '../aac/nodeAac';
import { TrackStore } from '../trackStore';
import { windowOf } from './aacJoin';
import { aacPackets, RUN_PACKETS } from './aacPackets';
import { MAX_PACKET_BITS, PACKET_FRAMES } from './aacThread';
import { writeAudio } from './writeAudio';

const RATE = 44_100;
const RUN_FRAMES = RUN_PACKETS * PACKET_FRAMES;
const tone = (frames) => sine({ hz: 997, db: -12, seconds: frames / RATE, sampleRate: RATE });
const widestGap = (a, b) => a.reduce((widest, sample, at) => Math.max(widest, Math.abs(sample - b[at])), 0);

async function roundTrip(samples) {
  const files = new MemoryFiles();
  await writeAudio(files, 'out', { format: 'm4a', sampleRate: RATE, channels: 1, metadata: null }, streamOf([samples]));
  return (await new TrackStore(files, nodeAac).useFresh('out', (track) => collect(track.blocks())))[0];
}

async function packetsOf(channels) {
  const packets = [];
  for await (const { data } of aacPackets(streamOf(channels), RATE, channels.length)) packets.push(data);
  return packets;
}

test('an M4A decodes to its exact length, around every boundary', async () => {
  for (const frames of [1, 1024, 1025, RUN_FRAMES, RUN_FRAMES + 1024]) {
    assert.equal((await roundTrip(tone(frames))).length, frames);
  }
});

test('a tone crosses from run to run with no shift and no click', async () => {
  const input = tone(4 * RUN_FRAMES + 9000);
  const output = await roundTrip(input);
  for (let join = RUN_FRAMES; join < input.length; join += RUN_FRAMES) {
    assert.ok(widestGap(output.subarray(join - 4096, join + 4096), input.subarray(join - 4096)) < 0.002, `at ${join}`);
  }
});

test("no drum hit is left to a decoder's own noise, so every player gets the same peaks", async () => {
  const hits = whiteNoise(3 * RATE, -6, 1).map((sample, at) => sample * Math.exp(-(at % 9000) / 500));
  const packets = await packetsOf([hits, hits.toReversed()]);
  // The second time through, the decoder's noise generator is in another state.
  const config = parseAacConfig(Uint8Array.of(0x12, 0x10), [], 2);
  const [twice] = await collect(nodeAac(config, [packets, packets]));
  const half = twice.length / 2;
  assert.ok(widestGap(twice.subarray(2 * PACKET_FRAMES, half), twice.subarray(half + 2 * PACKET_FRAMES)) < 0.0001);
});

test('an encoder that fails says so, and its thread ends', async () => {
  await assert.rejects(drain(aacPackets(streamOf([tone(100)]), 12_345, 1)), {
    code: 'write-failed',
    message: /choose WAV/,
  });
});

test('a run on which the encoder gets stuck is encoded again, and the stuck thread ends', async (context) => {
  const posts = context.mock.method(Worker.prototype, 'postMessage');
  const terminations = context.mock.method(Worker.prototype, 'terminate');
  posts.mock.mockImplementationOnce(() => {}, 12);
  const input = tone(20 * PACKET_FRAMES);
  const output = await roundTrip(input);
  assert.ok(widestGap(output.subarray(2048, -2048), input.subarray(2048)) < 0.002);
  assert.equal(terminations.mock.callCount(), 2);
  assert.equal(terminations.mock.calls[0].this, posts.mock.calls[12].this);
});

test('clicks and bursts in digital silence fit their packets at the full bit rate', async (context) => {
  const terminations = context.mock.method(Worker.prototype, 'terminate');
  for (let seed = 1; seed <= 6; seed++) {
    const random = seededRandom(seed);
    const input = new Float32Array(60_000);
    const sound = seed % 2 ? [1] : whiteNoise(5000, -8, seed);
    for (let count = 0; count < 12; count++) input.set(sound, 700 * seed + Math.floor(random() * 50_000));
    const packets = await packetsOf([input]);
    assert.ok(8 * Math.max(...packets.map(({ length }) => length)) <= MAX_PACKET_BITS, `seed ${seed}`);
    assert.equal(terminations.mock.callCount(), seed, 'one thread for each track');
  }
});

test('silence stays under -90 dBFS', async () => {
  const silence = new Float32Array(RATE);
  assert.ok(widestGap(await roundTrip(silence), silence) < 2 ** -15);
});

test('windows fit together where runs join, also among sudden sounds', async () => {
  const random = seededRandom(3);
  const input = new Float32Array(8 * RUN_FRAMES + 9000);
  for (let join = RUN_FRAMES; join < input.length; join += RUN_FRAMES) {
    for (let click = 0; click < 12; click++) input[join + Math.floor(random() * 24_000) - 18_000] = random();
  }
  const windows = (await packetsOf([input])).map((packet) => windowOf(packet).sequence);
  const endsShort = (window) => window === 1 || window === 2;
  windows.slice(1).forEach((window, before) => assert.equal(window >= 2, endsShort(windows[before]), `at ${before}`));
  const shortJoins = [1, 2, 3, 4, 5, 6, 7, 8].map((run) => Number(endsShort(windows[run * RUN_PACKETS - 1])));
  assert.ok(sum(shortJoins) >= 3);
});
