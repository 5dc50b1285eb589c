import { Analyzer } from '../analysis/analyzer';
import type { Track } from '../formats/track';
import type { Job } from '../job';
import type { TrackReport } from '../model/analysis';
import type { RenderRequest, RenderResult } from '../model/render';
import type { Block, FilePorts } from '../ports';
import { solveMaster } from './master';
import { matchGainDb, playableOf, writePlayable } from './playable';

/** Writes the After that the player uses, and analyzes it on its way to the file. */
export async function renderTrack(
  track: Track,
  request: RenderRequest,
  files: FilePorts,
  job: Job,
): Promise<RenderResult> {
  const { profile, output } = request;
  const playable = playableOf(profile.source);
  const { figures, rounds, blocks } = await solveMaster(track, request, playable, job);

  const analyzer = new Analyzer(playable, profile);
  let after!: TrackReport;
  async function* analyzed(): AsyncGenerator<Block> {
    for await (const block of blocks()) {
      analyzer.push(block);
      yield block;
    }
    after = analyzer.finish(profile.content);
    // Before the file is committed, so that a cancel which lands here leaves none.
    const { integratedLufs: lufs, truePeakDbtp } = after.analysis;
    await job.checkpoint({ stage: 'rendering', fraction: 1, rounds: [...rounds, { lufs, truePeakDbtp }] });
  }
  await writePlayable({ output, playable, blocks: analyzed(), progress: { stage: 'rendering', rounds } }, files, job);

  const { integratedLufs: lufs, truePeakDbtp } = after.analysis;
  return { ...figures, lufs, truePeakDbtp, matchGainDb: matchGainDb(profile, lufs), after };
}
