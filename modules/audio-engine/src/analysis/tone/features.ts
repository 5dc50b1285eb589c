// What each tonal fault is measured by. After a change here, fit norms.ts again.
import { MODEL_RATE, REGIONS, responseDb, toneFilter } from './regions';
import type { ToneKind } from './schema';
import type { Spectra, Timbre } from './spectra';
import { dbToGain, gainToDb } from '../../dsp/level';
import { mean } from '../../dsp/statistics';
import type { Content } from '../../model/analysis';
import { TONE_GRID, type Range } from '../bandGrid';

/** A fault's band weighed against its surroundings, in one of the track's spectra. */
export interface Feature {
  spectrum: keyof Spectra;
  /** The band itself is left out of it. */
  against: Range;
  /** Applied first, to undo the usual fall towards the highs, so that the lowest bands do not decide alone. */
  tiltDbPerOctave: number;
}

export const FAULT_BANDS: Record<ToneKind, Range> = {
  mud: [200, 445],
  presence: [2500, 5000],
  brittle: [8000, 16000],
  sibilance: [5600, 9000],
};

export const FEATURES: Record<Content, Record<ToneKind, Feature[]>> = {
  music: {
    mud: [
      { spectrum: 'attack', against: [88, 1000], tiltDbPerOctave: 0 },
      { spectrum: 'attack', against: [110, 800], tiltDbPerOctave: 3 },
    ],
    presence: [
      { spectrum: 'attack', against: [1400, 9000], tiltDbPerOctave: 3 },
      { spectrum: 'attack', against: [700, 16000], tiltDbPerOctave: 0 },
      { spectrum: 'loud', against: [2000, 12500], tiltDbPerOctave: 0 },
    ],
    brittle: [
      { spectrum: 'constant', against: [2000, 7200], tiltDbPerOctave: 0 },
      { spectrum: 'constant', against: [4000, 7200], tiltDbPerOctave: 0 },
    ],
    sibilance: [{ spectrum: 'ess', against: [100, 4000], tiltDbPerOctave: 0 }],
  },
  speech: {
    mud: [
      { spectrum: 'average', against: [140, 4000], tiltDbPerOctave: 0 },
      { spectrum: 'loud', against: [140, 1250], tiltDbPerOctave: 0 },
      { spectrum: 'quiet', against: [88, 4000], tiltDbPerOctave: 0 },
    ],
    presence: [
      { spectrum: 'loud', against: [88, 16000], tiltDbPerOctave: 0 },
      { spectrum: 'quiet', against: [1400, 7200], tiltDbPerOctave: 3 },
      { spectrum: 'quiet', against: [1400, 9000], tiltDbPerOctave: 3 },
    ],
    brittle: [{ spectrum: 'constant', against: [2000, 7200], tiltDbPerOctave: 0 }],
    sibilance: [
      { spectrum: 'average', against: [88, 16000], tiltDbPerOctave: 3 },
      { spectrum: 'average', against: [4000, 12500], tiltDbPerOctave: 3 },
      { spectrum: 'quiet', against: [2000, 16000], tiltDbPerOctave: 3 },
      { spectrum: 'quiet', against: [4000, 12500], tiltDbPerOctave: 3 },
    ],
  },
};

/** A rise is sought within this much either way. */
const LARGEST_RISE_DB = 32;
const BISECTIONS = 16;

/** Gives the mean of a fault's features, in dB, as it would be behind an equalizer with these gains in each band. */
export type Balance = (gainsDb?: number[]) => number;

export function balanceOf(kind: ToneKind, content: Content, { spectra, topHz }: Timbre): Balance {
  const carried = ([fromHz, toHz]: Range): number[] => TONE_GRID.within([fromHz, Math.min(toHz, topHz)]);
  const inside = carried(FAULT_BANDS[kind]);
  const features = FEATURES[content][kind].map(({ spectrum, against, tiltDbPerOctave }) => ({
    outside: carried(against).filter((band) => !inside.includes(band)),
    tilted: TONE_GRID.centresHz.map(
      (hz, band) => spectra[spectrum][band] * dbToGain(tiltDbPerOctave * Math.log2(hz / 1000)),
    ),
  }));
  return (gainsDb = []) =>
    mean(
      features.map(({ outside, tilted }) => {
        const levelDb = (bands: number[]): number =>
          gainToDb(mean(bands.map((band) => tilted[band] * dbToGain(gainsDb[band] ?? 0))) + 1e-20);
        return levelDb(inside) - levelDb(outside);
      }),
    );
}

/**
 * The cut, in the fault's usual shape, that would bring `balance` to `typicalDb`. So a boost of that shape adds just
 * its own gain to the rise, whatever the track.
 */
export function riseOf(kind: ToneKind, balance: Balance, typicalDb: number, behind: number[] = []): number {
  let riseDb = 0;
  for (let round = 1; round <= BISECTIONS; round++) {
    const cut = responseDb([toneFilter(kind, REGIONS[kind].usualHz, -riseDb, MODEL_RATE)]);
    const isOver = balance(cut.map((db, band) => db + (behind[band] ?? 0))) > typicalDb;
    riseDb += ((isOver ? 1 : -1) * LARGEST_RISE_DB) / 2 ** round;
  }
  return riseDb;
}
