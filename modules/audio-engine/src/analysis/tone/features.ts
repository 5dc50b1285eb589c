// What the tonal faults that are no bell are measured by. After a change here, fit norms.ts again.
import type { ToneKind } from './schema';
import type { Spectra, Timbre } from './spectra';
import { HIGHEST_CORNER } from '../../dsp/filterShape';
import { dbToGain, gainToDb } from '../../dsp/level';
import { mean } from '../../dsp/statistics';
import type { Content } from '../../model/analysis';
import { TONE_GRID, type Range } from '../bandGrid';

/** A fault's band weighed against its surroundings, in one of the track's spectra. */
export interface Feature {
  spectrum: keyof Spectra;
  /** The band itself is left out of it. */
  against: Range;
}

export const FAULT_BANDS: Record<ToneKind, Range> = {
  mud: [200, 445],
  presence: [2500, 5000],
  brittle: [8000, 16000],
  sibilance: [5600, 9000],
};

export const FEATURES: Record<Content, Partial<Record<ToneKind, Feature[]>>> = {
  music: {
    brittle: [
      { spectrum: 'constant', against: [2000, 7200] },
      { spectrum: 'constant', against: [4000, 7200] },
    ],
    sibilance: [{ spectrum: 'ess', against: [100, 4000] }],
  },
  speech: {
    brittle: [{ spectrum: 'constant', against: [2000, 7200] }],
  },
};

/** The mean of a fault's features, in dB, as it would be behind an equalizer with these gains in each band. */
export function balanceOf(kind: ToneKind, features: Feature[], timbre: Timbre, behind: number[] = []): number {
  const topHz = HIGHEST_CORNER * timbre.sampleRate;
  const carried = ([fromHz, toHz]: Range): number[] => TONE_GRID.within([fromHz, Math.min(toHz, topHz)]);
  const inside = carried(FAULT_BANDS[kind]);
  return mean(
    features.map(({ spectrum, against }) => {
      const levelDb = (bands: number[]): number =>
        gainToDb(mean(bands.map((band) => timbre.spectra[spectrum][band] * dbToGain(behind[band] ?? 0))) + 1e-20);
      return levelDb(inside) - levelDb(carried(against).filter((band) => !inside.includes(band)));
    }),
  );
}
