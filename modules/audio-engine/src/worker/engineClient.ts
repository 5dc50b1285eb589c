import { PauseGate } from '../job';
import type { TestSignal, WorkerCall, WorkerFault } from './protocol';
import { WorkerLost, WorkerSession, type Launch } from './workerSession';
import type { AudioEngine, EngineCall, JobOptions } from '../model/engine';
import { cancellation, EngineError } from '../model/errors';

/** A job that takes its worker down this often will do so again. */
const MAX_RUNS = 3;

export interface EngineHost<Body> {
  launch: Launch<Body>;
  /** What to tell the user. */
  explain: Record<WorkerFault, string>;
  files: { exists(path: string): Promise<boolean>; remove(path: string): Promise<void> };
}

export interface HostedEngine extends AudioEngine {
  /** Starts the worker, and has its code compiled, ahead of a call that is likely to come. */
  warmUp(): void;
  /** Writes the "Try a sample" song as a WAV, or another signal of "Check audio engine". */
  synthesize(output: string, signal?: TestSignal, options?: JobOptions): Promise<void>;
}

/** The AudioEngine as the app sees it. Job state lives here, so a lost worker is replaced and its jobs run again. */
export function createEngineClient<Body>({ launch, explain, files }: EngineHost<Body>): HostedEngine {
  const gate = new PauseGate();
  let session: WorkerSession<Body> | null = null;
  let isPaused = false;
  let pauses = 0;
  let rehearsal: AbortController | undefined;

  function liveSession(): WorkerSession<Body> {
    if (!session || session.isLost) {
      session = new WorkerSession(launch);
      session.setPaused(isPaused);
    }
    return session;
  }

  async function run(call: WorkerCall, file: string, request: object, options: JobOptions = {}): Promise<unknown> {
    const { signal } = options;
    if (call !== 'probe') rehearsal?.abort();
    const { output } = request as { output?: string | null };
    // A worker can be lost, or its job cancelled, after the output was committed and before the answer came.
    const ownOutput = output && !(await files.exists(output)) ? output : null;
    for (let runs = 0; ;) {
      await gate.pass(signal);
      if (signal?.aborted) throw cancellation();
      const pausesBefore = pauses;
      let fault: WorkerFault = 'stopped';
      try {
        const result = await liveSession().run(call, file, request, options);
        if (!signal?.aborted) return result;
      } catch (error) {
        if (!(error instanceof WorkerLost)) throw error;
        fault = error.fault;
      }
      if (ownOutput) await files.remove(ownOutput);
      if (signal?.aborted) throw cancellation();
      // Systems reclaim the pages of apps in the background, which says nothing about the job.
      if (pauses === pausesBefore) runs++;
      if (fault !== 'stopped' || runs === MAX_RUNS) throw new EngineError('engine-unavailable', explain[fault]);
    }
  }

  function remote<Call extends EngineCall>(call: Call): AudioEngine[Call] {
    return ((file: string, request: object, options?: JobOptions) =>
      run(call, file, request, options)) as AudioEngine[Call];
  }

  return {
    probe: remote('probe'),
    analyze: remote('analyze'),
    render: remote('render'),
    renderExcerpt: remote('renderExcerpt'),
    copyPlayable: remote('copyPlayable'),
    encode: remote('encode'),
    measure: remote('measure'),
    warmUp() {
      if (session && !session.isLost) return;
      rehearsal = new AbortController();
      // A real call will meet any failure again.
      liveSession()
        .run('rehearse', '', {}, { signal: rehearsal.signal })
        .catch(() => {});
    },
    synthesize: async (output, signal = 'song', options) =>
      void (await run('synthesize', output, { output, signal }, options)),
    setPaused(paused) {
      if (paused) pauses++;
      isPaused = paused;
      gate.setPaused(paused);
      session?.setPaused(paused);
    },
  };
}
