import { MP4, QTFF, type InputAudioTrack } from 'mediabunny';

import type { Block } from '../../ports';
import { BATCH_PACKETS, decodeAac, parseAacConfig, SAMPLE_PACKETS } from '../aac/aacConfig';
import type { AacDecoding } from '../aac/aacDecoding';
import { AlacDecoder, parseAlacConfig } from '../alac/alacDecoder';
import type { AudioStream } from '../audioStream';
import type { ByteReader } from '../byteReader';
import { codeAt, viewOf } from '../bytes';
import { keepRanges } from '../keepRanges';
import { LibraryInput } from '../libraryInput';
import { copyProtected, noAudioTrack, unsupported } from '../refusals';
import { boxAt, boxesIn, readIndex } from './boxes';
import { readTimeline } from './timeline';
import { readLibraryTags } from '../tags/libraryTags';

const PROTECTED_ENTRIES = ['drms', 'enca', 'aavd'];
const CODEC_NAMES: Record<string, string> = {
  mp3: 'MP3',
  opus: 'Opus',
  vorbis: 'Vorbis',
  flac: 'FLAC',
  ac3: 'Dolby Digital',
  eac3: 'Dolby Digital Plus',
  pcm: 'uncompressed',
  samr: 'AMR',
  sawb: 'AMR',
};

interface PacketCodec extends Pick<AudioStream, 'codec' | 'sampleRate' | 'channels'> {
  packetFrames: number;
  decode(batches: AsyncIterable<Uint8Array[]>): AsyncIterable<Block>;
}

function alacCodec(stsd: Uint8Array): PacketCodec {
  const config = parseAlacConfig(stsd);
  async function* decode(batches: AsyncIterable<Uint8Array[]>): AsyncIterable<Block> {
    const decoder = new AlacDecoder(config);
    for await (const batch of batches) for (const packet of batch) yield decoder.decode(packet);
  }
  const { sampleRate, channels, packetFrames } = config;
  return { codec: 'alac', sampleRate, channels, packetFrames, decode };
}

async function codecOf(
  library: LibraryInput,
  track: InputAudioTrack,
  trak: Uint8Array,
  aac: AacDecoding,
): Promise<PacketCodec> {
  const stsd = boxAt(trak, 'mdia/minf/stbl/stsd');
  const entry = codeAt(stsd, 12);
  if (PROTECTED_ENTRIES.includes(entry)) throw copyProtected();
  if (entry === 'alac') return alacCodec(stsd);

  const codec = await track.getCodec();
  const stated = await track.getDecoderConfig();
  if (codec !== 'aac' || !stated?.description) {
    throw unsupported(`an MP4 file with ${CODEC_NAMES[codec?.split('-')[0] ?? entry] ?? 'an unusual kind of'} audio`);
  }
  const packets = (await library.firstPackets(track, SAMPLE_PACKETS)).map(({ data }) => data);
  const config = parseAacConfig(new Uint8Array(stated.description as Uint8Array), packets, stated.numberOfChannels);
  const { sampleRate, channels, packetFrames } = config;
  return { codec, sampleRate, channels, packetFrames, decode: (batches) => decodeAac(aac, config, batches) };
}

/** The sum of the packet sizes in the index. */
function indexedBytes(trak: Uint8Array): number {
  const stsz = viewOf(boxAt(trak, 'mdia/minf/stbl/stsz'));
  let bytes = stsz.byteLength < 12 ? 0 : stsz.getUint32(4) * stsz.getUint32(8);
  for (let at = 12; at + 4 <= stsz.byteLength; at += 4) bytes += stsz.getUint32(at);
  return bytes;
}

/** Reads the main sound track of an MP4, M4A or QuickTime file. */
export async function openMp4(reader: ByteReader, start: number, aac: AacDecoding): Promise<AudioStream> {
  const { moov, cutShort } = await readIndex(reader, start);
  const isQuickTime = codeAt(await reader.read(start + 8, 4), 0) === 'qt  ';
  const library = new LibraryInput(reader, { start, end: reader.size }, isQuickTime ? QTFF : MP4);
  const track = await library.input.getPrimaryAudioTrack();
  const soundTraks = boxesIn(moov, 'trak').filter((box) => codeAt(boxAt(box, 'mdia/hdlr'), 8) === 'soun');
  const trak = track && soundTraks[track.number - 1];
  if (!track || !trak) throw noAudioTrack();

  const { decode, packetFrames, ...format } = await codecOf(library, track, trak, aac);
  const tags = await readLibraryTags(library.input);
  const gaplessTag = tags.find(([name]) => name === 'iTunSMPB')?.[1] ?? '';
  const { ranges, indexedFrames } = readTimeline(moov, trak, { ...format, packetFrames }, gaplessTag);
  const codedFrames =
    indexedFrames ?? Math.round((await track.computeDuration()) * format.sampleRate) + ranges[0].start;
  // The index ends the last packet early, where the recording ends.
  if (indexedFrames !== null) for (const range of ranges) range.end = Math.min(range.end, indexedFrames);

  async function* batches(track: InputAudioTrack): AsyncIterable<Uint8Array[]> {
    let batch: Uint8Array[] = [];
    for await (const { data } of library.packets(track)) {
      if (batch.push(data) < BATCH_PACKETS) continue;
      yield batch;
      batch = [];
    }
    if (batch.length > 0) yield batch;
  }

  return {
    ...format,
    format: 'm4a',
    frames: ranges.reduce((sum, range) => sum + Math.max(0, Math.min(range.end, codedFrames) - range.start), 0),
    isEstimate: indexedFrames === null,
    audioBytes: indexedFrames === null ? reader.size - moov.length : indexedBytes(trak),
    cutShort,
    playsAsIs: false,
    tags,
    decode: () => keepRanges(decode(batches(track)), ranges),
  };
}
