import type { SourceTags } from '../../model/source';
import { generatorNoteIn } from './generatorNote';

/** A tag under the name that its format gives it. Its value is text, or `null` where it is something else. */
export type RawTag = readonly [name: string, value: string | null];

/** Each meaning with its names in ID3, MP4, Vorbis comments, RIFF INFO and AIFF, in upper case. */
const NAMES: Record<string, string> = {
  title: 'TIT2 TT2 ©NAM TITLE INAM NAME',
  artist: 'TPE1 TP1 ©ART ARTIST IART AUTH',
  comment: '©CMT COMMENT DESCRIPTION ICMT ANNO',
  explicit: 'RTNG ITUNESADVISORY EXPLICIT',
  artwork: 'APIC PIC COVR METADATA_BLOCK_PICTURE',
  album: 'TALB TAL ©ALB ALBUM IPRD',
  'album artist': 'TPE2 TP2 AART ALBUMARTIST ALBUM_ARTIST',
  genre: 'TCON TCO ©GEN GNRE GENRE IGNR',
  date: 'TDRC TYER TYE TDAT TDRL ©DAY DATE YEAR ICRD',
  'track number': 'TRCK TRK TRKN TRACKNUMBER TRACKTOTAL TRACK ITRK IPRT',
  'disc number': 'TPOS TPA DISK DISCNUMBER DISCTOTAL',
  composer: 'TCOM TCM ©WRT COMPOSER',
  copyright: 'TCOP TCR CPRT ©CPY COPYRIGHT ICOP (C)',
  publisher: 'TPUB TPB PUBLISHER LABEL ORGANIZATION',
  lyrics: 'USLT ULT SYLT ©LYR LYRICS UNSYNCEDLYRICS',
  ISRC: 'TSRC TRC ISRC',
  tempo: 'TBPM TBP TMPO BPM',
  chapters: 'CHAP CTOC',
  markers: 'CUE MARK',
  'loop points': 'SMPL',
  'broadcast details': 'BEXT IXML',
  // These describe the old encoding, and would be wrong on a new file.
  ignored:
    'TSSE TSS TENC TEN TLEN TFLT PRIV TAG COMM COM TXXX TXX ©TOO ©SWR ISFT ENCODER VENDOR ITUNSMPB ITUNNORM PGAP CPIL ' +
    'MAJOR_BRAND MINOR_VERSION COMPATIBLE_BRANDS WAVEFORMATEXTENSIBLE_CHANNEL_MASK VOICE-MEMO-UUID',
};

const MEANINGS = new Map(
  Object.entries(NAMES).flatMap(([meaning, names]) => names.split(' ').map((name) => [name, meaning] as const)),
);

/** Where a file says a thing twice, the first one counts. */
export function toSourceTags(rawTags: readonly RawTag[]): SourceTags {
  const found = new Map<string, string>();
  const credits: string[] = [];
  for (const [name, value] of rawTags) {
    const meaning = MEANINGS.get(name.trim().toUpperCase()) ?? (/^replaygain/i.test(name) ? 'ignored' : 'other tags');
    if (value !== '' && !found.get(meaning)) found.set(meaning, value ?? '');
    if (value && !['title', 'album', 'lyrics'].includes(meaning)) credits.push(value);
  }
  const take = (meaning: string): string | undefined => {
    const value = found.get(meaning);
    found.delete(meaning);
    return value;
  };
  found.delete('ignored');
  const advisory = take('explicit');
  return {
    title: take('title') ?? '',
    artist: take('artist') ?? '',
    comment: take('comment') ?? '',
    // iTunes has 1 or 4 for explicit, 2 for a clean version and 0 for neither.
    explicit: advisory ? /^(1|4|true|yes)$/i.test(advisory) : null,
    artwork: null,
    generatorNote: generatorNoteIn(credits),
    otherTags: [...found.keys()],
  };
}
