import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as later } from 'node:timers/promises';

import fc from 'fast-check';

import { ByteReader } from './byteReader';

const FILE = Buffer.from(new Uint32Array(5_000_000).map((_, at) => at).buffer);

test("runs that read at once each get the file's bytes, though its buffers are used again", async () => {
  let reused = 0;
  const source = {
    size: FILE.length,
    close: async () => {},
    async read(offset, length, spare) {
      const bytes = (spare ?? new Uint8Array(length)).subarray(0, length);
      FILE.copy(bytes, 0, offset);
      if (spare) reused++;
      if (offset % 3 === 0) await later();
      return bytes;
    },
  };
  async function readOn(reader, [start, length]) {
    const target = new Uint8Array(length);
    for (let at = start; at < FILE.length; at += length) {
      assert.ok(FILE.subarray(at, at + length).equals(await reader.stream(at, target)));
    }
  }
  const runs = fc.array(fc.tuple(fc.nat(FILE.length), fc.integer({ min: 20_000, max: 900_000 })), {
    minLength: 1,
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(runs, async (each) => {
      const reader = new ByteReader(async () => source);
      await reader.whileOpen(() => Promise.all(each.map((run) => readOn(reader, run))));
    }),
    { seed: 1, numRuns: 20 },
  );
  assert.ok(reused > 0);
});
