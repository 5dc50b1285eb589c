// How far the frequencies of one signal are in phase with another's, for verify/phaseMatch.ts.
import { BUFFER_BYTES, configureFft, fft, HALF } from './shared/fft';

export const SIZE: i32 = 1024;
export const FILE: usize = memory.data(BUFFER_BYTES, 16);
export const SOURCE: usize = FILE + HALF;
const scratch: usize = memory.data(BUFFER_BYTES, 16);
const hann: usize = memory.data(4 * SIZE, 16);

/** The last frame's weighted sum of phase differences, and the sums of the weights and of their squares. */
export let cosines: f64 = 0;
export let sines: f64 = 0;
export let weights: f64 = 0;
export let squares: f64 = 0;

configureFft(SIZE);
for (let at = 0; at < SIZE; at++) store<f32>(hann + 4 * at, (0.5 - 0.5 * Math.cos((2 * Math.PI * at) / SIZE)) as f32);

/** Both signals go through one transform, as its real and imaginary parts. */
export function compare(fileGain: f32, sourceGain: f32): void {
  for (let at: usize = 0; at < ((4 * SIZE) as usize); at += 4) {
    store<f32>(FILE + at, load<f32>(FILE + at) * load<f32>(hann + at) * fileGain);
    store<f32>(SOURCE + at, load<f32>(SOURCE + at) * load<f32>(hann + at) * sourceGain);
  }
  const both = fft(FILE, scratch);
  cosines = sines = weights = squares = 0;
  for (let bin = 1; bin < SIZE / 2; bin++) {
    const at = both + 4 * bin;
    const mirror = both + 4 * (SIZE - bin);
    const fileRe: f64 = load<f32>(at) + load<f32>(mirror);
    const fileIm: f64 = load<f32>(at, HALF) - load<f32>(mirror, HALF);
    const sourceRe: f64 = load<f32>(at, HALF) + load<f32>(mirror, HALF);
    const sourceIm: f64 = load<f32>(mirror) - load<f32>(at);
    const filePower = fileRe * fileRe + fileIm * fileIm + 1e-30;
    const sourcePower = sourceRe * sourceRe + sourceIm * sourceIm + 1e-30;
    const weight = (filePower * filePower) / (filePower + sourcePower);
    const scale = weight / Math.sqrt(filePower * sourcePower);
    cosines += scale * (fileRe * sourceRe + fileIm * sourceIm);
    sines += scale * (fileIm * sourceRe - fileRe * sourceIm);
    weights += weight;
    squares += weight * weight;
  }
}
