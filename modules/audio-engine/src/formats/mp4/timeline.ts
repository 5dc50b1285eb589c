import type { IndexRange } from '../audioStream';
import { viewOf } from '../bytes';
import type { PacketCodec } from '../packets';
import { unsupported } from '../refusals';
import { boxAt } from './boxes';

/** Decoded frames to play, or a silence of that length. */
export interface Edit extends IndexRange {
  isPause?: boolean;
}

const MOST_EDITS = 10_000;
const NORMAL_SPEED = 0x10000;
/** iTunes pads with less than this. */
const MOST_PADDING_FRAMES = 8192;

/** Ticks in a second, from an mvhd or mdhd box. */
function timeScaleOf(box: Uint8Array): number {
  return viewOf(box).getUint32(box[0] === 1 ? 20 : 12);
}

/** Starts are in the media's time scale, and -1 for a pause. Durations are in the movie's; 0 means "to the end". */
function readEditList(trak: Uint8Array): { mediaStart: number; duration: number }[] {
  const elst = boxAt(trak, 'edts/elst');
  const view = viewOf(elst);
  const width = elst[0] === 1 ? 8 : 4;
  const numberAt = (at: number): number => (width === 8 ? Number(view.getBigInt64(at)) : view.getInt32(at));
  const edits = [];
  for (let at = 8; at + 2 * width + 4 <= elst.length; at += 2 * width + 4) {
    const edit = { duration: Math.max(0, numberAt(at)), mediaStart: numberAt(at + width) };
    // Some writers leave the speed at 0, or write a plain 1.
    const speed = view.getInt32(at + 2 * width);
    if (edit.mediaStart >= 0 && ![0, 1, NORMAL_SPEED].includes(speed))
      throw unsupported('an MP4 file whose edits change its speed');
    if (edits.push(edit) > MOST_EDITS) throw unsupported(`an MP4 file with over ${MOST_EDITS} edits`);
  }
  return edits;
}

/** What a track's index says of its packets. It leaves out those that come in fragments. */
export interface PacketIndex {
  seconds: number;
  /** The duration that all packets but the last share, if they do. */
  packetSeconds: number | null;
  bytes: number;
  /** Its tables disagree on how many packets there are. */
  isBroken: boolean;
}

export function readPacketIndex(trak: Uint8Array): PacketIndex {
  const timeScale = timeScaleOf(boxAt(trak, 'mdia/mdhd'));
  const stts = viewOf(boxAt(trak, 'mdia/minf/stbl/stts'));
  const durations = new Set<number>();
  let count = 0;
  let ticks = 0;
  for (let at = 8; at + 8 <= stts.byteLength; at += 8) {
    const [packets, duration] = [stts.getUint32(at), stts.getUint32(at + 4)];
    if (packets > 1 || at + 8 < stts.byteLength) durations.add(duration / timeScale);
    count += packets;
    ticks += packets * duration;
  }
  const stsz = viewOf(boxAt(trak, 'mdia/minf/stbl/stsz'));
  const [commonSize, sizes] = stsz.byteLength < 12 ? [0, 0] : [stsz.getUint32(4), stsz.getUint32(8)];
  let bytes = commonSize * sizes;
  for (let at = 12; at + 4 <= stsz.byteLength; at += 4) bytes += stsz.getUint32(at);
  const packetSeconds = durations.size === 1 ? [...durations][0] : null;
  return { seconds: ticks / timeScale, packetSeconds, bytes, isBroken: count < sizes - 1 };
}

/** iTunes' gapless tag is a row of hexadecimal numbers: zero, delay, padding, length. */
function gaplessRange(tag: string): IndexRange | null {
  const [, start, , length] = tag
    .trim()
    .split(/\s+/, 4)
    .map((field) => parseInt(field, 16));
  return start >= 0 && length > 0 ? { start, end: start + length } : null;
}

export interface Movie {
  moov: Uint8Array;
  isFragmented: boolean;
  gaplessTag: string;
}

/** What a track plays, in order: its frames without encoder delay, padding or parts that were edited out. */
export function readEdits(movie: Movie, trak: Uint8Array, codec: PacketCodec, mediaFrames: number): Edit[] {
  const framesPerMovieTick = codec.sampleRate / timeScaleOf(boxAt(movie.moov, 'mvhd'));
  const framesPerMediaTick = codec.sampleRate / timeScaleOf(boxAt(trak, 'mdia/mdhd'));
  const edits = readEditList(trak).map(({ mediaStart, duration }): Edit => {
    const frames = Math.round(duration * framesPerMovieTick);
    if (mediaStart < 0) return { start: 0, end: frames, isPause: true };
    const start = Math.round(mediaStart * framesPerMediaTick);
    // The movie's clock is coarse, so an edit that ends within a tick of the audio means all of it.
    const isToTheEnd = duration === 0 || movie.isFragmented || start + frames + framesPerMovieTick > mediaFrames;
    return { start, end: isToTheEnd ? Infinity : start + frames };
  });
  const played = edits.filter(({ isPause }) => !isPause);
  if (played.length > 1 || played.some(({ start, end }) => start > 0 || end < Infinity)) return edits;

  const pauses = edits.filter(({ isPause }, at) => isPause && at === 0);
  const gapless = gaplessRange(movie.gaplessTag);
  if (gapless) {
    // The tag counts in the media's own time scale, and is stale if the audio has been encoded again since.
    const [start, end] = [gapless.start, gapless.end].map((ticks) => Math.round(ticks * framesPerMediaTick));
    if (end <= mediaFrames && mediaFrames - end <= MOST_PADDING_FRAMES) return [...pauses, { start, end }];
  }
  return [...pauses, { start: codec.delayFrames ?? 0, end: Infinity }];
}
