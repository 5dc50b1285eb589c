// Speech stops between words, its pitch never rests, and its S sounds take turns with its vowels. Music rings on, and
// its highs hit together with the rest. A singer stops too, but holds notes; a rapper does not, but has a beat.
import type { Heard } from './detector';
import type { StereoImage } from './stereo/stereoImage';
import type { ToneLog } from './tone/toneLog';
import { powerToDb } from '../dsp/level';
import { dot, inner, mean, percentile } from '../dsp/statistics';
import type { Content } from '../model/analysis';

const WINDOW_MS = 3000;
/** Smoothing over these two lengths brackets the 2 to 8 Hz of syllables. */
const SYLLABLE_MS = { fast: 60, slow: 500 };
/** Steady noise has shallower gaps. Deeper ones say no more, since a singer has them too. */
const GAP_DB = { least: 3, most: 13 };
/** The highs of a distorted voice move with it too. */
const MOST_IN_STEP = 0.6;
/** From this sustain on a frame is part of a held note. A slow speaker has this share of them. */
const HELD = { sustain: 0.925, spokenShare: 0.1 };
/** The length of a beat or a bar, and how well the bass of speech repeats by chance. */
const BEAT = { shortestMs: 300, longestMs: 4000, byChance: 0.2 };
/** A beat counts as its bass rises through this range against the voice, so a music bed does not. */
const BEAT_BASS_DB = { from: -16, to: -8 };
/** How many dB of gap each sign of music outweighs. */
const WEIGHTS = { inStep: 12, sustain: 18, heldNotes: 140, beat: 50 };
const LEAST_SCORE_DB = { monoLike: -2.5, wide: 0 };
const AUDIBLE_SHARE = 10 ** -2.5;
/** More votes would only cost time. */
const MOST_VOTES = 60;

function smoothed(values: number[], length: number): number[] {
  return values.map((_, at) => {
    const from = Math.max(0, at - (length >> 1));
    const to = Math.min(values.length, at + length - (length >> 1));
    let total = 0;
    for (let near = from; near < to; near++) total += values[near];
    return total / (to - from);
  });
}

/** In dB against their mean, down to the share `floor` of it. */
function levelsOf(powers: number[], floor = 1e-4): number[] {
  const average = mean(powers) || 1;
  return powers.map((power) => powerToDb(power / average + floor));
}

/** How far the quietest tenth lies under the mean, in dB. */
function gapOf(powers: number[]): number {
  return -percentile(levelsOf(powers), 0.1);
}

/** Silence, or only the steady noise of the room. */
function isPause(powers: number[], trackPower: number): boolean {
  const share = mean(powers) / trackPower;
  return share < AUDIBLE_SHARE || (share < 0.5 && gapOf(powers) < GAP_DB.least);
}

/** The correlation of two bands' levels at the rate of syllables. */
function inStepOf(lows: number[], highs: number[], hopMs: number): number {
  const [a, b] = [lows, highs].map((powers) => {
    const levels = levelsOf(powers);
    const slow = smoothed(levels, Math.round(SYLLABLE_MS.slow / hopMs));
    return smoothed(levels, Math.round(SYLLABLE_MS.fast / hopMs)).map((level, at) => level - slow[at]);
  });
  return dot(a, b) / Math.sqrt(1 + dot(a, a) * dot(b, b));
}

/** How exactly the bass's rises and falls repeat: the peak of their autocorrelation. */
function beatOf(bassPowers: number[], hopMs: number): number {
  const levels = levelsOf(bassPowers, 0.3);
  const steps = Float64Array.from(levels.slice(2), (level, at) => level - levels[at]);
  const longest = Math.min(BEAT.longestMs / hopMs, steps.length / 2);
  let peak = 0;
  for (let lag = Math.round(BEAT.shortestMs / hopMs); lag < longest; lag++) {
    peak = Math.max(peak, inner(steps.subarray(lag), steps));
  }
  // Hum flutters against the frames in perfect time, but by far less than 1 dB.
  return peak / (steps.length / 2 + dot(steps, steps) || 1);
}

