import * as binary from '../../../generated/kernels/flac';
import { kernelFactory } from '../../dsp/kernel';
import type { Block } from '../../ports';
import type { IndexRange } from '../audioStream';
import type { ByteReader } from '../byteReader';
import { BitReader } from '../bytes';

export interface FlacFormat {
  /** Of every frame but the last, unless the frames count samples. */
  blockFrames: number;
  sampleRate: number;
  channels: number;
  sampleBits: number;
}

/** A frame whose checksum is right, with its place in the file. The block lasts until the next frame is asked for. */
interface FlacFrame extends IndexRange {
  /** Of its first sample, as its header says. */
  number: number;
  block: Block;
}

const SYNC = 0x7ffc;
const FIRST_JOINT_LAYOUT = 8;
/** By a header's codes. For 0, and for a rate past the list, the stream's own is taken. */
const RATES = [0, 88200, 176400, 192000, 8000, 16000, 22050, 24000, 32000, 44100, 48000, 96000];
const SAMPLE_BITS = [0, 8, 12, 0, 16, 20, 24, 32];
const LARGEST_HEADER_BYTES = 16;
/** Reading starts small, since it may be a look for one frame. */
const FIRST_WINDOW_BYTES = 32 * 1024;

const createKernel = kernelFactory<{
  INPUT_BYTES: WebAssembly.Global;
  input: WebAssembly.Global;
  left: WebAssembly.Global;
  right: WebAssembly.Global;
  position: WebAssembly.Global;
  setInput(bytes: number): void;
  decodeFrame(start: number, body: number, frames: number, layout: number, bits: number): number;
}>(binary);

/** The header at the reader's position, if it is one of this stream's. */
function readHeader(bits: BitReader, format: FlacFormat): { number: number; frames: number; layout: number } | null {
  if (bits.read(15) !== SYNC) return null;
  const [countsSamples, sizeCode, rateCode, layout, bitsCode] = [1, 4, 4, 4, 3, 1].map((count) => bits.read(count));
  const channels = layout >= FIRST_JOINT_LAYOUT ? 2 : layout + 1;
  const agrees = (stated: number, own: number): boolean => !stated || stated === own;
  if (channels !== format.channels || !agrees(RATES[rateCode], format.sampleRate)) return null;
  if (!agrees(SAMPLE_BITS[bitsCode], format.sampleBits)) return null;

  // The number is coded like a UTF-8 character.
  const ones = Math.min(7, Math.clz32(~bits.peek()));
  let number = bits.read(8) & (0x7f >> ones);
  for (let byte = 1; byte < ones; byte++) number = 64 * number + (bits.read(8) & 63);
  let frames = sizeCode === 1 ? 192 : sizeCode < 6 ? 144 << sizeCode : 1 << sizeCode;
  if (sizeCode === 6 || sizeCode === 7) frames = bits.read(8 * (sizeCode - 5)) + 1;
  const rateBits = rateCode < 12 ? 0 : rateCode === 12 ? 8 : 16;
  bits.position += rateBits + 8;
  return { number: countsSamples ? number : number * format.blockFrames, frames, layout };
}

export class FlacFrameDecoder {
  private readonly kernel = createKernel();
  /** Where the file's bytes go. It has room for the largest frame. */
  private readonly input = new Uint8Array(this.kernel.memory.buffer, this.kernel.input.value, this.kernel.INPUT_BYTES.value);

  constructor(
    private readonly reader: ByteReader,
    private readonly format: FlacFormat,
  ) {}

  /** Every whole frame in a range of bytes, whatever lies between them. */
  async *framesIn({ start, end }: IndexRange): AsyncGenerator<FlacFrame, undefined> {
    const { kernel, input, format } = this;
    const outputs = [kernel.left.value, kernel.right.value].slice(0, format.channels);
    for (let offset = start, size = FIRST_WINDOW_BYTES; offset < end; size = Math.min(2 * size, input.length)) {
      const window = await this.reader.stream(offset, input.subarray(0, Math.min(size, end - offset)));
      kernel.setInput(window.length);
      let at = 0;
      while ((at = window.indexOf(0xff, at)) >= 0) {
        const mayGoOn = offset + window.length < end && window.length - at < input.length;
        if (mayGoOn && at + LARGEST_HEADER_BYTES > window.length) break;
        const bits = new BitReader(window, 8 * at);
        const header = readHeader(bits, format);
        if (header && kernel.decodeFrame(8 * at, bits.position, header.frames, header.layout, format.sampleBits)) {
          const block = outputs.map((address) => new Float32Array(kernel.memory.buffer, address, header.frames));
          yield { start: offset + at, end: offset + (at = kernel.position.value / 8), number: header.number, block };
        } else if (header && mayGoOn && kernel.position.value >= 8 * window.length) break;
        else at++;
      }
      offset += at < 0 ? window.length : at;
    }
  }
}
