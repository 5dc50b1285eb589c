import * as binary from '../../generated/kernels/slice';
import { kernelFactory } from '../dsp/kernel';
import { clamp } from '../dsp/level';
import { Reblocker } from '../dsp/reblocker';
import { MAX_BLOCK_FRAMES, type Block } from '../ports';

interface SliceKernel {
  left: WebAssembly.Global;
  right: WebAssembly.Global;
  lowLeft: WebAssembly.Global;
  lowRight: WebAssembly.Global;
  figures: WebAssembly.Global;
  longestFlat: WebAssembly.Global;
  lowestFlat: WebAssembly.Global;
  configure(decimation: number): void;
  measure(frames: number): void;
  decimate(frames: number, lowFrames: number): number;
  flatSamples(channel: number, frames: number, extreme: number): number;
}

const createKernel = kernelFactory<SliceKernel>(binary);
const SLICES_PER_SECOND = 100;
const LOW_RATE = 3000;
const LOW_BLOCK_FRAMES = 2048;
const MAX_DECIMATION = 256;

export interface FlatTops {
  samples: number;
  /** In samples. */
  longest: number;
  /** Their height, as a fraction of full scale. Dither spreads them from `low` up to it. */
  level: number;
  low: number;
}

/**
 * Cuts blocks of any size into slices of 10 ms, so that no reading depends on how the audio arrived. While
 * `onSlice` runs, the slicer stands for the slice. A mono track's right channel reads as silence.
 */
export class Slicer {
  readonly sliceFrames: number;
  /** The rate of the copy that `onLows` gets. */
  readonly lowRate: number;
  startFrame = 0;
  frames = 0;
  samples: Block;
  private readonly kernel = createKernel();
  private readonly reblocker: Reblocker;
  private readonly addresses: number[];
  private readonly lows: Float32Array[];
  private readonly figures: Float32Array;
  private lowFrames = 0;

  constructor(
    sampleRate: number,
    channels: number,
    private readonly onSlice: () => void,
    private readonly onLows: (lows: Block) => void,
  ) {
    const { memory, left, right, lowLeft, lowRight, figures } = this.kernel;
    const decimation = clamp(Math.round(sampleRate / LOW_RATE), 1, MAX_DECIMATION);
    this.kernel.configure(decimation);
    this.lowRate = sampleRate / decimation;
    this.sliceFrames = clamp(Math.round(sampleRate / SLICES_PER_SECOND), 1, MAX_BLOCK_FRAMES);
    this.addresses = [left.value, right.value].slice(0, channels);
    this.samples = this.addresses.map((at) => new Float32Array(memory.buffer, at, this.sliceFrames));
    this.reblocker = new Reblocker(this.samples);
    this.lows = [lowLeft, lowRight]
      .slice(0, channels)
      .map((at) => new Float32Array(memory.buffer, at.value, MAX_BLOCK_FRAMES));
    this.figures = new Float32Array(memory.buffer, figures.value, 9);
  }

  push(block: Block): void {
    for (const [samples] of this.reblocker.push(block)) this.emit(samples.length);
  }

  /** Hands on the last, shorter slice. Afterwards `startFrame` is the track's length. */
  finish(): void {
    const { filled } = this.reblocker;
    this.samples = this.samples.map((samples) => samples.subarray(0, filled));
    if (filled > 0) this.emit(filled);
    this.emitLows();
  }

  get peak(): number {
    return Math.max(this.peakOf(0), this.peakOf(1));
  }

  peakOf(channel: number): number {
    return Math.max(this.figures[4 * channel], -this.figures[4 * channel + 1]);
  }

  /** The sum of left times right. */
  get product(): number {
    return this.figures[8];
  }

  sum(channel: number): number {
    return this.figures[4 * channel + 2];
  }

  energy(channel: number): number {
    return this.figures[4 * channel + 3];
  }

  /** Those at or above `leastLevel`, for each side of each channel that has any. */
  flatTops(leastLevel: number): FlatTops[] {
    const { kernel } = this;
    const found: FlatTops[] = [];
    for (let side = 0; side < 2 * this.addresses.length; side++) {
      const extreme = this.figures[4 * (side >> 1) + (side & 1)];
      const level = Math.abs(extreme);
      const samples = level < leastLevel ? 0 : kernel.flatSamples(this.addresses[side >> 1], this.frames, extreme);
      if (samples > 0) found.push({ samples, longest: kernel.longestFlat.value, level, low: kernel.lowestFlat.value });
    }
    return found;
  }

  private emitLows(): void {
    this.onLows(this.lows.map((samples) => samples.subarray(0, this.lowFrames)));
    this.lowFrames = 0;
  }

  private emit(frames: number): void {
    this.frames = frames;
    this.kernel.measure(frames);
    this.onSlice();
    this.lowFrames = this.kernel.decimate(frames, this.lowFrames);
    if (this.lowFrames >= LOW_BLOCK_FRAMES) this.emitLows();
    this.startFrame += frames;
  }
}
