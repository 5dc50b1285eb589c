// AAC encoding is the slowest step of an export, so a track is cut into runs that are encoded side by side.
// A packet depends on its neighbours only through its window, which the encoder picks from the last few packets'
// audio. Each run therefore starts with a lead-in whose packets are dropped, and the runs join without a seam.
import type { Block } from '../../ports';
import { sideBySide } from '../sideBySide';
import { AacEncoder, PACKET_FRAMES } from './aacEncoder';

/** Fixed, not taken from the core count, so that every device writes the same bytes. */
const ENCODERS = 3;
export const RUN_PACKETS = 256;
const LEAD_IN_PACKETS = 8;
const LOOK_AHEAD_PACKETS = 1;

export interface AacPacket {
  data: Uint8Array;
  /** Fewer than PACKET_FRAMES in a last packet that the track does not fill. */
  frames: number;
}

interface Run {
  /** Interleaved: the lead-in, the run, and the look-ahead. */
  samples: Float32Array;
  /** What its packets stand for. */
  frames: number;
}

/** Fills `target` with the block's frames from `start` on. */
function interleave(block: Block, start: number, target: Float32Array): void {
  const { length: channels } = block;
  for (let channel = 0; channel < channels; channel++) {
    const plane = block[channel];
    for (let from = start, to = channel; to < target.length; to += channels) target[to] = plane[from++];
  }
}

/** Cuts a track into overlapping runs. A run's samples are valid until the next is asked for. */
async function* runsOf(blocks: AsyncIterable<Block>, channels: number): AsyncGenerator<Run> {
  const leadIn = LEAD_IN_PACKETS * PACKET_FRAMES;
  const overlap = leadIn + LOOK_AHEAD_PACKETS * PACKET_FRAMES;
  const full = overlap + RUN_PACKETS * PACKET_FRAMES;
  const samples = new Float32Array((full + 2 * PACKET_FRAMES) * channels);
  let filled = leadIn;
  for await (const block of blocks) {
    for (let taken = 0; taken < block[0].length;) {
      const count = Math.min(block[0].length - taken, full - filled);
      interleave(block, taken, samples.subarray(filled * channels, (filled + count) * channels));
      taken += count;
      filled += count;
      if (filled < full) break;
      yield { samples: samples.subarray(0, full * channels), frames: RUN_PACKETS * PACKET_FRAMES };
      samples.copyWithin(0, (full - overlap) * channels, full * channels);
      filled = overlap;
    }
  }
  // The packets run one behind the samples, so the last run has one more.
  const frames = filled - leadIn + PACKET_FRAMES;
  const length = overlap + PACKET_FRAMES * Math.ceil(frames / PACKET_FRAMES);
  yield { samples: samples.subarray(0, length * channels).fill(0, filled * channels), frames };
}

async function encodeRun(encoder: AacEncoder, { samples, frames }: Run): Promise<AacPacket[]> {
  const packets = (await encoder.encode(samples)).slice(LEAD_IN_PACKETS);
  return packets.map((data, at) => ({ data, frames: Math.min(PACKET_FRAMES, frames - at * PACKET_FRAMES) }));
}

/** A track as AAC-LC packets. The first one primes the decoder, and is not part of the track. */
export async function* aacPackets(
  blocks: AsyncIterable<Block>,
  sampleRate: number,
  channels: number,
): AsyncGenerator<AacPacket> {
  const encoders: AacEncoder[] = [];
  const encode = (run: Run, lane: number): Promise<AacPacket[]> =>
    encodeRun((encoders[lane] ??= new AacEncoder(sampleRate, channels)), run);
  try {
    for await (const packets of sideBySide(runsOf(blocks, channels), ENCODERS, encode)) yield* packets;
  } finally {
    encoders.forEach((encoder) => encoder.close());
  }
}
