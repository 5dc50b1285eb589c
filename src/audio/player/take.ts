import type { AppPath } from '@/src/storage/files/appFiles';
import type { Series, Span } from 'audio-engine';

import { contains, type Side } from './listening';

/** A file that plays as one side. */
export interface Take {
  side: Side;
  path: AppPath;
  /** The part of the track that it holds. One that runs to the end of the track ends at infinity. */
  span: Span;
  /** A gain that the file carries only so that it can be played. */
  gainDb: number;
  /** What brings the whole of this side to the source's loudness. */
  matchGainDb: number;
  /** From the start of the file; `null` where the side is the source. */
  passageLufs: Series | null;
  /** For After: which sound it is, and the gain ahead of its limiter, which an excerpt can only predict. */
  master?: { id: string; gainDb: number };
}

/** A side that has no whole file yet, and is played from excerpts. */
export interface ExcerptMaker {
  side: Side;
  /** Names the sound, so that a maker of the same sound keeps the excerpts that there are. */
  id: string;
  make(span: Span, signal: AbortSignal): Promise<Take>;
  discard(take: Take): void;
}

export type SideSource = Take | ExcerptMaker;

/** The last stretch of a file counts as its end. A loop turns before it, or iOS's own stop could undo the turn. */
export const END_ZONE_MS = 40;

export function holds({ span }: Pick<Take, 'span'>, positionMs: number): boolean {
  return contains({ ...span, endMs: span.endMs - END_ZONE_MS }, positionMs);
}

/** A whole file at the source's level, but for `gainDb`. */
export function plainTake(side: Side, path: AppPath, gainDb = 0): Take {
  return { side, path, span: { startMs: 0, endMs: Infinity }, gainDb, matchGainDb: 0, passageLufs: null };
}
