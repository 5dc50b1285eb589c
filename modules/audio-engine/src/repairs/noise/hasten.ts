// Faster speech at the same pitch, by waveform-similarity overlap-add (Verhelst and Roelands 1993).
import { clamp } from '../../dsp/level';

/** A piece may move by half a wave of the lowest voice. Waves are matched in steps, since only their pitch matters. */
const SECONDS = { piece: 0.025, fade: 0.005, reach: 0.006, matched: 0.01, step: 1 / 6000 };

/** The place from `first` to `last` whose next `length` samples are most like those at `like`. */
function bestMatch(
  samples: Float32Array,
  like: number,
  first: number,
  last: number,
  length: number,
  step: number,
): number {
  let [best, highest] = [first, -Infinity];
  for (let place = first; place <= last; place += step) {
    let match = 0;
    for (let at = 0; at < length; at += step) match += samples[like + at] * samples[place + at];
    if (match <= highest) continue;
    highest = match;
    best = place;
  }
  return best;
}

/** Fills the shorter `target` with evenly spaced pieces of `samples`, each cut where it best continues the last. */
export function hasten(samples: Float32Array, target: Float32Array, sampleRate: number): void {
  const framesIn = (seconds: number): number => Math.round(seconds * sampleRate);
  const [piece, fade, reach] = [SECONDS.piece, SECONDS.fade, SECONDS.reach].map(framesIn);
  const [matched, step] = [SECONDS.matched, SECONDS.step].map(framesIn);
  const latest = samples.length - piece - matched;
  for (let start = 0, next = 0; start < target.length; start += piece) {
    const due = Math.round(((start + piece / 2) * samples.length) / target.length - piece / 2);
    const from = bestMatch(samples, next, clamp(due - reach, 0, latest), Math.min(due + reach, latest), matched, step);
    const length = Math.min(piece, target.length - start);
    target.set(samples.subarray(from, from + length), start);
    for (let at = 0; at < Math.min(fade, length); at++) {
      target[start + at] += (samples[next + at] - samples[from + at]) * (1 - at / fade);
    }
    next = from + piece;
  }
}
