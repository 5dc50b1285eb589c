// A passage is judged against the track's own habit: its band has to stand out more than usual, and not be quieter.
import { bellFitter, type BellFit } from './bellGain';
import { MODEL_RATE, REGIONS, responseDb, strongestBumpHz } from './regions';
import type { ToneKind } from './schema';
import { CELL_MS, PROGRAMME_BANDS, type Cell, type ToneLog } from './toneLog';
import { bell } from '../../dsp/filterShape';
import { gainToDb, powerToDb } from '../../dsp/level';
import { mean, median, percentile } from '../../dsp/statistics';
import { grouped, highestOf, spanOf, timed, type Span } from '../../model/span';
import { sumOver, TONE_GRID } from '../bandGrid';

export interface TonePassage {
  span: Span;
  /** Over the rest of the track. */
  riseDb: number;
  centreHz: number;
}

/** How far a passage of a good recording may stand over the rest of it. */
export const NORMAL_PASSAGE_RISE_DB = 5.5;

const BOOSTS = ['mud', 'presence', 'brittle'] as const;
/** Where a boost is looked for, against the fault's usual frequency. */
const TRIED_RATIOS = [1 / 1.2, 1, 1.2];
const TRIED = { octaves: 1.3, db: 9 };
/** The band's own level has to rise to within this of the boost; otherwise the rest has only dropped away. */
const LEVEL_SLACK_DB = 4;
/** Where other instruments play, the fit is poor, and a rise that could matter is lowered by its standard errors. */
const DOUBT = { fromRiseDb: 3, usualErrorDb: 1, errors: 3 };
/** Of the highest rise. */
const SUSPECT_SHARE = 0.75;
const FITTED_BANDS = TONE_GRID.within([56, 16000]);
/** A band is followed this far under the loudest, so that a codec switching it off is no event. */
const DEPTH = 10 ** (-70 / 20);
const WINDOW_CELLS = 7;
const LEAST_CELLS = 3 * WINDOW_CELLS;
const BRIDGED_MS = 2000;
/** Against the mean amplitude and against the noise: under either, a cell is a pause. */
const ACTIVE = { ofMean: 0.15, ofNoise: 2 };
/** A passage of S sounds is no fault while they stay this far under the track's level. */
const SOFT_ESS_DB = -4;
/** S sounds come and go with the words, and an open cymbal can pass for one, so they take this much more. */
const ESS_ALLOWANCE_DB = 2.5;

function windowsOf(values: number[], summary: (values: number[]) => number): number[] {
  return values.slice(WINDOW_CELLS - 1).map((_, at) => summary(values.slice(at, at + WINDOW_CELLS)));
}

function overMedian(values: number[]): number[] {
  const usual = median(values);
  return values.map((value) => value - usual);
}

/** The mean of each window without its two highest cells, so that a crash or a loud word is no passage. */
function sustained(values: number[]): number[] {
  const means: number[] = [];
  for (let end = WINDOW_CELLS; end <= values.length; end++) {
    let total = 0;
    let highest = -Infinity;
    let second = -Infinity;
    for (let at = end - WINDOW_CELLS; at < end; at++) {
      total += values[at];
      second = Math.max(second, Math.min(highest, values[at]));
      highest = Math.max(highest, values[at]);
    }
    means.push((total - highest - second) / (WINDOW_CELLS - 2));
  }
  return overMedian(means);
}

function fittedLevels({ amplitudes }: Cell): Float64Array {
  const levels = new Float64Array(FITTED_BANDS.length);
  let floor = 1e-20;
  for (const band of FITTED_BANDS) floor = Math.max(floor, DEPTH * amplitudes[band]);
  for (let at = 0; at < levels.length; at++) levels[at] = gainToDb(Math.max(floor, amplitudes[FITTED_BANDS[at]]));
  return levels;
}

const TRIED_BELLS = BOOSTS.flatMap((kind) =>
  TRIED_RATIOS.map((ratio) => {
    const band = { centreHz: ratio * REGIONS[kind].usualHz, widthOctaves: TRIED.octaves };
    const gainsDb = responseDb([bell(band, TRIED.db, MODEL_RATE)]);
    return Float64Array.from(FITTED_BANDS, (at) => gainsDb[at] / TRIED.db);
  }),
);

/** How far a fault stands over the track's habit. */
interface Rises {
  /** In each run of WINDOW_CELLS. */
  windows: number[];
  /** In each cell, where one is enough to tell. */
  cells?: number[];
}

function highestAtEach(series: number[][]): number[] {
  return series[0].map((_, at) => highestOf(series, (values) => values[at]));
}

/** Twice, so that the track's habits are learnt without the passages that stood out most at first. */
function fitBells(cells: Cell[]): BellFit[] {
  const fit = bellFitter(cells.map(fittedLevels), TRIED_BELLS);
  const first = highestAtEach(fit(() => true).map(({ gainsDb }) => windowsOf(gainsDb, mean)));
  const suspectDb = SUSPECT_SHARE * highestOf(first, (riseDb) => riseDb);
  return fit((cell) => first.slice(Math.max(0, cell + 1 - WINDOW_CELLS), cell + 1).every((db) => db < suspectDb));
}

