import { deviceFiles } from '@/src/storage/files/deviceFiles';
import type { ExportOrder, ExportRecord } from '@/src/storage/records';
import { EXPORT_FORMATS } from 'audio-engine';

import { askForNewExport, askProject } from './jobs/runJobs';
import { askForExport, withPending } from './rules/requests';

/** Resolves with the export's id, also if it failed verification, and with `null` if no file was made. */
export function exportProject(id: string, order: ExportOrder): Promise<string | null> {
  return askForNewExport(id, (state) => askForExport(state, order));
}

/** Changes what Retry will write. */
export function amendFailedExport(id: string, order: ExportOrder): Promise<void> {
  return askProject(id, (state) =>
    state.pending.export && state.project.errorMessage !== null ? withPending(state, { export: order }) : state,
  );
}

export function shareExport({ fileUri, format }: ExportRecord): Promise<void> {
  return deviceFiles.share(fileUri, EXPORT_FORMATS[format].mimeType);
}
