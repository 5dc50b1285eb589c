import { settingsChanged } from '@/src/state/librarySlice';
import { store } from '@/src/state/store';
import { deviceFiles } from '@/src/storage/files/deviceFiles';
import { PROJECT_FOLDERS } from '@/src/storage/paths';
import type { Settings } from '@/src/storage/records';
import { writeSettings } from '@/src/storage/settingsRows';

import { startApp } from './startApp';

export async function currentSettings(): Promise<Settings> {
  await startApp();
  return store.getState().library.settings;
}

export async function changeSettings(patch: Partial<Settings>): Promise<void> {
  await startApp();
  store.dispatch(settingsChanged(await writeSettings(patch)));
}

/** The bytes on disk of every source, preview and export. */
export async function storageUsed(): Promise<number> {
  await startApp();
  const sizes = await Promise.all(PROJECT_FOLDERS.map((folder) => deviceFiles.sizeOf(folder)));
  return sizes.reduce((sum, size) => sum + size);
}
