// A spectrum fine enough to tell 50 Hz from a low G, of whatever never stops.
import * as binary from '../../../generated/kernels/lines';
import { kernelFactory } from '../../dsp/kernel';
import { Reblocker } from '../../dsp/reblocker';
import type { Block } from '../../ports';
import { FrameSample } from '../frameSample';

const createKernel = kernelFactory<
  Record<'FRAME' | 'MAX_FRAMES' | 'BINS' | 'left' | 'right' | 'sorted', WebAssembly.Global> & {
    add(row: number, length: number): void;
    sort(first: number, end: number): void;
  }
>(binary);

export interface LineSpectrum {
  binHz: number;
  /** Up to about 1 kHz: the mean square of a steady tone in each bin, with the channels' powers added. */
  powers: Float32Array;
  /** Each bin's upper quartile over its lower one. */
  swings: Float32Array;
}

/** The share of a tone's power that the slicer's low-rate copy keeps: the response of a Hann kernel four frames long. */
function keptShare(cyclesPerFrame: number): number {
  const cycles = 4 * cyclesPerFrame;
  return (Math.sin(Math.PI * cycles) / (Math.PI * cycles * (1 - cycles ** 2))) ** 2;
}

let keptShares: Float64Array | undefined;

/** Keeps a few frames of nearly 3 s from all over the track, and so costs next to nothing while the audio streams. */
export class LineLog {
  private readonly kernel = createKernel();
  private readonly size: number = this.kernel.FRAME.value;
  private readonly buffers: Float32Array[];
  private readonly reblocker: Reblocker;
  private readonly samples: FrameSample[];

  constructor(
    private readonly lowRate: number,
    channels: number,
  ) {
    this.buffers = Array.from({ length: channels }, () => new Float32Array(this.size));
    this.reblocker = new Reblocker(this.buffers, this.size / 2);
    this.samples = this.buffers.map(() => new FrameSample(this.size, this.kernel.MAX_FRAMES.value));
  }

  push(lows: Block): void {
    for (const frame of this.reblocker.push(lows)) frame.forEach((samples, at) => this.samples[at].add(samples));
  }

  /** Ends the audio, and gives the number of frames. */
  finish(): number {
    const { memory, left, right, add } = this.kernel;
    const channels = this.samples.map((sample) => sample.frames());
    const frames: Block[] = channels[0].map((_, at) => channels.map((channel) => channel[at]));
    if (frames.length === 0) frames.push(this.buffers.map((buffer) => buffer.subarray(0, this.reblocker.filled)));
    frames.forEach((frame, row) => {
      frame.forEach((samples, side) => new Float32Array(memory.buffer, [left, right][side].value).set(samples));
      add(row, frame[0].length);
    });
    return frames.length;
  }

  /** Of the frames from `first` up to `end`, each bin's level in the one that `share` of them lie under. */
  steadyPart(first: number, end: number, share: number): LineSpectrum {
    const { memory, sorted, BINS, sort } = this.kernel;
    sort(first, end);
    const [levels, lower, upper] = [share, 0.25, 0.75].map((part) => {
      const start = BINS.value * Math.round(part * (end - first - 1));
      return new Float32Array(memory.buffer, sorted.value).subarray(start, start + BINS.value);
    });
    keptShares ??= new Float64Array(levels.length).map((_, bin) => keptShare((bin + 0.5) / this.size));
    const [powers, swings] = [levels.slice(), upper.slice()];
    for (let bin = 0; bin < powers.length; bin++) {
      powers[bin] /= keptShares[bin];
      swings[bin] /= lower[bin];
    }
    return { binHz: this.lowRate / this.size, powers, swings };
  }
}
