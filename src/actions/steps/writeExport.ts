import { appEngine } from '@/src/audio/engine/appEngine';
import type { AppPath } from '@/src/storage/files/appFiles';
import { deviceFiles } from '@/src/storage/files/deviceFiles';
import { EngineError, exportAndVerify, planExport, profileOf } from 'audio-engine';
import type { ExportChoices, ExportMetadata, ExportPlan, JobOptions, MasterRequest, Verification } from 'audio-engine';

import { requireSpace } from './requireSpace';

interface ExportTask extends MasterRequest {
  sourceUri: AppPath;
  choices: ExportChoices;
  metadata: ExportMetadata;
  output: AppPath;
}

interface WrittenExport {
  plan: ExportPlan;
  sizeBytes: number;
  verification: Verification;
}

/** Masters the source into `output`, then reads that back and verifies it. On a failure the caller removes `output`. */
export async function writeExport(task: ExportTask, options?: JobOptions): Promise<WrittenExport> {
  const { sourceUri, profile, choices, ...rest } = task;
  const { refusal, estimatedBytes } = planExport(profile.source, choices);
  if (refusal) throw new EngineError('too-large', refusal);
  await requireSpace(estimatedBytes);

  const request = { ...rest, ...choices, profile: profileOf(profile) };
  const { encoded, verification } = await exportAndVerify(appEngine, sourceUri, request, options);
  return { plan: encoded.plan, verification, sizeBytes: await deviceFiles.sizeOf(task.output) };
}
