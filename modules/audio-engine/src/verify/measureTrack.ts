import { matchSource } from './matchSource';
import { Analyzer } from '../analysis/analyzer';
import { SignalPass } from '../analysis/signalPass';
import { drain } from '../drain';
import { issuesFrom } from '../faults/table';
import type { Track } from '../formats/track';
import type { Job } from '../job';
import type { Content, Issue, IssueType, TrackProfile, TrackReport } from '../model/analysis';
import type { Measurement, MeasureOptions } from '../model/export';
import type { SourceInfo } from '../model/source';
import type { Block } from '../ports';
import { reported } from '../wash/reported';

/** What Release Prep asks about. */
const REPORTED_TYPES: IssueType[] = ['clipping', 'stereo', 'silence'];

interface Meters {
  push(block: Block): void;
  finish(): { readings: ReturnType<SignalPass['detect']>['readings']; issues: Issue[]; after?: TrackReport };
}

function signalMeters(file: SourceInfo, content: Content): Meters {
  const pass = new SignalPass(file);
  return {
    push: (block) => pass.push(block),
    finish() {
      const { readings, detections } = pass.detect({ ...pass.finish(), content });
      return { readings, issues: issuesFrom(detections, content, file.durationMs) };
    },
  };
}

function wholeAnalysis(file: SourceInfo, before: TrackProfile): Meters {
  const analyzer = new Analyzer(file, before);
  return {
    push: (block) => analyzer.push(block),
    finish() {
      const after = analyzer.finish(before.content);
      return { readings: after.analysis, issues: after.issues, after };
    },
  };
}

/** Meters a file with the detectors of analysis, and in the same pass compares it with `source` where one is given. */
export async function measureTrack(
  track: Track,
  source: Track | null,
  job: Job,
  { content = 'music', before }: MeasureOptions = {},
): Promise<Measurement> {
  const { channels, frames } = track.info;
  const meters = before ? wholeAnalysis(track.info, before) : signalMeters(track.info, content);

  async function* blocks(): AsyncGenerator<Block> {
    for await (const block of reported(track.blocks(), frames, job, { stage: 'verifying' })) {
      meters.push(block);
      yield block;
    }
  }

  const match = source && (await matchSource({ ...track, blocks }, source));
  if (!match) await drain(blocks());
  const { readings, issues, after } = meters.finish();
  const { integratedLufs, truePeakDbtp, clippedSamples, correlation, silenceLeadMs, silenceTailMs } = readings;
  const sound = {
    channels,
    correlation,
    silenceLeadMs,
    silenceTailMs,
    issues: issues.filter(({ type }) => REPORTED_TYPES.includes(type)),
  };
  return { source: { ...track.info }, integratedLufs, truePeakDbtp, clippedSamples, sound, match, after };
}
