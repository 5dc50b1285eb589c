// Estimates, moment by moment, the gain of a bell-shaped boost in a track's spectrum. Notes and instruments move
// the spectrum too, so each band is weighed by how the track itself varies: a generalised least-squares fit. A cymbal
// that joins in has another shape than a bell, and is one of the track's habits, so it counts for little.
import { clamp } from '../../dsp/level';
import { dot, mean, median } from '../../dsp/statistics';

/**
 * Variance, in dB², that every band is given on top of its own, so that a slightly different bell still counts. A
 * short track's habits are less certain, so it gets more.
 */
const LOADING = { least: 0.3, overMoments: 120 };
/** Variance that all bands share, so that a change of level counts for nothing. */
const LEVEL_VARIANCE = 100;
/** In median swings. Without a limit, a strong fault would be learnt as one of the track's habits. */
const SWING_LIMIT = 4;

/** Forward substitution, as far as `factor` has rows. */
function whitened(factor: Float64Array[], vector: ArrayLike<number>): Float64Array {
  const result = new Float64Array(factor.length);
  for (let at = 0; at < result.length; at++) {
    const row = factor[at];
    let left = vector[at];
    for (let known = 0; known < at; known++) left -= row[known] * result[known];
    result[at] = left / row[at];
  }
  return result;
}

/** The lower triangle of a positive definite matrix is enough. */
function choleskyOf(matrix: number[][]): Float64Array[] {
  const factor: Float64Array[] = [];
  for (const row of matrix) {
    const left = whitened(factor, row);
    factor.push(Float64Array.of(...left, Math.sqrt(row[left.length] - dot(left, left))));
  }
  return factor;
}

export interface BellFit {
  /** At each moment, against the track's median spectrum. */
  gainsDb: number[];
  /** The standard error of the mean gain over a run of moments. It is large where much else changes too. */
  errorDb(from: number, to: number): number;
}

/**
 * Takes one spectrum in dB for each moment, and bells whose tops are 1. Gives a function that fits them, learning the
 * track's habits from the moments that pass `isUsual`.
 */
export function bellFitter(
  spectraDb: number[][],
  bells: number[][],
): (isUsual: (moment: number) => boolean) => BellFit[] {
  const levels = spectraDb.map(mean);
  const bands = bells[0].map((_, band) => {
    const shares = spectraDb.map((spectrum, at) => spectrum[band] - levels[at]);
    const usual = median(shares);
    const swings = new Float64Array(shares.map((share) => share - usual));
    return { swings, limit: SWING_LIMIT * median(swings.map(Math.abs)) };
  });
  const moments = spectraDb.map((_, at) => bands.map(({ swings }) => swings[at]));
  const loading = LOADING.least + LOADING.overMoments / moments.length;

  return (isUsual) => {
    const usual = [...moments.keys()].filter(isUsual);
    const habits = bands.map(
      ({ swings, limit }) => new Float64Array(usual.map((at) => clamp(swings[at], -limit, limit))),
    );
    const factor = choleskyOf(
      habits.map((a, row) =>
        habits.slice(0, row + 1).map((b) => dot(a, b) / (usual.length || 1) + LEVEL_VARIANCE + (a === b ? loading : 0)),
      ),
    );
    const white = moments.map((moment) => whitened(factor, moment));
    return bells.map((heights) => {
      const bell = whitened(factor, heights);
      const precision = dot(bell, bell);
      return {
        gainsDb: white.map((moment) => dot(bell, moment) / precision),
        errorDb: (from, to) => {
          const run = white.slice(from, to);
          const average = bell.map((_, band) => mean(run.map((moment) => moment[band])));
          const residual = dot(average, average) - dot(bell, average) ** 2 / precision;
          return Math.sqrt(Math.max(0, residual) / bell.length / precision);
        },
      };
    });
  };
}
