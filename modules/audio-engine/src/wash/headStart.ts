import { solveMaster } from './master';
import { recipeFor } from './plan';
import { playableOf } from './playable';
import { LONG_MS, type Track } from '../formats/track';
import type { Job } from '../job';
import type { TrackProfile } from '../model/analysis';

/** As much decoded stereo as the engine keeps in memory. */
const MOST_SAMPLES = 2 ** 25;

/** Whether Auto Wash's loudness solve takes only a moment: a song in memory, with no costly repair. */
export function isQuickToSolve(profile: TrackProfile): boolean {
  const { content, source } = profile;
  const isKept = source.frames * source.channels <= MOST_SAMPLES && source.durationMs <= LONG_MS;
  return content === 'music' && isKept && recipeFor(profile).repairs.every((id) => id === 'passages');
}

/** Solves Auto Wash's loudness while the user reads the diagnosis. Its render then finds that done. */
export async function solveAhead(track: Track, profile: TrackProfile, job: Job): Promise<void> {
  await solveMaster(track, { profile, ...recipeFor(profile) }, playableOf(profile.source), job);
}
