// Files for the phone's engine page. Base64 is made and undone natively: Hermes never loops over the bytes.
import { readFailure } from 'audio-engine';
import { Chunk, type ChunkStore } from 'audio-engine/worker/protocol';
import { File, type FileHandle } from 'expo-file-system';
import { readAsStringAsync, writeAsStringAsync } from 'expo-file-system/legacy';

import type { AppPath } from './appFiles';
import { deviceFiles } from './deviceFiles';
import { uriOf } from './phonePaths';
import { deleteFile, moveTo, newDraftUri, writing } from './phoneWrites';

/** Android takes the position of a ranged read as a 32-bit integer. */
const MAX_READ_POSITION = 2 ** 31 - 1;

/** The files that one life of the page works on. */
export interface PageStore extends ChunkStore<string> {
  /** Drops every draft, and refuses new ones. */
  abandon(): Promise<void>;
}

async function withScratchFile<Result>(work: (uri: string) => Promise<Result>): Promise<Result> {
  const uri = newDraftUri('cache');
  try {
    return await work(uri);
  } finally {
    deleteFile(uri);
  }
}

/** Only a long export at a high rate reaches this far. */
function readFarRange(uri: string, offset: number, length: number): Promise<string> {
  return withScratchFile((scratchUri) => {
    const handle = new File(uri).open();
    const scratch = new File(scratchUri);
    try {
      handle.offset = offset;
      scratch.write(handle.readBytes(length));
    } finally {
      handle.close();
    }
    return scratch.base64();
  });
}

async function readRange(path: AppPath, position: number, length: number): Promise<Chunk<string>> {
  try {
    const uri = uriOf(path);
    if (position > MAX_READ_POSITION) return new Chunk(await readFarRange(uri, position, length));
    return new Chunk(await readAsStringAsync(uri, { encoding: 'base64', position, length }));
  } catch (error) {
    throw readFailure(error);
  }
}

/** No call appends base64, so it goes through a scratch file and comes back as bytes. */
function decodeNatively(base64: string): Promise<Uint8Array> {
  return withScratchFile(async (uri) => {
    await writeAsStringAsync(uri, base64, { encoding: 'base64' });
    return new File(uri).bytes();
  });
}

export function createPageStore(): PageStore {
  const drafts = new Map<string, { path: AppPath; handle: FileHandle }>();
  let isAbandoned = false;

  function openDraft(uri: string): { path: AppPath; handle: FileHandle } {
    const draft = drafts.get(uri);
    if (!draft) throw new Error('The draft is closed.');
    return draft;
  }

  function discard(uri: string): void {
    const draft = drafts.get(uri);
    if (!draft) return;
    drafts.delete(uri);
    draft.handle.close();
    deleteFile(uri);
  }

  return {
    async sizeOf(path) {
      const file = new File(uriOf(path));
      if (!file.exists) throw readFailure();
      return file.size;
    },
    read: readRange,
    begin: (path) =>
      writing(() => {
        if (isAbandoned) throw new Error('The page is gone.');
        const uri = newDraftUri(path);
        const file = new File(uri);
        file.create();
        drafts.set(uri, { path, handle: file.open() });
        return uri;
      }),
    write: (uri, offset, { body }) =>
      writing(async () => {
        const bytes = await decodeNatively(body);
        const { handle } = openDraft(uri);
        handle.offset = offset;
        handle.writeBytes(bytes);
        // Android ignores a short write, which is how a disk that fills up first shows.
        if (handle.offset !== offset + bytes.length) throw new Error('The write was cut short.');
      }),
    commit: (uri) =>
      writing(() => {
        const { path, handle } = openDraft(uri);
        drafts.delete(uri);
        try {
          handle.close();
          moveTo(uri, path);
        } finally {
          deleteFile(uri);
        }
      }),
    discard: (uri) => writing(() => discard(uri)),
    remove: (path) => deviceFiles.remove(path),
    abandon: () =>
      writing(() => {
        isAbandoned = true;
        [...drafts.keys()].forEach(discard);
      }),
  };
}
