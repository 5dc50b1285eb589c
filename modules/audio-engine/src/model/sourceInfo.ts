// What is stored about a source. The worker imports only types from here, so zod stays out of its bundle.
import { z } from 'zod';

import { spanSchema } from './shapes';

export const channelCountSchema = z.literal([1, 2]);

/** A JPEG or PNG cover, which every export format can hold. Equal fields mean the same picture. */
export const artworkSchema = z.object({
  mimeType: z.enum(['image/jpeg', 'image/png']),
  sizeBytes: z.number(),
  checksum: z.number(),
});

export const sourceTagsSchema = z.object({
  title: z.string(),
  artist: z.string(),
  /** Exports keep the AI-use note here. */
  comment: z.string(),
  /** `null` where the file does not say. */
  explicit: z.boolean().nullable(),
  /** The cover that exports carry. One that they cannot carry is named in `otherTags`. */
  artwork: artworkSchema.nullable(),
  /** What the tags say of a generator that made the track, such as "made with suno; id=…"; else empty. */
  generatorNote: z.string(),
  /** Plain names of the other tags that the file carries, such as "album". */
  otherTags: z.array(z.string()),
});

/** Something of the file that is not in the audio that was read from it. */
export const sourceNoticeSchema = z.object({
  kind: z.enum(['cut-short', 'damaged', 'unread-data', 'unread-track']),
  /** Whole sentences for the user, with the places. */
  message: z.string(),
  /** Where silence stands in for damage; empty for the other kinds. */
  places: z.array(spanSchema),
});

/** What a file is, by its bytes. */
export const sourceInfoSchema = z.object({
  /** Also the right file extension. */
  format: z.enum(['wav', 'aiff', 'flac', 'mp3', 'm4a', 'aac', 'opus']),
  /** "pcm-s16", "pcm-s24", "pcm-f32", "aac", "alac", "mp3", "flac", "opus" and so on. */
  codec: z.string(),
  sampleRate: z.number(),
  channels: channelCountSchema,
  /** From `probe` this is what the headers say; in a report it is what was decoded. */
  frames: z.number(),
  durationMs: z.number(),
  sizeBytes: z.number(),
  /** Bytes of coded audio, without tags and artwork. */
  audioBytes: z.number(),
  /** At most one of each kind. `probe` gives those that the headers show, and a report all of them. */
  notices: z.array(sourceNoticeSchema),
  /** Every system player plays this file sample for sample, so Before needs no playable copy. */
  playsAsIs: z.boolean(),
  tags: sourceTagsSchema,
});
