import { dbToGain, finiteOrNull, gainToDb, powerToDb } from '../dsp/level';
import { Limiter } from '../dsp/limiter';
import { CHUNK_FRAMES } from '../dsp/rack';
import type { Track } from '../formats/track';
import type { Job } from '../job';
import type { MasterFigures, MasterRequest, Round } from '../model/render';
import type { Block } from '../ports';
import { STANDARD_LUFS } from './findings';
import { forecast } from './forecast';
import { solve } from './solve';
import { surveyOf } from './survey';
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

async function* limited(pass: TonePass, gainDb: number, ceilingDb: number, channels: number): AsyncGenerator<Block> {
  const limiter = new Limiter(pass.rack, dbToGain(gainDb), dbToGain(ceilingDb));
  let early = limiter.delayFrames;
  let owed = 0;
  for await (const { lanes, frames } of pass.chunks(limiter.delayFrames)) {
    limiter.process(lanes);
    owed += frames;
    const count = Math.min(owed, CHUNK_FRAMES - early);
    const block = lanes.map((lane) => lane.subarray(early, early + count));
    if (count > 0) yield block.length < channels ? [block[0], block[0]] : block;
    owed -= count;
    early = 0;
  }
}

/** Renders and measures the track once, and from that finds the gain and limiting for the final pass. */
export async function solveMaster(track: Track, request: MasterRequest, shape: MasterShape, job: Job): Promise<Master> {
  const { profile, controls } = request;
  const { sampleRate, channels, extraHeadroomDb = 0 } = shape;
  const survey = await surveyOf(track, request, sampleRate, job);
  const peakDb = gainToDb(survey.highestPeak);
  const ceilingDb = controls.ceilingDbtp - CEILING_MARGIN_DB;
  // Mono is processed as mono, and reads 3 LU louder once it is on both channels.
  const doublingLu = powerToDb(channels / track.info.channels);
  const asHeard = (lufs: number | null): number | null => (lufs === null ? null : lufs + doublingLu);
  const targetLufs = controls.targetLufs - doublingLu;

  // The first round is the plain guess: the gain that the source's loudness calls for, and no limiter.
  const sourceLufs = profile.analysis.integratedLufs;
  const guessDb = sourceLufs === null ? 0 : targetLufs - sourceLufs;
  const guessLufs = forecast(survey, guessDb, Infinity).lufs;
  const rounds = [{ lufs: asHeard(guessLufs), truePeakDbtp: finiteOrNull(peakDb + guessDb) }];
  await job.checkpoint({ stage: 'tuning', fraction: 1, rounds });

  const { lufs, ...solution } = solve(survey, guessLufs === null ? null : guessLufs - guessDb, {
    targetLufs,
    standardLufs: STANDARD_LUFS[profile.content] - doublingLu,
    ceilingDb,
    extraHeadroomDb,
  });
  const limitDb = ceilingDb - extraHeadroomDb;
  return {
    figures: {
      ...solution,
      lufs: asHeard(lufs),
      truePeakDbtp: finiteOrNull(Math.min(limitDb, peakDb + solution.gainDb)),
      iterations: rounds.length + 1,
    },
    rounds,
    blocks: () => limited(new TonePass(track, request, sampleRate), solution.gainDb, limitDb, channels),
  };
}
