import { LoudnessMeter } from '../../dsp/loudness';
import type { Job } from '../../job';
import { predictLoudness } from './prediction';
import { reported } from '../reported';
import type { LevelEnvelope } from './envelope';
import { limited, type Premaster } from '../premaster';
import type { Round } from '../../model/render';

interface CheckSetup {
  premaster: Premaster;
  gainDb: number;
  limitDb: number;
}

interface CheckRender {
  lufs: number | null;
  /** How much louder it measured than its prediction. */
  biasLu: number;
}

async function measure(first: LevelEnvelope, setup: CheckSetup, job: Job, rounds: Round[]): Promise<CheckRender> {
  const { premaster, gainDb, limitDb } = setup;
  const rack = premaster.newRack();
  const meter = new LoudnessMeter(rack.sampleRate, rack.channels);
  const blocks = limited(rack, premaster.chunks(rack, { keeps: true }), gainDb, limitDb, rack.channels);
  for await (const block of reported(blocks, first.frames, job, { stage: 'tuning', rounds: [...rounds] })) {
    meter.push(block);
  }
  const lufs = meter.integratedLufs();
  return { lufs, biasLu: (lufs ?? 0) - (predictLoudness(first, gainDb, limitDb).lufs ?? 0) };
}

const latest = new WeakMap<LevelEnvelope, { key: string; check: CheckRender }>();

/** A render that is measured and not written. An envelope's latest is kept, so that an export needs no second one. */
export async function checkRender(
  first: LevelEnvelope,
  setup: CheckSetup,
  job: Job,
  rounds: Round[],
): Promise<CheckRender> {
  const key = `${setup.gainDb} ${setup.limitDb}`;
  const known = latest.get(first);
  if (known?.key === key) return known.check;
  const check = await measure(first, setup, job, rounds);
  latest.set(first, { key, check });
  return check;
}
