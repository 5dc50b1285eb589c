import { appEngine } from '@/src/audio/engine/appEngine';
import type { AppPath, IncomingFile } from '@/src/storage/files/appFiles';
import { deviceFiles } from '@/src/storage/files/deviceFiles';
import { discard } from '@/src/storage/strayFiles';
import { EngineError, MAX_SOURCE_BYTES, type SourceInfo } from 'audio-engine';

import { requireSpace } from './requireSpace';

export interface Intake {
  sourceUri: AppPath;
  source: SourceInfo;
}

/** Has `place` write a file, identifies it, and gives it the extension that system players go by. */
export async function identify(stem: AppPath, place: (path: AppPath) => Promise<void>): Promise<Intake> {
  try {
    await place(stem);
    const source = await appEngine.probe(stem, {});
    const sourceUri = `${stem}.${source.format}`;
    await deviceFiles.move(stem, sourceUri);
    return { sourceUri, source };
  } catch (error) {
    await discard(stem);
    throw error;
  }
}

/** Brings a file into app storage, or refuses it by name and leaves nothing behind. */
export async function takeIn(incoming: IncomingFile, stem: AppPath): Promise<Intake> {
  const size = incoming.size ?? 0;
  try {
    if (size > MAX_SOURCE_BYTES) {
      throw new EngineError('too-large', 'This file is larger than 2 GB, which is the most that the app can take.');
    }
    // A disposable copy is on the disk already, and is only moved.
    await requireSpace(incoming.disposable ? 0 : size);
    return await identify(stem, (path) => deviceFiles.adopt(incoming, path));
  } catch (error) {
    await deviceFiles.decline(incoming).catch(() => {});
    throw error;
  }
}
