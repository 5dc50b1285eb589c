import type { SourceInfo } from '../model/source';
import type { Block } from '../ports';

/** An opened audio file. */
export interface Track {
  /** What the headers say, until a full run of `blocks` makes `frames`, `durationMs` and `notices` exact. */
  readonly info: SourceInfo;
  /** The audio from its start, as often as it is asked for. Samples are finite and never clamped. */
  blocks(): AsyncIterable<Block>;
}

/** Past this length a reader trades speed for memory, since the job needs the room for its own statistics. */
export const LONG_MS = 15 * 60 * 1000;
