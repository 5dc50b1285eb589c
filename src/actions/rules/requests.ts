// What each thing that a user asks for does to a project.
import { NEW_RELEASE_ITEMS } from '@/src/release/items';
import { DEFAULT_LISTENING, NOTHING_PENDING } from '@/src/storage/records';
import type { ChainSettings, ExportOrder, Pending, ProjectState, Setup } from '@/src/storage/records';
import type { Content, PresetId, RepairId, SourceInfo } from 'audio-engine';

import { presetChain, setupOf } from './recipe';
import { edited, withError, withProject } from './status';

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
      usedAt: now,
      errorMessage: null,
      isUnreadable: false,
    },
    pending: { ...NOTHING_PENDING, analyze: true },
    chain: presetChain(fields.presetId, null),
    correction: null,
    repairSwitches: { byDefault: true, switched: {} },
    handSet: null,
    report: null,
    settledReport: null,
    recipe: null,
    before: null,
    render: null,
    isRenderLost: false,
    listening: DEFAULT_LISTENING,
    exports: [],
    releaseItems: NEW_RELEASE_ITEMS,
  };
}

export function withSetup(state: ProjectState, { presetId, ...setup }: Setup): ProjectState {
  return { ...withProject(state, { presetId }), ...setup };
}

export function withPending(state: ProjectState, steps: Partial<Pending>): ProjectState {
  return { ...state, pending: { ...state.pending, ...steps } };
}

/** One that is pending still runs when a correction is reversed, since it also sets the preset's controls back. */
function needsAnalysis({ pending, report, correction }: ProjectState): boolean {
  return pending.analyze || !report || (correction !== null && correction !== report.content);
}

/** Asks for whatever storage could not give back. That is no edit, and leaves an error standing. */
export function askForLost(state: ProjectState): ProjectState {
  const { pending, isRenderLost } = state;
  const analyze = needsAnalysis(state);
  if (analyze === pending.analyze && !isRenderLost) return state;
  const render = pending.render ?? (isRenderLost ? 'render' : null);
  return { ...withPending(state, { analyze, render }), isRenderLost: false };
}

/** A new request clears an error. A failed analysis or render is still needed, but a failed export is given up. */
function asked(state: ProjectState, steps: Partial<Pending>): ProjectState {
  const givenUp = state.project.errorMessage === null ? {} : { export: null };
  return edited(withError(withPending(state, { ...givenUp, ...steps }), null));
}

/** Replaces any change that is still pending, and keeps that one's way back. */
function askForSetup(state: ProjectState, change: Partial<Setup>, render: Pending['render']): ProjectState {
  const changed = withSetup(state, { ...setupOf(state), ...change });
  const analyze = needsAnalysis(changed);
  const previous = analyze || render ? (state.pending.previous ?? setupOf(state)) : null;
  return asked(changed, { analyze, render, previous });
}

/** For a change that is heard only in a result, and so does not start a project's first render. */
function again(state: ProjectState, render: Pending['render']): Pending['render'] {
  return state.render || state.pending.render ? render : null;
}

/** The chain aims by the analysis, so a result is rendered again even where its controls stay. */
export function askForContent(state: ProjectState, correction: Content): ProjectState {
  if (correction === (state.correction ?? state.report?.content)) return state;
  return askForSetup(state, { correction }, again(state, state.chain.source === 'auto' ? 'wash' : 'render'));
}

/** Hand-set sliders are kept for Undo however many presets are tried after them. */
export function askForPreset(state: ProjectState, presetId: PresetId): ProjectState {
  const { project, report, chain, repairSwitches } = state;
  const handSet = chain.source === 'manual' ? { presetId: project.presetId, controls: chain.controls } : state.handSet;
  const change = { presetId, chain: presetChain(presetId, report), handSet };
  if (presetId !== 'auto') return askForSetup(state, change, 'render');
  return askForSetup(state, { ...change, repairSwitches: { ...repairSwitches, byDefault: true } }, 'wash');
}

export function askForChain(
  state: ProjectState,
  chain: ChainSettings,
  presetId = state.project.presetId,
): ProjectState {
  return askForSetup(state, { presetId, chain, handSet: null }, 'render');
}

export function askForRepair(state: ProjectState, repair: RepairId, isOn: boolean): ProjectState {
  const { byDefault, switched } = state.repairSwitches;
  if (isOn === (switched[repair] ?? byDefault)) return state;
  const repairSwitches = { byDefault, switched: { ...switched, [repair]: isOn } };
  return askForSetup(state, { repairSwitches }, again(state, 'render'));
}

/** A second tap while an export is under way asks for nothing more. */
export function askForExport(state: ProjectState, order: ExportOrder): ProjectState {
  const isUnderWay = state.pending.export !== null && state.project.errorMessage === null;
  return isUnderWay ? state : asked(state, { export: order });
}

/** Gives up every pending step, running or failed, and goes back to the last finished state. */
export function cancelled(state: ProjectState): ProjectState {
  const { project, pending, settledReport } = state;
  // Without an analysis a project has no finished state, so its steps wait for Retry.
  if (!settledReport) return withError(state, project.errorMessage ?? 'The analysis was cancelled.');
  const restored = pending.previous ? withSetup(state, pending.previous) : state;
  return withError({ ...restored, report: settledReport, pending: NOTHING_PENDING }, null);
}
