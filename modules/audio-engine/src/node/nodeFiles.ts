import { randomUUID } from 'node:crypto';
import { constants, copyFile, link, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { EngineError } from '../model/errors';
import type { ByteSink, ByteSource, FilePorts } from '../ports';

const CAUSES: Record<string, string> = {
  EACCES: 'permission was denied',
  EPERM: 'permission was denied',
  EROFS: 'the disk is read-only',
  EEXIST: 'a file of that name exists already',
  EISDIR: 'it is a folder',
  ENAMETOOLONG: 'its name is too long',
  ENOENT: 'there is no such file or folder',
  ENOTDIR: 'there is no such folder',
};

function failure(action: 'read' | 'written'): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    const { code = '' } = error;
    if (code === 'ENOSPC' || code === 'EDQUOT')
      throw new EngineError('no-space', 'The disk is full.', { cause: error });
    const message = `The file could not be ${action}: ${CAUSES[code] ?? `the system reported ${code}`}.`;
    throw new EngineError(action === 'read' ? 'read-failed' : 'write-failed', message, { cause: error });
  };
}

async function openSource(path: string): Promise<ByteSource> {
  const handle = await open(path).catch(failure('read'));
  const { size } = await handle.stat();
  return {
    size,
    read: async (offset, length) => {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
      const { bytesRead } = await handle.read(bytes, 0, bytes.length, offset).catch(failure('read'));
      return bytes.subarray(0, bytesRead);
    },
    close: () => handle.close(),
  };
}

async function createSink(path: string): Promise<ByteSink> {
  const draft = join(dirname(path), `.${randomUUID()}.part`);
  const handle = await open(draft, 'wx').catch(failure('written'));
  const discard = async (): Promise<void> => {
    await handle.close();
    await rm(draft, { force: true });
  };
  let size = 0;
  return {
    write: async (bytes, offset = size) => {
      size = Math.max(size, offset + bytes.length);
      for (let done = 0; done < bytes.length;) {
        const result = await handle.write(bytes, done, bytes.length - done, offset + done).catch(failure('written'));
        done += result.bytesWritten;
      }
    },
    commit: async () => {
      await handle.close().catch(failure('written'));
      // A rename would replace an existing file. A link does not, nor does the copy for disks without links.
      await link(draft, path)
        .catch(() => copyFile(draft, path, constants.COPYFILE_EXCL))
        .catch(failure('written'))
        .finally(discard);
    },
    discard,
  };
}

export const nodeFiles: FilePorts = {
  open: openSource,
  create: createSink,
  remove: (path) => rm(path, { force: true }).catch(failure('written')),
};
