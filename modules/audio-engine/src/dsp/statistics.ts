// Each gives 0 for no values.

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
  let total = 0;
  for (let at = 0; at < a.length; at++) total += a[at] * b[at];
  return total;
}

export function mean(values: ArrayLike<number>): number {
  return values.length > 0 ? sum(values) / values.length : 0;
}

/** The value that `share` (0 to 1) of the values lie under, by nearest rank. */
export function percentile(values: ArrayLike<number>, share: number): number {
  return values.length > 0 ? new Float64Array(values).sort()[Math.round(share * (values.length - 1))] : 0;
}

export function median(values: ArrayLike<number>): number {
  return percentile(values, 0.5);
}
