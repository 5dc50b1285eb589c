import { dbToGain } from '../dsp/level';
import { Limiter } from '../dsp/limiter';
import { CHUNK_FRAMES, type Rack } from '../dsp/rack';
import type { Block } from '../ports';
import type { Chunk } from './tonePass';

/** The whole chain's output, with the limiter's delay taken out. Mono goes on both sides where `channels` is 2. */
export async function* limited(
  rack: Rack,
  chunks: AsyncIterable<Chunk>,
  gainDb: number,
  ceilingDb: number,
  channels: number,
): AsyncGenerator<Block> {
  const limiter = new Limiter(rack, dbToGain(gainDb), dbToGain(ceilingDb));
  let early = limiter.delayFrames;
  let owed = 0;
  for await (const { lanes, frames } of chunks) {
    limiter.process(lanes);
    owed += frames;
    const count = Math.min(owed, CHUNK_FRAMES - early);
    const block = lanes.map((lane) => lane.subarray(early, early + count));
    if (count > 0) yield block.length < channels ? [block[0], block[0]] : block;
    owed -= count;
    early = 0;
  }
}
