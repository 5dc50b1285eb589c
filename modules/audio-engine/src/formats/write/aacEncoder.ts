import { AacThread, MAX_PACKET_BITS, PACKET_FRAMES } from './aacThread';
import { EngineError } from '../../model/errors';
import { AAC_BIT_RATE } from '../../model/export';

/** Offered more of a packet than this, the encoder often overfills one. It holds mono at 44.1 kHz to 238 kbps. */
const MOST_PACKET_SHARE = 0.9;
/** Leaves room in a packet for all that the encoder spends on a sudden sound. */
const CAREFUL_BIT_RATE = 160_000;

/**
 * Encodes runs of a track, one at a time. When a sudden sound does not fit a packet, FFmpeg's encoder overfills it or
 * never finishes it, so that run is encoded again at a lower bit rate.
 */
export class AacEncoder {
  private thread: AacThread | null = null;

  constructor(
    private readonly sampleRate: number,
    private readonly channels: number,
  ) {}

  async encode(samples: Float32Array): Promise<Uint8Array[]> {
    const { sampleRate, channels } = this;
    const mostBitRate = Math.floor((MOST_PACKET_SHARE * MAX_PACKET_BITS * channels * sampleRate) / PACKET_FRAMES);
    this.thread ??= new AacThread(sampleRate, channels, Math.min(AAC_BIT_RATE, mostBitRate));
    return this.thread.encode(samples).catch(() => this.encodeCarefully(samples));
  }

  async close(): Promise<void> {
    await this.thread?.close();
    this.thread = null;
  }

  private async encodeCarefully(samples: Float32Array): Promise<Uint8Array[]> {
    await this.close();
    const thread = new AacThread(this.sampleRate, this.channels, CAREFUL_BIT_RATE);
    try {
      return await thread.encode(samples);
    } catch (cause) {
      throw new EngineError('write-failed', 'The M4A encoder stopped. Try again, or choose WAV.', { cause });
    } finally {
      await thread.close();
    }
  }
}
