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

/** Solves for each vector, by Gauss-Jordan without pivoting, which a positive definite matrix does not need. */
function solved(matrix: number[][], vectors: number[][]): number[][] {
  const rows = matrix.map((row, at) => [...row, ...vectors.map((vector) => vector[at])]);
  rows.forEach((pivot, column) => {
    for (const row of rows) {
      const factor = row === pivot ? 0 : row[column] / pivot[column];
      for (let at = column; at < row.length; at++) row[at] -= factor * pivot[at];
    }
  });
  return vectors.map((_, index) => rows.map((row, at) => row[rows.length + index] / row[at]));
}

/** For each of `bells`, whose tops are 1, its gain in each of `spectraDb`. */
export function bellGains(spectraDb: number[][], bells: number[][]): number[][] {
  const levels = spectraDb.map(mean);
  const swings = bells[0].map((_, band) => {
    const shares = Float64Array.from(spectraDb, (spectrum, at) => spectrum[band] - levels[at]);
    const usual = median(shares);
    const limit = SWING_LIMIT * median(shares.map((share) => Math.abs(share - usual)));
    return shares.map((share) => clamp(share - usual, -limit, limit));
  });
  const loading = LOADING.least + LOADING.overMoments / spectraDb.length;
  const covariance = swings.map((a) =>
    swings.map((b) => dot(a, b) / spectraDb.length + LEVEL_VARIANCE + (a === b ? loading : 0)),
  );
  return solved(covariance, bells).map((weights, at) => {
    const response = dot(weights, bells[at]);
    return spectraDb.map((spectrum) => dot(weights, spectrum) / response);
  });
}
