// An outline is a track reduced to what mastering leaves recognisable: about 4,000 samples a second, without the
// bass, whose level and phase the low cut and mono bass change most. Higher sounds fold into it, alike in any file.
import { steepHighPass, type FilterShape } from '../dsp/filterShape';
import type { Block } from '../ports';

const OUTLINE_RATE = 4000;
const LOWEST_HZ = 300;
/** About 10 ms, and about half a second. */
export const BIN_SAMPLES = 40;
const WINDOW_BINS = 50;
const WINDOW_SAMPLES = WINDOW_BINS * BIN_SAMPLES;

export interface ChannelOutline {
  samples: Float32Array;
  /** For each bin, the mean power of `samples`, and of the full-range signal. */
  binPowers: Float32Array;
  fullPowers: Float32Array;
}

/** One window of each channel. */
export type Outline = ChannelOutline[];

function framesPerSample(sampleRate: number): number {
  return Math.max(1, Math.round(sampleRate / OUTLINE_RATE));
}

export function outlineSampleMs(sampleRate: number): number {
  return (1000 * framesPerSample(sampleRate)) / sampleRate;
}

/** Filters in place, and carries its state from call to call. */
function createHighPass({ corner, damping }: FilterShape): (samples: Float32Array) => void {
  const scale = 1 / (1 + corner * (corner + damping));
  const state = new Float64Array(2);
  return (samples) => {
    let [band, low] = state;
    for (let at = 0; at < samples.length; at++) {
      const high = (samples[at] - (corner + damping) * band - low) * scale;
      low += 2 * corner * (band + corner * high);
      band += 2 * corner * high;
      samples[at] = high;
    }
    // Rounding keeps a decaying state out of the slow, subnormal range.
    state.set([Math.fround(band), Math.fround(low)]);
  };
}

function outlineChannel(frames: Float32Array, step: number, filters: ((s: Float32Array) => void)[]): ChannelOutline {
  const samples = new Float32Array(Math.floor(frames.length / step));
  const binPowers = new Float32Array(Math.floor(samples.length / BIN_SAMPLES));
  const fullPowers = new Float32Array(binPowers.length);
  for (let at = 0, frame = 0, power = 0; at < samples.length;) {
    let total = 0;
    for (const end = frame + step; frame < end; frame++) {
      total += frames[frame];
      power += frames[frame] * frames[frame];
    }
    samples[at++] = total / step;
    if (at % BIN_SAMPLES === 0) {
      fullPowers[at / BIN_SAMPLES - 1] = power / (BIN_SAMPLES * step);
      power = 0;
    }
  }
  for (const filter of filters) filter(samples);
  for (let bin = 0; bin < binPowers.length; bin++) {
    let power = 0;
    for (let at = bin * BIN_SAMPLES; at < (bin + 1) * BIN_SAMPLES; at++) power += samples[at] * samples[at];
    binPowers[bin] = power / BIN_SAMPLES;
  }
  return { samples, binPowers, fullPowers };
}

/** Back-to-back windows, of which the last may be short. */
export async function* outlinesOf(
  blocks: AsyncIterable<Block>,
  sampleRate: number,
  channels: number,
): AsyncGenerator<Outline, void> {
  const step = framesPerSample(sampleRate);
  const windowFrames = step * WINDOW_SAMPLES;
  const lanes = Array.from({ length: channels }, () => ({
    frames: new Float32Array(windowFrames),
    filters: steepHighPass(LOWEST_HZ, sampleRate / step).map(createHighPass),
  }));
  let filled = 0;
  const outline = (): Outline =>
    lanes.map(({ frames, filters }) => outlineChannel(frames.subarray(0, filled), step, filters));
  for await (const block of blocks) {
    for (let taken = 0; taken < block[0].length;) {
      const count = Math.min(block[0].length - taken, windowFrames - filled);
      lanes.forEach(({ frames }, channel) => frames.set(block[channel].subarray(taken, taken + count), filled));
      taken += count;
      filled += count;
      if (filled < windowFrames) break;
      yield outline();
      filled = 0;
    }
  }
  if (filled > 0) yield outline();
}

/** The same window of one channel, in the file and in its source. */
export interface OutlinePair {
  file: ChannelOutline;
  source: ChannelOutline;
}

function shortened({ samples, binPowers, fullPowers }: ChannelOutline, bins: number): ChannelOutline {
  return {
    samples: samples.subarray(0, bins * BIN_SAMPLES),
    binPowers: binPowers.subarray(0, bins),
    fullPowers: fullPowers.subarray(0, bins),
  };
}

/** Pairs each channel of the file with its source, over the bins that both have. */
export function pairOutlines(file: Outline, source: Outline): OutlinePair[] {
  const bins = Math.min(file[0].binPowers.length, source[0].binPowers.length);
  return file.map((outline, channel) => ({
    file: shortened(outline, bins),
    source: shortened(source[Math.min(channel, source.length - 1)], bins),
  }));
}
