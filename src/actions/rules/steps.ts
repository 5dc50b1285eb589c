// Which step a project runs next, and what each step's result does to it.
import type { ExportOrder, ExportRecord, ProjectState, Render, Setup } from '@/src/storage/records';
import { planAutoWash, playsAsItIs, sameControls } from 'audio-engine';
import type { Content, Recipe, TrackReport, TuningStep } from 'audio-engine';

import { isCurrent, presetChain, setupOf } from './recipe';
import { withPending, withSetup } from './requests';
import { edited, withError, withProject } from './status';

export interface AnalyzeStep {
  kind: 'analyze';
  correction: Content | null;
}

export interface RenderStep {
  kind: 'wash' | 'render';
  report: TrackReport;
  recipe: Recipe;
  setup: Setup;
}

export interface ExportStep {
  kind: 'export';
  report: TrackReport;
  recipe: Recipe;
  order: ExportOrder;
}

export type JobStep = AnalyzeStep | RenderStep | ExportStep;

export function nextStep(state: ProjectState): JobStep | null {
  const { project, pending, correction, report, recipe } = state;
  if (project.errorMessage !== null) return null;
  if (pending.analyze) return { kind: 'analyze', correction };
  if (!report || !recipe) return null;
  if (pending.render) return { kind: pending.render, report, recipe, setup: setupOf(state) };
  return pending.export && { kind: 'export', report, recipe, order: pending.export };
}

/** The newest change wins: a running step that no longer leads to it is stopped. */
export function isStillWanted(step: JobStep, state: ProjectState): boolean {
  const { pending } = state;
  switch (step.kind) {
    case 'analyze':
      return nextStep(state)?.kind === 'analyze' && step.correction === state.correction;
    case 'wash':
    case 'render':
      return pending.render === step.kind && !pending.analyze && isCurrent(state, step);
    case 'export':
      return pending.export === step.order;
  }
}

/** Auto Wash's reasons. It has none to give for controls that it set from an earlier analysis. */
export function tuningOf({ setup, report }: RenderStep): TuningStep[] | null {
  if (setup.chain.source !== 'auto') return null;
  const { controls, steps } = planAutoWash(report);
  return sameControls(controls, setup.chain.controls) ? steps : null;
}

/** A preset's controls follow the analysis. Those that made a result stay when a lost analysis is made again. */
function isRetuned({ chain, report, pending, exports }: ProjectState): boolean {
  if (chain.source === 'manual') return false;
  return report !== null || pending.render === 'wash' || (!pending.render && exports.length === 0);
}

export function afterAnalysis(state: ProjectState, step: AnalyzeStep, report: TrackReport): ProjectState {
  // Another correction, or a cancel, can arrive while the result is being stored.
  if (!isStillWanted(step, state)) return state;
  const { project, pending } = state;
  const { durationMs, sampleRate, channels } = report.source;
  const sourceAsBefore = playsAsItIs(report) ? { fileUri: project.sourceUri, gainDb: 0 } : null;
  return {
    ...withProject(state, { durationMs: Math.round(durationMs), sampleRate, channels }),
    report,
    settledReport: (pending.render && state.settledReport) ?? report,
    chain: isRetuned(state) ? presetChain(project.presetId, report) : state.chain,
    // A copy that was made for a lost report may not match this one.
    before: (state.report && state.before) ?? sourceAsBefore,
    pending: { ...pending, analyze: false, previous: pending.render && pending.previous },
  };
}

export function afterRender(state: ProjectState, step: RenderStep, render: Render): ProjectState {
  const rendered = { ...state, render, settledReport: step.report };
  if (isStillWanted(step, state)) return withPending(rendered, { render: null, previous: null });
  // A newer change, or a cancel, can arrive while the result is being stored.
  if (state.pending.render) return withPending(rendered, { previous: step.setup });
  return { ...withSetup(rendered, step.setup), report: step.report };
}

/** An export that fails verification is kept for its report, and stays pending so that Retry makes another. */
export function afterExport(state: ProjectState, step: ExportStep, record: ExportRecord): ProjectState {
  const listed = edited({ ...state, exports: [record, ...state.exports] });
  if (record.verification.overall === 'fail') return withError(listed, record.verification.summary);
  return isStillWanted(step, state) ? withPending(listed, { export: null }) : listed;
}
