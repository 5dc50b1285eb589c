import { useAppSelector } from '@/src/state/hooks';
import type { Project } from '@/src/storage/records';

/** Last edited first; `undefined` until the app has started. */
export function useProjects(): Project[] | undefined {
  return useAppSelector((state) => state.library.projects);
}
