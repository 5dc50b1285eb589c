import { startThread } from '#thread';

import type { Mask, MaskSetup } from './maskMaker';
import type { MaskAnswer, MaskRequest } from './threadMain';
import { noiseThreadSource } from '../../../generated/noiseThreadSource';
import { withTimeout } from '../../formats/withTimeout';
import { InFlight } from '../../inFlight';
import { EngineError } from '../../model/errors';
import type { Thread } from '../../thread';
import type { Segment } from '../segments';

/** A mask depends only on its segment, so their number changes only the speed, and memory by about 20 MB each. */
export const THREADS = { usual: 4, longTrack: 3 };
/** A segment takes about a tenth of a second. */
const SILENT_SECONDS = 60;
/** An excerpt needs no more than these, so nothing further is read until they have been used. */
const OPENING_SEGMENTS = 3;

type Masked = Segment & MaskAnswer;

const stopped = (): Error => new EngineError('read-failed', 'Noise reduction stopped. Try again, or switch it off.');

/** Each segment with its mask. Those that `kept` lacks are made ahead, side by side, and added to it. */
export async function* withMasks(
  segments: AsyncIterable<Segment>,
  setup: MaskSetup,
  kept: Mask[],
  threadCount: number,
): AsyncGenerator<Masked> {
  const threads: Thread<MaskRequest, MaskAnswer>[] = [];
  const spare: MaskRequest['samples'][] = [];
  const running = new InFlight<Masked>();

  async function masked(segment: Segment): Promise<Masked> {
    const { index } = segment;
    const samples = spare.pop() ?? segment.samples.map(({ length }) => new Float32Array(length));
    samples.forEach((channel, side) => channel.set(segment.samples[side]));
    if (kept[index]) return { ...segment, samples, mask: kept[index] };
    const thread = (threads[index % threadCount] ??= startThread(noiseThreadSource));
    const lent = samples.map(({ buffer }) => buffer);
    const answer = await thread.ask({ setup, samples }, lent);
    kept[index] = answer.mask;
    return { ...segment, ...answer };
  }

  async function* allBut(count: number): AsyncGenerator<Masked> {
    while (running.count > count) {
      const segment = await withTimeout(running.next(), SILENT_SECONDS, stopped);
      yield segment;
      spare.push(segment.samples);
    }
  }

  try {
    let started = 0;
    for await (const segment of segments) {
      const readsAhead = ++started !== OPENING_SEGMENTS && !kept[segment.index];
      running.add(masked(segment));
      // One more than there are threads keeps them all busy while a segment is used.
      yield* allBut(readsAhead ? threadCount + 1 : 0);
    }
    yield* allBut(0);
  } finally {
    threads.forEach((thread) => thread.close());
  }
}
