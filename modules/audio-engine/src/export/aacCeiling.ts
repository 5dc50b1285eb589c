// AAC moves a waveform's peaks, by an amount that shows only once it is decoded.
import { CLIP_LEVEL } from '../dsp/clipping';
import { gainToDb } from '../dsp/level';

/** How far under the ceiling the limiter starts. It covers nearly every track, and more would mean more limiting. */
export const FIRST_HEADROOM_DB = 0.6;
export const MAX_ENCODES = 6;
/** A second encode overshoots in other places, so one that is aimed exactly at the ceiling tends to miss again. */
const RETRY_MARGIN_DB = 0.3;

/** The highest decoded true peak that is under the ceiling, and cannot count as clipping. */
export function highestPeakDb(ceilingDbtp: number): number {
  return Math.min(ceilingDbtp, gainToDb(CLIP_LEVEL) - 0.02);
}

export interface Attempt {
  /** Counted from 1. */
  number: number;
  /** The true peak that went into the encoder, and the one that came out of the decoder. */
  masterDb: number;
  decodedDb: number;
}

/** Where the limiter goes after an overshoot, under the ceiling. Each further miss widens the margin. */
export function nextHeadroomDb({ number, masterDb, decodedDb }: Attempt): number {
  return decodedDb - masterDb + number * RETRY_MARGIN_DB;
}
