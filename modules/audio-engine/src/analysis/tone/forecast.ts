// What a good recording's spectrum would be, given its texture: a network gives the likeliest levels and their spread.
import type { Layer, Sheet } from './network';
import type { Timbre } from './spectra';
import { choleskyOf, whitened } from './whitening';
import { clamp } from '../../dsp/level';
import { dot, sum } from '../../dsp/statistics';
import { THIRDS_GRID } from '../bandGrid';

/** A sheet as base64 of signed bytes, which count in `step`s. */
export interface PackedSheet {
  rows: number;
  step: number;
  base64: string;
}

export type PackedNetwork = Record<keyof Layer, PackedSheet>[];

export interface Forecaster {
  /** Over all good recordings: each third's level, and each trait's middle and spread. */
  usual: { levelsDb: number[]; middles: number[]; spreads: number[] };
  networks: PackedNetwork[];
}

/** Each list has a value for each third of an octave. */
export interface Evidence {
  /** Against the usual levels. */
  levelsDb: Float64Array;
  /** The texture's other spectra, less their means. */
  othersDb: Float64Array[];
  /** From 1 within the recording's bandwidth to 0 past it. */
  trust: number[];
  /** The network's input. */
  traits: Sheet;
}

export interface Forecast {
  /** The Cholesky factor of the levels' covariance. */
  factor: Float64Array[];
  /** The track's levels less the likeliest, whitened by it. */
  surprise: Float64Array;
}

const THIRDS = THIRDS_GRID.within([56, 14000]);
/** A fall like this from one third to the next is where a codec or a telephone line ends, not a tone. */
const CLIFF = { fromHz: 3500, leastDb: 10, surelyDb: 20 };
const UNTRUSTED_DB = 300;
/** Keeps a step of training about as large for these outputs as for the rest. */
const OTHERS_SCALE = 0.3;
/** The level of a track says nothing of a bell, and its tilt little. */
const ANY_TRACK = { levelVariance: 200, tiltDbPerThird: 0.55, bandVariance: 0.05 };

/**
 * For each third: a spike, a step and a hump there. A spectrum is a mixture of them all. The network's row for that third
 * holds the likeliest amount of each, then the logarithms of their standard deviations, and then how far each of the
 * texture's other spectra tells of the level there.
 */
export const SHAPES: Float64Array[][] = THIRDS.map((centre) =>
  [
    (away: number) => 2 * Number(away === 0),
    (away: number) => Number(away >= 0),
    (away: number) => Math.exp(-((away / 3.5) ** 2)),
  ].map((heightAt) => Float64Array.from(THIRDS, (third) => heightAt(third - centre))),
);

export function thirdsOf(sixths: number[]): Float64Array {
  return Float64Array.from(THIRDS, (third) => (sixths[2 * third] + sixths[2 * third + 1]) / 2);
}

export function trustOf(levelsDb: Float64Array, sampleRate: number): number[] {
  let trust = 1;
  return THIRDS.map((third, at) => {
    if (THIRDS_GRID.edgesHz[third + 1] > sampleRate / 2) return 0;
    if (THIRDS_GRID.edgesHz[third] < CLIFF.fromHz) return 1;
    const fallDb = levelsDb[at - 1] - levelsDb[at];
    return (trust *= clamp((CLIFF.surelyDb - fallDb) / (CLIFF.surelyDb - CLIFF.leastDb), 0, 1));
  });
}

export function evidenceOf(
  { texture, sampleRate }: Pick<Timbre, 'texture' | 'sampleRate'>,
  usual: Forecaster['usual'],
): Evidence {
  const levelsDb = thirdsOf(texture.levelsDb);
  const trust = trustOf(levelsDb, sampleRate);
  const lists = [...texture.othersDb, ...texture.traits].map(thirdsOf);
  const othersDb = lists.slice(0, texture.othersDb.length).map((values) => {
    const meanDb = dot(values, trust) / sum(trust);
    return values.map((db, at) => OTHERS_SCALE * trust[at] * (db - meanDb));
  });
  const traits = THIRDS.map((_, at) => {
    const row = new Float64Array(lists.length + 1).fill(1 - trust[at]);
    lists.forEach((values, trait) => {
      const swing = (values[at] - usual.middles[trait]) / usual.spreads[trait];
      // Bounded, so that a sound unlike any that was fitted gets no wild forecast.
      row[trait] = (trust[at] * swing) / (1 + Math.abs(swing) / 4);
    });
    return row;
  });
  return { levelsDb: levelsDb.map((db, at) => db - usual.levelsDb[at]), othersDb, trust, traits };
}

export function forecastOf({ levelsDb, othersDb, trust }: Evidence, output: Sheet): Forecast {
  const [thirds, kinds] = [SHAPES.length, SHAPES[0].length];
  const leftDb = levelsDb.map(
    (db, at) => db - sum(othersDb.map((values, other) => output[at][2 * kinds + other] * values[at])),
  );
  // For each third, how far each independent cause moves it.
  const swings = trust.map((trusted, at) => {
    const causes = new Float64Array((kinds + 1) * thirds + 1);
    causes[kinds * thirds + at] = UNTRUSTED_DB * (1 - trusted) ** 3;
    causes[causes.length - 1] = ANY_TRACK.tiltDbPerThird * (at - thirds / 2);
    return causes;
  });
  SHAPES.forEach((shapes, centre) =>
    shapes.forEach((heights, kind) => {
      const [amount, deviation] = [output[centre][kind], Math.exp(output[centre][kinds + kind])];
      for (let at = 0; at < thirds; at++) {
        leftDb[at] -= amount * heights[at];
        swings[at][kinds * centre + kind] = deviation * heights[at];
      }
    }),
  );
  const factor = choleskyOf(swings, ANY_TRACK.bandVariance, ANY_TRACK.levelVariance);
  return { factor, surprise: whitened(factor, leftDb) };
}

function sheetOf({ rows, step, base64 }: PackedSheet): Sheet {
  const bytes = atob(base64);
  const values = new Float64Array(bytes.length);
  for (let at = 0; at < values.length; at++) values[at] = step * ((bytes.charCodeAt(at) << 24) >> 24);
  const width = values.length / rows;
  return Array.from({ length: rows }, (_, row) => values.subarray(row * width, (row + 1) * width));
}

const unpackedNetworks = new WeakMap<PackedNetwork, Layer[]>();

export function unpacked(network: PackedNetwork): Layer[] {
  const layers =
    unpackedNetworks.get(network) ??
    network.map(({ weights, biases }) => ({ weights: sheetOf(weights), biases: sheetOf(biases) }));
  unpackedNetworks.set(network, layers);
  return layers;
}
