// The browser's private file system, as both the web app and its worker use it.
import { parseAppPath } from './appPath';
import { EngineError, nameTaken, noSpace, readFailure, writeFailure } from '../model/errors';

export const DRAFTS_FOLDER = 'drafts';

/** Every current browser has `move`, but TypeScript's DOM types do not. */
type MovableFile = FileSystemFileHandle & { move(folder: FileSystemDirectoryHandle, name: string): Promise<void> };

export async function locate(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
  const { area, names } = parseAppPath(path);
  const steps = [area, ...names];
  let folder = await navigator.storage.getDirectory();
  for (const name of steps.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create });
  return [folder, steps[steps.length - 1]];
}

function isDomError(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

export async function unlessMissing<Result>(work: () => Promise<Result>): Promise<Result | null> {
  try {
    return await work();
  } catch (error) {
    if (isDomError(error, 'NotFoundError')) return null;
    throw error;
  }
}

export function entryAt(path: string): Promise<FileSystemFileHandle | FileSystemDirectoryHandle | null> {
  return unlessMissing(async () => {
    const [folder, name] = await locate(path);
    return folder.getFileHandle(name).catch((error: unknown) => {
      if (isDomError(error, 'TypeMismatchError')) return folder.getDirectoryHandle(name);
      throw error;
    });
  });
}

export async function reading<Result>(work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw error instanceof EngineError ? error : readFailure(error);
  }
}

export async function writing<Result>(work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof EngineError) throw error;
    throw isDomError(error, 'QuotaExceededError') ? noSpace(error) : writeFailure(error);
  }
}

export function fileHandleAt(path: string): Promise<FileSystemFileHandle> {
  return reading(async () => {
    const [folder, name] = await locate(path);
    return folder.getFileHandle(name);
  });
}

export function fileAt(path: string): Promise<File> {
  return reading(async () => (await fileHandleAt(path)).getFile());
}

export function removeAt(path: string): Promise<void> {
  return writing(async () => {
    await unlessMissing(async () => {
      const [folder, name] = await locate(path);
      await folder.removeEntry(name, { recursive: true });
    });
  });
}

async function draftsFolder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(DRAFTS_FOLDER, { create: true });
}

export async function createDraft(): Promise<FileSystemFileHandle> {
  return (await draftsFolder()).getFileHandle(crypto.randomUUID(), { create: true });
}

export async function removeDraft(name: string): Promise<void> {
  await unlessMissing(async () => (await draftsFolder()).removeEntry(name));
}

/** Refuses to replace an existing file, which `move` by itself would do. */
export async function moveTo(file: FileSystemFileHandle, path: string): Promise<void> {
  if (await entryAt(path)) throw nameTaken();
  await (file as MovableFile).move(...(await locate(path, true)));
}
