// Turns the seven controls ahead of the gain into stages, aimed by what analysis found.
import { hasOffset, isBrittle, shelfHzFor } from './findings';
import { Compressor } from '../dsp/compressor';
import { DynamicCut, earOf, type Aim } from '../dsp/dynamicCut';
import { Filter } from '../dsp/filter';
import {
  bandPass,
  bell,
  highPass,
  HIGHEST_CORNER,
  highShelf,
  powerResponse,
  steepHighPass,
  type FilterShape,
} from '../dsp/filterShape';
import { clamp, dbToGain, powerToDb } from '../dsp/level';
import { lufsToPower } from '../dsp/loudnessScale';
import { LowCut } from '../dsp/lowCut';
import type { Rack, Stage } from '../dsp/rack';
import { sum } from '../dsp/statistics';
import { StereoImage } from '../dsp/stereoImage';
import type { Band, TrackProfile } from '../model/analysis';
import { CONTROLS, type ChainControls } from '../model/controls';
import type { MasterRequest } from '../model/render';

const OFFSET_FILTER_HZ = 4;
/** How far under the track's loudness a passage counts as a pause. */
const PAUSE_LU = 22;

type StageMaker = (rack: Rack, profile: TrackProfile, controls: ChainControls, lufs: number) => Stage | null;

/** What `detector` hears of the track as a whole, in dB against all of it. */
function averageShareDb({ detail: { spectrum } }: TrackProfile, detector: FilterShape[], sampleRate: number): number {
  const powers = spectrum.levelsDb.map((db) => dbToGain(db) ** 2);
  const heard = powers.map((power, band) => power * powerResponse(detector, spectrum.centresHz[band], sampleRate));
  return powerToDb(sum(heard) / sum(powers) || 1);
}

function bellAim(band: Band, maxDb: number, sampleRate: number): Aim {
  return { maxDb, cut: bell(band, -maxDb, sampleRate), focus: bandPass(band, sampleRate) };
}

function isInRange({ centreHz }: Band, { sampleRate }: Rack): boolean {
  return centreHz <= HIGHEST_CORNER * sampleRate;
}

const lowCut: StageMaker = (rack, profile, { lowCutHz }) => {
  const isOffset = hasOffset(profile);
  if (lowCutHz > CONTROLS.lowCutHz.min) return new LowCut(rack, steepHighPass(lowCutHz, rack.sampleRate), isOffset);
  return isOffset ? new LowCut(rack, [highPass(OFFSET_FILTER_HZ, rack.sampleRate)], true) : null;
};

const mudCut: StageMaker = (rack, { detail }, { mudCutDb }) =>
  mudCutDb > 0 ? new Filter(rack, [bell(detail.traits.mud, -mudCutDb, rack.sampleRate)]) : null;

const harshnessCut: StageMaker = (rack, profile, { harshCutDb: maxDb }, lufs) => {
  const { sampleRate } = rack;
  const band = profile.detail.traits.harshness;
  if (maxDb === 0 || !isInRange(band, rack)) return null;
  const aim = isBrittle(band)
    ? { maxDb, cut: highShelf(shelfHzFor(band), -maxDb, sampleRate), focus: highPass(shelfHzFor(band), sampleRate) }
    : bellAim(band, maxDb, sampleRate);
  // At the band's usual level, half of the control acts on a clean track and all of it on a harsh one.
  const usualCutDb = maxDb / 2 + Math.min(maxDb, profile.analysis.harshnessIndex * CONTROLS.harshCutDb.max);
  return new DynamicCut(rack, {
    ...aim,
    thresholdDb: averageShareDb(profile, earOf(aim), sampleRate) - usualCutDb,
    floorPower: lufsToPower(lufs - PAUSE_LU),
    attackMs: 3,
    releaseMs: 120,
  });
};

const deEsser: StageMaker = (rack, profile, { deEssDb: maxDb }, lufs) => {
  const { sampleRate } = rack;
  const band = profile.detail.traits.sibilance;
  if (maxDb === 0 || !isInRange(band, rack)) return null;
  const aim = bellAim(band, maxDb, sampleRate);
  // An S in a full mix is a small share of it, and one in speech is nearly all. A sibilant track is met sooner.
  const usualShareDb = clamp(averageShareDb(profile, earOf(aim), sampleRate), -22, -14);
  return new DynamicCut(rack, {
    ...aim,
    thresholdDb: usualShareDb - Math.min(maxDb, profile.analysis.sibilanceIndex * CONTROLS.deEssDb.max) / 2,
    floorPower: lufsToPower(lufs - PAUSE_LU),
    attackMs: 1,
    releaseMs: 15,
  });
};

const compressor: StageMaker = (rack, { content, detail: { noiseFloorDbfs } }, { compAmount }, lufs) =>
  compAmount > 0
    ? new Compressor(rack, {
        trackLufs: lufs,
        thresholdLufs: lufs - 2 - 16 * compAmount,
        slope: 0.8 * compAmount,
        pauseLufs: clamp((noiseFloorDbfs ?? -Infinity) + 8, lufs - PAUSE_LU, lufs - 14),
        // A drum needs its attack let through; the start of a word would only be left for the limiter.
        attackMs: content === 'music' ? 8 : 1.5,
      })
    : null;

const stereoImage: StageMaker = (rack, _profile, { stereoWidth, monoBassHz }) =>
  rack.channels === 2 && (stereoWidth !== 1 || monoBassHz > 0) ? new StereoImage(rack, stereoWidth, monoBassHz) : null;

/** In signal order. A control at its neutral value has no stage, and neither has a silent track. */
export function toneStages(rack: Rack, { profile, controls }: MasterRequest): Stage[] {
  const lufs = profile.analysis.integratedLufs;
  const makers = lufs === null ? [lowCut] : [lowCut, mudCut, harshnessCut, deEsser, compressor, stereoImage];
  return makers.flatMap((make) => make(rack, profile, controls, lufs ?? 0) ?? []);
}
