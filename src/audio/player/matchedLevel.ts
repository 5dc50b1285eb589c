// How loud each side plays, and what the indicator says of that.
import { dbToGain, formatChange, formatLevel, passageLufs, type Series, type Span } from 'audio-engine';

import type { Take } from './take';

/** Under this, a difference reads as 0.0 dB. */
const SAME_DB = 0.05;

export interface LevelMatch {
  isMatched: boolean;
  /** The source's loudness over time. */
  source: Series;
  /** What is being played, where that is not the whole track. */
  loop: Span | null;
}

/** How much louder a take's file is than it should be heard. */
export type LevelOffset = (take: Take) => number;

export const wholeTrackOffset: LevelOffset = ({ gainDb, matchGainDb }) => gainDb - matchGainDb;

/** What brings a side to the source's loudness in what is being played. A silent loop keeps the whole track's. */
export function matchGainFor(
  take: Pick<Take, 'span' | 'matchGainDb' | 'passageLufs'>,
  { source, loop }: LevelMatch,
): number {
  if (!loop || !take.passageLufs) return take.matchGainDb;
  const { span } = take;
  const [startMs, endMs] = [Math.max(loop.startMs, span.startMs), Math.min(loop.endMs, span.endMs)];
  const before = passageLufs(source, { startMs, endMs });
  const after = passageLufs(take.passageLufs, { startMs: startMs - span.startMs, endMs: endMs - span.startMs });
  return before === null || after === null ? take.matchGainDb : before - after;
}

export function levelOffset(match: LevelMatch): LevelOffset {
  // The player asks many times a second.
  const known = new WeakMap<Take, number>();
  return (take) => {
    const offsetDb = known.get(take) ?? take.gainDb - (match.isMatched ? matchGainFor(take, match) : 0);
    known.set(take, offsetDb);
    return offsetDb;
  };
}

/** A player cannot amplify, so every take comes down to the quietest of them. Before alone keeps its own level. */
export function matchedVolume(take: Take, among: Take[], offsetOf: LevelOffset): number {
  const takes = [take, ...among];
  const highestDb = takes.some(({ side }) => side === 'after') ? Infinity : 0;
  return dbToGain(Math.min(highestDb, ...takes.map(offsetOf)) - offsetOf(take));
}

/** One short line. It says "for listening", since a beginner takes a level that is turned down to be the export's. */
export function describeMatch(matchGainDb: number, { isMatched, loop }: LevelMatch): string {
  const isSame = Math.abs(matchGainDb) < SAME_DB;
  if (isMatched)
    return `Matched level ${formatChange(matchGainDb, 'dB')}, ${loop ? 'for this loop' : 'for listening'} only`;
  const difference = isSame
    ? 'just as loud'
    : `${formatLevel(Math.abs(matchGainDb), 'dB')} ${matchGainDb < 0 ? 'louder' : 'quieter'}`;
  return `Real level: After is ${difference}${loop ? ' here' : ''}`;
}
