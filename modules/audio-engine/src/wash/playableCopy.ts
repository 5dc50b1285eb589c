import { dbToGain } from '../dsp/level';
import { resampled } from '../dsp/resampler';
import type { Track } from '../formats/track';
import type { Job } from '../job';
import type { PlayableCopy, PlayableCopyRequest } from '../model/render';
import { MAX_BLOCK_FRAMES, type Block, type FilePorts } from '../ports';
import { playableOf, writePlayable } from './playable';

async function* turnedDown(blocks: AsyncIterable<Block>, channels: number, gain: number): AsyncGenerator<Block> {
  const outputs = Array.from({ length: channels }, () => new Float32Array(MAX_BLOCK_FRAMES));
  const scaled = (input: Float32Array, channel: number): Float32Array => {
    const output = outputs[channel].subarray(0, input.length);
    for (let at = 0; at < input.length; at++) output[at] = gain * input[at];
    return output;
  };
  for await (const block of blocks) yield block.map(scaled);
}

/** Writes the source as it is, at the rate of its After, in a form that every system player takes. */
export async function copyPlayable(
  track: Track,
  { profile: { source, analysis }, output }: PlayableCopyRequest,
  files: FilePorts,
  job: Job,
): Promise<PlayableCopy> {
  const playable = playableOf(source);
  // Resampling can put a sample on any of the peaks between the old ones.
  const peakDb = playable.sampleRate === source.sampleRate ? analysis.samplePeakDbfs : analysis.truePeakDbtp;
  const gainDb = peakDb !== null && peakDb > 0 ? -peakDb : 0;
  const sound = resampled(track.blocks(), source.channels, source.sampleRate, playable.sampleRate);
  const blocks = gainDb === 0 ? sound : turnedDown(sound, source.channels, dbToGain(gainDb));
  await writePlayable({ output, playable, blocks, progress: { stage: 'copying' } }, files, job);
  return { gainDb };
}
