// The script of the phone's hidden page. It relays frames, and keeps base64 work off the worker's thread.
import { faultToText, frameToText, textToFrame } from './bridgeText';
import { startWorker } from './startWorker';

/** Put in by scripts/build-engine-page.ts. */
declare const WORKER_SOURCE: string;
declare const ReactNativeWebView: { postMessage(text: string): void };

/** Well under the number of arguments that a call may have. */
const RUN_BYTES = 8192;

function toBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let at = 0; at < bytes.length; at += RUN_BYTES)
    binary += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + RUN_BYTES));
  return btoa(binary);
}

function fromBase64(text: string): Uint8Array {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < bytes.length; at++) bytes[at] = binary.charCodeAt(at);
  return bytes;
}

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
