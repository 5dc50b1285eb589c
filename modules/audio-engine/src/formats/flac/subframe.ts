// One channel of a FLAC frame: a predictor, and what it got wrong in a Rice code. Doubles hold all 33 bits exactly.
import type { BitReader } from '../bytes';

/** Newest sample first. */
const FIXED_WEIGHTS = [[], [1], [2, -1], [3, -3, 1], [4, -6, 4, -1]];
const TYPE = { constant: 0, verbatim: 1, firstFixed: 8, firstLinear: 32 };

function readSigned(bits: BitReader, count: number): number {
  if (count > 32) return 2 * bits.read(32) + bits.read(1);
  return (bits.read(count) << (32 - count)) >> (32 - count);
}

/** Counts zeros up to the next one. */
function readUnary(bits: BitReader): number {
  for (let zeros = 0; bits.remaining > 0; zeros += 24, bits.position += 24) {
    const leading = Math.clz32(bits.peek());
    if (leading >= 24) continue;
    bits.position += leading + 1;
    return zeros + leading;
  }
  throw new RangeError('A FLAC frame ends early.');
}

function readRice(bits: BitReader, shift: number, samples: Float64Array, from: number, to: number): void {
  for (let at = from; at < to; at++) {
    const word = bits.peek();
    const zeros = Math.clz32(word);
    let value: number;
    if (zeros + shift < 25) {
      value = (zeros << shift) | (((word << (zeros + 1)) >>> 1) >>> (31 - shift));
      bits.position += zeros + 1 + shift;
    } else {
      value = (readUnary(bits) << shift) | bits.read(shift);
    }
    samples[at] = (value >>> 1) ^ -(value & 1);
  }
}

function readResiduals(bits: BitReader, samples: Float64Array, order: number): void {
  const shiftBits = 4 + bits.read(2);
  const partitionFrames = samples.length / 2 ** bits.read(4);
  if (shiftBits > 5 || !Number.isInteger(partitionFrames) || partitionFrames < order) {
    throw new RangeError('Bad FLAC partition.');
  }
  for (let from = order, to = partitionFrames; to <= samples.length; from = to, to += partitionFrames) {
    const shift = bits.read(shiftBits);
    if (shift < 2 ** shiftBits - 1) readRice(bits, shift, samples, from, to);
    else readPlain(bits, bits.read(5), samples.subarray(from, to));
  }
}

function readPlain(bits: BitReader, sampleBits: number, samples: Float64Array): void {
  for (let at = 0; at < samples.length; at++) samples[at] = readSigned(bits, sampleBits);
}

function addPrediction(samples: Float64Array, weights: Float64Array, scale: number): void {
  const order = weights.length;
  for (let at = order; at < samples.length; at++) {
    // Oldest first, so that only the last step waits for the sample before.
    let sum = 0;
    for (let tap = order - 1; tap >= 0; tap--) sum += weights[tap] * samples[at - 1 - tap];
    samples[at] += Math.floor(sum * scale);
  }
}

function readPredicted(bits: BitReader, type: number, sampleBits: number, samples: Float64Array): void {
  const fixed = FIXED_WEIGHTS[type - TYPE.firstFixed];
  if (!fixed && type < TYPE.firstLinear) throw new RangeError('Bad FLAC subframe.');
  const weights = fixed ? Float64Array.from(fixed) : new Float64Array(type - TYPE.firstLinear + 1);
  readPlain(bits, sampleBits, samples.subarray(0, weights.length));
  let scale = 1;
  if (!fixed) {
    const weightBits = bits.read(4) + 1;
    scale = 2 ** -bits.read(5);
    readPlain(bits, weightBits, weights);
  }
  readResiduals(bits, samples, weights.length);
  addPrediction(samples, weights, scale);
}

export function readSubframe(bits: BitReader, statedBits: number, samples: Float64Array): void {
  const type = bits.read(7) & 0x3f;
  const wastedBits = bits.read(1) ? readUnary(bits) + 1 : 0;
  const sampleBits = statedBits - wastedBits;
  if (sampleBits < 1) throw new RangeError('Bad FLAC sample size.');
  if (type === TYPE.constant) samples.fill(readSigned(bits, sampleBits));
  else if (type === TYPE.verbatim) readPlain(bits, sampleBits, samples);
  else readPredicted(bits, type, sampleBits, samples);
  const gain = 2 ** wastedBits;
  if (gain > 1) for (let at = 0; at < samples.length; at++) samples[at] *= gain;
}
