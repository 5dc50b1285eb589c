import type { AudioEngine, JobOptions, JobProgress } from '../model/engine';
import type { FilePorts } from '../ports';
import { CHUNK_BYTES } from './chunkedFiles';
import type { WorkerCall, WorkerFunctions } from './protocol';
import { writeSample } from '../sample/writeSample';

type Call = (file: string, request: never, options: JobOptions) => Promise<unknown>;

async function transfer(files: FilePorts, file: string, output: string): Promise<void> {
  const source = await files.open(file);
  const sink = await files.create(output);
  try {
    for (let at = 0; at < source.size; at += CHUNK_BYTES) await sink.write(await source.read(at, CHUNK_BYTES));
    await sink.commit();
  } catch (error) {
    await sink.discard();
    throw error;
  } finally {
    await source.close();
  }
}

/** The worker's half of the protocol. */
export function serveEngine(
  engine: AudioEngine,
  files: FilePorts,
  report: (job: number, progress: JobProgress) => void,
): WorkerFunctions {
  const running = new Map<number, AbortController>();

  function callNamed(call: WorkerCall): Call {
    if (call === 'synthesize') return (file) => writeSample(files, file);
    if (call === 'transfer') return (file, { output }: { output: string }) => transfer(files, file, output);
    return engine[call].bind(engine);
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
