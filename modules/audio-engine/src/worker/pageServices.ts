// `decodeAudioData` exists only on a page's main thread, so the worker asks its page over a port of its own.
import { createBirpc, type ChannelOptions } from 'birpc';

import type { PageDecoding } from '../formats/aac/aacDecoding';
import { decodeOnPage } from '../formats/aac/decodeOnPage';

interface PageAudio {
  decode: PageDecoding;
}

function channelOver(port: MessagePort): ChannelOptions & { timeout: number } {
  return {
    post: (message) => port.postMessage(message),
    on: (listener) => void (port.onmessage = ({ data }) => listener(data)),
    timeout: -1,
  };
}

/** Not every browser can post a DOMException. */
const decode: PageDecoding = (adts, sampleRate) =>
  decodeOnPage(adts, sampleRate).catch((error: unknown) => Promise.reject(new Error(String(error))));

export function servePageAudio(port: MessagePort): void {
  createBirpc<object, PageAudio>({ decode }, channelOver(port));
}

export function pageDecoder(port: MessagePort): PageDecoding {
  return createBirpc<PageAudio>({}, channelOver(port)).decode;
}
