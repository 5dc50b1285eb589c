import * as binary from '../../../generated/kernels/flac';
import { kernelFactory } from '../../dsp/kernel';
import type { IndexRange } from '../audioStream';
import { BitReader } from '../bytes';

export interface FlacFormat {
  /** Of every frame but the last; 0 where the stream does not say. */
  blockFrames: number;
  sampleRate: number;
  channels: number;
  sampleBits: number;
}

/** A frame whose checksum is right, with its place among the bytes. */
export interface FlacFrame extends IndexRange {
  /** Of its first sample, as its header says. */
  number: number;
  frames: number;
}

/** A part of the file. The samples are room for its sound, which is lent and comes back. */
export interface FlacWindow {
  format: FlacFormat;
  bytes: Uint8Array;
  isLast: boolean;
  samples: Float32Array<ArrayBuffer>[];
}

export interface DecodedWindow extends Pick<FlacWindow, 'samples'> {
  frames: FlacFrame[];
  /** The next window starts after these. */
  usedBytes: number;
}

/** The largest frame: 65,536 stereo samples of 33 bits, stored plainly. The kernel has room for as much. */
export const LARGEST_WINDOW_BYTES = 544 * 1024;
const SYNC = 0x7ffc;
const FIRST_JOINT_LAYOUT = 8;
/** By a header's codes. For 0, and for a rate past the list, the stream's own is taken. */
const RATES = [0, 88200, 176400, 192000, 8000, 16000, 22050, 24000, 32000, 44100, 48000, 96000];
const SAMPLE_BITS = [0, 8, 12, 0, 16, 20, 24, 32];
const LARGEST_HEADER_BYTES = 16;

const createKernel = kernelFactory<{
  input: WebAssembly.Global;
  left: WebAssembly.Global;
  right: WebAssembly.Global;
  position: WebAssembly.Global;
  setInput(bytes: number): void;
  decodeFrame(start: number, body: number, frames: number, layout: number, bits: number): number;
}>(binary);
/** It carries nothing over from window to window. */
let shared: ReturnType<typeof createKernel> | undefined;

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
  return { number: countsSamples ? number : number * (format.blockFrames || frames), frames, layout };
}

/** Every whole frame for which there is room, whatever lies between them. */
export function decodeWindow({ format, bytes, isLast, samples }: FlacWindow): DecodedWindow {
  const { memory, input, left, right, position, setInput, decodeFrame } = (shared ??= createKernel());
  new Uint8Array(memory.buffer, input.value).set(bytes);
  setInput(bytes.length);
  const frames: FlacFrame[] = [];
  let filled = 0;
  let at = 0;
  while ((at = bytes.indexOf(0xff, at)) >= 0) {
    const mayGoOn = !isLast && bytes.length - at < LARGEST_WINDOW_BYTES;
    if (mayGoOn && at + LARGEST_HEADER_BYTES > bytes.length) break;
    const bits = new BitReader(bytes, 8 * at);
    const header = readHeader(bits, format);
    if (header && filled + header.frames > samples[0].length) break;
    if (header && decodeFrame(8 * at, bits.position, header.frames, header.layout, format.sampleBits)) {
      samples.forEach((channel, side) =>
        channel.set(new Float32Array(memory.buffer, [left, right][side].value, header.frames), filled),
      );
      filled += header.frames;
      frames.push({ start: at, end: (at = position.value / 8), number: header.number, frames: header.frames });
    } else if (header && mayGoOn && position.value >= 8 * bytes.length) break;
    else at++;
  }
  return { frames, usedBytes: at < 0 ? bytes.length : at, samples };
}
