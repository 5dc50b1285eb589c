import type { AacDecoding } from './aac/aacDecoding';
import { ADTS_FRAMING, openAdts } from './aac/adts';
import { openAiff } from './aiff';
import type { AudioStream, IndexRange } from './audioStream';
import type { ByteReader } from './byteReader';
import { codeAt } from './bytes';
import { openFlac } from './flac/flac';
import { foreignRefusal, SIGNATURE_BYTES } from './foreignKinds';
import { MP3_FRAMING } from './mp3/frameHeader';
import { openMp3 } from './mp3/mp3';
import { openMp4 } from './mp4/mp4';
import { openOggOpus } from './opus/oggOpus';
import { cutBeforeAudio, damaged, notAudio } from './refusals';
import { findFirstFrame, MOST_LEADING_JUNK } from './syncedFrames';
import { readOuterTags } from './tags/outerTags';
import { openWav } from './wav';

async function openBody(reader: ByteReader, body: IndexRange, aac: AacDecoding): Promise<AudioStream> {
  const head = await reader.read(body.start, SIGNATURE_BYTES);
  const signature = codeAt(head, 0, SIGNATURE_BYTES);
  if (/^OggS.{24}OpusHead/s.test(signature)) return openOggOpus(reader, body);
  const refusal = foreignRefusal(signature);
  if (refusal) throw refusal;

  if (/^(RIFF|RIFX|RF64|BW64).{4}WAVE/s.test(signature)) return openWav(reader, body);
  if (/^FORM.{4}AIF[FC]/s.test(signature)) return openAiff(reader, body);
  if (/^\0.{3}(ftyp|moov|wide|free)/s.test(signature)) return openMp4(reader, body, aac);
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

/** Picks the reader by the file's bytes, never by its name. Taggers put ID3 and APE tags round any kind of file. */
export async function openStream(reader: ByteReader, aac: AacDecoding): Promise<AudioStream> {
  const { body, tags } = await readOuterTags(reader);
  if (body.start >= body.end) throw cutBeforeAudio();
  const stream = await openBody(reader, body, aac);
  stream.tags.push(...tags);
  return stream;
}
