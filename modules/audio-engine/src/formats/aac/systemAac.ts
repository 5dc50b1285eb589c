import type { AacConfig } from './aacConfig';
import type { AacDecoding, PageDecoding } from './aacDecoding';
import { countingPackets, decodeInRuns, type RunDecoder } from './aacRuns';
import { adtsHeader } from './adts';
import { webCodecsAac, webCodecsConfig } from './webCodecsAac';
import { joinBytes } from '../bytes';

async function worksWithWebCodecs(config: AacConfig): Promise<boolean> {
  if (typeof AudioDecoder === 'undefined') return false;
  if (!(await AudioDecoder.isConfigSupported(webCodecsConfig(config))).supported) return false;
  // WebKit says yes to every kind of AAC, and then fails on HE-AAC.
  if (!config.hasSbr) return true;
  return webCodecsAac(config, config.firstPackets).then(
    () => true,
    () => false,
  );
}

/** The system's own AAC decoder, for a worker: WebCodecs, or the page's where that is missing (iOS before 26). */
export function systemAac(decodeOnPage: PageDecoding): AacDecoding {
  const chosen = new WeakMap<AacConfig, Promise<RunDecoder>>();
  async function choose(config: AacConfig): Promise<RunDecoder> {
    const asFile: RunDecoder = (packets) =>
      decodeOnPage(
        joinBytes(packets.flatMap((packet) => [adtsHeader(config, packet.length), packet])),
        config.sampleRate,
      );
    return countingPackets(
      (await worksWithWebCodecs(config)) ? (packets) => webCodecsAac(config, packets) : asFile,
      config,
    );
  }
  return async function* (config, batches) {
    if (!chosen.has(config)) chosen.set(config, choose(config));
    yield* decodeInRuns(await chosen.get(config)!, config, batches);
  };
}
