// A live recorder stamps packets by the clock, so their times jitter and drift from their samples. Packets therefore
// follow each other without a break, except where the clock jumps ahead and stays ahead.
import type { EncodedPacket, EncodedPacketSink } from 'mediabunny';

import { MAX_BLOCK_FRAMES } from '../../ports';
import { LEAST_PAUSE_SECONDS, SeekPoints, type PacketCodec, type RunsFrom } from '../packets';

/** A recorder that was held up has caught up within this many packets. */
const CATCH_UP_PACKETS = 32;

export interface PacketTrack {
  sink: EncodedPacketSink;
  codec: PacketCodec;
  first: EncodedPacket;
  /** When the first packet's sound starts, in seconds. */
  start: number;
  /** Each packet lasts as long as its samples, so its time gives its place. */
  isSteady: boolean;
}

export function packetRuns({ sink, codec, first, start, isSteady }: PacketTrack): RunsFrom {
  const { sampleRate } = codec;
  const toFrames = (seconds: number): number => Math.round(seconds * sampleRate);
  const points = new SeekPoints({ position: 0, packet: first });

  async function seek(frame: number): Promise<{ position: number; packet: EncodedPacket | null }> {
    const packet = isSteady && (await sink.getPacket(start + frame / sampleRate));
    if (!packet || packet.sequenceNumber <= first.sequenceNumber) return points.atOrBefore(frame);
    return { position: toFrames(packet.timestamp - start), packet };
  }

  /** The frames of silence between sound that ends at `seconds` and the `next` packet. */
  async function pauseBefore(next: EncodedPacket, seconds: number, packetFrames: number): Promise<number> {
    let pause = Infinity;
    let ahead: EncodedPacket | null = next;
    for (let count = 0; ahead && count < CATCH_UP_PACKETS; count++) {
      pause = Math.min(pause, toFrames(ahead.timestamp - seconds) - count * packetFrames);
      ahead = await sink.getNextPacket(ahead, { metadataOnly: true });
    }
    return pause > toFrames(LEAST_PAUSE_SECONDS) ? pause : 0;
  }

  return async function* (frame) {
    let { position, packet } = await seek(frame);
    let run = { position, frames: 0, packets: [] as Uint8Array[] };
    for (let next; packet; packet = next) {
      if (!isSteady) points.add({ position, packet });
      next = await sink.getNextPacket(packet);
      const coded = codec.framesIn(packet.data);
      const stated = toFrames(packet.duration) || coded;
      const isDamaged =
        coded === 0 || (isSteady && (next ? coded !== stated : coded < Math.min(stated, toFrames(first.duration))));
      const frames = isDamaged ? stated : coded;
      const soundEnd = packet.timestamp + frames / sampleRate;
      const isLate = next && next.timestamp - soundEnd > LEAST_PAUSE_SECONDS;
      const pause = next && isLate ? await pauseBefore(next, soundEnd, frames) : 0;

      if (!isDamaged) {
        run.packets.push(packet.data);
        // The index ends the last packet early, where the recording ends.
        run.frames += next ? frames : Math.min(frames, stated);
      }
      const endsRun = isDamaged || pause > 0 || !next || run.frames >= MAX_BLOCK_FRAMES;
      if (endsRun && run.frames > 0) yield run;
      if (isDamaged) yield { position, frames, isDamage: true };
      // A pause that no packet's duration covers is a fragment that is missing.
      if (pause > 0) yield { position: position + frames, frames: pause, isDamage: stated < frames + pause / 2 };
      position += frames + pause;
      if (endsRun) run = { position, frames: 0, packets: [] };
    }
  };
}
