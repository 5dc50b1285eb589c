import { useState, useSyncExternalStore } from 'react';

import { reportQueue } from '@/src/reports/appReports';
import type { QueueState } from '@/src/reports/reportQueue';
import type { Tone } from '@/src/theme/tones';
import { messageOf } from '@/src/utils/messageOf';

interface Note {
  tone: Tone;
  message: string;
}

export interface Sending extends QueueState {
  /** What became of the report that the user last sent or retried. */
  note: Note | null;
  send(id: string): void;
  sendWithoutAudio(id: string): void;
  discard(id: string): void;
}

const SENT: Note = { tone: 'pass', message: 'Your report was sent. Thank you.' };
const KEPT: Note = { tone: 'warn', message: 'Your report was not sent. It is saved at the top of this page.' };

export function useSending(): Sending {
  const queue = useSyncExternalStore(reportQueue.subscribe, () => reportQueue.state);
  const [tried, setTried] = useState<string | null>(null);
  const [failure, setFailure] = useState<Note | null>(null);

  function begin(work: Promise<unknown>): void {
    setTried(null);
    setFailure(null);
    work.catch((error: unknown) => setFailure({ tone: 'fail', message: messageOf(error) }));
  }

  const send = (id: string): Promise<void> => reportQueue.send(id).then(() => setTried(id));

  // Read from the queue, so that the note follows a report that goes later by itself, or is deleted.
  const kept = queue.waiting.some(({ id }) => id === tried) ? KEPT : null;
  return {
    ...queue,
    note: failure ?? (tried !== null && queue.sentIds.includes(tried) ? SENT : kept),
    send: (id) => begin(send(id)),
    sendWithoutAudio: (id) => begin(reportQueue.dropAudio(id).then(() => send(id))),
    discard: (id) => begin(reportQueue.discard(id)),
  };
}
