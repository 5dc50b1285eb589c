import type { Track } from '../formats/track';
import type { Job } from '../job';
import { Analyzer } from './analyzer';
import type { TrackReport } from '../model/analysis';
import type { AnalyzeRequest } from '../model/engine';

export async function analyzeTrack(track: Track, { content }: AnalyzeRequest, job: Job): Promise<TrackReport> {
  const analyzer = new Analyzer(track.info);
  let frames = 0;
  for await (const block of track.blocks()) {
    await job.checkpoint({ stage: 'analyzing', fraction: Math.min(1, frames / Math.max(1, track.info.frames)) });
    analyzer.push(block);
    frames += block[0].length;
  }
  const report = analyzer.finish(content);
  // Only now does the track know whether it was cut short.
  return { ...report, source: { ...track.info } };
}
