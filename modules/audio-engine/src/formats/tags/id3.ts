import { BufferSource, Input, MP3 } from 'mediabunny';

import type { IndexRange } from '../audioStream';
import type { ByteReader } from '../byteReader';
import { codeAt, joinBytes, viewOf } from '../bytes';
import { readLibraryTags } from './libraryTags';
import { LARGEST_TAG_BYTES, UNREADABLE_TAGS, type RawTag } from './sourceTags';

export const ID3_HEADER_BYTES = 10;
const MOST_FRAMES = 1000;
const SILENT_FRAME = Uint8Array.of(0xff, 0xfb, 0x14, 0xc0, ...new Uint8Array(92));

/** ID3 sizes keep each byte's top bit clear. */
export function syncsafe(size: number): number[] {
  return [21, 14, 7, 0].map((shift) => (size >> shift) & 0x7f);
}

function syncsafeAt(bytes: Uint8Array, at: number): number {
  return bytes.subarray(at, at + 4).reduce((sum, byte) => (sum << 7) | (byte & 0x7f), 0);
}

/** The length of the ID3v2 tag at `at`, or 0 if there is none. */
export function id3TagBytes(bytes: Uint8Array, at: number): number {
  if (codeAt(bytes, at, 3) !== 'ID3' || at + ID3_HEADER_BYTES > bytes.length) return 0;
  const hasFooter = bytes[at + 3] === 4 && (bytes[at + 5] & 0x10) !== 0;
  return syncsafeAt(bytes, at + 6) + ID3_HEADER_BYTES * (hasFooter ? 2 : 1);
}

/** mediabunny reads ID3 only around MP3 audio, so the tags are given two silent frames to sit on. */
function parseAround(id3v2: Uint8Array[], id3v1: Uint8Array[]): Promise<RawTag[]> {
  const source = new BufferSource(joinBytes([...id3v2, SILENT_FRAME, SILENT_FRAME, ...id3v1]));
  return readLibraryTags(new Input({ source, formats: [MP3] }));
}

export function parseId3v1(tag: Uint8Array): Promise<RawTag[]> {
  return parseAround([], [tag]);
}

/** A tag too large to hold in memory is read without its largest frames, which are only named. */
export async function readId3v2(reader: ByteReader, { start, end }: IndexRange): Promise<RawTag[]> {
  if (end - start <= LARGEST_TAG_BYTES) return parseAround([await reader.read(start, end - start)], []);

  const header = await reader.read(start, ID3_HEADER_BYTES);
  const version = header[3];
  const [nameBytes, headerBytes] = version === 2 ? [3, 6] : [4, 10];
  const frames: Uint8Array[] = [];
  const skipped: RawTag[] = [];
  let keptBytes = 0;
  for (let at = start + ID3_HEADER_BYTES; at < end && frames.length + skipped.length < MOST_FRAMES;) {
    const frame = await reader.read(at, headerBytes);
    if (frame.length < headerBytes || frame[0] === 0) break;
    const stated = version === 4 ? syncsafeAt(frame, 4) : viewOf(frame).getUint32(2 * nameBytes - 4) % 256 ** nameBytes;
    const size = headerBytes + stated;
    if (keptBytes + size > LARGEST_TAG_BYTES) skipped.push([codeAt(frame, 0, nameBytes), null]);
    else keptBytes += frames[frames.push(await reader.read(at, size)) - 1].length;
    at += size;
  }
  header.set([0, ...syncsafe(keptBytes)], 5);
  return [...(await parseAround([header, ...frames], [])), ...(skipped.length > 0 ? skipped : [UNREADABLE_TAGS])];
}
