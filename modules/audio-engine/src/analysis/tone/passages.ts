// A passage is judged against the track's own habit: its band has to stand out more than usual, and not be quieter.
import { strongestBump } from './balance';
import { bellGains } from './bellGain';
import { FAULT_REGIONS, type ToneFault } from './faults';
import { PROGRAMME_BANDS, type Cell, type ToneLog } from './toneLog';
import { gainToDb, powerToDb } from '../../dsp/level';
import { mean, median, percentile } from '../../dsp/statistics';
import type { Band, Content } from '../../model/analysis';
import { grouped, highestOf, spanOf, type Span } from '../../model/span';
import { sumOver, TONE_GRID } from '../bandGrid';

export interface TonePassage extends Span {
  fault: ToneFault;
  /** Over the rest of the track. */
  riseDb: number;
  /** Past the rise at which a passage is reported; a little under 0 for a near miss. */
  excessDb: number;
  band: Band;
}

const LEAST_RISE_DB: Record<Content, Record<ToneFault, number>> = {
  music: { mud: 4.7, presence: 4.7, brittle: 9, sibilance: 8 },
  speech: { mud: 6, presence: 6, brittle: 10, sibilance: 5 },
};
/** Where a boost is looked for, against the fault's usual frequency. */
const TRIED_RATIOS = [1 / 1.2, 1, 1.2];
const TRIED_OCTAVES = 1.3;
/** The band's own level has to rise to within this of the boost; otherwise the rest has only dropped away. */
const LEVEL_SLACK_DB = 4;
/** The lower sixth of each third of an octave from 63 Hz to 12.5 kHz. */
const THIRDS = TONE_GRID.within([56, 14000]).filter((band) => band % 2 === 0);
/** A band is followed this far under the loudest, so that a codec switching it off is no event. */
const DEPTH = 10 ** (-70 / 20);
const NEAR_MISS_DB = 1.5;
const WINDOW_CELLS = 7;
const LEAST_CELLS = 3 * WINDOW_CELLS;
/** A share of the mean amplitude, under which a cell is a pause. */
const ACTIVE = 0.15;
/** A passage of S sounds is no fault while they stay this far under the track's level. */
const SOFT_ESS_DB = -4;

interface TimedCell extends Cell, Span {}

function windowsOf(values: number[], summary: (values: number[]) => number): number[] {
  return values.slice(WINDOW_CELLS - 1).map((_, at) => summary(values.slice(at, at + WINDOW_CELLS)));
}

function overMedian(values: number[]): number[] {
  const usual = median(values);
  return values.map((value) => value - usual);
}

function thirdLevels({ amplitudes }: Cell): number[] {
  const thirds = THIRDS.map((band) => amplitudes[band] + amplitudes[band + 1]);
  const floor = DEPTH * Math.max(...thirds) + 1e-20;
  return thirds.map((amplitude) => gainToDb(Math.max(floor, amplitude)));
}

function boostRises(cells: Cell[], gainsAt: (bell: Band) => number[], usualHz: number): number[] {
  const rises = (values: number[]): number[] => overMedian(windowsOf(values, mean));
  const boosts = TRIED_RATIOS.map((ratio) =>
    rises(gainsAt({ centreHz: ratio * usualHz, widthOctaves: TRIED_OCTAVES })),
  );
  const bands = TONE_GRID.within([usualHz / 1.5, usualHz * 1.5]);
  return rises(cells.map(({ amplitudes }) => gainToDb(sumOver(amplitudes, bands) + 1e-20))).map((level, at) =>
    Math.min(
      level + LEVEL_SLACK_DB,
      highestOf(boosts, (boost) => boost[at]),
    ),
  );
}

/** The second strongest S of each window, against the strong ones elsewhere and against the voice around it. */
function essRises(cells: Cell[]): number[] {
  const voice = windowsOf(
    cells.map(({ amplitudes }) => PROGRAMME_BANDS.reduce((power, band) => power + amplitudes[band] ** 2, 0)),
    mean,
  );
  const ess = windowsOf(
    cells.map(({ heldEss }) => heldEss + 1e-30),
    (held) => percentile(held, 0.8),
  );
  const shares = ess.map((power, at) => powerToDb(power / voice[at]));
  const [usualShare, usualLevel] = [percentile(shares, 0.75), percentile(ess, 0.75)];
  return shares.map((share, at) =>
    Math.min(share - usualShare, powerToDb(ess[at] / usualLevel), 2 * (share - SOFT_ESS_DB)),
  );
}

function meanLevels(cells: Cell[]): number[] {
  return TONE_GRID.centresHz.map((_, band) =>
    gainToDb(cells.reduce((total, cell) => total + cell.amplitudes[band], 1e-20) / cells.length),
  );
}

/** Every passage that is past its threshold, or nearly so. */
export function tonePassages(log: ToneLog, content: Content): TonePassage[] {
  const loudness = log.cells.map(({ amplitudes }) => sumOver(amplitudes, PROGRAMME_BANDS));
  const floor = ACTIVE * mean(loudness);
  const cells = log.cells.flatMap((cell, at): TimedCell[] =>
    loudness[at] > floor ? [{ ...cell, startMs: at * log.cellMs, endMs: (at + 1) * log.cellMs }] : [],
  );
  if (cells.length < LEAST_CELLS) return [];
  const usualLevels = meanLevels(cells);
  const gainsAt = bellGains(
    cells.map(thirdLevels),
    THIRDS.map((band) => TONE_GRID.edgesHz[band + 1]),
  );

  return (Object.keys(FAULT_REGIONS) as ToneFault[]).flatMap((fault) => {
    const { search, usualHz } = FAULT_REGIONS[fault];
    const least = LEAST_RISE_DB[content][fault];
    const rises = fault === 'sibilance' ? essRises(cells) : boostRises(cells, gainsAt, usualHz);
    const windows = rises.flatMap((riseDb, at) =>
      riseDb > least - NEAR_MISS_DB ? [{ at, riseDb, ...spanOf(cells.slice(at, at + WINDOW_CELLS)) }] : [],
    );
    return grouped(windows, 0).map((group) => {
      const riseDb = highestOf(group, (window) => window.riseDb);
      const core = group.filter((window) => window.riseDb >= Math.min(riseDb, Math.max(least, 0.85 * riseDb)));
      const levels = meanLevels(cells.slice(core[0].at, core[core.length - 1].at + WINDOW_CELLS));
      const band = strongestBump(
        levels.map((level, at) => level - usualLevels[at]),
        search,
        usualHz,
      );
      return { fault, ...spanOf(core), riseDb, excessDb: riseDb - least, band };
    });
  });
}
