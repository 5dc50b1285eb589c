import { useEffect, useState } from 'react';

import { holdProject } from '@/src/actions/jobs/openProjects';
import type { JobKind, ProjectJob } from '@/src/state/renderSlice';
import { useAppSelector } from '@/src/state/store';
import type { ProjectView } from '@/src/storage/records';

/** `undefined` while it loads, and `null` if there is no such project. A failed read goes to the error boundary. */
export function useProjectView(id: string): ProjectView | null | undefined {
  const [failure, setFailure] = useState<unknown>();

  useEffect(() => {
    const { opened, release } = holdProject(id);
    opened.catch(setFailure);
    return release;
  }, [id]);

  const view = useAppSelector(({ library: { projects, views } }) => {
    if (projects && !projects.some((project) => project.id === id)) return null;
    return projects && views[id];
  });
  if (failure) throw failure;
  return view;
}

/** Changes several times a second while a job runs, so it belongs in the component that draws the progress. */
export function useProjectJob(id: string): ProjectJob | null {
  return useAppSelector((state) => state.render[id] ?? null);
}

/** Changes only when a job starts or ends. */
export function useProjectJobKind(id: string): JobKind | null {
  return useAppSelector((state) => state.render[id]?.kind ?? null);
}
