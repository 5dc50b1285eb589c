import type { Block } from '../../ports';
import type { BitReader } from '../bytes';
import { readSubframe } from './subframe';

const SYNC = 0x7ffc;
const MOST_FRAMES = 65536;
const STEREO = { leftSide: 8, sideRight: 9, midSide: 10 };

const CRC_TABLE = new Uint16Array(256).map((_, byte) => {
  let crc = byte << 8;
  for (let bit = 0; bit < 8; bit++) crc = (crc << 1) ^ (crc & 0x8000 ? 0x8005 : 0);
  return crc;
});

/** Zero over a whole frame, which ends in its own checksum. */
function crc16(bytes: Uint8Array): number {
  let crc = 0;
  for (let at = 0; at < bytes.length; at++) crc = ((crc << 8) & 0xffff) ^ CRC_TABLE[(crc >> 8) ^ bytes[at]];
  return crc;
}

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

function undoStereo(layout: number, left: Float64Array, right: Float64Array): void {
  for (let at = 0; at < left.length; at++) {
    if (layout === STEREO.leftSide) right[at] = left[at] - right[at];
    else if (layout === STEREO.sideRight) left[at] += right[at];
    else right[at] = (left[at] += Math.ceil(right[at] / 2)) - right[at];
  }
}

export class FlacFrameDecoder {
  private readonly integers: Float64Array[];
  private readonly output: Float32Array[];

  constructor(
    channels: number,
    private readonly sampleBits: number,
  ) {
    this.integers = Array.from({ length: channels }, () => new Float64Array(MOST_FRAMES));
    this.output = this.integers.map(() => new Float32Array(MOST_FRAMES));
  }

  /** Reads the frame at the reader's position, and throws if it is not whole. The block lasts until the next call. */
  decode(bits: BitReader): Block {
    const start = bits.position / 8;
    const { frames, layout } = readHeader(bits);
    const isJoint = layout >= STEREO.leftSide;
    if ((isJoint ? 2 : layout + 1) !== this.integers.length) throw new RangeError('Bad FLAC channel layout.');
    const sideChannel = !isJoint ? -1 : layout === STEREO.sideRight ? 0 : 1;
    const channels = this.integers.map((buffer) => buffer.subarray(0, frames));
    channels.forEach((samples, channel) =>
      readSubframe(bits, this.sampleBits + Number(channel === sideChannel), samples),
    );
    bits.position = 8 * Math.ceil(bits.position / 8) + 16;
    if (bits.remaining < 0 || crc16(bits.bytes.subarray(start, bits.position / 8)) !== 0) {
      throw new RangeError('A FLAC frame fails its checksum.');
    }
    if (isJoint) undoStereo(layout, channels[0], channels[1]);

    const scale = 2 ** (1 - this.sampleBits);
    return channels.map((integers, channel) => {
      const samples = this.output[channel].subarray(0, frames);
      for (let at = 0; at < frames; at++) samples[at] = integers[at] * scale;
      return samples;
    });
  }
}
