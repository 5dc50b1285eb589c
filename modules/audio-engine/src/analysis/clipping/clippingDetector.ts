import { ClipLog } from './clipLog';
import { MERGE_GAP_MS, placesOf, type Place } from './clipPlaces';
import type { ClippingTraits } from './schema';
import { gainToDb, powerToDb } from '../../dsp/level';
import { sum } from '../../dsp/statistics';
import type { Detection } from '../../faults/table';
import { SEVERITIES, type Severity } from '../../model/analysis';
import { grouped, highestOf, overlaps, spanOf } from '../../model/span';
import type { Detector } from '../detector';

const MOST_PLACES: Record<Severity, number> = { high: 10, medium: 4, low: 1 };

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
  return (['flat-tops', 'turned-down', 'overs'] as const).flatMap((kind) =>
    SEVERITIES.flatMap((severity) => {
      const alike = places.filter((place) => place.kind === kind && place.severity === severity);
      return grouped(alike, MERGE_GAP_MS, MOST_PLACES[severity]).map(detectionOf);
    }),
  );
}

export const clippingDetector: Detector<ClippingTraits, 'clippedSamples'> = ({ source }) => {
  const log = new ClipLog(source.sampleRate, source.channels);
  return {
    addSlice: (slice) => log.add(slice),
    finish: ({ total }) => {
      const places = placesOf(log, source, total.peak);
      return {
        traits: {},
        readings: { clippedSamples: log.meter.clippedSamples },
        detections: detectionsOf(places),
        remeasure: (issue) =>
          issue.type === 'clipping' ? excessOf(places.filter((place) => overlaps(place, issue))) : null,
      };
    },
  };
};
