// The script of the phone's hidden page. It relays frames, and keeps base64 work off the worker's thread.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import { faultToText, frameToText } from './bridgeText';
import type { Frame } from './protocol';
import { startWorker } from './startWorker';

/** Put in by scripts/build-engine-page.ts. */
declare const WORKER_SOURCE: string;
declare const ReactNativeWebView: { postMessage(text: string): void };

const worker = startWorker(WORKER_SOURCE, 'app', {
  onFrame: ({ head, body }) => ReactNativeWebView.postMessage(frameToText({ head, body: body && toBase64(body) })),
  onFault: (fault) => ReactNativeWebView.postMessage(faultToText(fault)),
});

Object.assign(window, {
  receiveFrame: ({ head, body }: Frame<string>) =>
    worker.send({ head, body: body === undefined ? undefined : fromBase64(body) }),
});
