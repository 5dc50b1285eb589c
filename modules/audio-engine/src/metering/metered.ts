// Measuring a track costs more than decoding or mastering it, so it is done on two threads while the engine goes on.
// They last as long as the engine does, which keeps their code compiled.
import { startThread } from '#thread';

import type { Batch, Pairs } from './threadMain';
import { meterThreadSource } from '../../generated/meterThreadSource';
import { drain } from '../drain';
import { Reblocker } from '../dsp/reblocker';
import { withTimeout } from '../formats/withTimeout';
import { nextTask } from '../job';
import { EngineError } from '../model/errors';
import { MAX_BLOCK_FRAMES, type Block } from '../ports';
import type { Thread } from '../thread';

/** Waking a thread is slow, so batches are large. */
const BATCH_FRAMES = 24 * MAX_BLOCK_FRAMES;
const BATCHES_IN_FLIGHT = 5;
/** The last step of an hour's analysis takes a few seconds. */
const SILENT_SECONDS = 120;

type SetupOf<Name extends keyof Pairs> = Parameters<Pairs[Name]['second']>[0];
type ResultOf<Name extends keyof Pairs> = ReturnType<ReturnType<Pairs[Name]['second']>['finish']>;

export interface Metered<Result> {
  /** The blocks that were given. They can be read once. */
  blocks: AsyncIterable<Block>;
  /** Ask for it once they have all been read. */
  result(): Promise<Result>;
}

let runs = 0;
let running: Thread<Batch, Batch>[] | null = null;

export function startMeterThreads(): Thread<Batch, Batch>[] {
  return (running ??= [startThread(meterThreadSource), startThread(meterThreadSource)]);
}

async function passThrough(threads: Thread<Batch, Batch>[], batch: Batch): Promise<Batch> {
  let passed = batch;
  try {
    for (const thread of threads) {
      const lent = passed.samples.map(({ buffer }) => buffer);
      passed = await withTimeout(thread.ask(passed, lent), SILENT_SECONDS, () => new Error('A meter gave no answer.'));
    }
    return passed;
  } catch (cause) {
    for (const thread of threads) thread.close();
    if (running === threads) running = null;
    throw new EngineError('read-failed', 'The sound could not be measured. Try again.', { cause });
  }
}

/** Measures blocks on their way to whoever reads them. */
export function metered<Name extends keyof Pairs>(
  pair: Name,
  setup: SetupOf<Name>,
  source: AsyncIterable<Block>,
): Metered<ResultOf<Name>> {
  const threads = startMeterThreads();
  const run = ++runs;
  const inFlight: Promise<Batch>[] = [];

  function send(samples: Batch['samples'], frames: number, end?: Batch['end']): void {
    const start = inFlight.length === 0 ? { pair, setup } : undefined;
    const sent = passThrough(threads, { run, samples, frames, start, end });
    // A failure surfaces when its turn comes.
    sent.catch(() => {});
    inFlight.push(sent);
  }

  async function room(channels: number): Promise<Batch['samples']> {
    // This lets the first thread's answers on to the second.
    await nextTask();
    if (inFlight.length === BATCHES_IN_FLIGHT) return (await inFlight.shift()!).samples;
    return Array.from({ length: channels }, () => new Float32Array(BATCH_FRAMES));
  }

  async function* blocks(): AsyncGenerator<Block> {
    const samples: Batch['samples'] = [];
    const reblocker = new Reblocker(samples);
    let isWhole = false;
    try {
      for await (const block of source) {
        if (samples.length === 0) samples.push(...(await room(block.length)));
        for (const [{ length }] of reblocker.push(block)) {
          send(samples.splice(0), length);
          samples.push(...(await room(block.length)));
        }
        yield block;
      }
      isWhole = true;
    } finally {
      if (isWhole) send(samples, reblocker.filled, 'finished');
      else send([], 0, 'abandoned');
    }
  }

  return { blocks: blocks(), result: async () => (await Promise.all(inFlight)).at(-1)?.result as ResultOf<Name> };
}

/** For blocks that nothing else needs. */
export async function measured<Name extends keyof Pairs>(
  pair: Name,
  setup: SetupOf<Name>,
  source: AsyncIterable<Block>,
): Promise<ResultOf<Name>> {
  const { blocks, result } = metered(pair, setup, source);
  await drain(blocks);
  return result();
}
