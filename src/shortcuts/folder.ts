import type { AppPath, IncomingFile } from '@/src/storage/files/appFiles';

/** The one place that a link may read and write. */
export interface ShortcutFolder {
  /** Results larger than this cannot be put there. */
  maxBytes: number;
  /** The names at its top level. */
  list(): Promise<string[]>;
  /** `null` where that name is not a file. It is only ever read. */
  find(name: string): Promise<IncomingFile | null>;
  /** Never replaces a file. Resolves with the name that the new one got. */
  put(path: AppPath, name: string, mimeType: string): Promise<string>;
}

export interface ShortcutFolderAccess {
  /** `null` until the user has chosen a folder, and once that has gone. */
  open(): Promise<ShortcutFolder | null>;
  /** Where the user finds it, in words. */
  describe(): Promise<string | null>;
  /** The system's folder picker, where the user has to grant one. */
  choose: (() => Promise<void>) | null;
}
