// One channel's true peak. It oversamples only the stretches that could hold a new record.
import { highestLane } from './shared/lanes';
import { gapPeaks, peakBound, prepareOversampler, REACH } from './shared/oversampler';

const CAPACITY = 8192;
const STRETCH = 32;
const HISTORY_BYTES = 2 * REACH * 4;

const history: usize = memory.data(HISTORY_BYTES + (CAPACITY + STRETCH) * 4, 16);
export const input: usize = history + HISTORY_BYTES;
/** How far `scan` runs behind its input. */
export const delayFrames: i32 = REACH;

prepareOversampler();

/** The highest peak in the input that passes `record`; failing that, one that passes `alarm`; failing that, less. */
export function scan(frames: i32, record: f32, alarm: f32): f32 {
  const first = input - REACH * 4;
  let highest: f32 = 0;
  let bar = min(record, alarm);
  for (let start = 0; start < frames; start += STRETCH) {
    if (peakBound(first + start * 4, STRETCH) <= bar) continue;
    let peaks = f32x4.splat(highest);
    for (let at = start, end = min(frames, start + STRETCH); at < end; at += 4) {
      const isInput = i32x4.lt_s(i32x4(0, 1, 2, 3), i32x4.splat(end - at));
      peaks = f32x4.pmax(peaks, v128.and(gapPeaks(first + at * 4), isInput));
    }
    highest = highestLane(peaks);
    bar = highest > alarm ? max(record, highest) : min(max(record, highest), alarm);
  }
  memory.copy(history, history + frames * 4, HISTORY_BYTES);
  return highest;
}
