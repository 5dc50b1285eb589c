import type { Input, MetadataTags } from 'mediabunny';

import type { RawTag } from './sourceTags';
import { EngineError } from '../../model/errors';

function flatten({ title, artist, comment, images, raw = {} }: MetadataTags): RawTag[] {
  const tags: RawTag[] = [
    ['TITLE', title ?? ''],
    ['ARTIST', artist ?? ''],
    ['COMMENT', comment ?? ''],
  ];
  if (images?.length) tags.push(['APIC', null]);
  for (const [name, value] of Object.entries(raw)) {
    if (name === 'TXXX' || name === 'TXX') tags.push(...Object.entries(value as Record<string, string>));
    else if (name === 'rtng' && value instanceof Uint8Array) tags.push([name, String(value.at(-1))]);
    else tags.push([name, typeof value === 'string' ? value : null]);
  }
  return tags;
}

/** The tags that mediabunny finds. Broken tags are no reason to turn good audio away, so they read as none. */
export async function readLibraryTags(input: Input): Promise<RawTag[]> {
  try {
    return flatten(await input.getMetadataTags());
  } catch (error) {
    if (error instanceof EngineError) throw error;
    return [];
  }
}
