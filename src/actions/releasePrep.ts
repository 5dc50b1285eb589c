import type { ReleaseKey, ReleaseState } from '@/src/storage/records';

import { usingProject } from './jobs/openProjects';
import { withReleaseState } from './rules/requests';

async function setReleaseState(id: string, key: ReleaseKey, wanted: ReleaseState): Promise<void> {
  await usingProject(id, (open) => open.request((state) => withReleaseState(state, key, wanted)));
}

export function tickReleaseItem(id: string, key: ReleaseKey, ticked: boolean): Promise<void> {
  return setReleaseState(id, key, ticked ? 'ok' : 'todo');
}

export function dismissReleaseItem(id: string, key: ReleaseKey): Promise<void> {
  return setReleaseState(id, key, 'dismissed');
}

export function restoreReleaseItem(id: string, key: ReleaseKey): Promise<void> {
  return setReleaseState(id, key, 'todo');
}
