import { CustomSource, EncodedPacketSink, Input, Logging, LogLevel } from 'mediabunny';
import type { EncodedPacket, InputAudioTrack, InputFormat } from 'mediabunny';

import type { IndexRange } from './audioStream';
import type { ByteReader } from './byteReader';

// Its warnings are about things that these readers handle or refuse by name, such as Apple Lossless.
Logging.level = LogLevel.Errors;

/** A part of a file, opened with mediabunny. */
export class LibraryInput {
  readonly input: Input;
  private isStreaming = false;

  constructor(reader: ByteReader, { start, end }: IndexRange, format: InputFormat) {
    const source = new CustomSource({
      getSize: () => end - start,
      read: (from, to) =>
        this.isStreaming
          ? reader.stream(start + from, new Uint8Array(to - from))
          : reader.read(start + from, to - from),
      prefetchProfile: 'fileSystem',
      maxCacheSize: 2 ** 20,
      // A read that fails while nobody waits for it is made again by whoever needs it.
      handleUnhandledError: () => {},
    });
    this.input = new Input({ source, formats: [format] });
  }

  /** The first few packets, without reading ahead. */
  async firstPackets(track: InputAudioTrack, count: number): Promise<EncodedPacket[]> {
    const packets: EncodedPacket[] = [];
    for await (const packet of packetsOf(track)) if (packets.push(packet) === count) break;
    return packets;
  }

  packets(track: InputAudioTrack): AsyncIterable<EncodedPacket> {
    this.isStreaming = true;
    return packetsOf(track);
  }
}

/** One at a time, so that nothing is being read once the caller has stopped. */
async function* packetsOf(track: InputAudioTrack): AsyncIterable<EncodedPacket> {
  const sink = new EncodedPacketSink(track);
  for (let packet = await sink.getFirstPacket(); packet; packet = await sink.getNextPacket(packet)) yield packet;
}
