// mediabunny gives the packets and the tags. What it leaves out is read here, from the same boxes.
import type { IndexRange } from '../audioStream';
import type { ByteReader } from '../byteReader';
import { codeAt, joinBytes, viewOf } from '../bytes';
import { unreadBytesIn } from '../notices';
import { damaged, unsupported } from '../refusals';

const HEADER_BYTES = 8;
/** An hour in fragments of a tenth of a second. */
const MOST_BOXES = 100_000;
/** mediabunny holds the whole index, cover art and all. An hour of video has one of a few megabytes. */
const LARGEST_INDEX = 128 * 2 ** 20;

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

/** The boxes of a part of the file, up to the first thing that is not one. */
async function* fileBoxes(reader: ByteReader, { start, end }: IndexRange): AsyncIterable<BoxHeader & IndexRange> {
  for (let at = start, count = 0; at < end && count < MOST_BOXES; count++) {
    const header = headerAt(await reader.read(at, 2 * HEADER_BYTES), 0, end - at);
    if (!header || !/^[ -~©]{4}$/.test(header.type)) return;
    yield { ...header, start: at, end: (at += header.size) };
  }
}

/** Whether a file without fragments is boxes up to its very end. */
export async function boxesFill(reader: ByteReader, range: IndexRange): Promise<boolean> {
  for await (const { type, end } of fileBoxes(reader, range))
    if (end === range.end || type === 'moof') return type !== 'moof';
  return false;
}

export interface Layout {
  /** The contents of the moov box, without its tags. */
  moov: Uint8Array;
  /** What the mdat boxes hold. */
  mediaBytes: number;
  /** What lies after the movie's last box. */
  unreadBytes: number;
  /** The file ends inside a box, or between a fragment's index and its audio. */
  endsEarly: boolean;
  /** Such a box holds XMP or content credentials. */
  hasUuid: boolean;
}

/** Walks the whole file's top-level boxes. */
export async function readLayout(reader: ByteReader, body: IndexRange): Promise<Layout> {
  let index: IndexRange | undefined;
  let last = { type: '', end: body.start };
  let mediaBytes = 0;
  let hasUuid = false;
  for await (const box of fileBoxes(reader, body)) {
    const { type, start, end, headerBytes } = box;
    // Another file, joined on; or what only looks like a box.
    if ((index && type === 'ftyp') || (end > body.end && type !== 'mdat' && type !== 'moof')) break;
    if (type === 'moov') index ??= { start: start + headerBytes, end };
    if (type === 'mdat') mediaBytes += Math.min(end, body.end) - start - headerBytes;
    hasUuid ||= type === 'uuid';
    last = box;
  }
  if (!index) throw damaged('it is cut short or was never finished, so the index of its audio is missing');
  if (index.end - index.start > LARGEST_INDEX) throw unsupported('an MP4 file with over 128 MB of tags and pictures');

  const parts: Uint8Array[] = [];
  for await (const { type, start, end } of fileBoxes(reader, index)) {
    if (type !== 'udta' && type !== 'meta') parts.push(await reader.read(start, Math.min(end, index.end) - start));
  }
  const rest = body.end - last.end;
  return {
    moov: joinBytes(parts),
    mediaBytes,
    unreadBytes: await unreadBytesIn(reader, { start: last.end, end: body.end }),
    endsEarly: (rest !== 0 && rest < HEADER_BYTES) || last.type === 'moof',
    hasUuid,
  };
}
