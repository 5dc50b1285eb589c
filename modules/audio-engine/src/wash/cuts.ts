// The three tonal cuts, aimed by what analysis found.
import { isBrittle, shelfHzFor } from './findings';
import { PAUSE_LU, type StageMaker } from './stageMaker';
import { DynamicCut, sidechainFilters, type CutShape } from '../dsp/dynamicCut';
import { Filter } from '../dsp/filter';
import {
  bandPass,
  bell,
  highPass,
  HIGHEST_CORNER,
  highShelf,
  powerResponse,
  type FilterShape,
} from '../dsp/filterShape';
import { clamp, dbToGain, powerToDb } from '../dsp/level';
import { lufsToPower } from '../dsp/loudnessScale';
import type { Rack } from '../dsp/rack';
import { sum } from '../dsp/statistics';
import type { Band, TrackProfile } from '../model/analysis';
import { CONTROLS } from '../model/controls';

/** What `detector` hears of the track as a whole, in dB against all of it. */
function averageShareDb({ detail: { spectrum } }: TrackProfile, detector: FilterShape[], sampleRate: number): number {
  const powers = spectrum.levelsDb.map((db) => dbToGain(db) ** 2);
  const heard = powers.map((power, band) => power * powerResponse(detector, spectrum.centresHz[band], sampleRate));
  return powerToDb(sum(heard) / sum(powers) || 1);
}

function bellCut(band: Band, maxDb: number, sampleRate: number): CutShape {
  return { maxDb, cut: bell(band, -maxDb, sampleRate), focus: bandPass(band, sampleRate) };
}

function isInRange({ centreHz }: Band, { sampleRate }: Rack): boolean {
  return centreHz <= HIGHEST_CORNER * sampleRate;
}

export const mudCut: StageMaker = (rack, { detail }, { mudCutDb }) =>
  mudCutDb > 0 ? new Filter(rack, [bell(detail.traits.mud, -mudCutDb, rack.sampleRate)]) : null;

export const harshnessCut: StageMaker = (rack, profile, { harshCutDb: maxDb }, lufs) => {
  const { sampleRate } = rack;
  const band = profile.detail.traits.harshness;
  if (maxDb === 0 || !isInRange(band, rack)) return null;
  const shape = isBrittle(band)
    ? { maxDb, cut: highShelf(shelfHzFor(band), -maxDb, sampleRate), focus: highPass(shelfHzFor(band), sampleRate) }
    : bellCut(band, maxDb, sampleRate);
  // At the band's usual level, half of the control acts on a clean track and all of it on a harsh one.
  const usualCutDb = maxDb / 2 + Math.min(maxDb, profile.analysis.harshnessIndex * CONTROLS.harshCutDb.max);
  return new DynamicCut(rack, {
    ...shape,
    thresholdDb: averageShareDb(profile, sidechainFilters(shape), sampleRate) - usualCutDb,
    floorPower: lufsToPower(lufs - PAUSE_LU),
    attackMs: 3,
    releaseMs: 120,
  });
};

export const deEsser: StageMaker = (rack, profile, { deEssDb: maxDb }, lufs) => {
  const { sampleRate } = rack;
  const band = profile.detail.traits.sibilance;
  if (maxDb === 0 || !isInRange(band, rack)) return null;
  const shape = bellCut(band, maxDb, sampleRate);
  // An S in a full mix is a small share of it, and one in speech is nearly all. A sibilant track is met sooner.
  const usualShareDb = clamp(averageShareDb(profile, sidechainFilters(shape), sampleRate), -22, -14);
  return new DynamicCut(rack, {
    ...shape,
    thresholdDb: usualShareDb - Math.min(maxDb, profile.analysis.sibilanceIndex * CONTROLS.deEssDb.max) / 2,
    floorPower: lufsToPower(lufs - PAUSE_LU),
    attackMs: 1,
    releaseMs: 15,
  });
};
