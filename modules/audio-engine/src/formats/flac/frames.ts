import { startThread } from '#thread';

import { flacThreadSource } from '../../../generated/flacThreadSource';
import { readFailure } from '../../model/errors';
import type { Block } from '../../ports';
import type { Thread } from '../../thread';
import type { IndexRange } from '../audioStream';
import type { ByteReader } from '../byteReader';
import { partOf } from '../pieces';
import { withTimeout } from '../withTimeout';
import { decodeWindow, LARGEST_WINDOW_BYTES } from './frameDecoder';
import type { DecodedWindow, FlacFormat, FlacFrame, FlacWindow } from './frameDecoder';

/** Reading starts small, since it may be a look for one frame. */
const FIRST_WINDOW_BYTES = 32 * 1024;
const WINDOW_FRAMES = 2 ** 18;
/** About 20 seconds of a song are decoded before the thread starts, since a read after a seek is mostly shorter. */
const UNTHREADED_BYTES = 2 * 2 ** 20;
/** A window takes a hundredth of a second. */
const TIMEOUT_SECONDS = 20;

/**
 * Every whole frame in a range of bytes. A block lasts until the next is asked for. In a long run, a thread decodes
 * each window while the caller works on the one before.
 */
export async function* framesIn(
  reader: ByteReader,
  format: FlacFormat,
  { start, end }: IndexRange,
): AsyncGenerator<FlacFrame & { block: Block }, undefined> {
  let thread: Thread<FlacWindow, DecodedWindow> | undefined;
  const input = new Uint8Array(LARGEST_WINDOW_BYTES);
  const spare: FlacWindow['samples'][] = [];

  function* framesOf({ frames, samples }: DecodedWindow, offset: number): Generator<FlacFrame & { block: Block }> {
    let at = 0;
    for (const frame of frames) {
      yield {
        ...frame,
        start: offset + frame.start,
        end: offset + frame.end,
        block: partOf(samples, at, (at += frame.frames)),
      };
    }
    spare.push(samples);
  }

  let waiting: Iterable<FlacFrame & { block: Block }> = [];
  try {
    for (let offset = start, size = FIRST_WINDOW_BYTES; offset < end; size *= 2) {
      if (Math.min(offset - start, end - offset) > UNTHREADED_BYTES) thread ??= startThread(flacThreadSource);
      const bytes = await reader.stream(offset, input.subarray(0, Math.min(size, end - offset)));
      const samples = spare.pop() ?? Array.from({ length: format.channels }, () => new Float32Array(WINDOW_FRAMES));
      const window = { format, bytes, isLast: offset + bytes.length >= end, samples };
      const answer = thread
        ?.ask(
          window,
          samples.map(({ buffer }) => buffer),
        )
        .catch(readFailure);
      yield* waiting;
      const decoded = answer ? await withTimeout(answer, TIMEOUT_SECONDS, readFailure) : decodeWindow(window);
      if (decoded instanceof Error) throw decoded;
      waiting = framesOf(decoded, offset);
      offset += decoded.usedBytes;
      if (!thread) yield* waiting;
    }
    yield* waiting;
  } finally {
    thread?.close();
  }
}
