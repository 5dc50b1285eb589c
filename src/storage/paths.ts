// The one file that knows where the app keeps audio. Every name is used once, so a path's content never changes.
import { getRandomBytes } from 'expo-crypto';
import { v4 as uuid } from 'uuid';

import type { AppPath } from './files/appFiles';

const SOURCES: AppPath = 'data/sources';
const EXPORTS: AppPath = 'data/exports';
/** What the player plays. The system may purge it, and it is made again from the source. */
export const PREVIEWS: AppPath = 'cache/previews';
/** For work that belongs to no project. */
export const WORK: AppPath = 'cache/work';

export const PROJECT_FOLDERS = [SOURCES, EXPORTS, PREVIEWS];

/** Hermes has no global `crypto` for uuid to draw on. */
export function newId(): string {
  return uuid({ random: getRandomBytes(16) });
}

/** A source's path, short of the extension that its bytes turn out to call for. */
export function sourceStem(projectId: string): AppPath {
  return `${SOURCES}/${projectId}`;
}

/** Each export has a folder of its own, so the file can carry the user's name into the share sheet. */
export function exportFolder(exportId: string): AppPath {
  return `${EXPORTS}/${exportId}`;
}

export function newPreviewPath(projectId: string): AppPath {
  return `${PREVIEWS}/${projectId}_${newId()}.wav`;
}

/** The id of the project that a file in PREVIEWS was made for. */
export function previewOwner(fileName: string): string {
  return fileName.split('_')[0];
}

export function newWorkFolder(): AppPath {
  return `${WORK}/${newId()}`;
}
