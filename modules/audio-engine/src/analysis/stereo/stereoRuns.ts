// Passages in which the stereo image is other than in the rest of the track.
import { stereoImageOf, type StereoImage } from './stereoImage';
import { grouped, timed, type Span } from '../../model/span';
import type { Gathered } from '../detector';
import { pooled, type Step } from '../level/levelLog';

/** A step this far under the track's mean power is a pause, whose noise has an image of its own. */
const AUDIBLE_SHARE = 10 ** -2.5;
const BRIDGED_STEPS = 3;
/** Passages leave at least this much of the sound, or else the fault is the whole track's. */
const LEAST_REST = { steps: 15, share: 0.03 };

export type Run = (Span & { item: Step })[];

export function imageOf(run: Run): StereoImage {
  return stereoImageOf(pooled(run.map(({ item }) => item)));
}

export function audibleSteps({ levels, stepMs, total }: Gathered): Run {
  const audible = AUDIBLE_SHARE * stereoImageOf(total).power;
  return timed(levels.steps, stepMs, (step) => stereoImageOf(step).power > audible);
}

/** A pause does not end a run, but other sound does, so a repair can treat all of a run alike. */
export function runsOf(audible: Run, isHit: (image: StereoImage) => boolean): Run[] {
  const hits = timed(audible, 1, ({ item }) => isHit(stereoImageOf(item)));
  return grouped(hits, BRIDGED_STEPS).map((run) => run.map(({ item }) => item));
}

/** The image outside the runs; `null` where they are next to all of the sound. */
export function imageBeside(runs: Run[], audible: Run): StereoImage | null {
  const inside = new Set(runs.flat());
  const rest = audible.filter((step) => !inside.has(step));
  return runs.length > 0 && rest.length < Math.max(LEAST_REST.steps, LEAST_REST.share * audible.length)
    ? null
    : imageOf(rest);
}
