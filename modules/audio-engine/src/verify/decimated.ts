// A track decimated to what mastering leaves recognisable: about 4,000 samples a second, without the
// bass, whose level and phase the low cut and mono bass change most. Higher sounds fold into it, alike in any file.
import * as binary from '../../generated/kernels/decimate';
import { steepHighPass } from '../dsp/filterShape';
import { kernelFactory } from '../dsp/kernel';
import { clamp } from '../dsp/level';
import type { Block } from '../ports';

const DECIMATED_RATE = 4000;
/** What the kernel has room for. */
const MAX_STEP = 256;
const LOWEST_HZ = 300;
/** About 10 ms, and about half a second. */
export const BIN_SAMPLES = 40;
const WINDOW_BINS = 50;
const WINDOW_SAMPLES = WINDOW_BINS * BIN_SAMPLES;

export interface DecimatedChannel {
  samples: Float32Array;
  /** For each bin, the mean power of `samples`, and of the full-range signal without its DC. */
  binPowers: Float32Array;
  fullPowers: Float32Array;
}

/** One window of each channel. */
export type DecimatedWindow = DecimatedChannel[];

function framesPerSample(sampleRate: number): number {
  return clamp(Math.round(sampleRate / DECIMATED_RATE), 1, MAX_STEP);
}

export function decimatedSampleMs(sampleRate: number): number {
  return (1000 * framesPerSample(sampleRate)) / sampleRate;
}

const createKernel = kernelFactory<
  Record<'FRAMES' | 'SAMPLES' | 'BIN_POWERS' | 'FULL_POWERS', WebAssembly.Global> & {
    configure(corner: number, firstDamping: number, secondDamping: number): void;
    decimate(bins: number, binSamples: number, step: number): void;
  }
>(binary);

/** Decimates the first `bins` of what was put in `frames`. Its filter carries on from call to call. */
function createLane(
  sampleRate: number,
  step: number,
): { frames: Float32Array; decimate(bins: number): DecimatedChannel } {
  const kernel = createKernel();
  const view = ({ value }: WebAssembly.Global, length: number): Float32Array =>
    new Float32Array(kernel.memory.buffer, value, length);
  const [first, second] = steepHighPass(LOWEST_HZ, sampleRate / step);
  kernel.configure(first.corner, first.damping, second.damping);
  return {
    frames: view(kernel.FRAMES, step * WINDOW_SAMPLES),
    decimate(bins) {
      kernel.decimate(bins, BIN_SAMPLES, step);
      return {
        samples: view(kernel.SAMPLES, bins * BIN_SAMPLES).slice(),
        binPowers: view(kernel.BIN_POWERS, bins).slice(),
        fullPowers: view(kernel.FULL_POWERS, bins).slice(),
      };
    },
  };
}

/** Back-to-back windows, of which the last may be short. */
export async function* decimatedWindows(
  blocks: AsyncIterable<Block>,
  sampleRate: number,
  channels: number,
): AsyncGenerator<DecimatedWindow, void> {
  const step = framesPerSample(sampleRate);
  const windowFrames = step * WINDOW_SAMPLES;
  const lanes = Array.from({ length: channels }, () => createLane(sampleRate, step));
  let filled = 0;
  const decimate = (): DecimatedWindow => lanes.map((lane) => lane.decimate(Math.floor(filled / step / BIN_SAMPLES)));
  for await (const block of blocks) {
    for (let taken = 0; taken < block[0].length;) {
      const count = Math.min(block[0].length - taken, windowFrames - filled);
      lanes.forEach(({ frames }, channel) => frames.set(block[channel].subarray(taken, taken + count), filled));
      taken += count;
      filled += count;
      if (filled < windowFrames) break;
      yield decimate();
      filled = 0;
    }
  }
  if (filled > 0) yield decimate();
}

/** The same window of one channel, in the file and in its source. */
export interface ChannelPair {
  file: DecimatedChannel;
  source: DecimatedChannel;
}

function shortened({ samples, binPowers, fullPowers }: DecimatedChannel, bins: number): DecimatedChannel {
  return {
    samples: samples.subarray(0, bins * BIN_SAMPLES),
    binPowers: binPowers.subarray(0, bins),
    fullPowers: fullPowers.subarray(0, bins),
  };
}

/** Pairs each channel of the file with its source, over the bins that both have. */
export function pairChannels(file: DecimatedWindow, source: DecimatedWindow): ChannelPair[] {
  const bins = Math.min(file[0].binPowers.length, source[0].binPowers.length);
  return file.map((decimated, channel) => ({
    file: shortened(decimated, bins),
    source: shortened(source[Math.min(channel, source.length - 1)], bins),
  }));
}
