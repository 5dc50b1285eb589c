export const MAX_SOURCE_BYTES = 2 * 1024 ** 3;
export const MAX_SOURCE_MS = 60 * 60 * 1000;

export type SourceFormat = 'wav' | 'aiff' | 'flac' | 'mp3' | 'm4a' | 'aac';
export type ChannelCount = 1 | 2;

export interface SourceTags {
  title: string;
  artist: string;
  /** Exports keep the AI-use note here. */
  comment: string;
  /** `null` where the file does not say. */
  explicit: boolean | null;
  hasArtwork: boolean;
  /** Plain names of the other tags that the file carries, such as "album". */
  otherTags: string[];
}

/** What a file is, by its bytes. */
export interface SourceInfo {
  /** Also the right file extension. */
  format: SourceFormat;
  /** "pcm-s16", "pcm-s24", "pcm-f32", "aac", "alac", "mp3", "flac" and so on. */
  codec: string;
  sampleRate: number;
  channels: ChannelCount;
  /** From `probe` this is what the headers say; in a report it is what was decoded. */
  frames: number;
  durationMs: number;
  sizeBytes: number;
  /** Bytes of coded audio, without tags and artwork. */
  audioBytes: number;
  /** The file ends before its own headers say that it should. */
  cutShort: boolean;
  /** Every system player plays this file sample for sample, so Before needs no playable copy. */
  playsAsIs: boolean;
  tags: SourceTags;
}
