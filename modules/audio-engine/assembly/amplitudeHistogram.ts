// A histogram of a stretch of samples by their size, in bins of equal width in dB.

/** A quarter of a second at the highest rate that imports. */
export const CAPACITY = 96_000;
const MOST_BINS = 1024;
const MANTISSA_BITS = 12;
const MANTISSAS = 1 << MANTISSA_BITS;

export const samples: usize = memory.data(4 * CAPACITY, 16);
/** Of the last stretch, and of all so far. */
export const counts: usize = memory.data(4 * MOST_BINS, 16);
export const totals: usize = memory.data(4 * MOST_BINS, 16);

/** A float's exponent is its octave, and this gives the bin within the octave from its mantissa. */
const binInOctave: usize = memory.data(MANTISSAS);
let binsPerOctave = 0;
let lowestExponent = 0;
let lastBin = 0;

/** Bin 0 starts at 2 to the power of `lowestOctave`. Samples outside the bins fall into the first or the last. */
export function configure(perOctave: i32, lowestOctave: i32, bins: i32): void {
  binsPerOctave = perOctave;
  lowestExponent = 127 + lowestOctave;
  lastBin = bins - 1;
  for (let at = 0; at < MANTISSAS; at++) {
    store<u8>(binInOctave + at, ((perOctave as f64) * Math.log2(1 + (at as f64) / (MANTISSAS as f64))) as u8);
  }
}

/** Every `stride`th of the first `frames` samples stands for `stride` of them. */
export function count(frames: i32, stride: i32): void {
  const perOctave = binsPerOctave;
  const lowest = lowestExponent;
  const last = lastBin;
  memory.fill(counts, 0, 4 * MOST_BINS);
  for (let at = samples, end = samples + 4 * frames; at < end; at += 4 * stride) {
    const bits = load<i32>(at);
    const inOctave: i32 = load<u8>(binInOctave + ((bits & 0x7fffff) >> (23 - MANTISSA_BITS)));
    const slot = counts + 4 * min(last, max(0, (((bits >> 23) & 0xff) - lowest) * perOctave + inOctave));
    store<i32>(slot, load<i32>(slot) + stride);
  }
  for (let at: usize = 0; at < 4 * MOST_BINS; at += 16) {
    v128.store(totals + at, i32x4.add(v128.load(totals + at), v128.load(counts + at)));
  }
}