function boostRises(kind: ToneKind, cells: Cell[], fits: BellFit[]): Rises {
  const { usualHz } = REGIONS[kind];
  const bands = TONE_GRID.within([usualHz / 1.5, usualHz * 1.5]);
  const levelOf = ({ amplitudes }: Cell): number => mean(bands.map((band) => gainToDb(amplitudes[band] + 1e-20)));
  const levels = overMedian(windowsOf(cells.map(levelOf), mean));
  const certain = fits.map(({ gainsDb, errorDb }) =>
    sustained(gainsDb).map((riseDb, at) =>
      riseDb < DOUBT.fromRiseDb
        ? riseDb
        : riseDb - DOUBT.errors * Math.max(0, errorDb(at, at + WINDOW_CELLS) - DOUBT.usualErrorDb),
    ),
  );
  return {
    windows: highestAtEach(certain).map((riseDb, at) => Math.min(riseDb, levels[at] + LEVEL_SLACK_DB)),
    cells: highestAtEach(fits.map(({ gainsDb }) => overMedian(gainsDb))),
  };
}

/** The second strongest S of each window, against the strong ones elsewhere and against the voice around it. */
function essRises(cells: Cell[]): Rises {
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
  return {
    windows: shares.map(
      (share, at) =>
        Math.min(share - usualShare, powerToDb(ess[at] / usualLevel), 2 * (share - SOFT_ESS_DB)) - ESS_ALLOWANCE_DB,
    ),
  };
}

function meanLevels(cells: { item: Cell }[]): number[] {
  return TONE_GRID.centresHz.map((_, band) => gainToDb(mean(cells.map(({ item }) => item.amplitudes[band])) + 1e-20));
}

/** The first and last cell of a window, moved out or in to where `rises` cross `edgeDb`. */
function edgesAround(window: number, rises: number[], edgeDb: number): [number, number] {
  const middle = window + (WINDOW_CELLS >> 1);
  let [from, to] = [window, window + WINDOW_CELLS - 1];
  while (from < middle && rises[from] <= edgeDb) from++;
  while (to > middle && rises[to] <= edgeDb) to--;
  while (rises[from - 1] > edgeDb) from--;
  while (rises[to + 1] > edgeDb) to++;
  return [from, to];
}

/** How each tonal fault comes and goes over a track. */
export class ToneTimeline {
  private readonly sounding: (Span & { item: Cell })[];
  private readonly rises: Partial<Record<ToneKind, Rises>> = {};

  constructor(log: ToneLog, noisePowers?: Float32Array) {
    const sizeOf = ({ amplitudes }: Cell): number => sumOver(amplitudes, PROGRAMME_BANDS);
    const noise = noisePowers ? sumOver(noisePowers.map(Math.sqrt), PROGRAMME_BANDS) : 0;
    const floor = Math.max(ACTIVE.ofMean * mean(log.cells.map(sizeOf)), ACTIVE.ofNoise * noise);
    this.sounding = timed(log.cells, CELL_MS, (cell) => sizeOf(cell) > floor);
    const cells = this.sounding.map(({ item }) => item);
    if (cells.length < LEAST_CELLS) return;
    const fits = fitBells(cells);
    for (const kind of BOOSTS) this.rises[kind] = boostRises(kind, cells, fits.splice(0, TRIED_RATIOS.length));
    this.rises.sibilance = essRises(cells);
  }

  /** The highest rise that is centred in `span`; `-Infinity` where there is too little sound to tell. */
  riseIn(kind: ToneKind, { startMs, endMs }: Span): number {
    const inside = this.rises[kind]?.windows.filter((_, at) => {
      const middle = this.sounding[at + (WINDOW_CELLS >> 1)];
      return middle.startMs >= startMs && middle.startMs < endMs;
    });
    return highestOf(inside ?? [], (riseDb) => riseDb);
  }

  /** In time order. */
  passagesOver(kind: ToneKind, leastDb: number): TonePassage[] {
    const { windows = [], cells } = this.rises[kind] ?? {};
    const heights = this.sounding.map(() => 0);
    windows.forEach((riseDb, at) => {
      if (riseDb <= leastDb) return;
      const [from, to] = cells ? edgesAround(at, cells, riseDb / 2) : [at, at + WINDOW_CELLS - 1];
      for (let cell = from; cell <= to; cell++) heights[cell] = Math.max(heights[cell], riseDb);
    });
    const marked = this.sounding.flatMap((cell, at) => (heights[at] > 0 ? { ...cell, riseDb: heights[at] } : []));
    const usualLevels = marked.length > 0 ? meanLevels(this.sounding) : [];
    return grouped(marked, BRIDGED_MS).map((group) => ({
      span: spanOf(group),
      riseDb: highestOf(group, ({ riseDb }) => riseDb),
      centreHz: strongestBumpHz(
        kind,
        meanLevels(group).map((level, band) => level - usualLevels[band]),
      ),
    }));
  }
}
