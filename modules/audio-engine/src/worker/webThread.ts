import type { StartThread } from '../thread';

export const startThread: StartThread = (script) => {
  const url = URL.createObjectURL(new Blob(['const port = self;', script], { type: 'text/javascript' }));
  const worker = new Worker(url);
  return {
    ask: (request, transfer) =>
      new Promise((resolve, reject) => {
        worker.onmessage = ({ data }) => resolve(data);
        worker.onerror = (event) => {
          // Or it would go on up, and end the engine's own worker.
          event.preventDefault();
          reject(new Error(event.message));
        };
        worker.postMessage(request, transfer);
      }),
    close: () => {
      worker.terminate();
      URL.revokeObjectURL(url);
    },
  };
};
