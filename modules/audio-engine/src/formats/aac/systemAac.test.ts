import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { aacCodec } from './aacCodec';
import { parseAacConfig } from './aacConfig';
import { systemAac } from './systemAac';

const MONO_LC = Uint8Array.of(0x12, 0x08);
const MONO_HE = Uint8Array.of(0x2b, 0x8a, 0x08, 0x00);
const FRAME_BYTES = 9;

/** A packet is its own number, or 0 where it is bad. */
const packetsOf = (count, bad = []) =>
  Array.from({ length: count }, (_, at) => new Uint8Array(Uint16Array.of(bad.includes(at) ? 0 : at + 1).buffer));

/** Decodes each packet to its number. It drops `delay` frames from each file, and treats a bad packet as told. */
function standInPage({ delay, onBad }, packetFrames = 1024) {
  return async (adts) => {
    const bytes = Buffer.from(adts);
    const all = Array.from({ length: adts.length / FRAME_BYTES }, (_, at) => bytes.readUInt16LE(at * FRAME_BYTES + 7));
    const good = onBad === 'stops' && all.includes(0) ? all.slice(0, all.indexOf(0)) : all.filter(Boolean);
    if ((onBad === 'throws' && all.includes(0)) || good.length * packetFrames <= delay)
      throw new Error('EncodingError');
    const samples = new Float32Array(good.length * packetFrames);
    good.forEach((value, at) => samples.fill(value, at * packetFrames, (at + 1) * packetFrames));
    return [samples.subarray(delay)];
  };
}

/** What each packet came out as, with `null` for damage. */
async function decoded(page, description, packets) {
  const config = parseAacConfig(description, packets.slice(0, 16), 1);
  async function* batches() {
    for (let at = 0; at < packets.length; at += 8) yield packets.slice(at, at + 8);
  }
  const values = [];
  for await (const piece of aacCodec(systemAac(page), config).decode(batches())) {
    const frames = piece.frames ?? piece[0].length;
    for (let at = config.packetFrames - 1; at < frames; at += config.packetFrames) values.push(piece[0]?.[at] ?? null);
  }
  return values;
}

test('bad packets become damage and the rest keep their places, however a system treats them', async () => {
  const system = fc.record({ delay: fc.constantFrom(0, 2112), onBad: fc.constantFrom('throws', 'stops', 'skips') });
  const places = fc.uniqueArray(fc.integer({ min: 16, max: 399 }), { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(system, places, async (habits, bad) => {
      const values = await decoded(standInPage(habits), MONO_LC, packetsOf(400, bad));
      assert.equal(values.length, 400);
      values.forEach((value, at) => {
        if (bad.includes(at)) return assert.equal(value, null);
        const mayBeLost = [-8, ...bad].some((place) => at > place && at <= place + 10);
        assert.ok(value === at + 1 || (!value && mayBeLost), `packet ${at} gave ${value}`);
      });
    }),
    { seed: 3, numRuns: 60 },
  );
});

test('HE-AAC that WebCodecs accepts and then fails on is decoded by the page', async (t) => {
  globalThis.AudioDecoder = class {
    static isConfigSupported = async () => ({ supported: true });
    configure() {
      throw new Error('InternalAudioDecoderCocoa decoding failed');
    }
    close() {}
  };
  t.after(() => delete globalThis.AudioDecoder);
  const values = await decoded(standInPage({ delay: 0 }, 2048), MONO_HE, packetsOf(3));
  assert.deepEqual(values, [1, 2, 3]);
});
