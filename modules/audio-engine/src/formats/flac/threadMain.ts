// The entry of the FLAC decoder's thread, which scripts/build-engine-page.ts bundles.
import { decodeWindow, type DecodedWindow, type FlacWindow } from './frameDecoder';
import type { ThreadPort } from '../../thread';

declare const port: ThreadPort<FlacWindow, DecodedWindow>;

port.onmessage = ({ data }) =>
  port.postMessage(
    decodeWindow(data),
    data.samples.map(({ buffer }) => buffer),
  );
