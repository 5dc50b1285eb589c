// Float samples to little-endian PCM, four at a time. Loops run past `count` into spare room.

const MAX_FRAMES: i32 = 8192;
const PLANE_BYTES: i32 = (MAX_FRAMES + 4) * 4;

export const LEFT: usize = memory.data(PLANE_BYTES, 16);
export const RIGHT: usize = memory.data(PLANE_BYTES, 16);
export const PACKED: usize = memory.data(2 * PLANE_BYTES, 16);
const INTERLEAVED: usize = memory.data(2 * PLANE_BYTES, 16);
const DITHER: usize = memory.data(2 * PLANE_BYTES, 16);
/** 2³² over the golden ratio. */
const GOLDEN: i32 = 0x9e3779b1;

/** Half a 24-bit step. Anything smaller is silence, or a filter's tail on its way there. */
const SILENCE: f32 = 1.0 / 16777216.0;

let samplesDithered: i32 = 0;

function interleave(frames: i32, channels: i32): usize {
  if (channels === 1) return LEFT;
  for (let at: usize = 0; at < (frames as usize) * 4; at += 16) {
    const left = v128.load(LEFT + at);
    const right = v128.load(RIGHT + at);
    v128.store(INTERLEAVED + 2 * at, v128.shuffle<f32>(left, right, 0, 4, 1, 5));
    v128.store(INTERLEAVED + 2 * at, v128.shuffle<f32>(left, right, 2, 6, 3, 7), 16);
  }
  return INTERLEAVED;
}

/** Triangular noise of ±1 step, hashed from each sample's place in the file so that block sizes do not matter. */
function makeDither(count: i32): void {
  let places = i32x4.mul(i32x4.add(i32x4.splat(samplesDithered), i32x4(1, 2, 3, 4)), i32x4.splat(GOLDEN));
  for (let at = 0; at < 4 * count; at += 16) {
    let bits = i32x4.mul(v128.xor(places, i32x4.shr_u(places, 16)), i32x4.splat(0x85ebca6b));
    bits = i32x4.mul(v128.xor(bits, i32x4.shr_u(bits, 13)), i32x4.splat(0xc2b2ae35));
    const high = i32x4.shr_u(bits, 16);
    const difference = i32x4.sub(high, v128.and(v128.xor(bits, high), i32x4.splat(0xffff)));
    v128.store(DITHER + at, f32x4.mul(f32x4.convert_i32x4_s(difference), f32x4.splat(1.0 / 65536.0)));
    places = i32x4.add(places, i32x4.splat(4 * GOLDEN));
  }
  samplesDithered += count;
}

function quantize(steps: v128, fullScale: f32): v128 {
  const held = f32x4.pmin(f32x4.pmax(steps, f32x4.splat(-fullScale)), f32x4.splat(fullScale - 1));
  return i32x4.trunc_sat_f32x4_s(f32x4.nearest(held));
}

export function pack16(frames: i32, channels: i32): void {
  const input = interleave(frames, channels);
  const count = frames * channels;
  makeDither(count);
  for (let at = 0; at < count; at += 4) {
    const samples = v128.load(input + at * 4);
    const noise = v128.load(DITHER + at * 4);
    const isSound = f32x4.ge(f32x4.abs(samples), f32x4.splat(SILENCE));
    const steps = f32x4.add(f32x4.mul(samples, f32x4.splat(32768)), v128.and(noise, isSound));
    const words = quantize(steps, 32768);
    v128.store64_lane(PACKED + at * 2, i16x8.narrow_i32x4_s(words, words), 0);
  }
}

export function pack24(frames: i32, channels: i32): void {
  const input = interleave(frames, channels);
  for (let at = 0; at < frames * channels; at += 4) {
    const words = quantize(f32x4.mul(v128.load(input + at * 4), f32x4.splat(8388608)), 8388608);
    v128.store(PACKED + at * 3, i8x16.shuffle(words, words, 0, 1, 2, 4, 5, 6, 8, 9, 10, 12, 13, 14, 0, 0, 0, 0));
  }
}
