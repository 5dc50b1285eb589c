import { randomUUID } from 'node:crypto';
import { constants, copyFile, link, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { EngineError, nameTaken, noSpace, readFailure, writeFailure } from '../model/errors';
import type { ByteSink, ByteSource, FilePorts } from '../ports';

const CAUSES: Record<string, string> = {
  EACCES: 'Permission was denied',
  EPERM: 'Permission was denied',
  EROFS: 'The disk is read-only',
  EISDIR: 'It is a folder',
  ENAMETOOLONG: 'Its name is too long',
  ENOENT: 'There is no such file or folder',
  ENOTDIR: 'There is no such folder',
};

/** Adds the system's reason, which someone at a terminal can act on. */
function failure(general: (cause: unknown) => EngineError): (error: NodeJS.ErrnoException) => never {
  return (cause) => {
    const { code: systemCode = '' } = cause;
    if (systemCode === 'ENOSPC' || systemCode === 'EDQUOT') throw noSpace(cause);
    if (systemCode === 'EEXIST') throw nameTaken();
    const { code, message } = general(cause);
    throw new EngineError(code, `${message} ${CAUSES[systemCode] ?? `The system reported ${systemCode}`}.`, { cause });
  };
}

const failRead = failure(readFailure);
const failWrite = failure(writeFailure);

async function openSource(path: string): Promise<ByteSource> {
  const handle = await open(path).catch(failRead);
  const { size } = await handle.stat();
  return {
    size,
    read: async (offset, length, bytes = new Uint8Array(length)) => {
      const { bytesRead } = await handle.read(bytes, 0, length, offset).catch(failRead);
      return bytes.subarray(0, bytesRead);
    },
    close: () => handle.close(),
  };
}

async function createSink(path: string): Promise<ByteSink> {
  const draft = join(dirname(path), `.${randomUUID()}.part`);
  const handle = await open(draft, 'wx').catch(failWrite);
  const discard = async (): Promise<void> => {
    await handle.close();
    await rm(draft, { force: true });
  };
  let size = 0;
  return {
    write: async (bytes, offset = size) => {
      size = Math.max(size, offset + bytes.length);
      for (let done = 0; done < bytes.length;) {
        const result = await handle.write(bytes, done, bytes.length - done, offset + done).catch(failWrite);
        done += result.bytesWritten;
      }
    },
    commit: async () => {
      await handle.close().catch(failWrite);
      // A rename would replace an existing file. A link does not, nor does the copy for disks without links.
      await link(draft, path)
        .catch(() => copyFile(draft, path, constants.COPYFILE_EXCL))
        .catch(failWrite)
        .finally(discard);
    },
    discard,
  };
}

export const nodeFiles: FilePorts = {
  open: openSource,
  create: createSink,
  remove: (path) => rm(path, { force: true }).catch(failWrite),
};
