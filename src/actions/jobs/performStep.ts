// Each step's engine calls, files and stored result.
import { appEngine } from '@/src/audio/engine/appEngine';
import type { AppPath } from '@/src/storage/files/appFiles';
import { exportFolder, newId, newPreviewPath } from '@/src/storage/paths';
import type { ExportRecord, Render } from '@/src/storage/records';
import { discard } from '@/src/storage/strayFiles';
import { successHaptic } from '@/src/utils/haptics';
import { cancellation, type JobOptions, type TrackReport } from 'audio-engine';

import type { Change, OpenProject } from './OpenProject';
import { exportFileName } from '../rules/names';
import { previewBytes, wantsBeforeCopy } from '../rules/previews';
import { masterRequest } from '../rules/recipe';
import { afterAnalysis, afterExport, afterRender, tuningOf } from '../rules/steps';
import type { AnalyzeStep, ExportStep, JobStep, RenderStep } from '../rules/steps';
import { makeRoomForPreview, requireSpace } from '../steps/requireSpace';
import { writeExport } from '../steps/writeExport';

/** Stores the change that `work` gives. The file that it wrote at `path` stays only with that record. */
export async function produce(
  open: OpenProject,
  path: AppPath | null,
  { signal }: JobOptions,
  work: () => Promise<Change>,
): Promise<void> {
  try {
    const change = await work();
    // An engine call can finish just as it is cancelled.
    if (signal?.aborted) throw cancellation();
    await open.commit(change);
  } catch (error) {
    if (path) await discard(path);
    throw error;
  }
}

/** `null` where the disk has no room for one. */
export async function placePreview({ state }: OpenProject, report: TrackReport): Promise<AppPath | null> {
  const { id } = state.project;
  const bytes = previewBytes(report);
  return (await makeRoomForPreview(id, bytes, wantsBeforeCopy(report) ? 2 * bytes : bytes)) ? newPreviewPath(id) : null;
}

function analyze(open: OpenProject, step: AnalyzeStep, options: JobOptions): Promise<void> {
  return produce(open, null, options, async () => {
    const request = step.correction ? { content: step.correction } : { expectsWash: !open.state.pending.render };
    const report = await appEngine.analyze(open.state.project.sourceUri, request, options);
    return (state) => afterAnalysis(state, step, report);
  });
}

async function render(open: OpenProject, step: RenderStep, options: JobOptions): Promise<void> {
  const { report, recipe, setup } = step;
  // Without room for the whole of After, the track is still mastered and measured, and then plays in excerpts.
  const output = await placePreview(open, report);
  if (!output) await requireSpace(0);
  await produce(open, output, options, async () => {
    const request = { ...masterRequest(report, recipe), output };
    const made: Render = {
      ...(await appEngine.render(open.state.project.sourceUri, request, options)),
      fileUri: output,
      recipe,
      source: setup.chain.source,
      tuning: tuningOf(step),
      createdAt: new Date().toISOString(),
    };
    return (state) => afterRender(state, step, made);
  });
  if (step.kind === 'wash') successHaptic();
}

function exportFile(open: OpenProject, step: ExportStep, options: JobOptions): Promise<void> {
  const { project, exports } = open.state;
  const { choices, metadata } = step.order;
  const id = newId();
  const takenNames = exports.map((earlier) => earlier.fileName);
  const fileName = exportFileName(step.order.fileName, choices.format, takenNames);
  const output = `${exportFolder(id)}/${fileName}`;

  return produce(open, exportFolder(id), options, async () => {
    const task = {
      ...masterRequest(step.report, step.recipe),
      sourceUri: project.sourceUri,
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
      recipe: step.recipe,
      createdAt: new Date().toISOString(),
    };
    return (state) => afterExport(state, step, record);
  });
}

export function performStep(open: OpenProject, step: JobStep, options: JobOptions): Promise<void> {
  switch (step.kind) {
    case 'analyze':
      return analyze(open, step, options);
    case 'wash':
    case 'render':
      return render(open, step, options);
    case 'export':
      return exportFile(open, step, options);
  }
}
