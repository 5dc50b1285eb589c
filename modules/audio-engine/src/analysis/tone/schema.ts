import { z } from 'zod';

import { bandSchema } from '../../model/shapes';

export const toneKinds = z.enum(['mud', 'presence', 'brittle', 'sibilance']);
export type ToneKind = z.infer<typeof toneKinds>;

export const toneTraits = z.object({
  mud: bandSchema,
  /** In the presence region, or at 8 to 16 kHz where the highs are brittle. */
  harshness: bandSchema,
  sibilance: bandSchema,
});
export type ToneTraits = z.infer<typeof toneTraits>;
