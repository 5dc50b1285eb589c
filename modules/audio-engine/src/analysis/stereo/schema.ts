import { z } from 'zod';

import { spanSchema } from '../../model/shapes';

export const stereoKinds = z.enum([
  'out-of-phase',
  'inverted',
  'bass-in-mono',
  'silent-side',
  'weak-side',
  'one-sided-passage',
  'split-voices',
]);
export type StereoKind = z.infer<typeof stereoKinds>;

const gains = z.tuple([z.number(), z.number()]);
/** For the new left and then the new right: how much it takes of left, and of right. */
const matrix = z.tuple([gains, gains]);
export type Matrix = z.infer<typeof matrix>;
const channelMix = spanSchema.extend({ matrix });
export type ChannelMix = z.infer<typeof channelMix>;

export const stereoTraits = z.object({
  /** Where wanted content starts. */
  lowestContentHz: z.number(),
  /** Energy under `lowestContentHz` against the whole signal; `null` without rumble. */
  rumbleDb: z.number().nullable(),
  /** Side power against mid power, above any out-of-phase bass; `null` for mono or identical channels. */
  sideToMidDb: z.number().nullable(),
  /** The bass is out of phase up to here; 0 where it is in phase. */
  bassOutOfPhaseHz: z.number(),
  /** What the channel repair does, in order. */
  channelMixes: z.array(channelMix),
});
export type StereoTraits = z.infer<typeof stereoTraits>;
