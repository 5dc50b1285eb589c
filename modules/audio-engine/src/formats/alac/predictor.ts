// Apple Lossless predicts each sample from those before it, with weights that it corrects as it goes.

/** Undoes a first difference, in place, up to `end`. */
export function integrate(samples: Int32Array, end: number, sampleBits: number): void {
  const spare = 32 - sampleBits;
  for (let at = 1; at < Math.min(end, samples.length); at++) {
    samples[at] = ((samples[at] + samples[at - 1]) << spare) >> spare;
  }
}

/** Turns residuals into samples, in place. `weights` start with the oldest sample's, and are in units of 2^-scale. */
export function restoreSamples(samples: Int32Array, weights: Int16Array, scale: number, sampleBits: number): void {
  const order = weights.length;
  if (order === 0) return;
  if (order === 31) return integrate(samples, samples.length, sampleBits);
  integrate(samples, order + 1, sampleBits);

  const spare = 32 - sampleBits;
  const half = (1 << scale) >> 1;
  for (let at = order + 1; at < samples.length; at++) {
    const oldest = at - order;
    const base = samples[oldest - 1];
    let sum = half;
    for (let tap = 0; tap < order; tap++) sum = (sum + Math.imul(samples[oldest + tap] - base, weights[tap])) | 0;
    let error = samples[at];
    samples[at] = (((sum >> scale) + base + error) << spare) >> spare;

    // Each weight moves one step against the error, until the error is accounted for.
    const direction = (error >> 31) | 1;
    for (let tap = 0; tap < order && Math.imul(error, direction) > 0; tap++) {
      const difference = (base - samples[oldest + tap]) | 0;
      const step = Math.imul((difference >> 31) | (-difference >>> 31), direction);
      weights[tap] -= step;
      error = (error - Math.imul(Math.imul(difference, step) >> scale, tap + 1)) | 0;
    }
  }
}
