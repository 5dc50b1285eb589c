import { EngineError } from '../model/errors';
import type { ByteSink, ByteSource, FilePorts } from '../ports';

/** File ports over a Map, for tests. */
export class MemoryFiles implements FilePorts {
  readonly contents = new Map<string, Uint8Array>();

  async open(path: string): Promise<ByteSource> {
    const bytes = this.contents.get(path);
    if (!bytes) throw new EngineError('read-failed', 'The file could not be read.');
    return {
      size: bytes.length,
      read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
      close: async () => {},
    };
  }

  async create(path: string): Promise<ByteSink> {
    const writes: { at: number; bytes: Uint8Array }[] = [];
    let size = 0;
    return {
      write: async (bytes, at = size) => {
        writes.push({ at, bytes: new Uint8Array(bytes) });
        size = Math.max(size, at + bytes.length);
      },
      commit: async () => {
        if (this.contents.has(path)) throw new EngineError('write-failed', 'A file of that name exists already.');
        const whole = new Uint8Array(size);
        for (const { at, bytes } of writes) whole.set(bytes, at);
        this.contents.set(path, whole);
      },
      discard: async () => {},
    };
  }

  async remove(path: string): Promise<void> {
    this.contents.delete(path);
  }
}
