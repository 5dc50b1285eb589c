// Rides the level of speech as an engineer rides a fader: one gain for each phrase, moved only between phrases.
import type { Repair } from './repair';
import { windowed, type Window } from './windowed';
import type { Phrase } from '../analysis/voice/schema';
import { clamp, dbToGain } from '../dsp/level';
import type { Track } from '../formats/track';
import { lengthOf } from '../model/span';
import { MAX_BLOCK_FRAMES } from '../ports';

const MOVE_MS = 150;
/** Soft consonants lie just outside a phrase. */
const GUARD_MS = 100;
const MOST_RIDE_DB = 9;
const MOST_CREST_DB = 2;
/** A shorter phrase is raised less, since it may be an aside or a breath. */
const WHOLE_PHRASE_MS = 1000;

/** The gain runs straight from each point to the next. */
interface Point {
  frame: number;
  gain: number;
}

/** A pause keeps the lower of the gains on its two sides, so that its noise never swells. */
function moveBetween(from: Phrase, to: Phrase, isRising: boolean): [startMs: number, endMs: number] {
  const pauseMs = to.startMs - from.endMs;
  const guardMs = clamp(pauseMs - MOVE_MS, 0, GUARD_MS);
  // Without room in the pause, the move is made in the softer phrase.
  const startMs = isRising
    ? Math.max(from.endMs, to.startMs - guardMs - MOVE_MS)
    : Math.min(to.startMs - MOVE_MS, from.endMs + guardMs);
  return [startMs, startMs + MOVE_MS];
}

function withPhraseGains(
  input: Track,
  key: string,
  phrases: readonly Phrase[],
  gainDbOf: (phrase: Phrase) => number,
): Track {
  if (phrases.length === 0) return input;
  const gains = phrases.map((phrase) => dbToGain(gainDbOf(phrase)));
  const points: Point[] = [{ frame: 0, gain: gains[0] }];
  const add = (ms: number, gain: number): void => {
    points.push({
      frame: Math.max(points[points.length - 1].frame, Math.round((ms * input.info.sampleRate) / 1000)),
      gain,
    });
  };
  phrases.slice(1).forEach((phrase, last) => {
    const [from, to] = [gains[last], gains[last + 1]];
    if (from === to) return;
    const [startMs, endMs] = moveBetween(phrases[last], phrase, to > from);
    // A move keeps to its own half of a short phrase.
    const middleOf = (each: Phrase): number => (each.startMs + each.endMs) / 2;
    add(Math.max(startMs, middleOf(phrases[last])), from);
    add(Math.min(endMs, middleOf(phrase)), to);
  });
  add(Infinity, gains[gains.length - 1]);

  function mend({ body, start }: Window): void {
    const end = start + body[0].length;
    for (let next = points.findIndex(({ frame }) => frame > start); points[next - 1].frame < end; next++) {
      const [from, to] = [points[next - 1], points[next]];
      const slope = (to.gain - from.gain) / (to.frame - from.frame);
      const gain = from.gain + slope * (start - from.frame);
      const [first, last] = [Math.max(0, from.frame - start), Math.min(end, to.frame) - start];
      for (const samples of body) for (let at = first; at < last; at++) samples[at] *= gain + slope * at;
    }
  }

  return windowed(input, { key, frames: MAX_BLOCK_FRAMES, margin: 0, mend });
}

/** Brings each voice to the track's loudness, and leaves its phrases as they were spoken. */
export const levelled: Repair = (input, { profile: { analysis, detail } }) =>
  withPhraseGains(
    input,
    'levelling',
    detail.traits.phrases,
    ({ voiceLufs }) => (analysis.integratedLufs ?? voiceLufs) - voiceLufs,
  );

/** The slow part of Compression, on speech: each phrase goes that share of the way to the usual loudness. */
export const ridden: Repair = (input, { profile: { analysis, detail, issues }, controls: { compAmount }, repairs }) => {
  const isLevelled = repairs.includes('levelling') && issues.some(({ repair }) => repair === 'levelling');
  return withPhraseGains(input, `ride ${compAmount}`, compAmount > 0 ? detail.traits.phrases : [], (phrase) => {
    // The compressor and the limiter take more from the peakier of two voices, so it goes in louder.
    const voiceLufs = phrase.voiceLufs + clamp(phrase.voiceCrestDb, -MOST_CREST_DB, MOST_CREST_DB);
    const usualLufs = isLevelled ? voiceLufs : (analysis.integratedLufs ?? phrase.lufs);
    const mostDb = MOST_RIDE_DB * Math.min(1, lengthOf(phrase) / WHOLE_PHRASE_MS) ** 2;
    return compAmount * clamp(usualLufs - phrase.lufs, -MOST_RIDE_DB, mostDb);
  });
};
