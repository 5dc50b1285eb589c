// Speech swells and fades with its syllables and stops between words. Music, even staccato, rings on.
import { powerToDb } from '../dsp/level';
import { mean, percentile, sum } from '../dsp/statistics';
import type { Content } from '../model/analysis';
import type { ToneLog } from './gather/toneLog';
import type { StereoImage } from './stereoImage';

const WINDOW_MS = 3000;
const SHORTEST_MS = 600;
/** Smoothing over these two lengths brackets the 2 to 8 Hz of syllables. */
const SYLLABLE_MS = { fast: 60, slow: 500 };
/** A window with this much level modulation, and gaps this deep, scores 1. */
const MODULATION_DB = 5.5;
const GAP_DB = 15;
const DEEPEST_GAP_DB = 20;
const LEAST_SCORE = { monoLike: 0.92, wide: 1.15 };
const LEAST_VOICE_SHARE = 0.3;
const AUDIBLE_SHARE = 10 ** -2.5;

function smoothed(values: number[], length: number): number[] {
  return values.map((_, at) => {
    const from = Math.max(0, at - (length >> 1));
    const to = Math.min(values.length, at + length - (length >> 1));
    let total = 0;
    for (let near = from; near < to; near++) total += values[near];
    return total / (to - from);
  });
}

function syllableScore(powers: number[], hopMs: number): number {
  const average = mean(powers);
  const levels = powers.map((power) => powerToDb(power / average + 1e-4));
  const fast = smoothed(levels, Math.max(1, Math.round(SYLLABLE_MS.fast / hopMs)));
  const slow = smoothed(levels, Math.max(1, Math.round(SYLLABLE_MS.slow / hopMs)));
  const modulationDb = Math.sqrt(mean(fast.map((level, at) => (level - slow[at]) ** 2)));
  const gapDb = Math.min(DEEPEST_GAP_DB, -percentile(levels, 0.1));
  return (modulationDb / MODULATION_DB + gapDb / GAP_DB) / 2;
}

/** One voice is mono-like also with a channel inverted or dead. */
function isMonoLike(image: StereoImage | null): boolean {
  return !image || Math.abs(image.correlation) > 0.7 || Math.abs(image.balanceDb) > 10;
}

/** Each 3 s of sound votes, so an episode with a music intro is speech and a song with a spoken line is music. */
export function detectContent({ voicePowers, powerSums, hopMs }: ToneLog, image: StereoImage | null): Content {
  if (sum(voicePowers) <= LEAST_VOICE_SHARE * sum(powerSums)) return 'music';
  const audible = mean(voicePowers) * AUDIBLE_SHARE;
  const sounding = voicePowers.slice(
    voicePowers.findIndex((power) => power > audible),
    voicePowers.findLastIndex((power) => power > audible) + 1,
  );
  if (sounding.length * hopMs < SHORTEST_MS) return 'music';
  const windows = Math.max(1, Math.round((sounding.length * hopMs) / WINDOW_MS));
  const length = sounding.length / windows;
  const scores = Array.from({ length: windows }, (_, at) => sounding.slice(at * length, (at + 1) * length))
    .filter((powers) => mean(powers) > audible)
    .map((powers) => syllableScore(powers, hopMs));
  const leastScore = isMonoLike(image) ? LEAST_SCORE.monoLike : LEAST_SCORE.wide;
  return 2 * scores.filter((score) => score > leastScore).length > scores.length ? 'speech' : 'music';
}
