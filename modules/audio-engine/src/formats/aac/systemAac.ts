import type { AacConfig } from './aacConfig';
import type { AacDecoding, PageDecoding } from './aacDecoding';
import { pageAac } from './pageAac';
import { webCodecsAac, webCodecsConfig } from './webCodecsAac';
import { drain } from '../../drain';

async function worksWithWebCodecs(config: AacConfig): Promise<boolean> {
  if (typeof AudioDecoder === 'undefined') return false;
  if (!(await AudioDecoder.isConfigSupported(webCodecsConfig(config))).supported) return false;
  // WebKit says yes to every kind of AAC, and then fails on HE-AAC.
  if (!config.hasSbr) return true;
  return drain(webCodecsAac(config, [config.firstPackets])).then(
    () => true,
    () => false,
  );
}

/** The system's own AAC decoder, for a worker: WebCodecs, or the page's where that is missing (iOS before 26). */
export function systemAac(decodeOnPage: PageDecoding): AacDecoding {
  const choices = new WeakMap<AacConfig, boolean>();
  return async function* (config, batches) {
    if (!choices.has(config)) choices.set(config, await worksWithWebCodecs(config));
    yield* choices.get(config) ? webCodecsAac(config, batches) : pageAac(decodeOnPage, config, batches);
  };
}
