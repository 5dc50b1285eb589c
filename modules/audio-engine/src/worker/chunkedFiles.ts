import type { FilePorts } from '../ports';
import { ChunkedSink } from './chunkedSink';
import { ChunkedSource } from './chunkedSource';
import type { ChunkStore } from './protocol';

/** The engine's file ports over a host's store, where each call is slow but can overlap with others. */
export function chunkedFiles(store: ChunkStore<Uint8Array>): FilePorts {
  return {
    open: async (path) => new ChunkedSource(store, path, await store.sizeOf(path)),
    create: async (path) => new ChunkedSink(store, await store.begin(path)),
    remove: (path) => store.remove(path),
  };
}
