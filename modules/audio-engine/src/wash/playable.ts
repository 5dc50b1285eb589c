import { drain } from '../drain';
import { dbToGain } from '../dsp/level';
import { resampledLength } from '../dsp/resampledLength';
import { writeAudio } from '../formats/write/writeAudio';
import type { Job } from '../job';
import type { TrackProfile } from '../model/analysis';
import type { JobProgress } from '../model/engine';
import type { SourceInfo } from '../model/source';
import type { Block, FilePorts } from '../ports';
import { playableRate } from './findings';
import { reported } from './reported';

const BYTES_PER_SAMPLE = 2;

/** The file that the player gets for this source, as After or as a copy of Before. */
export function playableOf(source: SourceInfo): SourceInfo {
  const sampleRate = playableRate(source.sampleRate);
  const frames = resampledLength(source.frames, source.sampleRate, sampleRate);
  const bytes = frames * source.channels * BYTES_PER_SAMPLE;
  const sizes = { frames, sizeBytes: bytes, audioBytes: bytes };
  return { ...source, ...sizes, format: 'wav', codec: 'pcm-s16', sampleRate, notices: [], playsAsIs: true };
}

/** Brings a result that measures `lufs` to the loudness of its source. */
export function matchGainDb({ analysis: { integratedLufs } }: TrackProfile, lufs: number | null): number {
  return integratedLufs === null || lufs === null ? 0 : integratedLufs - lufs;
}

export async function* amplified(blocks: AsyncIterable<Block>, gainDb: number): AsyncGenerator<Block> {
  const gain = dbToGain(gainDb);
  for await (const block of blocks) {
    yield gain === 1 ? block : block.map((samples) => samples.map((sample) => gain * sample));
  }
}

export interface PlayableWork {
  /** With `null`, the blocks are only run through. */
  output: string | null;
  playable: SourceInfo;
  format?: 'wav16' | 'wav24';
  blocks: AsyncIterable<Block>;
  progress: Omit<JobProgress, 'fraction'>;
}

export function writePlayable(work: PlayableWork, files: FilePorts, job: Job): Promise<void> {
  const { sampleRate, channels, frames } = work.playable;
  const blocks = reported(work.blocks, frames, job, work.progress);
  if (work.output === null) return drain(blocks);
  return writeAudio(
    files,
    work.output,
    { format: work.format ?? 'wav16', sampleRate, channels, metadata: null },
    blocks,
  );
}
