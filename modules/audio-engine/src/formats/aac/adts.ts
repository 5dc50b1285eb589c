import type { AudioStream } from '../audioStream';
import { decodeRange, type PacketCodec } from '../packets';
import { unsupported } from '../refusals';
import type { FrameHeader, Framing, SyncedFrames } from '../syncedFrames';
import { aacCodec } from './aacCodec';
import { AAC_RATES, parseAacConfig, SAMPLE_PACKETS, type AacConfig } from './aacConfig';
import type { AacDecoding } from './aacDecoding';

interface AdtsHeader extends FrameHeader {
  packets: number;
}

const HEADER_BYTES = 7;
const CHECKSUM_BYTES = 2;

/** A frame's `kind` is its two-byte AudioSpecificConfig. */
export const ADTS_FRAMING: Framing<AdtsHeader> = (bytes, at) => {
  if (at + HEADER_BYTES > bytes.length || bytes[at] !== 0xff || (bytes[at + 1] & 0xf6) !== 0xf0) return null;
  const objectType = (bytes[at + 2] >> 6) + 1;
  const rateIndex = (bytes[at + 2] >> 2) & 15;
  const channelLayout = ((bytes[at + 2] & 1) << 2) | (bytes[at + 3] >> 6);
  const size = ((bytes[at + 3] & 3) << 11) | (bytes[at + 4] << 3) | (bytes[at + 5] >> 5);
  if (rateIndex >= AAC_RATES.length || size <= HEADER_BYTES + CHECKSUM_BYTES) return null;
  const kind = (objectType << 11) | (rateIndex << 7) | (channelLayout << 3);
  return { bytes: size, kind, packets: (bytes[at + 6] & 3) + 1 };
};

/** The header that makes a raw packet an ADTS frame. */
export function adtsHeader({ rateIndex, channelLayout }: AacConfig, packetBytes: number): Uint8Array {
  const size = HEADER_BYTES + packetBytes;
  const format = [0x40 | (rateIndex << 2) | (channelLayout >> 2), (channelLayout << 6) | (size >> 11)];
  return Uint8Array.of(0xff, 0xf1, ...format, size >> 3, (size << 5) | 0x1f, 0xfc);
}

function packetOf(frame: Uint8Array): Uint8Array {
  return frame.subarray(HEADER_BYTES + (frame[1] & 1 ? 0 : CHECKSUM_BYTES));
}

export async function openAdts(synced: SyncedFrames<AdtsHeader>, aac: AacDecoding): Promise<AudioStream> {
  const { first, range } = synced;
  const firstPackets = (await synced.sample(range.start, 32 * 1024)).slice(0, SAMPLE_PACKETS).map(packetOf);
  const config = parseAacConfig(Uint8Array.of(first.kind >> 8, first.kind), firstPackets, 0);
  if (first.packets > 1 || config.channelLayout === 0) throw unsupported('an AAC stream with an unusual layout');

  const raw = aacCodec(aac, config);
  async function* packetsOf(batches: AsyncIterable<Uint8Array[]>): AsyncIterable<Uint8Array[]> {
    for await (const frames of batches) yield frames.map(packetOf);
  }
  const codec: PacketCodec = { ...raw, decode: (batches) => raw.decode(packetsOf(batches)) };

  const { sampleRate, channels, packetFrames } = config;
  return {
    format: 'aac',
    codec: 'aac',
    sampleRate,
    channels,
    frames: synced.estimateCount(await synced.spreadSample()) * packetFrames,
    isEstimate: true,
    audioBytes: range.end - range.start,
    losses: { unreadBytes: await synced.unreadLeadingBytes() },
    playsAsIs: false,
    tags: [],
    decode: (from, losses) => decodeRange(codec, synced.runs(packetFrames, losses), { start: from, end: Infinity }),
  };
}
