// MP3 and ADTS are rows of frames that each start with 0xFF, with nothing but their headers to find them by.
import { mean } from '../dsp/statistics';
import { MAX_BLOCK_FRAMES } from '../ports';
import type { IndexRange, Losses } from './audioStream';
import type { ByteReader } from './byteReader';
import { codeAt } from './bytes';
import { unreadBytesIn } from './notices';
import { SeekPoints, type PacketRun, type RunsFrom } from './packets';
import { changesFormat } from './refusals';
import { id3TagBytes } from './tags/id3';

export interface FrameHeader {
  /** Of the whole frame. */
  bytes: number;
  /** Equal for all the frames of one stream. */
  kind: number;
  /** The mean size of frames at this one's bit rate, where it states one. */
  meanBytes?: number;
}

/** Reads the header at `at`, if there is one. */
export type Framing<Header extends FrameHeader> = (bytes: Uint8Array, at: number) => Header | null;

interface SeekPoint {
  position: number;
  offset: number;
}

/** This many headers in a row are not chance. */
const RUN_FRAMES = 4;
const RUN_BYTES = RUN_FRAMES * 8192;
const WINDOW_BYTES = 128 * 1024;
export const MOST_LEADING_JUNK = 2 ** 20;
const SAMPLE_BYTES = 16 * 1024;
/** About ten seconds. */
const FAR_FRAMES = 2 ** 19;
/** Encoders differ in which frames get the padding byte. */
const PADDING_SLACK_BYTES = 2;
/** What lies between files that were joined end to end. */
const TAG_START = /^(ID3|TAG|APETAGEX|LYRICSBE)/;

/** Where a run of frames starts in `bytes`, from `from` and before `to`, or -1. */
function findRun(framing: Framing<FrameHeader>, bytes: Uint8Array, from: number, to: number): number {
  for (let start = bytes.indexOf(0xff, from); start >= 0 && start < to; start = bytes.indexOf(0xff, start + 1)) {
    const first = framing(bytes, start);
    let count = 0;
    let at = start;
    for (let header = first; header && header.kind === first?.kind; header = framing(bytes, at)) {
      at += header.bytes;
      // A very short file has fewer frames than a run, and they end exactly where it does.
      if (++count === RUN_FRAMES || (at === bytes.length && (count > 1 || start === 0))) return start;
    }
  }
  return -1;
}

/** How much of a window can be searched: a run that starts in its last part is left for the next one. */
function searchable(window: Uint8Array): number {
  return window.length < WINDOW_BYTES ? window.length : WINDOW_BYTES - RUN_BYTES;
}

export async function findFirstFrame<Header extends FrameHeader>(
  reader: ByteReader,
  { start, end }: IndexRange,
  framing: Framing<Header>,
  junkBytes = MOST_LEADING_JUNK,
): Promise<SyncedFrames<Header> | null> {
  const lastByte = Math.min(end, reader.size);
  for (let offset = start; offset < lastByte && offset <= start + junkBytes;) {
    const window = await reader.read(offset, Math.min(WINDOW_BYTES, lastByte - offset));
    const at = findRun(framing, window, 0, Math.min(searchable(window), junkBytes + 1));
    const first = at < 0 ? null : framing(window, at);
    if (first) return new SyncedFrames(reader, { start: offset + at, end: lastByte }, framing, first, start);
    offset += searchable(window);
  }
  return null;
}

export class SyncedFrames<Header extends FrameHeader> {
  /** Where the last whole frame ends, once a run has got there. */
  framesEnd = 0;
  private readonly points: SeekPoints<SeekPoint>;
  private sampledSizes?: Set<number | undefined>;

  constructor(
    private readonly reader: ByteReader,
    readonly range: IndexRange,
    private readonly framing: Framing<Header>,
    readonly first: Header,
    /** Where the search for the first frame began. */
    private readonly junkStart = range.start,
  ) {
    this.points = new SeekPoints({ position: 0, offset: range.start });
  }

  /** For a stream whose first frame holds no audio. */
  withoutFirst(): SyncedFrames<Header> {
    const { reader, range, framing, first } = this;
    return new SyncedFrames(reader, { ...range, start: range.start + first.bytes }, framing, first);
  }

  /** A capture of a stream starts inside a frame, which is no loss. */
  unreadLeadingBytes(): Promise<number> {
    return unreadBytesIn(this.reader, { start: this.junkStart, end: this.range.start - this.first.bytes });
  }

