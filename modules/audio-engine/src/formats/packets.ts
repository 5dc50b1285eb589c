// What MP3, ADTS, MP4 and Ogg share: a container gives runs of packets at known places, and a codec decodes them.
import type { Gap, IndexRange, Piece } from './audioStream';
import { framesOf, isGap, partOf } from './pieces';

export interface PacketCodec {
  codec: string;
  sampleRate: number;
  channels: number;
  /** How long before a frame a fresh decoder must start, to get that frame right. */
  leadInFrames: number;
  /** The encoder's delay, where the codec's own header states it. */
  delayFrames?: number;
  /** The frames that a packet decodes to, or 0 where it is plainly not a packet. */
  framesIn(packet: Uint8Array): number;
  /** Gives exactly `framesIn` frames for each packet, as a gap where it is damaged. */
  decode(batches: AsyncIterable<Uint8Array[]>): AsyncIterable<Piece>;
}

/** A few packets in a row, or a gap, from frame `position`. The stream's last packet may hold more than `frames`. */
export type PacketRun = { position: number } & (Gap | { frames: number; packets: Uint8Array[] });

/** A container's runs to its end, from any place at or before `frame`. */
export type RunsFrom = (frame: number) => AsyncIterable<PacketRun>;

/** A smaller jump in a container's clock is jitter. */
export const LEAST_PAUSE_SECONDS = 0.1;
/** About three seconds. */
const POINT_SPACING_FRAMES = 2 ** 17;

/** Places at which reading can start, noted as they are passed, for a container that has no index of its own. */
export class SeekPoints<Point extends { position: number }> {
  private readonly points: (Point | undefined)[];

  constructor(private readonly first: Point) {
    this.points = [first];
  }

  add(point: Point): void {
    this.points[Math.floor(point.position / POINT_SPACING_FRAMES)] ??= point;
  }

  atOrBefore(frame: number): Point {
    return this.points.findLast((point) => point && point.position <= frame) ?? this.first;
  }

  after(frame: number): Point | undefined {
    return this.points.find((point) => point && point.position > frame);
  }
}

/** The runs from the last packets that start by `start`, up to `end`. */
async function* runsOver(runsFrom: RunsFrom, { start, end }: IndexRange): AsyncIterable<PacketRun> {
  let held: PacketRun[] = [];
  for await (const run of runsFrom(start)) {
    if (!isGap(run) && run.position <= start) held = [];
    held.push(run);
    if (run.position + run.frames > start) yield* held.splice(0);
    if (run.position + run.frames >= end) return;
  }
}

/** Decodes a range of frames. The decoder runs on across gaps, which are put into what it gives. */
export async function* decodeRange(codec: PacketCodec, runsFrom: RunsFrom, range: IndexRange): AsyncIterable<Piece> {
  const gaps: (PacketRun & Gap)[] = [];
  let position = 0;
  let fedEnd: number | undefined;

  async function* batches(): AsyncIterable<Uint8Array[]> {
    for await (const run of runsOver(runsFrom, { ...range, start: Math.max(0, range.start - codec.leadInFrames) })) {
      if (fedEnd === undefined) position = run.position;
      fedEnd = run.position + run.frames;
      if (isGap(run)) gaps.push(run);
      else yield run.packets;
    }
  }

  function* inRange(piece: Piece): Iterable<Piece> {
    const from = Math.max(0, range.start - position);
    const to = Math.min(framesOf(piece), Math.min(range.end, fedEnd ?? 0) - position);
    position += framesOf(piece);
    if (to > from) yield partOf(piece, from, to);
  }

  for await (let piece of codec.decode(batches())) {
    while (gaps.length > 0 && gaps[0].position < position + framesOf(piece)) {
      const [gap] = gaps.splice(0, 1);
      const before = Math.max(0, gap.position - position);
      yield* inRange(partOf(piece, 0, before));
      yield* inRange(gap);
      piece = partOf(piece, before);
    }
    yield* inRange(piece);
  }
  for (const gap of gaps) yield* inRange(gap);
}
