import { findPile, HEIGHTS, type Pile } from './pile';
import * as binary from '../../../generated/kernels/heights';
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
/** The pile's lower edge. */
const REACHING = 0.95;

/** Positions are in frames. */
export interface PlacedPile extends Pile {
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
    this.counts = new Int32Array(memory.buffer, counts.value, HEIGHTS);
  }

  add(samples: Float32Array, peak: number): void {
    this.samples.set(samples, this.frames);
    this.frames += samples.length;
    this.peak = Math.max(this.peak, peak);
  }

  /** Empties the window. */
  takePile(leastLevel: number): Pile | null {
    const { frames, peak } = this;
    this.frames = this.peak = 0;
    if (peak < leastLevel) return null;
    const step = peak / (HEIGHTS - 0.001);
    this.kernel.count(frames, Math.max(1, Math.floor(frames / COUNTED)), 1 / step);
    return findPile(this.samples.subarray(0, frames), this.counts, step);
  }
}

/** The quarter seconds in which a channel's samples pile up at one height. */
export class PileLog {
  readonly piles: PlacedPile[] = [];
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
      const pile = window.takePile(this.leastLevel);
      if (!pile) continue;
      const reaching = slices.filter(({ peak }) => peak >= REACHING * pile.level);
      const [{ start }, { end }] = [reaching[0], reaching[reaching.length - 1]];
      this.piles.push({ ...pile, start, end, samples: Math.round(pile.share * frames) });
    }
  }
}
