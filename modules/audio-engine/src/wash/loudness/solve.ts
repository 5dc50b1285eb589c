// Finds the gain that lands on the target once the limiter has done its work.
import { predictLoudness, type Prediction } from './prediction';
import type { LevelEnvelope } from './envelope';
import { clamp, gainToDb } from '../../dsp/level';

export interface Goal {
  targetLufs: number;
  /** The usual loudness for this kind of content. */
  standardLufs: number;
  /** Where the limiter holds peaks. */
  ceilingDb: number;
  /** Lowers the limiter by this much more, and keeps the loudness. */
  extraHeadroomDb: number;
}

export interface Solution extends Prediction {
  gainDb: number;
  stoppedShort: boolean;
}

type Candidate = Prediction & { gainDb: number; lufs: number };
type Predict = (gainDb: number, ceilingDb: number) => Candidate;

/** More peak limiting than this crushes the sound, so a loud target stops here. */
const MAX_LIMITING_DB = 12;
/** The standard loudness is worth more: a stray click or a rough mix must not leave a track too quiet to use. */
const MAX_STANDARD_LIMITING_DB = 24;
const CLOSE_ENOUGH_LU = 0.01;
const SHORT_LU = 0.1;
const MAX_STEPS = 8;

export function allowedLimitingDb({ targetLufs, standardLufs }: Goal): number {
  return targetLufs > standardLufs ? MAX_LIMITING_DB : MAX_STANDARD_LIMITING_DB;
}

/** Loudness rises with gain, ever more slowly as the limiter works, so secant steps close in from below. */
function search(predict: Predict, targetLufs: number, ceilingDb: number, firstDb: number, mostDb: number): Candidate {
  const tryGain = (gainDb: number): Candidate => predict(Math.min(gainDb, mostDb), ceilingDb);
  const miss = ({ lufs }: Candidate): number => Math.abs(targetLufs - lufs);
  let last = tryGain(firstDb);
  let best = last;
  let slope = 1;
  for (let step = 1; step < MAX_STEPS && miss(best) > CLOSE_ENOUGH_LU; step++) {
    if (last.gainDb === mostDb && last.lufs < targetLufs) break;
    const next = tryGain(last.gainDb + (targetLufs - last.lufs) / slope);
    slope = clamp((next.lufs - last.lufs) / (next.gainDb - last.gainDb), 0.05, 1);
    last = next;
    if (miss(next) < miss(best)) best = next;
  }
  return best;
}

/**
 * `premasterLufs` is the loudness at unity gain with no limiter. Silence, which has none, gets no gain.
 * `biasLu` is how much louder than its prediction a check render measured.
 */
export function solve(envelope: LevelEnvelope, premasterLufs: number | null, goal: Goal, biasLu = 0): Solution {
  const { targetLufs, standardLufs, ceilingDb, extraHeadroomDb } = goal;
  const loweredDb = ceilingDb - extraHeadroomDb;
  if (premasterLufs === null) return { ...predictLoudness(envelope, 0, loweredDb), gainDb: 0, stoppedShort: false };

  const predict: Predict = (gainDb, limitDb) => {
    const result = predictLoudness(envelope, gainDb, limitDb);
    return { ...result, gainDb, lufs: (result.lufs ?? -70) + biasLu };
  };
  const unlimitedDb = ceilingDb - gainToDb(envelope.highestPeak);
  const reach = (lufs: number, limitingDb: number): Candidate =>
    search(predict, lufs, ceilingDb, lufs - premasterLufs, unlimitedDb + limitingDb);
  const isShort = ({ lufs }: Candidate): boolean => lufs < targetLufs - SHORT_LU;

  let found = reach(targetLufs, allowedLimitingDb(goal));
  // Asking for more must never give less than the standard loudness would.
  if (targetLufs > standardLufs && found.lufs < standardLufs - CLOSE_ENOUGH_LU) {
    found = reach(standardLufs, MAX_STANDARD_LIMITING_DB);
  }
  if (extraHeadroomDb > 0) found = search(predict, found.lufs, loweredDb, found.gainDb, found.gainDb + MAX_LIMITING_DB);
  return { ...found, stoppedShort: isShort(found) };
}
