import { resampledLength } from '../../dsp/resampledLength';
import type { Job } from '../../job';
import { measured } from '../../metering/metered';
import type { Block } from '../../ports';
import type { Premaster } from '../premaster';
import { reported } from '../reported';

/** What reaches the gain, reduced to the two numbers per stretch that decide loudness after limiting. */
export interface LevelEnvelope {
  sampleRate: number;
  frames: number;
  /** The length of one entry: a cell, or several on a long track. */
  entryFrames: number;
  /** True peaks. One under `floor`, which few targets limit, may read as 0. */
  peaks: Float32Array;
  floor: number;
  /** K-weighted power, summed over the channels. */
  powers: Float32Array;
  highestPeak: number;
}

/** Runs the track through everything ahead of the gain. */
export function measureEnvelope(premaster: Premaster, job: Job): Promise<LevelEnvelope> {
  const { sampleRate, request } = premaster;
  const { source, analysis } = request.profile;
  const frames = resampledLength(source.frames, source.sampleRate, sampleRate);
  async function* chunks(): AsyncGenerator<Block> {
    for await (const { lanes } of premaster.chunks(premaster.newRack(), 1, { keeps: true })) yield lanes;
  }
  return measured(
    'envelope',
    { sampleRate, channels: source.channels, frames, sourceLufs: analysis.integratedLufs ?? 0 },
    reported(chunks(), frames, job, { stage: 'tuning', rounds: [] }),
  );
}

let latest: { key: string; envelope: Promise<LevelEnvelope> } | null = null;

/** The latest envelope is kept, so that an export, or a new loudness or ceiling, needs no second one. */
export async function envelopeOf(premaster: Premaster, job: Job): Promise<LevelEnvelope> {
  const { key } = premaster;
  // Another job may still be measuring it, and that job's cancel or failure is not this one's.
  const known = latest?.key === key && (await latest.envelope.catch(() => null));
  if (known) return known;
  latest = { key, envelope: measureEnvelope(premaster, job) };
  return latest.envelope;
}
