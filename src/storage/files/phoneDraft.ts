import { Mutex } from 'async-mutex';
import { File, type FileHandle } from 'expo-file-system';
import { writeAsStringAsync } from 'expo-file-system/legacy';

import type { AppPath } from './appFiles';
import { deleteFile, moveTo, newDraftUri } from './phoneWrites';

/** A file that is being written in base64 chunks, and has no name until `commit`. */
export class PhoneDraft {
  readonly uri: string;
  private readonly handle: FileHandle;
  private readonly scratch: File;
  private readonly turns = new Mutex();
  private isOpen = true;

  constructor(private readonly path: AppPath) {
    this.uri = newDraftUri(path);
    this.scratch = new File(`${this.uri}.chunk`);
    const file = new File(this.uri);
    file.create();
    this.handle = file.open();
  }

  /** No native call appends base64, so a chunk goes through a scratch file and comes back as bytes. */
  write(offset: number, base64: string): Promise<void> {
    return this.turns.runExclusive(async () => {
      await writeAsStringAsync(this.scratch.uri, base64, { encoding: 'base64' });
      const bytes = await this.scratch.bytes();
      this.handle.offset = offset;
      this.handle.writeBytes(bytes);
      // Android ignores a short write, which is how a disk that fills up first shows.
      if (this.handle.offset !== offset + bytes.length) throw new Error('The write was cut short.');
    });
  }

  commit(): Promise<void> {
    return this.finish(() => moveTo(this.uri, this.path));
  }

  discard(): Promise<void> {
    return this.finish(() => {});
  }

  private finish(keep: () => void): Promise<void> {
    return this.turns.runExclusive(() => {
      try {
        if (this.isOpen) this.handle.close();
        keep();
      } finally {
        this.isOpen = false;
        deleteFile(this.scratch.uri);
        deleteFile(this.uri);
      }
    });
  }
}
