import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as later } from 'node:timers/promises';

import { countingPackets } from './aacRuns';

test("a first run's usual delay is no damage, even where a later run is decoded sooner", async () => {
  async function decode(packets) {
    const isFirst = packets.length === 8;
    if (isFirst) await later();
    return [new Float32Array(1024 * (packets.length - (isFirst ? 2 : 0)))];
  }
  const counting = await countingPackets(decode, { packetFrames: 1024, firstPackets: [] });
  const blocks = await Promise.all([8, 16].map((count) => counting(new Array(count))));
  assert.deepEqual(
    blocks.map(([{ length }]) => length / 1024),
    [6, 16],
  );
});
