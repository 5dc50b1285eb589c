import type { AacDecoding } from './aac/aacDecoding';
import { ADTS_FRAMING, openAdts } from './aac/adts';
import { openAiff } from './aiff';
import type { AudioStream } from './audioStream';
import type { ByteReader } from './byteReader';
import { codeAt } from './bytes';
import { openFlac } from './flac/flac';
import { foreignRefusal, SIGNATURE_BYTES } from './foreignKinds';
import { MP3_FRAMING } from './mp3/frameHeader';
import { openMp3 } from './mp3/mp3';
import { openMp4 } from './mp4/mp4';
import { cutBeforeAudio, damaged, notAudio } from './refusals';
import { findFirstFrame, MOST_LEADING_JUNK } from './syncedFrames';
import { readOuterTags, skipLeadingTags } from './tags/id3';
import { openWav } from './wav';

/** Picks the reader by the file's bytes, never by its name. */
export async function openStream(reader: ByteReader, aac: AacDecoding): Promise<AudioStream> {
  const start = await skipLeadingTags(reader);
  if (start >= reader.size) throw cutBeforeAudio();
  const head = await reader.read(start, SIGNATURE_BYTES);
  const refusal = foreignRefusal(head);
  if (refusal) throw refusal;

  const signature = codeAt(head, 0, 12);
  if (/^(RIFF|RIFX|RF64|BW64).{4}WAVE/s.test(signature)) return openWav(reader, start);
  if (/^FORM.{4}AIF[FC]/s.test(signature)) return openAiff(reader, start);
  if (/^\0.{3}(ftyp|moov|wide|free)/s.test(signature)) return openMp4(reader, start, aac);

  const { body, tags } = await readOuterTags(reader, start);
  if (signature.startsWith('fLaC')) return openFlac(reader, body, tags);

  // MP3 and ADTS have no signature, only frames, which may follow junk.
  for (const junkBytes of [0, MOST_LEADING_JUNK]) {
    const mp3 = await findFirstFrame(reader, body, MP3_FRAMING, junkBytes);
    if (mp3) return openMp3(mp3, tags);
    const adts = await findFirstFrame(reader, body, ADTS_FRAMING, junkBytes);
    if (adts) return openAdts(adts, tags, aac);
  }
  throw start > 0 ? damaged('it has tags but no readable audio') : notAudio(null);
}
