import { kernelFactory } from './kernel';
import { clamp } from './level';
import * as binary from '../../generated/kernels/inpaint';
import type { Block } from '../ports';

const createKernel = kernelFactory<
  Record<
    'CAPACITY' | 'MAX_HOP' | 'MAX_HOPS' | 'CHANNEL_BYTES' | 'samples' | 'lowest' | 'highest',
    WebAssembly.Global
  > & {
    configure(hop: number): void;
    inpaint(channels: number, hops: number, rounds: number, first: number, last: number): void;
  }
>(binary);

const LEAST_HOP = 64;
/** Against the level of the sound. */
const THRESHOLD = { first: 0.05, last: 0.0003 };

/** Samples of one channel that are lost, and the bounds within which they lay. */
export interface Gap {
  channel: number;
  start: number;
  end: number;
  lowest: number;
  highest: number;
}

/** Rebuilds gaps in a window of audio from the sound around them. */
export class Inpainter {
  /** The most that a window can hold. */
  readonly windowFrames: number;
  /** An estimate is poorer this near to a window's edge. A window is a whole number of these long. */
  readonly marginFrames: number;
  private readonly kernel = createKernel();
  private readonly hop: number;

  /** The sound is taken to be steady for about `frameMs`. The time taken goes with `rounds`. */
  constructor(
    sampleRate: number,
    frameMs: number,
    private readonly rounds = 30,
  ) {
    const { CAPACITY, MAX_HOP, MAX_HOPS } = this.kernel;
    this.hop = clamp(2 ** Math.round(Math.log2((sampleRate * frameMs) / 2000)), LEAST_HOP, MAX_HOP.value);
    this.windowFrames = Math.min(CAPACITY.value, MAX_HOPS.value * this.hop);
    this.marginFrames = 2 * this.hop;
    this.kernel.configure(this.hop);
  }

  /** `level` is the size of the samples beside the gaps. The result is valid until the next call. */
  fill(window: Block, gaps: readonly Gap[], level: number): Block {
    const { kernel } = this;
    const [samples, lows, highs] = [kernel.samples, kernel.lowest, kernel.highest].map(({ value }) =>
      window.map((known, channel) => {
        const copy = new Float32Array(kernel.memory.buffer, value + channel * kernel.CHANNEL_BYTES.value, known.length);
        copy.set(known);
        return copy;
      }),
    );
    for (const { channel, start, end, lowest, highest } of gaps) {
      samples[channel].fill(clamp(0, lowest, highest), start, end);
      lows[channel].fill(lowest, start, end);
      highs[channel].fill(highest, start, end);
    }
    kernel.inpaint(
      window.length,
      window[0].length / this.hop,
      this.rounds,
      level * THRESHOLD.first,
      level * THRESHOLD.last,
    );
    return samples;
  }
}
