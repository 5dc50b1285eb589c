import { ANALYSIS_METERS } from '../analysis/analysisMeters';
import type { Content, TrackReport } from '../model/analysis';
import type { Block } from '../ports';
import { blocksOf } from './signals';
import { STAND_IN_SOURCE } from './standInReport';

interface Options {
  content?: Content;
  codec?: string;
  blockSizes?: number[];
  /** The source, where this is a result. */
  before?: TrackReport;
}

/** The report on audio that is already in memory. */
export function analyzed(
  { channels, sampleRate }: { channels: Block; sampleRate: number },
  { content, codec = 'pcm-f32', blockSizes, before }: Options = {},
): TrackReport {
  const source = { ...STAND_IN_SOURCE, codec, sampleRate, channels: channels.length === 1 ? 1 : 2 } as const;
  const second = ANALYSIS_METERS.second({ source, content, before });
  const first = ANALYSIS_METERS.first({ source }, (powers) => second.take?.(powers));
  for (const block of blocksOf(channels, blockSizes)) {
    first.push(block);
    second.push(block);
  }
  return second.finish(first.finish());
}
