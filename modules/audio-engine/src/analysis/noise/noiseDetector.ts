import type { NoiseTraits } from './schema';
import type { Detector, Heard } from '../detector';

export const noiseDetector: Detector<NoiseTraits, never, Heard> = () => ({
  finish: () => ({ traits: {}, readings: {}, detections: [], remeasure: () => null }),
});
