export interface Span {
  startMs: number;
  endMs: number;
}

/** Groups spans, given in time order, that lie within `gapMs`; then the closest groups, until `most` are left. */
export function grouped<Item extends Span>(items: readonly Item[], gapMs: number, most = Infinity): Item[][] {
  const breaks = items
    .map((item, at) => ({ at, gap: at === 0 ? Number.MAX_VALUE : item.startMs - items[at - 1].endMs }))
    .filter(({ gap }) => gap > gapMs)
    .sort((a, b) => b.gap - a.gap)
    .slice(0, most)
    .map(({ at }) => at)
    .sort((a, b) => a - b);
  return breaks.map((at, index) => items.slice(at, breaks[index + 1]));
}

export function spanOf(group: readonly Span[]): Span {
  return { startMs: group[0].startMs, endMs: highestOf(group, ({ endMs }) => endMs) };
}

export function lengthOf({ startMs, endMs }: Span): number {
  return endMs - startMs;
}

export function overlaps(a: Span, b: Span): boolean {
  return a.startMs < b.endMs && b.startMs < a.endMs;
}

/** The items that pass `test`, each with its place on a timeline of equal steps. */
export function timed<Item>(
  items: readonly Item[],
  stepMs: number,
  test: (item: Item) => boolean,
): (Span & { item: Item })[] {
  return items.flatMap((item, at) => (test(item) ? [{ item, startMs: at * stepMs, endMs: (at + 1) * stepMs }] : []));
}

export function highestOf<Item>(items: readonly Item[], value: (item: Item) => number): number {
  return items.reduce((highest, item) => Math.max(highest, value(item)), -Infinity);
}
