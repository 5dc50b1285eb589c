// Finds the gain that lands on the target once the limiter has done its work.
import type { LevelEnvelope } from './envelope';
import { predictLoudness, type Prediction } from './prediction';
import { clamp, gainToDb, powerToDb } from '../../dsp/level';
import { lufsToPower, STEPS_PER_SECOND } from '../../dsp/loudnessScale';
import { mean, percentile } from '../../dsp/statistics';
import { nothingToClean } from '../../faults/table';
import type { MasterRequest } from '../../model/render';
import { STANDARD_LUFS } from '../findings';
import { PAUSE_LU } from '../stageMaker';

export interface Goal {
  /** `null` for a track that gets no gain: silence, or nothing but noise. */
  sourceLufs: number | null;
  targetLufs: number;
  /** The usual loudness for this kind of content. */
  standardLufs: number;
  /** Where the limiter holds peaks. */
  limitDb: number;
  /** How much of that limit is a codec's headroom, which must not cost loudness. */
  extraHeadroomDb: number;
  /** How much louder the output measures than its prediction. */
  biasLu: number;
}

export interface Solution extends Prediction {
  gainDb: number;
  /** At unity gain, with no limiter. */
  premasterLufs: number | null;
  stoppedShort: boolean;
}

type Candidate = Prediction & { gainDb: number; lufs: number };

/** Covers dither and the differences between true-peak meters, and keeps a -0.1 ceiling clear of the clipping rule. */
const CEILING_MARGIN_DB = 0.08;
/** More than this off the track's usual peaks crushes the sound, so a loud track stops here. */
const MAX_LIMITING_DB = 12;
/** The standard loudness is worth more: a rough mix must not be left too quiet to use. */
const MAX_STANDARD_LIMITING_DB = 24;
/** That allowance shrinks by this much for each LU above the standard loudness. */
const LIMITING_DB_PER_LU = 3;
/** The share of a track's sound whose peaks count as strays, and are limited as far as it takes. */
const STRAY_SHARE = 0.05;
const CLOSE_ENOUGH_LU = 0.01;
const SHORT_LU = 0.1;
const MAX_STEPS = 12;

/** Mono is processed as mono, and reads 3 LU louder where `channels` puts it on both sides. */
export function goalOf(
  { profile, controls }: Pick<MasterRequest, 'profile' | 'controls'>,
  channels: number = profile.source.channels,
  extraHeadroomDb = 0,
): Goal {
  return {
    sourceLufs: nothingToClean(profile) ? null : profile.analysis.integratedLufs,
    targetLufs: controls.targetLufs,
    standardLufs: STANDARD_LUFS[profile.content],
    limitDb: controls.ceilingDbtp - CEILING_MARGIN_DB - extraHeadroomDb,
    extraHeadroomDb,
    biasLu: powerToDb(channels / profile.source.channels),
  };
}

/** The level that the peaks of the track's sound reach, 100 ms at a time, apart from its strays. */
function usualPeakDb({ peaks, powers, sampleRate, entryFrames, highestPeak }: LevelEnvelope, lufs: number): number {
  const entries = Math.ceil(sampleRate / STEPS_PER_SECOND / entryFrames);
  const pause = lufsToPower(lufs - PAUSE_LU);
  const stepPeaks: number[] = [];
  for (let start = 0; start < peaks.length; start += entries) {
    const end = Math.min(start + entries, peaks.length);
    let peak = 0;
    for (let at = start; at < end; at++) if (peaks[at] > peak) peak = peaks[at];
    if (mean(powers.subarray(start, end)) > pause) stepPeaks.push(peak);
  }
  return gainToDb(percentile(stepPeaks, 1 - STRAY_SHARE) || highestPeak);
}

/**
 * Finds the gain at which `excessLu` is 0. That rises with gain, ever more slowly as the limiter works, so secant steps
 * close in. It can also dip, where noise comes up through the meter's gate, so a step that leaves the known bounds
 * halves them instead.
 */
async function search(
  predict: (gainDb: number) => Promise<Candidate>,
  excessLu: (candidate: Candidate) => number,
  firstDb: number,
): Promise<Candidate> {
  const miss = (candidate: Candidate): number => Math.abs(excessLu(candidate));
  let last = await predict(firstDb);
  let best = last;
  let [lowDb, highDb, slope] = [-Infinity, Infinity, 1];
  for (let step = 1; step < MAX_STEPS && miss(best) > CLOSE_ENOUGH_LU; step++) {
    if (excessLu(last) < 0) lowDb = last.gainDb;
    else highDb = last.gainDb;
    const secantDb = last.gainDb - excessLu(last) / slope;
    const next = await predict(secantDb > lowDb && secantDb < highDb ? secantDb : (lowDb + highDb) / 2);
    slope = clamp((excessLu(next) - excessLu(last)) / (next.gainDb - last.gainDb), 0.05, 1);
    last = next;
    if (miss(next) < miss(best)) best = next;
  }
  return best;
}

/** `breathe` is awaited between predictions, each of which runs over the whole envelope. */
export async function solve(envelope: LevelEnvelope, goal: Goal, breathe: () => Promise<void>): Promise<Solution> {
  const { sourceLufs, targetLufs, standardLufs, limitDb, extraHeadroomDb, biasLu } = goal;
  // It is read near the target, since a meter takes a faint track for silence.
  const guessDb = targetLufs - (sourceLufs ?? targetLufs);
  const guessLufs = predictLoudness(envelope, guessDb, Infinity, biasLu).lufs;
  if (sourceLufs === null || guessLufs === null) {
    const untouched = predictLoudness(envelope, 0, limitDb, biasLu);
    return { ...untouched, gainDb: 0, premasterLufs: untouched.lufs, stoppedShort: false };
  }
  const premasterLufs = guessLufs - guessDb;

  const under =
    (db: number) =>
    async (gainDb: number): Promise<Candidate> => {
      await breathe();
      const prediction = predictLoudness(envelope, gainDb, db, biasLu);
      return { ...prediction, gainDb, lufs: prediction.lufs ?? -70 };
    };
  const plainLimitDb = limitDb + extraHeadroomDb;
  const unlimitedDb = plainLimitDb - usualPeakDb(envelope, premasterLufs - biasLu);
  // What is allowed follows the loudness reached, not the target, so that asking for more never gives less.
  const mostGainDb = (lufs: number): number =>
    unlimitedDb +
    clamp(
      MAX_STANDARD_LIMITING_DB - LIMITING_DB_PER_LU * (lufs - standardLufs),
      MAX_LIMITING_DB,
      MAX_STANDARD_LIMITING_DB,
    );
  const past = ({ lufs, gainDb }: Candidate, mostLufs: number, mostDb: number): number =>
    Math.max(lufs - mostLufs, (gainDb - mostDb) / LIMITING_DB_PER_LU);

  const plain = await search(
    under(plainLimitDb),
    (at) => past(at, targetLufs, mostGainDb(at.lufs)),
    targetLufs - premasterLufs,
  );
  const found =
    extraHeadroomDb > 0
      ? await search(under(limitDb), (at) => past(at, plain.lufs, plain.gainDb + MAX_LIMITING_DB), plain.gainDb)
      : plain;
  return { ...found, premasterLufs, stoppedShort: found.lufs < targetLufs - SHORT_LU };
}
