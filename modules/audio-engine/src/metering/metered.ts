// Measuring a track costs more than decoding or mastering it, so it is done on two threads while the engine goes on.
import { borrowThreads } from './meterThreads';
import type { Batch, Pairs } from './threadMain';
import { drain } from '../drain';
import { Reblocker } from '../dsp/reblocker';
import { InFlight } from '../inFlight';
import { nextTask } from '../job';
import { MAX_BLOCK_FRAMES, type Block } from '../ports';

/** Waking a thread is slow, so batches are large. */
const BATCH_FRAMES = 24 * MAX_BLOCK_FRAMES;
const BATCHES_IN_FLIGHT = 5;

type SetupOf<Name extends keyof Pairs> = Parameters<Pairs[Name]['second']>[0];
type ResultOf<Name extends keyof Pairs> = ReturnType<ReturnType<Pairs[Name]['second']>['finish']>;

export interface Metered<Result> {
  /** The blocks that were given. They can be read once. */
  blocks: AsyncIterable<Block>;
  /** Ask for it once they have all been read. */
  result(): Promise<Result>;
}

let runs = 0;

/** Measures blocks on their way to whoever reads them. */
export function metered<Name extends keyof Pairs>(
  pair: Name,
  setup: SetupOf<Name>,
  source: AsyncIterable<Block>,
): Metered<ResultOf<Name>> {
  const run = ++runs;
  const inFlight = new InFlight<Batch>();
  let pass: ((batch: Batch) => Promise<Batch>) | undefined;
  let last: Promise<Batch>;

  function send(samples: Batch['samples'], frames: number, end?: Batch['end']): void {
    const start = pass ? undefined : { pair, setup };
    pass ??= borrowThreads();
    inFlight.add((last = pass({ run, samples, frames, start, end })));
  }

  async function room(channels: number): Promise<Batch['samples']> {
    // This lets the first thread's answers on to the second.
    await nextTask();
    if (inFlight.count === BATCHES_IN_FLIGHT) return (await inFlight.next()).samples;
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
      send(samples, reblocker.filled);
      isWhole = true;
    } finally {
      send([], 0, isWhole ? 'finished' : 'abandoned');
    }
    // The reader may next block this thread, to save a file. By then the meters need it no more.
    await drain(inFlight.allBut(1));
  }

  return { blocks: blocks(), result: async () => (await last).result as ResultOf<Name> };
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
