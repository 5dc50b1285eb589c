import { EncodedAudioPacketSource, EncodedPacket, Mp4OutputFormat, Output, StreamTarget } from 'mediabunny';
import type { MetadataTags, StreamTargetChunk } from 'mediabunny';

import { aacPackets } from './aacPackets';
import { PACKET_FRAMES } from './aacThread';
import type { AudioSpec } from './audioSpec';
import { drain } from '../../drain';
import type { ExportMetadata } from '../../model/export';
import type { Block, ByteSink } from '../../ports';
import { AAC_RATES } from '../aac/aacConfig';
import type { Cover } from '../track';

/** Nothing is written before this much is ready, so an encode that is discarded has cost few writes. */
const HELD_BYTES = 2 ** 22;
const LOW_COMPLEXITY = 2;

function audioSpecificConfig({ sampleRate, channels }: AudioSpec): Uint8Array {
  const bits = (LOW_COMPLEXITY << 11) | (AAC_RATES.indexOf(sampleRate) << 7) | (channels << 3);
  return Uint8Array.of(bits >> 8, bits);
}

function m4aTags({ title, artist, aiNote, explicit }: ExportMetadata, cover?: Cover): MetadataTags {
  return {
    ...(title && { title }),
    ...(artist && { artist }),
    ...(aiNote && { comment: aiNote }),
    ...(cover && { images: [{ ...cover, kind: 'coverFront' }] }),
    raw: { rtng: Uint8Array.of(explicit ? 1 : 0) },
  };
}

export async function writeM4a(sink: ByteSink, spec: AudioSpec, blocks: AsyncIterable<Block>): Promise<void> {
  const { sampleRate, channels, metadata, readBack } = spec;
  const description = audioSpecificConfig(spec);
  const decoderConfig = { codec: `mp4a.40.${LOW_COMPLEXITY}`, sampleRate, numberOfChannels: channels, description };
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
  // Without the time of writing, the same export is the same bytes.
  output.setMetadataTags({ creationTime: null, ...(metadata && m4aTags(metadata, spec.cover)) });

  async function* muxedPackets(): AsyncGenerator<Uint8Array> {
    // The priming packet's negative time and the last packet's short duration become the edit list.
    let start = -PACKET_FRAMES;
    for await (const { data, frames } of aacPackets(blocks, sampleRate, channels, spec.isLong)) {
      const packet = new EncodedPacket(data, 'key', start / sampleRate, frames / sampleRate);
      await track.add(packet, start < 0 ? { decoderConfig } : undefined);
      start += frames;
      yield data;
    }
  }

  const packets = muxedPackets();
  try {
    await output.start();
    await (readBack ? readBack(description, packets) : drain(packets));
    await output.finalize();
  } catch (error) {
    isAbandoned = true;
    await packets.return(undefined);
    await output.cancel();
    throw error;
  }
}
