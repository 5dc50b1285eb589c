// Four-bit ADPCM in its three common packings. Each block starts from a predictor state of its own.
import { clamp } from '../../dsp/level';
import { viewOf } from '../bytes';
import { damaged } from '../refusals';
import { packedBuffers, type PackedCodec } from './packedStream';

const FULL_SCALE = 32768;

// prettier-ignore
const IMA_STEPS = Int32Array.of(
  7, 8, 9, 10, 11, 12, 13, 14, 16, 17, 19, 21, 23, 25, 28, 31, 34, 37, 41, 45, 50, 55, 60, 66, 73, 80, 88, 97, 107,
  118, 130, 143, 157, 173, 190, 209, 230, 253, 279, 307, 337, 371, 408, 449, 494, 544, 598, 658, 724, 796, 876, 963,
  1060, 1166, 1282, 1411, 1552, 1707, 1878, 2066, 2272, 2499, 2749, 3024, 3327, 3660, 4026, 4428, 4871, 5358, 5894,
  6484, 7132, 7845, 8630, 9493, 10442, 11487, 12635, 13899, 15289, 16818, 18500, 20350, 22385, 24623, 27086, 29794,
  32767,
);
const IMA_INDEX_MOVES = Int32Array.of(-1, -1, -1, -1, 2, 4, 6, 8);
const MS_STEP_SCALES = [230, 230, 230, 230, 307, 409, 512, 614, 768, 614, 512, 409, 307, 230, 230, 230];
const MS_STANDARD_WEIGHTS = [256, 0, 512, -256, 0, 0, 192, 64, 240, 0, 460, -208, 392, -232];

class ImaPredictor {
  sample = 0;
  stepIndex = 0;

  /** QuickTime rounds each part of a step down; WAV decoders mostly round once. */
  constructor(private readonly roundsEachPart: boolean) {}

  reset(sample: number, stepIndex: number): void {
    this.sample = sample;
    this.stepIndex = Math.min(stepIndex, IMA_STEPS.length - 1);
  }

  next(code: number): number {
    const step = IMA_STEPS[this.stepIndex];
    const change = this.roundsEachPart
      ? (step >> 3) + (code & 4 ? step : 0) + (code & 2 ? step >> 1 : 0) + (code & 1 ? step >> 2 : 0)
      : ((2 * (code & 7) + 1) * step) >> 3;
    this.sample = clamp(this.sample + (code & 8 ? -change : change), -FULL_SCALE, FULL_SCALE - 1);
    this.stepIndex = clamp(this.stepIndex + IMA_INDEX_MOVES[code & 7], 0, IMA_STEPS.length - 1);
    return this.sample / FULL_SCALE;
  }
}

/** Decodes one channel's share of a block. */
type ChannelDecoder = (block: DataView, samples: Float32Array) => void;

function adpcmCodec(
  name: string,
  channels: number,
  unitBytes: number,
  framesIn: (bytes: number) => number,
  decoderFor: (channel: number) => ChannelDecoder,
): PackedCodec {
  const unitFrames = framesIn(unitBytes);
  if (!(unitFrames > 0)) throw damaged('its header gives an impossible block size');
  return {
    name,
    unitBytes,
    unitFrames,
    partialFrames: framesIn,
    createDecoder(mostUnits) {
      const { input, output } = packedBuffers(this, channels, mostUnits);
      const decoders = output.map((_, channel) => decoderFor(channel));
      const decode = (units: number): void => {
        for (let unit = 0; unit < units; unit++) {
          const block = viewOf(input.subarray(unit * unitBytes, (unit + 1) * unitBytes));
          output.forEach((samples, channel) =>
            decoders[channel](block, samples.subarray(unit * unitFrames, (unit + 1) * unitFrames)),
          );
        }
      };
      return { input, output, decode };
    },
  };
}

