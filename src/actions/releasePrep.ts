import { withUnderlying } from '@/src/release/items';
import type { ReleaseItem, ReleaseKey } from '@/src/storage/records';

import { usingProject } from './jobs/openProjects';
import { edited } from './rules/status';

async function changeItem(id: string, key: ReleaseKey, change: (item: ReleaseItem) => ReleaseItem): Promise<void> {
  await usingProject(id, (open) =>
    open.request((state) =>
      edited({ ...state, releaseItems: state.releaseItems.map((item) => (item.key === key ? change(item) : item)) }),
    ),
  );
}

export function tickReleaseItem(id: string, key: ReleaseKey, ticked: boolean): Promise<void> {
  return changeItem(id, key, (item) => withUnderlying(item, ticked ? 'ok' : 'todo'));
}

export function dismissReleaseItem(id: string, key: ReleaseKey): Promise<void> {
  return changeItem(id, key, (item) => ({ ...item, state: 'dismissed' }));
}

export function restoreReleaseItem(id: string, key: ReleaseKey): Promise<void> {
  return changeItem(id, key, (item) => ({ ...item, state: item.underlying }));
}
