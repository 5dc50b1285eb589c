import { deviceInfo, newReport, reportQueue } from '@/src/reports/appReports';
import { MAX_ATTACHMENT_BYTES, reportText, type SupportDetails } from '@/src/reports/report';
import { shareText } from '@/src/reports/shareText';
import { deviceFiles } from '@/src/storage/files/deviceFiles';
import type { Project } from '@/src/storage/records';
import { formatBytes } from 'audio-engine';

/** The size of a project's audio, for the user to confirm. Rejects where it is too large to attach. */
export async function attachmentSize({ sourceUri }: Project): Promise<number> {
  const bytes = await deviceFiles.sizeOf(sourceUri);
  if (bytes <= MAX_ATTACHMENT_BYTES) return bytes;
  throw new Error(
    `That audio is ${formatBytes(bytes)}, and a report can carry ${formatBytes(MAX_ATTACHMENT_BYTES)}. Choose a shorter project, or no audio.`,
  );
}

/** Stores the report, so that no failure to send can lose it, and resolves with its id. */
export async function saveSupportReport(details: SupportDetails, confirmedAudio: Project | null): Promise<string> {
  const report = newReport('support', details, confirmedAudio?.sourceUri);
  await reportQueue.add(report);
  return report.id;
}

export function shareReport(title: string, details: SupportDetails): Promise<void> {
  return shareText(title, reportText(deviceInfo, details));
}
