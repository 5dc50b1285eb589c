// The loops of analysis/tone/texture.ts. A signal has a value for each band in the latest frame.

const BYTES = 4 * 56;
/** A signal has room to be read an octave further up. */
const ROOM = BYTES + 32;
/** Against its frame's level. A band that is any fainter is empty. */
const LEAST_AMPLITUDE: f32 = 1e-4;
/** About a short note. */
export const SLOW_FRAMES = 8;
const MOST_PRODUCTS = 48;
export const SUMS = (MOST_PRODUCTS * BYTES) / 4;

export const powers: usize = memory.data(ROOM, 16);
/** It comes in as a share of power, and becomes one of amplitude. */
export const flatness: usize = memory.data(ROOM, 16);
/** The latest frames, newest first. */
export const amplitudes: usize = memory.data((SLOW_FRAMES + 1) * BYTES, 16);

export const ones: usize = memory.data(ROOM, 16);
/** The amplitude against the frame's level, its root, and one over that. */
export const size: usize = memory.data(ROOM, 16);
export const root: usize = memory.data(ROOM, 16);
export const faintness: usize = memory.data(ROOM, 16);
/** The root of what lies between the band's partials. */
export const bed: usize = memory.data(ROOM, 16);
/** The second difference of `size`, in which held notes drop out, and the rise of `root`. */
export const bend: usize = memory.data(ROOM, 16);
export const rise: usize = memory.data(ROOM, 16);
/** Differences over sums: within a frame's length, the same where it rises, and within a note's. */
export const change: usize = memory.data(ROOM, 16);
export const growth: usize = memory.data(ROOM, 16);
export const drift: usize = memory.data(ROOM, 16);
/** The same in all bands: the mean change, and how far the frame is a hit, a hit in the highs, or a tail. */
export const allChange: usize = memory.data(ROOM, 16);
export const hit: usize = memory.data(ROOM, 16);
export const highHit: usize = memory.data(ROOM, 16);
export const tail: usize = memory.data(ROOM, 16);

export const sums: usize = memory.data(4 * SUMS, 16);
const factors: usize = memory.data(8 * MOST_PRODUCTS, 16);
let products = 0;

/** Has the product of two signals added up, and gives where in `sums`. */
export function watch(a: usize, b: usize): i32 {
  store<usize>(factors + 8 * products, a);
  store<usize>(factors + 8 * products, b, 4);
  return (BYTES * products++) / 4;
}

/** Gives the geometric mean of those bands' amplitudes, which an equalizer moves alike in every frame. */
export function takeFrame(from: i32, to: i32): f64 {
  memory.copy(amplitudes + BYTES, amplitudes, SLOW_FRAMES * BYTES);
  for (let at = 0; at < BYTES; at += 16) {
    v128.store(amplitudes + at, f32x4.sqrt(f32x4.pmax(f32x4.splat(0), v128.load(powers + at))));
  }
  let product: f64 = 1;
  for (let band = from; band < to; band++) product *= load<f32>(amplitudes + 4 * band);
  return Math.pow(product, 1 / ((to - from) as f64));
}

function contrast(a: v128, b: v128): v128 {
  return f32x4.div(f32x4.sub(a, b), f32x4.add(a, b));
}

function sizeAt(at: usize, framesAgo: i32, scale: v128): v128 {
  return f32x4.add(f32x4.mul(scale, v128.load(amplitudes + framesAgo * BYTES + at)), f32x4.splat(LEAST_AMPLITUDE));
}

function meanOf(signal: usize, from: i32, to: i32): f32 {
  let total: f32 = 0;
  for (let band = from; band < to; band++) total += load<f32>(signal + 4 * band);
  return total / ((to - from) as f32);
}

function fill(signal: usize, value: f32): void {
  for (let at = 0; at < BYTES; at += 16) v128.store(signal + at, f32x4.splat(value));
}

export function readSignals(level: f32, from: i32, to: i32, highFrom: i32, highTo: i32): void {
  const scale = f32x4.splat(1 / level);
  const zero = f32x4.splat(0);
  for (let at = 0; at < BYTES; at += 16) {
    const now = inline.always(sizeAt(at, 0, scale));
    const last = inline.always(sizeAt(at, 1, scale));
    const before = inline.always(sizeAt(at, 2, scale));
    const rooted = f32x4.sqrt(now);
    const flat = f32x4.sqrt(v128.load(flatness + at));
    const step = inline.always(contrast(now, before));
    v128.store(size + at, now);
    v128.store(root + at, rooted);
    v128.store(faintness + at, f32x4.div(f32x4.splat(1), rooted));
    v128.store(flatness + at, flat);
    v128.store(bed + at, f32x4.sqrt(f32x4.mul(now, flat)));
    v128.store(bend + at, f32x4.abs(f32x4.sub(f32x4.sub(now, last), f32x4.sub(last, before))));
    v128.store(rise + at, f32x4.pmax(zero, f32x4.sub(rooted, f32x4.sqrt(before))));
    v128.store(change + at, step);
    v128.store(growth + at, f32x4.pmax(zero, step));
    v128.store(drift + at, f32x4.abs(inline.always(contrast(now, sizeAt(at, SLOW_FRAMES, scale)))));
  }
  const changed = meanOf(change, from, to);
  const grown = meanOf(growth, from, to);
  const grownHigh = meanOf(growth, highFrom, highTo);
  fill(ones, 1);
  fill(allChange, changed);
  fill(hit, grown * grown * grown);
  fill(highHit, grownHigh * grownHigh * grownHigh);
  fill(tail, changed < 0 ? changed * changed : 0);
}

export function addProducts(weight: f32): void {
  for (let product = 0; product < products; product++) {
    const a = load<usize>(factors + 8 * product);
    const b = load<usize>(factors + 8 * product, 4);
    for (let at = 0, to = sums + BYTES * product; at < BYTES; at += 16, to += 16) {
      const both = f32x4.mul(v128.load(a + at), v128.load(b + at));
      v128.store(to, f32x4.add(v128.load(to), f32x4.mul(f32x4.splat(weight), both)));
    }
  }
}