function speechScoreDb({ voicePowers, essPowers, content, hopMs }: ToneLog, from: number, frames: number): number {
  const [voice, ess, formants, sustains, bass] = [
    voicePowers,
    essPowers,
    content.formantPowers,
    content.sustains,
    content.bassPowers,
  ].map((series) => series.slice(from, from + frames));
  const gapDb = Math.min(GAP_DB.most, gapOf(formants));
  if (gapDb < GAP_DB.least) return -Infinity;
  const voicePower = mean(voice);
  // Half way up from the gaps, so that hum in them is no held note.
  const voicedFrom = (voicePower + percentile(voice, 0.1)) / 2;
  const voiced = sustains.filter((_, at) => voice[at] > voicedFrom);
  const heldShare = mean(voiced.map((sustain) => Number(sustain > HELD.sustain)));
  const scoreDb =
    gapDb -
    WEIGHTS.inStep * Math.min(MOST_IN_STEP, inStepOf(voice, ess, hopMs)) -
    WEIGHTS.sustain * mean(voiced) -
    WEIGHTS.heldNotes * Math.max(0, heldShare - HELD.spokenShare);
  const bassDb = powerToDb(mean(bass) / voicePower);
  // The beat is the costliest sign, so it is sought only where it can change the vote.
  if (scoreDb < LEAST_SCORE_DB.monoLike || !(bassDb > BEAT_BASS_DB.from)) return scoreDb;
  const bassWeight = Math.min(1, (bassDb - BEAT_BASS_DB.from) / (BEAT_BASS_DB.to - BEAT_BASS_DB.from));
  const beat = beatOf(content.bassPowers.slice(Math.max(0, from - frames), from + 3 * frames), hopMs);
  return scoreDb - WEIGHTS.beat * bassWeight * Math.max(0, beat - BEAT.byChance);
}

/** A tie counts. It asks no more voters than it takes to tell. */
function isMajority(voters: number[], isFor: (voter: number) => boolean): boolean {
  let lead = 0;
  for (let at = 0; Math.abs(lead) <= voters.length - at && at < voters.length; at++) lead += isFor(voters[at]) ? 1 : -1;
  return voters.length > 0 && lead >= 0;
}

/** One voice is mono-like also with a channel inverted or dead. */
function isMonoLike(image: StereoImage | null): boolean {
  return !image || Math.abs(image.correlation) > 0.7 || Math.abs(image.balanceDb) > 10;
}

/**
 * Each 3 s of sound votes, so an episode with a music intro is speech and a song with a spoken line is music. With less
 * sound than one vote takes, the answer is a guess.
 */
export function detectContent({ tone, stereo }: Pick<Heard, 'tone' | 'stereo'>): {
  content: Content;
  isGuess: boolean;
} {
  const { voicePowers, hopMs } = tone;
  const meanPower = mean(voicePowers);
  const audible = meanPower * AUDIBLE_SHARE;
  const start = voicePowers.findIndex((power) => power > audible);
  if (start < 0) return { content: 'music', isGuess: true };
  const frames = voicePowers.findLastIndex((power) => power > audible) + 1 - start;
  const windows = Math.max(1, Math.round((frames * hopMs) / WINDOW_MS));
  const length = frames / windows;
  const sounding = Array.from({ length: windows }, (_, at) => start + at * length).filter(
    (from) => !isPause(voicePowers.slice(from, from + length), meanPower),
  );
  const stride = Math.ceil(sounding.length / MOST_VOTES);
  const leastDb = LEAST_SCORE_DB[isMonoLike(stereo) ? 'monoLike' : 'wide'];
  const isSpeech = isMajority(
    sounding.filter((_, at) => at % stride === 0),
    (from) => speechScoreDb(tone, from, length) > leastDb,
  );
  return { content: isSpeech ? 'speech' : 'music', isGuess: sounding.length * length * hopMs < WINDOW_MS };
}
