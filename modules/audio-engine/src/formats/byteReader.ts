import { EngineError, readFailure } from '../model/errors';
import type { ByteSource } from '../ports';

const PAGE_BYTES = 64 * 1024;
/** In a long run each read of the source is 1 MiB, and two such reads are kept ahead of the decoder. */
const RUN_PAGES = 16;
const AHEAD_PAGES = 2 * RUN_PAGES;
const WINDOW_PAGES = 6 * RUN_PAGES;
/** A run counts as long once it has read this many pages in a row. Until then it may be a short read after a seek. */
const SHORT_RUN_PAGES = 4;

/** Serves small reads from few large ones, because on a phone each read of the source crosses a slow bridge. */
export class ByteReader {
  /** Known once the file has been opened. */
  size = 0;
  /** The pages that are in memory or on their way. The oldest go first. */
  private readonly pages = new Map<number, Promise<Uint8Array>>();
  private keepsAll = false;
  private readonly inFlight = new Set<Promise<unknown>>();
  private source: Promise<ByteSource> | null = null;
  private users = 0;
  /** Whole runs by their last page. One that has left the window is read into again, or they would pile up as garbage. */
  private readonly runs = new WeakMap<Promise<Uint8Array>, Uint8Array>();
  private dropped: Uint8Array[] = [];
  private spare: Uint8Array[] = [];
  private pagesAwaited = 0;

  constructor(private readonly open: () => Promise<ByteSource>) {}

  /** The file is open for as long as any such work goes on. Its pages stay for the next. */
  async whileOpen<T>(work: () => Promise<T>): Promise<T> {
    const source = (this.source ??= this.open());
    this.users++;
    try {
      this.size = (await source).size;
      return await work();
    } finally {
      while (this.users === 1 && this.inFlight.size > 0) await Promise.all(this.inFlight);
      if (--this.users === 0) {
        this.source = null;
        await (await source).close();
      }
    }
  }

  /** Keeps the whole file as it is read, or only a window of it. */
  setKeepsAll(keepsAll: boolean): void {
    this.keepsAll = keepsAll;
    this.trim();
  }

  /** For headers: fetches no more than it must. Shorter than `length` only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array> {
    return this.fill(new Uint8Array(Math.max(0, Math.min(length, this.size - offset))), offset, false);
  }

  /** For audio: fills `target` as far as the file goes, and in a long run fetches what follows in the background. */
  stream(offset: number, target: Uint8Array): Promise<Uint8Array> {
    const page = Math.floor(offset / PAGE_BYTES);
    let behind = 0;
    while (behind < SHORT_RUN_PAGES && this.pages.has(page - behind - 1)) behind++;
    return this.fill(target.subarray(0, Math.max(0, this.size - offset)), offset, behind === SHORT_RUN_PAGES);
  }

  private async fill(target: Uint8Array, offset: number, readsAhead: boolean): Promise<Uint8Array> {
    const endPage = Math.ceil((readsAhead ? this.size : offset + target.length) / PAGE_BYTES);
    for (let done = 0; done < target.length;) {
      const index = Math.floor((offset + done) / PAGE_BYTES);
      if (this.pagesAwaited === 0 && this.dropped.length > 0) this.spare = this.dropped.splice(0);
      const page = this.pages.get(index) ?? this.fetchRun(index, endPage);
      for (let next = index + 1; next < Math.min(endPage, index + AHEAD_PAGES); next++) {
        if (!this.pages.has(next)) void this.fetchRun(next, endPage);
      }
      const from = offset + done - index * PAGE_BYTES;
      this.pagesAwaited++;
      try {
        const part = (await page).subarray(from, from + target.length - done);
        target.set(part, done);
        done += part.length;
      } finally {
        this.pagesAwaited--;
      }
    }
    return target;
  }

  /** Asks for the missing pages from `first` on in one read, and gives that first page. */
  private fetchRun(first: number, endPage: number): Promise<Uint8Array> {
    const { pages } = this;
    let count = 1;
    while (count < RUN_PAGES && first + count < endPage && !pages.has(first + count)) count++;
    const run = this.readExactly(first * PAGE_BYTES, Math.min(count * PAGE_BYTES, this.size - first * PAGE_BYTES));
    const runPages = Array.from({ length: count }, async (_, at) =>
      (await run).subarray(at * PAGE_BYTES, (at + 1) * PAGE_BYTES),
    );
    runPages.forEach((page, at) => pages.set(first + at, page));
    // A failed page is forgotten, so that a retry reads it again.
    const settled: Promise<unknown> = Promise.all(runPages)
      .then(async () => (await run).length === RUN_PAGES * PAGE_BYTES && this.runs.set(runPages[count - 1], await run))
      .catch(() => runPages.forEach((_, at) => pages.delete(first + at)))
      .then(() => this.inFlight.delete(settled));
    this.inFlight.add(settled);
    this.trim();
    return runPages[0];
  }

  private trim(): void {
    if (this.keepsAll) return;
    for (const [index, page] of this.pages) {
      if (this.pages.size <= WINDOW_PAGES) return;
      this.pages.delete(index);
      if (this.runs.has(page)) this.dropped = [this.runs.get(page)!];
    }
  }

  private async readExactly(offset: number, length: number): Promise<Uint8Array> {
    if (!this.source) throw readFailure();
    const spare = this.spare.pop();
    const bytes = await (await this.source).read(offset, length, spare);
    if (bytes.length < length) throw new EngineError('read-failed', 'The file changed while it was being read.');
    return bytes;
  }
}
