import { File, Paths } from 'expo-file-system';
import { deleteAsync, getFreeDiskStorageAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';

import { EngineError, readFailure } from 'audio-engine';

import type { AppFiles, AppPath } from './appFiles';
import { adopt, decline, describe, pickAudio, sweepInbox } from './incomingFiles';
import { draftsUri, privateUri, uriOf } from './phonePaths';
import { moveTo, reading, writing } from './phoneWrites';

/** A share sheet that cannot open says so well within this time. */
const SHEET_OPENS_MS = 1500;

export const databaseDirectory: string | undefined = privateUri('data', 'database');

function existingUri(path: AppPath): string {
  const uri = uriOf(path);
  if (!new File(uri).exists) throw readFailure();
  return uri;
}

async function share(path: AppPath, mimeType: string): Promise<void> {
  const closed = shareAsync(existingUri(path), { mimeType }).catch((cause: unknown) => {
    throw new EngineError('write-failed', 'The file could not be shared. It is still in the app.', { cause });
  });
  // On iOS the call never settles when the user picks a destination and then backs out of it.
  await Promise.race([closed, new Promise((opened) => setTimeout(opened, SHEET_OPENS_MS))]);
}

export const deviceFiles: AppFiles = {
  pickAudio,
  describe,
  adopt,
  decline,
  move: (from, to) => writing(() => moveTo(existingUri(from), to)),
  exists: (path) => reading(async () => Paths.info(uriOf(path)).exists),
  list: (folder) =>
    reading(async () => (Paths.info(uriOf(folder)).isDirectory ? readDirectoryAsync(uriOf(folder)) : [])),
  sizeOf: (path) =>
    reading(async () => {
      const info = await getInfoAsync(uriOf(path));
      return info.exists ? info.size : 0;
    }),
  remove: (path) => writing(() => deleteAsync(uriOf(path), { idempotent: true })),
  sweepScratch: () =>
    writing(async () => {
      for (const area of ['data', 'cache'] as const) await deleteAsync(draftsUri(area), { idempotent: true });
      sweepInbox();
    }),
  // Unlike `Paths.availableDiskSpace`, on iOS this counts the space that the system would free for us.
  freeBytes: () => reading(getFreeDiskStorageAsync),
  playable: async (path) => ({ uri: existingUri(path), release: () => {} }),
  share,
};
