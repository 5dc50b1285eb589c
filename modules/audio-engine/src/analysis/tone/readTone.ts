// Mud, harshness and sibilance as traits of the whole track. Level and polarity do not enter.
import { colourOf, type Colour } from './colour';
import { balanceOf, FAULT_BANDS, FEATURES, type Feature } from './features';
import type { Forecaster } from './forecast';
import { byKind, MODEL_RATE, REGIONS, responseDb, strongestBumpHz, TONE_KINDS, toneFilter } from './regions';
import type { ToneKind, ToneReadings } from './schema';
import type { Spectra, Timbre } from './spectra';
import { PROGRAMME_BANDS } from './toneLog';
import { clamp, dbToPower, gainToDb, powerToDb } from '../../dsp/level';
import { mean, sum } from '../../dsp/statistics';
import { cutFor } from '../../faults/tonal';
import type { Content } from '../../model/analysis';
import { TONE_GRID } from '../bandGrid';

/** What good recordings are like. */
export interface Norms {
  /** The reading at which they end. */
  normalDb: Record<ToneKind, number>;
  forecaster: Forecaster;
}

/** The spectrum of a lone singer or instrument is that of its notes, so a reading is lowered by this many of its errors. */
const DOUBT: Record<Content, Partial<Record<ToneKind, number>>> = {
  music: { mud: 0.75, presence: 0.75, sibilance: 2 },
  speech: {},
};
/** A bell lifts a band's surroundings too, so the balance gains less than the bell. It can never gain more. */
const EXCESS_PER_BALANCE_DB = 1.2;
/** A band this far under the whole sound offends nobody, whatever its shape and whatever colours the pauses. */
const AUDIBLE_DB: Record<Content, Record<ToneKind, number>> = {
  music: { mud: -18, presence: -32, brittle: -27, sibilance: -36 },
  speech: { mud: -18, presence: -20, brittle: -27, sibilance: -34 },
};
const LEAST_ESS_CONTRAST_DB = 9;
/** Where the sample rate cuts their band short, half a bell passes for a whole one. So there S sounds must be strong too. */
const CUT_SHORT_ESS_DB = -24;
/** Noise gives the pauses a colour of its own, so normal also widens as the noise comes this near to the voice. */
const NOISY = { fromDb: 40, toDb: 28, mostDb: { mud: 1.5, presence: 4, brittle: 4, sibilance: 6 } };
const FAR_INSIDE_DB = -10;
/** Further inside normal, there is no bump for a cut to aim at. */
const AIMED_FROM_DB = -4;

/** The most that a fault can be past normal and still be heard as that fault. */
function ceilingOf(
  kind: ToneKind,
  content: Content,
  { spectra, essContrastDb, sampleRate }: Timbre,
  behind: number[] = [],
): number {
  const powerOf = (spectrum: ArrayLike<number>, bands = TONE_GRID.within(FAULT_BANDS[kind])): number =>
    sum(bands.map((band) => spectrum[band] ** 2 * dbToPower(behind[band] ?? 0)));
  // Of the highs, only what is always there is fizz. The rest is cymbals and S sounds.
  const shareDb = powerToDb(
    kind === 'brittle' ? powerOf(spectra.constant) : powerOf(spectra.loud) / powerOf(spectra.loud, PROGRAMME_BANDS),
  );
  return Math.min(
    shareDb - AUDIBLE_DB[content][kind],
    kind === 'sibilance' ? essContrastDb - LEAST_ESS_CONTRAST_DB : Infinity,
    kind === 'sibilance' && sampleRate / 2 < FAULT_BANDS.sibilance[1] ? shareDb - CUT_SHORT_ESS_DB : Infinity,
  );
}

/** Where no bell is fitted, the spectra that find a fault also place it. S sounds keep their own shape in the loud one. */
function centreOf(kind: ToneKind, features: Feature[], spectra: Spectra): number {
  const used = features.map(({ spectrum }) => spectra[spectrum === 'ess' ? 'loud' : spectrum]);
  return strongestBumpHz(
    kind,
    TONE_GRID.centresHz.map((_, band) => mean(used.map((amplitudes) => gainToDb(amplitudes[band] + 1e-20)))),
  );
}

/** A fault's bell or else its balance, in dB, as it would be behind an equalizer with these gains in each band. */
export function readingOf(
  kind: ToneKind,
  content: Content,
  { timbre, colour, behind }: { timbre: Timbre; colour: Colour; behind?: number[] },
): number {
  const features = FEATURES[content][kind];
  const db = features ? EXCESS_PER_BALANCE_DB * balanceOf(kind, features, timbre, behind) : colour.gainDb(kind, behind);
  return db - (DOUBT[content][kind] ?? 0) * colour.errorDb(kind);
}

/** `noiseUnderDb` is how far the background lay under a voice as it was recorded. */
export function readTone(timbre: Timbre | null, content: Content, norms: Norms, noiseUnderDb = Infinity): ToneReadings {
  if (!timbre) return byKind((kind) => ({ excessDb: FAR_INSIDE_DB, centreHz: REGIONS[kind].usualHz }));
  const colour = colourOf(timbre, norms.forecaster);
  const noisiness = clamp((NOISY.fromDb - noiseUnderDb) / (NOISY.fromDb - NOISY.toDb), 0, 1);
  const excessOf = (kind: ToneKind, behind?: number[]): number => {
    const normalDb = norms.normalDb[kind] + noisiness * NOISY.mostDb[kind];
    const pastDb = readingOf(kind, content, { timbre, colour, behind }) - normalDb;
    return Math.max(FAR_INSIDE_DB, Math.min(pastDb, ceilingOf(kind, content, timbre, behind)));
  };
  const alone = byKind((kind) => {
    const excessDb = excessOf(kind);
    if (excessDb < AIMED_FROM_DB) return { excessDb, centreHz: REGIONS[kind].usualHz };
    const features = FEATURES[content][kind];
    return {
      excessDb,
      centreHz: features ? centreOf(kind, features, timbre.spectra) : colour.centreHz(kind),
    };
  });
  // One fault can hide its neighbour. Each is also read behind the others' cuts, so that no cut uncovers a new one.
  return byKind((kind) => {
    const cuts = TONE_KINDS.filter((other) => other !== kind && alone[other].excessDb > 0).map((other) =>
      toneFilter(other, alone[other].centreHz, -cutFor(other, alone[other].excessDb), MODEL_RATE),
    );
    const { excessDb, centreHz } = alone[kind];
    return { centreHz, excessDb: cuts.length > 0 ? Math.max(excessDb, excessOf(kind, responseDb(cuts))) : excessDb };
  });
}
