import * as binary from '../../../generated/kernels/denoise';
import { MAX_FFT_SIZE } from '../../dsp/fft';
import { kernelFactory } from '../../dsp/kernel';
import type { Block } from '../../ports';

const createKernel = kernelFactory<
  Record<
    'left' | 'right' | 'outLeft' | 'outRight' | 'powers' | 'noise' | 'centres' | 'bandGains',
    WebAssembly.Global
  > & {
    configure(hop: number, channels: number, bands: number): void;
    reset(): void;
    analyze(): void;
    powerBetween(fromBin: number, toBin: number): number;
    suppress(inertia: number, least: number, kept: number): void;
  }
>(binary);

/** A longer one sees more noise between a voice's harmonics, but smears the starts of words, which is rated worse. */
const FRAME_SECONDS = 0.023;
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
  private readonly bandGains: Uint8Array;
  private readonly inputs: Float32Array[];
  private readonly outputs: Float32Array[];
  private readonly powers: Float32Array;
  private readonly noise: Float32Array;

  /** Audio that runs at a higher `speed` gets shorter frames. */
  constructor(sampleRate: number, channels: number, speed = 1) {
    const { memory, left, right, outLeft, outRight, powers, noise, centres, bandGains, configure } = this.kernel;
    const view = (at: WebAssembly.Global, length: number): Float32Array =>
      new Float32Array(memory.buffer, at.value, length);
    this.size = Math.min(MAX_FFT_SIZE, 2 ** Math.round(Math.log2((FRAME_SECONDS * sampleRate) / speed)));
    this.hop = this.size / HOPS_PER_FRAME;
    this.binHz = sampleRate / this.size;
    configure(this.hop, channels, BANDS);
    const bins = this.size / 2;
    const binAt = (hz: number): number => Math.min(bins, Math.round(hz / this.binHz));
    new Int32Array(memory.buffer, centres.value).set([...CENTRES_HZ.map(binAt), bins]);
    this.bandGains = new Uint8Array(memory.buffer, bandGains.value, BANDS);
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

  /** Of the frame just analyzed. */
  bandPower(band: number): number {
    return this.kernel.powerBetween(this.edges[band], this.edges[band + 1]);
  }

  /** Starts afresh, against noise with this spectrum. */
  restart(noise: Float32Array): void {
    this.kernel.reset();
    this.noise.set(noise);
  }

  /** Lowers the noise in the frame just analyzed, except for the share `kept`, and gives the hop at its start. */
  suppress(bandGains: Uint8Array, kept: number): Block {
    this.bandGains.set(bandGains);
    this.kernel.suppress(INERTIA, LEAST_GAIN, kept);
    return this.outputs;
  }
}
