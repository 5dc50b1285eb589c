import { solveMaster } from './master';
import { recipeFor } from './plan';
import { playableOf } from './playable';
import type { Track } from '../formats/track';
import { fitsDecoded } from '../formats/trackStore';
import type { Job } from '../job';
import type { TrackProfile } from '../model/analysis';

/** Whether Auto Wash's loudness solve takes only a moment: a song in memory, with no costly repair. */
export function isQuickToSolve(profile: TrackProfile): boolean {
  const { content, source } = profile;
  return content === 'music' && fitsDecoded(source) && recipeFor(profile).repairs.every((id) => id === 'passages');
}

/** Solves Auto Wash's loudness while the user reads the diagnosis. Its render then finds that done. */
export async function solveAhead(track: Track, profile: TrackProfile, job: Job): Promise<void> {
  await solveMaster(track, { profile, ...recipeFor(profile) }, playableOf(profile.source), job);
}
