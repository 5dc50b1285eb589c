// A host's decoder stops at a bad packet, and does not say at which. So the packets that it had taken are tried again
// in halves until the bad ones are known, and a fresh decoder goes on from there.
import { sum } from '../../dsp/statistics';
import { EngineError } from '../../model/errors';
import type { Piece } from '../audioStream';
import type { PacketCodec } from '../packets';
import { framesOf, keepRanges, partOf } from '../pieces';
import type { AacConfig } from './aacConfig';
import { decodeAac, type AacDecoding } from './aacDecoding';

/** A packet overlaps the one before it. HE-AAC also waits for a header, which comes about twice a second. */
const LEAD_IN_PACKETS = { plain: 2, sbr: 32 };
/** So few packets between two bad ones are taken to be bad too, which spares most trials in a long damaged stretch. */
const WRITTEN_OFF_PACKETS = 8;

class Salvage {
  /** The good packets just before those to come. */
  private leadIn: Uint8Array[] = [];
  /** The packet after a bad one lacks half of its sound, so it only serves as the next one's lead-in. */
  private followsDamage = false;

  constructor(
    private readonly aac: AacDecoding,
    private readonly config: AacConfig,
    private readonly leadInPackets: number,
  ) {}

  async *decode(batches: AsyncIterable<Uint8Array[]>): AsyncIterable<Piece> {
    const { packetFrames } = this.config;
    const source = batches[Symbol.asyncIterator]();
    // Those that the decoder has taken, and for which nothing has been passed on.
    const pending: Uint8Array[] = [];
    // The container's own failure is no bad packet, so it is kept from the decoder.
    const failures: unknown[] = [];
    async function nextBatch(): Promise<Uint8Array[] | undefined> {
      const next = await source.next().catch((failure: unknown) => void failures.push(failure));
      pending.push(...(next?.value ?? []));
      return next?.value;
    }
    async function* batchesFrom(batch: Uint8Array[] | undefined): AsyncIterable<Uint8Array[]> {
      for (; batch; batch = await nextBatch()) yield batch;
    }

    try {
      for (let first; (first = await nextBatch());) {
        let frames = 0;
        try {
          for await (const piece of this.afterLeadIn(batchesFrom(first))) {
            frames += framesOf(piece);
            this.passed(pending.splice(0, Math.floor(frames / packetFrames)));
            frames %= packetFrames;
            yield piece;
          }
          break;
        } catch (error) {
          if (error instanceof EngineError) throw error;
        }
        if (pending.length > 0) yield* keepRanges(this.sift(pending.splice(0)), [{ start: frames, end: Infinity }]);
      }
      if (failures.length > 0) throw failures[0];
    } finally {
      await source.return?.();
    }
  }

  private passed(packets: Uint8Array[]): void {
    this.leadIn = [...this.leadIn, ...packets].slice(-this.leadInPackets);
    this.followsDamage &&= packets.length === 0;
  }

  private async *afterLeadIn(batches: AsyncIterable<Uint8Array[]> | Uint8Array[][]): AsyncIterable<Piece> {
    const { aac, config, leadIn, followsDamage } = this;
    async function* all(): AsyncIterable<Uint8Array[]> {
      if (leadIn.length > 0) yield leadIn;
      yield* batches;
    }
    const blocks = decodeAac(aac, config, all());
    let halfLost = followsDamage ? config.packetFrames : 0;
    for await (const block of keepRanges(blocks, [{ start: leadIn.length * config.packetFrames, end: Infinity }])) {
      const frames = Math.min(halfLost, framesOf(block));
      halfLost -= frames;
      if (frames > 0) yield { frames, isDamage: true };
      yield partOf(block, frames);
    }
  }

  /** All of these packets' sound, or `null` where one of them is bad. */
  private async attempt(packets: Uint8Array[]): Promise<Piece[] | null> {
    const pieces: Piece[] = [];
    try {
      for await (const piece of this.afterLeadIn([packets])) pieces.push(piece);
    } catch (error) {
      if (error instanceof EngineError) throw error;
      return null;
    }
    return sum(pieces.map(framesOf)) === packets.length * this.config.packetFrames ? pieces : null;
  }

  private async *sift(packets: Uint8Array[]): AsyncIterable<Piece> {
    const { length } = packets;
    const pieces = await this.attempt(packets);
    if (pieces) {
      this.passed(packets);
      yield* pieces;
    } else if (
      length === 1 ||
      (this.followsDamage && length === WRITTEN_OFF_PACKETS && !(await this.attempt(packets.slice(-1))))
    ) {
      this.leadIn = [];
      this.followsDamage = true;
      yield { frames: length * this.config.packetFrames, isDamage: true };
    } else {
      yield* this.sift(packets.slice(0, length >> 1));
      yield* this.sift(packets.slice(length >> 1));
    }
  }
}

export function aacCodec(aac: AacDecoding, config: AacConfig): PacketCodec {
  const { sampleRate, channels, packetFrames, hasSbr } = config;
  const leadInPackets = LEAD_IN_PACKETS[hasSbr ? 'sbr' : 'plain'];
  return {
    codec: 'aac',
    sampleRate,
    channels,
    leadInFrames: leadInPackets * packetFrames,
    // A packet's end is marked by three set bits. Some decoders play one of nothing but zeros without complaint.
    framesIn: (packet) => (packet.some((byte) => byte !== 0) ? packetFrames : 0),
    decode: (batches) => new Salvage(aac, config, leadInPackets).decode(batches),
  };
}
