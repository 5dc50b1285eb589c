import type { Block } from '../ports';
import type { IndexRange } from './audioStream';

/** Passes on only the frames inside `ranges`, which are in order. This is how encoder delay and padding go. */
export async function* keepRanges(blocks: AsyncIterable<Block>, ranges: readonly IndexRange[]): AsyncIterable<Block> {
  let position = 0;
  for await (const block of blocks) {
    for (const { start, end } of ranges) {
      const from = Math.max(0, start - position);
      const to = Math.min(block[0].length, end - position);
      if (to > from) yield block.map((samples) => samples.subarray(from, to));
    }
    position += block[0].length;
    if (position >= ranges[ranges.length - 1].end) return;
  }
}
