// The checks on a file's tags.
import { capitalized, flagged, listOf, passed, type CheckResult } from './checkResult';
import { storableTags } from '../export/tags';
import type { Measurement, Verification, VerifyRequest } from '../model/export';
import type { SourceTags } from '../model/source';

type CarriedTags = NonNullable<Verification['tags']>;

/** The tags that are set, by their plain names. */
function namedTags({ artwork, ...metadata }: CarriedTags): Map<string, string> {
  const { title, artist, explicit, aiNote } = storableTags(metadata);
  const tags = {
    title,
    artist,
    'explicit flag': explicit ? 'yes' : '',
    'AI-use note': aiNote,
    artwork: artwork ? `${artwork.sizeBytes} ${artwork.checksum}` : '',
  };
  return new Map(Object.entries(tags).filter(([, text]) => text !== ''));
}

function describeTags(tags: Map<string, string>): string {
  return capitalized(listOf([...tags.keys()]) || 'none');
}

export function readBackTags({ title, artist, explicit, comment, artwork }: SourceTags): CarriedTags {
  return { title, artist, explicit: explicit ?? false, aiNote: comment, artwork };
}

export function checkMetadata({ source: { tags } }: Measurement, { metadata, source }: VerifyRequest): CheckResult {
  const found = namedTags(readBackTags(tags));
  const wanted = metadata ? namedTags({ ...metadata, artwork: source.tags.artwork }) : new Map<string, string>();
  const values = { measured: describeTags(found), expected: describeTags(new Map([['title', ''], ...wanted])) };
  const lost = [...wanted.keys()].filter((name) => found.get(name) !== wanted.get(name));
  if (lost.length > 0) {
    return flagged('warn', values, {
      problem: `its ${listOf(lost)} did not read back as written`,
      meaning: 'Players will show missing or different details. The sound is not affected.',
      fix: 'Export again, and check the tags in the form.',
    });
  }
  if (!found.has('title')) {
    return flagged('warn', values, {
      problem: 'it has no title tag',
      meaning: 'Players will show the file name instead of a title. The sound is not affected.',
      fix: 'Enter a title, then export again.',
    });
  }
  return passed(values, `The tags read back from the file. Players will show “${found.get('title')}”.`);
}

/** What the source carried and the export does not. */
export function leftOut(source: SourceTags, file: SourceTags): string[] {
  const carried = ({ artwork, title, artist, comment, explicit, otherTags }: SourceTags): string[] => {
    const main = { artwork, title, artist, comment, 'explicit flag': explicit };
    return [...Object.entries(main).flatMap(([name, value]) => (value ? [name] : [])), ...otherTags];
  };
  // An export's comment is its AI-use note, which does not stand in for the source's own comment.
  const kept = carried({ ...file, comment: file.comment.includes(source.comment.trim()) ? file.comment : '' });
  return carried(source).filter((name) => !kept.includes(name));
}
