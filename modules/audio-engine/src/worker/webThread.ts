import { OwedAnswers, type Thread } from '../thread';

export function startThread<Request, Answer>(script: string): Thread<Request, Answer> {
  const url = URL.createObjectURL(new Blob(['const port = self;', script], { type: 'text/javascript' }));
  const worker = new Worker(url);
  const owed = new OwedAnswers<Answer>();
  worker.onmessage = ({ data }) => owed.give(data);
  worker.onerror = (event) => {
    // Or it would go on up, and end the engine's own worker.
    event.preventDefault();
    owed.fail(new Error(event.message));
  };
  return {
    ask: (request, transfer) => {
      worker.postMessage(request, transfer);
      return owed.next();
    },
    close: () => {
      worker.terminate();
      URL.revokeObjectURL(url);
    },
  };
}
