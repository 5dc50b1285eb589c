import { newReport, reportQueue } from '@/src/reports/appReports';
import { MAX_ATTACHMENT_BYTES } from '@/src/reports/report';
import { deviceFiles } from '@/src/storage/files/deviceFiles';
import type { Project } from '@/src/storage/records';
import { formatBytes } from 'audio-engine';

import { latestEngineCheck } from './checkEngine';

/** The size of a project's audio, for the user to confirm. Rejects where it is too large to attach. */
export async function attachmentSize({ sourceUri }: Project): Promise<number> {
  const bytes = await deviceFiles.sizeOf(sourceUri);
  if (bytes <= MAX_ATTACHMENT_BYTES) return bytes;
  throw new Error(
    `That audio is ${formatBytes(bytes)}, and a report can carry ${formatBytes(MAX_ATTACHMENT_BYTES)}. Choose a shorter project, or no audio.`,
  );
}

interface SupportRequest {
  message: string;
  withEngineCheck: boolean;
  confirmedAudio: Project | null;
}

/** Stores the report, so that no failure to send can lose it, and resolves with its id. */
export async function saveSupportReport({ message, withEngineCheck, confirmedAudio }: SupportRequest): Promise<string> {
  const engineCheck = withEngineCheck ? latestEngineCheck() : null;
  const report = newReport('support', { message, engineCheck }, confirmedAudio?.sourceUri);
  await reportQueue.add(report);
  return report.id;
}
