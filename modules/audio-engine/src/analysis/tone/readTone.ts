// Mud, harshness and sibilance as traits of the whole track. Level, polarity and rate do not enter.
import { colourOf, type ColourModel } from './colour';
import { balanceOf, FAULT_BANDS, FEATURES } from './features';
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
  /** Their median balance for each fault, and the one at which they end. */
  balances: Record<ToneKind, { typicalDb: number; normalDb: number }>;
  colour: ColourModel;
}

/**
 * Where a fault has the shape of a bell, its gain in the colour tells more than the balance does. This is its share of
 * their mean, and the mean at which normal ends. The ends trade faults found against good recordings cut.
 */
const BELLS: Record<Content, { share: number; normalDb: Partial<Record<ToneKind, number>> }> = {
  music: { share: 0.75, normalDb: { mud: 3, presence: 2.35 } },
  speech: { share: 0.8, normalDb: { mud: 3.1, presence: 3.4, sibilance: 1.7 } },
};
/** A bell lifts a band's surroundings too, so the balance gains less than the bell. It can never gain more. */
const EXCESS_PER_BALANCE_DB = 1.2;
/** A band this far under the whole sound offends nobody, whatever its shape and whatever colours the pauses. */
const AUDIBLE_DB: Record<Content, Record<ToneKind, number>> = {
  music: { mud: -18, presence: -32, brittle: -27, sibilance: -36 },
  speech: { mud: -18, presence: -20, brittle: -27, sibilance: -34 },
};
const LEAST_ESS_CONTRAST_DB = 9;
/** The spectrum of a lone singer or instrument is that of its notes, so normal widens with the square of the oddness. */
const ODD = { from: { music: 0.3, speech: 0.9 }, allowance: 14 };
/** Noise gives the pauses a colour of its own, so normal also widens as the noise comes this near to the voice. */
const NOISY = { fromDb: 40, toDb: 28, mostDb: { mud: 1.5, presence: 4, brittle: 4, sibilance: 6 } };
const FAR_INSIDE_DB = -10;
/** Further inside normal, there is no bump for a cut to aim at. */
const AIMED_FROM_DB = -4;

/** The most that a fault can be past normal and still be heard as that fault. */
function ceilingOf(
  kind: ToneKind,
  content: Content,
  { spectra, essContrastDb }: Timbre,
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
  );
}

/** Where no bell is fitted, the spectra that find a fault also place it. S sounds keep their own shape in the loud one. */
function centreOf(kind: ToneKind, content: Content, spectra: Spectra): number {
  const used = FEATURES[content][kind].map(({ spectrum }) => spectra[spectrum === 'ess' ? 'loud' : spectrum]);
  return strongestBumpHz(
    kind,
    TONE_GRID.centresHz.map((_, band) => mean(used.map((amplitudes) => gainToDb(amplitudes[band] + 1e-20)))),
  );
}

/** `noiseUnderDb` is how far the background lay under a voice as it was recorded. */
export function readTone(timbre: Timbre | null, content: Content, norms: Norms, noiseUnderDb = Infinity): ToneReadings {
  if (!timbre) return byKind((kind) => ({ excessDb: FAR_INSIDE_DB, centreHz: REGIONS[kind].usualHz }));
  const colour = colourOf(timbre, content, norms.colour);
  const bells = BELLS[content];
  const oddDb = ODD.allowance * Math.max(0, colour.oddness - ODD.from[content]) ** 2;
  const noisiness = clamp((NOISY.fromDb - noiseUnderDb) / (NOISY.fromDb - NOISY.toDb), 0, 1);
  const excessOf = (kind: ToneKind, behind?: number[]): number => {
    const { typicalDb, normalDb } = norms.balances[kind];
    const balanceDb = balanceOf(kind, content, timbre, behind);
    const over = (limitDb: number): number => EXCESS_PER_BALANCE_DB * (balanceDb - limitDb);
    const bellDb = bells.share * colour.gainDb(kind, behind) + (1 - bells.share) * over(typicalDb);
    const pastDb = Math.max(over(normalDb), bellDb - (bells.normalDb[kind] ?? Infinity));
    // Fizz is no bell, so it is odd itself.
    const allowanceDb = noisiness * NOISY.mostDb[kind] + (kind === 'brittle' ? 0 : oddDb);
    return Math.max(FAR_INSIDE_DB, Math.min(pastDb - allowanceDb, ceilingOf(kind, content, timbre, behind)));
  };
  const alone = byKind((kind) => {
    const excessDb = excessOf(kind);
    if (excessDb < AIMED_FROM_DB) return { excessDb, centreHz: REGIONS[kind].usualHz };
    return {
      excessDb,
      centreHz: kind in bells.normalDb ? colour.centreHz(kind) : centreOf(kind, content, timbre.spectra),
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
