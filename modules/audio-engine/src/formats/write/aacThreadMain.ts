// The entry of an encoder's thread, which scripts/build-engine-page.ts bundles for every host.
import { openLibavAac, type EncodeSamples } from './libavAac';

export interface AacRequest {
  samples: Float32Array<ArrayBuffer>;
  sampleRate: number;
  channels: number;
}

/** `buffer` is the request's, handed back. A new one for each run would pile up until the thread collects garbage. */
export type AacReply = { packets: Uint8Array[]; buffer: ArrayBuffer } | { failure: string };

let encode: EncodeSamples | undefined;

self.onmessage = async ({ data: { samples, sampleRate, channels } }: MessageEvent<AacRequest>) => {
  try {
    encode ??= await openLibavAac(sampleRate, channels);
    const { buffer } = samples;
    self.postMessage({ packets: encode(samples), buffer } satisfies AacReply, { transfer: [buffer] });
  } catch (error) {
    self.postMessage({ failure: String(error) } satisfies AacReply);
  }
};
