// AAC moves a waveform's peaks, and takes a little loudness from dense sound. Both show only once it is decoded.
import { CLIP_LEVEL } from '../dsp/clipping';
import { clamp, gainToDb } from '../dsp/level';
import type { MasterFigures } from '../model/render';

export type Levels = Pick<MasterFigures, 'lufs' | 'truePeakDbtp'>;

/** How far a master aims off its controls, so that the decoded file lands on them. */
export interface CodecAllowance {
  extraHeadroomDb: number;
  extraLu: number;
}

export const NO_ALLOWANCE: CodecAllowance = { extraHeadroomDb: 0, extraLu: 0 };
/** This covers most tracks, and more would mean more limiting. */
export const FIRST_AAC_ALLOWANCE: CodecAllowance = { extraHeadroomDb: 0.5, extraLu: 0 };
const ROOMY_AAC_ALLOWANCE: CodecAllowance = { extraHeadroomDb: 1, extraLu: 0 };
/** A limiter that works for less of the track than this only catches a few peaks. */
const IDLE_LIMITER_SHARE = 0.01;

/** The last encode stands whatever it measures, and its verification says so. */
const MAX_ENCODES = 6;
/** A second encode overshoots in other places, so one that is aimed exactly at the ceiling tends to miss again. */
const RETRY_MARGIN_DB = 0.2;
/** A peak this high cannot count as clipping. */
const UNCLIPPED_DB = gainToDb(CLIP_LEVEL) - 0.02;
const CLOSE_ENOUGH_LU = 0.4;
const MOST_EXTRA_LU = 1.5;
/** The padding of a shorter clip changes its reading. */
const STEADY_READING_MS = 5000;

export interface Attempt {
  /** Counted from 1. */
  number: number;
  allowance: CodecAllowance;
  /** What went into the encoder, and what came out of the decoder. */
  master: Levels;
  decoded: Levels;
  durationMs: number;
}

/** Where the limiter is nearly idle, more room is not heard, and often spares a second encode. */
export function firstAllowance({ limiterShare }: Pick<MasterFigures, 'limiterShare'>): CodecAllowance {
  return limiterShare < IDLE_LIMITER_SHARE ? ROOMY_AAC_ALLOWANCE : FIRST_AAC_ALLOWANCE;
}

/** Where to aim the next encode, or `null` when this one stands. */
export function correctedAllowance(
  { number, allowance, master, decoded, durationMs }: Attempt,
  ceilingDbtp: number,
): CodecAllowance | null {
  if (number >= MAX_ENCODES || master.truePeakDbtp === null || decoded.truePeakDbtp === null) return null;
  const overshootDb = decoded.truePeakDbtp - master.truePeakDbtp;
  const isOver = decoded.truePeakDbtp > Math.min(ceilingDbtp, UNCLIPPED_DB);

  const lostLu =
    master.lufs === null || decoded.lufs === null || durationMs < STEADY_READING_MS
      ? 0
      : clamp(master.lufs - decoded.lufs, 0, MOST_EXTRA_LU);
  if (!isOver && Math.abs(lostLu - allowance.extraLu) <= CLOSE_ENOUGH_LU) return null;
  if (!isOver) return { ...allowance, extraLu: lostLu };
  // Denser sound overshoots more, so the limiter comes down in small steps rather than by the worst case.
  const extraHeadroomDb = Math.max(allowance.extraHeadroomDb + RETRY_MARGIN_DB, overshootDb) + RETRY_MARGIN_DB;
  return { extraHeadroomDb, extraLu: lostLu };
}
