import type { Track } from '../formats/track';
import type { Job } from '../job';
import { measured } from '../metering/metered';
import type { TrackReport } from '../model/analysis';
import type { AnalyzeRequest } from '../model/engine';
import { reported } from '../wash/reported';

export async function analyzeTrack(track: Track, { content }: AnalyzeRequest, job: Job): Promise<TrackReport> {
  const blocks = reported(track.blocks(), track.info.frames, job, { stage: 'analyzing' });
  const report = await measured('analysis', { source: track.info, content }, blocks);
  // Only now does the track know whether it was cut short.
  return { ...report, source: { ...track.info } };
}
