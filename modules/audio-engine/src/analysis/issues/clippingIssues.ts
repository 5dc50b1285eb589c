import { CLIP_LEVEL } from '../../dsp/clipping';
import { gainToDb, powerToDb } from '../../dsp/level';
import { sum } from '../../dsp/statistics';
import { SEVERITIES, type Severity } from '../../model/analysis';
import type { SourceInfo } from '../../model/source';
import { formatChange, formatLevel } from '../../model/wording';
import type { ClipBurst, ClipLog } from '../gather/clipLog';
import { grouped, highestOf, overlaps, spanOf, type Span } from '../spans';
import { severityOf, type Finding } from './finding';

type ClipKind = 'flat-tops' | 'turned-down' | 'overs';
interface Place extends Span, Omit<ClipBurst, 'start' | 'end'> {
  kind: ClipKind;
  severity: Severity;
}

const MERGE_GAP_MS = 1000;
const MOST_PLACES: Record<Severity, number> = { high: 10, medium: 4, low: 1 };
/** Shares of the samples in the worst 100 ms. */
const FLAT_DENSITY = { medium: 0.003, high: 0.008 };
const OVER_DENSITY = { medium: 0.06, high: 0.1 };
const FLAT_LENGTH_MS = { medium: 0.15, high: 0.2 };
/** Under full scale, a flat top counts once it has come back at the same level, or is too long for chance. */
const LEAST_SLICES = 4;
const SURE_LENGTH_MS = 0.5;
/** A codec's ripple on a cut-off wave stays under this. Higher peaks mean that the wave is whole, only too big. */
const RIPPLE_DB = 5;

function worse(a: Severity, b: Severity): Severity {
  return SEVERITIES.indexOf(a) > SEVERITIES.indexOf(b) ? a : b;
}

function placesOf(log: ClipLog, { sampleRate, codec }: SourceInfo): Place[] {
  const ms = (frames: number): number => (1000 * frames) / sampleRate;
  const place = ({ start, end, ...burst }: ClipBurst, kind: ClipKind, severity: Severity): Place => ({
    ...burst,
    startMs: ms(start),
    endMs: ms(end),
    kind,
    severity,
  });
  const flats = log.flats.bursts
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
  // Flat tops at full scale are also runs over it, which need no second card unless they are worse.
  const isExplained = (over: Place): boolean =>
    flats.some(
      (flat) =>
        flat.kind === 'flat-tops' && overlaps(flat, over) && worse(flat.severity, over.severity) === flat.severity,
    );
  return [...flats, ...overs.filter((over) => !isExplained(over))].sort((a, b) => a.startMs - b.startMs);
}

function findingOf(group: Place[]): Finding {
  const [{ kind, severity }] = group;
  const samples = sum(group.map((place) => place.samples));
  const count = `${String(samples).replace(/\B(?=(\d{3})+$)/g, ',')} samples`;
  const where = group.length > 1 ? `, in ${group.length} places` : '';
  const levelDb = gainToDb(highestOf(group, (place) => place.level));
  const common = { type: 'clipping', kind, severity, span: spanOf(group), excess: powerToDb(samples) } as const;
  if (kind === 'overs') {
    return {
      ...common,
      title: severity === 'low' ? 'Stray peaks at full scale' : 'Louder than full scale',
      note:
        severity === 'low'
          ? 'A few peaks run into the limit of what can be played. You are unlikely to hear it, and loud MP3 and AAC files often do this.'
          : 'The wave is bigger than any player can put out, so it crackles and distorts on playback.',
      evidence: `${count} reach full scale${where}; the highest is at ${formatChange(levelDb, 'dBFS')}.`,
      fix: 'Peak ceiling brings these peaks down whole. Auto Wash and every preset do that.',
      control: 'ceilingDbtp',
    };
  }
  return {
    ...common,
    title: kind === 'flat-tops' ? 'Clipping' : 'Clipping, turned down afterwards',
    note:
      severity === 'low'
        ? 'A few peaks were cut off flat. They are short enough that you may not hear them.'
        : 'The tops of the wave were cut off flat, which is heard as crackle or gritty distortion.',
    evidence: `${count} are cut off at ${kind === 'flat-tops' ? 'full scale' : formatLevel(levelDb, 'dBFS')}${where}.`,
    fix: 'This is in the recording, and processing cannot repair it. If you can, record or export it again at a lower level.',
    control: null,
  };
}

/** Places merge only with their own kind and severity, so stray peaks never blur where real clipping is. */
export function clippingFindings(log: ClipLog, source: SourceInfo): Finding[] {
  const places = placesOf(log, source);
  return (['flat-tops', 'turned-down', 'overs'] as const).flatMap((kind) =>
    SEVERITIES.flatMap((severity) => {
      const alike = places.filter((place) => place.kind === kind && place.severity === severity);
      return grouped(alike, MERGE_GAP_MS, MOST_PLACES[severity]).map(findingOf);
    }),
  );
}
