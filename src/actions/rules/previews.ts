// A preview is a whole file that is made only to be played: After, or Before for a source that does not play as it is.
import type { AppPath } from '@/src/storage/files/appFiles';
import type { ProjectState } from '@/src/storage/records';
import { playsAsItIs, type TrackReport } from 'audio-engine';

/** For all projects together: Before and After of about six songs. */
export const PREVIEW_BUDGET_BYTES = 500e6;

const BYTES_PER_SAMPLE = 2;

export function previewBytes({ source }: TrackReport): number {
  return source.frames * source.channels * BYTES_PER_SAMPLE;
}

/** Before gets a copy only where the source does not play, and the budget holds that copy beside After. */
export function wantsBeforeCopy(report: TrackReport): boolean {
  return !playsAsItIs(report) && 2 * previewBytes(report) <= PREVIEW_BUDGET_BYTES;
}

export function previewsOf({ project, before, render }: ProjectState): AppPath[] {
  return [before, render].flatMap((file) => file?.fileUri ?? []).filter((path) => path !== project.sourceUri);
}

/** A render keeps its figures without its file. */
export function withoutPreview(state: ProjectState, path: AppPath): ProjectState {
  if (state.before?.fileUri === path) return { ...state, before: null };
  return state.render?.fileUri === path ? { ...state, render: { ...state.render, fileUri: null } } : state;
}
