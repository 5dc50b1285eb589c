import { HistogramLog } from './histogramLog';
import { CLIP_LEVEL, ClippingMeter } from '../../dsp/clipping';
import { dbToGain } from '../../dsp/level';
import type { FlatTops, Slicer } from '../slicer';

/** Quieter than this, rounding alone makes tops flat. */
const LEAST_FLAT_LEVEL = dbToGain(-40);
export const SAME_LEVEL = dbToGain(0.05);
const BURST_GAP_SECONDS = { overs: 0.25, flats: 0.6 };
const DENSITY_SLICES = 10;

/** Clipped slices close together. Positions are in frames. */
export interface ClipBurst extends FlatTops {
  start: number;
  end: number;
  /** The largest share of clipped samples in any 100 ms. */
  density: number;
  slices: number;
}

class BurstList {
  readonly bursts: ClipBurst[] = [];
  private recent: { start: number; samples: number }[] = [];
  private open: ClipBurst[] = [];

  /** A slice joins a burst that ended within `gapFrames`, if their levels are within the ratio `levelSpan`. */
  constructor(
    private readonly gapFrames: number,
    private readonly levelSpan: number,
  ) {}

  add(slice: Slicer, { samples, longest, level, low }: FlatTops): void {
    const { startFrame: start, frames, sliceFrames } = slice;
    this.open = this.open.filter(({ end }) => start - end <= this.gapFrames);
    let burst = this.open.find((open) => Math.max(level / open.level, open.level / level) < this.levelSpan);
    if (!burst) {
      burst = { start, end: start, samples: 0, density: 0, longest: 0, level, low, slices: 0 };
      this.open.push(burst);
      this.bursts.push(burst);
    }
    const windowFrames = DENSITY_SLICES * sliceFrames;
    this.recent = [...this.recent.filter((entry) => start - entry.start < windowFrames), { start, samples }];
    const recentSamples = this.recent.reduce((total, entry) => total + entry.samples, 0);
    if (burst.end <= start) burst.slices++;
    burst.end = start + frames;
    burst.samples += samples;
    burst.density = Math.max(burst.density, recentSamples / (windowFrames * slice.samples.length));
    burst.longest = Math.max(burst.longest, longest);
    burst.level = Math.max(burst.level, level);
    burst.low = Math.min(burst.low, low);
  }
}

/** Where samples reach full scale, and where tops are flat at any level. */
export class ClipLog {
  readonly meter: ClippingMeter;
  /** Runs at or above full scale, flat or not. */
  readonly overs: BurstList;
  /** A clipper cuts at one level again and again, so a top that is flat by chance stays in a burst of its own. */
  readonly flats: BurstList;
  /** They show flat tops that a codec or a resampler has rippled. */
  readonly histograms: HistogramLog;
  private wasHot = false;

  /** Looking for flat tops is most of the work. */
  constructor(
    sampleRate: number,
    channels: number,
    private readonly seeksFlatTops: boolean,
  ) {
    this.meter = new ClippingMeter(channels);
    this.overs = new BurstList(BURST_GAP_SECONDS.overs * sampleRate, Infinity);
    this.flats = new BurstList(BURST_GAP_SECONDS.flats * sampleRate, SAME_LEVEL);
    this.histograms = new HistogramLog(channels, LEAST_FLAT_LEVEL);
  }

  add(slice: Slicer): void {
    const before = this.meter.clippedSamples;
    const isHot = slice.peak >= CLIP_LEVEL;
    // The first cool slice ends any open run; the rest can hold none.
    if (isHot || this.wasHot) this.meter.push(slice.samples);
    this.wasHot = isHot;
    const clipped = this.meter.clippedSamples - before;
    if (clipped > 0) this.overs.add(slice, { samples: clipped, longest: 0, level: slice.peak, low: CLIP_LEVEL });
    if (!this.seeksFlatTops) return;
    for (const tops of slice.flatTops(Math.max(LEAST_FLAT_LEVEL, slice.peak / 2))) this.flats.add(slice, tops);
    this.histograms.add(slice);
  }
}
