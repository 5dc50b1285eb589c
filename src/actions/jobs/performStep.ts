// Each step's engine calls, files and stored result.
import { appEngine } from '@/src/audio/engine/appEngine';
import type { AppPath } from '@/src/storage/files/appFiles';
import { retire } from '@/src/storage/heldFiles';
import { exportFolder, newId, newPreviewPath } from '@/src/storage/paths';
import type { ExportRecord } from '@/src/storage/records';
import { discard } from '@/src/storage/strayFiles';
import { successHaptic } from '@/src/utils/haptics';
import type { ChainControls, JobOptions, RenderResult, TrackReport, TuningStep } from 'audio-engine';
import { cancellation, planAutoWash, profileOf, recipeFor, sameControls } from 'audio-engine';

import type { Change, OpenProject } from './OpenProject';
import { exportFileName } from '../rules/names';
import { afterAnalysis, afterExport, afterRender, type JobStep, type StepOf } from '../rules/steps';
import { requireSpace } from '../steps/requireSpace';
import { writeExport } from '../steps/writeExport';

const PREVIEW_BYTES_PER_SAMPLE = 2;

/** Auto Wash's reasons, for a render whose controls it set. */
export function tuningOf({ setup, report }: StepOf<'render'>): TuningStep[] | null {
  return setup.chain.source === 'auto' ? planAutoWash(report).steps : null;
}

/** An engine call can finish just as it is cancelled. */
async function keep(open: OpenProject, change: Change, { signal }: JobOptions): Promise<void> {
  if (signal?.aborted) throw cancellation();
  await open.commit(change);
}

/** `path` stays only if `work` gets as far as storing its record. */
async function producing(path: AppPath, work: () => Promise<void>): Promise<void> {
  try {
    await work();
  } catch (error) {
    await discard(path);
    throw error;
  }
}

async function makePreview(
  open: OpenProject,
  { source }: TrackReport,
  options: JobOptions,
  write: (output: AppPath) => Promise<Change>,
): Promise<void> {
  await requireSpace(source.frames * source.channels * PREVIEW_BYTES_PER_SAMPLE);
  const output = newPreviewPath();
  await producing(output, async () => keep(open, await write(output), options));
}

function makeAfter(
  open: OpenProject,
  report: TrackReport,
  controls: ChainControls,
  options: JobOptions,
  changeFor: (result: RenderResult & { fileUri: AppPath }) => Change,
): Promise<void> {
  return makePreview(open, report, options, async (output) => {
    const request = { profile: profileOf(report), ...recipeFor(report, open.state.project.presetId), controls, output };
    return changeFor({ ...(await appEngine.render(open.state.project.sourceUri, request, options)), fileUri: output });
  });
}

async function analyze(open: OpenProject, step: StepOf<'analyze'>, options: JobOptions): Promise<void> {
  const report = await appEngine.analyze(open.state.project.sourceUri, step.order, options);
  await keep(open, (state) => afterAnalysis(state, step, report), options);
}

async function render(open: OpenProject, step: StepOf<'render'>, options: JobOptions): Promise<void> {
  const replaced = open.state.render;
  const { controls } = step.setup.chain;
  await makeAfter(open, step.report, controls, options, (result) => {
    const made = { ...result, controls, tuning: tuningOf(step), createdAt: new Date().toISOString() };
    return (state) => afterRender(state, step, made);
  });
  if (step.order.isWash) successHaptic();
  if (replaced) await retire(replaced.fileUri);
}

function restoreAfter(open: OpenProject, step: StepOf<'restoreAfter'>, options: JobOptions): Promise<void> {
  return makeAfter(open, step.report, step.render.controls, options, (result) => {
    const restored = { ...step.render, ...result };
    return (state) => ({ ...state, render: restored, purgedRender: null });
  });
}

function copyBefore(open: OpenProject, { report }: StepOf<'copyBefore'>, options: JobOptions): Promise<void> {
  return makePreview(open, report, options, async (output) => {
    const request = { profile: profileOf(report), output };
    const { gainDb } = await appEngine.copyPlayable(open.state.project.sourceUri, request, options);
    const before = { fileUri: output, gainDb };
    return (state) => ({ ...state, before });
  });
}

function exportFile(open: OpenProject, step: StepOf<'export'>, options: JobOptions): Promise<void> {
  const { project, exports } = open.state;
  const rendered = open.state.render ?? open.state.purgedRender;
  const { choices, metadata } = step.order;
  const { controls } = step.setup.chain;
  const id = newId();
  const takenNames = exports.map((earlier) => earlier.fileName);
  const fileName = exportFileName(step.order.fileName, choices.format, takenNames);
  const output = `${exportFolder(id)}/${fileName}`;

  return producing(exportFolder(id), async () => {
    const task = {
      sourceUri: project.sourceUri,
      profile: step.report,
      ...recipeFor(step.report, project.presetId),
      controls,
      choices,
      metadata,
      output,
    };
    const { plan, ...written } = await writeExport(task, options);
    const record: ExportRecord = {
      ...written,
      id,
      projectId: project.id,
      format: plan.format,
      sampleRate: plan.sampleRate,
      channels: plan.channels,
      fileUri: output,
      fileName,
      metadata,
      controls,
      masterIssues: rendered && sameControls(rendered.controls, controls) ? rendered.after.issues : null,
      createdAt: new Date().toISOString(),
    };
    await keep(open, (state) => afterExport(state, step, record), options);
  });
}

export function performStep(open: OpenProject, step: JobStep, options: JobOptions): Promise<void> {
  switch (step.type) {
    case 'analyze':
      return analyze(open, step, options);
    case 'render':
      return render(open, step, options);
    case 'export':
      return exportFile(open, step, options);
    case 'copyBefore':
      return copyBefore(open, step, options);
    case 'restoreAfter':
      return restoreAfter(open, step, options);
  }
}
