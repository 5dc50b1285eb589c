import type { FaultRules } from './rule';
import type { VoiceKind } from '../analysis/voice/schema';

export const VOICE_FAULTS = {} satisfies FaultRules<VoiceKind>;
