// Files for the phone's engine page. Base64 is made and undone natively: Hermes never loops over the bytes.
import { File } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';

import { readFailure, writeFailure } from 'audio-engine';
import { Chunk, type ChunkStore } from 'audio-engine/worker/protocol';

import type { AppPath } from './appFiles';
import { deviceFiles } from './deviceFiles';
import { PhoneDraft } from './phoneDraft';
import { uriOf } from './phonePaths';
import { deleteFile, newDraftUri, writing } from './phoneWrites';

/** Android takes the position of a ranged read as a 32-bit integer. */
const MAX_READ_POSITION = 2 ** 31 - 1;

/** The files that one life of the page works on. */
export interface PageStore extends ChunkStore<string> {
  /** Drops every draft, and refuses new ones. */
  abandon(): Promise<void>;
}

/** Only a long export at a high rate reaches this far. */
async function readFarRange(uri: string, offset: number, length: number): Promise<string> {
  const scratch = new File(newDraftUri('cache'));
  const handle = new File(uri).open();
  try {
    handle.offset = offset;
    scratch.write(handle.readBytes(length));
    return await scratch.base64();
  } finally {
    handle.close();
    deleteFile(scratch.uri);
  }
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

export function createPageStore(): PageStore {
  const drafts = new Map<string, PhoneDraft>();
  let isAbandoned = false;

  function openDraft(id: string): PhoneDraft {
    const draft = drafts.get(id);
    if (!draft) throw writeFailure();
    return draft;
  }

  async function discard(id: string): Promise<void> {
    const draft = drafts.get(id);
    drafts.delete(id);
    await draft?.discard();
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
        if (isAbandoned) throw writeFailure();
        const draft = new PhoneDraft(path);
        drafts.set(draft.uri, draft);
        return draft.uri;
      }),
    write: (id, offset, { body }) => writing(() => openDraft(id).write(offset, body)),
    commit: (id) =>
      writing(async () => {
        await openDraft(id).commit();
        drafts.delete(id);
      }),
    discard: (id) => writing(() => discard(id)),
    remove: (path) => deviceFiles.remove(path),
    async abandon() {
      isAbandoned = true;
      // What cannot be removed now is swept at the next start.
      await Promise.allSettled([...drafts.keys()].map(discard));
    },
  };
}
