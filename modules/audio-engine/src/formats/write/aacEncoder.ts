import { startThread } from '#startThread';

import type { AacReply, AacRequest } from './aacThreadMain';
import { aacThreadSource } from '../../../generated/aacThreadSource';
import { EngineError } from '../../model/errors';

export const PACKET_FRAMES = 1024;

/** One libavcodec encoder, on a thread of its own until `close`. */
export class AacEncoder {
  private onReply: (reply: AacReply) => void = () => {};
  private buffer = new ArrayBuffer(0);
  private failure: AacReply | null = null;
  private readonly thread = startThread(aacThreadSource, {
    onMessage: (reply) => this.onReply(reply as AacReply),
    onFailure: (failure) => this.onReply((this.failure = { failure })),
  });

  constructor(
    private readonly sampleRate: number,
    private readonly channels: number,
  ) {}

  /**
   * Takes a copy of a whole number of packets' worth of interleaved samples, one call at a time. The encoder looks one
   * packet ahead, so it gives one packet fewer than that. Packet n decodes to the samples fed as n - 1.
   */
  async encode(samples: Float32Array): Promise<Uint8Array[]> {
    const { sampleRate, channels } = this;
    const count = samples.length / channels / PACKET_FRAMES - 1;
    if (this.buffer.byteLength < samples.byteLength) this.buffer = new ArrayBuffer(samples.byteLength);
    const copy = new Float32Array(this.buffer, 0, samples.length);
    copy.set(samples);
    this.thread.post({ samples: copy, sampleRate, channels } satisfies AacRequest, [this.buffer]);
    const reply = this.failure ?? (await new Promise<AacReply>((resolve) => (this.onReply = resolve)));
    if ('failure' in reply) {
      const message = 'The M4A encoder stopped. Try again, or choose WAV.';
      throw new EngineError('write-failed', message, { cause: reply.failure });
    }
    this.buffer = reply.buffer;
    // From the second call on, the first packet is left over from the call before.
    return reply.packets.slice(-count);
  }

  close(): void {
    this.thread.stop();
  }
}
