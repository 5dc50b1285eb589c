import { Analyzer } from '../analysis/analyzer';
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
  const analyzer = new Analyzer(
    { ...STAND_IN_SOURCE, codec, sampleRate, channels: channels.length === 1 ? 1 : 2 },
    before,
  );
  for (const block of blocksOf(channels, blockSizes)) analyzer.push(block);
  return analyzer.finish(content);
}
