import { z } from 'zod';

export const levelKinds = z.enum(['true-peak', 'sample-peak', 'loud', 'quiet', 'silent', 'lead', 'tail']);
export type LevelKind = z.infer<typeof levelKinds>;

export const levelTraits = z.object({
  /** Spread of short-term loudness over the active parts. */
  levelSpreadLu: z.number(),
});
export type LevelTraits = z.infer<typeof levelTraits>;
