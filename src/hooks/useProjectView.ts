import { useEffect, useState } from 'react';

import { holdProject } from '@/src/actions/jobs/openProjects';
import { useAppSelector } from '@/src/state/hooks';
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
