import type { LevelEnvelope } from './envelope';
import { dbToGain, gainToDb } from '../../dsp/level';
import { LimiterGain } from '../../dsp/limiterGain';
import { gatedLufs, MOMENTARY_STEPS, powerToLufs, STEPS_PER_SECOND } from '../../dsp/loudnessScale';
import { sum } from '../../dsp/statistics';

export interface Prediction {
  lufs: number | null;
  limiterMaxDb: number;
  /** The share of the track in which the limiter takes off more than 1 dB. */
  limiterShare: number;
}

const WORKING_GAIN = dbToGain(-1);
const BATCH = 4096;

/** Gives the limiter's mean gain over each entry of an envelope, a batch at a time. */
function* limiterGains(envelope: LevelEnvelope, threshold: number): Generator<Float32Array> {
  const { peaks, sampleRate, entryFrames, highestPeak } = envelope;
  const limiter = highestPeak > threshold ? new LimiterGain(threshold, sampleRate / entryFrames, BATCH) : null;
  const delay = limiter?.delayCells ?? 0;
  const batch = new Float32Array(BATCH).fill(1);
  let lastEdge = 1;
  for (let start = 0; start < peaks.length + delay; start += BATCH) {
    if (limiter) {
      batch.fill(0).set(peaks.subarray(start, start + BATCH));
      limiter.run(batch);
      lastEdge = toMidpoints(batch, lastEdge);
    }
    yield batch.subarray(start === 0 ? delay : 0, peaks.length + delay - start);
  }
}

/** Gives the last edge, for the next batch. */
function toMidpoints(edges: Float32Array, lastEdge: number): number {
  let previous = lastEdge;
  for (let at = 0; at < edges.length; at++) {
    const edge = edges[at];
    edges[at] = (previous + edge) / 2;
    previous = edge;
  }
  return previous;
}

/** Sums limited entries into the 100 ms steps that loudness is gated on. */
class Tally {
  readonly stepFrames: number;
  readonly energies: Float64Array;
  lowestGain = 1;
  workingEntries = 0;
  private entry = 0;

  constructor(private readonly envelope: LevelEnvelope) {
    this.stepFrames = Math.round(envelope.sampleRate / STEPS_PER_SECOND);
    this.energies = new Float64Array(Math.ceil((envelope.powers.length * envelope.entryFrames) / this.stepFrames) + 1);
  }

  add(gains: Float32Array): void {
    const { energies, stepFrames, entry } = this;
    const { powers, entryFrames } = this.envelope;
    let { lowestGain, workingEntries } = this;
    let step = Math.floor((entry * entryFrames) / stepFrames);
    let room = (step + 1) * stepFrames - entry * entryFrames;
    let total = 0;
    for (let at = 0; at < gains.length; at++) {
      const gain = gains[at];
      if (gain < lowestGain) lowestGain = gain;
      if (gain < WORKING_GAIN) workingEntries++;
      const power = powers[entry + at] * gain * gain;
      total += power;
      room -= entryFrames;
      if (room <= 0) {
        const spilled = (-room * power) / entryFrames;
        energies[step++] += (total - spilled) * entryFrames;
        total = spilled;
        room += stepFrames;
      }
    }
    energies[step] += total * entryFrames;
    this.entry += gains.length;
    this.lowestGain = lowestGain;
    this.workingEntries = workingEntries;
  }
}

/**
 * Runs the limiter's own gain over an envelope, and so tells what a render would measure without making one.
 * `biasLu` is added to its loudness.
 */
export function predictLoudness(envelope: LevelEnvelope, gainDb: number, limitDb: number, biasLu = 0): Prediction {
  const tally = new Tally(envelope);
  for (const gains of limiterGains(envelope, dbToGain(limitDb - gainDb))) tally.add(gains);
  const { energies, stepFrames } = tally;
  const boost = dbToGain(gainDb) ** 2;
  const wholeSteps = energies.subarray(0, Math.floor(envelope.frames / stepFrames));
  const lufs =
    wholeSteps.length < MOMENTARY_STEPS
      ? powerToLufs((boost * sum(energies)) / envelope.frames)
      : gatedLufs(wholeSteps.map((energy) => (boost * energy) / stepFrames));
  return {
    lufs: lufs === null ? null : lufs + biasLu,
    limiterMaxDb: gainToDb(1 / tally.lowestGain),
    limiterShare: tally.workingEntries / envelope.powers.length,
  };
}
