import { finiteOrNull, gainToDb, powerToDb } from '../dsp/level';
import { LoudnessMeter } from '../dsp/loudness';
import type { Track } from '../formats/track';
import type { Job } from '../job';
import type { MasterFigures, MasterRequest, Round } from '../model/render';
import type { Block } from '../ports';
import { STANDARD_LUFS } from './findings';
import { forecast } from './forecast';
import { limited } from './limitedPass';
import { reported } from './reported';
import { solve } from './solve';
import { surveyOf, type Survey } from './survey';
import { TonePass } from './tonePass';

export interface MasterShape {
  sampleRate: number;
  /** 2 makes a mono source stereo. */
  channels: number;
  /** Lowers the limiter while keeping the loudness, for a codec that overshoots. */
  extraHeadroomDb?: number;
}

export interface Master {
  /** Forecast from the survey. Whoever measures the output has the last word on loudness and true peak. */
  figures: MasterFigures;
  /** The rounds that are finished before the final pass. */
  rounds: Round[];
  /** The final pass, with the source's exact length and timing. It reports no progress. */
  blocks(): AsyncIterable<Block>;
}

/** Covers dither and the differences between true-peak meters, and keeps a -0.1 ceiling clear of the clipping rule. */
const CEILING_MARGIN_DB = 0.08;

/** Where the limiter costs more loudness than this, the forecast is checked by a render that is not written. */
const CHECK_ABOVE_LU = 1;
/** A long track is not worth another pass: on a phone, each one crosses the bridge. */
const CHECK_UNDER_MS = 10 * 60 * 1000;

async function loudnessOf(
  blocks: AsyncIterable<Block>,
  { sampleRate, frames }: Survey,
  channels: number,
  job: Job,
  rounds: Round[],
): Promise<number | null> {
  const meter = new LoudnessMeter(sampleRate, channels);
  for await (const block of reported(blocks, frames, job, { stage: 'tuning', rounds: [...rounds] })) meter.push(block);
  return meter.integratedLufs();
}

/** Renders and measures the track, and from that finds the gain and limiting for the final pass. */
export async function solveMaster(track: Track, request: MasterRequest, shape: MasterShape, job: Job): Promise<Master> {
  const { profile, controls } = request;
  const { sampleRate, channels, extraHeadroomDb = 0 } = shape;
  const pass = new TonePass(track, request, sampleRate);
  const survey = await surveyOf(pass, job);
  const peakDb = gainToDb(survey.highestPeak);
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
  const guessLufs = forecast(survey, guessDb, Infinity).lufs;
  const rounds = [roundOf(guessLufs, guessDb, Infinity)];
  await job.checkpoint({ stage: 'tuning', fraction: 1, rounds: [...rounds] });

  const surveyLufs = guessLufs === null ? null : guessLufs - guessDb;
  const limitDb = goal.ceilingDb - extraHeadroomDb;
  const blocksAt = (gainDb: number, outputChannels: number): AsyncIterable<Block> =>
    limited(pass, gainDb, limitDb, outputChannels);
  let solution = solve(survey, surveyLufs, goal);
  const limitingCostLu = (surveyLufs ?? 0) + solution.gainDb - (solution.lufs ?? 0);
  if (limitingCostLu > CHECK_ABOVE_LU && profile.source.durationMs < CHECK_UNDER_MS) {
    const { gainDb, lufs } = solution;
    const key = `${gainDb} ${limitDb}`;
    const trial = blocksAt(gainDb, track.info.channels);
    const measured = survey.checks.get(key) ?? (await loudnessOf(trial, survey, track.info.channels, job, rounds));
    survey.checks.set(key, measured);
    rounds.push(roundOf(measured, gainDb, limitDb));
    solution = solve(survey, surveyLufs, goal, (measured ?? 0) - (lufs ?? 0));
  }

  return {
    figures: { ...solution, ...roundOf(solution.lufs, solution.gainDb, limitDb), iterations: rounds.length + 1 },
    rounds,
    blocks: () => blocksAt(solution.gainDb, channels),
  };
}
