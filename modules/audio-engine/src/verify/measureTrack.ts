import { matchSource } from './matchSource';
import { Analyzer } from '../analysis/analyzer';
import { SignalPass } from '../analysis/signalPass';
import { drain } from '../drain';
import { issuesFrom } from '../faults/table';
import type { Track } from '../formats/track';
import type { Job } from '../job';
import type { Content, Issue, IssueType, TrackReport } from '../model/analysis';
import type { Measurement, MeasureOptions } from '../model/export';
import type { Block } from '../ports';
import { reported } from '../wash/reported';

/** What Release Prep asks about. */
const REPORTED_TYPES: IssueType[] = ['clipping', 'stereo', 'silence'];

function signalReport(
  pass: SignalPass,
  content: Content,
): { analysis: ReturnType<SignalPass['detect']>['readings']; issues: Issue[] } {
  const gathered = pass.finish();
  const { readings, detections } = pass.detect({ ...gathered, content });
  return { analysis: readings, issues: issuesFrom(detections, content, gathered.source.durationMs) };
}

/** Meters a file with the detectors of analysis, and in the same pass compares it with `source` where one is given. */
export async function measureTrack(
  track: Track,
  source: Track | null,
  job: Job,
  { content = 'music', before }: MeasureOptions = {},
): Promise<Measurement> {
  const { channels, frames } = track.info;
  const pass = before ? new Analyzer(track.info, before) : new SignalPass(track.info);

  async function* blocks(): AsyncGenerator<Block> {
    for await (const block of reported(track.blocks(), frames, job, { stage: 'verifying' })) {
      pass.push(block);
      yield block;
    }
  }

  const match = source && (await matchSource({ ...track, blocks }, source));
  if (!match) await drain(blocks());
  const report = pass instanceof Analyzer ? pass.finish(content) : signalReport(pass, content);
  const { integratedLufs, truePeakDbtp, clippedSamples, correlation, silenceLeadMs, silenceTailMs } = report.analysis;
  const issues = report.issues.filter(({ type }) => REPORTED_TYPES.includes(type));
  const sound = { channels, correlation, silenceLeadMs, silenceTailMs, issues };
  const after = pass instanceof Analyzer ? (report as TrackReport) : undefined;
  return { source: { ...track.info }, integratedLufs, truePeakDbtp, clippedSamples, sound, match, after };
}
