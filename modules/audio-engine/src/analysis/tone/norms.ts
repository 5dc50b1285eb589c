// Written by corpus/fit/fitTone.ts.
import type { Norm } from './readTone';
import type { ToneKind } from './schema';
import type { Content } from '../../model/analysis';

export const NORMS: Record<Content, Record<ToneKind, Norm>> = {
  music: {
    mud: { typicalBalanceDb: -0.6, normalRiseDb: 4.4 },
    presence: { typicalBalanceDb: 0.1, normalRiseDb: 4.2 },
    brittle: { typicalBalanceDb: -10.5, normalRiseDb: 12.3 },
    sibilance: { typicalBalanceDb: -4.7, normalRiseDb: 9.7 },
  },
  speech: {
    mud: { typicalBalanceDb: 3.4, normalRiseDb: 3 },
    presence: { typicalBalanceDb: -2.9, normalRiseDb: 4.4 },
    brittle: { typicalBalanceDb: -11.4, normalRiseDb: 14 },
    sibilance: { typicalBalanceDb: -0.4, normalRiseDb: 2.4 },
  },
};

/** How far a passage of a good recording may stand over the rest of it. */
export const NORMAL_PASSAGE_RISE_DB = 5.5;
