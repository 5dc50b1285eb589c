import { finiteOrNull, gainToDb, powerToDb } from '../dsp/level';
import type { Track } from '../formats/track';
import type { Job } from '../job';
import type { MasterFigures, MasterRequest, Round } from '../model/render';
import type { Block } from '../ports';
import { allowsCheckRender, STANDARD_LUFS } from './findings';
import { predictLoudness } from './loudness/prediction';
import { allowedLimitingDb, solve } from './loudness/solve';
import { envelopeOf } from './loudness/envelope';
import { limited, Premaster } from './premaster';
import { checkRender } from './loudness/checkRender';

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

/** Covers dither and the differences between true-peak meters, and keeps a -0.1 ceiling clear of the clipping rule. */
const CEILING_MARGIN_DB = 0.08;

/** Where the limiter costs more loudness than this, the prediction is checked by a render that is not written. */
const CHECK_ABOVE_LU = 1;

/** Renders and measures the track, and from that finds the gain and limiting for the final pass. */
export async function solveMaster(track: Track, request: MasterRequest, shape: MasterShape, job: Job): Promise<Master> {
  const { profile, controls } = request;
  const { sampleRate, channels, extraHeadroomDb = 0 } = shape;
  const premaster = new Premaster(track, request, sampleRate);
  const envelope = await envelopeOf(premaster, job);
  const peakDb = gainToDb(envelope.highestPeak);
  // Mono is processed as mono, and reads 3 LU louder once it is on both channels.
  const doublingLu = powerToDb(channels / track.info.channels);
  const goal = {
    targetLufs: controls.targetLufs - doublingLu,
    standardLufs: STANDARD_LUFS[profile.content] - doublingLu,
    ceilingDb: controls.ceilingDbtp - CEILING_MARGIN_DB,
    extraHeadroomDb,
  };
  const roundOf = (lufs: number | null, gainDb: number, ceilingDb: number): Round => ({
    lufs: lufs === null ? null : lufs + doublingLu,
    truePeakDbtp: finiteOrNull(Math.min(ceilingDb, peakDb + gainDb)),
  });

  // The first round is the plain guess: the gain that the source's loudness calls for, and no limiter.
  const guessDb = goal.targetLufs - (profile.analysis.integratedLufs ?? goal.targetLufs);
  const guessLufs = predictLoudness(envelope, guessDb, Infinity).lufs;
  const rounds = [roundOf(guessLufs, guessDb, Infinity)];
  await job.checkpoint({ stage: 'tuning', fraction: 1, rounds: [...rounds] });

  const premasterLufs = guessLufs === null ? null : guessLufs - guessDb;
  const limitDb = goal.ceilingDb - extraHeadroomDb;
  let solution = solve(envelope, premasterLufs, goal);
  const limitingCostLu = (premasterLufs ?? 0) + solution.gainDb - (solution.lufs ?? 0);
  if (limitingCostLu > CHECK_ABOVE_LU && allowsCheckRender(profile)) {
    const { gainDb } = solution;
    const check = await checkRender(envelope, { premaster, gainDb, limitDb }, job, rounds);
    rounds.push(roundOf(check.lufs, gainDb, limitDb));
    solution = solve(envelope, premasterLufs, goal, check.biasLu);
  }

  return {
    figures: {
      ...solution,
      ...roundOf(solution.lufs, solution.gainDb, limitDb),
      iterations: rounds.length + 1,
    },
    rounds,
    blocks: () => {
      const rack = premaster.newRack();
      return limited(rack, premaster.chunks(rack), solution.gainDb, limitDb, channels);
    },
  };
}
