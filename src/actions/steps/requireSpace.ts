import { deviceFiles } from '@/src/storage/files/deviceFiles';
import { EngineError, formatBytes } from 'audio-engine';

/** Left free, so that the database can still record the result. */
const RESERVE_BYTES = 20e6;

export async function requireSpace(bytes: number): Promise<void> {
  const missing = bytes + RESERVE_BYTES - (await deviceFiles.freeBytes());
  if (missing <= 0) return;
  throw new EngineError('no-space', `There is not enough free space. Free up ${formatBytes(missing)}, then try again.`);
}
