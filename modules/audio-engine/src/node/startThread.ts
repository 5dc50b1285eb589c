import { Worker } from 'node:worker_threads';

import type { StartThread } from '../ports';

export const startThread: StartThread = (source, { onMessage, onFailure }) => {
  const script = `const self = require('node:worker_threads').parentPort;${source}`;
  // Without this process's loaders, which a bundled script does not need.
  const worker = new Worker(script, { eval: true, execArgv: [] });
  worker.on('message', onMessage).on('error', (error) => onFailure(error.message));
  return { post: (message, transfer) => worker.postMessage(message, transfer), stop: () => void worker.terminate() };
};
