import type { ByteReader } from './byteReader';
import { codeAt, viewOf } from './bytes';
import { cutBeforeAudio, damaged } from './refusals';

/** A WAV or AIFF file, or a list inside one, up to byte `end`. */
export interface IffFile {
  reader: ByteReader;
  littleEndian: boolean;
  end: number;
}

/** `size` is what its header says, and may reach past the end of the file. */
export interface IffChunk {
  id: string;
  start: number;
  size: number;
}

const HEADER_BYTES = 8;
/** No real header or text is larger. */
const LARGEST_READ = 2 ** 20;
const MOST_CHUNKS = 1000;

async function chunkAt({ reader, littleEndian }: IffFile, at: number): Promise<IffChunk | null> {
  const header = await reader.read(at, HEADER_BYTES);
  const id = codeAt(header, 0);
  if (header.length < HEADER_BYTES || !/^[ -~]{4}$/.test(id)) return null;
  return { id, start: at + HEADER_BYTES, size: viewOf(header).getUint32(4, littleEndian) };
}

/** An odd-sized chunk is followed by a pad byte, which some writers leave out. */
export async function afterPadding(file: IffFile, { start, size }: Omit<IffChunk, 'id'>): Promise<number> {
  const end = start + size;
  if (size % 2 === 0) return end;
  const next = await chunkAt(file, end);
  return next && next.start + next.size <= file.end ? end : end + 1;
}

/** The chunks from `start` on, up to the first thing that is not one. A caller may correct a chunk's size. */
export async function* chunksIn(file: IffFile, start: number): AsyncIterable<IffChunk> {
  for (let at = start, count = 0; count < MOST_CHUNKS && at < file.end; count++) {
    const chunk = await chunkAt(file, at);
    if (!chunk) return;
    yield chunk;
    at = await afterPadding(file, chunk);
  }
}

export function readChunk(reader: ByteReader, { start, size }: IffChunk): Promise<Uint8Array> {
  return reader.read(start, Math.min(size, LARGEST_READ));
}

/** The two chunks that every file needs, and those ahead of its sound. */
export function mainChunks(
  chunks: IffChunk[],
  formatId: string,
  soundId: string,
): { format: IffChunk; sound: IffChunk; leading: IffChunk[] } {
  const [format, sound] = [formatId, soundId].map((id) => chunks.find((chunk) => chunk.id === id));
  if (!sound) throw cutBeforeAudio();
  if (!format) throw damaged('it does not say what kind of audio it holds');
  return { format, sound, leading: chunks.slice(0, chunks.indexOf(sound)) };
}
