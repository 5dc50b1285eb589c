import { BufferSource, Input, MP3 } from 'mediabunny';

import type { IndexRange } from '../audioStream';
import type { ByteReader } from '../byteReader';
import { codeAt, joinBytes, viewOf } from '../bytes';
import { readLibraryTags } from './libraryTags';
import type { RawTag } from './sourceTags';

const HEADER_BYTES = 10;
const ID3V1_BYTES = 128;
const APE_FOOTER_BYTES = 32;
const MOST_TAGS = 16;
const LARGEST_TAG = 32 * 2 ** 20;

/** The length of the ID3v2 tag at `at`, or 0 if there is none. */
export function id3TagBytes(bytes: Uint8Array, at: number): number {
  if (codeAt(bytes, at, 3) !== 'ID3' || at + HEADER_BYTES > bytes.length) return 0;
  const size = bytes.subarray(at + 6, at + HEADER_BYTES).reduce((sum, byte) => (sum << 7) | (byte & 0x7f), 0);
  const hasFooter = bytes[at + 3] === 4 && (bytes[at + 5] & 0x10) !== 0;
  return size + HEADER_BYTES * (hasFooter ? 2 : 1);
}

/** Where the file proper starts, after any ID3v2 tags. */
export async function skipLeadingTags(reader: ByteReader): Promise<number> {
  let start = 0;
  for (let count = 0; count < MOST_TAGS; count++) start += id3TagBytes(await reader.read(start, HEADER_BYTES), 0);
  return start;
}

/** For a file with no container: the audio between its leading tags and any APE or ID3v1 tag, and what they say. */
export async function readOuterTags(reader: ByteReader, start: number): Promise<{ body: IndexRange; tags: RawTag[] }> {
  const tail = await reader.read(Math.max(start, reader.size - ID3V1_BYTES), ID3V1_BYTES);
  const trailer = tail.length === ID3V1_BYTES && codeAt(tail, 0, 3) === 'TAG' ? tail : new Uint8Array();
  let end = reader.size - trailer.length;
  const footer = await reader.read(Math.max(start, end - APE_FOOTER_BYTES), APE_FOOTER_BYTES);
  if (footer.length === APE_FOOTER_BYTES && codeAt(footer, 0, 8) === 'APETAGEX') {
    end = Math.max(start, end - viewOf(footer).getUint32(12, true) - (footer[23] & 0x80 ? APE_FOOTER_BYTES : 0));
  }
  const leading = await reader.read(0, Math.min(start, LARGEST_TAG));
  return { body: { start, end }, tags: await parseId3(leading, trailer) };
}

/** mediabunny reads ID3 only around MP3 audio, so the tags are given two silent frames to sit on. */
export async function parseId3(id3v2: Uint8Array, id3v1: Uint8Array = new Uint8Array()): Promise<RawTag[]> {
  if (id3v2.length + id3v1.length === 0) return [];
  const silentFrame = new Uint8Array(96);
  silentFrame.set([0xff, 0xfb, 0x14, 0xc0]);
  const source = new BufferSource(joinBytes([id3v2, silentFrame, silentFrame, id3v1]));
  return readLibraryTags(new Input({ source, formats: [MP3] }));
}
