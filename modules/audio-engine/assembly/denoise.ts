// One frame of noise reduction. Both channels get the same real gain in each bin, so the voice keeps its phase and its place.
import { BUFFER_BYTES, HALF, MAX_SIZE } from './shared/fft';
import { laneSum } from './shared/lanes';
import { addFrame, configureFrames, swappedBins, transformFrame } from './shared/realFrames';

const MAX_BANDS = 32;
const BIN_BYTES = (MAX_SIZE / 2 + 8) * 4;

export const left: usize = memory.data(BUFFER_BYTES, 16);
export const right: usize = left + HALF;
/** Overlapped frames. After `suppress`, their first hop is finished. */
export const outLeft: usize = memory.data(BUFFER_BYTES, 16);
export const outRight: usize = outLeft + HALF;
/** Per bin, as mean squares added over the channels. */
export const powers: usize = memory.data(BIN_BYTES, 16);
export const noise: usize = memory.data(BIN_BYTES, 16);
/** As i32: the bin at the centre of each band, and then the number of bins. */
export const centres: usize = memory.data(4 * MAX_BANDS, 16);
/** A byte for each band. */
export const bandGains: usize = memory.data(MAX_BANDS);
/** What the estimator left of the last frame, over the noise. */
const voice: usize = memory.data(BIN_BYTES, 16);
const gains: usize = memory.data(BIN_BYTES, 16);
/** A buffer for each channel. */
const spectra: usize = memory.data(2 * BUFFER_BYTES, 16);
/** Scratch, mostly for powers or gains in the transform's own order. */
const folded: usize = memory.data(BIN_BYTES, 16);
let hopBytes: usize = 0;
let channelCount = 0;
let bandCount = 0;

/** A frame is two hops long, and has `hop` bins. */
export function configure(hop: i32, channels: i32, bands: i32): void {
  configureFrames(hop);
  hopBytes = hop * 4;
  channelCount = channels;
  bandCount = bands;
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
  const bytes = hopBytes;
  const scale = f32x4.splat(16 / ((bytes as f32) * (bytes as f32)));
  memory.fill(folded, 0, bytes);
  for (let channel = 0; channel < channelCount; channel++) {
    const bins = transformFrame(left + channel * HALF);
    const spectrum = spectra + channel * BUFFER_BYTES;
    for (let at: usize = 0; at < bytes; at += 16) {
      const re = v128.load(bins + at);
      const im = v128.load(bins + at, HALF);
      v128.store(spectrum + at, re);
      v128.store(spectrum + at, im, HALF);
      v128.store(folded + at, f32x4.add(v128.load(folded + at), f32x4.add(f32x4.mul(re, re), f32x4.mul(im, im))));
    }
  }
  for (let at: usize = 0; at < bytes >> 1; at += 16) {
    const even = f32x4.mul(scale, v128.load(folded + at));
    const odd = f32x4.mul(scale, v128.load(folded + bytes - 16 - at));
    v128.store(powers + 2 * at, v128.shuffle<f32>(even, odd, 0, 7, 1, 6));
    v128.store(powers + 2 * at, v128.shuffle<f32>(even, odd, 2, 5, 3, 4), 16);
  }
}

/** The sum of `powers` from one bin up to another. */
export function powerBetween(fromBin: i32, toBin: i32): f32 {
  let lanes = f32x4.splat(0);
  let bin = fromBin;
  for (; bin + 4 <= toBin; bin += 4) lanes = f32x4.add(lanes, v128.load(powers + 4 * bin));
  let total = laneSum(lanes);
  for (; bin < toBin; bin++) total += load<f32>(powers + 4 * bin);
  return total;
}

