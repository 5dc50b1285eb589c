// The entry of an encoder's thread, which scripts/build-engine-page.ts bundles for every host.
import { openLibavAac, type EncodeSamples } from './libavAac';

export interface AacRequest {
  samples: Float32Array;
  sampleRate: number;
  channels: number;
}

export type AacReply = { packets: Uint8Array[] } | { failure: string };

let encode: EncodeSamples | undefined;

self.onmessage = async ({ data: { samples, sampleRate, channels } }: MessageEvent<AacRequest>) => {
  try {
    encode ??= await openLibavAac(sampleRate, channels);
    self.postMessage({ packets: encode(samples) } satisfies AacReply);
  } catch (error) {
    self.postMessage({ failure: String(error) } satisfies AacReply);
  }
};
