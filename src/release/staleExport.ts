import type { ProjectView } from '@/src/storage/records';
import { sameControls } from 'audio-engine';

/** The last export no longer sounds like the project. */
export function isExportStale({ exports: [latest], chain }: Pick<ProjectView, 'exports' | 'chain'>): boolean {
  return latest !== undefined && !sameControls(latest.controls, chain.controls);
}
