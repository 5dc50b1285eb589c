import { Mutex } from 'async-mutex';

import type { QueuedReport, Settings } from '@/src/storage/records';

import type { Courier } from './report';

export const MAX_QUEUED = { support: 20, crash: 10 } as const;
const FIRST_RETRY_MS = 30_000;
const LONGEST_RETRY_MS = 3_600_000;

export interface ReportStore {
  /** Oldest first. */
  list(): Promise<QueuedReport[]>;
  save(report: QueuedReport): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface QueueParts {
  store: ReportStore;
  courier: Courier;
  isOnline(): Promise<boolean>;
  consent(): Promise<Pick<Settings, 'crashReports' | 'includeAudioInSupport'>>;
  /** Whether a project still holds this audio. */
  hasAudio(audioUri: string): boolean;
}

export interface QueueState {
  waiting: QueuedReport[];
  sendingId: string | null;
  /** What the endpoint has taken since the app was opened. */
  sentIds: string[];
  /** As of the last try to send. */
  isOnline: boolean;
}

/** Keeps each report until the endpoint has taken it, and sends only what the user still allows. */
export class ReportQueue {
  state: QueueState = { waiting: [], sendingId: null, sentIds: [], isOnline: true };

  private readonly listeners = new Set<() => void>();
  /** Edits have a lock of their own, so that a slow upload never holds up saving or withdrawing a report. */
  private readonly editing = new Mutex();
  private readonly sending = new Mutex();
  private upload: AbortController | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryMs = FIRST_RETRY_MS;

  constructor(private readonly parts: QueueParts) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** When the queue is full the oldest crash makes way, but what a person wrote is never dropped. */
  add(report: QueuedReport): Promise<void> {
    return this.edit(async (waiting) => {
      const sameKind = waiting.filter(({ kind }) => kind === report.kind);
      if (sameKind.length >= MAX_QUEUED[report.kind]) {
        if (report.kind === 'support') {
          throw new Error(`${MAX_QUEUED.support} reports are waiting already. Send or delete one of them first.`);
        }
        await this.parts.store.remove(sameKind[0].id);
      }
      await this.parts.store.save(report);
    });
  }

  discard(id: string): Promise<void> {
    return this.edit(() => this.withdraw(id));
  }

  dropAudio(id: string): Promise<void> {
    return this.edit(async (waiting) => {
      const report = waiting.find((other) => other.id === id);
      if (report) await this.withdrawAudio(report);
    });
  }

  /** Drops the crash reports and the audio that the user no longer allows, or has deleted, even in mid-upload. */
  applyConsent(): Promise<void> {
    return this.edit(async (waiting) => {
      const { crashReports, includeAudioInSupport } = await this.parts.consent();
      for (const report of waiting) {
        const { id, kind, audioUri } = report;
        if (kind === 'crash' && !crashReports) await this.withdraw(id);
        if (audioUri !== null && !(includeAudioInSupport && this.parts.hasAudio(audioUri)))
          await this.withdrawAudio(report);
      }
    });
  }

  /** Sends all that waits. A refused support report waits for its author's Retry, since it may be a large upload. */
  async flush(): Promise<void> {
    await this.applyConsent();
    for (const { id } of this.state.waiting.filter(isRetriedUnasked)) await this.send(id);
  }

  /** Tries one report, as soon as no other is being sent. */
  send(id: string): Promise<void> {
    return this.sending.runExclusive(async () => {
      this.publish({ isOnline: await this.parts.isOnline() });
      await this.applyConsent();
      const report = this.state.waiting.find((waiting) => waiting.id === id);
      if (report && this.state.isOnline) await this.deliver(report);
      this.scheduleRetry();
    });
  }

  private async deliver(report: QueuedReport): Promise<void> {
    this.upload = new AbortController();
    this.publish({ sendingId: report.id });
    try {
      const delivery = await this.parts.courier(report, this.upload.signal);
      if (delivery === 'sent') this.publish({ sentIds: [...this.state.sentIds, report.id] });
      await this.edit(async (waiting) => {
        // Read again, since the report may have been withdrawn or stripped of its audio meanwhile.
        const current = waiting.find(({ id }) => id === report.id);
        if (delivery === 'sent') await this.parts.store.remove(report.id);
        else if (current) await this.parts.store.save({ ...current, failure: delivery });
      });
    } finally {
      this.publish({ sendingId: null });
    }
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    if (!this.state.waiting.some(isRetriedUnasked)) {
      this.retryMs = FIRST_RETRY_MS;
      return;
    }
    this.retryTimer = setTimeout(() => {
      this.retryMs = Math.min(this.retryMs * 2, LONGEST_RETRY_MS);
      this.flush().catch(() => this.scheduleRetry());
    }, this.retryMs);
  }

  private withdraw(id: string): Promise<void> {
    this.abort(id);
    return this.parts.store.remove(id);
  }

  private withdrawAudio(report: QueuedReport): Promise<void> {
    this.abort(report.id);
    return this.parts.store.save({ ...report, audioUri: null });
  }

  private abort(id: string): void {
    if (this.state.sendingId === id) this.upload?.abort();
  }

  private edit(change: (waiting: QueuedReport[]) => Promise<void>): Promise<void> {
    return this.editing.runExclusive(async () => {
      await change(await this.parts.store.list());
      this.publish({ waiting: await this.parts.store.list() });
    });
  }

  private publish(change: Partial<QueueState>): void {
    this.state = { ...this.state, ...change };
    this.listeners.forEach((listener) => listener());
  }
}

function isRetriedUnasked({ kind, failure }: QueuedReport): boolean {
  return kind === 'crash' || failure !== 'refused';
}
