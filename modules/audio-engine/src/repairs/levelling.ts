// Rides the level of speech as an engineer rides a fader: one gain for each phrase, moved only between phrases.
import type { Repair } from './repair';
import { windowed, type Window } from './windowed';
import type { Phrase } from '../analysis/voice/schema';
import { clamp, dbToGain } from '../dsp/level';
import { CELL_FRAMES, CHUNK_CELLS, CHUNK_FRAMES, Rack, type Lane } from '../dsp/rack';
import type { Track } from '../formats/track';
import { lengthOf } from '../model/span';

const MOVE_MS = 150;
/** Soft consonants lie just outside a phrase. */
const GUARD_MS = 100;
const MOST_RIDE_DB = 9;
/** More than the loss, since a voice that goes in louder loses more again. */
const MADE_UP = 1.3;
const MOST_LIMITING_LU = 2;
/** With this much room between loudness and ceiling, the limiter takes all that analysis foresaw, or nothing. */
const HEADROOM_DB = { limited: 15, free: 21 };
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

/** A window is mended within one call, so all tracks can share it. */
let fader: { rack: Rack; gains: Lane } | undefined;

function applyGains(points: readonly Point[], { body, start }: Window): void {
  if (!fader) {
    const rack = new Rack(0, 1);
    fader = { rack, gains: rack.allocate(CHUNK_CELLS + 1) };
  }
  const { rack, gains } = fader;
  for (let cell = 0, next = points.findIndex(({ frame }) => frame > start); cell <= CHUNK_CELLS; cell++) {
    const frame = start + cell * CELL_FRAMES;
    while (points[next].frame <= frame) next++;
    const from = points[next - 1];
    const to = points[next];
    gains[cell] = from.gain + ((to.gain - from.gain) * (frame - from.frame)) / (to.frame - from.frame);
  }
  for (const samples of body) {
    rack.scratch.set(samples);
    rack.mixRamped(rack.scratch, gains, rack.scratch, 'replace');
    samples.set(rack.scratch);
  }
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

  return windowed(input, { key, frames: CHUNK_FRAMES, margin: 0, mend: (window) => applyGains(points, window) });
}

/** Brings each voice to the track's loudness, and leaves its phrases as they were spoken. */
export const levelled: Repair = (input, { profile: { analysis, detail } }) =>
  withPhraseGains(
    input,
    'levelling',
    detail.traits.phrases,
    ({ voiceLufs }) => (analysis.integratedLufs ?? voiceLufs) - voiceLufs,
  );

/** Riding leaves a voice's tone alone, as compressing its syllables does not. So most of it comes early on the slider. */
function rideShare(compAmount: number): number {
  return Math.min(4 * compAmount, 0.6 + 0.4 * compAmount);
}

/** The slow part of Compression, on speech: each phrase goes a share of the way to the usual loudness. */
export const ridden: Repair = (input, { profile: { analysis, detail, issues }, controls, repairs }) => {
  const isLevelled = repairs.includes('levelling') && issues.some(({ repair }) => repair === 'levelling');
  const share = rideShare(controls.compAmount);
  // The compressor and the limiter take more from the peakier of two voices, so it goes in louder.
  const { limited, free } = HEADROOM_DB;
  const loss = isLevelled ? clamp((free - controls.ceilingDbtp + controls.targetLufs) / (free - limited), 0, 1) : 0;
  return withPhraseGains(input, `ride ${share} ${loss}`, share + loss > 0 ? detail.traits.phrases : [], (phrase) => {
    const usualLufs = isLevelled ? phrase.voiceLufs : (analysis.integratedLufs ?? phrase.lufs);
    const mostDb = MOST_RIDE_DB * Math.min(1, lengthOf(phrase) / WHOLE_PHRASE_MS) ** 2;
    const lostLu = clamp(MADE_UP * phrase.voiceLimitingLu, -MOST_LIMITING_LU, MOST_LIMITING_LU);
    return share * clamp(usualLufs - phrase.lufs, -MOST_RIDE_DB, mostDb) + loss * lostLu;
  });
};
