// What each thing that a user asks for does to a project.
import { releaseItemsFor } from '@/src/release/items';
import type { ExportOrder, Pending, ProjectState, ReleaseKey, ReleaseState, Setup } from '@/src/storage/records';
import type { Content, PresetId, SourceInfo } from 'audio-engine';

import { presetChain } from './chain';
import { edited, NOTHING_PENDING, withError, withProject } from './status';

interface Arrival {
  id: string;
  name: string;
  sourceUri: string;
  source: SourceInfo;
  presetId: PresetId;
}

export function newProject({ source, ...fields }: Arrival): ProjectState {
  const now = new Date().toISOString();
  return {
    project: {
      ...fields,
      sourceFormat: source.format,
      durationMs: Math.round(source.durationMs),
      sampleRate: source.sampleRate,
      channels: source.channels,
      status: 'analyzing',
      createdAt: now,
      updatedAt: now,
      errorMessage: null,
    },
    pending: { ...NOTHING_PENDING, analyze: {} },
    isExported: false,
    report: null,
    chain: presetChain(fields.presetId, null),
    before: null,
    render: null,
    purgedRender: null,
    exports: [],
    releaseItems: releaseItemsFor(null, null, []),
  };
}

export function setupOf({ project, chain }: ProjectState): Setup {
  return { presetId: project.presetId, chain };
}

export function withSetup(state: ProjectState, { presetId, chain }: Setup): ProjectState {
  return { ...withProject(state, { presetId }), chain };
}

/** A new request clears an error. A failed analysis or render is still needed, but a failed export is given up. */
function asked(state: ProjectState, steps: Partial<Pending>): ProjectState {
  const kept = state.project.errorMessage === null ? state.pending : { ...state.pending, export: null };
  return edited({ ...state, pending: { ...kept, ...steps } }, { errorMessage: null });
}

export function askForContent(state: ProjectState, content: Content): ProjectState {
  const current = state.pending.analyze?.content ?? state.report?.content;
  return content === current ? state : asked(state, { analyze: { content } });
}

/** Replaces any render that is still pending, and keeps that one's way back. */
export function askForSetup(state: ProjectState, setup: Setup, isWash: boolean): ProjectState {
  const previous = state.pending.render?.previous ?? setupOf(state);
  return asked(withSetup(state, setup), { render: { isWash, previous } });
}

/** A second tap while an export is under way asks for nothing more. */
export function askForExport(state: ProjectState, order: ExportOrder): ProjectState {
  const isUnderWay = state.pending.export !== null && state.project.errorMessage === null;
  return isUnderWay ? state : asked(state, { export: order });
}

/** Gives up every pending step, running or failed, and goes back to the last finished state. */
export function cancelled(state: ProjectState): ProjectState {
  const previous = state.pending.render?.previous;
  const restored = previous ? withSetup(state, previous) : state;
  if (state.report) return withError({ ...restored, pending: NOTHING_PENDING }, null);
  // Before its first analysis a project has no finished state.
  const unanalyzed = { ...restored, pending: { ...NOTHING_PENDING, analyze: {} } };
  return withError(unanalyzed, state.project.errorMessage ?? 'The analysis was cancelled.');
}

/** An automatic item that is not dismissed takes its state from the evidence, whatever is asked for. */
export function withReleaseState(state: ProjectState, key: ReleaseKey, wanted: ReleaseState): ProjectState {
  const items = state.releaseItems.map((item) => (item.key === key ? { ...item, state: wanted } : item));
  return edited({ ...state, releaseItems: releaseItemsFor(state.report, state.exports[0] ?? null, items) });
}
