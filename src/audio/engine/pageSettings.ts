// What the WebView is given to show, and what it may reach.
import { PAGE_READS_FILES } from '@/src/storage/files/pageStore';
import { uriOf } from '@/src/storage/files/phonePaths';
import { enginePage } from 'audio-engine/generated/enginePage';

/** Nothing is loaded from this address. It gives the inline page an origin that may start workers, or read files. */
export const PAGE_URL = PAGE_READS_FILES ? 'file:///android_asset/' : 'https://localhost/';

export interface PageSettings {
  source: { html: string; baseUrl: string };
  allowFileAccess: boolean;
  allowFileAccessFromFileURLs: boolean;
}

/** A policy can give a path only after a host, and `*` matches a `file:` URL's empty one. */
function readableFolders(): string {
  return ['data', 'cache'].map((area) => `${uriOf(area).replace('file://', 'file://*')}/`).join(' ');
}

export function pageSettings(): PageSettings {
  // A request must pass every policy of a page. This one narrows the page's own to the app's audio.
  const policy = `connect-src ${PAGE_READS_FILES ? readableFolders() : "'none'"}`;
  const html = `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${policy}">${enginePage}`;
  return {
    source: { html, baseUrl: PAGE_URL },
    allowFileAccess: PAGE_READS_FILES,
    allowFileAccessFromFileURLs: PAGE_READS_FILES,
  };
}
