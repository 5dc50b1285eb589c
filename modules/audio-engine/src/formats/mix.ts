import { Reblocker } from '../dsp/reblocker';
import { resampledLength } from '../dsp/resampledLength';
import { resampled } from '../dsp/resampler';
import { sum } from '../dsp/statistics';
import { MAX_BLOCK_FRAMES, type Block } from '../ports';
import type { Losses, SoundStream } from './audioStream';
import { blocksOf, framesOf, keepRanges, partOf } from './pieces';

export interface MixedPart extends SoundStream {
  /** How long after the file's start it begins. */
  delaySeconds: number;
}

function delayed(part: SoundStream, seconds: number): SoundStream {
  const delay = Math.round(seconds * part.sampleRate);
  return {
    ...part,
    frames: delay + part.frames,
    async *decode(from, losses) {
      if (from < delay) yield { frames: delay - from, isDamage: false };
      yield* part.decode(Math.max(0, from - delay), losses);
    },
  };
}

/** A part at the mix's rate from frame `from` on, in full blocks and then the rest. */
async function* fullBlocks(part: SoundStream, rate: number, from: number, losses: Losses): AsyncGenerator<Block, void> {
  // Two rates meet at each whole second, and the resampler needs a lead-in.
  const start = part.sampleRate === rate ? from : rate * Math.max(0, Math.floor(from / rate - 0.1));
  const blocks = resampled(
    blocksOf(part, (start * part.sampleRate) / rate, losses),
    part.channels,
    part.sampleRate,
    rate,
  );
  const buffers = Array.from({ length: part.channels }, () => new Float32Array(MAX_BLOCK_FRAMES));
  const reblocker = new Reblocker(buffers);
  for await (const block of keepRanges(blocks, [{ start: from, end: Infinity }], start)) yield* reblocker.push(block);
  yield partOf(buffers, 0, reblocker.filled);
}

function addTo(mix: Block, block: Block): void {
  // In the middle of a stereo mix, a mono part keeps its loudness.
  const gain = Math.sqrt(block.length / mix.length);
  mix.forEach((sums, channel) => {
    const samples = block[channel] ?? block[0];
    for (let at = 0; at < samples.length; at++) sums[at] += gain * samples[at];
  });
}

/** Tracks that play together, as one. It starts with the first of them: a delay that all share is for a picture. */
export function mixOf(tracks: MixedPart[]): SoundStream {
  if (tracks.length === 1) return tracks[0];
  const start = Math.min(...tracks.map(({ delaySeconds }) => delaySeconds));
  const parts = tracks.map((track) => delayed(track, track.delaySeconds - start));
  const sampleRate = Math.max(...parts.map((part) => part.sampleRate));
  const channels = Math.max(...parts.map((part) => part.channels));
  return {
    codec: parts[0].codec,
    sampleRate,
    channels,
    frames: Math.max(...parts.map((part) => resampledLength(part.frames, part.sampleRate, sampleRate))),
    isEstimate: parts.some(({ isEstimate }) => isEstimate),
    audioBytes: sum(parts.map(({ audioBytes }) => audioBytes)),
    losses: { isCutShort: parts.some(({ losses }) => losses.isCutShort) },
    async *decode(from, losses) {
      const readers = parts.map((part) => fullBlocks(part, sampleRate, from, losses));
      try {
        for (;;) {
          const blocks: Block[] = [];
          for (const reader of readers) {
            const { value } = await reader.next();
            if (value) blocks.push(value);
          }
          if (blocks.length === 0) return;
          const mix = Array.from({ length: channels }, () => new Float32Array(Math.max(...blocks.map(framesOf))));
          for (const block of blocks) addTo(mix, block);
          yield mix;
        }
      } finally {
        await Promise.all(readers.map((reader) => reader.return()));
      }
    },
  };
}
