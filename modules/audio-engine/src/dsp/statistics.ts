// Each gives 0 for no values.
import quickselect from 'quickselect';

export function sum(values: ArrayLike<number>): number {
  let total = 0;
  for (let at = 0; at < values.length; at++) total += values[at];
  return total;
}

/** Over the length of the shorter. */
export function dot(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let total = 0;
  for (let at = Math.min(a.length, b.length) - 1; at >= 0; at--) total += a[at] * b[at];
  return total;
}

/** `dot` over the length of `a`. That one sees arrays of every kind, which makes it several times slower. */
export function inner(a: Float64Array, b: Float64Array): number {
  const { length } = a;
  let total = 0;
  let at = 0;
  for (; at + 4 <= length; at += 4) {
    total += a[at] * b[at] + a[at + 1] * b[at + 1] + (a[at + 2] * b[at + 2] + a[at + 3] * b[at + 3]);
  }
  for (; at < length; at++) total += a[at] * b[at];
  return total;
}

export function mean(values: ArrayLike<number>): number {
  return values.length > 0 ? sum(values) / values.length : 0;
}

/** The value that `share` (0 to 1) of the values lie under, by nearest rank. */
export function percentile(values: ArrayLike<number>, share: number): number {
  if (values.length === 0) return 0;
  const [copy, rank] = [new Float64Array(values), Math.round(share * (values.length - 1))];
  // Its types name only plain arrays.
  quickselect(copy as unknown as number[], rank);
  return copy[rank];
}

export function median(values: ArrayLike<number>): number {
  return percentile(values, 0.5);
}
