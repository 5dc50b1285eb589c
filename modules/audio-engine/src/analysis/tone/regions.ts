// Where each tonal fault lies, and the filter that has its shape.
import type { ToneKind } from './schema';
import { bell, highShelf, powerResponse, type FilterShape } from '../../dsp/filterShape';
import { powerToDb } from '../../dsp/level';
import { dot, mean } from '../../dsp/statistics';
import { TONE_GRID, type Range } from '../bandGrid';

export const REGIONS: Record<ToneKind, { usualHz: number; widthOctaves: number; search: Range }> = {
  mud: { usualHz: 300, widthOctaves: 1.4, search: [190, 520] },
  presence: { usualHz: 3500, widthOctaves: 1.4, search: [2200, 5200] },
  brittle: { usualHz: 11000, widthOctaves: 1, search: [9000, 13000] },
  sibilance: { usualHz: 7000, widthOctaves: 1, search: [5000, 9500] },
};

export const TONE_KINDS = Object.keys(REGIONS) as ToneKind[];

export function isToneKind(kind: string): kind is ToneKind {
  return kind in REGIONS;
}

export function byKind<Value>(valueOf: (kind: ToneKind) => Value): Record<ToneKind, Value> {
  return Object.fromEntries(TONE_KINDS.map((kind) => [kind, valueOf(kind)])) as Record<ToneKind, Value>;
}

/** A little under the band, so that the shelf is near its full depth across it. */
export function shelfHzFor(centreHz: number): number {
  return 0.6 * centreHz;
}

/** A shelf for brittle highs, which reach to the top, and otherwise a bell. */
export function toneFilter(kind: ToneKind, centreHz: number, db: number, sampleRate: number): FilterShape {
  return kind === 'brittle'
    ? highShelf(shelfHzFor(centreHz), db, sampleRate)
    : bell({ centreHz, widthOctaves: REGIONS[kind].widthOctaves }, db, sampleRate);
}

/** Analysis draws every filter at this rate, so that the track's own does not enter. */
export const MODEL_RATE = 48000;

/** In each band of TONE_GRID, for a filter at MODEL_RATE. */
export function responseDb(shapes: FilterShape[]): number[] {
  return TONE_GRID.centresHz.map((hz) => powerToDb(powerResponse(shapes, hz, MODEL_RATE)));
}

const WIDTHS_OCTAVES = [0.7, 1, 1.4];
/** How far to each side of a centre the trend is taken, in bands. */
const REACH = 10;
/** A band this far under the centre is past the recording's bandwidth, and says nothing about the trend. */
const CLIFF_DB = 24;

/** How well a bell, on top of a straight trend, explains `levelsDb` around `centre`. */
function bellFit(levelsDb: number[], centre: number, widthOctaves: number): number {
  const reach = Math.min(REACH, centre, levelsDb.length - 1 - centre);
  const around = levelsDb
    .slice(centre - reach, centre + reach + 1)
    .map((db) => Math.max(db, levelsDb[centre] - CLIFF_DB));
  const heights = around.map((_, at) => 1 / (1 + ((2 * (at - reach)) / TONE_GRID.perOctave / widthOctaves) ** 2));
  const middle = mean(heights);
  const shape = heights.map((height) => height - middle);
  return dot(shape, around) / Math.sqrt(dot(shape, shape));
}

/**
 * The bump in a fault's region that stands out most from the trend of `levelsDb`. A centre far from the usual one has
 * to fit better to win, so that one strong note does not pull the cut away from a broad fault.
 */
export function strongestBumpHz(kind: ToneKind, levelsDb: number[]): number {
  const { usualHz, search } = REGIONS[kind];
  let best = { score: -Infinity, centreHz: usualHz };
  for (const centre of TONE_GRID.within(search)) {
    const centreHz = Math.round(TONE_GRID.centresHz[centre]);
    for (const widthOctaves of WIDTHS_OCTAVES) {
      const score = bellFit(levelsDb, centre, widthOctaves) - 12 * Math.log2(centreHz / usualHz) ** 2;
      if (score > best.score) best = { score, centreHz };
    }
  }
  return best.centreHz;
}
