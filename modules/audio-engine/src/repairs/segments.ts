// A repair that has to listen around each moment works on segments at fixed places. What it makes of one depends on
// that segment alone, so a run can start anywhere, segments can be studied side by side, and the results can be kept.
import { Reblocker } from '../dsp/reblocker';
import { partOf } from '../formats/pieces';
import type { Track } from '../formats/track';
import { MAX_BLOCK_FRAMES, type Block } from '../ports';

/** In frames: a segment's own length, and how much of its neighbours comes with it. */
export interface Grid {
  before: number;
  length: number;
  after: number;
}

export interface Segment {
  index: number;
  /** With its surroundings, which are silent outside the track. Valid until the next segment is asked for. */
  samples: Block;
  /** The grid's `length`, or fewer at the end of the track. */
  frames: number;
}

export async function* segmentsOf(
  track: Track,
  { before, length, after }: Grid,
  first: number,
): AsyncGenerator<Segment> {
  const buffers = Array.from({ length: track.info.channels }, () => new Float32Array(before + length + after));
  const start = first * length - before;
  const reblocker = new Reblocker(buffers, before + after, Math.max(0, -start));
  let index = first;
  for await (const block of track.blocks(Math.max(0, start))) {
    for (const samples of reblocker.push(block)) yield { index: index++, samples, frames: length };
  }
  for (let left = reblocker.filled - before; left > 0; left -= length) {
    const silence = buffers.map((buffer) => new Float32Array(buffer.length - reblocker.filled));
    for (const samples of reblocker.push(silence)) yield { index: index++, samples, frames: Math.min(left, length) };
  }
}

/** The frames from `from`, or from the start if that is negative, up to `to`. */
export function* blocksBetween(samples: Block, from: number, to: number): Generator<Block> {
  for (let at = Math.max(0, from); at < to; at += MAX_BLOCK_FRAMES) {
    yield partOf(samples, at, Math.min(to, at + MAX_BLOCK_FRAMES));
  }
}

/** Two, so that switching an earlier repair off and on again costs nothing. */
const KEPT_TRACKS = 2;

/** Gives what has been worked out for each segment of the audio that `key` names. It remembers the latest tracks. */
export function keptResults<Result>(): (key: string) => Result[] {
  let kept: { key: string; results: Result[] }[] = [];
  return (key) => {
    const wanted = kept.find((track) => track.key === key) ?? { key, results: [] };
    kept = [wanted, ...kept.filter((track) => track !== wanted)].slice(0, KEPT_TRACKS);
    return wanted.results;
  };
}
