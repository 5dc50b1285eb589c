import * as binary from '../../../generated/kernels/flac';
import { kernelFactory } from '../../dsp/kernel';
import type { Block } from '../../ports';
import { BitReader } from '../bytes';

const SYNC = 0x7ffc;
const FIRST_JOINT_LAYOUT = 8;

const createKernel = kernelFactory<{
  INPUT_BYTES: WebAssembly.Global;
  input: WebAssembly.Global;
  left: WebAssembly.Global;
  right: WebAssembly.Global;
  position: WebAssembly.Global;
  setInput(bytes: number): void;
  decodeFrame(start: number, body: number, frames: number, layout: number, bits: number): number;
}>(binary);

function readHeader(bits: BitReader): { frames: number; layout: number } {
  if (bits.read(16) >> 1 !== SYNC) throw new RangeError('No FLAC frame starts here.');
  const [sizeCode, rateCode, layout] = [bits.read(4), bits.read(4), bits.read(8) >> 4];
  // The frame's number is coded like a UTF-8 character.
  bits.position += 8 * Math.max(1, Math.clz32(~bits.peek()));
  let frames = sizeCode === 1 ? 192 : sizeCode < 6 ? 144 << sizeCode : 1 << sizeCode;
  if (sizeCode === 6 || sizeCode === 7) frames = bits.read(8 * (sizeCode - 5)) + 1;
  const rateBits = rateCode < 12 ? 0 : rateCode === 12 ? 8 : 16;
  bits.position += rateBits + 8;
  return { frames, layout };
}

export class FlacFrameDecoder {
  private readonly kernel = createKernel();
  private readonly outputs: number[];
  /** Where the file's bytes go. It has room for three of the largest frames. */
  readonly input = new Uint8Array(this.kernel.memory.buffer, this.kernel.input.value, this.kernel.INPUT_BYTES.value);

  constructor(
    channels: number,
    private readonly sampleBits: number,
  ) {
    this.outputs = [this.kernel.left.value, this.kernel.right.value].slice(0, channels);
  }

  /** A reader of the first `bytes` of `input`, for `decode`. */
  start(bytes: number): BitReader {
    this.kernel.setInput(bytes);
    return new BitReader(this.input.subarray(0, bytes));
  }

  /** Reads the frame at the reader's position, and throws if it is not whole. The block lasts until the next call. */
  decode(bits: BitReader): Block {
    const { kernel, outputs } = this;
    const start = bits.position;
    const { frames, layout } = readHeader(bits);
    const channels = layout >= FIRST_JOINT_LAYOUT ? 2 : layout + 1;
    if (channels !== outputs.length) throw new RangeError('Bad FLAC channel layout.');
    const isWhole = kernel.decodeFrame(start, bits.position, frames, layout, this.sampleBits);
    bits.position = kernel.position.value;
    if (!isWhole) throw new RangeError('A FLAC frame is damaged.');
    return outputs.map((at) => new Float32Array(kernel.memory.buffer, at, frames));
  }
}
