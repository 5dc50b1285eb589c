import { useAppSelector } from '@/src/state/hooks';
import type { JobKind, ProjectJob } from '@/src/state/renderSlice';

/** Changes several times a second while a job runs, so it belongs in the component that draws the progress. */
export function useProjectJob(id: string): ProjectJob | null {
  return useAppSelector((state) => state.render[id] ?? null);
}

/** Changes only when a job starts or ends. */
export function useProjectJobKind(id: string): JobKind | null {
  return useAppSelector((state) => state.render[id]?.kind ?? null);
}
