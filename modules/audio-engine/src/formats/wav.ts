import type { AudioStream, IndexRange } from './audioStream';
import type { ByteReader } from './byteReader';
import { codeAt, viewOf } from './bytes';
import { chunksIn, mainChunks, readChunk, type IffChunk } from './chunks';
import { MP3_FRAMING } from './mp3/frameHeader';
import { openMp3 } from './mp3/mp3';
import { imaWavCodec, microsoftAdpcmCodec } from './pcm/adpcm';
import { compandedCodec } from './pcm/companded';
import { linearCodec } from './pcm/linear';
import { packedStream, type PackedCodec } from './pcm/packedStream';
import { damaged, tooManyChannels, unsupported } from './refusals';
import { findSoundExtent } from './soundChunk';
import { findFirstFrame } from './syncedFrames';
import { readChunkTags } from './tags/chunkTags';

const FORMAT = { pcm: 1, msAdpcm: 2, float: 3, aLaw: 6, muLaw: 7, imaAdpcm: 0x11, mp3: 0x55, extensible: 0xfffe };
const OTHER_FORMATS: Record<number, string> = { 0x31: 'GSM', 0x50: 'MP2', 0xff: 'AAC', 0x2000: 'Dolby Digital' };

interface WavFormat {
  code: number;
  channels: number;
  sampleRate: number;
  blockBytes: number;
  bits: number;
  bytes: Uint8Array;
}

function parseFormat(bytes: Uint8Array, littleEndian: boolean): WavFormat {
  const view = viewOf(bytes);
  const code = view.getUint16(0, littleEndian);
  return {
    code: code === FORMAT.extensible ? view.getUint32(24, littleEndian) & 0xffff : code,
    channels: view.getUint16(2, littleEndian),
    sampleRate: view.getUint32(4, littleEndian),
    blockBytes: view.getUint16(12, littleEndian),
    bits: view.getUint16(14, littleEndian),
    bytes,
  };
}

function codecOf({ code, channels, blockBytes, bits, bytes }: WavFormat, bigEndian: boolean): PackedCodec {
  switch (code) {
    case FORMAT.pcm:
    case FORMAT.float: {
      // 20 or 24 bits may sit in a wider slot, which only the block size shows; but some writers get that wrong.
      const packed = Math.ceil(bits / 8);
      const sampleBytes = bits > 16 && packed < 4 && blockBytes === 4 * channels ? 4 : packed;
      const kind = code === FORMAT.float ? 'f' : sampleBytes === 1 ? 'u' : 's';
      return linearCodec({ kind, sampleBytes, channels, bigEndian });
    }
    case FORMAT.aLaw:
      return compandedCodec('alaw', channels);
    case FORMAT.muLaw:
      return compandedCodec('mulaw', channels);
    case FORMAT.imaAdpcm:
      if (bits !== 4) throw unsupported(`a WAV file with ${bits}-bit ADPCM audio`);
      return imaWavCodec(channels, blockBytes);
    case FORMAT.msAdpcm:
      return microsoftAdpcmCodec(channels, blockBytes, bytes.subarray(22));
    default:
      throw unsupported(`a WAV file with ${OTHER_FORMATS[code] ?? 'an unusual kind of compressed'} audio`);
  }
}

/** Reads WAV in its RIFF, RIFX, RF64 and BW64 forms. */
export async function openWav(reader: ByteReader, { start, end }: IndexRange): Promise<AudioStream> {
  const form = codeAt(await reader.read(start, 4), 0);
  const littleEndian = form !== 'RIFX';
  const file = { reader, littleEndian, end };
  const chunks: IffChunk[] = [];
  let longDataSize: number | undefined;
  for await (const chunk of chunksIn(file, start + 12)) {
    chunks.push(chunk);
    if (chunk.id === 'ds64') longDataSize = Number(viewOf(await readChunk(reader, chunk)).getBigUint64(8, true));
    if (chunk.id === 'data' && chunk.size === 0xffffffff) chunk.size = longDataSize ?? chunk.size;
  }

  const { format: formatChunk, sound, leading } = mainChunks(chunks, 'fmt ', 'data');
  const format = parseFormat(await readChunk(reader, formatChunk), littleEndian);
  const { channels, sampleRate, bits } = format;
  if (channels > 2) throw tooManyChannels(channels);
  const codec = format.code === FORMAT.mp3 ? null : codecOf(format, !littleEndian);
  const stated = { start: sound.start, end: sound.start + sound.size };
  const { range, trailing, losses, isAsStated } = await findSoundExtent(file, stated, codec);
  const tags = await readChunkTags(file, [...leading, ...trailing]);

  if (!codec) {
    const frames = await findFirstFrame(reader, range, MP3_FRAMING);
    if (!frames) throw damaged('none of its audio can be decoded');
    return { ...(await openMp3(frames)), format: 'wav', losses, tags };
  }
  const isPlain = start === 0 && form === 'RIFF' && isAsStated;
  const isCommon = (bits === 16 || bits === 24) && codec.name === `pcm-s${bits}` && sampleRate <= 96_000;
  const playsAsIs = isPlain && isCommon && format.blockBytes === (channels * bits) / 8;
  return { ...packedStream(reader, range, codec), format: 'wav', channels, sampleRate, losses, playsAsIs, tags };
}
