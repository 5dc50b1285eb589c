import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';

import fc from 'fast-check';

import { CHUNK_BYTES, chunkedFiles } from './chunkedFiles';
import { Chunk } from './protocol';

const SIZE = 5 * CHUNK_BYTES + 17;
const content = randomBytes(SIZE);
const ranges = fc.array(fc.tuple(fc.nat(SIZE + 10), fc.nat(2 * CHUNK_BYTES)), { maxLength: 6 });

/** Its writes land out of order. */
function slowStore() {
  const store = {
    written: Buffer.alloc(2 * SIZE),
    writes: 0,
    outcome: 'open',
    sizeOf: async () => SIZE,
    read: async (_path, offset, length) => new Chunk(content.subarray(offset, offset + length)),
    begin: async () => 'draft',
    write: async (_draft, offset, { body }) => {
      for (let turns = 3 - (store.writes++ % 3); turns > 0; turns--) await nextTurn();
      store.written.set(body, offset);
    },
    commit: async () => void (store.outcome = 'committed'),
    discard: async () => void (store.outcome = 'discarded'),
    remove: async () => {},
  };
  return store;
}

test('any reads, also at once, give the bytes of the file', async () => {
  const property = fc.asyncProperty(ranges, async (reads) => {
    const source = await chunkedFiles(slowStore()).open('file');
    const results = await Promise.all(reads.map(([offset, length]) => source.read(offset, length)));
    return reads.every(([offset, length], at) => content.subarray(offset, offset + length).equals(results[at]));
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('appends and overwrites end as they would on a disk', async () => {
  const property = fc.asyncProperty(ranges, async (overwrites) => {
    const store = slowStore();
    const expected = Buffer.alloc(2 * SIZE);
    const sink = await chunkedFiles(store).create('file');
    await sink.write(content);
    expected.set(content);
    for (const [offset, length] of overwrites) {
      await sink.write(content.subarray(0, length), Math.min(offset, SIZE));
      expected.set(content.subarray(0, length), Math.min(offset, SIZE));
    }
    await sink.commit();
    return expected.equals(store.written);
  });
  await fc.assert(property, { seed: 2, numRuns: 25 });
});

test('a write that fails on its way stops the commit', async () => {
  const store = slowStore();
  store.write = () => Promise.reject(new Error('full'));
  const sink = await chunkedFiles(store).create('file');
  await sink.write(content.subarray(0, CHUNK_BYTES));
  await assert.rejects(sink.commit(), /full/);
  assert.equal(store.outcome, 'discarded');
});
