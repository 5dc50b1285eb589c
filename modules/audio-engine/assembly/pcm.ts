// Turns interleaved PCM into one float array for each channel.
const MAX_FRAMES = 8192;
/** Loops run in whole vectors, so each buffer has room to overshoot. */
const SLACK = 64;
/** 144 dB over full scale. A float beyond it is damage, and would overflow the meters. */
const LARGEST_SAMPLE: f32 = 16777216;

export const input = memory.data(MAX_FRAMES * 16 + SLACK, 16);
export const left = memory.data(MAX_FRAMES * 4 + SLACK, 16);
export const right = memory.data(MAX_FRAMES * 4 + SLACK, 16);
/** Which input byte goes to each byte of four 32-bit lanes. */
const byteOrder = memory.data(16, 16);

let sampleBytes = 0;
let channels = 0;
let isFloat = false;
let isBigEndian = false;
let signFlip = 0;

export function configure(bytes: i32, channelCount: i32, float: bool, bigEndian: bool, unsigned: bool): void {
  sampleBytes = bytes;
  channels = channelCount;
  isFloat = float;
  isBigEndian = bigEndian;
  signFlip = unsigned ? i32.MIN_VALUE : 0;
  for (let at = 0; at < 16; at++) {
    // A sample fills its lane from the top, and an index of 16 selects zero.
    const fromTop = 3 - (at & 3);
    const source = (at >> 2) * bytes + (bigEndian ? fromTop : bytes - 1 - fromTop);
    store<u8>(byteOrder + at, fromTop < bytes ? source : 16);
  }
}

function doubleAt(from: usize): f32 {
  const bits = load<u64>(from);
  return reinterpret<f64>(isBigEndian ? bswap<u64>(bits) : bits) as f32;
}

function fourSamples(from: usize, order: v128): v128 {
  const lanes =
    sampleBytes === 8
      ? f32x4(doubleAt(from), doubleAt(from + 8), doubleAt(from + 16), doubleAt(from + 24))
      : i8x16.swizzle(v128.load(from), order);
  if (isFloat) return v128.and(lanes, f32x4.le(f32x4.abs(lanes), f32x4.splat(LARGEST_SAMPLE)));
  return f32x4.mul(f32x4.convert_i32x4_s(v128.xor(lanes, i32x4.splat(signFlip))), f32x4.splat(1.0 / 2147483648.0));
}

export function unpack(frames: i32): void {
  const order = v128.load(byteOrder);
  const step = (4 * sampleBytes) as usize;
  const end = (4 * frames) as usize;
  let from = input;
  if (channels === 1) {
    for (let to: usize = 0; to < end; to += 16, from += step)
      v128.store(left + to, inline.always(fourSamples(from, order)));
    return;
  }
  for (let to: usize = 0; to < end; to += 16, from += 2 * step) {
    const first = inline.always(fourSamples(from, order));
    const second = inline.always(fourSamples(from + step, order));
    v128.store(left + to, f32x4.shuffle(first, second, 0, 2, 4, 6));
    v128.store(right + to, f32x4.shuffle(first, second, 1, 3, 5, 7));
  }
}
