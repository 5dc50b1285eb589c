// BS.1770 and EBU Tech 3342 arithmetic on K-weighted powers. No kernel is needed, so the app can use it too.
import { powerToDb } from './level';
import { mean, percentile } from './statistics';

export const STEPS_PER_SECOND = 10;
export const MOMENTARY_STEPS = 4;
export const SHORT_TERM_STEPS = 30;

const OFFSET_DB = -0.691;
const ABSOLUTE_GATE = lufsToPower(-70);
/** Under what any converter records. */
const NO_SOUND = lufsToPower(-120);

export function lufsToPower(lufs: number): number {
  return 10 ** ((lufs - OFFSET_DB) / 10);
}

/** `null` for silence. */
export function powerToLufs(power: number): number | null {
  return power > NO_SOUND ? OFFSET_DB + powerToDb(power) : null;
}

/** The mean power of every whole window of `steps` steps, one step apart. */
export function windowPowers(stepPowers: ArrayLike<number>, steps: number): Float64Array {
  const powers = new Float64Array(Math.max(0, stepPowers.length - steps + 1));
  for (let start = 0; start < powers.length; start++) {
    let sum = 0;
    for (let at = start; at < start + steps; at++) sum += stepPowers[at];
    powers[start] = sum / steps;
  }
  return powers;
}

/**
 * The windows above the absolute gate, and no more than `rangeLu` under the mean of those. The standard has no reading
 * for a track that lies wholly under that gate, so one that faint is measured without it.
 */
function gated(powers: Float64Array, rangeLu: number): Float64Array {
  const least = powers.some((power) => power > ABSOLUTE_GATE) ? ABSOLUTE_GATE : NO_SOUND;
  const audible = powers.filter((power) => power > least);
  const gate = mean(audible) * 10 ** (-rangeLu / 10);
  return audible.filter((power) => power > gate);
}

/** Integrated loudness from the powers of back-to-back 100 ms steps. Fewer than four are measured ungated. */
export function gatedLufs(stepPowers: ArrayLike<number>): number | null {
  if (stepPowers.length < MOMENTARY_STEPS) return powerToLufs(mean(stepPowers));
  return powerToLufs(mean(gated(windowPowers(stepPowers, MOMENTARY_STEPS), 10)));
}

/** `null` for silence, and for a clip shorter than one 3 s window. */
export function loudnessRangeLu(stepPowers: ArrayLike<number>): number | null {
  const powers = gated(windowPowers(stepPowers, SHORT_TERM_STEPS), 20);
  return powers.length > 0 ? powerToDb(percentile(powers, 0.95) / percentile(powers, 0.1)) : null;
}
