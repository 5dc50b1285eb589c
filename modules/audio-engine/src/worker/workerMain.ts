// The entry of the engine's worker, which scripts/build-engine-page.ts bundles for both hosts.
import { createEngine } from '../createEngine';
import { createEndpoint } from './endpoint';
import { opfsFiles } from './opfsFiles';
import { pageAt } from './pageServices';
import { phoneFiles } from './phoneFiles';
import type { AppFunctions, Frame, PhoneStore } from './protocol';
import { serveEngine } from './serveEngine';
import type { WorkerSetup } from './startWorker';
import { systemAac } from '../formats/aac/systemAac';

function send(frame: Frame<Uint8Array>): void {
  self.postMessage(frame, { transfer: frame.body ? [frame.body.buffer] : [] });
}

self.onmessage = ({ data: setup }: MessageEvent<WorkerSetup>) => {
  const functions = {};
  const { remote: app, receive } = createEndpoint<AppFunctions & PhoneStore<Uint8Array>, Uint8Array>(functions, send);
  const page = pageAt(setup.page);
  const files = setup.files === 'app' ? phoneFiles(app, page) : opfsFiles;
  const engine = createEngine({ files, aac: systemAac(page.decodeAac) });
  Object.assign(
    functions,
    serveEngine(engine, files, (job, progress) => void app.progress.asEvent(job, progress)),
  );
  self.onmessage = ({ data }: MessageEvent<Frame<Uint8Array>>) => receive(data);
  void app.ready.asEvent();
};
