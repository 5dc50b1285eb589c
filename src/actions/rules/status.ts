// What is never set, because it follows from the rest of a project: its recipe, status and automatic checklist items.
import { releaseItemsFor } from '@/src/release/items';
import type { Pending, Project, ProjectHead, ProjectState, ProjectStatus } from '@/src/storage/records';

import { isCurrent, recipeOf } from './recipe';

function statusOf(state: ProjectState): ProjectStatus {
  const { project, pending, report, render, exports } = state;
  if (project.errorMessage !== null) return 'error';
  if (pending.analyze) return 'analyzing';
  if (pending.render) return 'processing';
  // An older project keeps its status until it is opened and measured again.
  if (!report) return project.status;
  if (exports.some((record) => record.verification.overall !== 'fail' && isCurrent(state, record))) return 'exported';
  return render ? 'processed' : 'ready';
}

/** Gives `state` itself where all of that is up to date. */
export function derived(state: ProjectState): ProjectState {
  const recipe = recipeOf(state);
  const status = statusOf({ ...state, recipe });
  const releaseItems = releaseItemsFor(state);
  const isSame = recipe === state.recipe && releaseItems === state.releaseItems;
  const updated = isSame ? state : { ...state, recipe, releaseItems };
  return status === state.project.status ? updated : withProject(updated, { status });
}

export function withProject(state: ProjectState, fields: Partial<Project>): ProjectState {
  return { ...state, project: { ...state.project, ...fields } };
}

/** Marks a change that the Library counts as the last edit. */
export function edited(state: ProjectState, fields: Partial<Project> = {}): ProjectState {
  const now = new Date().toISOString();
  return withProject(state, { ...fields, updatedAt: now, usedAt: now });
}

/** `null` clears the error, which lets the pending steps run again. */
export function withError(state: ProjectState, errorMessage: string | null, isUnreadable = false): ProjectState {
  return errorMessage === state.project.errorMessage ? state : withProject(state, { errorMessage, isUnreadable });
}

function unfinishedStep({ analyze, render, export: order }: Pending): string | null {
  if (analyze) return 'the analysis';
  if (render) return render === 'wash' ? 'Auto Wash' : 'the processing';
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
