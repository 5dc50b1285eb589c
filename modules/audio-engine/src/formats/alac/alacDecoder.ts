import type { Block } from '../../ports';
import type { Piece } from '../audioStream';
import { BitReader, codeAt, viewOf } from '../bytes';
import type { PacketCodec } from '../packets';
import { integrate, restoreSamples } from './predictor';
import { readResiduals, type RiceParameters } from './residuals';

interface AlacConfig extends RiceParameters {
  packetFrames: number;
  bits: number;
  channels: number;
  sampleRate: number;
}

const ELEMENT = { single: 0, pair: 1, end: 7 };
const MOST_PACKET_FRAMES = 65536;

/** Finds the codec's settings in an MP4 sample description, where QuickTime nests them one box deeper. */
function parseAlacConfig(stsd: Uint8Array): AlacConfig {
  const boxStart = codeAt(stsd, 0, 256).indexOf('\0\0\0\x24alac', 16);
  const view = viewOf(stsd.subarray(boxStart + 12));
  const config = {
    packetFrames: view.getUint32(0),
    bits: view.getUint8(5),
    adaptation: view.getUint8(6),
    initialMean: view.getUint8(7),
    largestShift: view.getUint8(8),
    channels: view.getUint8(9),
    sampleRate: view.getUint32(20),
  };
  const isSound = [16, 20, 24, 32].includes(config.bits) && config.largestShift <= 16;
  if (boxStart < 0 || !isSound || config.packetFrames > MOST_PACKET_FRAMES) throw new RangeError('Bad ALAC settings.');
  return config;
}

/** Decodes mono and stereo Apple Lossless, a packet at a time. */
class AlacDecoder {
  private readonly integers: Int32Array[];
  private readonly output: Float32Array[];

  constructor(private readonly config: AlacConfig) {
    this.integers = Array.from({ length: config.channels }, () => new Int32Array(config.packetFrames));
    this.output = this.integers.map(({ length }) => new Float32Array(length));
  }

  /** The block is valid until the next call. */
  decode(packet: Uint8Array): Block {
    const bits = new BitReader(packet);
    let frames = 0;
    for (let channel = 0; channel < this.config.channels;) {
      const element = bits.read(3);
      const count = element === ELEMENT.pair ? 2 : 1;
      if (element > ELEMENT.pair || channel + count > this.config.channels) throw new RangeError('Bad ALAC element.');
      frames = this.readElement(bits, this.integers.slice(channel, (channel += count)));
    }
    // There is no checksum, but damage seldom leaves the end where it should be.
    const endsRight =
      bits.read(3) === ELEMENT.end && packet.subarray(Math.ceil(bits.position / 8)).every((byte) => byte === 0);
    if (!endsRight) throw new RangeError('An ALAC packet does not end with its audio.');

    const scale = 2 ** (1 - this.config.bits);
    return this.integers.map((integers, channel) => {
      const samples = this.output[channel];
      for (let at = 0; at < frames; at++) samples[at] = integers[at] * scale;
      return samples.subarray(0, frames);
    });
  }

  private readElement(bits: BitReader, buffers: Int32Array[]): number {
    bits.position += 4;
    const reserved = bits.read(12);
    const statesLength = bits.read(1);
    const lowBits = 8 * bits.read(2);
    const isPlain = bits.read(1);
    const frames = statesLength ? bits.read(32) >>> 0 : this.config.packetFrames;
    if (reserved !== 0 || frames > this.config.packetFrames || lowBits >= this.config.bits) {
      throw new RangeError('Bad ALAC header.');
    }
    const channels = buffers.map((buffer) => buffer.subarray(0, frames));
    if (isPlain) {
      const spare = 32 - this.config.bits;
      for (let at = 0; at < frames; at++) {
        for (const samples of channels) samples[at] = (bits.read(this.config.bits) << spare) >> spare;
      }
    } else {
      this.readCompressed(bits, channels, lowBits);
    }
    return frames;
  }

  /** The lowest `lowBits` of each sample are stored plainly, ahead of the rest. */
  private readCompressed(bits: BitReader, channels: Int32Array[], lowBits: number): void {
    const mixScale = bits.read(8);
    const mixWeight = (bits.read(8) << 24) >> 24;
    const predictors = channels.map(() => ({
      isDifferenced: bits.read(4) !== 0,
      scale: bits.read(4),
      adaptation: (this.config.adaptation * bits.read(3)) >> 2,
      weights: new Int16Array(bits.read(5)).map(() => bits.read(16)).reverse(),
    }));
    const [first, second] = channels;
    const lowStart = bits.position;
    bits.position += lowBits * first.length * channels.length;

    // The difference of two channels needs one more bit.
    const sampleBits = Math.min(32, this.config.bits - lowBits + channels.length - 1);
    predictors.forEach(({ isDifferenced, scale, adaptation, weights }, channel) => {
      const samples = channels[channel];
      readResiduals(bits, { ...this.config, adaptation }, sampleBits, samples);
      if (isDifferenced) integrate(samples, samples.length, sampleBits);
      restoreSamples(samples, weights, scale, sampleBits);
    });
    if (second && mixWeight !== 0) unmix(first, second, mixWeight, mixScale);

    if (lowBits === 0) return;
    const end = bits.position;
    bits.position = lowStart;
    for (let at = 0; at < first.length; at++) {
      for (const samples of channels) samples[at] = (samples[at] << lowBits) | bits.read(lowBits);
    }
    bits.position = end;
  }
}

/** Turns a weighted sum and a difference back into left and right. */
function unmix(left: Int32Array, right: Int32Array, weight: number, scale: number): void {
  for (let at = 0; at < left.length; at++) {
    const difference = right[at];
    right[at] = left[at] - (Math.imul(difference, weight) >> scale);
    left[at] = right[at] + difference;
  }
}

/** `stsd` is the track's sample description box. */
export function alacCodec(stsd: Uint8Array): PacketCodec {
  const config = parseAlacConfig(stsd);
  const { sampleRate, channels, packetFrames } = config;

  function framesIn(packet: Uint8Array): number {
    const statesLength = (packet[2] & 0x10) !== 0;
    const frames = statesLength ? new BitReader(packet, 23).read(32) >>> 0 : packetFrames;
    return frames <= packetFrames ? frames : 0;
  }

  async function* decode(batches: AsyncIterable<Uint8Array[]>): AsyncIterable<Piece> {
    const decoder = new AlacDecoder(config);
    function soundOf(packet: Uint8Array): Piece {
      try {
        return decoder.decode(packet);
      } catch {
        return { frames: framesIn(packet), isDamage: true };
      }
    }
    for await (const batch of batches) for (const packet of batch) yield soundOf(packet);
  }

  return { codec: 'alac', sampleRate, channels, leadInFrames: 0, framesIn, decode };
}
