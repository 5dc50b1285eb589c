import type { Artwork, SourceInfo } from '../model/source';
import type { Block } from '../ports';

/** The picture that `SourceTags.artwork` describes. */
export interface Cover {
  mimeType: Artwork['mimeType'];
  data: Uint8Array;
}

/** An opened audio file. */
export interface Track {
  /** Names the audio, so that costly work on it can be kept between calls. */
  readonly key: string;
  /** What the headers say, until a full run of `blocks` makes `frames`, `durationMs` and `notices` exact. */
  readonly info: SourceInfo;
  readonly cover?: Cover;
  /** The audio from any frame on. Several runs may go on at once. Samples are finite and never clamped. */
  blocks(fromFrame?: number): AsyncIterable<Block>;
}

/** Past this length a codec trades speed for memory, since the job needs the room for its own statistics. */
export const LONG_MS = 15 * 60 * 1000;
