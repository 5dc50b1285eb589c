// The sentences of "What Auto Wash did" that come from measuring the result.
import { judged, type MeasuredResult } from '../faults/outcomes';
import { treatmentOf } from '../faults/table';
import type { TrackProfile } from '../model/analysis';
import type { ChainControls } from '../model/controls';
import type { Recipe } from '../model/recipe';
import type { RenderResult } from '../model/render';
import { REPAIR_IDS, REPAIRS, type RepairId } from '../model/repairs';
import { formatLevel } from '../model/wording';

export interface RepairSummary {
  id: RepairId;
  label: string;
  /** What it did, with the figures measured on the result. */
  text: string;
}

export interface MasteringSummary {
  /** Those that were switched on, in signal order. */
  repairs: RepairSummary[];
  level: string;
  limiter: string;
  /** `null` where it did not go up, there is no pause to measure it in, or Noise reduction gives its own figures. */
  noise: string | null;
  /** `null` where the target was reached. */
  shortfall: string | null;
}

const SAME_LEVEL_LU = 0.3;
const NOISE_RISE_DB = 1;
/** The usual limit for noise in a finished narration. */
const AUDIBLE_NOISE_DBFS = -60;

function describeLevel(beforeLufs: number | null, lufs: number | null): string {
  if (beforeLufs === null || lufs === null) return 'There is no sound to measure, so the level was left alone.';
  const change = lufs - beforeLufs;
  if (Math.abs(change) < SAME_LEVEL_LU) return `The level was already right, at ${formatLevel(lufs, 'LUFS')}.`;
  return (
    `Turned ${change > 0 ? 'up' : 'down'} ${formatLevel(Math.abs(change), 'dB')}, ` +
    `from ${formatLevel(beforeLufs)} to ${formatLevel(lufs, 'LUFS')}.`
  );
}

function describeLimiter({ limiterMaxDb, limiterShare }: RenderResult): string {
  if (limiterMaxDb < 0.05) return 'No peak needed holding down, so the limiter did nothing.';
  const depth = `at most ${formatLevel(limiterMaxDb, 'dB')}`;
  if (limiterShare < 0.01) return `The limiter only caught a few peaks, by ${depth}.`;
  const work = `${depth}, and more than 1 dB for ${Math.round(limiterShare * 100)}% of the track`;
  if (limiterShare < 0.25 || limiterMaxDb < 3) return `The limiter held down the loudest moments: ${work}.`;
  return `The limiter worked hard, which can cost punch: ${work}. A lower Loudness eases it.`;
}

function describeNoise(beforeDbfs: number | null, afterDbfs: number | null): string | null {
  if (beforeDbfs === null || afterDbfs === null || afterDbfs - beforeDbfs < NOISE_RISE_DB) return null;
  const rise = `up ${formatLevel(afterDbfs - beforeDbfs, 'dB', 0)}, to ${formatLevel(afterDbfs, 'dBFS', 0)}`;
  return afterDbfs > AUDIBLE_NOISE_DBFS
    ? `You may hear more background noise in the pauses: raising the level brought it ${rise}.`
    : `Background noise is still too quiet to notice, though raising the level brought it ${rise}.`;
}

function describeShortfall({ targetLufs }: ChainControls, { lufs, limiterMaxDb }: RenderResult): string {
  return (
    `Going louder would crush the sound, so it stopped at ${formatLevel(lufs, 'LUFS')}, short of ` +
    `${formatLevel(targetLufs)}. The limiter is already taking ${formatLevel(limiterMaxDb, 'dB', 0)} off the ` +
    'highest peaks.'
  );
}

export function describeRepairs(before: TrackProfile, result: MeasuredResult): RepairSummary[] {
  const measured = before.issues.flatMap((issue) => judged(issue, result) ?? []);
  return REPAIR_IDS.filter((id) => result.recipe.repairs.includes(id)).flatMap((id) => {
    const treated = measured.filter(({ issue }) => issue.repair === id);
    const sentences = [...new Set(treated.map(({ issue }) => treatmentOf(issue)))].flatMap((treatment) =>
      treatment && 'did' in treatment
        ? treatment.did(
            treated.filter(({ issue }) => treatmentOf(issue) === treatment),
            before,
          )
        : [],
    );
    return sentences.length > 0 ? { id, label: REPAIRS[id].label, text: sentences.join(' ') } : [];
  });
}

export function describeMastering(before: TrackProfile, recipe: Recipe, result: RenderResult): MasteringSummary {
  return {
    repairs: describeRepairs(before, { recipe, after: result.after }),
    level: describeLevel(before.analysis.integratedLufs, result.lufs),
    limiter: describeLimiter(result),
    noise: recipe.repairs.includes('noise')
      ? null
      : describeNoise(before.detail.noiseFloorDbfs, result.after.detail.noiseFloorDbfs),
    shortfall: result.stoppedShort ? describeShortfall(recipe.controls, result) : null,
  };
}
