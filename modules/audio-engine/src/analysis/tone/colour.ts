// Finds a bell-shaped colouration in a whole track, by a generalised least-squares fit of its spectrum to a forecast.
// The forecast does not see the spectrum, and the fit is linear in dB, so a boost adds its own gain to the answer.
import { evidenceOf, forecastOf, thirdsOf, unpacked, type Forecaster } from './forecast';
import { runNetwork } from './network';
import { MODEL_RATE, REGIONS, responseDb, toneFilter } from './regions';
import type { ToneKind } from './schema';
import type { Timbre } from './spectra';
import { whitened } from './whitening';
import { HIGHEST_CORNER } from '../../dsp/filterShape';
import { clamp } from '../../dsp/level';
import { inner, mean } from '../../dsp/statistics';
import { TONE_GRID } from '../bandGrid';

export interface Colour {
  /** Of a bell in the fault's usual place, as it would be behind an equalizer with these gains in each band. */
  gainDb(kind: ToneKind, behind?: number[]): number;
  /** The standard error of that gain: about 2 dB in a full mix, and 5 for a lone instrument. */
  errorDb(kind: ToneKind): number;
  /** Where such a bell is strongest. */
  centreHz(kind: ToneKind): number;
}

const DRAWN_DB = 9;
/** So that a bell past the recording's bandwidth has no gain, rather than any. */
const LEAST_PRECISION = 1e-3;
/** A centre an octave from the usual one needs this much more gain to win, so that one strong note does not. */
const OFF_CENTRE_DB = 24;

/** What each dB of a bell adds to the levels. */
export function bellLevels(kind: ToneKind, centreHz: number): Float64Array {
  return thirdsOf(responseDb([toneFilter(kind, centreHz, DRAWN_DB, MODEL_RATE)])).map((db) => db / DRAWN_DB);
}

export function colourOf(timbre: Pick<Timbre, 'texture' | 'sampleRate'>, { usual, networks }: Forecaster): Colour {
  const evidence = evidenceOf(timbre, usual);
  const forecasts = networks.map((network) =>
    forecastOf(evidence, runNetwork(unpacked(network), evidence.traits).output),
  );
  const fitsOf = (kind: ToneKind, centreHz: number, behind?: number[]): { db: number; variance: number }[] => {
    const levels = bellLevels(kind, centreHz);
    return forecasts.map(({ factor, surprise }) => {
      const bell = whitened(factor, levels);
      const variance = 1 / (inner(bell, bell) + LEAST_PRECISION);
      const match = inner(bell, surprise) + (behind ? inner(bell, whitened(factor, thirdsOf(behind))) : 0);
      return { db: variance * match, variance };
    });
  };
  const meanDb = (fits: { db: number }[]): number => mean(fits.map(({ db }) => db));
  return {
    gainDb: (kind, behind) => meanDb(fitsOf(kind, REGIONS[kind].usualHz, behind)),
    errorDb: (kind) => Math.sqrt(mean(fitsOf(kind, REGIONS[kind].usualHz).map(({ variance }) => variance))),
    centreHz: (kind) => {
      const { usualHz, search } = REGIONS[kind];
      const centresHz = TONE_GRID.within([
        search[0],
        clamp(HIGHEST_CORNER * timbre.sampleRate, usualHz, search[1]),
      ]).map((band) => Math.round(TONE_GRID.centresHz[band]));
      const scores = centresHz.map((hz) => meanDb(fitsOf(kind, hz)) - OFF_CENTRE_DB * Math.log2(hz / usualHz) ** 2);
      return centresHz[scores.indexOf(Math.max(...scores))];
    },
  };
}
