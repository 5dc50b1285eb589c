// mediabunny gives the packets and the tags. What it leaves out is read here, from the same boxes.
import type { ByteReader } from '../byteReader';
import { codeAt, viewOf } from '../bytes';
import { damaged } from '../refusals';

const HEADER_BYTES = 8;
const MOST_TOP_BOXES = 1000;
/** An hour of video has an index of a few megabytes. */
const LARGEST_INDEX = 32 * 2 ** 20;

interface BoxHeader {
  type: string;
  headerBytes: number;
  size: number;
}

function headerAt(bytes: Uint8Array, at: number, remaining: number): BoxHeader | null {
  if (at + HEADER_BYTES > bytes.length) return null;
  const view = viewOf(bytes);
  const stated = view.getUint32(at);
  const isLong = stated === 1 && at + 2 * HEADER_BYTES <= bytes.length;
  const headerBytes = isLong ? 2 * HEADER_BYTES : HEADER_BYTES;
  const size = isLong ? Number(view.getBigUint64(at + HEADER_BYTES)) : stated || remaining;
  return size < headerBytes ? null : { type: codeAt(bytes, at + 4), headerBytes, size };
}

/** The contents of each box of this type among those that make up `bytes`. */
export function boxesIn(bytes: Uint8Array, type: string): Uint8Array[] {
  const found: Uint8Array[] = [];
  for (let at = 0, header; (header = headerAt(bytes, at, bytes.length - at)); at += header.size) {
    if (header.type === type) found.push(bytes.subarray(at + header.headerBytes, at + header.size));
  }
  return found;
}

/** The contents of the first box at a path such as "mdia/mdhd", or no bytes. */
export function boxAt(bytes: Uint8Array, path: string): Uint8Array {
  return path.split('/').reduce((parent, type) => boxesIn(parent, type)[0] ?? new Uint8Array(), bytes);
}

/** The contents of the moov box, wherever it lies, and whether the boxes up to the first audio run past the end. */
export async function readIndex(reader: ByteReader, start: number): Promise<{ moov: Uint8Array; cutShort: boolean }> {
  let moov: Uint8Array | undefined;
  let at = start;
  for (let count = 0, hasData = false; count < MOST_TOP_BOXES && !(moov && hasData); count++) {
    const header = headerAt(await reader.read(at, 2 * HEADER_BYTES), 0, reader.size - at);
    if (!header) break;
    if (header.type === 'moov' && at + header.size <= reader.size && header.size <= LARGEST_INDEX) {
      moov = await reader.read(at + header.headerBytes, header.size - header.headerBytes);
    }
    hasData ||= header.type === 'mdat';
    at += header.size;
  }
  if (!moov) throw damaged('it is cut short or was never finished, so the index of its audio is missing');
  return { moov, cutShort: at > reader.size };
}
