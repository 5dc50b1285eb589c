import type { LevelEnvelope } from './envelope';
import * as binary from '../../../generated/kernels/limitedPower';
import { kernelFactory } from '../../dsp/kernel';
import { dbToGain, gainToDb } from '../../dsp/level';
import { LimiterGain } from '../../dsp/limiterGain';
import { gatedLufs, MOMENTARY_STEPS, powerToLufs, STEPS_PER_SECOND } from '../../dsp/loudnessScale';

export interface Prediction {
  lufs: number | null;
  limiterMaxDb: number;
  /** The share of the track in which the limiter takes off more than 1 dB. */
  limiterShare: number;
}

const WORKING_GAIN = dbToGain(-1);

const createKernel = kernelFactory<
  Record<'BATCH' | 'powers' | 'edges' | 'totals' | 'lowestGain' | 'workingEntries', WebAssembly.Global> & {
    restart(): void;
    add(first: number, end: number, workingGain: number): void;
  }
>(binary);

// A solve makes dozens of predictions, and a browser has room for few kernels at a time.
let kernel: ReturnType<typeof createKernel>;
let limiter: LimiterGain;

/**
 * Runs the limiter's own gain over an envelope, and so tells what a render would measure without making one.
 * `biasLu` is added to its loudness.
 */
export function predictLoudness(envelope: LevelEnvelope, gainDb: number, limitDb: number, biasLu = 0): Prediction {
  const { sampleRate, frames, entryFrames, peaks, powers } = envelope;
  (kernel ??= createKernel()).restart();
  const batch: number = kernel.BATCH.value;
  const [batchPowers, edges] = [kernel.powers, kernel.edges].map(
    ({ value }) => new Float32Array(kernel.memory.buffer, value, batch),
  );
  const totals = new Float64Array(kernel.memory.buffer, kernel.totals.value, batch + 1);
  limiter = new LimiterGain(dbToGain(limitDb - gainDb), sampleRate / entryFrames, batch, limiter);
  const boost = dbToGain(gainDb) ** 2;
  const stepEntries = Math.round(sampleRate / STEPS_PER_SECOND) / entryFrames;
  const stepPowers = new Float64Array(Math.floor(frames / (stepEntries * entryFrames)));

  let step = 0;
  let counted = 0;
  // The gains come late, so the first batch starts before the track.
  for (let first = -limiter.delayCells; first < powers.length; first += batch) {
    edges.fill(0).set(peaks.subarray(first + limiter.delayCells).subarray(0, batch));
    limiter.run(edges);
    batchPowers.set(powers.subarray(Math.max(0, first), first + batch), Math.max(0, -first));
    kernel.add(-first, powers.length - first, WORKING_GAIN);
    for (let end; step < stepPowers.length && (end = (step + 1) * stepEntries - first) < batch; step++) {
      const whole = Math.floor(end);
      const total = totals[whole] + (end - whole) * (totals[whole + 1] - totals[whole]);
      stepPowers[step] = (boost * (total - counted)) / stepEntries;
      counted = total;
    }
  }

  const lufs =
    stepPowers.length < MOMENTARY_STEPS
      ? powerToLufs((boost * totals[batch] * entryFrames) / frames)
      : gatedLufs(stepPowers);
  return {
    lufs: lufs === null ? null : lufs + biasLu,
    limiterMaxDb: gainToDb(1 / kernel.lowestGain.value),
    limiterShare: kernel.workingEntries.value / powers.length,
  };
}
