// Estimates, moment by moment, the gain of a bell-shaped boost in a track's spectrum. Notes and instruments move
// the spectrum too, so each band is weighed by how the track itself varies: a generalised least-squares fit.
import { clamp } from '../../dsp/level';
import { dot, mean, median } from '../../dsp/statistics';
import type { Band } from '../../model/analysis';

/** Variance, in dB², that every band is given on top of its own, so that a slightly different bell still counts. */
const LOADING = 3;
/** Variance that all bands share, so that a change of level counts for nothing. */
const LEVEL_VARIANCE = 100;
/** In median swings. Without a limit, a strong fault would be learnt as one of the track's habits. */
const SWING_LIMIT = 4;

/** The height of a bell `octaves` from its centre, from 1 down to 0. */
export function bellShape(octaves: number, widthOctaves: number): number {
  return 1 / (1 + ((2 * octaves) / widthOctaves) ** 2);
}

/** Gauss-Jordan without pivoting, which a positive definite matrix does not need. */
function solved(matrix: number[][], vector: number[]): number[] {
  const rows = matrix.map((row, at) => [...row, vector[at]]);
  rows.forEach((pivot, column) => {
    for (const row of rows) {
      const factor = row === pivot ? 0 : row[column] / pivot[column];
      for (let at = column; at < row.length; at++) row[at] -= factor * pivot[at];
    }
  });
  return rows.map((row, at) => row[vector.length] / row[at]);
}

/** Takes one spectrum in dB for each moment, and gives a function from a bell to its gain at each. */
export function bellGains(spectraDb: number[][], centresHz: number[]): (bell: Band) => number[] {
  const levels = spectraDb.map(mean);
  const swings = centresHz.map((_, band) => {
    const shares = Float64Array.from(spectraDb, (spectrum, at) => spectrum[band] - levels[at]);
    const usual = median(shares);
    const limit = SWING_LIMIT * median(shares.map((share) => Math.abs(share - usual)));
    return shares.map((share) => clamp(share - usual, -limit, limit));
  });
  const covariance = swings.map((a) =>
    swings.map((b) => dot(a, b) / spectraDb.length + LEVEL_VARIANCE + (a === b ? LOADING : 0)),
  );
  return ({ centreHz, widthOctaves }) => {
    const bell = centresHz.map((hz) => bellShape(Math.log2(hz / centreHz), widthOctaves));
    const weights = solved(covariance, bell);
    const response = dot(weights, bell);
    return spectraDb.map((spectrum) => dot(weights, spectrum) / response);
  };
}
