import type { AudioStream, IndexRange } from './audioStream';
import type { ByteReader } from './byteReader';
import { codeAt, viewOf } from './bytes';
import { chunksIn, mainChunks, readChunk, type IffChunk } from './chunks';
import { imaQuickTimeCodec } from './pcm/adpcm';
import { compandedCodec } from './pcm/companded';
import { linearCodec, type LinearLayout } from './pcm/linear';
import { packedStream, type PackedCodec } from './pcm/packedStream';
import { cutBeforeAudio, tooManyChannels, unsupported } from './refusals';
import { findSoundExtent } from './soundChunk';
import { readChunkTags } from './tags/chunkTags';

/** The sound chunk starts with an offset and a block size. */
const SOUND_HEADER_BYTES = 8;

/** By compression type, in lower case: how each differs from big-endian integers of the stated width. */
const LINEAR_TYPES: Record<string, Partial<LinearLayout>> = {
  none: {},
  twos: {},
  sowt: { bigEndian: false },
  'raw ': { kind: 'u', sampleBytes: 1 },
  in24: { sampleBytes: 3 },
  in32: { sampleBytes: 4 },
  '42ni': { sampleBytes: 3, bigEndian: false },
  '23ni': { sampleBytes: 4, bigEndian: false },
  fl32: { kind: 'f', sampleBytes: 4 },
  fl64: { kind: 'f', sampleBytes: 8 },
};

function codecOf(type: string, channels: number, bits: number): PackedCodec {
  if (type === 'ulaw') return compandedCodec('mulaw', channels);
  if (type === 'alaw') return compandedCodec('alaw', channels);
  if (type === 'ima4') return imaQuickTimeCodec(channels);
  if (!(type in LINEAR_TYPES)) throw unsupported('an AIFF-C file with an unusual kind of compressed audio');
  return linearCodec({ kind: 's', sampleBytes: Math.ceil(bits / 8), channels, bigEndian: true, ...LINEAR_TYPES[type] });
}

/** A positive 80-bit float. */
function extendedAt(view: DataView, at: number): number {
  return Number(view.getBigUint64(at + 2)) * 2 ** (view.getUint16(at) - 16383 - 63);
}

/** Reads AIFF and AIFF-C. */
export async function openAiff(reader: ByteReader, { start, end }: IndexRange): Promise<AudioStream> {
  const isCompressed = codeAt(await reader.read(start + 8, 4), 0) === 'AIFC';
  const file = { reader, littleEndian: false, end };
  const chunks: IffChunk[] = [];
  for await (const chunk of chunksIn(file, start + 12)) chunks.push(chunk);

  const { format, sound, leading } = mainChunks(chunks, 'COMM', 'SSND');
  if (sound.start + SOUND_HEADER_BYTES > end) throw cutBeforeAudio();
  const common = await readChunk(reader, format);
  const view = viewOf(common);
  const channels = view.getUint16(0);
  if (channels > 2) throw tooManyChannels(channels);
  const codec = codecOf((isCompressed && codeAt(common, 18).toLowerCase()) || 'none', channels, view.getUint16(6));
  const audioStart = sound.start + SOUND_HEADER_BYTES + viewOf(await reader.read(sound.start, 4)).getUint32(0);
  const stated = { start: audioStart, end: Math.max(audioStart, sound.start + sound.size) };
  const { range, trailing, losses } = await findSoundExtent(file, stated, codec);
  return {
    ...packedStream(reader, range, codec),
    format: 'aiff',
    channels,
    sampleRate: Math.round(extendedAt(view, 8)),
    losses,
    playsAsIs: false,
    tags: await readChunkTags(file, [...leading, ...trailing]),
  };
}
