// Runs on a page's main thread: the web app's, or the phone's hidden page.
import { servePage } from './pageServices';
import type { Frame, WorkerFault } from './protocol';

/** The worker's first message. */
export interface WorkerSetup {
  files: 'opfs' | 'app';
  page: MessagePort;
}

/** What a host tells the app's side about its worker. */
export interface WorkerListener<Body> {
  onFrame(frame: Frame<Body>): void;
  onFault(fault: WorkerFault): void;
}

export interface WorkerHandle<Body> {
  send(frame: Frame<Body>): void;
  /** Settles once the worker can change no more files. */
  stop(): Promise<void> | void;
}

/** A module whose only content is a function type that gives a 128-bit vector. */
const SIMD_PROBE = [0, 97, 115, 109, 1, 0, 0, 0, 1, 5, 1, 96, 0, 1, 123];

function obstacle(): WorkerFault | null {
  if (typeof WebAssembly === 'undefined') return 'no-webassembly';
  // SIMD came with iOS 16.4, and `toSorted` with Chromium 110: the oldest that the worker is built for.
  return WebAssembly.validate(new Uint8Array(SIMD_PROBE)) && 'toSorted' in Array.prototype ? null : 'outdated';
}

export function startWorker(
  source: string,
  files: WorkerSetup['files'],
  { onFrame, onFault }: WorkerListener<Uint8Array>,
): WorkerHandle<Uint8Array> {
  const fault = obstacle();
  if (fault) {
    void Promise.resolve(fault).then(onFault);
    return { send: () => {}, stop: () => {} };
  }
  const url = URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
  const worker = new Worker(url);
  const { port1, port2 } = new MessageChannel();
  servePage(port1);
  worker.onmessage = ({ data }: MessageEvent<Frame<Uint8Array>>) => onFrame(data);
  worker.onerror = () => onFault('stopped');
  worker.postMessage({ files, page: port2 } satisfies WorkerSetup, [port2]);
  return {
    send: (frame) => worker.postMessage(frame, frame.body ? [frame.body.buffer] : []),
    stop: () => {
      worker.terminate();
      port1.close();
      URL.revokeObjectURL(url);
    },
  };
}
