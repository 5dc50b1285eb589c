import type { Artwork, SourceTags } from '../../model/source';
import { codeAt, crc32 } from '../bytes';
import type { Cover } from '../track';
import { generatorNoteIn } from './generatorNote';

/** A tag under the name that its format gives it. Its value is text, a picture, or `null` for anything else. */
export type RawTag = readonly [name: string, value: string | Uint8Array | null];

export const UNREADABLE_TAGS: RawTag = ['UNREADABLE', null];
/** FLAC holds no larger a picture, and many players show none. */
const LARGEST_COVER_BYTES = 16 * 2 ** 20;
/** No more of one tag is held in memory. */
export const LARGEST_TAG_BYTES = LARGEST_COVER_BYTES + 2 ** 20;

/** Each meaning with its names in ID3, MP4, 3GP, APE, Vorbis comments, RIFF INFO and AIFF, in upper case. */
const NAMES: Record<string, string> = {
  title: 'TIT2 TT2 ©NAM TITLE INAM NAME TITL',
  artist: 'TPE1 TP1 ©ART ARTIST IART PERF',
  author: 'AUTH',
  comment: '©CMT COMMENT DESCRIPTION ICMT ANNO DSCP',
  explicit: 'RTNG ITUNESADVISORY EXPLICIT',
  artwork: 'APIC PIC COVR METADATA_BLOCK_PICTURE COVER',
  album: 'TALB TAL ©ALB ALBUM ALBM IPRD',
  'album artist': 'TPE2 TP2 AART ALBUMARTIST ALBUM_ARTIST',
  genre: 'TCON TCO ©GEN GNRE GENRE IGNR',
  date: 'TDRC TYER TYE TDAT TDRL ©DAY DATE YEAR YRRC ICRD',
  'track number': 'TRCK TRK TRKN TRACKNUMBER TRACKTOTAL TRACK ITRK IPRT',
  'disc number': 'TPOS TPA DISK DISCNUMBER DISCTOTAL',
  composer: 'TCOM TCM ©WRT COMPOSER',
  copyright: 'TCOP TCR CPRT ©CPY COPYRIGHT ICOP (C)',
  publisher: 'TPUB TPB PUBLISHER LABEL ORGANIZATION',
  lyrics: 'USLT ULT SYLT ©LYR LYRICS UNSYNCEDLYRICS',
  ISRC: 'TSRC TRC ISRC',
  tempo: 'TBPM TBP TMPO BPM',
  chapters: 'CHAP CTOC CHPL',
  markers: 'CUE MARK ADTL',
  'loop points': 'SMPL',
  'broadcast details': 'BEXT IXML',
  location: '©XYZ LOCI',
  'tags that could not be read': 'UNREADABLE',
  // These describe the old encoding, and would be wrong on a new file.
  ignored:
    'TSSE TSS TENC TEN TLEN TFLT TAG REPLAYGAIN ©TOO ©SWR ISFT ENCODER VENDOR ITUNSMPB ITUNNORM PGAP CPIL ' +
    'MAJOR_BRAND MINOR_VERSION COMPATIBLE_BRANDS WAVEFORMATEXTENSIBLE_CHANNEL_MASK VOICE-MEMO-UUID',
};

const MEANINGS = new Map(
  Object.entries(NAMES).flatMap(([meaning, names]) => names.split(' ').map((name) => [name, meaning] as const)),
);

function meaningOf(name: string): string {
  // These two come with many endings, such as "Cover Art (Front)".
  const [stem] = /^(REPLAYGAIN|COVER(?= ART)|.*)/s.exec(name.trim().toUpperCase()) ?? [''];
  return MEANINGS.get(stem) ?? 'other tags';
}

function picturesIn(rawTags: readonly RawTag[]): Uint8Array[] {
  return rawTags.flatMap(([name, value]) =>
    value instanceof Uint8Array && meaningOf(name) === 'artwork' ? [value] : [],
  );
}

/** The first picture that exports can carry. Its type goes by its bytes, since tags often state the wrong one. */
export function coverIn(rawTags: readonly RawTag[]): Cover | undefined {
  for (const data of picturesIn(rawTags).filter(({ length }) => length <= LARGEST_COVER_BYTES)) {
    if (codeAt(data, 0, 3) === '\xff\xd8\xff') return { mimeType: 'image/jpeg', data };
    if (codeAt(data, 0) === '\x89PNG') return { mimeType: 'image/png', data };
  }
  return undefined;
}

function artworkOf({ mimeType, data }: Cover): Artwork {
  return { mimeType, sizeBytes: data.length, checksum: crc32(data) };
}

/** Where a file says a thing twice, the first one counts. */
export function toSourceTags(rawTags: readonly RawTag[]): SourceTags {
  const found = new Map<string, string>();
  const credits: string[] = [];
  for (const [name, value] of rawTags) {
    const meaning = meaningOf(name);
    const text = typeof value === 'string' ? value : '';
    if (value !== '' && !found.get(meaning)) found.set(meaning, text);
    if (text && !['title', 'album', 'lyrics', 'artwork'].includes(meaning)) credits.push(text);
  }
  const take = (meaning: string): string => {
    const value = found.get(meaning) ?? '';
    found.delete(meaning);
    return value;
  };
  found.delete('ignored');
  const cover = coverIn(rawTags);
  if (cover) found.delete('artwork');
  if (cover && picturesIn(rawTags).length > 1) found.set('other pictures', '');
  const advisory = take('explicit');
  return {
    title: take('title'),
    artist: take('artist') || take('author'),
    comment: take('comment'),
    // iTunes has 1 or 4 for explicit, 2 for a clean version and 0 for neither.
    explicit: advisory ? /^(1|4|true|yes)$/i.test(advisory) : null,
    artwork: cover ? artworkOf(cover) : null,
    generatorNote: generatorNoteIn(credits),
    otherTags: [...found.keys()],
  };
}
