// How far a band fell between a source and its result: its change of level, against the median change of the
// third-octave bands. It is a plain meter, so it does not depend on how the fault was found.
import { CELL_MS, type ToneLog } from './toneLog';
import { dbToPower, powerToDb } from '../../dsp/level';
import { median, sum } from '../../dsp/statistics';
import type { Band } from '../../model/analysis';
import type { Span } from '../../model/span';
import { THIRDS_GRID } from '../bandGrid';

const REFERENCE_BANDS = THIRDS_GRID.within([90, 14000]);
/** A band this far under the loudest holds only the rounding of the file. */
const EMPTY_DB = 70;

/** The level of each band of THIRDS_GRID, to a hundredth of a decibel. */
export function thirdOctaveLevels({ cells }: ToneLog, { startMs, endMs }: Span): number[] {
  const inside = cells.slice(Math.floor(startMs / CELL_MS), Math.ceil(endMs / CELL_MS));
  return THIRDS_GRID.centresHz.map(
    (_, band) => Math.round(100 * powerToDb(sum(inside.map(({ energies }) => energies[band])) + 1e-30)) / 100,
  );
}

/** The lesser of the fall across `band` and the fall at its centre. */
export function fallDb({ centreHz, widthOctaves }: Band, beforeDb: number[], afterDb: number[]): number {
  const change = (bands: number[]): number => {
    const [before, after] = [beforeDb, afterDb].map((levels) => sum(bands.map((at) => dbToPower(levels[at]))));
    return powerToDb(before / after);
  };
  const across = (octaves: number): number =>
    change(THIRDS_GRID.within([centreHz / 2 ** (octaves / 2), centreHz * 2 ** (octaves / 2)]));
  const filled = REFERENCE_BANDS.filter((band) => beforeDb[band] > Math.max(...beforeDb) - EMPTY_DB);
  return Math.min(across(widthOctaves), across(1 / 3)) - median(filled.map((band) => change([band])));
}
