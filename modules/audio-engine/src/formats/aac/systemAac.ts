import type { AacConfig } from './aacConfig';
import type { AacDecoding, PageDecoding } from './aacDecoding';
import { pageAac } from './pageAac';
import { webCodecsAac, webCodecsConfig } from './webCodecsAac';

async function hasWebCodecsFor(config: AacConfig): Promise<boolean> {
  if (typeof AudioDecoder === 'undefined') return false;
  return (await AudioDecoder.isConfigSupported(webCodecsConfig(config))).supported === true;
}

/** The system's own AAC decoder, for a worker: WebCodecs, or the page's where that is missing (iOS before 26). */
export function systemAac(decodeOnPage: PageDecoding): AacDecoding {
  return async function* (config, batches) {
    yield* (await hasWebCodecsFor(config)) ? webCodecsAac(config, batches) : pageAac(decodeOnPage, config, batches);
  };
}
