import { resampled } from '../dsp/resampler';
import type { Track } from '../formats/track';
import type { Job } from '../job';
import type { PlayableCopy, PlayableCopyRequest } from '../model/render';
import type { FilePorts } from '../ports';
import { beforeGainDb } from './findings';
import { amplified, playableOf, writePlayable } from './playable';

/** Writes the source as it is, at the rate of its After, in a form that every system player takes. */
export async function copyPlayable(
  track: Track,
  { profile, output }: PlayableCopyRequest,
  files: FilePorts,
  job: Job,
): Promise<PlayableCopy> {
  const { source } = profile;
  const playable = playableOf(source);
  const gainDb = beforeGainDb(profile);
  const blocks = amplified(resampled(track.blocks(), source.channels, source.sampleRate, playable.sampleRate), gainDb);
  await writePlayable({ output, playable, blocks, progress: { stage: 'copying' } }, files, job);
  return { gainDb };
}
