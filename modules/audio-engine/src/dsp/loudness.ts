import * as binary from '../../generated/kernels/loudness';
import { MAX_BLOCK_FRAMES, type Block } from '../ports';
import { kernelFactory } from './kernel';
import { dbToGain } from './level';
import { gatedLufs, MOMENTARY_STEPS, powerToLufs, STEPS_PER_SECOND } from './loudnessScale';
import { sum } from './statistics';

interface LoudnessKernel {
  left: WebAssembly.Global;
  right: WebAssembly.Global;
  coefficients: WebAssembly.Global;
  weightedEnergy(frames: number): number;
}

const createKernel = kernelFactory<LoudnessKernel>(binary);

// The analogue filters that give BS.1770's 48 kHz coefficients, so that every rate gets the same curve.
const SHELF = { hz: 1681.974450955533, q: 0.7071752369554196, db: 3.999843853973347, midExponent: 0.4996667741545416 };
const HIGH_PASS = { hz: 38.13547087602444, q: 0.5003270373238773 };

function bilinear(
  { hz, q }: { hz: number; q: number },
  sampleRate: number,
): { k: number; a0: number; poles: number[] } {
  // Only a rate far too low for sound would put the shelf above Nyquist.
  const k = Math.tan(Math.PI * Math.min(hz / sampleRate, 0.45));
  const a0 = 1 + k / q + k * k;
  return { k, a0, poles: [(2 * (k * k - 1)) / a0, (1 - k / q + k * k) / a0] };
}

/** The shelf's b0, b1, b2, a1 and a2, then a1 and a2 of the high-pass, whose numerator is 1, -2, 1. */
export function kWeighting(sampleRate: number): number[] {
  const { k, a0, poles } = bilinear(SHELF, sampleRate);
  const high = dbToGain(SHELF.db);
  const mid = (high ** SHELF.midExponent * k) / SHELF.q;
  const zeros = [high + mid + k * k, 2 * (k * k - high), high - mid + k * k].map((zero) => zero / a0);
  return [...zeros, ...poles, ...bilinear(HIGH_PASS, sampleRate).poles];
}

export interface Loudness extends Pick<LoudnessMeter, 'stepPowers' | 'stepFrames'> {
  integratedLufs: number | null;
}

/** ITU-R BS.1770 loudness of one or two channels. Mono counts as one channel. */
export class LoudnessMeter {
  /** K-weighted power, summed over the channels, of each finished 100 ms step. */
  readonly stepPowers: number[] = [];
  readonly stepFrames: number;
  private readonly kernel = createKernel();
  private readonly inputs: Float32Array[];
  private openEnergy = 0;
  private openFrames = 0;

  constructor(sampleRate: number, channels: number) {
    const { memory, left, right, coefficients } = this.kernel;
    const values = kWeighting(sampleRate);
    new Float64Array(memory.buffer, coefficients.value, values.length).set(values);
    this.inputs = [left, right]
      .slice(0, channels)
      .map((at) => new Float32Array(memory.buffer, at.value, MAX_BLOCK_FRAMES));
    this.stepFrames = Math.round(sampleRate / STEPS_PER_SECOND);
  }

  push(block: Block): void {
    for (let at = 0; at < block[0].length;) {
      const frames = Math.min(block[0].length - at, this.stepFrames - this.openFrames, MAX_BLOCK_FRAMES);
      this.inputs.forEach((input, channel) => input.set(block[channel].subarray(at, at + frames)));
      this.openEnergy += this.kernel.weightedEnergy(frames);
      this.openFrames += frames;
      at += frames;
      if (this.openFrames === this.stepFrames) {
        this.stepPowers.push(this.openEnergy / this.stepFrames);
        this.openEnergy = 0;
        this.openFrames = 0;
      }
    }
  }

  /** `null` for silence. A clip under 400 ms is measured whole and ungated. */
  integratedLufs(): number | null {
    if (this.stepPowers.length >= MOMENTARY_STEPS) return gatedLufs(this.stepPowers);
    const frames = this.stepPowers.length * this.stepFrames + this.openFrames;
    return powerToLufs((sum(this.stepPowers) * this.stepFrames + this.openEnergy) / frames);
  }

  finish(): Loudness {
    return { stepPowers: this.stepPowers, stepFrames: this.stepFrames, integratedLufs: this.integratedLufs() };
  }
}
