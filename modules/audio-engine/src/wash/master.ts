import { envelopeOf, type LevelEnvelope } from './loudness/envelope';
import { leavingMontage } from './loudness/montage';
import { goalOf, solve, type Goal } from './loudness/solve';
import { Premaster } from './premaster';
import { reported } from './reported';
import { finiteOrNull, gainToDb } from '../dsp/level';
import { LoudnessMeter } from '../dsp/loudness';
import type { Track } from '../formats/track';
import type { Job } from '../job';
import type { MasterFigures, MasterRequest, Round } from '../model/render';
import type { Block } from '../ports';
import { ridden } from '../repairs/levelling';
import { repairedTrack } from '../repairs/repairedTrack';

export interface MasterShape {
  sampleRate: number;
  /** 2 makes a mono source stereo. */
  channels: number;
  /** Lowers the limiter while keeping the loudness, for a codec that overshoots. */
  extraHeadroomDb?: number;
}

export interface Master {
  /** Predicted from the envelope. Whoever measures the output has the last word on loudness and true peak. */
  figures: MasterFigures;
  /** The rounds that are finished before the final pass. */
  rounds: Round[];
  /** The final pass, with the source's exact length and timing. It reports no progress. */
  blocks(): AsyncIterable<Block>;
}

/** Where the limiter costs more loudness than this, the prediction is checked by a render that is not written. */
const CHECK_ABOVE_LU = 2;
/** A long track is not worth another pass: on a phone, each one crosses the bridge. */
const CHECK_UNDER_MS = 10 * 60 * 1000;

type Tuned = Pick<Master, 'figures' | 'rounds'>;

/** Each envelope's latest solve, so that the export of a render needs no second one. */
const solved = new WeakMap<LevelEnvelope, { goal: string; tuned: Tuned }>();

async function tune(premaster: Premaster, envelope: LevelEnvelope, goal: Goal, job: Job): Promise<Tuned> {
  const { channels, durationMs } = premaster.request.profile.source;
  const { limitDb } = goal;
  const peakAt = (gainDb: number, mostDb = limitDb): number | null =>
    finiteOrNull(Math.min(mostDb, gainToDb(envelope.highestPeak) + gainDb));

  const rounds: Round[] = [];
  const breathe = (): Promise<void> => job.checkpoint({ stage: 'tuning', fraction: 1, rounds: [...rounds] });
  let solution = await solve(envelope, goal, breathe);

  async function checkRender(gainDb: number): Promise<number | null> {
    const meter = new LoudnessMeter(premaster.sampleRate, channels);
    const blocks = premaster.limited(gainDb, limitDb, { keeps: true, envelope });
    for await (const block of reported(blocks, envelope.frames, job, { stage: 'tuning', rounds: [...rounds] })) {
      meter.push(block);
    }
    return meter.integratedLufs();
  }

  // The first round is the plain guess: the gain that the source's loudness calls for, and no limiter.
  const unlimitedAt = (gainDb: number): number | null =>
    solution.premasterLufs === null ? null : solution.premasterLufs + gainDb;
  const guessDb = goal.sourceLufs === null ? 0 : goal.targetLufs - goal.biasLu - goal.sourceLufs;
  rounds.push({ lufs: unlimitedAt(guessDb), truePeakDbtp: peakAt(guessDb, Infinity) });
  await breathe();

  const predictedLufs = solution.lufs ?? 0;
  const limitingCostLu = (unlimitedAt(solution.gainDb) ?? 0) - predictedLufs;
  if (limitingCostLu > CHECK_ABOVE_LU && durationMs < CHECK_UNDER_MS) {
    const measuredLufs = await checkRender(solution.gainDb);
    const lufs = measuredLufs === null ? predictedLufs : measuredLufs + goal.biasLu;
    rounds.push({ lufs, truePeakDbtp: peakAt(solution.gainDb) });
    solution = await solve(envelope, { ...goal, biasLu: goal.biasLu + lufs - predictedLufs }, breathe);
  }

  const { premasterLufs, ...figures } = solution;
  return { figures: { ...figures, truePeakDbtp: peakAt(figures.gainDb), iterations: rounds.length + 1 }, rounds };
}

/** Runs the source through its repairs and stages, and from that finds the gain and limiting for the final pass. */
export async function solveMaster(
  source: Track,
  request: MasterRequest,
  shape: MasterShape,
  job: Job,
): Promise<Master> {
  const { sampleRate, channels, extraHeadroomDb } = shape;
  const repaired = leavingMontage(source, repairedTrack(source, request), request.profile);
  const premaster = new Premaster(ridden(repaired, request), request, sampleRate);
  const envelope = await envelopeOf(premaster, job);
  const goal = goalOf(request, channels, extraHeadroomDb);
  const known = solved.get(envelope);
  const tuned = known?.goal === JSON.stringify(goal) ? known.tuned : await tune(premaster, envelope, goal, job);
  solved.set(envelope, { goal: JSON.stringify(goal), tuned });
  return {
    ...tuned,
    async *blocks() {
      for await (const block of premaster.limited(tuned.figures.gainDb, goal.limitDb, { envelope })) {
        yield block.length < channels ? [block[0], block[0]] : block;
      }
    },
  };
}
