// For a transform with left as its real part and right as its imaginary, in which a bin and its mirror image go together.
import { HALF } from './fft';

export function reversed(at: usize): v128 {
  const lanes = v128.load(at);
  return v128.shuffle<f32>(lanes, lanes, 3, 2, 1, 0);
}

function squared(re: v128, im: v128): v128 {
  return f32x4.add(f32x4.mul(re, re), f32x4.mul(im, im));
}

/** Fills `toBytes` at `to` with each bin's power plus its mirror image's, times `scale`. The transform is `bytes` long. */
export function binPowers(spectrum: usize, bytes: usize, to: usize, toBytes: usize, scale: f32): void {
  store<f32>(spectrum + bytes, load<f32>(spectrum));
  store<f32>(spectrum + bytes, load<f32>(spectrum, HALF), HALF);
  for (let at: usize = 0; at < toBytes; at += 16) {
    const mirror = spectrum + bytes - at - 12;
    const own = squared(v128.load(spectrum + at), v128.load(spectrum + at, HALF));
    const both = f32x4.add(own, squared(reversed(mirror), reversed(mirror + HALF)));
    v128.store(to + at, f32x4.mul(f32x4.splat(scale), both));
  }
}
