import { dbToGain, gainToDb } from '../../dsp/level';
import type { Band } from '../../model/analysis';
import { TONE_GRID, type Range } from '../bandGrid';
import { bellShape } from './bellGain';

const { centresHz, perOctave } = TONE_GRID;
/** What an empty band reads against any other. */
const EMPTY_DB = -60;

/** One region of the spectrum weighed against its surroundings. */
export interface Balance {
  band: Range;
  /** `band` is left out of it. */
  against: Range;
  /** Applied first, to undo the usual fall towards the highs, so that the lowest bands do not decide alone. */
  tiltDbPerOctave: number;
}

/** Gives the function that reads `balance`, in dB, off the band amplitudes of a track at `sampleRate`. */
export function balanceMeter(
  { band, against, tiltDbPerOctave }: Balance,
  sampleRate: number,
): (amplitudes: ArrayLike<number>) => number {
  const weights = centresHz.map((hz) => dbToGain(tiltDbPerOctave * Math.log2(hz / 1000)));
  const carried = (range: Range): number[] => TONE_GRID.within([range[0], Math.min(range[1], 0.48 * sampleRate)]);
  const inside = carried(band);
  const outside = carried(against).filter((index) => !inside.includes(index));
  return (amplitudes) => {
    const level = (bands: number[]): number =>
      bands.reduce((total, index) => total + amplitudes[index] * weights[index], 0) / bands.length;
    const balanceDb = gainToDb(level(inside) / level(outside));
    return Number.isNaN(balanceDb) ? EMPTY_DB : Math.min(-EMPTY_DB, Math.max(EMPTY_DB, balanceDb));
  };
}

const WIDTHS_OCTAVES = [0.7, 1, 1.4];
/** How far to each side of a centre the trend is taken, in bands. */
const REACH = 10;
/** A band this far under the centre is past the recording's bandwidth, and says nothing about the trend. */
const CLIFF_DB = 24;

/** How well a bell, on top of a straight trend, explains `levelsDb` around `centre`. */
function bellFit(levelsDb: number[], centre: number, widthOctaves: number): number {
  const reach = Math.min(REACH, centre, levelsDb.length - 1 - centre);
  const offsets = Array.from({ length: 2 * reach + 1 }, (_, at) => at - reach);
  const bell = offsets.map((offset) => bellShape(offset / perOctave, widthOctaves));
  const middle = bell.reduce((total, value) => total + value) / bell.length;
  let match = 0;
  let size = 0;
  offsets.forEach((offset, at) => {
    match += (bell[at] - middle) * Math.max(levelsDb[centre + offset], levelsDb[centre] - CLIFF_DB);
    size += (bell[at] - middle) ** 2;
  });
  return match / Math.sqrt(size);
}

/**
 * The bump within `search` that stands out most from the trend of `levelsDb`. A centre far from `usualHz` has to
 * fit better to win, so that one strong note does not pull the cut away from a broad fault.
 */
export function strongestBump(levelsDb: number[], search: Range, usualHz: number): Band {
  let best = { score: -Infinity, centreHz: usualHz, widthOctaves: 1 };
  for (const centre of TONE_GRID.within(search)) {
    for (const widthOctaves of WIDTHS_OCTAVES) {
      const score = bellFit(levelsDb, centre, widthOctaves) - 12 * Math.log2(centresHz[centre] / usualHz) ** 2;
      if (score > best.score) best = { score, centreHz: Math.round(centresHz[centre]), widthOctaves };
    }
  }
  return { centreHz: best.centreHz, widthOctaves: best.widthOctaves };
}
