import type { SourceInfo } from '../model/source';
import type { Block } from '../ports';
import type { RawTag } from './tags/sourceTags';

/** What a format's reader makes of a file, before it is held to the app's limits. */
export interface AudioStream extends Omit<SourceInfo, 'channels' | 'durationMs' | 'sizeBytes' | 'tags' | 'notices'> {
  cutShort: boolean;
  channels: number;
  tags: RawTag[];
  /** No header states the length, so `frames` is a guess. */
  isEstimate: boolean;
  /** Blocks of any length. It may set `cutShort`. */
  decode(): AsyncIterable<Block>;
}

/** From `start` up to but not including `end`, in bytes or in frames. */
export interface IndexRange {
  start: number;
  end: number;
}
