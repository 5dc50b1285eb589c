// A codec or a resampler ripples flat tops, so they are no longer level. Their samples still gather at one amplitude,
// where unclipped sound only thins out.
import { median, sum } from '../../dsp/statistics';

/** A bin is 1.1% wide, and they reach from -54 to +24 dBFS. Distances below are in bins. */
export const BINS = { perOctave: 64, lowestOctave: -9, count: 13 * 64 };

/** How a peak is told from the bins under it. */
interface PeakShape {
  halfWidth: number;
  dip: [nearest: number, farthest: number];
  leastOverDip: number;
  /** A few waves that end at one height by chance hold fewer. */
  leastSamples: number;
  /** How far ripple can overshoot it. */
  underTop: number;
}

/** A quarter of a second shows only heavy clipping. A whole track evens out chance, so a slight peak is enough. */
export const IN_WINDOW: PeakShape = { halfWidth: 3, dip: [18, 47], leastOverDip: 3, leastSamples: 0, underTop: 43 };
export const IN_TRACK: PeakShape = { halfWidth: 1, dip: [6, 14], leastOverDip: 1.35, leastSamples: 200, underTop: 400 };

/** A peak ends where it has fallen to this share of its height, and its skirt reaches a few bins further. */
const EDGE_SHARE = 0.25;
const SKIRT_BINS = 3;
/** Few of a clipper's samples end up further over its level than this. */
const RIPPLE_BINS = 16;
const MOST_ABOVE_RIPPLE = 0.1;
/** Half way up to a clipper's level, samples are denser than just under it. */
const MIDDLE: PeakShape['dip'] = [40, 60];
const LEAST_FALL = 1.2;
/** The top code of a rounded crest holds at most 2.4 times as many samples as the next. */
const CLIPPED_CODE_RATIO = 3;
const CHANCE_CODE_SAMPLES = 8;

export interface HistogramPeak {
  level: number;
  /** Its lower edge. */
  low: number;
  /** How many more it holds than unclipped sound would. */
  samples: number;
  /** The sound thins out on the way up to it. A steady tone's samples grow denser all the way. */
  followsFall: boolean;
}

const levelAt = (bin: number): number => 2 ** (BINS.lowestOctave + bin / BINS.perOctave);
const EDGES = Array.from({ length: BINS.count + 1 }, (_, bin) => Math.fround(levelAt(bin)));

export class AmplitudeHistogram {
  /** How many samples lie in each bin and over it. */
  private readonly from = new Float64Array(BINS.count + 1);

  constructor(private readonly counts: Int32Array) {}

  /** The strongest peak with next to nothing above it. */
  peak({ halfWidth, dip, leastOverDip, leastSamples, underTop }: PeakShape): HistogramPeak | null {
    const { counts, from } = this;
    let top = BINS.count - 1 - RIPPLE_BINS;
    while (top > 0 && counts[top] === 0) top--;
    const lowest = Math.max(MIDDLE[1], top - underTop);
    from.fill(0, top + 1, top + RIPPLE_BINS + 1);
    for (let bin = top; bin >= lowest - MIDDLE[1]; bin--) from[bin] = from[bin + 1] + counts[bin];
    const density = (first: number, last: number): number =>
      (from[first] - from[last + 1]) / (EDGES[last + 1] - EDGES[first]);

    let best: HistogramPeak | null = null;
    let bestOverDip = leastOverDip;
    for (let bin = top; bin >= lowest; bin--) {
      const height = density(bin - halfWidth, bin + halfWidth);
      const base = density(bin - dip[1], bin - dip[0]);
      // A tone that fits the sample rate has only a few values, with gaps between them.
      if (height <= bestOverDip * base || counts.subarray(bin - dip[1], bin - dip[0]).includes(0)) continue;
      let edge = bin + halfWidth;
      while (edge > bin - halfWidth && density(edge, edge) < height) edge--;
      while (edge > bin - dip[0] && density(edge - 1, edge - 1) > base + EDGE_SHARE * (height - base)) edge--;
      const samples = from[edge] - base * (EDGES[bin + 1] - EDGES[edge]);
      if (samples < leastSamples || from[bin + RIPPLE_BINS] > MOST_ABOVE_RIPPLE * samples) continue;
      bestOverDip = height / base;
      const followsFall = density(bin - MIDDLE[1], bin - MIDDLE[0]) > LEAST_FALL * base;
      best = { level: (EDGES[bin] + EDGES[bin + 1]) / 2, low: EDGES[edge - SKIRT_BINS], samples, followsFall };
    }
    return best;
  }

  /** The samples have only a few values, as mu-law, A-law and 8-bit audio has, whatever file it was saved in later. */
  get isCoarse(): boolean {
    const { counts } = this;
    let [top, above] = [BINS.count, 0];
    for (const rare = sum(counts.subarray(1)) / 100; top > 1 && above <= rare;) above += counts[--top];
    return 3 * counts.subarray(1, top).filter((count) => count === 0).length > top;
  }

  /** In coarse audio, whether the value at `level` is far more common than those under it. */
  standsOutAt(level: number): boolean {
    const bin = EDGES.findLastIndex((edge) => edge <= level);
    // A level on the edge of a bin may have been counted in the one under it.
    const [own, ...under] = this.counts
      .subarray(1, bin + 1)
      .filter(Boolean)
      .reverse()
      .subarray(0, 4);
    return under.length === 3 && own > CLIPPED_CODE_RATIO * median(under) + CHANCE_CODE_SAMPLES;
  }
}
