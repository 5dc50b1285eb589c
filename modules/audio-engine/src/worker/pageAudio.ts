// `decodeAudioData` exists only on a page's main thread, so the worker asks its page over a port of its own.
import { createBirpc, type ChannelOptions } from 'birpc';

interface PageAudio {
  decode(file: Uint8Array, sampleRate: number): Promise<Float32Array[]>;
}

function channelOver(port: MessagePort): ChannelOptions & { timeout: number } {
  return {
    post: (message) => port.postMessage(message),
    on: (listener) => void (port.onmessage = ({ data }) => listener(data)),
    timeout: -1,
  };
}

async function decode(file: Uint8Array, sampleRate: number): Promise<Float32Array[]> {
  // A context at the file's own rate does not resample it.
  const audio = await new OfflineAudioContext(1, 1, sampleRate)
    .decodeAudioData(file.slice().buffer)
    .catch((error: unknown) => Promise.reject(new Error(`The system could not decode the audio: ${error}`)));
  return Array.from({ length: audio.numberOfChannels }, (_, channel) => audio.getChannelData(channel));
}

export function servePageAudio(port: MessagePort): void {
  createBirpc<object, PageAudio>({ decode }, channelOver(port));
}

export function pageDecoder(port: MessagePort): PageAudio['decode'] {
  return createBirpc<PageAudio>({}, channelOver(port)).decode;
}
