import { z } from 'zod';

import { spanSchema } from '../../model/shapes';

export const clippingKinds = z.enum(['flat-tops', 'turned-down', 'slight-clipping', 'overs']);
export type ClippingKind = z.infer<typeof clippingKinds>;

/** Within its span, a top is clipped if it ends between `low` and `high`, which are fractions of full scale. */
const clipLevel = spanSchema.extend({
  low: z.number(),
  high: z.number(),
  /** By a codec or a resampler, so that a top can dip under `low`. */
  isRippled: z.boolean(),
});
export type ClipLevel = z.infer<typeof clipLevel>;

export const clippingTraits = z.object({ clipLevels: z.array(clipLevel) });
export type ClippingTraits = z.infer<typeof clippingTraits>;
