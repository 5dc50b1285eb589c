// Readings of a profile that the plan's reasons and the chain must agree on.
import { dbToGain } from '../dsp/level';
import type { Band, Content, TrackProfile } from '../model/analysis';

export const STANDARD_LUFS: Record<Content, number> = { music: -14, speech: -16 };

const BRITTLE_HZ = 8000;
/** A smaller mean is just the wander of a short or bass-heavy signal. */
const OFFSET_UNDER_LOUDNESS_DB = 40;

export function hasOffset({ analysis, detail }: TrackProfile): boolean {
  return Math.abs(detail.dcOffset) > dbToGain((analysis.integratedLufs ?? -60) - OFFSET_UNDER_LOUDNESS_DB);
}

/** Brittle highs get a shelf, and a harsh presence region a bell. */
export function isBrittle({ centreHz }: Band): boolean {
  return centreHz >= BRITTLE_HZ;
}

/** A little under the band, so that the shelf is near its full depth across it. */
export function shelfHzFor({ centreHz }: Band): number {
  return 0.6 * centreHz;
}
