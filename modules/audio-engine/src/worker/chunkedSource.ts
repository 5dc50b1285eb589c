import { readFailure } from '../model/errors';
import type { ByteSource } from '../ports';
import type { ChunkStore } from './protocol';

/** Large enough to hide a round trip, and small enough that one message never holds up the app's thread. */
export const CHUNK_BYTES = 512 * 1024;
const CHUNKS_AHEAD = 4;
const CHUNKS_KEPT = 12;

/** Reads a file in whole chunks, and fetches ahead of a reader that moves through it in order. */
export class ChunkedSource implements ByteSource {
  /** Least recently used first. */
  private readonly chunks = new Map<number, Promise<Uint8Array>>();

  constructor(
    private readonly store: ChunkStore<Uint8Array>,
    private readonly path: string,
    readonly size: number,
  ) {}

  async read(offset: number, length: number): Promise<Uint8Array> {
    const end = Math.min(this.size, offset + length);
    const bytes = new Uint8Array(Math.max(0, end - offset));
    for (let at = offset; at < end;) {
      const index = Math.floor(at / CHUNK_BYTES);
      const chunk = this.chunk(index);
      if (this.chunks.has(index - 1)) this.fetchAhead(index);
      const start = index * CHUNK_BYTES;
      const part = (await chunk).subarray(at - start, end - start);
      bytes.set(part, at - offset);
      at += part.length;
    }
    return bytes;
  }

  async close(): Promise<void> {
    this.chunks.clear();
  }

  private fetchAhead(index: number): void {
    const last = Math.min(index + CHUNKS_AHEAD, Math.ceil(this.size / CHUNK_BYTES) - 1);
    for (let next = index + 1; next <= last; next++) void this.chunk(next);
  }

  private chunk(index: number): Promise<Uint8Array> {
    let chunk = this.chunks.get(index);
    if (!chunk) {
      chunk = this.fetch(index * CHUNK_BYTES);
      // A failure is reported to the read that needs this chunk, and a later read tries again.
      chunk.catch(() => this.chunks.delete(index));
    }
    this.chunks.delete(index);
    this.chunks.set(index, chunk);
    const [oldest] = this.chunks.keys();
    if (this.chunks.size > CHUNKS_KEPT) this.chunks.delete(oldest);
    return chunk;
  }

  private async fetch(offset: number): Promise<Uint8Array> {
    const length = Math.min(CHUNK_BYTES, this.size - offset);
    const { body } = await this.store.read(this.path, offset, length);
    if (body.length !== length) throw readFailure();
    return body;
  }
}
