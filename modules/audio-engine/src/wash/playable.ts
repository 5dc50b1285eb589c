import { drain } from '../drain';
import { resampledLength } from '../dsp/resampledLength';
import { writeAudio } from '../formats/write/writeAudio';
import type { Job } from '../job';
import type { JobProgress } from '../model/engine';
import type { SourceInfo } from '../model/source';
import type { Block, FilePorts } from '../ports';
import { reported } from './reported';

const BYTES_PER_SAMPLE = 2;

/** The source's own rate where every system player takes it, so that Before and After line up sample for sample. */
function playableRate(sampleRate: number): number {
  if (sampleRate >= 8000 && sampleRate <= 96_000) return sampleRate;
  return sampleRate % 44_100 === 0 ? 44_100 : 48_000;
}

/** The file that the player gets for this source, as After or as a copy of Before. */
export function playableOf(source: SourceInfo): SourceInfo {
  const sampleRate = playableRate(source.sampleRate);
  const frames = resampledLength(source.frames, source.sampleRate, sampleRate);
  const bytes = frames * source.channels * BYTES_PER_SAMPLE;
  const sizes = { frames, sizeBytes: bytes, audioBytes: bytes };
  return { ...source, ...sizes, format: 'wav', codec: 'pcm-s16', sampleRate, notices: [], playsAsIs: true };
}

export interface PlayableWork {
  /** With `null`, the blocks are only run through. */
  output: string | null;
  playable: SourceInfo;
  blocks: AsyncIterable<Block>;
  progress: Omit<JobProgress, 'fraction'>;
}

export function writePlayable(work: PlayableWork, files: FilePorts, job: Job): Promise<void> {
  const { sampleRate, channels, frames } = work.playable;
  const blocks = reported(work.blocks, frames, job, work.progress);
  if (work.output === null) return drain(blocks);
  return writeAudio(files, work.output, { format: 'wav16', sampleRate, channels, metadata: null }, blocks);
}
