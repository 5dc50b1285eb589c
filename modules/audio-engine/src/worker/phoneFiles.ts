// The worker's files on a phone, where the bridge to the app is the slowest part of a job.
import { chunkedFiles } from './chunkedFiles';
import type { PageServices } from './pageServices';
import { Chunk, type PhoneStore } from './protocol';
import type { FilePorts } from '../ports';

type Store = PhoneStore<Uint8Array>;
type Page = Pick<PageServices, 'readRange'>;

/**
 * Android delivers each message as a script, and V8 keeps the scripts that it has compiled. A file sent that way
 * stays in memory, so there the page reads it from the disk.
 */
function rangeReader(app: Store, page: Page): Store['read'] {
  const urls = new Map<string, Promise<string | null>>();
  return async (path, offset, length) => {
    if (!urls.has(path)) urls.set(path, app.urlOf(path));
    const url = await urls.get(path);
    const range = url ? await page.readRange(url, offset, length) : null;
    return range?.byteLength === length ? new Chunk(new Uint8Array(range)) : app.read(path, offset, length);
  };
}

export function phoneFiles(app: Store, page: Page): FilePorts {
  const { sizeOf, begin, write, commit, discard, remove, md5Of } = app;
  return { ...chunkedFiles({ sizeOf, begin, write, commit, discard, remove, read: rangeReader(app, page) }), md5Of };
}
