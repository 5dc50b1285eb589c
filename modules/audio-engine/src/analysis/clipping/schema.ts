import { z } from 'zod';

export const clippingKinds = z.enum(['flat-tops', 'turned-down', 'overs']);
export type ClippingKind = z.infer<typeof clippingKinds>;

export const clippingTraits = z.object({});
export type ClippingTraits = object;
