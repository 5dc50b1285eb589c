import type { FaultRules } from './rule';
import type { NoiseKind } from '../analysis/noise/schema';

export const NOISE_FAULTS = {} satisfies FaultRules<NoiseKind>;
