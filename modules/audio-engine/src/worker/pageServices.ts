// What only a page's main thread can do. The worker asks for it over a port of its own.
import { createBirpc, type ChannelOptions } from 'birpc';

import type { PageDecoding } from '../formats/aac/aacDecoding';
import { decodeOnPage } from '../formats/aac/decodeOnPage';

export interface PageServices {
  decodeAac: PageDecoding;
  /** Part of a `file:` URL, or `null` where the page may not read it. */
  readRange(url: string, offset: number, length: number): Promise<ArrayBuffer | null>;
}

function channelOver(port: MessagePort): ChannelOptions & { timeout: number } {
  return {
    post: (message) => port.postMessage(message, message.r instanceof ArrayBuffer ? [message.r] : []),
    on: (listener) => void (port.onmessage = ({ data }) => listener(data)),
    timeout: -1,
  };
}

const services: PageServices = {
  // Not every browser can post a DOMException.
  decodeAac: (adts, sampleRate) =>
    decodeOnPage(adts, sampleRate).catch((error: unknown) => Promise.reject(new Error(String(error)))),
  // Android's WebView grants file access to a page's XMLHttpRequest, and not to `fetch`.
  readRange: (url, offset, length) =>
    new Promise((resolve) => {
      const request = new XMLHttpRequest();
      request.open('GET', url);
      request.setRequestHeader('Range', `bytes=${offset}-${offset + length - 1}`);
      request.responseType = 'arraybuffer';
      // More than was asked for would be the whole file, which may not fit in memory.
      request.onprogress = ({ loaded }) => loaded > length && request.abort();
      request.onloadend = () => resolve(request.response);
      request.send();
    }),
};

export function servePage(port: MessagePort): void {
  createBirpc<object, PageServices>(services, channelOver(port));
}

export function pageAt(port: MessagePort): PageServices {
  return createBirpc<PageServices>({}, channelOver(port));
}
