import { useRef, useState } from 'react';

import { messageOf } from '@/src/utils/messageOf';

export interface Attempt {
  busy: boolean;
  /** Why the last run failed, in words for the user. */
  error: string | null;
  /** Ignored while a run is under way, so that a double tap acts once. */
  run(work: () => Promise<unknown>): void;
  dismiss(): void;
}

/** The state of a button whose action takes time and can be refused. */
export function useAttempt(): Attempt {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const running = useRef(false);

  function run(work: () => Promise<unknown>): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(null);
    work()
      .catch((failure: unknown) => setError(messageOf(failure)))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return { busy, error, run, dismiss: () => setError(null) };
}
