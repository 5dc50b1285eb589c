import type { JobOptions, JobProgress } from './model/engine';
import { cancellation } from './model/errors';

const BREATH_MS = 40;

/** Holds jobs: while the app is in the background, or while a more urgent one runs. */
export class PauseGate {
  private waiting: (() => void)[] | null = null;

  get isPaused(): boolean {
    return this.waiting !== null;
  }

  setPaused(paused: boolean): void {
    if (paused) {
      this.waiting ??= [];
      return;
    }
    this.waiting?.forEach((resume) => resume());
    this.waiting = null;
  }

  /** Resolves once the gate is open, or the job is cancelled. */
  async pass(signal?: AbortSignal): Promise<void> {
    const { waiting } = this;
    if (!waiting || signal?.aborted) return;
    await new Promise<void>((resume) => {
      waiting.push(resume);
      signal?.addEventListener('abort', () => resume(), { once: true });
    });
  }
}

/** Lets waiting messages in. A message, unlike a timer, is not clamped or throttled in a hidden page. */
export function nextTask(): Promise<void> {
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve) => {
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

/** One engine call's link to its caller: progress out, pause and cancel in. */
export class Job {
  private lastBreath = performance.now();
  private lastReport: JobProgress | null = null;

  constructor(
    private readonly options: JobOptions = {},
    private readonly gates: readonly PauseGate[] = [],
  ) {}

  /** The same job, whose progress reaches the caller as `restated` puts it. */
  reporting(restated: (progress: JobProgress) => JobProgress): Job {
    const { signal, onProgress } = this.options;
    return new Job({ signal, onProgress: (progress) => onProgress?.(restated(progress)) }, this.gates);
  }

  /** Await this between blocks. It is cheap: it reports and lets messages in only every few blocks. */
  async checkpoint(progress: JobProgress): Promise<void> {
    const isDue = performance.now() - this.lastBreath >= BREATH_MS || this.gates.some((gate) => gate.isPaused);
    const isNews =
      progress.stage !== this.lastReport?.stage || progress.rounds?.length !== this.lastReport.rounds?.length;
    if (isDue || isNews) {
      this.lastReport = progress;
      this.options.onProgress?.(progress);
      await nextTask();
      for (const gate of this.gates) await gate.pass(this.options.signal);
      this.lastBreath = performance.now();
    }
    if (this.options.signal?.aborted) throw cancellation();
  }
}
