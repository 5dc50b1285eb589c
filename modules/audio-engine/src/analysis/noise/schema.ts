import { z } from 'zod';

export const noiseKinds = z.enum([]);
export type NoiseKind = z.infer<typeof noiseKinds>;

export const noiseTraits = z.object({});
export type NoiseTraits = object;
