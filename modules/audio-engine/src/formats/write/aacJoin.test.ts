import assert from 'node:assert/strict';
import { test } from 'node:test';

import { joined, windowOf } from './aacJoin';

const bytesOf = (bits) => Uint8Array.from(bits.padEnd(48, '0').match(/.{8}/g), (byte) => parseInt(byte, 2));
const GAIN = '11111111';
const HEADS = {
  mono: `0000000${GAIN}0`,
  common: '001000010',
  apart: `00100000${GAIN}0`,
};
/** Long, into short, short, out of short; and long or short in the left channel alone. */
const PACKETS = {
  L: `${HEADS.common}001`,
  '<': `${HEADS.common}010`,
  S: `${HEADS.common}100`,
  '>': `${HEADS.common}111`,
  l: `${HEADS.apart}001`,
  s: `${HEADS.apart}100`,
};

/** The windows of the joined stream, and the run that each packet came from. */
async function join(...runs) {
  const packets = runs.map((windows, run) => [...windows].map((key) => ({ key, run, data: bytesOf(PACKETS[key]) })));
  const stream = ['', ''];
  for await (const { key, run } of joined(packets, 6)) {
    stream[0] += key;
    stream[1] += run;
  }
  return stream;
}

test('the window is read from each kind of packet, also behind a fill element', () => {
  assert.deepEqual(windowOf(bytesOf(`${HEADS.mono}111`)), { sequence: 3, shape: 1, isShared: true });
  assert.deepEqual(windowOf(bytesOf(PACKETS.s)), { sequence: 2, shape: 0, isShared: false });
  assert.deepEqual(windowOf(bytesOf(`1100001${GAIN}${PACKETS['<']}`)), { sequence: 1, shape: 0, isShared: true });
});

test('runs that agree join at the end of the lead-in, and the first lead-in is dropped', async () => {
  assert.deepEqual(await join('LLLLLLLL<S>LL', 'L<S>LLLLLLL<', 'LLLLL<S'), ['LL<S>LLLLLLL<S', '00000001111112']);
});

test('where only one encoder heard an attack, the join moves back to where both agree', async () => {
  assert.deepEqual(await join('LLLLLLLLLLL<S', 'LLLLLLLL'), ['LLLLLLLLL', '000001111']);
  assert.deepEqual(await join('LLLLLLLLLLLLL', 'LLLL<S>L'), ['LLLLL<S>L', '000001111']);
});

test('a packet whose right channel may differ is joined at only if no other agrees', async () => {
  assert.deepEqual(await join('LLLLLLLLLLLll', 'LLLLLLLL'), ['LLLLLLLLL', '000001111']);
  assert.deepEqual(await join('LLLLLLlllllls', 'llllllll'), ['lllllllll', '000000111']);
});
