import type { IndexRange } from '../audioStream';
import type { ByteReader } from '../byteReader';
import { codeAt, viewOf } from '../bytes';
import { ID3_HEADER_BYTES, id3TagBytes, parseId3v1, readId3v2 } from './id3';
import { LARGEST_TAG_BYTES, type RawTag } from './sourceTags';

const MOST_TAGS = 16;
const ID3V1_BYTES = 128;
const APE_FOOTER_BYTES = 32;
const MOST_APE_ITEMS = 1000;
/** An item's size and flags, then a name of at most 255 characters and a NUL. */
const APE_ITEM_HEADER_BYTES = 8 + 256;
const LYRICS3_FOOTER_BYTES = 15;

async function readApeItems(reader: ByteReader, { start, end }: IndexRange): Promise<RawTag[]> {
  const tags: RawTag[] = [];
  for (let at = start; at + 8 < end && tags.length < MOST_APE_ITEMS;) {
    const header = await reader.read(at, APE_ITEM_HEADER_BYTES);
    const size = viewOf(header).getUint32(0, true);
    const [name] = codeAt(header, 8, APE_ITEM_HEADER_BYTES).split('\0');
    at += 8 + name.length + 1;
    const bytes = size <= Math.min(LARGEST_TAG_BYTES, end - at) ? await reader.read(at, size) : null;
    const isText = (header[4] & 6) === 0;
    // Several texts are parted by NULs, and a picture follows its file name.
    tags.push([
      name,
      bytes && (isText ? new TextDecoder().decode(bytes).replaceAll('\0', ', ') : bytes.subarray(bytes.indexOf(0) + 1)),
    ]);
    at += size;
  }
  return tags;
}

/** The APE, Lyrics3 or ID3v1 tag that ends `body`, if there is one. */
async function readLastTag(reader: ByteReader, body: IndexRange): Promise<{ size: number; tags: RawTag[] } | null> {
  const room = body.end - body.start;
  const tail = await reader.read(body.end - Math.min(room, ID3V1_BYTES), Math.min(room, ID3V1_BYTES));
  const footer = tail.subarray(-APE_FOOTER_BYTES);
  if (footer.length === APE_FOOTER_BYTES && codeAt(footer, 0, 8) === 'APETAGEX') {
    const size = viewOf(footer).getUint32(12, true);
    if (size > room) return null;
    const tags = await readApeItems(reader, { start: body.end - size, end: body.end - APE_FOOTER_BYTES });
    return { size: size + (footer[23] & 0x80 ? APE_FOOTER_BYTES : 0), tags };
  }
  const lyricsBytes = Number(/(\d{6})LYRICS200$/.exec(codeAt(footer, 0, APE_FOOTER_BYTES))?.[1]);
  if (lyricsBytes < room) return { size: lyricsBytes + LYRICS3_FOOTER_BYTES, tags: [['LYRICS', null]] };
  const isId3v1 = tail.length === ID3V1_BYTES && codeAt(tail, 0, 3) === 'TAG';
  return isId3v1 ? { size: ID3V1_BYTES, tags: await parseId3v1(tail) } : null;
}

/** The ID3v2 tags that a file starts with, and where the file proper starts. */
export async function readLeadingTags(reader: ByteReader): Promise<{ start: number; tags: RawTag[] }> {
  const found: RawTag[][] = [];
  let start = 0;
  for (let size; found.length < MOST_TAGS && (size = id3TagBytes(await reader.read(start, ID3_HEADER_BYTES), 0));) {
    found.push(await readId3v2(reader, { start, end: start + size }));
    start += size;
  }
  return { start, tags: found.flat() };
}

/** The tags that a file ends with, and where the file proper ends. ID3v1 counts last, since it cuts texts short. */
export async function readTrailingTags(reader: ByteReader, start: number): Promise<{ end: number; tags: RawTag[] }> {
  const found: RawTag[][] = [];
  let end = reader.size;
  for (let last; found.length < MOST_TAGS && (last = await readLastTag(reader, { start, end })); end -= last.size) {
    found.unshift(last.tags);
  }
  return { end, tags: found.flat() };
}
