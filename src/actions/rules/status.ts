// The status flow. A status is never set: it follows from what a project has and what it is waiting for.
import type { Pending, Project, ProjectHead, ProjectState, ProjectStatus } from '@/src/storage/records';

export const NOTHING_PENDING: Pending = { analyze: null, render: null, export: null };

function statusOf({ project, pending, isExported, render, purgedRender }: ProjectState): ProjectStatus {
  if (project.errorMessage !== null) return 'error';
  if (pending.analyze) return 'analyzing';
  if (pending.render) return 'processing';
  if (isExported) return 'exported';
  return render || purgedRender ? 'processed' : 'ready';
}

export function withStatus(state: ProjectState): ProjectState {
  const status = statusOf(state);
  return status === state.project.status ? state : withProject(state, { status });
}

export function withProject(state: ProjectState, fields: Partial<Project>): ProjectState {
  return { ...state, project: { ...state.project, ...fields } };
}

/** Marks a change that the Library counts as the last edit. */
export function edited(state: ProjectState, fields: Partial<Project> = {}): ProjectState {
  return withProject(state, { ...fields, updatedAt: new Date().toISOString() });
}

/** `null` clears the error, which lets the pending steps run again. */
export function withError(state: ProjectState, errorMessage: string | null): ProjectState {
  return errorMessage === state.project.errorMessage ? state : withProject(state, { errorMessage });
}

function unfinishedStep({ analyze, render, export: order }: Pending): string | null {
  if (analyze) return 'the analysis';
  if (render) return render.isWash ? 'Auto Wash' : 'the processing';
  return order && 'the export';
}

/**
 * A project read from storage has no job running, so any step that it has pending was cut off. That step is offered
 * for Retry and not restarted: it may be what got the app killed.
 */
export function recovered<T extends ProjectHead>(stored: T): T {
  const step = unfinishedStep(stored.pending);
  if (!step || stored.project.errorMessage !== null) return stored;
  const errorMessage = `The app closed before ${step} finished. Nothing was lost.`;
  return { ...stored, project: { ...stored.project, status: 'error', errorMessage } };
}
