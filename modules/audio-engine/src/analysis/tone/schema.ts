import { z } from 'zod';

export const toneKinds = z.enum(['mud', 'presence', 'brittle', 'sibilance']);
export type ToneKind = z.infer<typeof toneKinds>;

export const toneTraits = z.object({
  /** For each fault: where its cut aims, and how far the whole track is past normal. Within normal that is negative. */
  tone: z.record(toneKinds, z.object({ centreHz: z.number(), excessDb: z.number() })),
});
export type ToneTraits = z.infer<typeof toneTraits>;
export type ToneReadings = ToneTraits['tone'];
