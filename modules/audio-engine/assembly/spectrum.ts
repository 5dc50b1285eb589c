// Band powers of two channels from one complex FFT, with left as the real part and right as the imaginary.
// Window, transform and band sums share one memory, so only a few numbers per frame cross to JavaScript.
import { BUFFER_BYTES, configureFft, fft, HALF, MAX_SIZE } from './shared/fft';
import { laneSum } from './shared/lanes';

const MAX_BANDS = 64;
const LEAST_POWER: f32 = 1e-30;

export const left: usize = memory.data(BUFFER_BYTES, 16);
export const right: usize = left + HALF;
/** Band edges in bins, as f32, rising. Bin k spans k to k + 1, with its frequency in the middle. */
export const edges: usize = memory.data((MAX_BANDS + 1) * 4, 16);
/** Per band: the two channels' mean squares added. */
export const powers: usize = memory.data(MAX_BANDS * 4, 16);
/** Per band: its cross power or its flatness, whichever `transform` was asked for. */
export const beside: usize = memory.data(MAX_BANDS * 4, 16);

const window: usize = memory.data(MAX_SIZE * 4, 16);
const bufferA: usize = memory.data(BUFFER_BYTES, 16);
const bufferB: usize = memory.data(BUFFER_BYTES, 16);
let bytes: usize = 0;
let bandCount = 0;

/** `size` is a power of two from 64 to MAX_SIZE. */
export function configure(size: i32, bands: i32): void {
  configureFft(size);
  bytes = size * 4;
  bandCount = bands;
  const scale = Math.sqrt(8.0 / 3) / size;
  for (let at = 0; at < size; at++) {
    store<f32>(window + at * 4, (scale * Math.pow(Math.sin((Math.PI * ((at as f64) + 0.5)) / size), 2)) as f32);
  }
}

function reversed(at: usize): v128 {
  const lanes = v128.load(at);
  return v128.shuffle<f32>(lanes, lanes, 3, 2, 1, 0);
}

/** Pairs each bin with its mirror image: powers go to the real half of `to`, cross powers to the other. */
function binPowers(from: usize, to: usize): void {
  store<f32>(from + bytes, load<f32>(from));
  store<f32>(from + bytes, load<f32>(from, HALF), HALF);
  for (let at: usize = 0; at <= bytes >> 1; at += 16) {
    const re = v128.load(from + at);
    const im = v128.load(from + at, HALF);
    const mirrorRe = reversed(from + bytes - at - 12);
    const mirrorIm = reversed(from + bytes - at - 12 + HALF);
    const own = f32x4.add(f32x4.mul(re, re), f32x4.mul(im, im));
    v128.store(to + at, f32x4.add(own, f32x4.add(f32x4.mul(mirrorRe, mirrorRe), f32x4.mul(mirrorIm, mirrorIm))));
    const cross = f32x4.add(f32x4.mul(re, mirrorIm), f32x4.mul(im, mirrorRe));
    v128.store(to + at, f32x4.add(cross, cross), HALF);
  }
}

/** A bin that straddles an edge is shared in proportion. */
function sumBands(bins: usize, to: usize): void {
  for (let band = 0; band < bandCount; band++) {
    const low = load<f32>(edges + band * 4);
    const high = load<f32>(edges + band * 4, 4);
    let at = bins + (low as usize) * 4;
    const end = bins + (high as usize) * 4;
    let total = load<f32>(end) * (high - floor(high)) - load<f32>(at) * (low - floor(low));
    let lanes = f32x4.splat(0);
    for (; at + 16 <= end; at += 16) lanes = f32x4.add(lanes, v128.load(at));
    for (; at < end; at += 4) total += load<f32>(at);
    store<f32>(to + band * 4, total + laneSum(lanes));
  }
}

/** The harmonic mean of each band's bins, over their plain mean. */
function storeFlatness(bins: usize): void {
  for (let at = bins; at <= bins + (bytes >> 1); at += 16) {
    v128.store(at, f32x4.div(f32x4.splat(1), f32x4.add(v128.load(at), f32x4.splat(LEAST_POWER))), HALF);
  }
  sumBands(bins + HALF, beside);
  for (let at: usize = 0; at < ((bandCount * 4) as usize); at += 4) {
    const width = load<f32>(edges + at, 4) - load<f32>(edges + at);
    const product = load<f32>(beside + at) * load<f32>(powers + at);
    store<f32>(beside + at, product > width * width ? (width * width) / product : 1);
  }
}

export function transform(withCross: bool): void {
  for (let at: usize = 0; at < bytes; at += 16) {
    const weight = v128.load(window + at);
    v128.store(bufferA + at, f32x4.mul(v128.load(left + at), weight));
    v128.store(bufferA + at, f32x4.mul(v128.load(left + at, HALF), weight), HALF);
  }
  const bins = fft(bufferA, bufferB);
  const binned = bufferA + bufferB - bins;
  binPowers(bins, binned);
  sumBands(binned, powers);
  if (withCross) sumBands(binned + HALF, beside);
  else storeFlatness(binned);
}
