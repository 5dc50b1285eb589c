import { createEndpoint, type Endpoint } from './endpoint';
import type { AppFunctions, ChunkStore, WorkerCall, WorkerFault, WorkerFunctions } from './protocol';
import type { WorkerHandle, WorkerListener } from './startWorker';
import type { JobOptions } from '../model/engine';
import { cancellation } from '../model/errors';

const WATCH_MS = 5000;
/** Counted in ticks and not by the clock, which runs on while the app is suspended. */
const SILENT_TICKS = 8;

/** A worker that a host has started. */
export interface HostedWorker<Body> extends WorkerHandle<Body> {
  /** The files that the app serves to a worker that has none of its own. */
  store?: ChunkStore<Body>;
}

export type Launch<Body> = (listener: WorkerListener<Body>) => HostedWorker<Body>;

export class WorkerLost extends Error {
  constructor(readonly fault: WorkerFault) {
    super(fault);
  }
}

interface Running {
  options: JobOptions;
  /** Sends the call, once the worker is ready. */
  start(): void;
  fail(error: Error): void;
}

/** The life of one worker, from the app's side. When the worker is lost, its calls reject with `WorkerLost`. */
export class WorkerSession<Body> {
  private state: 'starting' | 'ready' | 'lost' = 'starting';
  private readonly worker: HostedWorker<Body>;
  private readonly endpoint: Endpoint<WorkerFunctions, Body>;
  private readonly jobs = new Map<number, Running>();
  private lastJob = 0;
  private paused = false;
  private silentTicks = 0;
  private watch: ReturnType<typeof setInterval> | undefined;

  constructor(launch: Launch<Body>) {
    this.worker = launch({
      onFrame: (frame) => {
        this.silentTicks = 0;
        if (!this.isLost) this.endpoint.receive(frame);
      },
      onFault: (fault) => void this.lose(fault),
    });
    const functions: AppFunctions = {
      ready: () => this.becomeReady(),
      progress: (job, progress) => this.jobs.get(job)?.options.onProgress?.(progress),
    };
    this.endpoint = createEndpoint({ ...this.worker.store, ...functions }, (frame) => {
      if (!this.isLost) this.worker.send(frame);
    });
  }

  get isLost(): boolean {
    return this.state === 'lost';
  }

  async run(call: WorkerCall, file: string, request: object, options: JobOptions): Promise<unknown> {
    const job = ++this.lastJob;
    const { remote } = this.endpoint;
    const cancel = (): void => {
      if (this.state === 'ready') void remote.cancel.asEvent(job);
      else if (this.state === 'starting') this.jobs.get(job)?.fail(cancellation());
    };
    options.signal?.addEventListener('abort', cancel);
    this.watch ??= setInterval(() => this.checkPulse(), WATCH_MS);
    try {
      return await new Promise((resolve, fail) => {
        const start = (): void => void remote.run(job, call, file, request).then(resolve, fail);
        this.jobs.set(job, { options, start, fail });
        if (this.state === 'ready') start();
      });
    } finally {
      options.signal?.removeEventListener('abort', cancel);
      this.jobs.delete(job);
      if (this.jobs.size === 0) this.stopWatching();
    }
  }

  setPaused(paused: boolean): void {
    this.paused = paused;
    if (this.state === 'ready') void this.endpoint.remote.setPaused.asEvent(paused);
  }

  private becomeReady(): void {
    // A second greeting is from a page that the system reloaded without a word, and that knows of no job.
    if (this.state !== 'starting') return void this.lose('stopped');
    this.state = 'ready';
    this.setPaused(this.paused);
    this.jobs.forEach(({ start }) => start());
  }

  private checkPulse(): void {
    if (this.paused) return;
    if (++this.silentTicks >= SILENT_TICKS) void this.lose('stopped');
    else if (this.state === 'ready') void this.endpoint.remote.ping();
  }

  private stopWatching(): void {
    clearInterval(this.watch);
    this.watch = undefined;
    this.silentTicks = 0;
  }

  private async lose(fault: WorkerFault): Promise<void> {
    if (this.isLost) return;
    this.state = 'lost';
    try {
      await this.worker.stop();
    } finally {
      this.jobs.forEach(({ fail }) => fail(new WorkerLost(fault)));
    }
  }
}