/** The network's gains run straight from the centre of one band to that of the next. */
function drawGains(): void {
  for (let band = 0; band < bandCount; band++) {
    const fromBin = load<i32>(centres + 4 * band);
    const toBin = load<i32>(centres + 4 * band, 4);
    const from = (load<u8>(bandGains + band) as f32) / 255;
    const to = (load<u8>(bandGains + min(band + 1, bandCount - 1)) as f32) / 255;
    const slope = (to - from) / ((toBin - fromBin) as f32);
    let line = f32x4(from, from + slope, from + 2 * slope, from + 3 * slope);
    for (let bin = fromBin; bin < toBin; bin += 4) {
      v128.store(gains + bin * 4, line);
      line = f32x4.add(line, f32x4.splat(4 * slope));
    }
  }
}

/**
 * Ephraim and Malah's log-spectral amplitude gain, with a rational fit in place of its exponential integral. In three
 * short loops the divisions of many bins overlap, which takes half the time of one long loop.
 */
function weighGains(inertia: f32, least: f32, kept: f32): void {
  const one = f32x4.splat(1);
  const bytes = hopBytes;
  for (let at: usize = 0; at < bytes; at += 16) {
    const posterior = f32x4.div(v128.load(powers + at), v128.load(noise + at));
    const excess = f32x4.pmax(f32x4.splat(0), f32x4.sub(posterior, one));
    const prior = f32x4.pmax(f32x4.splat(0.003), blend(excess, v128.load(voice + at), inertia));
    v128.store(voice + at, posterior);
    v128.store(folded + at, f32x4.div(prior, f32x4.add(one, prior)));
  }
  for (let at: usize = 0; at < bytes; at += 16) {
    const wiener = v128.load(folded + at);
    const v = f32x4.pmax(f32x4.splat(1e-6), f32x4.pmin(f32x4.splat(1e6), f32x4.mul(wiener, v128.load(voice + at))));
    const bend = f32x4.mul(v, f32x4.add(f32x4.splat(0.78), f32x4.mul(v, f32x4.splat(0.55))));
    const rise = f32x4.add(one, f32x4.div(f32x4.splat(0.5615), f32x4.mul(v, f32x4.add(one, bend))));
    v128.store(folded + at, f32x4.pmin(one, f32x4.mul(f32x4.mul(wiener, wiener), rise)));
  }
  for (let at: usize = 0; at < bytes; at += 16) {
    const squared = v128.load(folded + at);
    const gain = f32x4.pmax(f32x4.sqrt(squared), f32x4.splat(least));
    v128.store(voice + at, f32x4.mul(squared, v128.load(voice + at)));
    v128.store(gains + at, blend(f32x4.mul(v128.load(gains + at), gain), one, kept));
  }
}

/**
 * Adds the analyzed frame to the output, times `bandGains` and the estimator's. `inertia` is how far the estimator
 * trusts the last frame, `least` is its lowest gain, and `kept` is the share of the frame that passes untouched.
 */
export function suppress(inertia: f32, least: f32, kept: f32): void {
  const bytes = hopBytes;
  const scale = f32x4.splat(4 / (bytes as f32));
  drawGains();
  weighGains(inertia, least, kept);
  for (let at: usize = 0; at < bytes >> 1; at += 16) {
    const lower = f32x4.mul(scale, v128.load(gains + 2 * at));
    const upper = f32x4.mul(scale, v128.load(gains + 2 * at, 16));
    v128.store(folded + at, v128.shuffle<f32>(lower, upper, 0, 2, 4, 6));
    v128.store(folded + bytes - 16 - at, v128.shuffle<f32>(lower, upper, 7, 5, 3, 1));
  }
  for (let channel = 0; channel < channelCount; channel++) {
    const spectrum = spectra + channel * BUFFER_BYTES;
    for (let at: usize = 0; at < bytes; at += 16) {
      const gain = v128.load(folded + at);
      v128.store(swappedBins + at, f32x4.mul(v128.load(spectrum + at, HALF), gain));
      v128.store(swappedBins + at, f32x4.mul(v128.load(spectrum + at), gain), HALF);
    }
    const out = outLeft + channel * HALF;
    memory.copy(out, out + bytes, bytes);
    addFrame(out, out + bytes);
  }
}
