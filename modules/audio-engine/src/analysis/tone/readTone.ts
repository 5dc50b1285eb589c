import { balanceMeter, strongestBump } from './balance';
import { FAULT_REGIONS, FAULT_RULES, type BalanceFeature, type FaultRule, type ToneFault } from './faults';
import { essLevelsOf, spectraOf, type Spectra } from './spectra';
import { clamp, gainToDb, powerToDb } from '../../dsp/level';
import { sum } from '../../dsp/statistics';
import type { Band, Content } from '../../model/analysis';
import { sumOver, TONE_GRID } from '../bandGrid';
import { PROGRAMME_BANDS, type ToneLog } from './toneLog';

export interface ToneReading {
  /** How far the band stands above a typical good recording. */
  riseDb: number;
  /** The cut that the fault calls for. Within normal it is negative: the room that is left. */
  excessDb: number;
  band: Band;
}

export type ToneReadings = Record<ToneFault, ToneReading>;

/** A borderline rise is only trimmed. Past this doubt the cut grows faster, so a clear fault goes back to typical. */
const DOUBT_DB = 1.3;
const RAMP = 4;
/** No single feature can clear a track, and the pauses count only so far. */
const FEATURE_FLOOR_DB = -5;
const QUIET_CEILING_DB = 8;
/** A band this far under the whole sound offends nobody, whatever its shape. */
const AUDIBLE_DB: Record<ToneFault, number> = { mud: -18, presence: -32, brittle: -34, sibilance: -36 };
/** In music an S stands at least this far above the rest of its band; cymbals and distortion do not. */
const ESS_CONTRAST_DB = 9;
/** S sounds this far under typical need no de-esser, whatever colours the pauses. */
const SOFT_ESS_DB = 12;
/** A fault is placed only to about a sixth of an octave, so a narrower cut would often miss it. */
const NARROWEST_OCTAVES = 1;
const SHORTEST_MS = 1000;
const NO_RISE_DB = -10;

function riseOf(rule: FaultRule, spectra: Spectra, essDb: number, sampleRate: number): number {
  const { balances, places, ess, normalDb } = rule;
  const weigh = (feature: BalanceFeature): number => {
    const overDb = balanceMeter(feature, sampleRate)(spectra[feature.spectrum]) - feature.typicalDb;
    return feature.weight * clamp(overDb, FEATURE_FLOOR_DB, feature.spectrum === 'quiet' ? QUIET_CEILING_DB : Infinity);
  };
  const rise = sum(balances.map(weigh)) + (places ? Math.max(...places.map(weigh)) : 0);
  if (!ess) return rise;
  const overDb = essDb - ess.typicalDb;
  const together = Math.min(rise + ess.weight * Math.max(FEATURE_FLOOR_DB, overDb), normalDb + overDb + SOFT_ESS_DB);
  return Math.max(together, normalDb + essDb - ess.aloneFromDb);
}

/** The spectra that find a fault also place it, by the same weights. S sounds themselves show in the loud spectrum. */
function bandOf(fault: ToneFault, { balances, places = [], ess }: FaultRule, spectra: Spectra): Band {
  const features = ess ? [...balances, ...places, { spectrum: 'loud', weight: 1 } as const] : balances;
  const total = sum(features.map(({ weight }) => weight));
  const levelsDb = TONE_GRID.centresHz.map(
    (_, band) =>
      sum(features.map(({ spectrum, weight }) => weight * gainToDb(spectra[spectrum][band] + 1e-20))) / total,
  );
  const { centreHz, widthOctaves } = strongestBump(levelsDb, FAULT_REGIONS[fault].search, FAULT_REGIONS[fault].usualHz);
  return { centreHz, widthOctaves: Math.max(NARROWEST_OCTAVES, widthOctaves) };
}

/** Mud, harshness and sibilance as traits of the whole track. Level, polarity and rate do not enter. */
export function readTone(log: ToneLog, content: Content, sampleRate: number): ToneReadings {
  const spectra = log.voicePowers.length * log.hopMs >= SHORTEST_MS ? spectraOf(log) : null;
  const essLevels = essLevelsOf(log);
  const read = (fault: ToneFault): ToneReading => {
    const rule = FAULT_RULES[content][fault];
    const { search, usualHz } = FAULT_REGIONS[fault];
    const usualBand = { centreHz: usualHz, widthOctaves: 1 };
    if (!spectra) return { riseDb: NO_RISE_DB, excessDb: NO_RISE_DB, band: usualBand };
    const shareDb = powerToDb(
      sumOver(log.powerSums, TONE_GRID.within(search)) / sumOver(log.powerSums, PROGRAMME_BANDS),
    );
    const riseDb = riseOf(rule, spectra, essLevels.overTrackDb, sampleRate);
    const overNormalDb = Math.min(
      riseDb - rule.normalDb,
      Math.max(NO_RISE_DB, shareDb - AUDIBLE_DB[fault]),
      fault === 'sibilance' && content === 'music' ? essLevels.overBandDb - ESS_CONTRAST_DB : Infinity,
    );
    const excessDb = Math.min(Math.max(0, riseDb), overNormalDb + (RAMP - 1) * Math.max(0, overNormalDb - DOUBT_DB));
    return { riseDb, excessDb, band: riseDb > 0 ? bandOf(fault, rule, spectra) : usualBand };
  };
  return { mud: read('mud'), presence: read('presence'), brittle: read('brittle'), sibilance: read('sibilance') };
}
