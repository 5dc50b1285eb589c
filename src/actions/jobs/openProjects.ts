// Keeps a project in memory only while a screen or an action is using it.
import { viewClosed } from '@/src/state/librarySlice';
import { store } from '@/src/state/store';
import { deviceFiles } from '@/src/storage/files/deviceFiles';
import { readProject } from '@/src/storage/readProjects';
import type { ProjectState } from '@/src/storage/records';

import { OpenProject, type Change } from './OpenProject';
import { recovered } from '../rules/status';
import { startApp } from '../startApp';

interface Entry {
  opened: Promise<OpenProject | null>;
  holders: number;
}

const entries = new Map<string, Entry>();

/** The change that takes out of a project whichever of its previews the system has purged. */
export async function purgedPreviews({ project, before, render }: ProjectState): Promise<Change> {
  const isPurged = async (file: { fileUri: string } | null): Promise<boolean> =>
    file !== null && file.fileUri !== project.sourceUri && !(await deviceFiles.exists(file.fileUri));
  const [lacksBefore, lacksAfter] = await Promise.all([isPurged(before), isPurged(render)]);
  return (state) => {
    const checked = lacksBefore && state.before === before ? { ...state, before: null } : state;
    return lacksAfter && state.render === render ? { ...checked, render: null, purgedRender: render } : checked;
  };
}

async function load(id: string): Promise<OpenProject | null> {
  await startApp();
  const stored = await readProject(id);
  if (!stored) return null;
  const dropPurged = await purgedPreviews(stored);
  const isStillListed = store.getState().library.projects?.some((project) => project.id === id);
  return isStillListed ? new OpenProject(dropPurged(recovered(stored))) : null;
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

/** Stops these deleted projects from saving or showing anything more, and returns those that were in memory. */
export async function forgetProjects(ids: string[]): Promise<OpenProject[]> {
  const forgotten: OpenProject[] = [];
  for (const id of ids) {
    const open = await entries.get(id)?.opened.catch(() => null);
    entries.delete(id);
    open?.markDeleted();
    if (open) forgotten.push(open);
  }
  return forgotten;
}
