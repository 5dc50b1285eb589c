import { Job } from '../job';
import type { TestSignal, WorkerCall, WorkerFunctions } from './protocol';
import { rehearse } from './rehearsal';
import { synthesize } from './synthesize';
import type { AudioEngine, JobOptions, JobProgress } from '../model/engine';
import type { FilePorts } from '../ports';

type Call = (file: string, request: never, options: JobOptions) => Promise<unknown>;

/** The worker's half of the protocol. */
export function serveEngine(
  engine: AudioEngine,
  files: FilePorts,
  report: (job: number, progress: JobProgress) => void,
): WorkerFunctions {
  const running = new Map<number, AbortController>();

  function callNamed(call: WorkerCall): Call {
    if (call === 'rehearse') return (_file, _request, { signal }) => rehearse(files, new Job({ signal }));
    if (call !== 'synthesize') return engine[call].bind(engine);
    return (file, { signal }: { signal: TestSignal }, options) => synthesize(files, file, signal, new Job(options));
  }

  return {
    async run(job, call, file, request) {
      const controller = new AbortController();
      running.set(job, controller);
      try {
        const onProgress = (progress: JobProgress): void => report(job, progress);
        return await callNamed(call)(file, request as never, { signal: controller.signal, onProgress });
      } finally {
        running.delete(job);
      }
    },
    cancel: (job) => running.get(job)?.abort(),
    setPaused: (paused) => engine.setPaused(paused),
    ping: () => {},
  };
}
