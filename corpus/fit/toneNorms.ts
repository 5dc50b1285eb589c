// What is normal in tone, from measurements of good recordings.
import { balanceOf } from 'audio-engine/analysis/tone/features';
import type { Norms } from 'audio-engine/analysis/tone/readTone';
import { byKind } from 'audio-engine/analysis/tone/regions';
import type { ToneKind } from 'audio-engine/analysis/tone/schema';
import { sum } from 'audio-engine/dsp/statistics';
import type { Content } from 'audio-engine/model/analysis';

import { fitColourModel, type Weighted } from './colourModel';

/** The share of the recordings whose balance is normal. Nobody has vetted them, and cheap microphones often fizz. */
const NORMAL_SHARES: Record<Content, Record<ToneKind, number>> = {
  music: { mud: 0.99, presence: 0.99, brittle: 0.97, sibilance: 0.98 },
  speech: { mud: 0.99, presence: 0.98, brittle: 0.9, sibilance: 0.96 },
};

const rounded = (db: number): number => Number(db.toFixed(1));

/** The value that `share` of the recordings' weight lies under. */
function rankedDb(valuesDb: number[], recordings: { weight: number }[], share: number): number {
  let left = share * sum(recordings.map(({ weight }) => weight));
  const rising = [...valuesDb.keys()].sort((a, b) => valuesDb[a] - valuesDb[b]);
  return rounded(valuesDb[rising.find((at) => (left -= recordings[at].weight) <= 0)!]);
}

export function fitNorms(recordings: Weighted[], content: Content): Norms {
  return {
    balances: byKind((kind) => {
      const balancesDb = recordings.map(({ timbre }) => balanceOf(kind, content, timbre));
      return {
        typicalDb: rankedDb(balancesDb, recordings, 0.5),
        normalDb: rankedDb(balancesDb, recordings, NORMAL_SHARES[content][kind]),
      };
    }),
    colour: fitColourModel(recordings, content),
  };
}
