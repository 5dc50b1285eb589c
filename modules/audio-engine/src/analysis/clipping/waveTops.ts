// Held notes, saturated kick drums and a drum sample that is played again and again make a histogram peak too.
// The shape of their waves tells them from clipping.
import type { HistogramPeak } from './amplitudeHistogram';

/** How often a half wave reaches `level` after a clearly smaller one. In a held note each is as high as the last. */
export function returnsTo(level: number, samples: Float32Array): { count: number; isOnBothSides: boolean } {
  const sides = new Set<number>();
  let count = 0;
  let top = 0;
  let wasSmaller = false;
  for (let at = 0; at < samples.length; at++) {
    const sample = samples[at];
    if (sample * top < 0) {
      const height = Math.abs(top) / level;
      if (height > 0.95 && height < 1.15) {
        sides.add(Math.sign(top));
        if (wasSmaller) count++;
      }
      // Hiss makes tiny half waves where a slow wave crosses zero.
      if (height > 0.15) wasSmaller = height < 0.8;
      top = 0;
    }
    if (Math.abs(sample) > Math.abs(top)) top = sample;
  }
  return { count, isOnBothSides: sides.size === 2 };
}

/** How much longer the waves that reach a peak's level stay at their tops than on their flanks: 1.4 times if round. */
export function flatnessAt({ level, low }: HistogramPeak, stretches: readonly Float32Array[]): number {
  const ripple = level - low;
  const total = { top: 0, flank: 1 };
  for (const samples of stretches) {
    let [top, flank, reaches] = [0, 0, false];
    for (const sample of samples) {
      const over = Math.abs(sample) - level;
      reaches ||= over >= 0;
      if (over >= -ripple) top += Number(over < ripple);
      else if (over >= -3 * ripple) flank++;
      else {
        total.top += reaches ? top : 0;
        total.flank += reaches ? flank : 0;
        [top, flank, reaches] = [0, 0, false];
      }
    }
  }
  return total.top / total.flank;
}
