// A codec or a resampler ripples flat tops, so they are no longer level. Their samples still gather at one height,
// where unclipped sound only thins out.
import { mean, sum } from '../../dsp/statistics';

/** Bins from zero to the highest sample. A histogram peak is three of them wide. */
export const HISTOGRAM_BINS = 40;
/** Ripple can overshoot the cut by about 4 dB. */
const LOWEST_PEAK_BIN = 25;
/** The dip under a histogram peak, in shares of its height. */
const DIP = [0.6, 0.82];
const LEAST_OVER_DIP = 3;
/** In a quarter of a second. */
const LEAST_RETURNS = 12;

export interface HistogramPeak {
  level: number;
  /** Of the samples. */
  share: number;
}

/**
 * Whether half waves reach `level` on both sides, and often after a clearly smaller one. Held notes and saturated kick
 * drums gather too, but each of their half waves is as high as the last, or only one side is high.
 */
function isCutAt(level: number, samples: Float32Array): boolean {
  const sides = new Set<number>();
  let returns = 0;
  let top = 0;
  let wasSmaller = false;
  for (const sample of samples) {
    if (sample * top < 0) {
      const height = Math.abs(top) / level;
      if (height > 0.95 && height < 1.15) {
        sides.add(Math.sign(top));
        if (wasSmaller) returns++;
      }
      // Hiss makes tiny half waves where a slow wave crosses zero.
      if (height > 0.15) wasSmaller = height < 0.8;
      top = 0;
    }
    if (Math.abs(sample) > Math.abs(top)) top = sample;
  }
  return sides.size === 2 && returns >= LEAST_RETURNS;
}

/** `samples` are a quarter of a second of one channel, and `counts` their histogram in steps of `step`. */
export function findHistogramPeak(samples: Float32Array, counts: Int32Array, step: number): HistogramPeak | null {
  let best = { bin: 0, count: 0, overDip: LEAST_OVER_DIP };
  for (let bin = LOWEST_PEAK_BIN; bin < HISTOGRAM_BINS - 1; bin++) {
    const count = counts[bin - 1] + counts[bin] + counts[bin + 1];
    // Most sound only thins out, and is passed over here.
    if (count <= 3 * counts[Math.floor(0.7 * bin)]) continue;
    const dip = counts.subarray(DIP[0] * bin, DIP[1] * bin);
    const overDip = count / 3 / mean(dip);
    // Coarse samples have only a few values, with gaps between them.
    if (overDip > best.overDip && !dip.includes(0)) best = { bin, count, overDip };
  }
  const level = (best.bin + 0.5) * step;
  return best.count > 0 && isCutAt(level, samples) ? { level, share: best.count / sum(counts) } : null;
}
