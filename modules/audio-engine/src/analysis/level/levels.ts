// Readings of level over time: the loudness curves, and the noise between the sounds.
import type { Step } from './levelLog';
import { powerToDb } from '../../dsp/level';
import { powerToLufs, SHORT_TERM_STEPS } from '../../dsp/loudnessScale';
import { mean, median, percentile } from '../../dsp/statistics';
import type { Content, Series } from '../../model/analysis';
import { stereoImageOf } from '../stereo/stereoImage';

/** A series gets longer steps rather than more values, since it is stored and crosses the phone bridge. */
const MAX_SERIES_VALUES = 3600;
const SHORT_TERM_STRIDE = 5;
const NOISE_STEPS = 2;
const STEADY_DB = 4;
/** How far under the average a steady stretch must lie to be noise. Music has soft passages that are not. */
const NOISE_BELOW_DB: Record<Content, number> = { speech: 8, music: 38 };
const DIGITAL_SILENCE = 1e-13;

function seriesOf(
  stepPowers: number[],
  stepMs: number,
  leastStride: number,
  powerAt: (at: number, stride: number) => number,
): Series {
  const stride = Math.max(leastStride, Math.ceil(stepPowers.length / MAX_SERIES_VALUES));
  const values = Array.from({ length: Math.ceil(stepPowers.length / stride) }, (_, at) => {
    const lufs = powerToLufs(powerAt(at * stride, stride));
    return lufs === null ? null : Math.round(lufs * 100) / 100;
  });
  return { stepMs: stepMs * stride, values };
}

/** Each value is the 3 s around its step. */
export function shortTermSeries(stepPowers: number[], stepMs: number): Series {
  return seriesOf(stepPowers, stepMs, SHORT_TERM_STRIDE, (at, stride) => {
    const centre = at + Math.floor(stride / 2);
    return mean(stepPowers.slice(Math.max(0, centre - SHORT_TERM_STEPS / 2), centre + SHORT_TERM_STEPS / 2));
  });
}

export function passageSeries(stepPowers: number[], stepMs: number): Series {
  return seriesOf(stepPowers, stepMs, 1, (at, stride) => mean(stepPowers.slice(at, at + stride)));
}

/** The RMS level of the quietest steady stretches; `null` where the track never pauses, or pauses in digital silence. */
export function noiseFloorDbfs(steps: readonly Step[], channels: number, content: Content): number | null {
  const powers = steps.map((step) => stereoImageOf(step).power / channels).filter((power) => power > DIGITAL_SILENCE);
  // A soft held note is steady too, but it is not among the quietest things in the track.
  const ceiling = Math.min(mean(powers) * 10 ** (-NOISE_BELOW_DB[content] / 10), 4 * percentile(powers, 0.05));
  const pauses = powers.filter((power, at) => {
    const next = power < ceiling ? powers.slice(at, at + NOISE_STEPS + 1) : [];
    return next.length > NOISE_STEPS && powerToDb(Math.max(...next) / Math.min(...next)) < STEADY_DB;
  });
  if (pauses.length === 0) return null;
  const quietest = percentile(pauses, 0.2);
  return powerToDb(median(pauses.filter((power) => power <= 4 * quietest)));
}
