import { extendStretches } from '../model/stretches';
import { MAX_BLOCK_FRAMES, type Block } from '../ports';
import type { Gap, IndexRange, Losses, Piece, SoundStream } from './audioStream';

export function isGap(item: object): item is Gap {
  return 'isDamage' in item;
}

export function framesOf(piece: Piece): number {
  return isGap(piece) ? piece.frames : piece[0].length;
}

export function partOf<Kind extends Piece>(piece: Kind, from: number, to = framesOf(piece)): Kind {
  if (isGap(piece)) return { ...piece, frames: to - from };
  return (piece as Block).map((samples) => samples.subarray(from, to)) as Piece as Kind;
}

/**
 * Passes on only the frames inside `ranges`, which are in order. The pieces start at frame `position`. This is how
 * encoder delay and padding go.
 */
export async function* keepRanges<Kind extends Piece>(
  pieces: AsyncIterable<Kind>,
  ranges: readonly IndexRange[],
  position = 0,
): AsyncIterable<Kind> {
  for await (const piece of pieces) {
    const frames = framesOf(piece);
    for (const { start, end } of ranges) {
      const from = Math.max(0, start - position);
      const to = Math.min(frames, end - position);
      if (to > from) yield partOf(piece, from, to);
    }
    position += frames;
    if (position >= ranges[ranges.length - 1].end) return;
  }
}

/** What is left to play of these ranges, one after another, once `frames` of them have been played. */
export function rangesAfter<Kind extends IndexRange>(ranges: readonly Kind[], frames: number): Kind[] {
  return ranges.flatMap((range) => {
    const start = Math.min(range.end, range.start + frames);
    frames -= start - range.start;
    return start < range.end ? [{ ...range, start }] : [];
  });
}

/** Decodes a stream from frame `from` into bounded blocks. Gaps become silence, and those of damage are noted. */
export async function* blocksOf(stream: SoundStream, from: number, losses: Losses): AsyncGenerator<Block> {
  const silence = Array<Float32Array>(stream.channels).fill(new Float32Array(MAX_BLOCK_FRAMES));
  const toMs = (frame: number): number => (1000 * frame) / stream.sampleRate;
  let position = from;
  for await (const piece of stream.decode(from, losses)) {
    const frames = framesOf(piece);
    if (isGap(piece) && piece.isDamage) extendStretches(losses.damage, toMs(position), toMs(position + frames));
    position += frames;
    for (let at = 0; at < frames; at += MAX_BLOCK_FRAMES) {
      const end = Math.min(frames, at + MAX_BLOCK_FRAMES);
      yield isGap(piece) ? partOf(silence, 0, end - at) : partOf(piece, at, end);
    }
  }
}
