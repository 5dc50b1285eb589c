import { TONE_GRID } from '../bandGrid';

/** The address of one of the texture kernel's signals. */
export type Signal = WebAssembly.Global;
export type Trait = (band: number) => number;

export type MomentsKernel = Record<'SUMS' | 'sums' | 'ones', WebAssembly.Global> & {
  memory: WebAssembly.Memory;
  watch(a: number, b: number): number;
  addProducts(weight: number): void;
};

/** The kernel's single precision is good for this many. */
const BATCH_FRAMES = 256;
/** A variance under this is rounding, as in a band that is empty. */
const STEADY = 1e-7;

/** Running sums of the products of signals, and what can be worked out from them. */
export class Moments {
  private readonly ones: Signal;
  private readonly batch: Float32Array;
  private readonly totals: Float64Array;
  private readonly products: Record<string, Float64Array> = {};
  private frames = 0;

  constructor(private readonly kernel: MomentsKernel) {
    this.ones = kernel.ones;
    this.batch = new Float32Array(kernel.memory.buffer, kernel.sums.value, kernel.SUMS.value);
    this.totals = new Float64Array(this.batch.length);
  }

  add(weight: number): void {
    this.kernel.addProducts(weight);
    if (++this.frames % BATCH_FRAMES === 0) this.settle();
  }

  /** Call it before a trait is read. */
  settle(): void {
    const { batch, totals } = this;
    for (let at = 0; at < batch.length; at++) totals[at] += batch[at];
    batch.fill(0);
  }

  /** In the frames that `during` weighs. */
  mean(signal: Signal, during: Signal = this.ones): Trait {
    const [sums, weights] = [this.sumsOf(signal, during), this.sumsOf(during, this.ones)];
    return (band) => sums[band] / weights[band] || 0;
  }

  /** With the band of `b` that lies `shift` further up. */
  correlation(a: Signal, b: Signal, shift = 0): Trait {
    const weights = this.sumsOf(this.ones, this.ones);
    const covariance = (x: Signal, y: Signal, by = 0): Trait => {
      const [both, xs, ys] = [this.sumsOf(x, y, by), this.sumsOf(x, this.ones), this.sumsOf(y, this.ones)];
      return (band) => (both[band] - (xs[band] * ys[band + by]) / weights[0]) / weights[0];
    };
    const [shared, ofA, ofB] = [covariance(a, b, shift), covariance(a, a), covariance(b, b)];
    return (band) =>
      band + shift < TONE_GRID.count
        ? shared(band) / Math.sqrt((ofA(band) + STEADY) * (ofB(band + shift) + STEADY)) || 0
        : 0;
  }

  private sumsOf(a: Signal, b: Signal, shift = 0): Float64Array {
    const factors = [a.value, b.value + shift * Float32Array.BYTES_PER_ELEMENT] as const;
    return (this.products[factors.join()] ??= this.totals.subarray(this.kernel.watch(...factors)));
  }
}
