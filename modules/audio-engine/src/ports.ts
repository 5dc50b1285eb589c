/** What a host gives the engine. Port failures are EngineErrors: `read-failed`, `write-failed` or `no-space`. */

export interface ByteSource {
  readonly size: number;
  /** Shorter than `length` only at the end of the file. The caller owns the result, which may lie in its `spare`. */
  read(offset: number, length: number, spare?: Uint8Array): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** A file that does not exist under its name until `commit`. */
export interface ByteSink {
  /** Appends, or with `offset` overwrites what was written. `bytes` can be reused once this resolves. */
  write(bytes: Uint8Array, offset?: number): Promise<void>;
  /** Refuses to replace an existing file. */
  commit(): Promise<void>;
  discard(): Promise<void>;
}

export interface FilePorts {
  /** With `isAlone`, nothing else uses the file until it is closed, so a host may lock it. */
  open(path: string, isAlone?: boolean): Promise<ByteSource>;
  create(path: string): Promise<ByteSink>;
  /** A file that does not exist is already removed. */
  remove(path: string): Promise<void>;
  /** The system's own checksum of a file, in hex. A host has it where its files are slow to reach. */
  md5Of?(path: string): Promise<string | null>;
}

/** One array of equal length for each channel. Read-only, and valid until the next block is asked for. */
export type Block = readonly Float32Array[];

/** No block that a track or a processor hands on is longer. */
export const MAX_BLOCK_FRAMES = 8192;
