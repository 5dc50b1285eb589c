// For Node only. The package is GPL and a development dependency, so nothing that the app bundles may import this.
import { decoder as createDecoder } from '@audio/decode-aac';

import type { AacConfig } from './aacConfig';
import type { AacDecoding } from './aacDecoding';

/** Ends a two-byte AudioSpecificConfig with "no SBR". Without it, FAAD2 doubles every rate of 24 kHz or less. */
const NO_SBR = [0x56, 0xe5, 0x00];

function descriptionFor({ description, hasSbr, channelLayout }: AacConfig): Uint8Array {
  return hasSbr || channelLayout === 0 ? description : Uint8Array.of(description[0], description[1], ...NO_SBR);
}

export const nodeAac: AacDecoding = async function* (config, batches) {
  const decoder = await createDecoder({ asc: descriptionFor(config) });
  try {
    // FAAD2 withholds the first packet's output, which is only the lead-in to the second.
    let withheld = config.packetFrames;
    for await (const batch of batches) {
      const { channelData } = decoder.decode(batch);
      if (withheld + (channelData[0]?.length ?? 0) !== batch.length * config.packetFrames) {
        throw new Error('An AAC packet did not decode.');
      }
      if (withheld > 0) yield [new Float32Array(withheld)];
      if (channelData.length > 0) yield channelData;
      withheld = 0;
    }
  } finally {
    decoder.free();
  }
};
