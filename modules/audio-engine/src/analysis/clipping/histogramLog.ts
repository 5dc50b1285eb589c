import { findHistogramPeak, HISTOGRAM_BINS, type HistogramPeak } from './histogramPeak';
import * as binary from '../../../generated/kernels/amplitudeHistogram';
import { kernelFactory } from '../../dsp/kernel';
import type { Slicer } from '../slicer';

const createKernel = kernelFactory<{
  CAPACITY: WebAssembly.Global;
  samples: WebAssembly.Global;
  counts: WebAssembly.Global;
  count(frames: number, stride: number, scale: number): void;
}>(binary);

const WINDOW_SLICES = 25;
/** Counting more of a window's samples than this would change little but the time it takes. */
const COUNTED = 3500;
/** The histogram peak's lower edge. */
const REACHING = 0.95;

/** Positions are in frames. */
export interface PlacedPeak extends HistogramPeak {
  start: number;
  end: number;
  samples: number;
}

class ChannelWindow {
  private readonly kernel = createKernel();
  private readonly samples: Float32Array;
  private readonly counts: Int32Array;
  private frames = 0;
  private peak = 0;

  constructor() {
    const { memory, samples, counts, CAPACITY } = this.kernel;
    this.samples = new Float32Array(memory.buffer, samples.value, CAPACITY.value);
    this.counts = new Int32Array(memory.buffer, counts.value, HISTOGRAM_BINS);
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
    const step = peak / (HISTOGRAM_BINS - 0.001);
    this.kernel.count(frames, Math.max(1, Math.floor(frames / COUNTED)), 1 / step);
    return findHistogramPeak(this.samples.subarray(0, frames), this.counts, step);
  }
}

/** The quarter seconds in which a channel's samples gather at one height. */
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

  private endWindow(): void {
    const slices = this.slices.splice(0);
    const frames = slices[WINDOW_SLICES - 1].end - slices[0].start;
    for (const window of this.windows) {
      const found = window.takePeak(this.leastLevel);
      if (!found) continue;
      const reaching = slices.filter(({ peak }) => peak >= REACHING * found.level);
      const [{ start }, { end }] = [reaching[0], reaching[reaching.length - 1]];
      this.peaks.push({ ...found, start, end, samples: Math.round(found.share * frames) });
    }
  }
}
