import { getDocumentAsync } from 'expo-document-picker';

import { EngineError } from 'audio-engine';
import {
  createDraft,
  DRAFTS_FOLDER,
  entryAt,
  fileAt,
  fileHandleAt,
  moveTo,
  reading,
  removeAt,
  removeDraft,
  unlessMissing,
  writing,
} from 'audio-engine/worker/opfs';

import type { AppFiles, AppPath, IncomingFile } from './appFiles';

/** Browsers know some audio files only by their extension. */
const AUDIO_TYPES = ['audio/*', '.wav', '.aif', '.aiff', '.aifc', '.flac', '.mp3', '.m4a', '.aac', '.opus', '.ogg'];
/** Long enough for the browser to have started a download. */
const DOWNLOAD_MS = 60_000;

type Entry = FileSystemFileHandle | FileSystemDirectoryHandle;

export const databaseDirectory: string | undefined = undefined;

/** Picked files by their URI, until they are adopted or declined. */
const picked = new Map<string, File>();

async function entriesOf(entry: Entry | null): Promise<Entry[]> {
  if (entry?.kind !== 'directory') return [];
  const entries: Entry[] = [];
  for await (const child of (entry as unknown as { values(): AsyncIterable<Entry> }).values()) entries.push(child);
  return entries;
}

/** What is deleted while it is being counted counts as nothing. */
async function bytesIn(entry: Entry | null): Promise<number> {
  const bytes = await unlessMissing(async () => {
    if (entry?.kind === 'file') return (await entry.getFile()).size;
    const sizes = await Promise.all((await entriesOf(entry)).map(bytesIn));
    return sizes.reduce((total, size) => total + size, 0);
  });
  return bytes ?? 0;
}

async function pickAudio(): Promise<IncomingFile | null> {
  const { assets } = await getDocumentAsync({ type: AUDIO_TYPES, base64: false });
  const asset = assets?.[0];
  if (!asset?.file) return null;
  picked.set(asset.uri, asset.file);
  return { uri: asset.uri, name: asset.name, size: asset.file.size, disposable: true };
}

async function decline({ uri }: IncomingFile): Promise<void> {
  if (picked.delete(uri)) URL.revokeObjectURL(uri);
}

async function adopt(incoming: IncomingFile, path: AppPath): Promise<void> {
  const source = await reading(async () => {
    const file = picked.get(incoming.uri) ?? (await (await fetch(incoming.uri)).blob());
    // A file that has gone since it was picked fails here, as a read, and not below as a write.
    await file.slice(0, 1).arrayBuffer();
    return file;
  });
  await writing(async () => {
    const draft = await createDraft();
    const { name } = draft;
    try {
      const stream = await draft.createWritable();
      await stream.write(source);
      await stream.close();
      await moveTo(draft, path);
    } catch (error) {
      // What cannot be removed now is swept at the next start.
      await removeDraft(name).catch(() => {});
      throw error;
    }
  });
  await decline(incoming);
  // Without this, a browser that is short of space may clear the user's projects.
  void navigator.storage.persist();
}

export function download(file: File, mimeType: string): void {
  const href = URL.createObjectURL(new Blob([file], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
}

export const deviceFiles: AppFiles = {
  pickAudio,
  describe: () => Promise.reject(new EngineError('read-failed', 'In a browser, choose the file with Import.')),
  adopt,
  decline,
  move: (from, to) => writing(async () => moveTo(await fileHandleAt(from), to)),
  exists: (path) => reading(async () => (await entryAt(path)) !== null),
  list: (folder) => reading(async () => (await entriesOf(await entryAt(folder))).map(({ name }) => name)),
  sizeOf: (path) => reading(async () => bytesIn(await entryAt(path))),
  remove: removeAt,
  sweepScratch: () =>
    writing(async () => {
      const root = await navigator.storage.getDirectory();
      await unlessMissing(() => root.removeEntry(DRAFTS_FOLDER, { recursive: true }));
    }),
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  async playable(path) {
    const uri = URL.createObjectURL(await fileAt(path));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  share: async (path, mimeType) => download(await fileAt(path), mimeType),
};
