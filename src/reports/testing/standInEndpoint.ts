import type { QueuedReport } from '@/src/storage/records';

import type { Courier, Delivery } from '../report';

/** An in-memory endpoint for tests. A slow one answers only once `answer()` is called. */
export class StandInEndpoint {
  mode: 'accepting' | 'slow' | 'unreachable' | 'refusing' = 'accepting';
  readonly received: QueuedReport[] = [];
  answer: (() => void) | null = null;

  readonly courier: Courier = async (report, signal): Promise<Delivery> => {
    if (this.mode === 'unreachable') return 'unreachable';
    if (this.mode === 'refusing') return 'refused';
    if (this.mode === 'slow') {
      await new Promise<void>((resolve) => {
        this.answer = resolve;
        signal.addEventListener('abort', () => resolve());
      });
      this.answer = null;
      if (signal.aborted) return 'unreachable';
    }
    this.received.push(report);
    return 'sent';
  };
}
