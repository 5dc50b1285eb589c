// Where app paths lie on a phone. Nothing here is stored, because the iOS container moves on update.
import { Paths } from 'expo-file-system';

import { parseAppPath, type StorageArea } from 'audio-engine/worker/appPath';

import type { AppPath } from './appFiles';

/** The Files app shows all of Documents except its dot-folders. */
export const PRIVATE_FOLDER = '.audio-cleanup';

/** `Paths.join` leaves `[`, `]`, `|` and `^` as they are, and Android's `URI.create` throws on them. */
export function childUri(folderUri: string, ...names: string[]): string {
  return [folderUri.replace(/\/$/, ''), ...names.map(encodeURIComponent)].join('/');
}

const roots: Partial<Record<StorageArea, string>> = {};

export function privateUri(area: StorageArea, ...names: string[]): string {
  // Kept, because `Paths` parses a URL in JavaScript each time, and this runs for every chunk of a file.
  const root = (roots[area] ??= (area === 'data' ? Paths.document : Paths.cache).uri);
  return childUri(root, PRIVATE_FOLDER, ...names);
}

export function uriOf(path: AppPath): string {
  const { area, names } = parseAppPath(path);
  return privateUri(area, area, ...names);
}

/** Each area has its own, so that giving a draft its name is a rename and never a copy. */
export function draftsUri(area: StorageArea): string {
  return privateUri(area, 'drafts');
}
