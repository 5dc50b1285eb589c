import type { AacDecoding } from './aac/aacDecoding';
import { ADTS_FRAMING, openAdts } from './aac/adts';
import { openAiff } from './aiff';
import type { AudioStream, IndexRange } from './audioStream';
import type { ByteReader } from './byteReader';
import { codeAt, viewOf } from './bytes';
import { openFlac } from './flac/flac';
import { foreignRefusal, SIGNATURE_BYTES } from './foreignKinds';
import { MP3_FRAMING } from './mp3/frameHeader';
import { openMp3 } from './mp3/mp3';
import { boxesFill } from './mp4/boxes';
import { openMp4 } from './mp4/mp4';
import { openOggOpus } from './opus/oggOpus';
import { cutBeforeAudio, damaged, notAudio } from './refusals';
import { findFirstFrame, MOST_LEADING_JUNK } from './syncedFrames';
import { readLeadingTags, readTrailingTags } from './tags/outerTags';
import { openWav } from './wav';

const WAV = /^(RIFF|RIFX|RF64|BW64).{4}WAVE/s;
const AIFF = /^FORM.{4}AIF[FC]/s;
const MP4 = /^\0.{3}(ftyp|moov|wide|free)/s;

async function openBody(
  reader: ByteReader,
  body: IndexRange,
  signature: string,
  aac: AacDecoding,
): Promise<AudioStream> {
  if (/^OggS.{24}OpusHead/s.test(signature)) return openOggOpus(reader, body);
  const refusal = foreignRefusal(signature);
  if (refusal) throw refusal;

  if (WAV.test(signature)) return openWav(reader, body);
  if (AIFF.test(signature)) return openAiff(reader, body);
  if (MP4.test(signature)) return openMp4(reader, body, aac);
  if (signature.startsWith('fLaC')) return openFlac(reader, body);

  // MP3 and ADTS have no signature, only frames, which may follow junk.
  for (const junkBytes of [0, MOST_LEADING_JUNK]) {
    const mp3 = await findFirstFrame(reader, body, MP3_FRAMING, junkBytes);
    if (mp3) return openMp3(mp3);
    const adts = await findFirstFrame(reader, body, ADTS_FRAMING, junkBytes);
    if (adts) return openAdts(adts, aac);
  }
  throw body.start > 0 ? damaged('it has tags but no readable audio') : notAudio(null);
}

/** Then whatever looks like a tag at the file's end is the container's own text, such as the title "VINTAGE". */
async function containerFillsFile(reader: ByteReader, start: number, signature: string): Promise<boolean> {
  if (MP4.test(signature)) return boxesFill(reader, { start, end: reader.size });
  if (!WAV.test(signature) && !AIFF.test(signature)) return false;
  return start + 8 + viewOf(await reader.read(start + 4, 4)).getUint32(0, signature.startsWith('RIFF')) === reader.size;
}

/** Picks the reader by the file's bytes, never by its name. Taggers put ID3 and APE tags round any kind of file. */
export async function openStream(reader: ByteReader, aac: AacDecoding): Promise<AudioStream> {
  const { start, tags } = await readLeadingTags(reader);
  if (start >= reader.size) throw cutBeforeAudio();
  const signature = codeAt(await reader.read(start, SIGNATURE_BYTES), 0, SIGNATURE_BYTES);
  const trailing = (await containerFillsFile(reader, start, signature)) ? null : await readTrailingTags(reader, start);
  const stream = await openBody(reader, { start, end: trailing?.end ?? reader.size }, signature, aac);
  stream.tags.push(...tags, ...(trailing?.tags ?? []));
  return stream;
}
