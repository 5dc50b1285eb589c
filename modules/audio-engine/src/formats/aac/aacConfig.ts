import { BitReader } from '../bytes';
import { unsupported } from '../refusals';

export interface AacConfig {
  /** The AudioSpecificConfig as the file has it. */
  description: Uint8Array;
  /** For trying a decoder out. */
  firstPackets: Uint8Array[];
  /** The AAC-LC core, in the terms of an ADTS header. */
  rateIndex: number;
  channelLayout: number;
  /** HE-AAC: the upper octave is rebuilt by spectral band replication. */
  hasSbr: boolean;
  /** What comes out of the decoder. */
  sampleRate: number;
  channels: number;
  packetFrames: number;
}

export const AAC_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350];
const LAYOUT_CHANNELS = [0, 1, 2, 3, 4, 5, 6, 8, 0, 0, 0, 7, 8, 24, 8];
const OBJECT_TYPE = { lowComplexity: 2, sbr: 5, parametricStereo: 29 };
export const FILL_ELEMENT = 6;
const SBR_PAYLOADS = [13, 14];
/** Enough packets to tell SBR data from chance. */
export const SAMPLE_PACKETS = 16;

/** The start of each fill element that could end at bit `end`, and the kind of its payload. */
function* fillsEndingAt(packet: Uint8Array, end: number): Generator<{ start: number; payload: number }> {
  for (let bytes = 0; bytes < 270; bytes++) {
    for (const isLong of [false, true]) {
      const start = end - 8 * bytes - (isLong ? 15 : 7);
      if (start < 0) return;
      const bits = new BitReader(packet, start);
      if (bits.read(3) !== FILL_ELEMENT) continue;
      const count = bits.read(4);
      const isMatch = isLong ? count === 15 && bits.read(8) + 14 === bytes : count === bytes && count < 15;
      if (isMatch) yield { start, payload: bytes > 0 ? bits.read(4) : 0 };
    }
  }
}

/** SBR data is a fill element after the audio, so it can be found from the packet's end, behind any padding. */
function endsInSbr(packet: Uint8Array, end: number, paddings: number): boolean {
  return [...fillsEndingAt(packet, end)].some(
    ({ start, payload }) =>
      SBR_PAYLOADS.includes(payload) || (payload < 2 && paddings > 0 && endsInSbr(packet, start, paddings - 1)),
  );
}

function carriesSbr(packet: Uint8Array): boolean {
  const lastByte = packet[packet.length - 1];
  const alignmentBits = 31 - Math.clz32(lastByte & -lastByte);
  return endsInSbr(packet, 8 * packet.length - alignmentBits - 3, 3);
}

/**
 * Works out what a decoder will make of a stream. ADTS never declares HE-AAC and MP4 need not, so the first packets
 * are asked too. That way each host gives the same rate and length.
 */
export function parseAacConfig(description: Uint8Array, packets: Uint8Array[], statedChannels: number): AacConfig {
  const bits = new BitReader(description);
  let objectType = bits.read(5);
  const rateIndex = bits.read(4);
  const channelLayout = bits.read(4);
  const coreRate = AAC_RATES[rateIndex];
  let sbrRate: number | undefined;
  if (objectType === OBJECT_TYPE.sbr || objectType === OBJECT_TYPE.parametricStereo) {
    sbrRate = AAC_RATES[bits.read(4)];
    objectType = bits.read(5);
  } else if (coreRate <= 24000 && 2 * packets.filter(carriesSbr).length > Math.max(2, packets.length)) {
    sbrRate = 2 * coreRate;
  }
  const hasShortFrames = bits.read(1) === 1;
  if (objectType !== OBJECT_TYPE.lowComplexity || hasShortFrames || !coreRate) {
    throw unsupported('an unusual kind of AAC (neither AAC-LC nor HE-AAC)');
  }
  const coreChannels = LAYOUT_CHANNELS[channelLayout] || statedChannels;
  const sampleRate = sbrRate ?? coreRate;
  return {
    description,
    firstPackets: packets,
    rateIndex,
    channelLayout,
    hasSbr: sbrRate !== undefined,
    sampleRate,
    // Any packet of mono HE-AAC may turn out to carry parametric stereo.
    channels: sbrRate ? Math.max(2, coreChannels) : coreChannels,
    packetFrames: sampleRate > coreRate ? 2048 : 1024,
  };
}
