import { ShortcutError } from './shortcutError';

/** Where the answer goes, after the x-callback-url convention. */
export interface Callbacks {
  success: string | null;
  error: string | null;
  cancel: string | null;
}

/**
 * `app://word/any/path`. With no dot, port or query after the scheme, it cannot name a site, carry another
 * address for a browser to open, or hand a command to the app that receives it.
 */
const APP_ADDRESS = /^([a-z][a-z\d+.-]{0,63}):\/\/\/?[a-z][a-z\d-]{0,63}(\/[\w/-]{0,255})?$/i;
/** Schemes that reach the network, files, a person or the system, rather than the app that called. */
const NOT_AN_APP =
  /^(.*https?|s?ftps?|wss?|smb|webcal|googlechromes?|file|content|shareddocuments|data|blob|about|javascript|intent|android-app|package|market|itms.*|(app-)?prefs|app-settings|tel(prompt)?|callto|sips?|facetime.*|(sms|mms)(to)?|imessage|mailto)$/i;

/** Refuses the whole link if it names an address that the app will not open, so that no work goes unanswered. */
export function readCallbacks(query: URLSearchParams, ownScheme: string): Callbacks {
  const read = (name: string): string | null => {
    const address = query.get(name);
    if (!address) return null;
    const scheme = APP_ADDRESS.exec(address)?.[1].toLowerCase();
    if (scheme === undefined || scheme === ownScheme || NOT_AN_APP.test(scheme)) {
      throw new ShortcutError(
        'bad-link',
        `The link’s ${name} must be another app’s address with no query, such as myapp://x-callback-url/done.`,
      );
    }
    return address;
  };
  return { success: read('x-success'), error: read('x-error'), cancel: read('x-cancel') };
}

export function answerUrl(address: string, answer: Record<string, string>): string {
  // Not URLSearchParams, which writes a space as "+", and iOS reads that as a plus sign.
  const pairs = Object.entries(answer).map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return `${address}?${pairs.join('&')}`;
}
