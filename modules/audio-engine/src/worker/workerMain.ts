// The entry of the engine's worker, which scripts/build-engine-page.ts bundles for both hosts.
import { createEngine } from '../createEngine';
import { chunkedFiles } from './chunkedFiles';
import { createEndpoint } from './endpoint';
import { opfsStore } from './opfsStore';
import { pageAt } from './pageServices';
import { phoneFiles } from './phoneFiles';
import type { AppFunctions, Frame, PhoneStore } from './protocol';
import { serveEngine } from './serveEngine';
import type { WorkerSetup } from './startWorker';
import { planExport } from '../export/plan';
import { systemAac } from '../formats/aac/systemAac';
import type { AudioEngine } from '../model/engine';

function send(frame: Frame<Uint8Array>): void {
  self.postMessage(frame, { transfer: frame.body ? [frame.body.buffer] : [] });
}

self.onmessage = ({ data: setup }: MessageEvent<WorkerSetup>) => {
  const functions = {};
  const { remote: app, receive } = createEndpoint<AppFunctions & PhoneStore<Uint8Array>, Uint8Array>(functions, send);
  const page = pageAt(setup.page);
  const phone = setup.files === 'app' ? phoneFiles(app, page) : null;
  const files = phone ?? chunkedFiles(opfsStore());
  const engine = createEngine({ files, aac: systemAac(page.decodeAac) });
  const encode: AudioEngine['encode'] = (file, request, options) => {
    phone?.expectReadBack(request.output, planExport(request.profile.source, request).estimatedBytes);
    return engine.encode(file, request, options);
  };
  Object.assign(
    functions,
    serveEngine({ ...engine, encode }, files, (job, progress) => void app.progress.asEvent(job, progress)),
  );
  self.onmessage = ({ data }: MessageEvent<Frame<Uint8Array>>) => receive(data);
  void app.ready.asEvent();
};
