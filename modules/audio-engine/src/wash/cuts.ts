// The three tonal cuts, aimed by what analysis found.
import { PAUSE_LU, type StageMaker } from './stageMaker';
import { shelfHzFor, toneFilter } from '../analysis/tone/regions';
import type { ToneKind } from '../analysis/tone/schema';
import { DynamicCut, sidechainFilters, type CutShape } from '../dsp/dynamicCut';
import { Filter } from '../dsp/filter';
import { bandPass, highPass, HIGHEST_CORNER, powerResponse, type FilterShape } from '../dsp/filterShape';
import { clamp, dbToGain, powerToDb } from '../dsp/level';
import { lufsToPower } from '../dsp/loudnessScale';
import type { Rack } from '../dsp/rack';
import { sum } from '../dsp/statistics';
import { cutFor } from '../faults/tonal';
import type { TrackProfile } from '../model/analysis';
import { highestOf } from '../model/span';

/** What `detector` hears of the track as a whole, in dB against all of it. */
function averageShareDb({ detail: { spectrum } }: TrackProfile, detector: FilterShape[], sampleRate: number): number {
  const powers = spectrum.levelsDb.map((db) => dbToGain(db) ** 2);
  const heard = powers.map((power, band) => power * powerResponse(detector, spectrum.centresHz[band], sampleRate));
  return powerToDb(sum(heard) / sum(powers) || 1);
}

function cutShape(kind: ToneKind, centreHz: number, maxDb: number, sampleRate: number): CutShape {
  const focus =
    kind === 'brittle'
      ? highPass(shelfHzFor(centreHz), sampleRate)
      : bandPass({ centreHz, widthOctaves: 1 }, sampleRate);
  return { maxDb, cut: toneFilter(kind, centreHz, -maxDb, sampleRate), focus };
}

function isInRange(centreHz: number, { sampleRate }: Rack): boolean {
  return centreHz <= HIGHEST_CORNER * sampleRate;
}

/** What Auto Wash would cut. A colouration is in the breath and the room too, so this much also goes from the pauses. */
function dueDb(kind: ToneKind, { detail }: TrackProfile): number {
  return Math.max(0, cutFor(kind, detail.traits.tone[kind].excessDb));
}

export const mudCut: StageMaker = (rack, { detail }, { mudCutDb }) =>
  mudCutDb > 0
    ? new Filter(rack, [toneFilter('mud', detail.traits.tone.mud.centreHz, -mudCutDb, rack.sampleRate)])
    : null;

const HARSH_KINDS = ['presence', 'brittle'] as const;

/**
 * One control serves a hard edge and brittle highs. Up to Auto Wash's setting, each gets its own share. What is set
 * beyond that goes to each that has a card, or with no card to the edge. The other one follows once it would be left
 * standing out.
 */
function harshnessDepthDb(kind: ToneKind, profile: TrackProfile, controlDb: number): number {
  const autoDb = highestOf(HARSH_KINDS, (each) => dueDb(each, profile));
  if (controlDb < autoDb) return (dueDb(kind, profile) * controlDb) / autoDb;
  const carded = profile.issues.filter(({ type }) => type === 'harshness').map((issue) => issue.kind);
  const isAimedAt = carded.length > 0 ? carded.includes(kind) : kind === 'presence';
  const ownDb = isAimedAt ? dueDb(kind, profile) : cutFor(kind, profile.detail.traits.tone[kind].excessDb);
  return ownDb + controlDb - autoDb;
}

export const harshnessCut: StageMaker = (rack, profile, { harshCutDb }, lufs) => {
  const cuts = HARSH_KINDS.flatMap((kind) => {
    const { centreHz } = profile.detail.traits.tone[kind];
    const maxDb = harshnessDepthDb(kind, profile, harshCutDb);
    if (maxDb <= 0 || !isInRange(centreHz, rack)) return [];
    const shape = cutShape(kind, centreHz, maxDb, rack.sampleRate);
    const pauseDb = Math.min(maxDb, dueDb(kind, profile));
    // At the band's usual level, half of the control acts on a clean track. On a harsh one, all of it acts well below that.
    const usualCutDb = maxDb / 2 + Math.min(8 * pauseDb, 18);
    return new DynamicCut(rack, {
      ...shape,
      thresholdDb: averageShareDb(profile, sidechainFilters(shape), rack.sampleRate) - usualCutDb,
      floorPower: lufsToPower(lufs - PAUSE_LU),
      pauseDb,
      attackMs: 3,
      releaseMs: 120,
    });
  });
  return cuts.length > 0 ? { process: (channels) => cuts.forEach((cut) => cut.process(channels)) } : null;
};

export const deEsser: StageMaker = (rack, profile, { deEssDb: maxDb }, lufs) => {
  const { centreHz } = profile.detail.traits.tone.sibilance;
  if (maxDb === 0 || !isInRange(centreHz, rack)) return null;
  const shape = cutShape('sibilance', centreHz, maxDb, rack.sampleRate);
  // An S in a full mix is a small share of it, and one in speech is nearly all. A sibilant track is met sooner.
  const usualShareDb = clamp(averageShareDb(profile, sidechainFilters(shape), rack.sampleRate), -22, -14);
  const pauseDb = Math.min(maxDb, dueDb('sibilance', profile));
  return new DynamicCut(rack, {
    ...shape,
    thresholdDb: usualShareDb - pauseDb,
    floorPower: lufsToPower(lufs - PAUSE_LU),
    pauseDb,
    attackMs: 1,
    releaseMs: 15,
  });
};
