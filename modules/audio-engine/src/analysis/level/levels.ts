// Readings of level over time: the loudness curves, their spread, and the noise between the sounds.
import type { Step } from './levelLog';
import { powerToDb } from '../../dsp/level';
import { lufsToPower, powerToLufs, SHORT_TERM_STEPS, windowPowers } from '../../dsp/loudnessScale';
import { mean, median, percentile } from '../../dsp/statistics';
import type { Content, Series } from '../../model/analysis';
import { stereoImageOf } from '../stereo/stereoImage';

/** A series gets longer steps rather than more values, since it is stored and crosses the phone bridge. */
const MAX_SERIES_VALUES = 3600;
const SHORT_TERM_STRIDE = 5;
/** A step this far under the integrated loudness is a pause. It leaves room for a much quieter second voice. */
const PAUSE_LU = 22;
/** Beside a step this much louder, a step is a gap between syllables. */
const GAP_LU = 12;
const GAP_REACH_STEPS = 10;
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

/** The 10th to 90th percentile of 3 s loudness, once the pauses are cut out. */
export function levelSpreadLu(stepPowers: number[], integratedLufs: number | null): number {
  if (integratedLufs === null) return 0;
  const pause = lufsToPower(integratedLufs - PAUSE_LU);
  const gap = 10 ** (-GAP_LU / 10);
  const active = stepPowers.filter((power, at) => {
    const nearby = stepPowers.slice(Math.max(0, at - GAP_REACH_STEPS), at + GAP_REACH_STEPS);
    return power > pause && power > gap * mean(nearby);
  });
  const powers = windowPowers(active, SHORT_TERM_STEPS);
  return powers.length > 0 ? powerToDb(percentile(powers, 0.9) / percentile(powers, 0.1)) : 0;
}

/** The RMS level of the quietest steady stretches; `null` where the track never pauses, or pauses in digital silence. */
export function noiseFloorDbfs(steps: readonly Step[], channels: number, content: Content): number | null {
  const powers = steps.map((step) => stereoImageOf(step).power / channels).filter((power) => power > DIGITAL_SILENCE);
  // A soft held note is steady too, but it is not among the quietest things in the track.
  const ceiling = Math.min(mean(powers) * 10 ** (-NOISE_BELOW_DB[content] / 10), 4 * percentile(powers, 0.05));
  const pauses = powers.filter((power, at) => {
    const next = powers.slice(at, at + NOISE_STEPS + 1);
    return power < ceiling && next.length > NOISE_STEPS && powerToDb(Math.max(...next) / Math.min(...next)) < STEADY_DB;
  });
  if (pauses.length === 0) return null;
  const quietest = percentile(pauses, 0.2);
  return powerToDb(median(pauses.filter((power) => power <= 4 * quietest)));
}
