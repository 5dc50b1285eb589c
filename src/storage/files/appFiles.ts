/**
 * App paths are relative, because the iOS container moves on update. One under `data/` is kept; one under
 * `cache/` may be purged by the system. The engine's hosts resolve the same paths.
 */
export type AppPath = string;

/** A file outside app storage: from the picker, "Open with" or the shortcut folder. */
export interface IncomingFile {
  uri: string;
  name: string;
  /** `null` where the provider does not say. */
  size: number | null;
  /** A copy that the system made for us, to be moved in or deleted. Any other file is only read. */
  disposable: boolean;
}

export interface Playable {
  uri: string;
  release(): void;
}

/** Failures are EngineErrors: `read-failed`, `write-failed` or `no-space`. Writes make their parent folders. */
export interface AppFiles {
  /** The system picker, limited to audio. `null` when it is cancelled. */
  pickAudio(): Promise<IncomingFile | null>;
  /** Names and sizes a `file://` or `content://` URI that another app handed over. Refuses app storage. */
  describe(uri: string): Promise<IncomingFile>;
  adopt(incoming: IncomingFile, path: AppPath): Promise<void>;
  /** Deletes a disposable file that was not adopted. */
  decline(incoming: IncomingFile): Promise<void>;
  /** Refuses to replace an existing file. */
  move(from: AppPath, to: AppPath): Promise<void>;
  exists(path: AppPath): Promise<boolean>;
  /** The names in a folder; none for a missing one. */
  list(folder: AppPath): Promise<string[]>;
  /** Bytes in a file, or in all that a folder holds; 0 for a missing one. */
  sizeOf(path: AppPath): Promise<number>;
  /** A file or a whole folder. A missing one is already removed. */
  remove(path: AppPath): Promise<void>;
  /** Removes what unfinished writes and picks left behind. Call it only while no job runs. */
  sweepScratch(): Promise<void>;
  freeBytes(): Promise<number>;
  playable(path: AppPath): Promise<Playable>;
  /** The share sheet, or a download on the web. Resolving does not mean that the file was saved. */
  share(path: AppPath, mimeType: string): Promise<void>;
}
