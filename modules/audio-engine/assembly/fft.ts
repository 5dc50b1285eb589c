// The shared FFT by itself, for callers that need only a few transforms a second.
import { BUFFER_BYTES, fft, HALF } from './shared/fft';

export { configureFft } from './shared/fft';

export const real: usize = memory.data(BUFFER_BYTES, 16);
export const imaginary: usize = real + HALF;
const scratch: usize = memory.data(BUFFER_BYTES, 16);

export function transform(size: i32): void {
  const result = fft(real, scratch);
  memory.copy(real, result, size * 4);
  memory.copy(imaginary, result + HALF, size * 4);
}
