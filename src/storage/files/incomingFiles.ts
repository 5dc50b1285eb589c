// Files that reach a phone app from outside: through the picker, or handed over by another app.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync, getInfoAsync } from 'expo-file-system/legacy';

import { EngineError, noSpace } from 'audio-engine';

import type { AppPath, IncomingFile } from './appFiles';
import { childUri, PRIVATE_FOLDER } from './phonePaths';
import { deleteFile, isDiskFull, moveTo, newDraftUri, writing } from './phoneWrites';

/** Some of Android's file providers do not count Ogg as audio. */
const AUDIO_TYPES = ['audio/*', 'application/ogg'];
/** A copy younger than this may be the one that the app was started to open. */
const STALE_MS = 60 * 60 * 1000;

function unreadable(cause?: unknown): EngineError {
  const advice = 'If it is in the cloud, download it first. Then choose it with Import.';
  return new EngineError('read-failed', `The file could not be read. ${advice}`, { cause });
}

/** iOS spells one folder both with and without `/private`. */
function plainPath(uri: string): string {
  return decodeURIComponent(uri).replace(/^file:\/\/(\/private)?/, '');
}

/** Where iOS puts its copy of a file that another app hands over. */
function inboxUri(): string {
  return childUri(Paths.document.uri, 'Inbox');
}

export async function pickAudio(): Promise<IncomingFile | null> {
  // The picker's own copy would be made before the size can be checked. iOS hands over a copy regardless.
  const { assets } = await getDocumentAsync({ type: AUDIO_TYPES, copyToCacheDirectory: false }).catch(
    (error: unknown) => Promise.reject(unreadable(error)),
  );
  if (!assets) return null;
  const [{ uri, name, size }] = assets;
  return { uri, name, size: size ?? null, disposable: process.env.EXPO_OS === 'ios' };
}

export async function describe(uri: string): Promise<IncomingFile> {
  try {
    const path = plainPath(uri);
    // By name and not by prefix, since links and content providers give app storage many addresses.
    const isPrivate = path.toLowerCase().includes(PRIVATE_FOLDER) || path.split('/').includes('..');
    if (!/^(file|content):\/\//.test(uri) || isPrivate) throw new Error('Not a file of another app.');
    const info = await getInfoAsync(uri);
    if (!info.exists || info.isDirectory) throw new Error('No such file.');
    const isContent = uri.startsWith('content:');
    return {
      uri,
      name: path.split(isContent ? /[/:]/ : '/').pop() ?? '',
      // A provider that streams its file reports 0.
      size: isContent && info.size === 0 ? null : info.size,
      disposable: path.startsWith(`${plainPath(inboxUri())}/`),
    };
  } catch (error) {
    throw unreadable(error);
  }
}

export function adopt({ uri, disposable }: IncomingFile, path: AppPath): Promise<void> {
  return writing(async () => {
    if (disposable) return moveTo(uri, path);
    const draft = newDraftUri(path);
    try {
      // `File.copy` would block the JavaScript thread, and throws on a content URI.
      await copyAsync({ from: uri, to: draft }).catch((error: unknown) =>
        Promise.reject(isDiskFull() ? noSpace(error) : unreadable(error)),
      );
      moveTo(draft, path);
    } finally {
      deleteFile(draft);
    }
  });
}

export function decline({ uri, disposable }: IncomingFile): Promise<void> {
  return writing(() => (disposable ? deleteFile(uri) : undefined));
}

/** Removes the copies that iOS made for an import that never finished. The system clears the picker's itself. */
export function sweepInbox(): void {
  const inbox = new Directory(inboxUri());
  // The folder's time is that of the last arrival. A copy's own can be as old as the original.
  if (!inbox.exists || Date.now() - (inbox.info().modificationTime ?? Infinity) < STALE_MS) return;
  for (const entry of inbox.list()) if (entry instanceof File) entry.delete();
}
