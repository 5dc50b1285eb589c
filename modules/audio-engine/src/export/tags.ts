import type { ExportMetadata } from '../model/export';
import type { SourceTags } from '../model/source';

/** A NUL would end a tag early, and half a surrogate pair has no UTF-8 form. */
function storableText(text: string): string {
  return Array.from(text)
    .filter((char) => !/^[\0\ud800-\udfff]$/.test(char))
    .join('')
    .trim();
}

/** The tags as a file can hold them, which is also how they must read back. */
export function storableTags({ title, artist, explicit, aiNote }: ExportMetadata): ExportMetadata {
  return { title: storableText(title), artist: storableText(artist), explicit, aiNote: storableText(aiNote) };
}

/** What an export carries unless the user says otherwise. An ordinary comment is not taken for an AI-use note. */
export function suggestedTags(tags: SourceTags, projectName: string): ExportMetadata {
  return {
    title: tags.title || projectName,
    artist: tags.artist,
    explicit: tags.explicit ?? false,
    aiNote: tags.generatorNote,
  };
}
