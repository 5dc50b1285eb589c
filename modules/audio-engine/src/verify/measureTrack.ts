import { matchSource } from './matchSource';
import { drain } from '../drain';
import type { Track } from '../formats/track';
import type { Job } from '../job';
import { metered } from '../metering/metered';
import type { IssueType } from '../model/analysis';
import type { Measurement, MeasureOptions } from '../model/export';
import { reported } from '../wash/reported';

/** What Release Prep asks about. */
const REPORTED_TYPES: IssueType[] = ['clipping', 'stereo', 'silence'];

/** Meters a file with the detectors of analysis, and in the same pass compares it with `source` where one is given. */
export async function measureTrack(
  track: Track,
  source: Track | null,
  job: Job,
  { content = 'music', before }: MeasureOptions = {},
): Promise<Measurement> {
  const { channels, frames } = track.info;
  const read = reported(track.blocks(), frames, job, { stage: 'verifying' });
  const whole = before && metered('analysis', { source: track.info, content: before.content, before }, read);
  const { blocks, result } = whole ?? metered('signal', { source: track.info, content }, read);
  const match = source && (await matchSource({ ...track, blocks: () => blocks }, source));
  if (!match) await drain(blocks);
  const { analysis, issues } = await result();
  const after = await whole?.result();
  const { integratedLufs, truePeakDbtp, clippedSamples, correlation, silenceLeadMs, silenceTailMs } = analysis;
  const sound = {
    channels,
    correlation,
    silenceLeadMs,
    silenceTailMs,
    issues: issues.filter(({ type }) => REPORTED_TYPES.includes(type)),
  };
  return { source: { ...track.info }, integratedLufs, truePeakDbtp, clippedSamples, sound, match, after };
}
