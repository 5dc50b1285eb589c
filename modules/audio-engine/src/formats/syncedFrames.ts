// MP3 and ADTS are rows of frames that each start with 0xFF, with nothing but their headers to find them by.
import type { IndexRange } from './audioStream';
import type { ByteReader } from './byteReader';
import { changesFormat } from './refusals';
import { id3TagBytes } from './tags/id3';

export interface FrameHeader {
  /** Of the whole frame. */
  bytes: number;
  /** Equal for all the frames of one stream. */
  kind: number;
}

/** Reads the header at `at`, if there is one. */
export type Framing<Header extends FrameHeader> = (bytes: Uint8Array, at: number) => Header | null;

/** This many headers in a row are not chance. */
const RUN_FRAMES = 4;
const RUN_BYTES = RUN_FRAMES * 8192;
const WINDOW_BYTES = 128 * 1024;
export const MOST_LEADING_JUNK = 2 ** 20;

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
    if (first) return new SyncedFrames(reader, { start: offset + at, end: lastByte }, framing, first);
    offset += searchable(window);
  }
  return null;
}

export class SyncedFrames<Header extends FrameHeader> {
  /** Known once `batches` has reached the end. */
  endsMidFrame = false;

  constructor(
    private readonly reader: ByteReader,
    readonly range: IndexRange,
    private readonly framing: Framing<Header>,
    readonly first: Header,
  ) {}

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

  /** From the frame sizes at places spread through the file, since a variable bit rate often starts low. */
  async estimateCount(): Promise<number> {
    const { start, end } = this.range;
    const places = [0.1, 0.3, 0.5, 0.7, 0.9].map((share) => Math.floor(start + share * (end - start)));
    const frames = (await Promise.all(places.map((place) => this.sample(place, 16 * 1024)))).flat();
    const sampledBytes = frames.reduce((sum, frame) => sum + frame.length, 0);
    return Math.ceil((end - start) / (sampledBytes / frames.length || this.first.bytes));
  }

  /** Every frame from `start` on, a few at a time. Junk and tags between frames are passed over, as players do. */
  async *batches(start: number, batchFrames: number): AsyncIterable<Uint8Array[]> {
    const { reader, framing, range, first } = this;
    let isInStep = true;
    let batch: Uint8Array[] = [];
    for (let offset = start; offset < range.end;) {
      const window = await reader.stream(offset, new Uint8Array(Math.min(WINDOW_BYTES, range.end - offset)));
      const limit = searchable(window);
      let at = 0;
      while (at < limit) {
        if (!isInStep) {
          const found = findRun(framing, window, at, limit);
          isInStep = found >= 0;
          at = isInStep ? found : limit;
          if (isInStep && framing(window, at)?.kind !== first.kind) throw changesFormat();
          continue;
        }
        const header = framing(window, at);
        if (header?.kind !== first.kind) {
          at += id3TagBytes(window, at);
          isInStep = false;
          continue;
        }
        if (at + header.bytes > window.length) this.endsMidFrame = true;
        else batch.push(window.subarray(at, at + header.bytes));
        at += header.bytes;
        if (batch.length === batchFrames) {
          yield batch;
          batch = [];
        }
      }
      offset += at;
    }
    if (batch.length > 0) yield batch;
  }
}
