import { MAX_BLOCK_FRAMES, type Block } from '../../ports';
import type { IndexRange, SoundStream } from '../audioStream';
import type { ByteReader } from '../byteReader';
import { joinBytes } from '../bytes';
import type { PacketCodec } from '../packets';
import { partOf } from '../pieces';

/** A codec whose audio is a row of equal units: one frame of PCM, or one block of ADPCM. */
export interface PackedCodec {
  name: string;
  unitBytes: number;
  unitFrames: number;
  /** The frames in a last unit that is only this long, where the codec can decode one. */
  partialFrames?(bytes: number): number;
  /** Starts a run that decodes up to `units` at a time. */
  createDecoder(units: number): PackedDecoder;
}

export interface PackedDecoder {
  input: Uint8Array;
  output: Float32Array[];
  /** Decodes this many units from `input` to `output`. */
  decode(units: number): void;
}

interface PackedStream extends Pick<SoundStream, 'codec' | 'frames' | 'audioBytes' | 'isEstimate'> {
  decode(from: number): AsyncIterable<Block>;
}

/** The audio in a range of the file's bytes. */
export function packedStream(reader: ByteReader, { start, end }: IndexRange, codec: PackedCodec): PackedStream {
  const { unitBytes, unitFrames } = codec;
  const audioBytes = Math.max(0, end - start);
  const frames = Math.floor(audioBytes / unitBytes) * unitFrames + (codec.partialFrames?.(audioBytes % unitBytes) ?? 0);

  async function* decode(from: number): AsyncIterable<Block> {
    const mostUnits = Math.max(1, Math.floor(MAX_BLOCK_FRAMES / unitFrames));
    const decoder = codec.createDecoder(mostUnits);
    for (let unit = Math.floor(from / unitFrames); unit * unitFrames < frames; unit += mostUnits) {
      const count = Math.min(mostUnits * unitFrames, frames - unit * unitFrames);
      const units = Math.ceil(count / unitFrames);
      await reader.stream(start + unit * unitBytes, decoder.input.subarray(0, units * unitBytes));
      decoder.decode(units);
      yield partOf(decoder.output, Math.max(0, from - unit * unitFrames), count);
    }
  }

  return { codec: codec.name, frames, audioBytes, isEstimate: false, decode };
}

/** PCM that comes in packets, as in an MP4 file. */
export function pcmPacketCodec(pcm: PackedCodec, sampleRate: number, channels: number): PacketCodec {
  const framesIn = ({ length }: Uint8Array): number => Math.floor(length / pcm.unitBytes);
  async function* decode(batches: AsyncIterable<Uint8Array[]>): AsyncIterable<Block> {
    const { input, output, decode: unpack } = pcm.createDecoder(MAX_BLOCK_FRAMES);
    for await (const batch of batches) {
      const bytes = joinBytes(batch);
      for (let at = 0; at < bytes.length; at += input.length) {
        const part = bytes.subarray(at, at + input.length);
        input.set(part);
        unpack(framesIn(part));
        yield partOf(output, 0, framesIn(part));
      }
    }
  }
  return { codec: pcm.name, sampleRate, channels, leadInFrames: 0, framesIn, decode };
}

/** Buffers for a decoder that is written in TypeScript. */
export function packedBuffers(codec: PackedCodec, channels: number, units: number): Omit<PackedDecoder, 'decode'> {
  return {
    input: new Uint8Array(units * codec.unitBytes),
    output: Array.from({ length: channels }, () => new Float32Array(units * codec.unitFrames)),
  };
}
