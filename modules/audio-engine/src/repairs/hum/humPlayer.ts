import { PARTS, type Harmonics } from './harmonicMeter';
import * as binary from '../../../generated/kernels/hum';
import { kernelFactory } from '../../dsp/kernel';

const createKernel = kernelFactory<
  Record<'CYCLE' | 'left' | 'right' | 'real' | 'imaginary', WebAssembly.Global> & {
    drawCycle(): void;
    subtract(channel: number, start: number, frames: number, ...phasesAndGains: [number, number, number, number]): void;
  }
>(binary);

/** Holds up to a second of audio, and takes rebuilt hum out of it. */
export class HumPlayer {
  readonly samples: Float32Array[];
  private readonly kernel = createKernel();
  private readonly spectrum: Float32Array[];

  constructor(channels: number, frames: number) {
    const { memory, left, right, real, imaginary, CYCLE } = this.kernel;
    this.samples = [left, right].slice(0, channels).map(({ value }) => new Float32Array(memory.buffer, value, frames));
    this.spectrum = [real, imaginary].map(({ value }) => new Float32Array(memory.buffer, value, CYCLE.value));
  }

  /** The hum runs straight through phases, in cycles, and gains. Both are evenly spaced from the start to the end. */
  subtract(harmonics: Harmonics, phases: number[], gains: number[]): void {
    const { kernel, samples } = this;
    const hop = samples[0].length / (phases.length - 1);
    this.drawCycle(harmonics);
    for (let channel = 0; channel < samples.length; channel++) {
      for (let at = 0; at < phases.length - 1; at++) {
        kernel.subtract(channel, at * hop, hop, phases[at], phases[at + 1], gains[at], gains[at + 1]);
      }
    }
  }

  private drawCycle(harmonics: Harmonics): void {
    const [real, imaginary] = this.spectrum.map((part) => part.fill(0));
    for (let harmonic = 1; harmonic < harmonics.length / PARTS; harmonic++) {
      const [leftRe, leftIm, rightRe, rightIm] = harmonics.subarray(PARTS * harmonic);
      real[harmonic] = (leftRe + rightIm) / 2;
      imaginary[harmonic] = (rightRe - leftIm) / 2;
      real[real.length - harmonic] = (leftRe - rightIm) / 2;
      imaginary[real.length - harmonic] = (rightRe + leftIm) / 2;
    }
    this.kernel.drawCycle();
  }
}
