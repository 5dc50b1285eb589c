import { useAppSelector } from '@/src/state/store';
import type { Project, Settings } from '@/src/storage/records';

/** Last edited first; `undefined` until the app has started. */
export function useProjects(): Project[] | undefined {
  return useAppSelector((state) => state.library.projects);
}

export function useSettings(): Settings {
  return useAppSelector((state) => state.library.settings);
}
