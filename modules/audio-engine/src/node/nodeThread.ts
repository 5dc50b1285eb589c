import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { StartThread } from '../thread';

export const startThread: StartThread = (script) => {
  const worker = new Worker(`const port = require('node:worker_threads').parentPort;${script}`, {
    eval: true,
    // The script needs no loader, and makes too little garbage for the usual 48 MB of room.
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
  });
  return {
    ask: async (request, transfer) => {
      worker.postMessage(request, transfer);
      const [answer] = await once(worker, 'message');
      return answer;
    },
    close: () => void worker.terminate(),
  };
};
