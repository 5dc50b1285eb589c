// Whole test signals into and out of the engine's block streams.
import type { Block } from '../ports';
import { blocksOf, concat } from './signals';

export async function* streamOf(channels: Block, sizes?: readonly number[]): AsyncGenerator<Block> {
  yield* blocksOf(channels, sizes);
}

export async function collect(blocks: AsyncIterable<Block>): Promise<Float32Array[]> {
  const parts: Float32Array[][] = [];
  for await (const block of blocks) block.forEach((samples, channel) => (parts[channel] ??= []).push(samples.slice()));
  return parts.map(concat);
}
