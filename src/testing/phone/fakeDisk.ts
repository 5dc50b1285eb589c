import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export type PhoneOs = 'ios' | 'android';

/** A phone's storage in a temporary folder, with the few switches that tests need. */
export class FakeDisk {
  readonly root = fs.mkdtempSync(join(tmpdir(), 'audio-cleanup-phone-'));
  readonly documents = join(this.root, 'Documents');
  readonly caches = join(this.root, 'Caches');
  /** The files behind Android's content URIs. */
  readonly provided = new Map<string, string>();
  /** Copies and writes through a handle use this up. */
  freeBytes = 2 ** 36;

  constructor(readonly os: PhoneOs) {
    for (const folder of [this.documents, this.caches]) fs.mkdirSync(folder);
  }

  uriOf(path: string): string {
    return pathToFileURL(path).href;
  }

  pathOf(uri: string): string {
    return this.provided.get(uri) ?? fileURLToPath(uri);
  }

  /** Gives how many of `bytes` still fit. */
  claim(bytes: number): number {
    const granted = Math.min(bytes, this.freeBytes);
    this.freeBytes -= granted;
    return granted;
  }

  /** Every file below a folder, by its path from there. */
  files(folder = this.root): string[] {
    return fs
      .readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => fs.statSync(join(folder, name)).isFile())
      .sort();
  }

  erase(): void {
    fs.rmSync(this.root, { recursive: true, force: true });
  }
}
