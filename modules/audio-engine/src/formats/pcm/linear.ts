import * as binary from '../../../generated/kernels/pcm';
import { kernelFactory } from '../../dsp/kernel';
import { unsupported } from '../refusals';
import type { PackedCodec } from './packedStream';

export interface LinearLayout {
  /** Signed, unsigned or float. */
  kind: 's' | 'u' | 'f';
  sampleBytes: number;
  channels: number;
  bigEndian: boolean;
}

const createKernel = kernelFactory<{
  input: WebAssembly.Global;
  left: WebAssembly.Global;
  right: WebAssembly.Global;
  configure(bytes: number, channels: number, float: boolean, bigEndian: boolean, unsigned: boolean): void;
  unpack(frames: number): void;
}>(binary);

/** Plain integer or float PCM. */
export function linearCodec({ kind, sampleBytes, channels, bigEndian }: LinearLayout): PackedCodec {
  const widths = kind === 'f' ? [4, 8] : [1, 2, 3, 4];
  if (!widths.includes(sampleBytes)) throw unsupported(`a file with ${8 * sampleBytes}-bit samples`);
  const unitBytes = sampleBytes * channels;
  return {
    name: `pcm-${kind}${8 * sampleBytes}`,
    unitBytes,
    unitFrames: 1,
    createDecoder(frames) {
      const { memory, input, left, right, configure, unpack } = createKernel();
      configure(sampleBytes, channels, kind === 'f', bigEndian, kind === 'u');
      return {
        input: new Uint8Array(memory.buffer, input.value, frames * unitBytes),
        output: [left, right].slice(0, channels).map(({ value }) => new Float32Array(memory.buffer, value, frames)),
        decode: unpack,
      };
    },
  };
}
