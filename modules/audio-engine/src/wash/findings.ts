// Readings of a profile that the app and the chain must agree on.
import { dbToGain } from '../dsp/level';
import { nothingToClean } from '../faults/table';
import type { Content, TrackProfile } from '../model/analysis';

export const STANDARD_LUFS: Record<Content, number> = { music: -14, speech: -16 };

/** A smaller mean is just the wander of a short or bass-heavy signal. */
const OFFSET_UNDER_LOUDNESS_DB = 40;
/** A player matches two takes by turning the louder down, so under this, Before is raised or nothing would be heard. */
const FAINT_LUFS = -35;
const RAISED_LUFS = -20;

export function hasOffset({ analysis, detail }: TrackProfile): boolean {
  return Math.abs(detail.dcOffset) > dbToGain((analysis.integratedLufs ?? -60) - OFFSET_UNDER_LOUDNESS_DB);
}

/** The source's own rate where every system player takes it, so that Before and After line up sample for sample. */
export function playableRate(sampleRate: number): number {
  if (sampleRate >= 8000 && sampleRate <= 96_000) return sampleRate;
  return sampleRate % 44_100 === 0 ? 44_100 : 48_000;
}

/** The gain of the Before that is played: up for a faint source, and down for one that peaks above full scale. */
export function beforeGainDb(profile: TrackProfile): number {
  const { sampleRate } = profile.source;
  const { integratedLufs: lufs, samplePeakDbfs, truePeakDbtp } = profile.analysis;
  // Resampling can put a sample on any of the peaks between the old ones.
  const peakDb = playableRate(sampleRate) === sampleRate ? samplePeakDbfs : truePeakDbtp;
  const wantedDb = lufs !== null && lufs < FAINT_LUFS && !nothingToClean(profile) ? RAISED_LUFS - lufs : 0;
  return Math.min(wantedDb, 0 - (peakDb ?? 0));
}

/** Whether the player can take the source's own file as Before. */
export function playsAsItIs(profile: TrackProfile): boolean {
  return profile.source.playsAsIs && beforeGainDb(profile) === 0;
}