/** IMA ADPCM as WAV packs it: the channels take turns, four bytes at a time. */
export function imaWavCodec(channels: number, blockBytes: number): PackedCodec {
  const rowBytes = 4 * channels;
  const framesIn = (bytes: number): number => Math.max(0, 8 * Math.floor(bytes / rowBytes) - 7);
  return adpcmCodec('adpcm-ima', channels, blockBytes, framesIn, (channel) => {
    const predictor = new ImaPredictor(false);
    return (block, samples) => {
      predictor.reset(block.getInt16(4 * channel, true), block.getUint8(4 * channel + 2));
      samples[0] = predictor.sample / FULL_SCALE;
      for (let at = 1, from = rowBytes + 4 * channel; at < samples.length; from += rowBytes) {
        const codes = block.getInt32(from, true);
        for (let shift = 0; shift < 32; shift += 4) samples[at++] = predictor.next((codes >> shift) & 15);
      }
    };
  });
}

/** IMA ADPCM as QuickTime packs it: 64 samples in 34 bytes, one channel after the other. */
export function imaQuickTimeCodec(channels: number): PackedCodec {
  const packetBytes = 34;
  const framesIn = (bytes: number): number => (bytes < packetBytes * channels ? 0 : 64);
  return adpcmCodec('adpcm-ima', channels, packetBytes * channels, framesIn, (channel) => {
    const predictor = new ImaPredictor(true);
    return (block, samples) => {
      const header = block.getInt16(packetBytes * channel);
      const [sample, stepIndex] = [header & ~0x7f, header & 0x7f];
      // The header has only the top nine bits, so the running state is the better one while the two agree.
      if (stepIndex !== predictor.stepIndex || Math.abs(sample - predictor.sample) > 0x7f) {
        predictor.reset(sample, stepIndex);
      }
      for (let at = 0; at < samples.length; at++) {
        samples[at] = predictor.next((block.getUint8(packetBytes * channel + 2 + (at >> 1)) >> (4 * (at & 1))) & 15);
      }
    };
  });
}

/** `weightTable` is the end of the format chunk: pairs of 16-bit prediction weights. */
export function microsoftAdpcmCodec(channels: number, blockBytes: number, weightTable: Uint8Array): PackedCodec {
  const headerBytes = 7 * channels;
  const table = viewOf(weightTable);
  const stated = Array.from({ length: weightTable.length >> 1 }, (_, at) => table.getInt16(2 * at, true));
  const weights = stated.length >= MS_STANDARD_WEIGHTS.length ? stated : MS_STANDARD_WEIGHTS;
  const framesIn = (bytes: number): number =>
    bytes < headerBytes ? 0 : 2 + Math.floor((2 * (bytes - headerBytes)) / channels);

  return adpcmCodec('adpcm-ms', channels, blockBytes, framesIn, (channel) => (block, samples) => {
    const pair = 2 * block.getUint8(channel);
    if (pair + 1 >= weights.length) throw new RangeError('An ADPCM block names a predictor that does not exist.');
    let step = block.getInt16(channels + 2 * channel, true);
    let last = block.getInt16(3 * channels + 2 * channel, true);
    let beforeLast = block.getInt16(5 * channels + 2 * channel, true);
    samples[0] = beforeLast / FULL_SCALE;
    samples[1] = last / FULL_SCALE;
    for (let at = 2, nibble = channel; at < samples.length; at++, nibble += channels) {
      const code = (block.getUint8(headerBytes + (nibble >> 1)) >> (nibble & 1 ? 0 : 4)) & 15;
      const predicted = ((last * weights[pair] + beforeLast * weights[pair + 1]) / 256) | 0;
      beforeLast = last;
      last = clamp(predicted + ((code << 28) >> 28) * step, -FULL_SCALE, FULL_SCALE - 1);
      step = clamp((step * MS_STEP_SCALES[code]) >> 8, 16, 2 ** 21);
      samples[at] = last / FULL_SCALE;
    }
  });
}
