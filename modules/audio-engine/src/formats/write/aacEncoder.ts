import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AdtsOutputFormat, AudioSample, AudioSampleSource, NullTarget, Output } from 'mediabunny';

import { EngineError } from '../../model/errors';
import { AAC_BIT_RATE } from '../../model/export';

export const PACKET_FRAMES = 1024;
/** The library copies what it holds back for every packet, so it is fed in small pieces. */
const PIECE_FRAMES = 8 * PACKET_FRAMES;
const HEALTH_CHECK_MS = 500;

/** One libavcodec encoder, on a worker thread of its own until `close`. */
export class AacEncoder {
  private readonly output = new Output({ format: new AdtsOutputFormat(), target: new NullTarget() });
  private readonly input: AudioSampleSource;
  private readonly started: Promise<void>;
  private packets: Uint8Array[] = [];
  private onPacket = (): void => {};
  private framesFed = 0;

  constructor(
    private readonly sampleRate: number,
    private readonly channels: number,
  ) {
    registerAacEncoder();
    this.input = new AudioSampleSource({
      codec: 'aac',
      bitrate: AAC_BIT_RATE,
      onEncodedPacket: ({ data }) => {
        this.packets.push(data);
        this.onPacket();
      },
    });
    this.output.addAudioTrack(this.input);
    this.started = this.output.start();
  }

  /**
   * Takes a whole number of packets' worth of interleaved samples, one call at a time. The encoder looks one packet
   * ahead, so it gives one packet fewer than that. Packet n decodes to the samples fed as n - 1.
   */
  async encode(samples: Float32Array): Promise<Uint8Array[]> {
    const count = samples.length / this.channels / PACKET_FRAMES - 1;
    const leftOver = this.framesFed > 0 ? 1 : 0;
    try {
      await this.started;
      for (let at = 0; at < samples.length; at += PIECE_FRAMES * this.channels) {
        await this.feed(samples.subarray(at, at + PIECE_FRAMES * this.channels));
      }
      while (this.packets.length < leftOver + count) {
        await this.nextPacket();
        // The library reports a dead worker only when it is next fed.
        await this.feed(new Float32Array(0));
      }
    } catch (cause) {
      throw new EngineError('write-failed', 'The M4A encoder stopped. Try again, or choose WAV.', { cause });
    }
    return this.packets.splice(0).slice(leftOver);
  }

  close(): Promise<void> {
    return this.output.cancel();
  }

  private async feed(data: Float32Array): Promise<void> {
    const { sampleRate, channels: numberOfChannels } = this;
    const timestamp = this.framesFed / sampleRate;
    const sample = new AudioSample({ data, format: 'f32', numberOfChannels, sampleRate, timestamp });
    this.framesFed += sample.numberOfFrames;
    await this.input.add(sample).finally(() => sample.close());
  }

  private nextPacket(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, HEALTH_CHECK_MS);
      this.onPacket = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }
}
