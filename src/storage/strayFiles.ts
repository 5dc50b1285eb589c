import { read } from './database';
import type { AppPath } from './files/appFiles';
import { deviceFiles } from './files/deviceFiles';
import { PROJECT_FOLDERS, WORK } from './paths';
import { ownedPaths } from './readProjects';

/** Removes what no record owns. It never fails: what it cannot remove, the next start's sweep does. */
export async function discard(path: AppPath): Promise<void> {
  await deviceFiles.remove(path).catch(() => {});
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
