import type { AppFiles } from '@/src/storage/files/appFiles';
import { nameTaken, readFailure } from 'audio-engine';

import { device, incomingFile } from './device';

const gate = device.gate();

const within = (path: string) =>
  [...device.files.keys()].filter((file) => file === path || file.startsWith(`${path}/`));

function sizeOfFile(path: string) {
  const size = device.files.get(path);
  if (size === undefined) throw readFailure();
  return size;
}

export async function createFile(path: string, size: number) {
  await gate(`create ${path}`);
  if (device.files.has(path)) throw nameTaken();
  device.files.set(path, size);
}

export const copyFile = async (from: string, to: string) => createFile(to, sizeOfFile(from));

export const databaseDirectory = undefined;

export const deviceFiles: AppFiles = {
  pickAudio: async () => device.picked,
  describe: async (uri) => ({ ...incomingFile(decodeURIComponent(uri.split('/').pop()!)), uri }),
  adopt: ({ size }, path) => createFile(path, size ?? 1),
  decline: async ({ uri }) => void device.declined.push(uri),
  async move(from, to) {
    await copyFile(from, to);
    device.files.delete(from);
  },
  exists: async (path) => within(path).length > 0,
  list: async (folder) => [...new Set(within(folder).map((file) => file.slice(folder.length + 1).split('/')[0]))],
  sizeOf: async (path) => within(path).reduce((sum, file) => sum + sizeOfFile(file), 0),
  async remove(path) {
    await gate(`remove ${path}`);
    for (const file of within(path)) device.files.delete(file);
  },
  sweepScratch: async () => {},
  freeBytes: async () => device.freeBytes,
  async playable(path) {
    sizeOfFile(path);
    return { uri: `file:///app/${path}`, release: () => {} };
  },
  async share(path) {
    await gate(`share ${path}`);
    sizeOfFile(path);
    device.shared.push(path);
  },
};
