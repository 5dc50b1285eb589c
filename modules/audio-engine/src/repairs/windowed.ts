import { blocksBetween, segmentsOf } from './segments';
import type { Track } from '../formats/track';
import type { Block } from '../ports';

export interface Window {
  /** The input from `margin` frames before `start` to `margin` after the body. Outside the track it is silence. */
  around: Block;
  /** A copy of the input from `start` on, to be changed in place. */
  body: Block;
  start: number;
}

export interface Windowing {
  /** Whatever of the request changes the audio. */
  key: string;
  /** The length of a body. */
  frames: number;
  margin: number;
  mend(window: Window): void;
}

async function* mendedBlocks(input: Track, { frames, margin, mend }: Windowing, from: number): AsyncIterable<Block> {
  const body = Array.from({ length: input.info.channels }, () => new Float32Array(frames));
  const grid = { before: margin, length: frames, after: margin };
  for await (const segment of segmentsOf(input, grid, Math.floor(from / frames))) {
    const start = segment.index * frames;
    body.forEach((samples, channel) => samples.set(segment.samples[channel].subarray(margin, margin + frames)));
    mend({ around: segment.samples, body, start });
    yield* blocksBetween(body, from - start, segment.frames);
  }
}

/** A track mended one window at a time. The windows lie on a fixed grid, so a run from anywhere gives the same audio. */
export function windowed(input: Track, windowing: Windowing): Track {
  return {
    ...input,
    key: `${input.key} ${windowing.key}`,
    blocks: (fromFrame = 0) => mendedBlocks(input, windowing, fromFrame),
  };
}
