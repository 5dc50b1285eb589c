import type { IndexRange } from '../audioStream';
import { viewOf } from '../bytes';
import { boxAt } from './boxes';

interface Edit {
  /** In the media's time scale. */
  mediaStart: number;
  /** In the movie's time scale; 0 means "to the end". */
  duration: number;
}

const MOST_EDITS = 1000;

/** Ticks in a second, from an mvhd or mdhd box. */
function timeScaleOf(box: Uint8Array): number {
  return viewOf(box).getUint32(box[0] === 1 ? 20 : 12);
}

function readEdits(trak: Uint8Array): Edit[] {
  const elst = boxAt(trak, 'edts/elst');
  const view = viewOf(elst);
  const width = elst[0] === 1 ? 8 : 4;
  const numberAt = (at: number): number => (width === 8 ? Number(view.getBigInt64(at)) : view.getInt32(at));
  const edits: Edit[] = [];
  for (let at = 8; at + 2 * width + 4 <= elst.length && edits.length < MOST_EDITS; at += 2 * width + 4) {
    edits.push({ duration: Math.max(0, numberAt(at)), mediaStart: numberAt(at + width) });
  }
  // An edit that starts at -1 is a pause that lines the sound up with a picture.
  return edits.filter(({ mediaStart }) => mediaStart >= 0);
}

/** The packets in the index, with their whole length and the last one's in the media's time scale. */
function readPacketTimes(trak: Uint8Array): { count: number; ticks: number; lastTicks: number } {
  const stts = viewOf(boxAt(trak, 'mdia/minf/stbl/stts'));
  const times = { count: 0, ticks: 0, lastTicks: 0 };
  for (let at = 8; at + 8 <= stts.byteLength; at += 8) {
    times.lastTicks = stts.getUint32(at + 4);
    times.count += stts.getUint32(at);
    times.ticks += stts.getUint32(at) * times.lastTicks;
  }
  return times;
}

/** iTunes' gapless tag is a row of hexadecimal numbers: zero, delay, padding, length. */
function gaplessRange(tag: string): IndexRange | null {
  const [, start, , length] = tag
    .trim()
    .split(/\s+/, 4)
    .map((field) => parseInt(field, 16));
  return start >= 0 && length > 0 ? { start, end: start + length } : null;
}

export interface Timeline {
  /** The decoded frames that are the recording, without encoder delay, padding or parts that were edited out. */
  ranges: IndexRange[];
  /** The decoded frames that the index accounts for; unknown where the file comes in fragments. */
  indexedFrames: number | null;
}

export function readTimeline(
  moov: Uint8Array,
  trak: Uint8Array,
  { sampleRate, packetFrames }: { sampleRate: number; packetFrames: number },
  gaplessTag: string,
): Timeline {
  const framesPerMovieTick = sampleRate / timeScaleOf(boxAt(moov, 'mvhd'));
  const framesPerMediaTick = sampleRate / timeScaleOf(boxAt(trak, 'mdia/mdhd'));
  const isFragmented = boxAt(moov, 'mvex').length > 0;
  const { count, ticks, lastTicks } = readPacketTimes(trak);
  // A live recorder stamps packets by the clock, so their times drift from their samples. Only the last may be short.
  const lastFrames = Math.min(packetFrames, Math.round(lastTicks * framesPerMediaTick) || packetFrames);
  const indexedFrames = isFragmented ? null : (count - 1) * packetFrames + lastFrames;

  let ranges = readEdits(trak).map(({ mediaStart, duration }) => {
    const start = Math.round(mediaStart * framesPerMediaTick);
    const end = duration === 0 || indexedFrames === null ? Infinity : start + Math.round(duration * framesPerMovieTick);
    // The movie's clock is coarse, so an edit that ends within a tick of the audio means all of it.
    return { start, end: end + framesPerMovieTick > ticks * framesPerMediaTick ? Infinity : end };
  });
  const gapless = gaplessRange(gaplessTag);
  const isUnedited = ranges.every(({ start, end }) => start === 0 && end === Infinity);
  if (gapless && isUnedited) {
    // The tag counts in the media's own time scale, and is stale if the audio has been encoded again since.
    const range = { start: gapless.start * framesPerMediaTick, end: gapless.end * framesPerMediaTick };
    const padding = (indexedFrames ?? Infinity) - range.end;
    if (padding >= 0 && padding <= 8192) ranges = [{ start: Math.round(range.start), end: Math.round(range.end) }];
  }
  return { ranges: ranges.length > 0 ? ranges : [{ start: 0, end: Infinity }], indexedFrames };
}
