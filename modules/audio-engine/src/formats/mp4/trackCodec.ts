import type { InputAudioTrack } from 'mediabunny';

import { aacCodec } from '../aac/aacCodec';
import { parseAacConfig } from '../aac/aacConfig';
import type { AacDecoding } from '../aac/aacDecoding';
import { alacCodec } from '../alac/alacDecoder';
import { codeAt } from '../bytes';
import { MP3_FRAMING } from '../mp3/frameHeader';
import { mp3Codec } from '../mp3/mp3Codec';
import { opusCodec } from '../opus/opusCodec';
import type { PacketCodec } from '../packets';
import { compandedCodec } from '../pcm/companded';
import { linearCodec, type LinearLayout } from '../pcm/linear';
import { pcmPacketCodec } from '../pcm/packedStream';
import { copyProtected, unsupported } from '../refusals';

const PROTECTED_ENTRIES = ['drms', 'enca', 'aavd'];
const CODEC_NAMES: Record<string, string> = {
  vorbis: 'Vorbis',
  flac: 'FLAC',
  ac3: 'Dolby Digital',
  eac3: 'Dolby Digital Plus',
  samr: 'AMR',
  sawb: 'AMR',
  apac: 'spatial',
};

export interface CodecClues {
  track: InputAudioTrack;
  /** The track's sample description box. */
  stsd: Uint8Array;
  firstPackets: Uint8Array[];
  seconds: number;
}

/** The decoder for one sound track, or the refusal that names its codec. */
export async function trackCodec(
  { track, stsd, firstPackets, seconds }: CodecClues,
  aac: AacDecoding,
): Promise<PacketCodec> {
  const entry = codeAt(stsd, 12);
  if (PROTECTED_ENTRIES.includes(entry)) throw copyProtected();
  if (entry === 'alac') return alacCodec(stsd);

  const codec = (await track.getCodec()) ?? entry;
  const { description, sampleRate = 0, numberOfChannels: channels = 0 } = (await track.getDecoderConfig()) ?? {};
  const settings = description && new Uint8Array(description as Uint8Array);
  if (codec === 'aac' && settings) return aacCodec(aac, parseAacConfig(settings, firstPackets, channels));
  if (codec === 'opus' && settings) return opusCodec(settings);

  const header = codec === 'mp3' && firstPackets.map((packet) => MP3_FRAMING(packet, 0)).find(Boolean);
  if (header) return mp3Codec(header, seconds * header.sampleRate);

  if (codec === 'ulaw' || codec === 'alaw') {
    return pcmPacketCodec(compandedCodec(codec === 'ulaw' ? 'mulaw' : codec, channels), sampleRate, channels);
  }
  const [, kind, bits, bigEndian] = /^pcm-([suf])(\d+)(be)?$/.exec(codec) ?? [];
  if (!kind) throw unsupported(`an MP4 file with ${CODEC_NAMES[codec] ?? 'an unusual kind of'} audio`);
  const layout = {
    kind: kind as LinearLayout['kind'],
    sampleBytes: Number(bits) / 8,
    channels,
    bigEndian: Boolean(bigEndian),
  };
  return pcmPacketCodec(linearCodec(layout), sampleRate, channels);
}
