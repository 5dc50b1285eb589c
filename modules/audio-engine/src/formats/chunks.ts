import type { ByteReader } from './byteReader';
import { codeAt, viewOf } from './bytes';

/** A chunk of a WAV or AIFF file. `size` is what its header says, and may reach past the end of the file. */
export interface IffChunk {
  id: string;
  start: number;
  size: number;
}

const HEADER_BYTES = 8;
/** No real header or tag chunk is larger, artwork included. */
const LARGEST_READ = 32 * 2 ** 20;
const MOST_CHUNKS = 1000;

async function chunkAt(reader: ByteReader, at: number, littleEndian: boolean): Promise<IffChunk | null> {
  const header = await reader.read(at, HEADER_BYTES);
  const id = codeAt(header, 0);
  if (header.length < HEADER_BYTES || !/^[ -~]{4}$/.test(id)) return null;
  return { id, start: at + HEADER_BYTES, size: viewOf(header).getUint32(4, littleEndian) };
}

/** The chunks from `start` to `end`, or to the first thing that is not one. A caller may correct a chunk's size. */
export async function* chunksIn(
  reader: ByteReader,
  start: number,
  end: number,
  littleEndian: boolean,
): AsyncIterable<IffChunk> {
  let at = start;
  for (let count = 0; count < MOST_CHUNKS && at < end; count++) {
    const chunk = await chunkAt(reader, at, littleEndian);
    if (!chunk) return;
    yield chunk;
    at = chunk.start + chunk.size;
    // An odd-sized chunk is followed by a pad byte, which some writers leave out.
    if (chunk.size % 2 === 1 && !(await startsWholeChunk(reader, at, littleEndian))) at++;
  }
}

export async function startsWholeChunk(reader: ByteReader, at: number, littleEndian: boolean): Promise<boolean> {
  const chunk = await chunkAt(reader, at, littleEndian);
  return chunk !== null && chunk.start + chunk.size <= reader.size;
}

export function readChunk(reader: ByteReader, { start, size }: IffChunk): Promise<Uint8Array> {
  return reader.read(start, Math.min(size, LARGEST_READ));
}
