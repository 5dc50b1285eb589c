import { MAX_BLOCK_FRAMES, type Block } from '../../ports';
import type { AudioStream, IndexRange } from '../audioStream';
import type { ByteReader } from '../byteReader';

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

type PackedStream = Pick<AudioStream, 'codec' | 'frames' | 'audioBytes' | 'cutShort' | 'isEstimate' | 'decode'>;

/** The audio in `range`, which reaches past the end of a file that is cut short. */
export function packedStream(reader: ByteReader, { start, end }: IndexRange, codec: PackedCodec): PackedStream {
  const { unitBytes, unitFrames } = codec;
  const audioBytes = Math.max(0, Math.min(end, reader.size) - start);
  const frames = Math.floor(audioBytes / unitBytes) * unitFrames + (codec.partialFrames?.(audioBytes % unitBytes) ?? 0);

  async function* decode(): AsyncIterable<Block> {
    const mostUnits = Math.max(1, Math.floor(MAX_BLOCK_FRAMES / unitFrames));
    const decoder = codec.createDecoder(mostUnits);
    for (let unit = 0; unit * unitFrames < frames; unit += mostUnits) {
      const count = Math.min(mostUnits * unitFrames, frames - unit * unitFrames);
      const units = Math.ceil(count / unitFrames);
      await reader.stream(start + unit * unitBytes, decoder.input.subarray(0, units * unitBytes));
      decoder.decode(units);
      yield decoder.output.map((samples) => samples.subarray(0, count));
    }
  }

  return { codec: codec.name, frames, audioBytes, cutShort: end > reader.size, isEstimate: false, decode };
}

/** Buffers for a decoder that is written in TypeScript. */
export function packedBuffers(codec: PackedCodec, channels: number, units: number): Omit<PackedDecoder, 'decode'> {
  return {
    input: new Uint8Array(units * codec.unitBytes),
    output: Array.from({ length: channels }, () => new Float32Array(units * codec.unitFrames)),
  };
}
