// The small shapes that stored readings share.
import { z } from 'zod';

import type { Span } from './span';

export const spanSchema = z.object({ startMs: z.number(), endMs: z.number() }) satisfies z.ZodType<Span>;

/** A frequency region that stands out. */
export const bandSchema = z.object({ centreHz: z.number(), widthOctaves: z.number() });
export type Band = z.infer<typeof bandSchema>;

/** Third-octave levels in dBFS, averaged over the audible part. Bands above Nyquist are left out. */
export const spectrumSchema = z.object({ centresHz: z.array(z.number()), levelsDb: z.array(z.number()) });
export type Spectrum = z.infer<typeof spectrumSchema>;

/** Readings at a fixed step from the start of the track; `null` is silence. */
export const seriesSchema = z.object({ stepMs: z.number(), values: z.array(z.number().nullable()) });
export type Series = z.infer<typeof seriesSchema>;
