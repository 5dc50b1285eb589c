// mediabunny stops without a word at the first bad Ogg page, and tests no checksum, so the pages are read here.
import { sum } from '../../dsp/statistics';
import type { IndexRange } from '../audioStream';
import type { ByteReader } from '../byteReader';
import { codeAt, crc32, viewOf } from '../bytes';

/** A page whose checksum is right (RFC 3533), with its place in the file. */
export interface OggPage extends IndexRange {
  serial: number;
  sequence: number;
  /** The stream's clock at the end of the last packet that ends here; -1 where none does. */
  granule: number;
  isLast: boolean;
  /** Its first part is the rest of a packet from the page before. */
  isContinued: boolean;
  /** Each ends a packet, but for the last, which starts the next page's and is mostly empty. */
  parts: Uint8Array[];
}

const HEADER_BYTES = 27;
const FULL_SEGMENT = 255;
export const LARGEST_PAGE_BYTES = HEADER_BYTES + 255 * (1 + FULL_SEGMENT);
const WINDOW_BYTES = 2 * 2 ** 16;
const CAPTURE_PATTERN = 'OggS';

function pageAt(window: Uint8Array, at: number, offset: number): OggPage | null {
  if (codeAt(window, at) !== CAPTURE_PATTERN) return null;
  const segments = window.subarray(at + HEADER_BYTES, at + HEADER_BYTES + window[at + HEADER_BYTES - 1]);
  const size = HEADER_BYTES + segments.length + sum(segments);
  if (at + size > window.length) return null;
  const bytes = window.slice(at, at + size);
  const view = viewOf(bytes);
  if (view.getUint32(22, true) !== crc32(bytes.fill(0, 22, 26))) return null;

  const parts: Uint8Array[] = [];
  let from = HEADER_BYTES + segments.length;
  let to = from;
  for (const segment of segments) {
    to += segment;
    if (segment < FULL_SEGMENT) parts.push(bytes.subarray(from, (from = to)));
  }
  return {
    start: offset + at,
    end: offset + at + size,
    serial: view.getUint32(14, true),
    sequence: view.getUint32(18, true),
    granule: Number(view.getBigInt64(6, true)),
    isLast: (bytes[5] & 4) !== 0,
    isContinued: (bytes[5] & 1) !== 0,
    parts: [...parts, bytes.subarray(from)],
  };
}

/** Every whole page in a range of bytes, whatever lies between them. */
export async function* pagesIn(reader: ByteReader, { start, end }: IndexRange): AsyncGenerator<OggPage, void> {
  for (let offset = start, at = 0; offset < end; offset += at, at = 0) {
    const window = await reader.stream(offset, new Uint8Array(Math.min(WINDOW_BYTES, end - offset)));
    const limit = window.length - (offset + window.length < end ? LARGEST_PAGE_BYTES : 0);
    while (at < limit) {
      const page = pageAt(window, at, offset);
      if (page) yield page;
      const next = page ? page.end - offset : window.indexOf(CAPTURE_PATTERN.charCodeAt(0), at + 1);
      at = next < 0 ? limit : next;
    }
  }
}
