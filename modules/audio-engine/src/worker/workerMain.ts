// The entry of the engine's worker, which scripts/build-engine-page.ts bundles for both hosts.
import { createEngine } from '../createEngine';
import { chunkedFiles } from './chunkedFiles';
import { createEndpoint } from './endpoint';
import { opfsStore } from './opfsStore';
import { pageDecoder } from './pageServices';
import type { AppFunctions, ChunkStore, Frame } from './protocol';
import { serveEngine } from './serveEngine';
import type { WorkerSetup } from './startWorker';
import { systemAac } from '../formats/aac/systemAac';

function send(frame: Frame<Uint8Array>): void {
  self.postMessage(frame, { transfer: frame.body ? [frame.body.buffer] : [] });
}

self.onmessage = ({ data: setup }: MessageEvent<WorkerSetup>) => {
  const functions = {};
  const { remote: app, receive } = createEndpoint<AppFunctions & ChunkStore<Uint8Array>, Uint8Array>(functions, send);
  const files = chunkedFiles(setup.files === 'opfs' ? opfsStore() : app);
  const engine = createEngine({ files, aac: systemAac(pageDecoder(setup.pageAudio)) });
  Object.assign(
    functions,
    serveEngine(engine, files, (job, progress) => void app.progress.asEvent(job, progress)),
  );
  self.onmessage = ({ data }: MessageEvent<Frame<Uint8Array>>) => receive(data);
  void app.ready.asEvent();
};
