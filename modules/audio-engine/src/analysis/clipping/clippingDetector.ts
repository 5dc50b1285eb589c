import type { ClipLog } from './clipLog';
import { MERGE_GAP_MS, placesOf, type Place } from './clipPlaces';
import { gainToDb, powerToDb } from '../../dsp/level';
import { sum } from '../../dsp/statistics';
import { SEVERITIES, type Severity } from '../../model/analysis';
import type { SourceInfo } from '../../model/source';
import { grouped, highestOf, spanOf } from '../../model/span';
import { formatChange, formatLevel } from '../../model/wording';
import type { Finding } from '../issues/finding';

const MOST_PLACES: Record<Severity, number> = { high: 10, medium: 4, low: 1 };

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
export function clippingFindings(log: ClipLog, source: SourceInfo, peak: number): Finding[] {
  const places = placesOf(log, source, peak);
  return (['flat-tops', 'turned-down', 'overs'] as const).flatMap((kind) =>
    SEVERITIES.flatMap((severity) => {
      const alike = places.filter((place) => place.kind === kind && place.severity === severity);
      return grouped(alike, MERGE_GAP_MS, MOST_PLACES[severity]).map(findingOf);
    }),
  );
}
