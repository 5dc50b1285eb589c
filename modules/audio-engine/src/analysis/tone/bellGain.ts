// Estimates, moment by moment, the gain of a bell-shaped boost in a track's spectrum. Notes and instruments move
// the spectrum too, so each band is weighed by how the track itself varies: a generalised least-squares fit. A cymbal
// that joins in has another shape than a bell, and is one of the track's habits, so it counts for little.
import { choleskyOf, weightsOf, whitened } from './whitening';
import { clamp } from '../../dsp/level';
import { inner, mean, median } from '../../dsp/statistics';

/**
 * Variance, in dB², that every band is given on top of its own, so that a slightly different bell still counts. A
 * short track's habits are less certain, so it gets more.
 */
const LOADING = { least: 0.3, overMoments: 120 };
/** Variance that all bands share, so that a change of level counts for nothing. */
const LEVEL_VARIANCE = 100;
/** In median swings. Without a limit, a strong fault would be learnt as one of the track's habits. */
const SWING_LIMIT = 4;

export interface BellFit {
  /** At each moment, against the track's median spectrum. */
  gainsDb: number[];
  /** The standard error of the mean gain over a run of moments. It is large where much else changes too. */
  errorDb(from: number, to: number): number;
}

/**
 * Takes over one spectrum in dB for each moment. Gives a function that fits the bells, whose tops are 1, learning the
 * track's habits from the moments that pass `isUsual`.
 */
export function bellFitter(
  moments: Float64Array[],
  bells: Float64Array[],
): (isUsual: (moment: number) => boolean) => BellFit[] {
  const levels = moments.map(mean);
  const shares = new Float64Array(moments.length);
  const limits = Array.from(bells[0], (_, band) => {
    for (let at = 0; at < shares.length; at++) shares[at] = moments[at][band] - levels[at];
    const usual = median(shares);
    for (let at = 0; at < shares.length; at++) moments[at][band] = shares[at] -= usual;
    return SWING_LIMIT * median(shares.map(Math.abs));
  });
  const loading = LOADING.least + LOADING.overMoments / moments.length;

  return (isUsual) => {
    const usual = moments.filter((_, at) => isUsual(at));
    const scale = 1 / Math.sqrt(usual.length);
    const habits = limits.map((limit, band) => {
      const swings = new Float64Array(usual.length);
      for (let at = 0; at < swings.length; at++) swings[at] = scale * clamp(usual[at][band], -limit, limit);
      return swings;
    });
    const factor = choleskyOf(habits, loading, LEVEL_VARIANCE);
    return bells.map((heights) => {
      const bell = whitened(factor, heights);
      const precision = inner(bell, bell);
      const weights = weightsOf(factor, bell);
      return {
        gainsDb: moments.map((moment) => inner(weights, moment) / precision),
        errorDb: (from, to) => {
          const average = new Float64Array(bell.length);
          for (let at = from; at < to; at++) {
            for (let band = 0; band < average.length; band++) average[band] += moments[at][band] / (to - from);
          }
          const white = whitened(factor, average);
          const residual = inner(white, white) - inner(bell, white) ** 2 / precision;
          return Math.sqrt(Math.max(0, residual) / bell.length / precision);
        },
      };
    });
  };
}
