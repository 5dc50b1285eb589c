// Every sentence that says what a file holds, or should hold, and the app did not get.
import type { SourceNotice } from '../model/source';
import { formatTime } from '../model/wording';

export function cutShortNotice(durationMs: number): SourceNotice {
  const message = `This file is cut short, as by an unfinished download or copy. Only its first ${formatTime(durationMs)} could be read.`;
  return { kind: 'cut-short', message, places: [] };
}
