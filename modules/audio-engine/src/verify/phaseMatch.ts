// Taking out noise or hum turns some frequencies down, which can leave a waveform little like its source's. What is
// left still has the source's phase at each frequency, and other sound does not.
import type { ChannelPair } from './decimated';
import * as binary from '../../generated/kernels/phaseMatch';
import { kernelFactory } from '../dsp/kernel';
import { clamp } from '../dsp/level';
import { dot } from '../dsp/statistics';

const FRAMES = 3;
/** The match, from 0 to 1, that is asked of many frequencies and of very few. */
const LEAST_MATCH = { many: 0.5, few: 0.95 };
/** Over n frequencies, unrelated sound matches better than this over √n once in a hundred times. */
const CHANCE = 3;

const createKernel = kernelFactory<
  Record<'SIZE' | 'FILE' | 'SOURCE' | 'cosines' | 'sines' | 'weights' | 'squares', WebAssembly.Global> & {
    compare(fileGain: number, sourceGain: number): void;
  }
>(binary);
let shared: ReturnType<typeof createKernel> | undefined;

/** A frequency counts by its power in the file, and less where the source has much more of it. */
export function isInPhase({ file, source }: ChannelPair): boolean {
  const kernel = (shared ??= createKernel());
  const size: number = kernel.SIZE.value;
  const inputs = [kernel.FILE, kernel.SOURCE].map(({ value }) => new Float32Array(kernel.memory.buffer, value, size));
  const signals = [file.samples, source.samples];
  const [fileGain, sourceGain] = signals.map((samples) => 1 / Math.sqrt(dot(samples, samples) + 1e-20));
  const sums = { cosines: 0, sines: 0, weights: 0, squares: 0 };
  for (let frame = 0; frame < FRAMES; frame++) {
    const start = Math.round((frame * Math.max(0, file.samples.length - size)) / (FRAMES - 1));
    signals.forEach((samples, side) => inputs[side].fill(0).set(samples.subarray(start, start + size)));
    kernel.compare(fileGain, sourceGain);
    for (const name of ['cosines', 'sines', 'weights', 'squares'] as const) sums[name] += kernel[name].value;
  }
  const byChance = (CHANCE * Math.sqrt(sums.squares)) / sums.weights;
  return Math.hypot(sums.cosines, sums.sines) / sums.weights >= clamp(byChance, LEAST_MATCH.many, LEAST_MATCH.few);
}
