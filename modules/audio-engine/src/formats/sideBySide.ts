import { InFlight } from '../inFlight';

/**
 * Gives the items to `lanes` lanes in turn, and yields their results in order. A lane gets its next item only
 * once it has finished the last, and nothing is still running when this ends.
 */
export async function* sideBySide<Item, Result>(
  items: AsyncIterable<Item>,
  lanes: number,
  work: (item: Item, lane: number) => Promise<Result>,
): AsyncGenerator<Result> {
  const running = new InFlight<Result>();
  let started = 0;
  try {
    for await (const item of items) {
      const finished = running.count === lanes ? [await running.next()] : [];
      running.add(work(item, started++ % lanes));
      yield* finished;
    }
    yield* running.allBut(0);
  } finally {
    await running.settled();
  }
}
