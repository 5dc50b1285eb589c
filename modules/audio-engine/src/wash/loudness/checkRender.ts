import { LoudnessMeter } from '../../dsp/loudness';
import type { Job } from '../../job';
import { predictLoudness } from './prediction';
import { reported } from '../reported';
import { EnvelopeMeter, type LevelEnvelope } from './envelope';
import { limited, type Premaster, type PremasterChunk } from '../premaster';
import type { Round } from '../../model/render';

interface CheckSetup {
  premaster: Premaster;
  gainDb: number;
  limitDb: number;
  /** The premaster has an equalizer that the first envelope did not, so it is metered again on the way. */
  remeasures: boolean;
}

interface CheckRender {
  lufs: number | null;
  /** How much louder it measured than its prediction. */
  biasLu: number;
  /** The one that holds for the premaster. */
  envelope: LevelEnvelope;
  /** That envelope's loudness at unity gain with no limiter. */
  premasterLufs: number | null;
}

async function measure(first: LevelEnvelope, setup: CheckSetup, job: Job, rounds: Round[]): Promise<CheckRender> {
  const { premaster, gainDb, limitDb, remeasures } = setup;
  const rack = premaster.newRack();
  const envelopeMeter = remeasures ? new EnvelopeMeter(premaster, rack) : null;
  async function* metered(): AsyncGenerator<PremasterChunk> {
    for await (const chunk of premaster.chunks(rack, { keeps: true })) {
      envelopeMeter?.push(chunk.lanes);
      yield chunk;
    }
  }
  const meter = new LoudnessMeter(rack.sampleRate, rack.channels);
  const blocks = limited(rack, metered(), gainDb, limitDb, rack.channels);
  for await (const block of reported(blocks, first.frames, job, { stage: 'tuning', rounds: [...rounds] })) {
    meter.push(block);
  }
  const envelope = envelopeMeter?.envelope ?? first;
  const lufs = meter.integratedLufs();
  const unlimitedLufs = predictLoudness(envelope, gainDb, Infinity).lufs;
  return {
    lufs,
    biasLu: (lufs ?? 0) - (predictLoudness(envelope, gainDb, limitDb).lufs ?? 0),
    envelope,
    premasterLufs: unlimitedLufs === null ? null : unlimitedLufs - gainDb,
  };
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
