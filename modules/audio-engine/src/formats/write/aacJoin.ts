// Neighbouring AAC packets overlap, and their aliasing cancels only if their windows fit. An encoder picks windows
// from all that it has heard, so two runs are joined at a packet for which both picked the same one.
import { FILL_ELEMENT } from '../aac/aacConfig';
import { BitReader } from '../bytes';

const CHANNEL_PAIR = 1;
/** An encoder's first packets still hold sound from wherever it was before. */
const STALE_PACKETS = 2;

export interface AacWindow {
  /** 0 is long, 1 leads into the short ones, 2 is short, and 3 leads out of them. */
  sequence: number;
  shape: number;
  /** If not, this is the left channel's. The right one's lies behind all of the left one's sound. */
  isShared: boolean;
}

export function windowOf(packet: Uint8Array): AacWindow {
  const bits = new BitReader(packet);
  let element: number;
  // Now and then a packet starts with a fill element that names the encoder.
  while ((element = bits.read(3)) === FILL_ELEMENT) {
    const count = bits.read(4);
    const bytes = count === 15 ? 14 + bits.read(8) : count;
    bits.position += 8 * bytes;
  }
  bits.read(4); // The element's number.
  const isCommon = element === CHANNEL_PAIR && bits.read(1) === 1;
  bits.read(isCommon ? 1 : 9); // A reserved bit, after the gain where a channel has its own window.
  return { sequence: bits.read(2), shape: bits.read(1), isShared: isCommon || element !== CHANNEL_PAIR };
}

/** 2 where two packets have the same window in every channel, 1 where they may have, and 0 where they do not. */
function likeness(first: Uint8Array, second: Uint8Array): number {
  const [a, b] = [windowOf(first), windowOf(second)];
  if (a.sequence !== b.sequence || a.shape !== b.shape) return 0;
  return a.isShared && b.isShared ? 2 : 1;
}

/** One stream from runs that each start with the last `overlap` packets of the one before. */
export async function* joined<Packet extends { data: Uint8Array }>(
  runs: AsyncIterable<Packet[]>,
  overlap: number,
): AsyncGenerator<Packet> {
  let held: Packet[] = [];
  for await (const run of runs) {
    const fits = held.map(({ data }, at) => (at < STALE_PACKETS ? 0 : likeness(data, run[at].data)));
    // As late as can be, since the later run's encoder is still settling. The first run's lead-in is only silence.
    const kept = held.length === 0 ? overlap : fits.lastIndexOf(Math.max(...fits)) + 1;
    const packets = [...held.slice(0, kept), ...run.slice(kept)];
    held = packets.splice(-overlap);
    yield* packets;
  }
  yield* held;
}
