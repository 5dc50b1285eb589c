// Files for the phone's engine page. Base64 is made and undone natively: Hermes never loops over the bytes.
import { File } from 'expo-file-system';
import { getInfoAsync, readAsStringAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { readFailure, writeFailure } from 'audio-engine';
import { Chunk, type PhoneStore } from 'audio-engine/worker/protocol';

import type { AppPath } from './appFiles';
import { deviceFiles } from './deviceFiles';
import { PhoneDraft } from './phoneDraft';
import { uriOf } from './phonePaths';
import { deleteFile, newDraftUri, reading, writing } from './phoneWrites';

/** Android takes the position of a ranged read as a 32-bit integer. */
const MAX_READ_POSITION = 2 ** 31 - 1;

/** Whether the page reads files from the disk, and not through the app. */
export const PAGE_READS_FILES = Platform.OS === 'android';

/** The files that one life of the page works on. */
export interface PageStore extends PhoneStore<string> {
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

function readRange(path: AppPath, position: number, length: number): Promise<Chunk<string>> {
  return reading(async () => {
    const uri = uriOf(path);
    if (position > MAX_READ_POSITION) return new Chunk(await readFarRange(uri, position, length));
    return new Chunk(await readAsStringAsync(uri, { encoding: 'base64', position, length }));
  });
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
    urlOf: async (path) => (PAGE_READS_FILES ? uriOf(path) : null),
    // `File.md5` would block JavaScript.
    md5Of: (path) =>
      reading(async () => {
        const info = await getInfoAsync(uriOf(path), { md5: true });
        return (info.exists && info.md5) || null;
      }),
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
