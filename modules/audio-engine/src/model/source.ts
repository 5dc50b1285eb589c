import type { z } from 'zod';

import type { artworkSchema, sourceInfoSchema, sourceNoticeSchema, sourceTagsSchema } from './sourceInfo';

export const MAX_SOURCE_BYTES = 2 * 1024 ** 3;
export const MAX_SOURCE_MS = 60 * 60 * 1000;

export type SourceInfo = z.infer<typeof sourceInfoSchema>;
export type SourceFormat = SourceInfo['format'];
export type ChannelCount = SourceInfo['channels'];
export type SourceTags = z.infer<typeof sourceTagsSchema>;
export type SourceNotice = z.infer<typeof sourceNoticeSchema>;
export type Artwork = z.infer<typeof artworkSchema>;
