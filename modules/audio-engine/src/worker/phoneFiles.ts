// The worker's files on a phone, where the bridge to the app is the slowest part of a job.
import { createMD5 } from 'hash-wasm';

import { CHUNK_BYTES, chunkedFiles } from './chunkedFiles';
import type { PageServices } from './pageServices';
import { Chunk, type PhoneStore } from './protocol';
import { joinBytes } from '../formats/bytes';
import type { ByteSink, ByteSource, FilePorts } from '../ports';

/** Six minutes of 24-bit stereo at 44.1 kHz. iOS also holds the whole file in memory to take its checksum. */
const MOST_COPIED_BYTES = 96 * 2 ** 20;

/** What was written to a file, in memory. */
class FileCopy implements ByteSource {
  size = 0;
  private readonly chunks: Uint8Array[] = [];

  write(bytes: Uint8Array, offset: number = this.size): void {
    let done = 0;
    for (const part of this.parts(offset, offset + bytes.length)) part.set(bytes.subarray(done, (done += part.length)));
    this.size = Math.max(this.size, offset + bytes.length);
  }

  async read(offset: number, length: number): Promise<Uint8Array> {
    return joinBytes([...this.parts(offset, Math.min(this.size, offset + length))]);
  }

  async md5(): Promise<string> {
    const hash = await createMD5();
    for (const part of this.parts(0, this.size)) hash.update(part);
    return hash.digest();
  }

  async close(): Promise<void> {
    this.chunks.length = 0;
  }

  private *parts(start: number, end: number): Iterable<Uint8Array> {
    for (let at = start; at < end;) {
      const chunk = (this.chunks[Math.floor(at / CHUNK_BYTES)] ??= new Uint8Array(CHUNK_BYTES));
      const part = chunk.subarray(at % CHUNK_BYTES).subarray(0, end - at);
      yield part;
      at += part.length;
    }
  }
}

type Store = PhoneStore<Uint8Array>;
type Page = Pick<PageServices, 'readRange'>;

/**
 * Android delivers each message as a script, and V8 keeps the scripts that it has compiled. A file sent that way
 * stays in memory, so there the page reads it from the disk.
 */
function rangeReader(app: Store, page: Page): Store['read'] {
  const urls = new Map<string, Promise<string | null>>();
  return async (path, offset, length) => {
    if (!urls.has(path)) urls.set(path, app.urlOf(path));
    const url = await urls.get(path);
    const range = url ? await page.readRange(url, offset, length) : null;
    return range?.byteLength === length ? new Chunk(new Uint8Array(range)) : app.read(path, offset, length);
  };
}

export interface PhoneFiles extends FilePorts {
  /**
   * Says that the next file, of about this size, will be read back once. That read is served from a copy in memory,
   * but only if the system's checksum of the file on disk is then the copy's.
   */
  expectReadBack(path: string, bytes: number): void;
}

export function phoneFiles(app: Store, page: Page): PhoneFiles {
  const { sizeOf, begin, write, commit, discard, remove } = app;
  const disk = chunkedFiles({ sizeOf, begin, write, commit, discard, remove, read: rangeReader(app, page) });
  let kept: { path: string; copy?: FileCopy } | null = null;

  async function create(path: string): Promise<ByteSink> {
    const sink = await disk.create(path);
    if (kept?.path !== path) return sink;
    const [keeper, copy] = [kept, new FileCopy()];
    return {
      write(bytes, offset) {
        copy.write(bytes, offset);
        return sink.write(bytes, offset);
      },
      async commit() {
        await sink.commit();
        keeper.copy = copy;
      },
      discard: () => sink.discard(),
    };
  }

  async function open(path: string): Promise<ByteSource> {
    const copy = kept?.path === path && kept.copy;
    if (!copy) return disk.open(path);
    kept = null;
    const [onDisk, inMemory] = await Promise.all([app.md5Of(path), copy.md5()]);
    return onDisk === inMemory ? copy : disk.open(path);
  }

  return {
    open,
    create,
    remove,
    expectReadBack: (path, bytes) => void (kept = bytes <= MOST_COPIED_BYTES ? { path } : null),
  };
}
