import { z } from 'zod';

export const stereoKinds = z.enum(['out-of-phase', 'inverted', 'bass-in-mono', 'silent-side', 'weak-side']);
export type StereoKind = z.infer<typeof stereoKinds>;

export const stereoTraits = z.object({
  /** Where wanted content starts. */
  lowestContentHz: z.number(),
  /** Energy under `lowestContentHz` against the whole signal; `null` without rumble. */
  rumbleDb: z.number().nullable(),
  /** Side power against mid power, above any out-of-phase bass; `null` for mono or identical channels. */
  sideToMidDb: z.number().nullable(),
  /** The bass is out of phase up to here; 0 where it is in phase. */
  bassOutOfPhaseHz: z.number(),
});
export type StereoTraits = z.infer<typeof stereoTraits>;
