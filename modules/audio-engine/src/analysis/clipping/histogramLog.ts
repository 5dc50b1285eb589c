import { AmplitudeHistogram, BINS, IN_WINDOW, type HistogramPeak } from './amplitudeHistogram';
import { flatnessAt, returnsTo } from './waveTops';
import * as binary from '../../../generated/kernels/amplitudeHistogram';
import { kernelFactory } from '../../dsp/kernel';
import { sum } from '../../dsp/statistics';
import type { Slicer } from '../slicer';

const createKernel = kernelFactory<
  Record<'CAPACITY' | 'samples' | 'counts' | 'totals', WebAssembly.Global> & {
    configure(perOctave: number, lowestOctave: number, bins: number): void;
    count(frames: number, stride: number): void;
  }
>(binary);

const WINDOW_SLICES = 25;
/** Counting more of a window's samples than this would change little but the time it takes. */
const COUNTED = 2700;
const LEAST_RETURNS = { inWindow: 12, inLoudest: 4 };
const LEAST_FLATNESS = 2;
const KEPT_WINDOWS = 6;

/** Positions are in frames. */
export interface PlacedPeak extends HistogramPeak {
  start: number;
  end: number;
}

class ChannelWindow {
  readonly totals: Int32Array;
  /** The windows with the highest peaks, highest first. */
  loudest: { peak: number; samples: Float32Array }[] = [];
  private readonly kernel = createKernel();
  private readonly samples: Float32Array;
  private readonly histogram: AmplitudeHistogram;
  private frames = 0;
  private peak = 0;

  constructor() {
    const { memory, samples, counts, totals, CAPACITY } = this.kernel;
    this.kernel.configure(BINS.perOctave, BINS.lowestOctave, BINS.count);
    this.samples = new Float32Array(memory.buffer, samples.value, CAPACITY.value);
    this.histogram = new AmplitudeHistogram(new Int32Array(memory.buffer, counts.value, BINS.count));
    this.totals = new Int32Array(memory.buffer, totals.value, BINS.count);
  }

  add(samples: Float32Array, peak: number): void {
    this.samples.set(samples, this.frames);
    this.frames += samples.length;
    this.peak = Math.max(this.peak, peak);
  }

  /** Empties the window. */
  takePeak(leastLevel: number): HistogramPeak | null {
    const { frames, peak } = this;
    this.frames = this.peak = 0;
    if (peak < leastLevel) return null;
    this.kernel.count(frames, Math.max(1, Math.floor(frames / COUNTED)));
    const samples = this.samples.subarray(0, frames);
    if (peak > (this.loudest[KEPT_WINDOWS - 1]?.peak ?? 0)) {
      const windows = [...this.loudest, { peak, samples: samples.slice() }];
      this.loudest = windows.sort((a, b) => b.peak - a.peak).slice(0, KEPT_WINDOWS);
    }
    const found = this.histogram.peak(IN_WINDOW);
    if (!found) return null;
    const { count, isOnBothSides } = returnsTo(found.level, samples);
    return isOnBothSides && count >= LEAST_RETURNS.inWindow ? found : null;
  }
}

/** The amplitude histogram of the track, and the quarter seconds in which a channel's own has a peak. */
export class HistogramLog {
  readonly peaks: PlacedPeak[] = [];
  private readonly windows: ChannelWindow[];
  private readonly slices: { start: number; end: number; peak: number }[] = [];

  constructor(
    channels: number,
    private readonly leastLevel: number,
  ) {
    this.windows = Array.from({ length: channels }, () => new ChannelWindow());
  }

  add(slice: Slicer): void {
    const { startFrame: start, frames, peak } = slice;
    this.windows.forEach((window, channel) => window.add(slice.samples[channel], slice.peakOf(channel)));
    if (this.slices.push({ start, end: start + frames, peak }) === WINDOW_SLICES) this.endWindow();
  }

  /** Of both channels together. */
  whole(): AmplitudeHistogram {
    const [left, right] = this.windows.map(({ totals }) => totals);
    return new AmplitudeHistogram(right ? left.map((count, bin) => count + right[bin]) : left);
  }

  /** Whether the track's loudest moments look cut off at a peak of its whole histogram. */
  looksCutAt(peak: HistogramPeak): boolean {
    const loudest = this.windows.flatMap((window) => window.loudest.map(({ samples }) => samples));
    const returns = sum(loudest.map((samples) => returnsTo(peak.level, samples).count));
    return returns >= LEAST_RETURNS.inLoudest && flatnessAt(peak, loudest) >= LEAST_FLATNESS;
  }

  private endWindow(): void {
    const slices = this.slices.splice(0);
    for (const window of this.windows) {
      const found = window.takePeak(this.leastLevel);
      if (!found) continue;
      const reaching = slices.filter(({ peak }) => peak >= found.low);
      if (reaching.length > 0)
        this.peaks.push({ ...found, start: reaching[0].start, end: reaching[reaching.length - 1].end });
    }
  }
}
