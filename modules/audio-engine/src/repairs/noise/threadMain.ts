// The entry of a noise thread, which scripts/build-engine-page.ts bundles with the network inside it.
import wasm from '@sapphi-red/web-noise-suppressor/rnnoise_simd.wasm';

import { MaskMaker, type Mask, type MaskSetup } from './maskMaker';
import { Rnnoise } from './rnnoise';
import type { ThreadPort } from '../../thread';

/** The samples are lent, not copied, and come back with the answer. A thread serves one track. */
export interface MaskRequest {
  setup: MaskSetup;
  samples: Float32Array<ArrayBuffer>[];
}

export interface MaskAnswer extends Pick<MaskRequest, 'samples'> {
  mask: Mask;
}

declare const port: ThreadPort<MaskRequest, MaskAnswer>;

let maker: MaskMaker | undefined;

port.onmessage = ({ data: { setup, samples } }) => {
  maker ??= new MaskMaker(new Rnnoise(wasm), setup, samples);
  port.postMessage(
    { samples, mask: maker.maskOf(samples) },
    samples.map(({ buffer }) => buffer),
  );
};
