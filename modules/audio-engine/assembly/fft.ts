// The shared FFT by itself, for callers that need only a few transforms a second.
import { BUFFER_BYTES, fft, HALF } from './shared/fft';

export { configureFft } from './shared/fft';

export const real: usize = memory.data(BUFFER_BYTES, 16);
export const imaginary: usize = real + HALF;
/** Multiplies both parts before the transform. */
export const window: usize = memory.data(HALF as i32, 16);
const scratch: usize = memory.data(BUFFER_BYTES, 16);

export function transform(size: i32): void {
  for (let at = 0; at < size * 4; at += 16) {
    const weight = v128.load(window + at);
    v128.store(real + at, f32x4.mul(v128.load(real + at), weight));
    v128.store(imaginary + at, f32x4.mul(v128.load(imaginary + at), weight));
  }
  const result = fft(real, scratch);
  memory.copy(real, result, size * 4);
  memory.copy(imaginary, result + HALF, size * 4);
}
