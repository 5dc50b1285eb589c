import { RELEASE_KEYS, type ReleaseItem, type ReleaseState } from '@/src/storage/records';

import { findingFor, isAutomatic, type Measured } from './findings';

export const NEW_RELEASE_ITEMS: ReleaseItem[] = RELEASE_KEYS.map((key) => ({
  key,
  auto: isAutomatic(key),
  state: 'todo',
  underlying: 'todo',
}));

/** A dismissed item stays dismissed, unless it turns to a warning that the user has not seen. */
export function withUnderlying(item: ReleaseItem, underlying: ReleaseState): ReleaseItem {
  if (underlying === item.underlying) return item;
  return { ...item, underlying, state: item.state === 'dismissed' && underlying !== 'warn' ? 'dismissed' : underlying };
}

/** Automatic items follow the measurements, and wait while there are none. Gives the same list if none changes. */
export function releaseItemsFor(project: Measured & { releaseItems: ReleaseItem[] }): ReleaseItem[] {
  const { report, releaseItems } = project;
  if (!report) return releaseItems;
  const items = releaseItems.map((item) =>
    withUnderlying(item, findingFor(item.key, project)?.state ?? item.underlying),
  );
  return items.every((item, at) => item === releaseItems[at]) ? releaseItems : items;
}
