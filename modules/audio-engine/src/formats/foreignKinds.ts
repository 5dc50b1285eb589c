import { notAudio, unsupported } from './refusals';
import type { EngineError } from '../model/errors';

/** Enough for three packets of a transport stream. */
export const SIGNATURE_BYTES = 400;

const OTHER_MEDIA: [RegExp, string][] = [
  [/^OggS.{25}vorbis/s, 'an Ogg Vorbis file'],
  [/^OggS/, 'an Ogg file'],
  [/^\x1aE\xdf\xa3/, 'a WebM or Matroska file'],
  [/^0&\xb2u/, 'a Windows Media file'],
  [/^caff/, 'a Core Audio (CAF) file'],
  [/^riff.\x91/, 'a Wave64 file'],
  [/^RIFF.{4}AVI /s, 'an AVI video'],
  [/^#!AMR/, 'an AMR recording'],
  [/^\.snd/, 'a Sun AU file'],
  [/^MAC /, "a Monkey's Audio file"],
  [/^wvpk/, 'a WavPack file'],
  [/^(DSD |FRM8)/, 'a DSD file'],
  [/^\x0bw/, 'a Dolby Digital (AC-3) file'],
  [/^MThd/, 'a MIDI file'],
  [/^FLV\x01/, 'a Flash video'],
  [/^\0\0\x01\xba/, 'an MPEG video'],
  [/^(G[\0-\x1f@-_].{186}){2}G/s, 'an MPEG transport stream'],
];

const NOT_MEDIA: [RegExp, string][] = [
  [/^(\x89PNG|\xff\xd8\xff|GIF8|RIFF.{4}WEBP|.{4}ftyp(heic|mif1|avif))/s, 'a picture'],
  [/^%PDF/, 'a PDF document'],
  [/^PK\x03\x04/, 'a ZIP archive'],
  [/^\s*<(!doctype html|html)/i, 'a web page'],
];

/** The refusal for a kind of file that is known by its first bytes and is not read. */
export function foreignRefusal(signature: string): EngineError | null {
  const kindIn = (kinds: [RegExp, string][]): string | undefined =>
    kinds.find(([pattern]) => pattern.test(signature))?.[1];
  const media = kindIn(OTHER_MEDIA);
  if (media) return unsupported(media);
  const other = kindIn(NOT_MEDIA);
  return other ? notAudio(other) : null;
}
