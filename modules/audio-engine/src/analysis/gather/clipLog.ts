import { CLIP_LEVEL, ClippingMeter } from '../../dsp/clipping';
import { dbToGain } from '../../dsp/level';
import type { Slicer } from './slicer';

/** Quieter than this, rounding alone makes tops flat. */
const LEAST_FLAT_LEVEL = dbToGain(-40);
const SAME_LEVEL = dbToGain(0.05);
const BURST_GAP_SECONDS = 0.25;
const DENSITY_SLICES = 10;

/** Clipped slices close together. Positions are in frames. */
export interface ClipBurst {
  start: number;
  end: number;
  samples: number;
  /** The largest share of clipped samples in any 100 ms. */
  density: number;
  /** The longest flat top, in samples. */
  longest: number;
  level: number;
  /** How many slices were flat at the same level as the one before. A clipper repeats its level; chance does not. */
  repeats: number;
}

class BurstList {
  readonly bursts: ClipBurst[] = [];
  private recent: { start: number; samples: number }[] = [];
  private lastLevel = 0;

  constructor(private readonly gapFrames: number) {}

  add(slice: Slicer, samples: number, longest: number, level: number): void {
    const { startFrame: start, frames, sliceFrames } = slice;
    if (start - (this.bursts.at(-1)?.end ?? -Infinity) > this.gapFrames) {
      this.bursts.push({ start, end: start, samples: 0, density: 0, longest: 0, level: 0, repeats: 0 });
    }
    const windowFrames = DENSITY_SLICES * sliceFrames;
    this.recent = [...this.recent.filter((entry) => start - entry.start < windowFrames), { start, samples }];
    const recentSamples = this.recent.reduce((total, entry) => total + entry.samples, 0);
    const burst = this.bursts[this.bursts.length - 1];
    burst.end = start + frames;
    burst.samples += samples;
    burst.density = Math.max(burst.density, recentSamples / (windowFrames * slice.samples.length));
    burst.longest = Math.max(burst.longest, longest);
    burst.level = Math.max(burst.level, level);
    if (level < this.lastLevel * SAME_LEVEL && this.lastLevel < level * SAME_LEVEL) burst.repeats++;
    this.lastLevel = level;
  }
}

/** Where samples reach full scale, and where tops are flat at any level. */
export class ClipLog {
  readonly meter: ClippingMeter;
  /** Runs at or above full scale, in slices without a flat top. */
  readonly overs: BurstList;
  readonly flats: BurstList;
  private wasHot = false;

  constructor(sampleRate: number, channels: number) {
    this.meter = new ClippingMeter(channels);
    this.overs = new BurstList(BURST_GAP_SECONDS * sampleRate);
    this.flats = new BurstList(BURST_GAP_SECONDS * sampleRate);
  }

  add(slice: Slicer): void {
    const before = this.meter.clippedSamples;
    const isHot = slice.peak >= CLIP_LEVEL;
    // The first cool slice ends any open run; the rest can hold none.
    if (isHot || this.wasHot) this.meter.push(slice.samples);
    this.wasHot = isHot;
    const clipped = this.meter.clippedSamples - before;
    const flat = slice.flatTops(Math.max(LEAST_FLAT_LEVEL, slice.peak / 2));
    if (flat) this.flats.add(slice, flat.samples, flat.longest, flat.level);
    else if (clipped > 0) this.overs.add(slice, clipped, 0, slice.peak);
  }
}
