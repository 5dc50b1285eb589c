import type { FrameHeader, Framing } from '../syncedFrames';

export interface Mp3Header extends FrameHeader {
  layer: number;
  sampleRate: number;
  channels: number;
  /** Samples of each channel. */
  frames: number;
  /** Where the header and the side information end. */
  bodyStart: number;
}

const MPEG1_LAYER2_KBPS = [0, 32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384];
const MPEG1_LAYER3_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
const MPEG1_RATES = [44100, 48000, 32000];
/** By the version field: MPEG-2.5, reserved, MPEG-2, MPEG-1. */
const RATE_DIVISORS = [4, 0, 2, 1];

/** Layer II is found too, so that it can be refused by name. */
export const MP3_FRAMING: Framing<Mp3Header> = (bytes, at) => {
  if (at + 4 > bytes.length || bytes[at] !== 0xff || bytes[at + 1] < 0xe0) return null;
  const divisor = RATE_DIVISORS[(bytes[at + 1] >> 3) & 3];
  const layer = 4 - ((bytes[at + 1] >> 1) & 3);
  const isMpeg1 = divisor === 1;
  const kbps = (isMpeg1 ? (layer === 2 ? MPEG1_LAYER2_KBPS : MPEG1_LAYER3_KBPS) : MPEG2_KBPS)[bytes[at + 2] >> 4];
  const baseRate = MPEG1_RATES[(bytes[at + 2] >> 2) & 3];
  if (!divisor || !kbps || !baseRate || (layer !== 2 && layer !== 3)) return null;

  const sampleRate = baseRate / divisor;
  const channels = bytes[at + 3] >> 6 === 3 ? 1 : 2;
  const frames = isMpeg1 || layer === 2 ? 1152 : 576;
  const sideBytes = (isMpeg1 ? [17, 32] : [9, 17])[channels - 1];
  const meanBytes = (frames * kbps * 125) / sampleRate;
  return {
    bytes: Math.floor(meanBytes) + ((bytes[at + 2] >> 1) & 1),
    meanBytes,
    // The parts of a joined file may differ in channels.
    kind: (sampleRate << 2) | layer,
    layer,
    sampleRate,
    channels,
    frames,
    bodyStart: 4 + sideBytes,
  };
};
