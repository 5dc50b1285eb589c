// Makes room on the disk. Previews give theirs up, those of the least recently used project first.
import { store } from '@/src/state/store';
import type { AppPath } from '@/src/storage/files/appFiles';
import { deviceFiles } from '@/src/storage/files/deviceFiles';
import { retire } from '@/src/storage/heldFiles';
import { previewOwner, PREVIEWS } from '@/src/storage/paths';
import { EngineError, formatBytes } from 'audio-engine';

import { projectInMemory } from '../jobs/openProjects';
import { PREVIEW_BUDGET_BYTES } from '../rules/previews';

/** Left free, so that the database can still record the result. */
const RESERVE_BYTES = 20e6;

interface PreviewFile {
  projectId: string;
  path: AppPath;
  bytes: number;
}

const totalBytes = (files: PreviewFile[]): number => files.reduce((sum, { bytes }) => sum + bytes, 0);

async function leastRecentlyUsedFirst(): Promise<PreviewFile[]> {
  const usedAt = new Map(store.getState().library.projects?.map(({ id, usedAt }) => [id, Date.parse(usedAt)]));
  const files = await Promise.all(
    (await deviceFiles.list(PREVIEWS)).map(async (name) => {
      const path = `${PREVIEWS}/${name}`;
      return { projectId: previewOwner(name), path, bytes: await deviceFiles.sizeOf(path) };
    }),
  );
  return files.sort((a, b) => (usedAt.get(a.projectId) ?? 0) - (usedAt.get(b.projectId) ?? 0));
}

async function evict(files: PreviewFile[], wantedBytes: number): Promise<void> {
  let freedBytes = 0;
  for (const { projectId, path, bytes } of files) {
    if (freedBytes >= wantedBytes) return;
    await (await projectInMemory(projectId))?.forgetPreview(path);
    await retire(path);
    freedBytes += bytes;
  }
}

async function missingFor(bytes: number): Promise<number> {
  return bytes + RESERVE_BYTES - (await deviceFiles.freeBytes());
}

/** For a file that the user asked for. No preview goes unless that makes it fit. */
export async function requireSpace(bytes: number): Promise<void> {
  const missing = await missingFor(bytes);
  if (missing <= 0) return;
  const previews = await leastRecentlyUsedFirst();
  const short = missing - totalBytes(previews);
  if (short <= 0) return evict(previews, missing);
  throw new EngineError('no-space', `There is not enough free space. Free up ${formatBytes(short)}, then try again.`);
}

/**
 * For a preview of `bytes`, with which its project will hold `heldBytes`. Only other projects' previews go, to keep to
 * the disk and the budget. False if the disk still has no room for it.
 */
export async function makeRoomForPreview(projectId: string, bytes: number, heldBytes: number): Promise<boolean> {
  const missing = await missingFor(bytes);
  const others = (await leastRecentlyUsedFirst()).filter((file) => file.projectId !== projectId);
  if (missing > totalBytes(others)) return false;
  await evict(others, Math.max(missing, totalBytes(others) + heldBytes - PREVIEW_BUDGET_BYTES));
  return true;
}
