import { sameControls } from 'audio-engine';

import type { ProjectView } from '@/src/storage/records';

/** The last export no longer sounds like the project. */
export function isExportStale({ exports: [latest], chain }: Pick<ProjectView, 'exports' | 'chain'>): boolean {
  return latest !== undefined && !sameControls(latest.controls, chain.controls);
}
