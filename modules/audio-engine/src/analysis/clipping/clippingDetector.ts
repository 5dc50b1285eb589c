import { ClipLog, SAME_LEVEL } from './clipLog';
import { isCutOff, MERGE_GAP_MS, placesOf, type Place } from './clipPlaces';
import type { ClipLevel, ClippingTraits } from './schema';
import { gainToDb, powerToDb } from '../../dsp/level';
import { sum } from '../../dsp/statistics';
import type { Detection } from '../../faults/table';
import { SEVERITIES, type Severity } from '../../model/analysis';
import { grouped, highestOf, overlaps, spanOf } from '../../model/span';
import type { Detector, Gathered } from '../detector';

const MOST_PLACES: Record<Severity, number> = { high: 10, medium: 4, low: 1 };
const MOST_LEVELS = 32;
/** Some encoders overshoot a flat top by 6 dB. */
const MOST_RIPPLE = 2.2;

function excessOf(places: Place[]): number {
  return powerToDb(Math.max(1, sum(places.map(({ samples }) => samples))));
}

function detectionOf(group: Place[]): Detection {
  const [{ kind, severity }] = group;
  const levelDb = gainToDb(highestOf(group, ({ level }) => level));
  return { kind, severity, span: spanOf(group), excess: excessOf(group), places: group.length, levelDb };
}

/** Places merge only with their own kind and severity, so stray peaks never blur where real clipping is. */
function detectionsOf(places: Place[]): Detection[] {
  return [...new Set(places.map(({ kind }) => kind))].flatMap((kind) =>
    SEVERITIES.flatMap((severity) => {
      const alike = places.filter((place) => place.kind === kind && place.severity === severity);
      return grouped(alike, MERGE_GAP_MS, MOST_PLACES[severity]).map(detectionOf);
    }),
  );
}

/** What the repair looks for: places that were cut at one level, taken as one. */
function clipLevelsOf(places: Place[], { source, total }: Gathered): ClipLevel[] {
  const groups: Place[][] = [];
  for (const place of places.filter(isCutOff)) {
    const isAlike = ([{ level, isRippled }]: Place[]): boolean =>
      isRippled === place.isRippled && Math.max(level / place.level, place.level / level) < SAME_LEVEL;
    const group = groups.find(isAlike);
    if (group) group.push(place);
    else groups.push([place]);
  }
  return groups
    .sort((a, b) => excessOf(b) - excessOf(a))
    .slice(0, MOST_LEVELS)
    .map((group) => {
      const [{ isRippled }] = group;
      const level = highestOf(group, (place) => place.level);
      // Nothing got past this clipper, so it also cut the tops that are too short to be seen as flat.
      const span =
        !isRippled && level >= total.peak / SAME_LEVEL ? { startMs: 0, endMs: source.durationMs + 1 } : spanOf(group);
      return {
        ...span,
        low: -highestOf(group, ({ low }) => -low),
        high: isRippled ? MOST_RIPPLE * level : level,
        isRippled,
      };
    });
}

export const clippingDetector: Detector<ClippingTraits, 'clippedSamples'> = ({ source, before }) => {
  // The chain makes no flat tops, so a result can only have those of its source.
  const log = new ClipLog(source.sampleRate, source.channels, !before || before.detail.traits.clipLevels.length > 0);
  return {
    addSlice: (slice) => log.add(slice),
    finish: (gathered) => {
      const places = placesOf(log, gathered);
      return {
        traits: { clipLevels: clipLevelsOf(places, gathered) },
        readings: { clippedSamples: log.meter.clippedSamples },
        detections: detectionsOf(places),
        remeasure: (issue) =>
          issue.type === 'clipping' ? excessOf(places.filter((place) => overlaps(place, issue))) : null,
      };
    },
  };
};
