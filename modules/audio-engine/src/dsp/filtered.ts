import type { FilterShape } from './filterShape';

/** Runs filters in series over a whole signal, in place. */
export function filtered(signal: Float32Array, shapes: readonly FilterShape[]): Float32Array {
  for (const { corner, damping, high, band, low } of shapes) {
    const scale = 1 / (1 + corner * (corner + damping));
    let bandState = 0;
    let lowState = 0;
    for (let at = 0; at < signal.length; at++) {
      const highs = (signal[at] - (corner + damping) * bandState - lowState) * scale;
      const mids = corner * highs + bandState;
      const lows = corner * mids + lowState;
      bandState = mids + corner * highs;
      lowState = lows + corner * mids;
      signal[at] = high * highs + band * mids + low * lows;
    }
  }
  return signal;
}
