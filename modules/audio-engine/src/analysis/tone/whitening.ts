// Least squares among values that vary together, by way of the Cholesky factor of their covariance.
import { inner } from '../../dsp/statistics';

/** Forward substitution, as far as `factor` has rows. */
export function whitened(factor: Float64Array[], vector: Float64Array): Float64Array {
  const result = vector.slice();
  for (let at = 0; at < factor.length; at++) {
    const row = factor[at];
    let left = result[at];
    for (let known = 0; known < at; known++) left -= row[known] * result[known];
    result[at] = left / row[at];
  }
  return result;
}

/** Back substitution: the weights on a plain vector that give its whitened inner product with `white`. */
export function weightsOf(factor: Float64Array[], white: Float64Array): Float64Array {
  const weights = white.slice();
  for (let at = factor.length - 1; at >= 0; at--) {
    weights[at] /= factor[at][at];
    for (let earlier = 0; earlier < at; earlier++) weights[earlier] -= factor[at][earlier] * weights[at];
  }
  return weights;
}

/** Of the matrix of the inner products of `series`, with `loading` on its diagonal and `shared` added to all of it. */
export function choleskyOf(series: Float64Array[], loading: number, shared = 0): Float64Array[] {
  const factor: Float64Array[] = [];
  for (let at = 0; at < series.length; at++) {
    const products = new Float64Array(at + 1);
    for (let other = 0; other < at; other++) products[other] = inner(series[at], series[other]) + shared;
    const row = whitened(factor, products);
    row[at] = Math.sqrt(inner(series[at], series[at]) + shared + loading - inner(row, row));
    factor.push(row);
  }
  return factor;
}
