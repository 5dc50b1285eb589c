// Mud, harshness and sibilance as traits of the whole track. Level, polarity and rate do not enter.
import { balanceOf, FAULT_BANDS, FEATURES, riseOf } from './features';
import { byKind, MODEL_RATE, REGIONS, responseDb, strongestBumpHz, TONE_KINDS, toneFilter } from './regions';
import type { ToneKind, ToneReadings } from './schema';
import type { Spectra, Timbre } from './spectra';
import { PROGRAMME_BANDS } from './toneLog';
import { clamp, gainToDb, powerToDb } from '../../dsp/level';
import { mean, sum } from '../../dsp/statistics';
import { cutFor } from '../../faults/tonal';
import type { Content } from '../../model/analysis';
import { TONE_GRID } from '../bandGrid';

/** What good recordings are like, for one fault. */
export interface Norm {
  /** Their median balance. */
  typicalBalanceDb: number;
  /** The rise over that at which they end. */
  normalRiseDb: number;
}

/** A band this far under the whole sound offends nobody, whatever its shape and whatever colours the pauses. */
const AUDIBLE_DB: Record<Content, Record<ToneKind, number>> = {
  music: { mud: -18, presence: -32, brittle: -27, sibilance: -36 },
  speech: { mud: -18, presence: -20, brittle: -27, sibilance: -34 },
};
const LEAST_ESS_CONTRAST_DB = 9;
/** The spectrum of a lone singer or instrument is that of its notes, so normal widens past either sign of one. */
const SOLO = { gapDb: 12, sparsenessDb: 6, allowance: 2.5 };
/** Noise gives the pauses a colour of its own, so normal also widens as the noise comes this near to the voice. */
const NOISY = { fromDb: 30, toDb: 20, allowance: 0.4 };
const FAR_INSIDE_DB = -10;

function soloAllowanceDb({ gapDb, sparsenessDb }: Timbre): number {
  return SOLO.allowance * Math.max(0, gapDb - SOLO.gapDb, sparsenessDb - SOLO.sparsenessDb);
}

/** The most that a fault can be past normal and still be heard as that fault. */
function ceilingOf(kind: ToneKind, content: Content, { spectra, essContrastDb }: Timbre): number {
  const powerOf = (spectrum: ArrayLike<number>, bands = TONE_GRID.within(FAULT_BANDS[kind])): number =>
    sum(bands.map((band) => spectrum[band] ** 2));
  // Of the highs, only what is always there is fizz. The rest is cymbals and S sounds.
  const shareDb = powerToDb(
    kind === 'brittle' ? powerOf(spectra.constant) : powerOf(spectra.loud) / powerOf(spectra.loud, PROGRAMME_BANDS),
  );
  return Math.min(
    shareDb - AUDIBLE_DB[content][kind],
    kind === 'sibilance' ? essContrastDb - LEAST_ESS_CONTRAST_DB : Infinity,
  );
}

/** The spectra that find a fault also place it. S sounds keep their own shape in the loud one. */
function centreOf(kind: ToneKind, content: Content, spectra: Spectra): number {
  const used = FEATURES[content][kind].map(({ spectrum }) => spectra[spectrum === 'ess' ? 'loud' : spectrum]);
  return strongestBumpHz(
    kind,
    TONE_GRID.centresHz.map((_, band) => mean(used.map((amplitudes) => gainToDb(amplitudes[band] + 1e-20)))),
  );
}

/** `noiseUnderDb` is how far the background lay under a voice as it was recorded. */
export function readTone(
  timbre: Timbre | null,
  content: Content,
  norms: Record<ToneKind, Norm>,
  noiseUnderDb = Infinity,
): ToneReadings {
  if (!timbre) return byKind((kind) => ({ excessDb: FAR_INSIDE_DB, centreHz: REGIONS[kind].usualHz }));
  const { spectra } = timbre;
  const soloDb = content === 'music' ? soloAllowanceDb(timbre) : 0;
  const noisyDb = NOISY.allowance * clamp(NOISY.fromDb - noiseUnderDb, 0, NOISY.fromDb - NOISY.toDb);
  const excessOf = (kind: ToneKind, behind?: number[]): number => {
    const { typicalBalanceDb, normalRiseDb } = norms[kind];
    const normalDb = normalRiseDb + noisyDb + (kind === 'mud' || kind === 'presence' ? soloDb : 0);
    const riseDb = riseOf(kind, balanceOf(kind, content, timbre), typicalBalanceDb, behind);
    return Math.max(FAR_INSIDE_DB, Math.min(riseDb - normalDb, ceilingOf(kind, content, timbre)));
  };
  const alone = byKind((kind) => {
    const excessDb = excessOf(kind);
    return {
      excessDb,
      centreHz: excessDb > -norms[kind].normalRiseDb ? centreOf(kind, content, spectra) : REGIONS[kind].usualHz,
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
