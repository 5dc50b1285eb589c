import { createDraft, fileAt, fileHandleAt, moveTo, reading, removeAt, removeDraft, writing } from './opfs';
import { noSpace } from '../model/errors';
import type { ByteSink, ByteSource, FilePorts } from '../ports';

/** Only workers have these, so TypeScript's DOM types lack them. */
interface SyncAccess {
  getSize(): number;
  read(bytes: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  flush(): void;
  close(): void;
}
type WorkerFile = FileSystemFileHandle & { createSyncAccessHandle(): Promise<SyncAccess> };

/** Through a File, which takes no lock: the player may have this file open, and the user may delete it. */
async function openSource(path: string): Promise<ByteSource> {
  const file = await fileAt(path);
  return {
    size: file.size,
    read: (offset, length) =>
      reading(async () => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer())),
    close: async () => {},
  };
}

/** Three times as fast. */
async function openLocked(path: string): Promise<ByteSource> {
  const access = await ((await fileHandleAt(path)) as WorkerFile).createSyncAccessHandle();
  return {
    size: access.getSize(),
    read: (at, length, bytes = new Uint8Array(length)) =>
      reading(async () => bytes.subarray(0, access.read(bytes.subarray(0, length), { at }))),
    close: async () => access.close(),
  };
}

async function createSink(path: string): Promise<ByteSink> {
  const draft = (await createDraft()) as WorkerFile;
  const { name } = draft;
  const access = await draft.createSyncAccessHandle();
  const discard = (): Promise<void> =>
    writing(() => {
      access.close();
      return removeDraft(name);
    });
  let size = 0;
  return {
    write: (bytes, at = size) =>
      writing(async () => {
        if (access.write(bytes, { at }) !== bytes.length) throw noSpace();
        size = Math.max(size, at + bytes.length);
      }),
    commit: () =>
      writing(() => {
        access.flush();
        access.close();
        return moveTo(draft, path);
      }).catch((error: unknown) => discard().then(() => Promise.reject(error))),
    discard,
  };
}

/** The web worker's files. */
export const opfsFiles: FilePorts = {
  open: (path, isAlone) => (isAlone ? reading(() => openLocked(path)) : openSource(path)),
  create: (path) => writing(() => createSink(path)),
  remove: removeAt,
};
