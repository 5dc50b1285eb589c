import type { PageDecoding } from './aacDecoding';

/** Runs on the page's main thread. The context has the stream's own rate, so that nothing is resampled. */
export const decodeOnPage: PageDecoding = async (adts, sampleRate) => {
  const audio = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(new Uint8Array(adts).buffer);
  return Array.from({ length: audio.numberOfChannels }, (_, channel) => audio.getChannelData(channel));
};
