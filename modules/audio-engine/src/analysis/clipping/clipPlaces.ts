import type { ClipBurst, ClipLog } from './clipLog';
import { CLIP_LEVEL } from '../../dsp/clipping';
import { dbToGain, gainToDb } from '../../dsp/level';
import { sum } from '../../dsp/statistics';
import { severityOf } from '../../faults/rule';
import { SEVERITIES, type Severity } from '../../model/analysis';
import type { SourceInfo } from '../../model/source';
import { grouped, highestOf, lengthOf, overlaps, spanOf, type Span } from '../../model/span';

type ClipKind = 'flat-tops' | 'turned-down' | 'overs';
export interface Place extends Span, Pick<ClipBurst, 'samples' | 'level'> {
  kind: ClipKind;
  severity: Severity;
}

export const MERGE_GAP_MS = 1000;
/** Shares of the samples in the worst 100 ms. */
const FLAT_DENSITY = { medium: 0.003, high: 0.008 };
const OVER_DENSITY = { medium: 0.06, high: 0.1 };
const FLAT_LENGTH_MS = { medium: 0.15, high: 0.2 };
/** Under full scale, a flat top counts once it has come back at the same level, or is too long for chance. */
const LEAST_SLICES = 4;
const SURE_LENGTH_MS = 0.5;
/** Under this, rounding to 8 bits alone makes tops flat. */
const LEAST_8_BIT_LEVEL = 24 / 128;
/** A codec's ripple on a cut-off wave stays under this. Higher peaks mean that the wave is whole, only too big. */
const RIPPLE_DB = 5;
/** A histogram peak's level is known only this well. */
const RIPPLED_FULL_SCALE = dbToGain(-0.5);
/** Far under the track's peak, a histogram peak is one distorted instrument, or hum. */
const RIPPLED_UNDER_PEAK = dbToGain(-7);
/** One window can gather by chance, as where a snare falls on a saturated kick. */
const CHANCE_PEAK_MS = 260;
const HIGH_RIPPLED_SHARE = 0.05;

function worse(a: Severity, b: Severity): Severity {
  return SEVERITIES.indexOf(a) > SEVERITIES.indexOf(b) ? a : b;
}

function rippledPlaces({ rippled }: ClipLog, peak: number, ms: (frames: number) => number): Place[] {
  const peaks = rippled.peaks
    .filter(({ level }) => level >= RIPPLED_UNDER_PEAK * peak)
    .map((found) => ({ ...found, startMs: ms(found.start), endMs: ms(found.end) }))
    .sort((a, b) => a.startMs - b.startMs);
  return grouped(peaks, MERGE_GAP_MS).map((group) => {
    const level = highestOf(group, (found) => found.level);
    const share = highestOf(group, (found) => found.share);
    const span = spanOf(group);
    return {
      ...span,
      level,
      samples: sum(group.map((found) => found.samples)),
      kind: level >= RIPPLED_FULL_SCALE ? 'flat-tops' : 'turned-down',
      severity: lengthOf(span) <= CHANCE_PEAK_MS ? 'low' : severityOf(share, 0, HIGH_RIPPLED_SHARE),
    };
  });
}

/** Where a track is clipped, in time order. */
export function placesOf(log: ClipLog, { sampleRate, codec }: SourceInfo, peak: number): Place[] {
  const ms = (frames: number): number => (1000 * frames) / sampleRate;
  const place = ({ start, end, ...burst }: ClipBurst, kind: ClipKind, severity: Severity): Place => ({
    ...burst,
    startMs: ms(start),
    endMs: ms(end),
    kind,
    severity,
  });
  const leastLevel = /^pcm-[su]8$/.test(codec) ? LEAST_8_BIT_LEVEL : 0;
  const flats = log.flats.bursts
    .filter(({ level }) => level >= leastLevel)
    .filter(
      ({ slices, longest, level }) =>
        slices >= LEAST_SLICES || ms(longest) >= SURE_LENGTH_MS || (level >= CLIP_LEVEL && level <= 1 && longest > 4),
    )
    .map((burst) => {
      const byDensity = severityOf(burst.density, FLAT_DENSITY.medium, FLAT_DENSITY.high);
      const byLength = severityOf(ms(burst.longest), FLAT_LENGTH_MS.medium, FLAT_LENGTH_MS.high);
      return place(burst, burst.level >= CLIP_LEVEL ? 'flat-tops' : 'turned-down', worse(byDensity, byLength));
    });
  const overs = log.overs.bursts.map((burst) => {
    // Whole-number samples cannot pass full scale, so there a run is a flat top.
    const isCutOff = burst.level <= 1 && burst.density >= FLAT_DENSITY.high;
    if (isCutOff) return place(burst, 'flat-tops', 'high');
    const severity = severityOf(burst.density, OVER_DENSITY.medium, OVER_DENSITY.high);
    const isWhole = severity === 'low' || codec.startsWith('pcm-f') || gainToDb(burst.level) > RIPPLE_DB;
    return place(burst, isWhole ? 'overs' : 'flat-tops', severity);
  });
  // Level tops and runs over full scale are placed and counted exactly, so a histogram peak only fills in for them.
  const cutOff = [...flats, ...overs].filter(({ kind, severity }) => kind !== 'overs' && severity !== 'low');
  flats.push(...rippledPlaces(log, peak, ms).filter((found) => !cutOff.some((place) => overlaps(place, found))));
  // Flat tops at full scale are also runs over it, which need no second card unless they are worse.
  const isExplained = (over: Place): boolean =>
    flats.some(
      (flat) =>
        flat.kind === 'flat-tops' && overlaps(flat, over) && worse(flat.severity, over.severity) === flat.severity,
    );
  return [...flats, ...overs.filter((over) => !isExplained(over))].sort((a, b) => a.startMs - b.startMs);
}
