import type { SourceInfo } from '../model/source';
import type { Span } from '../model/span';
import type { Block } from '../ports';
import type { RawTag } from './tags/sourceTags';

/** From `start` up to but not including `end`, in bytes or in frames. */
export interface IndexRange {
  start: number;
  end: number;
}

/** Frames that are played as silence: a pause that the file states, or sound that damage has taken. */
export interface Gap {
  frames: number;
  isDamage: boolean;
}

/** What a decoder gives. Its blocks may have any length. */
export type Piece = Block | Gap;

/** What a file holds, or should hold, that is not in the audio read from it. */
export interface Losses {
  /** The file ends before its own headers say that it should. */
  isCutShort: boolean;
  /** Where silence stands in for sound that could not be decoded. */
  damage: Span[];
  /** Bytes that are neither sound that was read, nor tags, nor padding. */
  unreadBytes: number;
  unreadTracks: number;
}

/** Decodable sound, from a whole file or from one of its tracks. */
export interface SoundStream extends Pick<SourceInfo, 'codec' | 'sampleRate' | 'frames' | 'audioBytes'> {
  channels: number;
  /** No header states the exact length, so `frames` is a guess. */
  isEstimate: boolean;
  /** The losses that the headers show. */
  losses: Partial<Losses>;
  /** From frame `from` on. It adds to `losses` what only reading shows. Several runs may go on at once. */
  decode(from: number, losses: Losses): AsyncIterable<Piece>;
}

/** What a format's reader makes of a file, before it is held to the app's limits. */
export interface AudioStream extends SoundStream, Pick<SourceInfo, 'format' | 'playsAsIs'> {
  tags: RawTag[];
}
