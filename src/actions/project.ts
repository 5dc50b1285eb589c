import { projectsDeleted } from '@/src/state/librarySlice';
import { store } from '@/src/state/store';
import type { SavedListening } from '@/src/storage/records';
import { discard, makingRoom } from '@/src/storage/strayFiles';
import { eraseProjects } from '@/src/storage/writeProjects';

import { cancelImports } from './importing';
import type { Change } from './jobs/OpenProject';
import { forgetProjects, missingPreviews, usingProject } from './jobs/openProjects';
import { ask, askForNewExport, askProject, stopJobs } from './jobs/runJobs';
import { projectNameSchema } from './rules/names';
import { cancelled } from './rules/requests';
import { edited, withError, withProject } from './rules/status';
import { startApp } from './startApp';

/** For a change that is no edit, and is not worth an error where it cannot be stored. */
async function remember(id: string, change: Change): Promise<void> {
  await usingProject(id, (open) => open.commit(change)).catch(() => {});
}

/** Measures an older or damaged project again, and has its missing previews made. */
export async function openProject(id: string): Promise<void> {
  // A project that cannot be read is reported by the screen that is loading it.
  await usingProject(id, async (open) => {
    for (const path of await missingPreviews(open.state)) await open.forgetPreview(path);
    if (open.state.render) await remember(id, (state) => withProject(state, { usedAt: new Date().toISOString() }));
    await ask(open, (state) => state, { mustBeSaved: false });
  }).catch(() => {});
}

export function saveListening(id: string, change: Partial<SavedListening>): Promise<void> {
  return remember(id, (state) => ({ ...state, listening: { ...state.listening, ...change } }));
}

/** Also dismisses an error, which has to work on the full disk that may have caused it. */
export function cancelJob(id: string): Promise<void> {
  return askProject(id, cancelled, { mustBeSaved: false });
}

/** Repeats the step that failed. Resolves with the export's id if that step was an export. */
export function retryProject(id: string): Promise<string | null> {
  return askForNewExport(id, (state) => withError(state, null));
}

export async function renameProject(id: string, typed: string): Promise<void> {
  const { data: name, error } = projectNameSchema.safeParse(typed);
  if (error) throw new Error(error.issues[0].message);
  await usingProject(id, (open) => open.commit((state) => edited(state, { name })));
}

/** The rows go first: a kill then leaves stray files for the sweep, never a project without its audio. */
async function deleteProjects(ids: string[]): Promise<void> {
  const paths = await makingRoom(() => eraseProjects(ids));
  const forgotten = await forgetProjects(ids);
  store.dispatch(projectsDeleted(ids));
  await Promise.all(forgotten.map(stopJobs));
  for (const path of paths) await discard(path);
}

export async function deleteProject(id: string): Promise<void> {
  await startApp();
  await deleteProjects([id]);
}

export async function clearAllProjects(): Promise<void> {
  await startApp();
  await cancelImports();
  await deleteProjects((store.getState().library.projects ?? []).map(({ id }) => id));
}
