import { z } from 'zod';

import { spanSchema } from '../../model/shapes';

export const voiceKinds = z.enum(['quiet-voice', 'pops', 'click']);
export type VoiceKind = z.infer<typeof voiceKinds>;

/** Speech between two pauses. */
const phrase = spanSchema.extend({
  lufs: z.number(),
  /** The loudness of the whole turn that it is part of. */
  voiceLufs: z.number(),
  /** How much more than the track's `limitingLu` that turn would lose. */
  voiceLimitingLu: z.number(),
});
export type Phrase = z.infer<typeof phrase>;

/** They are read of a source, and left empty in the report on a result. */
export const voiceTraits = z.object({
  /** In time order. Music has none. */
  phrases: z.array(phrase),
  /** From the soft phrases to the loud, once any quiet voice is levelled. */
  phraseSpreadLu: z.number(),
  /** The loudness that a limiter would then take, to hold the peaks 15 dB over it as a spoken master does. */
  limitingLu: z.number(),
  /** The loudness of the pauses in speech; `null` for music, and where they are silent. */
  pauseLufs: z.number().nullable(),
  pops: z.array(spanSchema),
  clicks: z.array(spanSchema),
});
export type VoiceTraits = z.infer<typeof voiceTraits>;
