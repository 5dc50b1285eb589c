import { z } from 'zod';

export const voiceKinds = z.enum([]);
export type VoiceKind = z.infer<typeof voiceKinds>;

export const voiceTraits = z.object({});
export type VoiceTraits = object;
