import sanitize from 'sanitize-filename';
import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/src/storage/records';
import { EXPORT_FORMATS, type ExportFormat } from 'audio-engine';

const UNTITLED = 'Untitled';
/** File systems allow 255 bytes. This leaves room for a number and an extension. */
const MAX_STEM_BYTES = 200;
// Half an emoji cannot be stored as UTF-8, and a direction override can disguise a file's extension.
const UNSHOWABLE = /[\ud800-\udfff\u202a-\u202e\u2066-\u2069]/gu;
const LINE_BREAKING = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]+/g;
const AUDIO_EXTENSION = /\.(wave?|aif[fc]?|flac|mp[34]|m4[ab]|aac|opus|og[ag]|mov|qta|3gp)$/i;

function asOneLine(text: string): string {
  return text.replace(UNSHOWABLE, '').replace(LINE_BREAKING, ' ').trim();
}

export const projectNameSchema = z
  .string()
  .overwrite(asOneLine)
  .min(1, 'Enter a name.')
  .refine((name) => [...name].length <= MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

/** Android often hands over a file under a bare number, and then its title tag is the better name. */
export function projectNameOf(fileName: string, title = ''): string {
  const named = asOneLine(fileName);
  const stem = (!named.includes('.') && asOneLine(title)) || named.replace(AUDIO_EXTENSION, '');
  return [...stem].slice(0, MAX_NAME_LENGTH).join('').trim() || UNTITLED;
}

/** Any text as a file name that is safe everywhere, numbered if it is one of `taken`. */
export function exportFileName(typed: string, format: ExportFormat, taken: readonly string[]): string {
  // A leading dot would hide the file.
  const wanted = asOneLine(typed)
    .replace(AUDIO_EXTENSION, '')
    .replace(/^[.\s]+/, '');
  const stem = sanitize(truncateUtf8(wanted, MAX_STEM_BYTES).trim(), { replacement: '_' }) || UNTITLED;
  // Phones' shared folders ignore case and how an accent is composed.
  const folded = (name: string): string => name.normalize().toLowerCase();
  const used = new Set(taken.map(folded));
  for (let copy = 1; ; copy++) {
    const name = `${stem}${copy > 1 ? ` (${copy})` : ''}.${EXPORT_FORMATS[format].extension}`;
    if (!used.has(folded(name))) return name;
  }
}

function truncateUtf8(text: string, maxBytes: number): string {
  const characters = [...text].slice(0, maxBytes);
  while (new TextEncoder().encode(characters.join('')).length > maxBytes) characters.pop();
  return characters.join('');
}
