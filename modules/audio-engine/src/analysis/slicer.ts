import * as binary from '../../generated/kernels/slice';
import { kernelFactory } from '../dsp/kernel';
import { clamp } from '../dsp/level';
import { MAX_BLOCK_FRAMES, type Block } from '../ports';

interface SliceKernel {
  left: WebAssembly.Global;
  right: WebAssembly.Global;
  lowLeft: WebAssembly.Global;
  lowRight: WebAssembly.Global;
  figures: WebAssembly.Global;
  longestFlat: WebAssembly.Global;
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
  longest: number;
  /** Their height, as a fraction of full scale. */
  level: number;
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
    this.lows = [lowLeft, lowRight]
      .slice(0, channels)
      .map((at) => new Float32Array(memory.buffer, at.value, MAX_BLOCK_FRAMES));
    this.figures = new Float32Array(memory.buffer, figures.value, 9);
  }

  push(block: Block): void {
    for (let at = 0; at < block[0].length;) {
      const frames = Math.min(block[0].length - at, this.sliceFrames - this.frames);
      for (let channel = 0; channel < block.length; channel++) {
        this.samples[channel].set(block[channel].subarray(at, at + frames), this.frames);
      }
      this.frames += frames;
      at += frames;
      if (this.frames === this.sliceFrames) this.emit();
    }
  }

  /** Hands on the last, shorter slice. Afterwards `startFrame` is the track's length. */
  finish(): void {
    this.samples = this.samples.map((samples) => samples.subarray(0, this.frames));
    if (this.frames > 0) this.emit();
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

  /** `null` without any at or above `leastLevel`. */
  flatTops(leastLevel: number): FlatTops | null {
    let found: FlatTops | null = null;
    for (let side = 0; side < 2 * this.addresses.length; side++) {
      const extreme = this.figures[4 * (side >> 1) + (side & 1)];
      if (Math.abs(extreme) < leastLevel) continue;
      const samples = this.kernel.flatSamples(this.addresses[side >> 1], this.frames, extreme);
      if (samples === 0) continue;
      found ??= { samples: 0, longest: 0, level: 0 };
      found.samples += samples;
      found.longest = Math.max(found.longest, this.kernel.longestFlat.value);
      found.level = Math.max(found.level, Math.abs(extreme));
    }
    return found;
  }

  private emitLows(): void {
    this.onLows(this.lows.map((samples) => samples.subarray(0, this.lowFrames)));
    this.lowFrames = 0;
  }

  private emit(): void {
    this.kernel.measure(this.frames);
    this.onSlice();
    this.lowFrames = this.kernel.decimate(this.frames, this.lowFrames);
    if (this.lowFrames >= LOW_BLOCK_FRAMES) this.emitLows();
    this.startFrame += this.frames;
    this.frames = 0;
  }
}
