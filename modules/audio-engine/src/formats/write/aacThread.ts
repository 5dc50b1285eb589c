import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AdtsOutputFormat, AudioSample, AudioSampleSource, NullTarget, Output } from 'mediabunny';

import { withTimeout } from '../withTimeout';

export const PACKET_FRAMES = 1024;
/** For each channel. A decoder may refuse a bigger packet. */
export const MAX_PACKET_BITS = 6144;
/** A packet takes a few thousandths of a second. */
const SILENT_SECONDS = 5;

/** FFmpeg's encoder at one bit rate, on a thread of its own until `close`. */
export class AacThread {
  private readonly output = new Output({ format: new AdtsOutputFormat(), target: new NullTarget() });
  private readonly input: AudioSampleSource;
  private readonly started: Promise<void>;
  private onPacket: (packet: Uint8Array) => void = () => {};
  private framesFed = 0;

  constructor(
    private readonly sampleRate: number,
    private readonly channels: number,
    bitrate: number,
  ) {
    registerAacEncoder();
    this.input = new AudioSampleSource({ codec: 'aac', bitrate, onEncodedPacket: ({ data }) => this.onPacket(data) });
    this.output.addAudioTrack(this.input);
    this.started = this.output.start();
  }

  /**
   * Takes a whole number of packets' worth of interleaved samples, one call at a time. The encoder looks one packet
   * ahead, so it gives one packet fewer than that. Packet n decodes to the samples fed as n - 1.
   */
  async encode(samples: Float32Array): Promise<Uint8Array[]> {
    await this.started;
    const length = PACKET_FRAMES * this.channels;
    const packets: Uint8Array[] = [];
    for (let at = 0; at < samples.length; at += length) {
      const next = new Promise<Uint8Array>((resolve) => (this.onPacket = resolve));
      await this.feed(samples.subarray(at, at + length));
      if (this.framesFed === PACKET_FRAMES) continue;
      // The library cannot end a thread that is stuck while more samples wait for it, so none are fed ahead.
      const packet = await withTimeout(next, SILENT_SECONDS, () => new Error('The AAC encoder gave no packet.'));
      // The first is left over from the call before.
      if (at === 0) continue;
      if (8 * packet.length > MAX_PACKET_BITS * this.channels) throw new Error('An AAC packet came out too big.');
      packets.push(packet);
    }
    return packets;
  }

  close(): Promise<void> {
    return this.output.cancel();
  }

  private async feed(data: Float32Array): Promise<void> {
    const { sampleRate, channels: numberOfChannels } = this;
    const timestamp = this.framesFed / sampleRate;
    const sample = new AudioSample({ data, format: 'f32', numberOfChannels, sampleRate, timestamp });
    this.framesFed += PACKET_FRAMES;
    await this.input.add(sample).finally(() => sample.close());
  }
}
