import { matchSource } from './matchSource';
import { Analyzer } from '../analysis/analyzer';
import { drain } from '../drain';
import type { Track } from '../formats/track';
import type { Job } from '../job';
import type { IssueType } from '../model/analysis';
import type { Measurement } from '../model/export';
import type { Block } from '../ports';
import { reported } from '../wash/reported';

/** What Release Prep asks about. */
const REPORTED_TYPES: IssueType[] = ['clipping', 'stereo', 'silence'];

/** Meters a file in one pass, and in the same pass compares it with `source` where one is given. */
export async function measureTrack(track: Track, source: Track | null, job: Job): Promise<Measurement> {
  const { channels, frames } = track.info;
  const analyzer = new Analyzer(track.info);

  async function* blocks(): AsyncGenerator<Block> {
    for await (const block of reported(track.blocks(), frames, job, { stage: 'verifying' })) {
      analyzer.push(block);
      yield block;
    }
  }

  const match = source && (await matchSource({ ...track, blocks }, source));
  if (!match) await drain(blocks());
  const report = analyzer.finish();
  const { integratedLufs, truePeakDbtp, clippedSamples, correlation, silenceLeadMs, silenceTailMs } = report.analysis;
  const issues = report.issues.filter(({ type }) => REPORTED_TYPES.includes(type));
  const sound = { channels, correlation, silenceLeadMs, silenceTailMs, issues };
  return { source: { ...track.info }, integratedLufs, truePeakDbtp, clippedSamples, sound, match };
}
