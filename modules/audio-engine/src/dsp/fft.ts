import { kernelFactory } from './kernel';
import * as binary from '../../generated/kernels/fft';

const createKernel = kernelFactory<{
  real: WebAssembly.Global;
  imaginary: WebAssembly.Global;
  window: WebAssembly.Global;
  configureFft(size: number): void;
  transform(size: number): void;
}>(binary);

export const MAX_FFT_SIZE = 8192;

/** A complex, unscaled transform in place. Its size is a power of two from 64 to MAX_FFT_SIZE. */
export class Fft {
  readonly real: Float32Array;
  readonly imaginary: Float32Array;
  /** Multiplies both parts before the transform. It starts flat. */
  readonly window: Float32Array;
  private readonly kernel = createKernel();

  constructor(readonly size: number) {
    const { memory, real, imaginary, window, configureFft } = this.kernel;
    configureFft(size);
    this.real = new Float32Array(memory.buffer, real.value, size);
    this.imaginary = new Float32Array(memory.buffer, imaginary.value, size);
    this.window = new Float32Array(memory.buffer, window.value, size).fill(1);
  }

  transform(): void {
    this.kernel.transform(this.size);
  }
}