  /** The whole frames of the first run that starts within `length` bytes from `offset`. */
  async sample(offset: number, length: number): Promise<Uint8Array[]> {
    const bytes = await this.reader.read(offset, Math.min(length, this.range.end - offset));
    const frames: Uint8Array[] = [];
    let at = findRun(this.framing, bytes, 0, bytes.length);
    for (let header; at >= 0 && (header = this.framing(bytes, at)) && at + header.bytes <= bytes.length;) {
      frames.push(bytes.subarray(at, (at += header.bytes)));
    }
    return frames;
  }

  /** Frames from places spread through the file, since its parts may differ in bit rate and in channels. */
  async spreadSample(): Promise<Uint8Array[]> {
    const { start, end } = this.range;
    const reach = Math.max(0, end - start - SAMPLE_BYTES);
    const places = [0.1, 0.25, 0.4, 0.55, 0.7, 0.85, 1].map((share) => Math.floor(start + share * reach));
    return (await Promise.all(places.map((place) => this.sample(place, SAMPLE_BYTES)))).flat();
  }

  estimateCount(sampled: Uint8Array[]): number {
    return Math.ceil(
      (this.range.end - this.range.start) / (mean(sampled.map(({ length }) => length)) || this.first.bytes),
    );
  }

  /** The stream as runs of frames, each of which decodes to `packetFrames`. */
  runs(packetFrames: number, losses: Losses): RunsFrom {
    return (frame) => this.runsFrom(frame, packetFrames, losses);
  }

  /** At a constant bit rate, a frame's place follows from its number. Otherwise it is walked to from a known one. */
  private async seek(frame: number, packetFrames: number): Promise<SeekPoint> {
    const { framing, range, points } = this;
    const known = points.atOrBefore(frame);
    if (frame - known.position < FAR_FRAMES) return known;
    this.sampledSizes ??= new Set((await this.spreadSample()).map((bytes) => framing(bytes, 0)?.meanBytes));
    const [meanBytes] = this.sampledSizes;
    if (!meanBytes || this.sampledSizes.size > 1) return known;
    const count = Math.floor(frame / packetFrames);
    const start = Math.round(range.start + count * meanBytes) - PADDING_SLACK_BYTES;
    const at = findRun(framing, await this.reader.read(start, SAMPLE_BYTES), 0, 2 * PADDING_SLACK_BYTES + 1);
    return at < 0 ? known : { position: count * packetFrames, offset: start + at };
  }

  /** Tags between frames are passed over. Other junk stands for as many frames as would have filled it. */
  private async *runsFrom(frame: number, packetFrames: number, losses: Losses): AsyncIterable<PacketRun> {
    const { reader, framing, range, first, points } = this;
    let { position, offset } = await this.seek(frame, packetFrames);
    let junk: { start: number; isTag: boolean } | null = null;
    while (offset < range.end) {
      const window = await reader.stream(offset, new Uint8Array(Math.min(WINDOW_BYTES, range.end - offset)));
      const limit = searchable(window);
      let at = 0;
      while (at < limit) {
        if (junk) {
          at = findRun(framing, window, at, limit);
          if (at < 0) break;
          if (framing(window, at)?.kind !== first.kind) throw changesFormat();
          const meanBytes = position > 0 ? ((junk.start - range.start) * packetFrames) / position : first.bytes;
          const frames = packetFrames * Math.max(1, Math.round((offset + at - junk.start) / meanBytes));
          if (!junk.isTag) {
            yield { position, frames, isDamage: true };
            position += frames;
          }
          junk = null;
        }
        points.add({ position, offset: offset + at });
        const packets: Uint8Array[] = [];
        while (!junk && at < limit && (packets.length + 1) * packetFrames <= MAX_BLOCK_FRAMES) {
          const header = framing(window, at);
          if (header?.kind !== first.kind) junk = { start: offset + at, isTag: TAG_START.test(codeAt(window, at, 8)) };
          else if (at + header.bytes > window.length) losses.isCutShort = true;
          else packets.push(window.subarray(at, at + header.bytes));
          at += header && !junk ? header.bytes : id3TagBytes(window, at);
        }
        if (packets.length > 0) yield { position, frames: packets.length * packetFrames, packets };
        position += packets.length * packetFrames;
      }
      offset += Math.max(at, limit);
    }
    this.framesEnd = junk?.start ?? range.end;
    if (junk && !junk.isTag) losses.unreadBytes += await unreadBytesIn(reader, { start: junk.start, end: range.end });
  }
}
