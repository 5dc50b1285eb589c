import type { ByteSink } from '../ports';
import { CHUNK_BYTES } from './chunkedSource';
import { Chunk, type ChunkStore } from './protocol';

const CHUNKS_IN_FLIGHT = 4;

/** Gathers writes into chunks, and lets the engine work on while a few of them are on their way. */
export class ChunkedSink implements ByteSink {
  private buffer = new Uint8Array(CHUNK_BYTES);
  private filled = 0;
  /** Where in the file the buffer starts. */
  private start = 0;
  private size = 0;
  private readonly inFlight: Promise<void>[] = [];

  constructor(
    private readonly store: ChunkStore<Uint8Array>,
    private readonly draft: string,
  ) {}

  async write(bytes: Uint8Array, offset: number = this.size): Promise<void> {
    if (offset !== this.start + this.filled) {
      // Chunks in flight land in any order, so an overwrite waits for what it replaces.
      await this.flush(0);
      this.start = offset;
    }
    this.size = Math.max(this.size, offset + bytes.length);
    for (let at = 0; at < bytes.length;) {
      const part = bytes.subarray(at, at + CHUNK_BYTES - this.filled);
      this.buffer.set(part, this.filled);
      this.filled += part.length;
      at += part.length;
      if (this.filled === CHUNK_BYTES) await this.flush(CHUNKS_IN_FLIGHT);
    }
  }

  async commit(): Promise<void> {
    try {
      await this.flush(0);
      await this.store.commit(this.draft);
    } catch (error) {
      await this.discard();
      throw error;
    }
  }

  async discard(): Promise<void> {
    await Promise.allSettled(this.inFlight.splice(0));
    await this.store.discard(this.draft);
  }

  private async flush(mayStayInFlight: number): Promise<void> {
    if (this.filled > 0) {
      const sent = this.store.write(this.draft, this.start, new Chunk(this.buffer.subarray(0, this.filled)));
      // Its failure is thrown below, when its turn comes.
      sent.catch(() => {});
      this.inFlight.push(sent);
      this.start += this.filled;
      this.filled = 0;
      this.buffer = new Uint8Array(CHUNK_BYTES);
    }
    while (this.inFlight.length > mayStayInFlight) await this.inFlight.shift();
  }
}
