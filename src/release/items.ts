import { RELEASE_KEYS, type ExportRecord, type ReleaseItem } from '@/src/storage/records';
import type { TrackReport } from 'audio-engine';

import { findingFor } from './findings';

/** Automatic items follow the measurements. Ticks and dismissals are the user's, and stay. */
export function releaseItemsFor(
  report: TrackReport | null,
  latest: ExportRecord | null,
  previous: readonly ReleaseItem[],
): ReleaseItem[] {
  return RELEASE_KEYS.map((key) => {
    const finding = findingFor(key, report, latest);
    const earlier = previous.find((item) => item.key === key)?.state ?? 'todo';
    return { key, auto: finding !== null, state: finding && earlier !== 'dismissed' ? finding.state : earlier };
  });
}
