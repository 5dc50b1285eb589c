import { EncodedAudioPacketSource, EncodedPacket, Mp4OutputFormat, Output, StreamTarget } from 'mediabunny';
import type { MetadataTags, StreamTargetChunk } from 'mediabunny';

import type { ExportMetadata } from '../../model/export';
import type { Block, ByteSink } from '../../ports';
import { PACKET_FRAMES } from './aacEncoder';
import { aacPackets } from './aacPackets';
import type { AudioSpec } from './audioSpec';

/** Nothing is written before this much is ready, so a song that must be encoded again has cost no writes. */
const HELD_BYTES = 2 ** 24;
const LOW_COMPLEXITY = 2;
const RATE_INDEXES: Record<number, number> = { 48_000: 3, 44_100: 4 };

function decoderConfig({ sampleRate, channels }: AudioSpec): AudioDecoderConfig {
  if (!(sampleRate in RATE_INDEXES)) throw new RangeError(`M4A is not written at ${sampleRate} Hz.`);
  const audioSpecificConfig = (LOW_COMPLEXITY << 11) | (RATE_INDEXES[sampleRate] << 7) | (channels << 3);
  const description = Uint8Array.of(audioSpecificConfig >> 8, audioSpecificConfig);
  return { codec: `mp4a.40.${LOW_COMPLEXITY}`, sampleRate, numberOfChannels: channels, description };
}

function m4aTags({ title, artist, aiNote, explicit }: ExportMetadata): MetadataTags {
  return {
    ...(title && { title }),
    ...(artist && { artist }),
    ...(aiNote && { comment: aiNote }),
    raw: { rtng: Uint8Array.of(explicit ? 1 : 0) },
  };
}

async function drain(_config: AudioDecoderConfig, packets: AsyncIterable<Uint8Array>): Promise<void> {
  for await (const _ of packets);
}

export async function writeM4a(sink: ByteSink, spec: AudioSpec, blocks: AsyncIterable<Block>): Promise<void> {
  const { sampleRate, channels, metadata, readBack = drain } = spec;
  const config = decoderConfig(spec);
  let isAbandoned = false;
  const writable = new WritableStream<StreamTargetChunk>({
    // Cancelling makes the library flush what it holds.
    write: ({ data, position }) => (isAbandoned ? undefined : sink.write(data, position)),
  });
  const output = new Output({
    // With the index at the end, the audio streams out as it is made.
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new StreamTarget(writable, { chunked: true, chunkSize: HELD_BYTES }),
  });
  const track = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(track);
  if (metadata) output.setMetadataTags(m4aTags(metadata));

  async function* muxedPackets(): AsyncGenerator<Uint8Array> {
    // The priming packet's negative time and the last packet's short duration become the edit list.
    let start = -PACKET_FRAMES;
    for await (const { data, frames } of aacPackets(blocks, sampleRate, channels)) {
      const packet = new EncodedPacket(data, 'key', start / sampleRate, frames / sampleRate);
      await track.add(packet, start < 0 ? { decoderConfig: config } : undefined);
      start += frames;
      yield data;
    }
  }

  const packets = muxedPackets();
  try {
    await output.start();
    await readBack(config, packets);
    await output.finalize();
  } catch (error) {
    isAbandoned = true;
    await packets.return(undefined);
    await output.cancel();
    throw error;
  }
}
