// expo-file-system's two native modules, after their Swift and Kotlin sources in SDK 54, faults included.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';

import type { FakeDisk } from './fakeDisk';

function stat(path: string) {
  return fs.statSync(path, { throwIfNoEntry: false });
}

async function md5Of(path: string) {
  const hash = createHash('md5');
  for await (const part of fs.createReadStream(path, { highWaterMark: 2 ** 20 })) hash.update(part);
  return hash.digest('hex');
}

function openHandle(disk: FakeDisk, path: string) {
  const descriptor = fs.openSync(path, 'r+');
  return {
    offset: 0,
    readBytes(length: number) {
      const left = fs.fstatSync(descriptor).size - this.offset;
      // Kotlin narrows what is left to 32 bits.
      const bytes = new Uint8Array(Math.min(length, disk.os === 'android' ? left | 0 : left));
      this.offset += fs.readSync(descriptor, bytes, 0, bytes.length, this.offset);
      return bytes;
    },
    writeBytes(bytes: Uint8Array) {
      const fits = disk.claim(bytes.length);
      this.offset += fs.writeSync(descriptor, bytes, 0, fits, this.offset);
      // Android drops the count that its channel returns.
      if (fits < bytes.length && (disk.os === 'ios' || fits === 0)) throw new Error('No space left on device');
    },
    close: () => fs.closeSync(descriptor),
  };
}

export function fileSystemModule(disk: FakeDisk) {
  function strictPath(uri: string): string {
    if (uri.startsWith('content:')) throw new Error('This method cannot be used with content URIs');
    if (disk.os === 'android' && /[[\]|^ ]/.test(uri)) throw new Error('URI.create: Illegal character in path');
    return disk.pathOf(uri);
  }

  class Entry {
    constructor(public uri: string) {}
    get path() {
      return strictPath(this.uri);
    }
    validatePath() {}
    delete() {
      fs.rmSync(this.path, { recursive: true });
    }
  }

  class FileSystemFile extends Entry {
    get exists() {
      return stat(this.path)?.isFile() ?? false;
    }
    get size() {
      return stat(this.path)?.size ?? null;
    }
    create() {
      fs.writeFileSync(this.path, '', { flag: 'wx' });
    }
    write(bytes: Uint8Array) {
      fs.writeFileSync(this.path, bytes);
    }
    bytes() {
      return fs.promises.readFile(this.path);
    }
    base64() {
      return fs.promises.readFile(this.path, 'base64');
    }
    open() {
      return openHandle(disk, this.path);
    }
    move(target: FileSystemFile) {
      if (target.exists) throw new Error('Destination already exists');
      fs.renameSync(this.path, target.path);
      this.uri = target.uri;
    }
  }

  class FileSystemDirectory extends Entry {
    get exists() {
      return stat(this.path)?.isDirectory() ?? false;
    }
    create({ intermediates = false, idempotent = false } = {}) {
      if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
      else if (!idempotent) throw new Error('It already exists');
    }
    info() {
      return { exists: this.exists, modificationTime: stat(this.path)?.mtimeMs };
    }
    listAsRecords() {
      return fs
        .readdirSync(this.path, { withFileTypes: true })
        .map((entry) => ({ isDirectory: entry.isDirectory(), uri: disk.uriOf(join(this.path, entry.name)) }));
    }
  }

  return {
    FileSystemFile,
    FileSystemDirectory,
    documentDirectory: `${disk.uriOf(disk.documents)}/`,
    cacheDirectory: `${disk.uriOf(disk.caches)}/`,
    get availableDiskSpace() {
      return disk.freeBytes;
    },
    info(uri: string) {
      const found = stat(strictPath(uri));
      return { exists: found !== undefined, isDirectory: found?.isDirectory() ?? null };
    },
  };
}

export function legacyFileSystemModule(disk: FakeDisk) {
  return {
    async getInfoAsync(uri: string, { md5 = false }) {
      const path = disk.pathOf(uri);
      const found = stat(path);
      if (!found) return { exists: false, isDirectory: false };
      const files = found.isDirectory() ? disk.files(path).map((name) => join(path, name)) : [path];
      const size = files.reduce((total, file) => total + fs.statSync(file).size, 0);
      return { exists: true, isDirectory: found.isDirectory(), uri, size, ...(md5 && { md5: await md5Of(path) }) };
    },
    async readAsStringAsync(uri: string, { position, length }: { position: number; length: number }) {
      if (disk.os === 'android' && position >= 2 ** 31) throw new Error('The position is not an Int');
      const file = await fs.promises.open(disk.pathOf(uri));
      const { buffer, bytesRead } = await file
        .read(Buffer.alloc(length), 0, length, position)
        .finally(() => file.close());
      if (disk.os === 'android' && bytesRead === 0) throw new Error('Base64.encodeToString: length -1');
      return buffer.toString('base64', 0, bytesRead);
    },
    writeAsStringAsync: (uri: string, text: string) => fs.promises.writeFile(disk.pathOf(uri), text, 'base64'),
    async deleteAsync(uri: string, { idempotent = false }) {
      const path = disk.pathOf(uri);
      const isOurs = [disk.documents, disk.caches].some((folder) => dirname(path).startsWith(folder));
      if (!isOurs) throw new Error('The location is not deletable');
      await fs.promises.rm(path, { recursive: true, force: idempotent });
    },
    async copyAsync({ from, to }: { from: string; to: string }) {
      const bytes = await fs.promises.readFile(disk.pathOf(from));
      const fits = disk.claim(bytes.length);
      await fs.promises.writeFile(disk.pathOf(to), bytes.subarray(0, fits));
      if (fits < bytes.length) throw new Error('The file could not be copied');
    },
    readDirectoryAsync: (uri: string) => fs.promises.readdir(disk.pathOf(uri)),
    getFreeDiskStorageAsync: async () => disk.freeBytes,
  };
}
