import type { Track } from '../formats/track';
import type { Job } from '../job';
import { metered } from '../metering/metered';
import type { RenderRequest, RenderResult } from '../model/render';
import type { FilePorts } from '../ports';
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

  const analysis = metered('analysis', { source: playable, content: profile.content, before: profile }, blocks());
  const progress = { stage: 'rendering', rounds } as const;
  await writePlayable({ output, playable, blocks: analysis.blocks, progress }, files, job);
  try {
    const after = await analysis.result();
    const { integratedLufs: lufs, truePeakDbtp } = after.analysis;
    await job.checkpoint({ ...progress, fraction: 1, rounds: [...rounds, { lufs, truePeakDbtp }] });
    return { ...figures, lufs, truePeakDbtp, matchGainDb: matchGainDb(profile, lufs), after };
  } catch (error) {
    if (output !== null) await files.remove(output);
    throw error;
  }
}
