import { deviceFiles } from '@/src/storage/files/deviceFiles';
import type { ExportOrder, ExportRecord } from '@/src/storage/records';
import { EXPORT_FORMATS } from 'audio-engine';

import { askForNewExport } from './jobs/runJobs';
import { askForExport } from './rules/requests';

/** Resolves with the export's id, also if it failed verification, and with `null` if no file was made. */
export function exportProject(id: string, order: ExportOrder): Promise<string | null> {
  return askForNewExport(id, (state) => askForExport(state, order));
}

export function shareExport({ fileUri, format }: ExportRecord): Promise<void> {
  return deviceFiles.share(fileUri, EXPORT_FORMATS[format].mimeType);
}
