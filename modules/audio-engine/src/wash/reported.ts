import type { Job } from '../job';
import type { JobProgress } from '../model/engine';
import type { Block } from '../ports';

/** Hands blocks on, and between them reports progress and heeds pause and cancel. */
export async function* reported(
  blocks: AsyncIterable<Block>,
  frames: number,
  job: Job,
  progress: Omit<JobProgress, 'fraction'>,
): AsyncGenerator<Block> {
  let done = 0;
  for await (const block of blocks) {
    await job.checkpoint({ ...progress, fraction: Math.min(1, done / frames) });
    done += block[0].length;
    yield block;
  }
}
