import type { Block } from '../ports';
import type { Span } from './audioStream';

/** Passes on only the frames inside `spans`, which are in order. This is how encoder delay and padding go. */
export async function* keepSpans(blocks: AsyncIterable<Block>, spans: readonly Span[]): AsyncIterable<Block> {
  let position = 0;
  for await (const block of blocks) {
    for (const { start, end } of spans) {
      const from = Math.max(0, start - position);
      const to = Math.min(block[0].length, end - position);
      if (to > from) yield block.map((samples) => samples.subarray(from, to));
    }
    position += block[0].length;
    if (position >= spans[spans.length - 1].end) return;
  }
}
