import assert from 'node:assert/strict';
import { test } from 'node:test';

import { drain } from '../../drain';
import { seededRandom } from '../../dsp/random';
import { sum } from '../../dsp/statistics';
import { MemoryFiles } from '../../testing/memoryFiles';
import { sine, whiteNoise } from '../../testing/signals';
import { collect, streamOf } from '../../testing/streams';
import { parseAacConfig } from '../aac/aacConfig';
import { nodeAac } from '../aac/nodeAac';
import { BitReader } from '../bytes';
import { TrackStore } from '../trackStore';
import { PACKET_FRAMES } from './aacEncoder';
import { aacPackets, RUN_PACKETS } from './aacPackets';
import { writeAudio } from './writeAudio';

const RATE = 44_100;
const FILL_ELEMENT = 6;
const RUN_FRAMES = RUN_PACKETS * PACKET_FRAMES;
const tone = (frames) => sine({ hz: 997, db: -12, seconds: frames / RATE, sampleRate: RATE });

async function roundTrip(samples) {
  const files = new MemoryFiles();
  await writeAudio(files, 'out', { format: 'm4a', sampleRate: RATE, channels: 1, metadata: null }, streamOf([samples]));
  return (await new TrackStore(files, nodeAac).useFresh('out', (track) => collect(track.blocks())))[0];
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
    const errors = output.subarray(join - 4096, join + 4096).map((sample, at) => sample - input[join - 4096 + at]);
    assert.ok(Math.max(...errors.map(Math.abs)) < 0.002, `at ${join}`);
  }
});

test("nothing is left to a decoder's own noise, so every player gets the same peaks", async () => {
  const hits = whiteNoise(3 * RATE, -6, 1).map((sample, at) => sample * Math.exp(-(at % 9000) / 500));
  const packets = [];
  for await (const { data } of aacPackets(streamOf([hits, hits.toReversed()]), RATE, 2)) packets.push(data);
  // The second time through, the decoder's noise generator is in another state.
  const config = parseAacConfig(Uint8Array.of(0x12, 0x10), [], 2);
  const [twice] = await collect(nodeAac(config, [packets, packets]));
  const half = twice.length / 2;
  assert.deepEqual(twice.subarray(half + 2 * PACKET_FRAMES), twice.subarray(2 * PACKET_FRAMES, half));
});

test('an encoder that fails says so, and its thread ends', async () => {
  await assert.rejects(drain(aacPackets(streamOf([tone(100)]), 12_345, 1)), {
    code: 'write-failed',
    message: /choose WAV/,
  });
});

/** A mono packet's window: 0 is long, 1 leads into the short ones, 2 is short, and 3 leads out of them. */
function windowOf(packet) {
  const bits = new BitReader(packet);
  // Now and then a packet starts with a fill element that names the encoder.
  while (bits.read(3) === FILL_ELEMENT) {
    const count = bits.read(4);
    const bytes = count === 15 ? 14 + bits.read(8) : count;
    bits.position += 8 * bytes;
  }
  bits.read(13);
  return bits.read(2);
}

test('windows fit together where runs join, also among sudden sounds', async () => {
  const random = seededRandom(3);
  const input = new Float32Array(8 * RUN_FRAMES + 9000);
  for (let join = RUN_FRAMES; join < input.length; join += RUN_FRAMES) {
    for (let click = 0; click < 12; click++) input[join + Math.floor(random() * 24_000) - 18_000] = random();
  }
  const windows = [];
  for await (const { data } of aacPackets(streamOf([input]), RATE, 1)) windows.push(windowOf(data));
  const endsShort = (window) => window === 1 || window === 2;
  windows.slice(1).forEach((window, before) => assert.equal(window >= 2, endsShort(windows[before]), `at ${before}`));
  const shortJoins = [1, 2, 3, 4, 5, 6, 7, 8].map((run) => Number(endsShort(windows[run * RUN_PACKETS - 1])));
  assert.ok(sum(shortJoins) >= 3);
});
