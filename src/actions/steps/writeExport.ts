import { appEngine } from '@/src/audio/engine/appEngine';
import type { AppPath } from '@/src/storage/files/appFiles';
import { deviceFiles } from '@/src/storage/files/deviceFiles';
import { EngineError, planExport, profileOf, verifyExport } from 'audio-engine';
import type { ExportChoices, ExportMetadata, ExportPlan, JobOptions, MasterRequest, Verification } from 'audio-engine';

import { requireSpace } from './requireSpace';

interface ExportTask extends MasterRequest {
  sourceUri: AppPath;
  choices: ExportChoices;
  metadata: ExportMetadata;
  output: AppPath;
}

export interface WrittenExport {
  plan: ExportPlan;
  stoppedShort: boolean;
  sizeBytes: number;
  verification: Verification;
}

/** Masters the source into `output`, then reads that back and verifies it. On a failure the caller removes `output`. */
export async function writeExport(task: ExportTask, options?: JobOptions): Promise<WrittenExport> {
  const { sourceUri, profile, presetId, controls, repairs, choices, metadata, output } = task;
  const { source } = profile;
  const { refusal, estimatedBytes } = planExport(source, choices);
  if (refusal) throw new EngineError('too-large', refusal);
  await requireSpace(estimatedBytes);

  const request = { ...choices, profile: profileOf(profile), presetId, controls, repairs, metadata, output };
  const { plan, stoppedShort } = await appEngine.encode(sourceUri, request, options);
  const { ceilingDbtp, targetLufs } = controls;
  const expected = { sourceFile: sourceUri, source, plan, ceilingDbtp, targetLufs, metadata };
  const verification = await verifyExport(appEngine, output, expected, options);
  return { plan, stoppedShort, verification, sizeBytes: await deviceFiles.sizeOf(output) };
}
