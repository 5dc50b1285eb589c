/**
 * Gives the items to `lanes` lanes in turn, and yields their results in order. A lane gets its next item only
 * once it has finished the last, and nothing is still running when this ends.
 */
export async function* sideBySide<Item, Result>(
  items: AsyncIterable<Item>,
  lanes: number,
  work: (item: Item, lane: number) => Promise<Result>,
): AsyncGenerator<Result> {
  const running: Promise<Result>[] = [];
  let started = 0;
  try {
    for await (const item of items) {
      const finished = await Promise.all(running.splice(0, running.length === lanes ? 1 : 0));
      const result = work(item, started++ % lanes);
      // A failure surfaces when its turn comes.
      result.catch(() => {});
      running.push(result);
      yield* finished;
    }
    for (const result of running) yield await result;
  } finally {
    await Promise.allSettled(running);
  }
}
