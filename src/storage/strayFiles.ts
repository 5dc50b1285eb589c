import { EngineError } from 'audio-engine';

import { read } from './database';
import type { AppPath } from './files/appFiles';
import { deviceFiles } from './files/deviceFiles';
import { PREVIEWS, PROJECT_FOLDERS, WORK } from './paths';
import { ownedPaths } from './readProjects';

/** Removes what no record owns. It never fails: what it cannot remove, the next start's sweep does. */
export async function discard(path: AppPath): Promise<void> {
  await deviceFiles.remove(path).catch(() => {});
}

/** For a write without which a full disk could never be cleared. The previews, which can be made again, give it room. */
export async function makingRoom<T>(write: () => Promise<T>): Promise<T> {
  try {
    return await write();
  } catch (error) {
    if (!(error instanceof EngineError && error.code === 'no-space')) throw error;
    await discard(PREVIEWS);
    // The first failure is the one that names the cause.
    return write().catch(() => Promise.reject(error));
  }
}

/** Removes all that a kill left behind. Call it only while no job runs. */
export async function sweepStrayFiles(): Promise<void> {
  const owned = new Set(await read(ownedPaths));
  for (const folder of PROJECT_FOLDERS) {
    for (const name of await deviceFiles.list(folder)) {
      if (!owned.has(`${folder}/${name}`)) await discard(`${folder}/${name}`);
    }
  }
  await discard(WORK);
  await deviceFiles.sweepScratch();
}
