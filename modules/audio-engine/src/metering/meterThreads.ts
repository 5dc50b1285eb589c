// The two meter threads last from one track to the next, which keeps their code compiled.
import { startThread } from '#thread';

import type { Batch } from './threadMain';
import { meterThreadSource } from '../../generated/meterThreadSource';
import { LONG_MS } from '../formats/track';
import { withTimeout } from '../formats/withTimeout';
import { EngineError } from '../model/errors';
import type { Thread } from '../thread';

/** The last step of an hour's analysis takes a few seconds. */
const SILENT_SECONDS = 120;
/** An idle thread collects no garbage, and an hour leaves 60 MB of it. So after a long track the threads are replaced. */
const LONG_FRAMES = (LONG_MS / 1000) * 44_100;

interface Crew {
  threads: Thread<Batch, Batch>[];
  runs: number;
}

let current: Crew | null = null;

export function startMeterThreads(): Crew {
  return (current ??= { threads: [startThread(meterThreadSource), startThread(meterThreadSource)], runs: 0 });
}

/** Gives the way to pass one run's batches through both threads. They are its until a batch ends it. */
export function borrowThreads(): (batch: Batch) => Promise<Batch> {
  const crew = startMeterThreads();
  const retire = (): void => void (current = current === crew ? null : current);
  let frames = 0;
  crew.runs++;
  return async (batch) => {
    let passed = batch;
    frames += batch.frames;
    try {
      for (const thread of crew.threads) {
        const lent = passed.samples.map(({ buffer }) => buffer);
        passed = await withTimeout(
          thread.ask(passed, lent),
          SILENT_SECONDS,
          () => new Error('A meter gave no answer.'),
        );
      }
      return passed;
    } catch (cause) {
      retire();
      throw new EngineError('read-failed', 'The sound could not be measured. Try again.', { cause });
    } finally {
      if (batch.end === 'finished' && frames > LONG_FRAMES) retire();
      if (batch.end && --crew.runs === 0 && crew !== current) for (const thread of crew.threads) thread.close();
    }
  };
}
