import { CustomSource, Input, Logging, LogLevel, type InputFormat } from 'mediabunny';

import type { IndexRange } from './audioStream';
import type { ByteReader } from './byteReader';

// Its warnings are about things that these readers handle or refuse by name, such as Apple Lossless.
Logging.level = LogLevel.Errors;

/** A part of a file, opened with mediabunny. Nothing is read ahead until `isStreaming` says so. */
export function libraryInput(
  reader: ByteReader,
  { start, end }: IndexRange,
  format: InputFormat,
  isStreaming = (): boolean => false,
): Input {
  const source = new CustomSource({
    getSize: () => end - start,
    read: (from, to) =>
      isStreaming() ? reader.stream(start + from, new Uint8Array(to - from)) : reader.read(start + from, to - from),
    prefetchProfile: 'fileSystem',
    maxCacheSize: 2 ** 20,
    // A read that fails while nobody waits for it is made again by whoever needs it.
    handleUnhandledError: () => {},
  });
  return new Input({ source, formats: [format] });
}
