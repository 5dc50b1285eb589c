import * as binary from '../../../generated/kernels/denoise';
import { MAX_FFT_SIZE } from '../../dsp/fft';
import { kernelFactory } from '../../dsp/kernel';
import type { Block } from '../../ports';

const createKernel = kernelFactory<
  Record<'left' | 'right' | 'outLeft' | 'outRight' | 'powers' | 'noise', WebAssembly.Global> & {
    configure(size: number, hop: number): void;
    reset(): void;
    analyze(): void;
    drawGains(fromBin: number, toBin: number, from: number, to: number): void;
    suppress(inertia: number, least: number, kept: number): void;
  }
>(binary);

/** Long enough to see the noise between a low voice's harmonics. */
const FRAME_SECONDS = 0.043;
export const HOPS_PER_FRAME = 2;
/** RNNoise's own bands. */
export const CENTRES_HZ = [
  0, 200, 400, 600, 800, 1000, 1200, 1400, 1600, 2000, 2400, 2800, 3200, 4000, 4800, 5600, 6800, 8000, 9600, 12_000,
  15_600, 20_000,
];
export const BANDS = CENTRES_HZ.length;
/** A band's gain is kept as a byte. */
export const FULL_GAIN = 255;
/** So high that a chance peak of the noise does not open a bin, which would sound watery. */
const INERTIA = 0.94;
/** The estimator cannot tell a faint sound of the voice from noise, so the deep cuts are left to the network. */
const LEAST_GAIN = 0.25;

/** Overlapping frames of one or two channels: their spectra, and the same frames with their noise lowered. */
export class SpectralFilter {
  readonly size: number;
  readonly hop: number;
  readonly binHz: number;
  /** The first bin of each band, and the end of the last. A band above Nyquist is empty. */
  readonly edges: number[];
  private readonly kernel = createKernel();
  private readonly centres: number[];
  private readonly inputs: Float32Array[];
  private readonly outputs: Float32Array[];
  private readonly powers: Float32Array;
  private readonly noise: Float32Array;

  constructor(sampleRate: number, channels: number) {
    const { memory, left, right, outLeft, outRight, powers, noise, configure } = this.kernel;
    const view = (at: WebAssembly.Global, length: number): Float32Array =>
      new Float32Array(memory.buffer, at.value, length);
    this.size = Math.min(MAX_FFT_SIZE, 2 ** Math.round(Math.log2(FRAME_SECONDS * sampleRate)));
    this.hop = this.size / HOPS_PER_FRAME;
    this.binHz = sampleRate / this.size;
    configure(this.size, this.hop);
    const bins = this.size / 2 + 1;
    const binAt = (hz: number): number => Math.min(bins, Math.round(hz / this.binHz));
    this.centres = [...CENTRES_HZ.map(binAt), bins];
    this.edges = [...CENTRES_HZ.map((hz, band) => binAt((hz + (CENTRES_HZ[band - 1] ?? 0)) / 2)), bins];
    this.inputs = [left, right].slice(0, channels).map((at) => view(at, this.size));
    this.outputs = [outLeft, outRight].slice(0, channels).map((at) => view(at, this.hop));
    this.powers = view(powers, bins);
    this.noise = view(noise, bins);
  }

  /** How many frames fit into `samples`, one hop apart. */
  framesIn(samples: Block): number {
    return (samples[0].length - this.size) / this.hop + 1;
  }

  /** Each bin's mean square in the frame from `start` on, added over the channels. Valid until the next call. */
  analyze(samples: Block, start: number): Float32Array {
    this.inputs.forEach((input, channel) => input.set(samples[channel].subarray(start, start + this.size)));
    this.kernel.analyze();
    return this.powers;
  }

  /** Starts afresh, against noise with this spectrum. */
  restart(noise: Float32Array): void {
    this.kernel.reset();
    this.noise.set(noise);
  }

  /** Lowers the noise in the frame just analyzed, except for the share `kept`, and gives the hop at its start. */
  suppress(bandGains: Uint8Array, kept: number): Block {
    const { kernel, centres } = this;
    for (let band = 0; band < BANDS; band++) {
      const next = bandGains[Math.min(band + 1, BANDS - 1)];
      kernel.drawGains(centres[band], centres[band + 1], bandGains[band] / FULL_GAIN, next / FULL_GAIN);
    }
    kernel.suppress(INERTIA, LEAST_GAIN, kept);
    return this.outputs;
  }
}
