// Half-overlapping frames of one channel, under a sine window. A frame's halves, as real and imaginary parts with a
// quarter turn, give its odd-frequency DFT from an FFT of half its length. Entry k of that is bin 2k, and the odd bins
// run backwards from its end. Bin n lies at n + 1/2 cycles a frame.
import { BUFFER_BYTES, configureFft, fft, HALF } from './fft';

/** `addFrame` takes its bins here, divided by the hop and with their real and imaginary parts swapped. */
export const swappedBins: usize = memory.data(BUFFER_BYTES, 16);
const scratch: usize = memory.data(BUFFER_BYTES, 16);
/** The window and the turn share their angle, so all that both need is its sine times its cosine, and its sine squared. */
const weights: usize = memory.data(BUFFER_BYTES, 16);
let hopBytes: usize = 0;

/** `hop` is a size that the FFT takes. */
export function configureFrames(hop: i32): void {
  configureFft(hop);
  hopBytes = 4 * hop;
  for (let at = 0; at < hop; at++) {
    const angle = (Math.PI * ((at as f64) + 0.5)) / (2 * hop);
    const sin = Math.sin(angle);
    store<f32>(weights + 4 * at, (sin * Math.cos(angle)) as f32);
    store<f32>(weights + 4 * at, (sin * sin) as f32, HALF);
  }
}

/** Gives the buffer that holds the bins of the two hops at `samples`. It is valid until the next transform. */
export function transformFrame(samples: usize): usize {
  const bytes = hopBytes;
  for (let at: usize = 0; at < bytes; at += 16) {
    const second = v128.load(samples + bytes + at);
    const gap = f32x4.sub(second, v128.load(samples + at));
    v128.store(swappedBins + at, f32x4.mul(gap, v128.load(weights + at)));
    v128.store(swappedBins + at, f32x4.sub(second, f32x4.mul(gap, v128.load(weights + at, HALF))), HALF);
  }
  return fft(swappedBins, scratch);
}

/** Adds the first half of the frame that has `swappedBins` to the hop at `open`, and begins the next at `next`. */
export function addFrame(open: usize, next: usize): void {
  const bytes = hopBytes;
  const wave = fft(swappedBins, scratch);
  for (let at: usize = 0; at < bytes; at += 16) {
    const im = v128.load(wave + at);
    const re = v128.load(wave + at, HALF);
    const first = f32x4.sub(f32x4.mul(im, v128.load(weights + at, HALF)), f32x4.mul(re, v128.load(weights + at)));
    v128.store(open + at, f32x4.add(v128.load(open + at), first));
    v128.store(next + at, f32x4.sub(im, first));
  }
}
