import { z } from 'zod';

import { spanSchema } from '../../model/shapes';

export const noiseKinds = z.enum(['background', 'hum', 'only-noise', 'steady-noise']);
export type NoiseKind = z.infer<typeof noiseKinds>;

const backgroundSchema = z.object({
  /** Each band of the TONE_GRID, in dBFS with the channels' powers added. Any hum is part of it. */
  levelsDb: z.array(z.number()),
  /** From the voice's loudness down to the A-weighted noise, less its hum. */
  underDb: z.number(),
  /** Where something other than speech, such as an intro's music, covers the noise without a break. */
  covered: z.array(spanSchema),
});
export type Background = z.infer<typeof backgroundSchema>;

const humSchema = z.object({
  hz: z.number(),
  /** The harmonics up to 1 kHz that stand out, in dBFS with the channels' powers added. */
  lines: z.array(z.object({ harmonic: z.number(), levelDb: z.number() })),
});
export type Hum = z.infer<typeof humSchema>;

export const noiseTraits = z.object({
  /** What is left in the pauses of speech, however faint; `null` for music, and where they hold no steady noise. */
  background: backgroundSchema.nullable(),
  hum: humSchema.nullable(),
});
export type NoiseTraits = z.infer<typeof noiseTraits>;
