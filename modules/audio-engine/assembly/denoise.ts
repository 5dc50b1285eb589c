// One frame of noise reduction. Left is the real part and right the imaginary, and both get the same real gain in
// each bin, so the voice keeps its phase and its place.
import { BUFFER_BYTES, configureFft, fft, HALF, MAX_SIZE } from './shared/fft';
import { binPowers, reversed } from './shared/pairedBins';

const BIN_BYTES = (MAX_SIZE / 2 + 8) * 4;

export const left: usize = memory.data(BUFFER_BYTES, 16);
export const right: usize = left + HALF;
/** Overlapped frames. After `suppress`, their first hop is finished. */
export const outLeft: usize = memory.data(BUFFER_BYTES, 16);
export const outRight: usize = outLeft + HALF;
/** Per bin, as mean squares added over the channels. */
export const powers: usize = memory.data(BIN_BYTES, 16);
export const noise: usize = memory.data(BIN_BYTES, 16);
/** What the estimator left of the last frame, over the noise. */
const voice: usize = memory.data(BIN_BYTES, 16);
const gains: usize = memory.data(MAX_SIZE * 4 + 32, 16);
const window: usize = memory.data(MAX_SIZE * 4, 16);
const bufferA: usize = memory.data(BUFFER_BYTES, 16);
const bufferB: usize = memory.data(BUFFER_BYTES, 16);
let spectrum = bufferA;
let bytes: usize = 0;
let hopBytes: usize = 0;

export function configure(size: i32, hop: i32): void {
  configureFft(size);
  bytes = size * 4;
  hopBytes = hop * 4;
  for (let at = 0; at < size; at++)
    store<f32>(window + at * 4, Math.sin((Math.PI * ((at as f64) + 0.5)) / size) as f32);
}

/** Forgets the frames so far. */
export function reset(): void {
  memory.fill(voice, 0, BIN_BYTES);
  memory.fill(outLeft, 0, BUFFER_BYTES);
}

function blend(from: v128, to: v128, share: f32): v128 {
  return f32x4.add(from, f32x4.mul(f32x4.sub(to, from), f32x4.splat(share)));
}

/** Transforms `left` and `right`, and fills `powers`. */
export function analyze(): void {
  for (let at: usize = 0; at < bytes; at += 16) {
    const weight = v128.load(window + at);
    v128.store(bufferA + at, f32x4.mul(v128.load(left + at), weight));
    v128.store(bufferA + at, f32x4.mul(v128.load(right + at), weight), HALF);
  }
  spectrum = fft(bufferA, bufferB);
  const size = (bytes >> 2) as f32;
  binPowers(spectrum, bytes, powers, (bytes >> 1) + 4, 2 / (size * size));
}

/** Draws the network's gains as a straight line from one bin up to another. Lines are drawn in rising order. */
export function drawGains(fromBin: i32, toBin: i32, from: f32, to: f32): void {
  const slope = (to - from) / ((toBin - fromBin) as f32);
  let line = f32x4(from, from + slope, from + 2 * slope, from + 3 * slope);
  for (let bin = fromBin; bin < toBin; bin += 4) {
    v128.store(gains + bin * 4, line);
    line = f32x4.add(line, f32x4.splat(4 * slope));
  }
}

/** Ephraim and Malah's log-spectral amplitude gain, with a rational fit in place of its exponential integral. */
function amplitudeGain(prior: v128, posterior: v128): v128 {
  const one = f32x4.splat(1);
  const wiener = f32x4.div(prior, f32x4.add(one, prior));
  const v = f32x4.pmax(f32x4.splat(1e-6), f32x4.pmin(f32x4.splat(1e6), f32x4.mul(wiener, posterior)));
  const cubic = f32x4.mul(
    v,
    f32x4.add(one, f32x4.mul(v, f32x4.add(f32x4.splat(0.78), f32x4.mul(v, f32x4.splat(0.55))))),
  );
  return f32x4.pmin(one, f32x4.mul(wiener, f32x4.sqrt(f32x4.add(one, f32x4.div(f32x4.splat(0.5615), cubic)))));
}

function weighGains(inertia: f32, least: f32, kept: f32): void {
  const one = f32x4.splat(1);
  const half = bytes >> 1;
  for (let at: usize = 0; at <= half; at += 16) {
    const posterior = f32x4.div(v128.load(powers + at), v128.load(noise + at));
    const excess = f32x4.pmax(f32x4.splat(0), f32x4.sub(posterior, one));
    const prior = f32x4.pmax(f32x4.splat(0.003), blend(excess, v128.load(voice + at), inertia));
    const gain = amplitudeGain(prior, posterior);
    v128.store(voice + at, f32x4.mul(f32x4.mul(gain, gain), posterior));
    v128.store(gains + at, blend(f32x4.mul(v128.load(gains + at), f32x4.pmax(gain, f32x4.splat(least))), one, kept));
  }
  for (let at: usize = 0; at < half; at += 16) v128.store(gains + half + at + 4, reversed(gains + half - at - 16));
}

/**
 * Adds the analyzed frame to the output, times the drawn gains and the estimator's. `inertia` is how far the estimator
 * trusts the last frame, `least` is its lowest gain, and `kept` is the share of the frame that passes untouched.
 */
export function suppress(inertia: f32, least: f32, kept: f32): void {
  weighGains(inertia, least, kept);
  for (let at: usize = 0; at < bytes; at += 16) {
    const gain = v128.load(gains + at);
    const re = v128.load(spectrum + at);
    v128.store(spectrum + at, f32x4.mul(v128.load(spectrum + at, HALF), gain));
    v128.store(spectrum + at, f32x4.mul(re, gain), HALF);
  }
  const frame = fft(spectrum, bufferA + bufferB - spectrum);
  const scale = f32x4.splat((8 * (hopBytes as f32)) / ((bytes as f32) * (bytes as f32)));
  const overlap = bytes - hopBytes;
  for (let at: usize = 0; at < bytes; at += 16) {
    const weight = f32x4.mul(v128.load(window + at), scale);
    const earlierLeft = at < overlap ? v128.load(outLeft + at + hopBytes) : f32x4.splat(0);
    const earlierRight = at < overlap ? v128.load(outRight + at + hopBytes) : f32x4.splat(0);
    v128.store(outLeft + at, f32x4.add(earlierLeft, f32x4.mul(v128.load(frame + at, HALF), weight)));
    v128.store(outRight + at, f32x4.add(earlierRight, f32x4.mul(v128.load(frame + at), weight)));
  }
}
