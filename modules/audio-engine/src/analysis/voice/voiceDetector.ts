import type { VoiceTraits } from './schema';
import type { Detector, Heard } from '../detector';

export const voiceDetector: Detector<VoiceTraits, never, Heard> = () => ({
  finish: () => ({ traits: {}, readings: {}, detections: [], remeasure: () => null }),
});
