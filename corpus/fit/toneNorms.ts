// What is normal in tone, from measurements of good recordings.
import { balanceOf, riseOf } from 'audio-engine/analysis/tone/features';
import { ToneTimeline } from 'audio-engine/analysis/tone/passages';
import { readTone, type Norm } from 'audio-engine/analysis/tone/readTone';
import { byKind, MODEL_RATE, REGIONS, responseDb, TONE_KINDS, toneFilter } from 'audio-engine/analysis/tone/regions';
import type { ToneKind } from 'audio-engine/analysis/tone/schema';
import { timbreOf, type Spectra, type Timbre } from 'audio-engine/analysis/tone/spectra';
import type { ToneLog } from 'audio-engine/analysis/tone/toneLog';
import { dbToGain } from 'audio-engine/dsp/level';
import { median, percentile } from 'audio-engine/dsp/statistics';
import { cutFor } from 'audio-engine/faults/tonal';
import type { Content } from 'audio-engine/model/analysis';
import { highestOf } from 'audio-engine/model/span';

export interface Measured {
  content: Content;
  timbre: Timbre;
  /** The highest rise of any passage. */
  passageRiseDb: number;
}

type Norms = Record<ToneKind, Norm>;

/** The share of good recordings that are within normal: for each fault of the whole track, and for all passages. */
const NORMAL_SHARE = { track: 0.97, passages: 0.87 };
/** Recordings differ by more than this, but with a wider normal a plain fault, such as a 9 dB boost, would not be halved. */
const WIDEST_NORMAL_DB: Record<Content, Partial<Record<ToneKind, number>>> = {
  music: { mud: 4.4, presence: 4.2 },
  speech: { mud: 3, presence: 4.4, brittle: 14, sibilance: 2.4 },
};
const BOOST_DB = 9;

const rounded = (db: number): number => Number(db.toFixed(1));

export function measure(log: ToneLog, content: Content): Measured {
  const timbre = timbreOf(log, content);
  if (!timbre) throw new Error('A recording is silent.');
  const timeline = new ToneTimeline(log, content);
  const passageRiseDb = highestOf(TONE_KINDS, (kind) => timeline.riseIn(kind, { startMs: 0, endMs: Infinity }));
  return { content, timbre, passageRiseDb };
}

export function fitNorms(recordings: Measured[], content: Content): Norms {
  return byKind((kind) => {
    const balances = recordings.map(({ timbre }) => balanceOf(kind, content, timbre));
    const typicalBalanceDb = rounded(median(balances.map((balance) => balance())));
    const rises = balances.map((balance) => riseOf(kind, balance, typicalBalanceDb));
    const normalRiseDb = Math.min(percentile(rises, NORMAL_SHARE.track), WIDEST_NORMAL_DB[content][kind] ?? Infinity);
    return { typicalBalanceDb, normalRiseDb: rounded(normalRiseDb) };
  });
}

export function fitPassageRiseDb(songs: Measured[]): number {
  const rises = songs.map(({ passageRiseDb }) => passageRiseDb);
  return rounded(percentile(rises, NORMAL_SHARE.passages));
}

function boosted(timbre: Timbre, kind: ToneKind): Timbre {
  const gainsDb = responseDb([toneFilter(kind, REGIONS[kind].usualHz, BOOST_DB, MODEL_RATE)]);
  const spectra = { ...timbre.spectra };
  for (const name of Object.keys(spectra) as (keyof Spectra)[]) {
    spectra[name] = gainsDb.map((db, band) => dbToGain(db) * timbre.spectra[name][band]);
  }
  return { ...timbre, spectra };
}

/** How many of `recordings` each thing is true of. */
export function tally(recordings: Measured[], norms: Norms, passageRiseDb: number): Record<string, number> {
  const cutDb = (timbre: Timbre, content: Content, kinds = TONE_KINDS): number => {
    const readings = readTone(timbre, content, norms);
    return highestOf(kinds, (kind) => cutFor(kind, readings[kind].excessDb));
  };
  const count = (test: (recording: Measured) => boolean): number => recordings.filter(test).length;
  const found = (kind: ToneKind): number =>
    count(({ timbre, content }) => cutDb(boosted(timbre, kind), content, [kind]) > 0);
  return {
    all: recordings.length,
    'cut over 1 dB': count(({ timbre, content }) => cutDb(timbre, content) > 1),
    'cut over 3 dB': count(({ timbre, content }) => cutDb(timbre, content) > 3),
    'with a passage': count((recording) => recording.passageRiseDb > passageRiseDb),
    [`${BOOST_DB} dB of mud found`]: found('mud'),
    [`${BOOST_DB} dB of edge found`]: found('presence'),
  };
}
