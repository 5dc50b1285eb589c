// Apple Lossless codes what its predictor got wrong with a Rice code that adapts to the recent mean.
import type { BitReader } from '../bytes';

export interface RiceParameters {
  initialMean: number;
  /** How quickly the mean follows the signal, in 512ths. */
  adaptation: number;
  largestShift: number;
}

/** A run of this many ones says that the value follows in plain bits. */
const ESCAPE = 9;

function readValue(bits: BitReader, shift: number, plainBits: number): number {
  const word = bits.peek();
  const quotient = Math.clz32(~word);
  if (quotient >= ESCAPE) {
    bits.position += ESCAPE;
    return bits.read(plainBits);
  }
  // The divisor is 2^shift - 1, so a remainder of zero is one bit shorter than the others.
  const remainder = (word << (quotient + 1)) >>> (32 - shift);
  const isShort = remainder < 2 ? 1 : 0;
  bits.position += quotient + 1 + shift - isShort;
  return (quotient << shift) - quotient + ((remainder - 1) & (isShort - 1));
}

export function readResiduals(
  bits: BitReader,
  { initialMean, adaptation, largestShift }: RiceParameters,
  sampleBits: number,
  residuals: Int32Array,
): void {
  let mean = initialMean;
  let followsZeros = 0;
  for (let at = 0; at < residuals.length;) {
    const shift = Math.min(largestShift, 31 - Math.clz32((mean >>> 9) + 3));
    const value = (readValue(bits, shift, sampleBits) + followsZeros) | 0;
    residuals[at++] = (value >>> 1) ^ -(value & 1);
    mean = value >>> 16 ? 0xffff : (mean + Math.imul(value, adaptation) - (Math.imul(mean, adaptation) >>> 9)) | 0;
    followsZeros = 0;
    if (mean >= 128 || at === residuals.length) continue;

    // Near silence, a count of zeros comes next.
    const zeros = readValue(bits, Math.min(largestShift, Math.clz32(mean) - 24 + ((mean + 16) >> 6)), 16);
    residuals.fill(0, at, at + zeros);
    at += zeros;
    followsZeros = zeros < 0xffff ? 1 : 0;
    mean = 0;
  }
}
