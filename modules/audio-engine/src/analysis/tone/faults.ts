// What each tonal fault is measured by, and where normal ends. docs/analysis.md says how the figures were set.
import type { Content } from '../../model/analysis';
import type { Range } from '../bandGrid';
import type { Balance } from './balance';
import type { Spectra } from './spectra';

export type ToneFault = 'mud' | 'presence' | 'brittle' | 'sibilance';

interface Feature {
  /** The reading of a typical good recording. */
  typicalDb: number;
  /** Together, a fault's weights turn its features into the height of the bump that would explain them. */
  weight: number;
}

export interface BalanceFeature extends Balance, Feature {
  spectrum: keyof Spectra;
}

export interface FaultRule {
  balances: BalanceFeature[];
  /** For a fault that can lie in several places: only the strongest of these counts. */
  places?: BalanceFeature[];
  /** How loud the S sounds are against the track. From `aloneFromDb` on they are a fault without any other feature. */
  ess?: Feature & { aloneFromDb: number };
  /** The rise over typical at which good recordings end. */
  normalDb: number;
}

export const FAULT_REGIONS: Record<ToneFault, { search: Range; usualHz: number }> = {
  mud: { search: [190, 520], usualHz: 300 },
  presence: { search: [2200, 5200], usualHz: 3500 },
  brittle: { search: [9000, 14000], usualHz: 11000 },
  sibilance: { search: [5000, 9500], usualHz: 7000 },
};

const LOW_MIDS: Range = [200, 445];
const PRESENCE: Range = [2500, 5000];
const AIR: Range = [8000, 16000];

function feature(
  spectrum: keyof Spectra,
  band: Range,
  against: Range,
  tiltDbPerOctave: number,
  typicalDb: number,
  weight: number,
): BalanceFeature {
  return { spectrum, band, against, tiltDbPerOctave, typicalDb, weight };
}

export const FAULT_RULES: Record<Content, Record<ToneFault, FaultRule>> = {
  music: {
    mud: {
      balances: [
        feature('attack', LOW_MIDS, [44, 4000], 3, 0, 0.58),
        feature('attack', LOW_MIDS, [88, 4000], 0, 2, 0.58),
        feature('loud', LOW_MIDS, [44, 1250], 3, 0.6, 0.5),
      ],
      normalDb: 4.5,
    },
    presence: {
      balances: [
        feature('average', PRESENCE, [700, 16000], 3, -0.8, 0.63),
        feature('attack', PRESENCE, [700, 16000], 0, -3.1, 0.63),
        feature('average', PRESENCE, [1400, 9000], 1.5, -0.6, 0.54),
      ],
      normalDb: 4.9,
    },
    brittle: {
      balances: [
        feature('constant', AIR, [2000, 7200], 0, -13.5, 0.5),
        feature('constant', AIR, [4000, 7200], 0, -8.8, 0.6),
      ],
      normalDb: 8.4,
    },
    sibilance: { balances: [], ess: { typicalDb: -14, weight: 0, aloneFromDb: -6 }, normalDb: 8 },
  },
  speech: {
    mud: {
      balances: [
        feature('average', LOW_MIDS, [88, 4000], 3, 1.1, 0.72),
        feature('bright', LOW_MIDS, [88, 1250], 3, -1.2, 0.54),
        feature('quiet', LOW_MIDS, [140, 1250], 3, -0.9, 0.54),
      ],
      normalDb: 4.3,
    },
    presence: {
      balances: [
        feature('quiet', [2800, 4500], [1400, 7200], 3, 0.2, 1.3),
        feature('loud', PRESENCE, [88, 16000], 0, -7.8, 0.55),
      ],
      normalDb: 4.2,
    },
    brittle: { balances: [feature('constant', AIR, [2000, 7200], 0, -7, 1)], normalDb: 14 },
    sibilance: {
      balances: [feature('constant', [5600, 9000], [2800, 16000], 3, -3.6, 0.4)],
      places: [
        feature('quiet', [5000, 8000], [2000, 16000], 3, -0.7, 1.3),
        feature('quiet', [7100, 10000], [4000, 12500], 3, 1.2, 1.3),
      ],
      ess: { typicalDb: -19.3, weight: 0.2, aloneFromDb: -11 },
      normalDb: 4.5,
    },
  },
};
