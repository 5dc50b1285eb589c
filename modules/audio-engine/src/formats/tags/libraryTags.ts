import type { Input, MetadataTags } from 'mediabunny';

import { EngineError } from '../../model/errors';
import { codeAt } from '../bytes';
import { UNREADABLE_TAGS, type RawTag } from './sourceTags';

const THREE_GPP_TEXTS = ['titl', 'perf', 'auth', 'dscp'];

/** After a version and a language comes UTF-8, or UTF-16 behind its byte order mark (3GPP TS 26.244). */
function threeGppText(box: Uint8Array): string {
  const encoding = { 0xfe: 'utf-16be', 0xff: 'utf-16le' }[box[6]];
  return new TextDecoder(encoding).decode(box.subarray(6)).split('\0')[0];
}

function rawTags(name: string, value: unknown): RawTag[] {
  if (typeof value === 'string') return [[name, value]];
  if (name === 'TXXX' || name === 'TXX') return Object.entries(value as Record<string, string>);
  if (Array.isArray(value)) {
    return typeof value[0] === 'string' ? [[name, value.join(', ')]] : value.flatMap((each) => rawTags(name, each));
  }
  if (!(value instanceof Uint8Array)) return [[name, null]];
  if (name === 'rtng') return [[name, String(value.at(-1))]];
  if (THREE_GPP_TEXTS.includes(name)) return [[name, threeGppText(value)]];
  if (name === 'WOAS') return [[name, codeAt(value, 0, 256)]];
  // ID3's plain comment, which the library has read, has no description. iTunes keeps encoder data under its own.
  if (/^COMM?$/.test(name) && /^(\xff\xfe|\xfe\xff)?(\0|i\0?T\0?u\0?n)/.test(codeAt(value, 4, 12))) return [];
  return [[name, null]];
}

function flatten({ title = '', artist = '', comment = '', album = '', images = [], raw = {} }: MetadataTags): RawTag[] {
  const frontFirst = images.toSorted((a, b) => Number(b.kind === 'coverFront') - Number(a.kind === 'coverFront'));
  return [
    ...Object.entries(raw).flatMap(([name, value]) => rawTags(name, value)),
    ...Object.entries({ title, artist, comment, album }),
    ...frontFirst.map(({ data }): RawTag => ['APIC', data]),
  ];
}

/** The tags that mediabunny finds. Broken tags are no reason to turn good audio away, so they are only named. */
export async function readLibraryTags(input: Input): Promise<RawTag[]> {
  try {
    return flatten(await input.getMetadataTags());
  } catch (error) {
    if (error instanceof EngineError) throw error;
    return [UNREADABLE_TAGS];
  }
}
