// How a file comes to exist on a phone: written as a draft, then renamed, so that it is whole or absent.
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { EngineError, nameTaken, noSpace, readFailure, writeFailure } from 'audio-engine';
import { parseAppPath } from 'audio-engine/worker/appPath';

import type { AppPath } from './appFiles';
import { childUri, draftsUri, uriOf } from './phonePaths';

/** Native errors carry no reliable code for a full disk, so a failed write with less than this free counts as one. */
const NEARLY_FULL_BYTES = 16 * 1024 ** 2;

export function isDiskFull(): boolean {
  return Paths.availableDiskSpace < NEARLY_FULL_BYTES;
}

export async function reading<Result>(work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw readFailure(error);
  }
}

export async function writing<Result>(work: () => Promise<Result> | Result): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof EngineError) throw error;
    throw isDiskFull() ? noSpace(error) : writeFailure(error);
  }
}

function ensureFolder(uri: string): void {
  new Directory(uri).create({ intermediates: true, idempotent: true });
}

/** A free name for a file that will become `path`. */
export function newDraftUri(path: AppPath): string {
  const folder = draftsUri(parseAppPath(path).area);
  ensureFolder(folder);
  return childUri(folder, randomUUID());
}

export function moveTo(uri: string, path: AppPath): void {
  const target = uriOf(path);
  if (new File(target).exists) throw nameTaken();
  ensureFolder(target.slice(0, target.lastIndexOf('/')));
  new File(uri).move(new File(target));
}

/** The legacy `deleteAsync` asks for the right to write `file/..`, which iOS denies for the picker's copies. */
export function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
