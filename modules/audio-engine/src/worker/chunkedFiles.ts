import { InFlight } from '../inFlight';
import { readFailure } from '../model/errors';
import type { ByteSink, ByteSource, FilePorts } from '../ports';
import { Chunk, type ChunkStore } from './protocol';

/** Large enough to hide a round trip, and small enough that one message never holds up the app's thread. */
export const CHUNK_BYTES = 512 * 1024;
/** Every other message queues behind these, so they are few. */
const CHUNKS_IN_FLIGHT = 3;
/** Of a chunk's round trip, between one chunk and the next. */
const SPACING = 1 / 5;

/** The engine's file ports over a host's store, where each call is slow but can overlap with others. */
export function chunkedFiles(store: ChunkStore<Uint8Array>): FilePorts {
  return {
    open: (path) => openSource(store, path),
    create: async (path) => new ChunkedSink(store, await store.begin(path)),
    remove: (path) => store.remove(path),
  };
}

/** Fetches only what is asked for: the engine's ByteReader gathers small reads, and reads ahead. */
async function openSource(store: ChunkStore<Uint8Array>, path: string): Promise<ByteSource> {
  const size = await store.sizeOf(path);
  return {
    size,
    async read(offset, wanted) {
      const length = Math.min(wanted, size - offset);
      if (length <= 0) return new Uint8Array();
      const { body } = await store.read(path, offset, length);
      if (body.length !== length) throw readFailure();
      return body;
    },
    close: async () => {},
  };
}

/** Gathers writes into chunks, and lets the engine work on while a few of them are on their way. */
class ChunkedSink implements ByteSink {
  private buffer = new Uint8Array(CHUNK_BYTES);
  private filled = 0;
  /** Where in the file the buffer starts. */
  private start = 0;
  private size = 0;
  private readonly inFlight = new InFlight<void>();
  private sentAt = 0;
  /** A slow bridge's, until one has been timed. */
  private roundTripMs = 120;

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
    await this.inFlight.settled();
    await this.store.discard(this.draft);
  }

  /** The answers to a burst of chunks all wait behind its last one, and the bridge is then idle until the next burst. */
  private async spaced(): Promise<void> {
    const ms = this.sentAt + SPACING * this.roundTripMs - performance.now();
    if (ms > 0) await Promise.race([this.inFlight.settled(), new Promise((due) => setTimeout(due, ms))]);
  }

  private async flush(mayStayInFlight: number): Promise<void> {
    if (this.filled > 0) {
      await this.spaced();
      const sentAt = (this.sentAt = performance.now());
      const sent = this.store
        .write(this.draft, this.start, new Chunk(this.buffer.subarray(0, this.filled)))
        .then(() => void (this.roundTripMs = performance.now() - sentAt));
      this.inFlight.add(sent);
      this.start += this.filled;
      this.filled = 0;
      this.buffer = new Uint8Array(CHUNK_BYTES);
    }
    while (this.inFlight.count > mayStayInFlight) await this.inFlight.next();
  }
}
