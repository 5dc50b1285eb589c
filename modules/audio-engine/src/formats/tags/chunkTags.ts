import type { ByteReader } from '../byteReader';
import { codeAt } from '../bytes';
import { chunksIn, readChunk, type IffChunk, type IffFile } from '../chunks';
import { readId3v2 } from './id3';
import type { RawTag } from './sourceTags';

const AIFF_TEXT_CHUNKS = ['NAME', 'AUTH', 'ANNO', '(c) '];
/** These describe the audio's coding or its peaks, or are filler. Any other chunk is somebody's tag. */
const PLAIN_CHUNKS = /^(fmt |fact|ds64|COMM|FVER|CHAN|PEAK|levl|wave|JUNK|PAD |FLLR|filr|free)$/i;

/** These chunks state no encoding: newer programs write UTF-8, and older ones the Windows code page. */
async function readText(reader: ByteReader, chunk: IffChunk): Promise<RawTag> {
  const bytes = await readChunk(reader, chunk);
  const text = new TextDecoder().decode(bytes);
  return [chunk.id, (text.includes('\ufffd') ? new TextDecoder('latin1').decode(bytes) : text).split('\0')[0]];
}

/** The tags of a WAV or AIFF file. Those of an ID3 chunk come first, because it does state its encoding. */
export async function readChunkTags(file: IffFile, chunks: IffChunk[]): Promise<RawTag[]> {
  const { reader } = file;
  const tags: RawTag[] = [];
  for (const chunk of chunks) {
    const { id, start } = chunk;
    const end = start + chunk.size;
    const name = id === 'LIST' ? codeAt(await reader.read(start, 4), 0) : id;
    if (name.toUpperCase() === 'ID3 ') tags.unshift(...(await readId3v2(reader, { start, end })));
    else if (AIFF_TEXT_CHUNKS.includes(name)) tags.push(await readText(reader, chunk));
    else if (name === 'INFO') {
      for await (const item of chunksIn({ ...file, end }, start + 4)) {
        if (item.start + item.size <= end) tags.push(await readText(reader, item));
      }
    } else if (!PLAIN_CHUNKS.test(name)) tags.push([name, null]);
  }
  return tags;
}
