// The script of the phone's hidden page. It relays frames, and keeps base64 work off the worker's thread.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import { faultToText, frameToText, textToFrame } from './bridgeText';
import { startWorker } from './startWorker';

/** Put in by scripts/build-engine-page.ts. */
declare const WORKER_SOURCE: string;
declare const ReactNativeWebView: { postMessage(text: string): void };

const worker = startWorker(WORKER_SOURCE, 'app', {
  onFrame: ({ head, body }) => ReactNativeWebView.postMessage(frameToText({ head, body: body && toBase64(body) })),
  onFault: (fault) => ReactNativeWebView.postMessage(faultToText(fault)),
});

// iOS sends the event to `window` and Android to `document`. Capturing on `window` hears both.
window.addEventListener(
  'message',
  ({ data }: MessageEvent<string>) => {
    const { head, body } = textToFrame(data);
    worker.send({ head, body: body === undefined ? undefined : fromBase64(body) });
  },
  true,
);
