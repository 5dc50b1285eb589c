// AAC encoding is the slowest step of an export, so a track is cut into runs that are encoded side by side.
// Each starts with a lead-in, the end of the run before, in which its encoder settles and the two are joined.
// An encoder takes one packet at a time from this thread, so between blocks this thread stops to feed them.
import { seededRandom } from '../../dsp/random';
import { nextTask } from '../../job';
import { MAX_BLOCK_FRAMES, type Block } from '../../ports';
import { sideBySide } from '../sideBySide';
import { AacEncoder } from './aacEncoder';
import { joined } from './aacJoin';
import { PACKET_FRAMES } from './aacThread';

/**
 * Fixed, not taken from the core count, so that every device writes the same bytes. Each costs 25 MB, and waits for its
 * next packet about a quarter of the time.
 */
const ENCODERS = { song: 5, long: 3 };
export const RUN_PACKETS = 256;
const LEAD_IN_PACKETS = 8;
const LOOK_AHEAD_PACKETS = 1;
/** A sudden sound after digital silence can jam the encoder. Noise of this peak prevents it, and is 0 in 16 bits. */
const FLOOR_PEAK = 2 ** -17;

export interface AacPacket {
  data: Uint8Array;
  /** Fewer than PACKET_FRAMES in a last packet that the track does not fill. */
  frames: number;
}

interface Run {
  /** Interleaved: the lead-in, the run, and the look-ahead. */
  samples: Float32Array;
  /** What its packets stand for, the lead-in's included. */
  frames: number;
}

/** Fills `target` with the block's frames from `start` on, over the noise floor. */
function interleave(block: Block, start: number, target: Float32Array, random: () => number): void {
  const [left, right] = block;
  for (let from = start, to = 0; to < target.length; from++) {
    const floor = FLOOR_PEAK * (2 * random() - 1);
    target[to++] = left[from] + floor;
    if (right) target[to++] = right[from] + floor;
  }
}

/** Cuts a track into overlapping runs. Each run's samples stay valid while `lanes` further runs are cut. */
async function* runsOf(blocks: AsyncIterable<Block>, channels: number, lanes: number): AsyncGenerator<Run> {
  const leadIn = LEAD_IN_PACKETS * PACKET_FRAMES;
  const overlap = leadIn + LOOK_AHEAD_PACKETS * PACKET_FRAMES;
  const full = overlap + RUN_PACKETS * PACKET_FRAMES;
  const buffers = Array.from({ length: lanes + 1 }, () => new Float32Array((full + 2 * PACKET_FRAMES) * channels));
  const random = seededRandom(1);
  let filled = leadIn;
  for await (const block of blocks) {
    await nextTask();
    for (let taken = 0; taken < block[0].length;) {
      const [samples] = buffers;
      const count = Math.min(block[0].length - taken, full - filled);
      interleave(block, taken, samples.subarray(filled * channels, (filled + count) * channels), random);
      taken += count;
      filled += count;
      if (filled < full) break;
      yield { samples: samples.subarray(0, full * channels), frames: leadIn + RUN_PACKETS * PACKET_FRAMES };
      buffers.push(...buffers.splice(0, 1));
      buffers[0].set(samples.subarray((full - overlap) * channels, full * channels));
      filled = overlap;
    }
  }
  // The packets run one behind the samples, so the last run has one more.
  const frames = filled + PACKET_FRAMES;
  const length = PACKET_FRAMES * (Math.ceil(frames / PACKET_FRAMES) + LOOK_AHEAD_PACKETS);
  yield { samples: buffers[0].subarray(0, length * channels).fill(0, filled * channels), frames };
}

async function encodeRun(encoder: AacEncoder, { samples, frames }: Run): Promise<AacPacket[]> {
  const packets = await encoder.encode(samples);
  return packets.map((data, at) => ({ data, frames: Math.min(PACKET_FRAMES, frames - at * PACKET_FRAMES) }));
}

/** A track as AAC-LC packets. The first one primes the decoder, and is not part of the track. */
export async function* aacPackets(
  blocks: AsyncIterable<Block>,
  sampleRate: number,
  channels: number,
  isLong = false,
): AsyncGenerator<AacPacket> {
  const lanes = ENCODERS[isLong ? 'long' : 'song'];
  const encoders: AacEncoder[] = [];
  const encode = (run: Run, lane: number): Promise<AacPacket[]> =>
    encodeRun((encoders[lane] ??= new AacEncoder(sampleRate, channels)), run);
  try {
    let frames = 0;
    for await (const packet of joined(sideBySide(runsOf(blocks, channels, lanes), lanes, encode), LEAD_IN_PACKETS)) {
      yield packet;
      frames += PACKET_FRAMES;
      if (frames % MAX_BLOCK_FRAMES === 0) await nextTask();
    }
  } finally {
    // Only now, since an encoder that is closed in mid-run never releases what it was fed.
    await Promise.all(encoders.map((encoder) => encoder.close()));
  }
}
