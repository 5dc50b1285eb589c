import type { ByteReader } from '../byteReader';
import { codeAt } from '../bytes';
import { chunksIn, readChunk, type IffChunk } from '../chunks';
import { parseId3 } from './id3';
import type { RawTag } from './sourceTags';

const AIFF_TEXT_CHUNKS = ['NAME', 'AUTH', 'ANNO', '(c) '];
const NOTED_CHUNKS = ['bext', 'iXML', 'cue ', 'MARK', 'smpl'];

/** These chunks state no encoding: newer programs write UTF-8, and older ones the Windows code page. */
async function readText(reader: ByteReader, chunk: IffChunk): Promise<RawTag> {
  const bytes = await readChunk(reader, chunk);
  const text = new TextDecoder().decode(bytes);
  return [chunk.id, (text.includes('\ufffd') ? new TextDecoder('latin1').decode(bytes) : text).split('\0')[0]];
}

/** The tags of a WAV or AIFF file. Those of an ID3 chunk come first, because it does state its encoding. */
export async function readChunkTags(reader: ByteReader, chunks: IffChunk[], littleEndian: boolean): Promise<RawTag[]> {
  const tags: RawTag[] = [];
  for (const chunk of chunks) {
    const { id, start, size } = chunk;
    if (start + size > reader.size) continue;
    if (id.toUpperCase() === 'ID3 ') tags.unshift(...(await parseId3(await readChunk(reader, chunk))));
    if (AIFF_TEXT_CHUNKS.includes(id)) tags.push(await readText(reader, chunk));
    if (NOTED_CHUNKS.includes(id)) tags.push([id, null]);
    if (id === 'LIST' && codeAt(await reader.read(start, 4), 0) === 'INFO') {
      for await (const item of chunksIn(reader, start + 4, start + size, littleEndian)) {
        if (item.start + item.size <= start + size) tags.push(await readText(reader, item));
      }
    }
  }
  return tags;
}
