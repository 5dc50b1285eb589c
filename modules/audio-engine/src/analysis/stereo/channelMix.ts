// What the channel repair's mixes make of a track's level.
import type { ChannelMix, Matrix } from './schema';
import { dbToGain } from '../../dsp/level';
import { gatedLufs } from '../../dsp/loudnessScale';
import type { Gathered } from '../detector';

/** Of `levels.steps`, the one at the time of a loudness step. At some sample rates the two differ in length. */
export function levelStepAt(loudnessStep: number, { loudness, levels: { steps } }: Gathered): number {
  return Math.min(steps.length - 1, Math.round((loudnessStep * loudness.stepFrames) / steps[0].frames));
}

/** The K-weighted power of each loudness step once the channels are mended. */
export function mixedPowers(gathered: Gathered, mixes: readonly ChannelMix[]): number[] {
  const { loudness, levels, source } = gathered;
  const stepMs = (1000 * loudness.stepFrames) / source.sampleRate;
  const powers = [...loudness.stepPowers];
  for (const { startMs, endMs, matrix } of mixes) {
    for (let at = Math.round(startMs / stepMs); at < Math.min(powers.length, endMs / stepMs); at++) {
      const { leftEnergy, rightEnergy, product } = levels.steps[levelStepAt(at, gathered)];
      const [left, right] = matrix.map(([l, r]) => l * l * leftEnergy + r * r * rightEnergy + 2 * l * r * product);
      powers[at] *= Math.max(0, left + right) / (leftEnergy + rightEnergy) || 0;
    }
  }
  return powers;
}

/** `matrix` for the whole track, scaled to leave it as loud as it was, which is what the chain is aimed by. */
export function wholeMix(matrix: Matrix, gathered: Gathered): ChannelMix {
  const span = { startMs: 0, endMs: gathered.source.durationMs };
  const lufs = gatedLufs(mixedPowers(gathered, [{ ...span, matrix }]));
  const gain = lufs === null ? 1 : dbToGain(Number(((gathered.integratedLufs ?? lufs) - lufs).toFixed(2)));
  const scaled = ([left, right]: Matrix[0]): Matrix[0] => [gain * left, gain * right];
  return { ...span, matrix: [scaled(matrix[0]), scaled(matrix[1])] };
}
