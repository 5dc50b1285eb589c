import { createDraft, fileAt, moveTo, reading, removeAt, removeDraft, writing } from './opfs';
import { Chunk, type ChunkStore } from './protocol';
import { noSpace, writeFailure } from '../model/errors';

/** Only workers have these, so TypeScript's DOM types lack them. */
interface SyncAccess {
  write(bytes: Uint8Array, options: { at: number }): number;
  flush(): void;
  close(): void;
}
type WorkerFile = FileSystemFileHandle & { createSyncAccessHandle(): Promise<SyncAccess> };

interface Draft {
  path: string;
  file: FileSystemFileHandle;
  access: SyncAccess;
}

const FILES_KEPT = 4;

/** The web worker's files. */
export function opfsStore(): ChunkStore<Uint8Array> {
  const drafts = new Map<string, Draft>();

  /** Finding a file takes several round trips to the browser, so it is done when it is opened, not for each chunk. */
  const opened = new Map<string, File>();

  async function open(path: string): Promise<File> {
    const file = await fileAt(path);
    opened.delete(path);
    opened.set(path, file);
    const [oldest] = opened.keys();
    if (opened.size > FILES_KEPT) opened.delete(oldest);
    return file;
  }

  function openDraft(id: string): Draft {
    const draft = drafts.get(id);
    if (!draft) throw writeFailure();
    return draft;
  }

  return {
    sizeOf: async (path) => (await open(path)).size,
    // Through a File, which takes no lock: the player may have this file open, and the user may delete it.
    read: (path, offset, length) =>
      reading(async () => {
        const range = (opened.get(path) ?? (await open(path))).slice(offset, offset + length);
        return new Chunk(new Uint8Array(await range.arrayBuffer()));
      }),
    begin: (path) =>
      writing(async () => {
        const file = (await createDraft()) as WorkerFile;
        drafts.set(file.name, { path, file, access: await file.createSyncAccessHandle() });
        return file.name;
      }),
    write: (id, at, { body }) =>
      writing(async () => {
        if (openDraft(id).access.write(body, { at }) !== body.length) throw noSpace();
      }),
    commit: (id) =>
      writing(async () => {
        const { path, file, access } = openDraft(id);
        access.flush();
        access.close();
        await moveTo(file, path);
        drafts.delete(id);
      }),
    discard: (id) =>
      writing(async () => {
        drafts.get(id)?.access.close();
        drafts.delete(id);
        await removeDraft(id);
      }),
    remove: removeAt,
  };
}
