import { createMD5 } from 'hash-wasm';

import { joinBytes } from '../formats/bytes';
import { nextTask } from '../job';
import { cancellation } from '../model/errors';
import type { ByteSink, ByteSource } from '../ports';

const PAGE_BYTES = 512 * 1024;

/** A file that is written to memory at once, and can be read there while its bytes go on to a slow disk. */
export class HeldFile implements ByteSink, ByteSource {
  size = 0;
  private readonly pages: Uint8Array[] = [];
  private writtenBytes = 0;
  private sentBytes = 0;
  private sending = Promise.resolve();
  private readonly stop = new AbortController();

  /** `pace` is awaited before each page is sent. */
  constructor(
    private readonly disk: ByteSink,
    private readonly pace: () => Promise<void>,
  ) {}

  get sentShare(): number {
    return this.sentBytes === this.writtenBytes ? 1 : this.sentBytes / this.writtenBytes;
  }

  async write(bytes: Uint8Array, offset: number = this.size): Promise<void> {
    this.stop.signal.throwIfAborted();
    this.writtenBytes += bytes.length;
    let at = offset;
    for (const part of this.parts(offset, offset + bytes.length)) {
      part.set(bytes.subarray(at - offset, at - offset + part.length));
      this.send(part, at);
      at += part.length;
    }
    this.size = Math.max(this.size, at);
    // The disk's answers have to get in, or sending stalls.
    await nextTask();
  }

  /** The file gets its name in `save`. */
  async commit(): Promise<void> {}

  async save(): Promise<void> {
    await this.sending;
    this.stop.signal.throwIfAborted();
    await this.disk.commit();
  }

  async discard(): Promise<void> {
    this.stop.abort(cancellation());
    await this.sending;
    await this.disk.discard();
  }

  async read(offset: number, length: number): Promise<Uint8Array> {
    return joinBytes([...this.parts(offset, Math.min(this.size, offset + length))]);
  }

  async close(): Promise<void> {}

  async md5(): Promise<string> {
    const hash = await createMD5();
    for (const part of this.parts(0, this.size)) {
      await nextTask();
      hash.update(part);
    }
    return hash.digest();
  }

  private send(part: Uint8Array, offset: number): void {
    this.sending = this.sending
      .then(async () => {
        if (this.stop.signal.aborted) return;
        await this.pace();
        await this.disk.write(part, offset);
        this.sentBytes += part.length;
      })
      .catch((error: unknown) => this.stop.abort(error));
  }

  private *parts(start: number, end: number): Iterable<Uint8Array> {
    for (let at = start; at < end;) {
      const page = (this.pages[Math.floor(at / PAGE_BYTES)] ??= new Uint8Array(PAGE_BYTES));
      const part = page.subarray(at % PAGE_BYTES).subarray(0, end - at);
      yield part;
      at += part.length;
    }
  }
}
