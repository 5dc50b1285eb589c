// React Native's own FormData over a `fetch` that reads it as NetworkingModule.kt and RCTNetworking.mm do.
import FormData from 'react-native/Libraries/Network/FormData';

import { device } from '../device';

function valueOf({ string, uri, headers }) {
  if (string !== undefined) return string;
  // A Blob has no URI, and Android refuses a file with no type.
  const isReadable = uri && headers['content-type'] && device.files.has(uri.replace('file:///app/', ''));
  if (!isReadable) throw new TypeError('Network request failed');
  return uri;
}

export const network = {
  FormData,
  /** What the server answers; `null` while it takes its time. */
  status: 204 as number | null,
  /** Each part's text, or its file's URI, by field. */
  posts: [] as Record<string, string>[],
  async fetch(url: string, { body, signal }) {
    network.posts.push(Object.fromEntries(body.getParts().map((part) => [part.fieldName, valueOf(part)])));
    const { status } = network;
    if (status !== null) return { status, ok: status < 300, url };
    return new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
  },
};
