// Keeps a project in memory only while a screen or an action is using it.
import { viewClosed } from '@/src/state/librarySlice';
import { store } from '@/src/state/store';
import type { AppPath } from '@/src/storage/files/appFiles';
import { deviceFiles } from '@/src/storage/files/deviceFiles';
import { readProject } from '@/src/storage/readProjects';
import type { ProjectState } from '@/src/storage/records';

import { OpenProject } from './OpenProject';
import { previewsOf, withoutPreview } from '../rules/previews';
import { recovered } from '../rules/status';
import { startApp } from '../startApp';

interface Entry {
  opened: Promise<OpenProject | null>;
  holders: number;
}

const entries = new Map<string, Entry>();

/** Those of a project's previews that the system has purged, or that gave up their room. */
export async function missingPreviews(state: ProjectState): Promise<AppPath[]> {
  const paths = previewsOf(state);
  const exist = await Promise.all(paths.map((path) => deviceFiles.exists(path)));
  return paths.filter((_, at) => !exist[at]);
}

async function load(id: string): Promise<OpenProject | null> {
  await startApp();
  const stored = await readProject(id);
  if (!stored) return null;
  const missing = await missingPreviews(stored);
  const isStillListed = store.getState().library.projects?.some((project) => project.id === id);
  return isStillListed ? new OpenProject(missing.reduce(withoutPreview, recovered(stored))) : null;
}

async function closeIfUnused(id: string, entry: Entry): Promise<void> {
  const open = await entry.opened.catch(() => null);
  if (entry.holders > 0 || open?.hasUnsavedChanges || entries.get(id) !== entry) return;
  entries.delete(id);
  store.dispatch(viewClosed(id));
}

/** `opened` gives `null` if there is no such project. Pass `created` for one that has just been stored. */
export function holdProject(id: string, created?: ProjectState): Pick<Entry, 'opened'> & { release: () => void } {
  const entry = entries.get(id) ?? {
    opened: created ? Promise.resolve(new OpenProject(created)) : load(id),
    holders: 0,
  };
  entries.set(id, entry);
  entry.holders++;
  return {
    opened: entry.opened,
    release: () => {
      entry.holders--;
      void closeIfUnused(id, entry);
    },
  };
}

/** Does nothing, and gives `null`, if the project is gone. */
export async function usingProject<T>(
  id: string,
  work: (open: OpenProject) => Promise<T>,
  created?: ProjectState,
): Promise<T | null> {
  const { opened, release } = holdProject(id, created);
  try {
    const open = await opened;
    return open && !open.isGone ? await work(open) : null;
  } finally {
    release();
  }
}

export async function projectInMemory(id: string): Promise<OpenProject | null> {
  return (await entries.get(id)?.opened.catch(() => null)) ?? null;
}

/** Stops these deleted projects from saving or showing anything more, and returns those that were in memory. */
export async function forgetProjects(ids: string[]): Promise<OpenProject[]> {
  const forgotten: OpenProject[] = [];
  for (const id of ids) {
    const open = await projectInMemory(id);
    entries.delete(id);
    open?.markDeleted();
    if (open) forgotten.push(open);
  }
  return forgotten;
}
