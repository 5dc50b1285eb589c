import { startThread } from '#thread';

import type { Mask, MaskSetup } from './maskMaker';
import type { MaskAnswer, MaskRequest } from './threadMain';
import { noiseThreadSource } from '../../../generated/noiseThreadSource';
import { sideBySide } from '../../formats/sideBySide';
import { withTimeout } from '../../formats/withTimeout';
import { EngineError } from '../../model/errors';
import type { Thread } from '../../thread';
import type { Segment } from '../segments';

/** A mask depends only on its segment, so their number changes nothing but the speed. */
const THREADS = 4;
/** A segment takes about a tenth of a second. */
const SILENT_SECONDS = 60;

/** Each segment with its mask. Those that `kept` lacks are made side by side, and added to it. */
export async function* withMasks(
  segments: AsyncIterable<Segment>,
  setup: MaskSetup,
  kept: Mask[],
): AsyncGenerator<Segment & { mask: Mask }> {
  const threads: Thread<MaskRequest, MaskAnswer>[] = [];
  const spare: MaskRequest['samples'][] = [];

  async function masked(segment: Segment, lane: number): Promise<Segment & MaskAnswer> {
    const samples = spare.pop() ?? segment.samples.map(({ length }) => new Float32Array(length));
    samples.forEach((channel, side) => channel.set(segment.samples[side]));
    if (kept[segment.index]) return { ...segment, samples, mask: kept[segment.index] };
    threads[lane] ??= startThread(noiseThreadSource);
    const answer = await withTimeout(
      threads[lane].ask(
        { setup, samples },
        samples.map(({ buffer }) => buffer),
      ),
      SILENT_SECONDS,
      () => new EngineError('read-failed', 'Noise reduction stopped. Try again, or switch it off.'),
    );
    kept[segment.index] = answer.mask;
    return { ...segment, ...answer };
  }

  try {
    for await (const segment of sideBySide(segments, THREADS, masked)) {
      yield segment;
      spare.push(segment.samples);
    }
  } finally {
    threads.forEach((thread) => thread.close());
  }
}
