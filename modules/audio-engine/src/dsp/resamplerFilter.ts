/** The share of the lower rate's band that stays flat: 20 kHz of 22.05. The stopband starts where that band ends. */
const PASSBAND = 20_000 / 22_050;
const STOPBAND_DB = 112;
/** Rates with no small common ratio would need more weights than this, and interpolate between rows instead. */
const MAX_WEIGHTS = 2 ** 17;

export interface PolyphaseFilter {
  /** The ratio of the rates in lowest terms. */
  up: number;
  down: number;
  taps: number;
  rows: number;
  /** `rows + 1` rows. Row r gives the signal r / rows of a sample after tap `taps / 2 - 1`. */
  weights: Float32Array;
}

export function greatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : greatestCommonDivisor(b, a % b);
}

function besselI0(x: number): number {
  let sum = 1;
  for (let k = 1, term = 1; term > 1e-12 * sum; k++) {
    term *= (x * x) / (4 * k * k);
    sum += term;
  }
  return sum;
}

/** A Kaiser-windowed sinc, sized by Kaiser's formulas. It is linear in phase. */
export function designFilter(fromRate: number, toRate: number): PolyphaseFilter {
  const divisor = greatestCommonDivisor(fromRate, toRate);
  const up = toRate / divisor;
  const band = Math.min(1, toRate / fromRate);
  const cutoff = (band * (1 + PASSBAND)) / 2;
  const taps = 16 * Math.ceil((STOPBAND_DB - 8) / (2.285 * Math.PI * band * (1 - PASSBAND)) / 16);
  const rows = Math.min(up, Math.ceil(MAX_WEIGHTS / taps));
  const beta = 0.1102 * (STOPBAND_DB - 8.7);
  const scale = cutoff / besselI0(beta);
  const weights = new Float32Array((rows + 1) * taps).map((_, at) => {
    const distance = (at % taps) - (taps / 2 - 1) - Math.floor(at / taps) / rows;
    const angle = Math.PI * cutoff * distance;
    const window = besselI0(beta * Math.sqrt(1 - ((2 * distance) / taps) ** 2));
    return scale * window * (angle === 0 ? 1 : Math.sin(angle) / angle);
  });
  return { up, down: fromRate / divisor, taps, rows, weights };
}
