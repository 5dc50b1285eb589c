// One short slice of two channels: its sums and extremes, its flat tops, and a low-rate copy for the bass.
import { highestLane, laneSum } from './shared/lanes';

const CAPACITY = 8192;
const MAX_TAPS = 1024;
const CHANNEL_BYTES = (MAX_TAPS + CAPACITY + 16) * 4;

const histories: usize = memory.data(2 * CHANNEL_BYTES, 16);
export const left: usize = histories + MAX_TAPS * 4;
export const right: usize = left + CHANNEL_BYTES;
/** For left, then right: highest sample, lowest sample, sum, sum of squares. Then the sum of left times right. */
export const figures: usize = memory.data(9 * 4, 16);
export const lowLeft: usize = memory.data(CAPACITY * 4, 16);
export const lowRight: usize = memory.data(CAPACITY * 4, 16);

const taps: usize = memory.data(MAX_TAPS * 4, 16);
let factor = 1;
let nextOutput = 0;

/** A Hann kernel four outputs long has a null at each frequency that would fold onto the bass. */
export function configure(decimation: i32): void {
  factor = decimation;
  for (let tap = 0; tap < 4 * factor; tap++) {
    store<f32>(
      taps + tap * 4,
      (Math.pow(Math.sin((Math.PI * ((tap as f64) + 0.5)) / (4 * factor)), 2) / (2 * factor)) as f32,
    );
  }
}

function storeFigures(at: usize, highest: v128, lowest: v128, sum: v128, squares: v128): void {
  store<f32>(at, highestLane(highest), 0);
  store<f32>(at, -highestLane(f32x4.neg(lowest)), 4);
  store<f32>(at, laneSum(sum), 8);
  store<f32>(at, laneSum(squares), 12);
}

/** The extremes include zero. */
export function measure(frames: i32): void {
  const zero = f32x4.splat(0);
  v128.store(left + frames * 4, zero);
  v128.store(right + frames * 4, zero);
  let leftHighest = zero;
  let leftLowest = zero;
  let leftSum = zero;
  let leftSquares = zero;
  let rightHighest = zero;
  let rightLowest = zero;
  let rightSum = zero;
  let rightSquares = zero;
  let products = zero;
  for (let at = left, end = left + frames * 4; at < end; at += 16) {
    const l = v128.load(at);
    const r = v128.load(at, CHANNEL_BYTES);
    leftHighest = f32x4.pmax(leftHighest, l);
    leftLowest = f32x4.pmin(leftLowest, l);
    leftSum = f32x4.add(leftSum, l);
    leftSquares = f32x4.add(leftSquares, f32x4.mul(l, l));
    rightHighest = f32x4.pmax(rightHighest, r);
    rightLowest = f32x4.pmin(rightLowest, r);
    rightSum = f32x4.add(rightSum, r);
    rightSquares = f32x4.add(rightSquares, f32x4.mul(r, r));
    products = f32x4.add(products, f32x4.mul(l, r));
  }
  storeFigures(figures, leftHighest, leftLowest, leftSum, leftSquares);
  storeFigures(figures + 16, rightHighest, rightLowest, rightSum, rightSquares);
  store<f32>(figures, laneSum(products), 32);
}

/** Appends to the `count` frames in `lowLeft` and `lowRight`, and gives how many they now hold. */
export function decimate(frames: i32, count: i32): i32 {
  const span: usize = factor * 16;
  for (; nextOutput <= frames; nextOutput += factor, count++) {
    const first = left + nextOutput * 4 - span;
    let l = f32x4.splat(0);
    let r = l;
    for (let at: usize = 0; at < span; at += 16) {
      const weight = v128.load(taps + at);
      l = f32x4.add(l, f32x4.mul(weight, v128.load(first + at)));
      r = f32x4.add(r, f32x4.mul(weight, v128.load(first + at, CHANNEL_BYTES)));
    }
    store<f32>(lowLeft + count * 4, laneSum(l));
    store<f32>(lowRight + count * 4, laneSum(r));
  }
  nextOutput -= frames;
  memory.copy(left - span, left - span + frames * 4, span);
  memory.copy(right - span, right - span + frames * 4, span);
  return count;
}

/** Wide enough for 16-bit dither on a flat top. */
const FLAT_TOLERANCE: f32 = 7e-5;
const FLAT_SHARE: f32 = 0.001;
/** Of the flat tops that the last `flatSamples` found: the longest, and the lowest of their middle samples. */
export let longestFlat = 0;
export let lowestFlat: f32 = 0;

/** Whether the wave meets a flat top at a corner, on the side that `step` leads to from its `end`. */
function isCorner(end: usize, step: isize, sign: f32, top: f32, leastDrop: f32): bool {
  const near = sign * load<f32>(end + step);
  const far = sign * load<f32>(end + 2 * step);
  // A square wave or a held sample jumps to another flat level instead of sloping away.
  return top - far > leastDrop && abs(near - far) > leastDrop / 8;
}

/**
 * Counts the samples in flat tops at `extreme`, the highest or lowest sample of the channel at `first`. A flat top
 * is three or more samples at that level, with corners far sharper than a rounded crest of its width has.
 */
export function flatSamples(first: usize, frames: i32, extreme: f32): i32 {
  const sign = copysign<f32>(1, extreme);
  const top = abs(extreme);
  const tolerance = max(FLAT_TOLERANCE, top * FLAT_SHARE);
  const floor = top - tolerance;
  const end = first + (frames - 2) * 4;
  const signs = f32x4.splat(sign);
  const floors = f32x4.splat(floor);
  let total = 0;
  longestFlat = 0;
  lowestFlat = top;
  for (let at = first + 8; at < end;) {
    const first8 = f32x4.pmax(f32x4.mul(v128.load(at, 0), signs), f32x4.mul(v128.load(at, 16), signs));
    const next8 = f32x4.pmax(f32x4.mul(v128.load(at, 32), signs), f32x4.mul(v128.load(at, 48), signs));
    if (!v128.any_true(f32x4.ge(f32x4.pmax(first8, next8), floors))) {
      at += 64;
      continue;
    }
    const hits = i32x4.bitmask(f32x4.ge(f32x4.mul(v128.load(at), signs), floors));
    if (hits === 0) {
      at += 16;
      continue;
    }
    at += ctz(hits) * 4;
    const start = at;
    while (at < end && sign * load<f32>(at) >= floor) at += 4;
    const length = ((at - start) as i32) >> 2;
    if (length < 3) continue;
    const reach = ((length + 5) as f32) / ((length - 1) as f32);
    const leastDrop = tolerance * reach * reach * 3;
    if (isCorner(start, -4, sign, top, leastDrop) && isCorner(at - 4, 4, sign, top, leastDrop)) {
      total += length;
      longestFlat = max(longestFlat, length);
      lowestFlat = min(lowestFlat, sign * load<f32>(start + 4 * (length >> 1)));
    }
  }
  return total;
}
