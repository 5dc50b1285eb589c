import { Fft, MAX_FFT_SIZE } from '../../dsp/fft';
import type { Block } from '../../ports';

/** A frame is two hops, which is just long enough to tell one harmonic from the next. */
const HOP_SECONDS = 0.04;
const BLACKMAN = [0.42, 0.5, 0.08];
/** Real and imaginary, of left and right. */
export const PARTS = 4;

/** From harmonic 0 up, the PARTS of each one's amplitude. */
export type Harmonics = Float32Array;

/** The mean square of one harmonic, added over the channels. */
export function powerOf(harmonics: Harmonics, harmonic: number): number {
  const at = PARTS * harmonic;
  return (harmonics[at] ** 2 + harmonics[at + 1] ** 2 + harmonics[at + 2] ** 2 + harmonics[at + 3] ** 2) / 2;
}

function everyNth(samples: Float32Array, stride: number): Float32Array {
  const kept = new Float32Array(samples.length / stride);
  for (let at = 0; at < kept.length; at++) kept[at] = samples[at * stride];
  return kept;
}

const sinc = (cycles: number): number => (cycles === 0 ? 1 : Math.sin(Math.PI * cycles) / (Math.PI * cycles));

/** Reads every harmonic of `hz` in short frames. Hum at exactly that frequency reads the same in all of them. */
export class HarmonicMeter {
  readonly hop: number;
  private readonly fft: Fft;
  /** Above 100 kHz, samples are skipped. */
  private readonly stride: number;
  private readonly binHz: number;

  constructor(
    readonly hz: number,
    readonly highest: number,
    readonly sampleRate: number,
  ) {
    this.stride = Math.ceil((2 * HOP_SECONDS * sampleRate) / MAX_FFT_SIZE);
    const half = Math.round((HOP_SECONDS * sampleRate) / this.stride);
    this.hop = half * this.stride;
    this.fft = new Fft(2 ** Math.ceil(Math.log2(2 * half)));
    this.binHz = sampleRate / this.stride / this.fft.size;
    const [flat, first, second] = BLACKMAN;
    for (let at = -half; at < half; at++) {
      const angle = (Math.PI * at) / half;
      this.fft.window[at & (this.fft.size - 1)] =
        (flat + first * Math.cos(angle) + second * Math.cos(2 * angle)) / (flat * half);
    }
  }

  /** How many cycles of `hz` lie before a frame. */
  cyclesAt(frame: number): number {
    return (frame * this.hop * this.hz) / this.sampleRate;
  }

  /** The frame around sample `centre`, which is `frame` hops into the track. */
  read(samples: Block, centre: number, frame: number): Harmonics {
    const { fft, hop, stride } = this;
    const { real, imaginary, size } = fft;
    const parts = [real.fill(0), imaginary.fill(0)];
    const half = hop / stride;
    samples.forEach((channel, side) => {
      const whole = channel.subarray(centre - hop, centre + hop);
      const kept = stride === 1 ? whole : everyNth(whole, stride);
      // With its centre first, a frame's phases do not depend on where a harmonic falls between two bins.
      parts[side].set(kept.subarray(half));
      parts[side].set(kept.subarray(0, half), size - half);
    });
    fft.transform();

    const harmonics = new Float32Array(PARTS * (this.highest + 2));
    const angle = -2 * Math.PI * (this.cyclesAt(frame) % 1);
    const [stepCos, stepSin] = [Math.cos(angle), Math.sin(angle)];
    for (let harmonic = 1, cos = 0.5, sin = 0; harmonic <= this.highest; harmonic++) {
      const turned = cos * stepCos - sin * stepSin;
      sin = cos * stepSin + sin * stepCos;
      cos = turned;
      const bin = this.binOf(harmonic);
      const leftRe = real[bin] + real[size - bin];
      const leftIm = imaginary[bin] - imaginary[size - bin];
      const rightRe = imaginary[bin] + imaginary[size - bin];
      const rightIm = real[size - bin] - real[bin];
      harmonics[PARTS * harmonic] = leftRe * cos - leftIm * sin;
      harmonics[PARTS * harmonic + 1] = leftRe * sin + leftIm * cos;
      harmonics[PARTS * harmonic + 2] = rightRe * cos - rightIm * sin;
      harmonics[PARTS * harmonic + 3] = rightRe * sin + rightIm * cos;
    }
    return harmonics;
  }

  /** The share of a harmonic's amplitude that `read` sees while the mains runs at `mainsHz`. */
  response(harmonic: number, mainsHz: number): number {
    const offHz = harmonic * mainsHz - this.binOf(harmonic) * this.binHz;
    const cycles = (2 * this.hop * offHz) / this.sampleRate;
    const lobes = BLACKMAN.reduce((total, weight, at) => total + weight * (sinc(cycles - at) + sinc(cycles + at)), 0);
    return lobes / (2 * BLACKMAN[0]);
  }

  private binOf(harmonic: number): number {
    return Math.round((harmonic * this.hz) / this.binHz);
  }
}
