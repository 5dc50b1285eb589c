// Speech swells and fades with its syllables and stops between words, and its S sounds take turns with its vowels.
// Music, even staccato, rings on, and its highs hit together with the rest.
import type { Heard } from './detector';
import { powerToDb } from '../dsp/level';
import { dot, mean, percentile, sum } from '../dsp/statistics';
import type { Content } from '../model/analysis';
import type { StereoImage } from './stereo/stereoImage';
import type { ToneLog } from './tone/toneLog';

const WINDOW_MS = 3000;
const SHORTEST_MS = 600;
/** Smoothing over these two lengths brackets the 2 to 8 Hz of syllables. */
const SYLLABLE_MS = { fast: 60, slow: 500 };
const DEEPEST_GAP_DB = 20;
/** A room, noise or a compressor fills the gaps, but leaves the turns. So highs that move with the rest weigh much. */
const IN_STEP_WEIGHT_DB = 18;
/** The highs of a distorted voice move with it too. */
const MOST_IN_STEP = 0.6;
const LEAST_SCORE_DB = { monoLike: 12.5, wide: 17 };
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

function levelsOf(powers: number[]): number[] {
  const average = mean(powers) || 1;
  return powers.map((power) => powerToDb(power / average + 1e-4));
}

function syllableSwings(levels: number[], hopMs: number): number[] {
  const fast = smoothed(levels, Math.max(1, Math.round(SYLLABLE_MS.fast / hopMs)));
  const slow = smoothed(levels, Math.max(1, Math.round(SYLLABLE_MS.slow / hopMs)));
  return fast.map((level, at) => level - slow[at]);
}

function speechScoreDb(voicePowers: number[], essPowers: number[], hopMs: number): number {
  const levels = levelsOf(voicePowers);
  const voice = syllableSwings(levels, hopMs);
  const ess = syllableSwings(levelsOf(essPowers), hopMs);
  const modulationDb = Math.sqrt(dot(voice, voice) / voice.length);
  const gapDb = Math.min(DEEPEST_GAP_DB, -percentile(levels, 0.1));
  const inStep = dot(voice, ess) / Math.sqrt(1 + dot(voice, voice) * dot(ess, ess));
  return modulationDb + gapDb - IN_STEP_WEIGHT_DB * Math.min(MOST_IN_STEP, inStep);
}

/** One voice is mono-like also with a channel inverted or dead. */
function isMonoLike(image: StereoImage | null): boolean {
  return !image || Math.abs(image.correlation) > 0.7 || Math.abs(image.balanceDb) > 10;
}

/** Each 3 s of sound votes, so an episode with a music intro is speech and a song with a spoken line is music. */
function vote({ voicePowers, essPowers, powerSums, hopMs }: ToneLog, image: StereoImage | null): Content {
  if (sum(voicePowers) <= LEAST_VOICE_SHARE * sum(powerSums)) return 'music';
  const audible = mean(voicePowers) * AUDIBLE_SHARE;
  const start = voicePowers.findIndex((power) => power > audible);
  const frames = voicePowers.findLastIndex((power) => power > audible) + 1 - start;
  if (frames * hopMs < SHORTEST_MS) return 'music';
  const windows = Math.max(1, Math.round((frames * hopMs) / WINDOW_MS));
  const length = frames / windows;
  const scores = Array.from({ length: windows }, (_, at) => start + at * length).flatMap((from) => {
    const voice = voicePowers.slice(from, from + length);
    return mean(voice) > audible ? [speechScoreDb(voice, essPowers.slice(from, from + length), hopMs)] : [];
  });
  const leastScore = isMonoLike(image) ? LEAST_SCORE_DB.monoLike : LEAST_SCORE_DB.wide;
  return 2 * scores.filter((score) => score > leastScore).length > scores.length ? 'speech' : 'music';
}

/** With less sound than one vote takes, the answer is a guess. */
export function detectContent({ tone, stereo, source }: Omit<Heard, 'content'>): {
  content: Content;
  isGuess: boolean;
} {
  return { content: vote(tone, stereo), isGuess: source.durationMs < WINDOW_MS };
}
