import * as binary from '../../generated/kernels/spectrum';
import type { Block } from '../ports';
import { kernelFactory } from './kernel';
import { clamp } from './level';
import { Reblocker } from './reblocker';

interface SpectrumKernel {
  left: WebAssembly.Global;
  right: WebAssembly.Global;
  edges: WebAssembly.Global;
  powers: WebAssembly.Global;
  beside: WebAssembly.Global;
  configure(size: number, bands: number): void;
  transform(withCross: boolean): void;
}

const createKernel = kernelFactory<SpectrumKernel>(binary);
const SIZES = { min: 64, max: 8192 };

export interface SpectrumSetup {
  sampleRate: number;
  channels: number;
  /** The frame is the power of two nearest to this length. */
  frameMs: number;
  /** Rising; one more than there are bands, and at most 65. A band above Nyquist reads 0. */
  edgesHz: readonly number[];
  /**
   * What is given beside each band's power. Its cross power is twice the mean of left times right, so that over the power
   * is its correlation. Its flatness, up to 1, is the harmonic mean of its bins over their plain mean: a note's is low.
   */
  beside: 'crossPower' | 'flatness';
}

/** `powers` is each band's mean square, added over the channels. Both arrays are valid only during the call. */
export type FrameListener = (powers: Float32Array, beside: Float32Array) => void;

/** Half a frame. */
export function hopFrames(sampleRate: number, frameMs: number): number {
  return clamp(2 ** Math.round(Math.log2((sampleRate * frameMs) / 1000)), SIZES.min, SIZES.max) / 2;
}

/** Band powers of half-overlapping Hann frames. Frame n is centred on sample (n + 1) x `hopFrames`. */
export class BandSpectrum {
  private readonly kernel = createKernel();
  private readonly reblocker: Reblocker;
  private readonly powers: Float32Array;
  private readonly beside: Float32Array;
  private readonly withCross: boolean;
  private hasEmitted = false;

  constructor(
    { sampleRate, channels, frameMs, edgesHz, beside }: SpectrumSetup,
    private readonly onFrame: FrameListener,
  ) {
    const { kernel } = this;
    const view = (at: WebAssembly.Global, length: number): Float32Array =>
      new Float32Array(kernel.memory.buffer, at.value, length);
    const size = 2 * hopFrames(sampleRate, frameMs);
    const bands = edgesHz.length - 1;
    kernel.configure(size, bands);
    view(kernel.edges, bands + 1).set(edgesHz.map((hz) => Math.min(size / 2, (hz * size) / sampleRate) + 0.5));
    const inputs = [kernel.left, kernel.right].slice(0, channels).map((at) => view(at, size));
    this.reblocker = new Reblocker(inputs, size / 2);
    this.powers = view(kernel.powers, bands);
    this.beside = view(kernel.beside, bands);
    this.withCross = beside === 'crossPower';
  }

  push(block: Block): void {
    for (const frames = this.reblocker.push(block); !frames.next().done;) this.emit();
  }

  /** A clip shorter than a frame still gets one. A longer one's last part is left out, since padding it would click. */
  finish(): void {
    if (!this.hasEmitted) this.emit();
  }

  private emit(): void {
    this.kernel.transform(this.withCross);
    this.onFrame(this.powers, this.beside);
    this.hasEmitted = true;
  }
}
