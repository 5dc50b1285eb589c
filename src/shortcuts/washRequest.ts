import { z } from 'zod';

import { EXPORT_FORMAT_IDS, PRESET_IDS } from 'audio-engine';

import { ShortcutError } from './shortcutError';

const FILE_RULE = 'The link’s file must be the name of a file in the shortcut folder, with no path.';

const requestSchema = z.object({
  // One name and nothing else. A leading dot would reach the folder that holds the projects on iOS.
  file: z.string(FILE_RULE).regex(/^[^./\\\0-\x1f][^/\\\0-\x1f]{0,254}$/, FILE_RULE),
  preset: z.enum(PRESET_IDS, `The link’s preset must be one of: ${PRESET_IDS.join(', ')}.`).optional(),
  format: z.enum(EXPORT_FORMAT_IDS, `The link’s format must be one of: ${EXPORT_FORMAT_IDS.join(', ')}.`).optional(),
});

/** What a link asks for. The settings fill in what it leaves out. */
export type WashRequest = z.infer<typeof requestSchema>;

export function queryOf(link: string): URLSearchParams {
  const query = /\?([^#]*)/.exec(link)?.[1] ?? '';
  // Shortcuts leaves a plus sign in a file name as it is, and never writes one for a space.
  return new URLSearchParams(query.replace(/\+/g, '%2B'));
}

export function readWashRequest(query: URLSearchParams): WashRequest {
  // A variable that was left unset in Shortcuts arrives as an empty value.
  const given = [...query].filter(([, value]) => value !== '');
  const request = requestSchema.safeParse(Object.fromEntries(given));
  if (!request.success) throw new ShortcutError('bad-link', request.error.issues[0].message);
  return request.data;
}
