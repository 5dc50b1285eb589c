// Which step a project runs next, and what each step's result does to it.
import { releaseItemsFor } from '@/src/release/items';
import type { ExportOrder, ExportRecord, ProjectState, Render, RenderOrder, Setup } from '@/src/storage/records';
import { sameControls, type AnalyzeRequest, type TrackReport } from 'audio-engine';

import { presetChain } from './chain';
import { askForSetup, setupOf, withSetup } from './requests';
import { edited, withError, withProject } from './status';

export type JobStep =
  | { type: 'analyze'; order: AnalyzeRequest }
  | { type: 'render'; order: RenderOrder; report: TrackReport; setup: Setup }
  | { type: 'export'; order: ExportOrder; report: TrackReport; setup: Setup }
  | { type: 'copyBefore'; report: TrackReport }
  | { type: 'restoreAfter'; report: TrackReport; render: Render };

export type StepOf<T extends JobStep['type']> = Extract<JobStep, { type: T }>;

/** What the user asked for comes first, and then the files that the player lacks. */
export function nextStep(state: ProjectState): JobStep | null {
  const { project, pending, report, before, purgedRender } = state;
  if (project.errorMessage !== null) return null;
  if (pending.analyze) return { type: 'analyze', order: pending.analyze };
  if (!report) return null;
  if (pending.render) return { type: 'render', order: pending.render, report, setup: setupOf(state) };
  if (pending.export) return { type: 'export', order: pending.export, report, setup: setupOf(state) };
  if (!before) return { type: 'copyBefore', report };
  return purgedRender && { type: 'restoreAfter', report, render: purgedRender };
}

/** The newest change wins: a running step that no longer leads to it is stopped. */
export function isStillWanted(step: JobStep, { pending }: ProjectState): boolean {
  switch (step.type) {
    case 'analyze':
    case 'export':
      return pending[step.type] === step.order;
    case 'render':
      return pending.render === step.order && !pending.analyze;
    case 'restoreAfter':
      return !pending.render;
    case 'copyBefore':
      return true;
  }
}

export function afterAnalysis(state: ProjectState, { order }: StepOf<'analyze'>, report: TrackReport): ProjectState {
  const { project, pending, render, purgedRender } = state;
  const retuned = (setup: Setup): Setup =>
    setup.chain.source === 'auto' ? { ...setup, chain: presetChain('auto', report) } : setup;
  const hasResult = render !== null || purgedRender !== null;
  const analyzed: ProjectState = {
    ...withProject(state, { durationMs: Math.round(report.source.durationMs) }),
    report,
    before: state.before ?? (report.source.playsAsIs ? { fileUri: project.sourceUri, gainDb: 0 } : null),
    releaseItems: releaseItemsFor(report, state.exports[0] ?? null, state.releaseItems),
    pending: {
      ...pending,
      analyze: pending.analyze === order ? null : pending.analyze,
      render:
        pending.render && !hasResult
          ? { ...pending.render, previous: retuned(pending.render.previous) }
          : pending.render,
    },
  };
  const setup = retuned(setupOf(state));
  // The chain aims by the analysis, so a result made from the old one is out of date even with the same controls.
  if (hasResult) return askForSetup(analyzed, setup, setup.chain.source === 'auto');
  return { ...withSetup(analyzed, setup), isExported: false };
}

export function afterRender(state: ProjectState, { order, setup }: StepOf<'render'>, render: Render): ProjectState {
  const rendered = edited({ ...state, render, purgedRender: null, isExported: false });
  const latest = state.pending.render;
  // A newer change, or a cancel, can arrive while the result is being stored.
  if (latest && latest !== order)
    return { ...rendered, pending: { ...state.pending, render: { ...latest, previous: setup } } };
  return { ...withSetup(rendered, setup), pending: { ...state.pending, render: null } };
}

/** An export that fails verification is kept for its report, and stays pending so that Retry makes another. */
export function afterExport(state: ProjectState, { order }: StepOf<'export'>, record: ExportRecord): ProjectState {
  const listed = edited({
    ...state,
    exports: [record, ...state.exports],
    releaseItems: releaseItemsFor(state.report, record, state.releaseItems),
  });
  if (record.verification.overall === 'fail') return withError(listed, record.verification.summary);
  const { pending } = state;
  const settled = pending.render?.previous.chain ?? state.chain;
  return {
    ...listed,
    pending: { ...pending, export: pending.export === order ? null : pending.export },
    isExported: sameControls(record.controls, settled.controls),
  };
}
