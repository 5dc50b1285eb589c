// A spectrum fine enough to tell 50 Hz from a low G, of whatever never stops.
import { Fft } from '../../dsp/fft';
import { Reblocker } from '../../dsp/reblocker';
import { mean, percentile, sum } from '../../dsp/statistics';
import type { Block } from '../../ports';
import { FrameSample } from '../frameSample';

/** Nearly 3 s of the low-rate copy. */
const FRAME = 8192;
const SAMPLED_FRAMES = 30;
/** About one cycle of the mains. */
const CELL = 64;
const HIGHEST_HZ = 1040;
/** All cells as quiet as this share of them count alike, so that one dip does not decide a frame. */
const QUIET_SHARE = 0.1;
const DEEPEST_PAUSE = 1e-6;

export interface FineFrames {
  binHz: number;
  /** In time order: the mean square of a steady tone in each bin, with the channels' powers added. */
  frames: Float32Array[];
}

export interface LineSpectrum {
  binHz: number;
  powers: Float32Array;
  /** Each bin's upper quartile over its lower one. */
  swings: Float32Array;
}

function isMuted(frame: Block, cell: number): boolean {
  return frame.every((samples) => samples.subarray(cell * CELL, (cell + 1) * CELL).every((sample) => sample === 0));
}

/** Weights under a Hann window that fall as a cell gets louder, so that the pauses outweigh the words. */
function cellWeights(frame: Block): Float32Array {
  const cells = Math.floor(frame[0].length / CELL);
  const powers = new Float32Array(cells);
  for (const samples of frame) {
    const offset = mean(samples);
    for (let cell = 0; cell < cells; cell++) {
      let energy = 0;
      for (let at = cell * CELL; at < (cell + 1) * CELL; at++) energy += (samples[at] - offset) ** 2;
      powers[cell] += energy;
    }
  }
  const deepest = DEEPEST_PAUSE * mean(powers);
  // A muted pause says nothing of the hum under the words.
  for (let cell = 0; cell < cells; cell++) if (isMuted(frame, cell)) powers[cell] = Infinity;
  const quiet = Math.max(percentile(powers.filter(Number.isFinite), QUIET_SHARE), deepest, Number.MIN_VALUE);
  // Each stands at the edge between two cells.
  return Float32Array.from({ length: cells + 1 }, (_, edge) => {
    const loudest = Math.max(quiet, powers[edge - 1] ?? 0, powers[edge] ?? 0);
    return (Math.sin((Math.PI * edge) / Math.max(1, cells)) ** 2 * quiet) / loudest;
  });
}

function weigh(samples: Float32Array, weights: Float32Array, target: Float32Array): void {
  const offset = mean(samples);
  for (let cell = 0, at = 0; cell < weights.length - 1; cell++) {
    const slope = (weights[cell + 1] - weights[cell]) / CELL;
    for (let step = 0; step < CELL; step++, at++) target[at] = (samples[at] - offset) * (weights[cell] + slope * step);
  }
}

function tonePowers(fft: Fft, frame: Block, bins: number): Float32Array {
  const { real, imaginary } = fft;
  const weights = cellWeights(frame);
  const parts = [real.fill(0), imaginary.fill(0)];
  frame.forEach((samples, channel) => weigh(samples, weights, parts[channel]));
  fft.transform();
  const scale = (CELL * sum(weights) || 1) ** -2;
  const powers = new Float32Array(bins);
  for (let bin = 1, mirror = FRAME - 1; bin < bins; bin++, mirror--) {
    powers[bin] = scale * (real[bin] ** 2 + imaginary[bin] ** 2 + real[mirror] ** 2 + imaginary[mirror] ** 2);
  }
  return powers;
}

/** The share of a tone's power that the slicer's low-rate copy keeps: the response of a Hann kernel four frames long. */
function keptShare(bin: number): number {
  const cycles = (4 * bin + 0.5) / FRAME;
  return (Math.sin(Math.PI * cycles) / (Math.PI * cycles * (1 - cycles ** 2))) ** 2;
}

/** Keeps a few frames from all over the track, and so costs next to nothing while the audio streams. */
export class LineLog {
  private readonly buffers: Float32Array[];
  private readonly reblocker: Reblocker;
  private readonly samples: FrameSample[];

  constructor(
    private readonly lowRate: number,
    channels: number,
  ) {
    this.buffers = Array.from({ length: channels }, () => new Float32Array(FRAME));
    this.reblocker = new Reblocker(this.buffers, FRAME / 2);
    this.samples = this.buffers.map(() => new FrameSample(FRAME, SAMPLED_FRAMES));
  }

  push(lows: Block): void {
    for (const frame of this.reblocker.push(lows)) frame.forEach((samples, at) => this.samples[at].add(samples));
  }

  finish(): FineFrames {
    const channels = this.samples.map((sample) => sample.frames());
    const frames: Block[] = channels[0].map((_, at) => channels.map((channel) => channel[at]));
    if (frames.length === 0) frames.push(this.buffers.map((buffer) => buffer.subarray(0, this.reblocker.filled)));
    const binHz = this.lowRate / FRAME;
    const fft = new Fft(FRAME);
    return { binHz, frames: frames.map((frame) => tonePowers(fft, frame, Math.floor(HIGHEST_HZ / binHz))) };
  }
}

/** Each bin's level in the frame that `share` of the frames lie under. */
export function steadyPart({ binHz, frames }: FineFrames, share: number): LineSpectrum {
  const [rank, lower, upper] = [share, 0.25, 0.75].map((part) => Math.round(part * (frames.length - 1)));
  const [powers, swings] = [new Float32Array(frames[0].length), new Float32Array(frames[0].length)];
  const column = new Float32Array(frames.length);
  for (let bin = 0; bin < powers.length; bin++) {
    for (let at = 0; at < column.length; at++) column[at] = frames[at][bin];
    column.sort();
    powers[bin] = column[rank] / keptShare(bin);
    swings[bin] = column[upper] / column[lower];
  }
  return { binHz, powers, swings };
}
