import { deviceFiles } from '@/src/storage/files/deviceFiles';

import { importFile } from './importing';

/** Imports a file that another app handed over, and resolves with the new project's id. */
export async function openWith(uri: string): Promise<string> {
  return importFile(await deviceFiles.describe(uri));
}
