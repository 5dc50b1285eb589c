import { LoudnessMeter } from '../dsp/loudness';
import type { Job } from '../job';
import { forecast } from './forecast';
import { limited } from './limitedPass';
import { reported } from './reported';
import { Surveyor, type Survey } from './survey';
import type { Chunk, TonePass } from './tonePass';
import type { Round } from '../model/render';

interface TrialSetup {
  pass: TonePass;
  gainDb: number;
  limitDb: number;
  /** The pass has an equalizer that the first survey did not, so it is surveyed again on the way. */
  resurveys: boolean;
}

interface Trial {
  lufs: number | null;
  /** How much louder it measured than its forecast. */
  biasLu: number;
  /** The one that holds for the pass. */
  survey: Survey;
  /** That survey's loudness at unity gain with no limiter. */
  surveyLufs: number | null;
}

async function measure(first: Survey, setup: TrialSetup, job: Job, rounds: Round[]): Promise<Trial> {
  const { pass, gainDb, limitDb, resurveys } = setup;
  const rack = pass.newRack();
  const surveyor = resurveys ? new Surveyor(pass, rack) : null;
  async function* surveyed(): AsyncGenerator<Chunk> {
    for await (const chunk of pass.chunks(rack, { keeps: true })) {
      surveyor?.push(chunk.lanes);
      yield chunk;
    }
  }
  const meter = new LoudnessMeter(rack.sampleRate, rack.channels);
  const blocks = limited(rack, surveyed(), gainDb, limitDb, rack.channels);
  for await (const block of reported(blocks, first.frames, job, { stage: 'tuning', rounds: [...rounds] })) {
    meter.push(block);
  }
  const survey = surveyor?.survey ?? first;
  const lufs = meter.integratedLufs();
  const unlimitedLufs = forecast(survey, gainDb, Infinity).lufs;
  return {
    lufs,
    biasLu: (lufs ?? 0) - (forecast(survey, gainDb, limitDb).lufs ?? 0),
    survey,
    surveyLufs: unlimitedLufs === null ? null : unlimitedLufs - gainDb,
  };
}

const latest = new WeakMap<Survey, { key: string; trial: Trial }>();

/** A render that is measured and not written. A survey's latest is kept, so that an export needs no second one. */
export async function trialOf(first: Survey, setup: TrialSetup, job: Job, rounds: Round[]): Promise<Trial> {
  const key = `${setup.gainDb} ${setup.limitDb}`;
  const known = latest.get(first);
  if (known?.key === key) return known.trial;
  const trial = await measure(first, setup, job, rounds);
  latest.set(first, { key, trial });
  return trial;
}
