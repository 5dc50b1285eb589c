/** The length that keeps a track's duration at another rate. A track never shrinks to nothing. */
export function resampledLength(frames: number, fromRate: number, toRate: number): number {
  return Math.max(Math.min(frames, 1), Math.round((frames * toRate) / fromRate));
}
