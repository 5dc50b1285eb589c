// Finds a bell-shaped colouration in a whole track. Its spectra are held against those of good recordings, and each
// band of each counts by how those recordings vary together: a generalised least-squares fit. The fit is linear in dB,
// so a boost adds its own gain to the answer, whatever the track.
import { MODEL_RATE, REGIONS, responseDb, toneFilter } from './regions';
import type { ToneKind } from './schema';
import type { Spectra, Timbre } from './spectra';
import { choleskyOf, inner, whitened } from './whitening';
import { HIGHEST_CORNER } from '../../dsp/filterShape';
import { clamp, gainToDb } from '../../dsp/level';
import { dot, mean } from '../../dsp/statistics';
import type { Content } from '../../model/analysis';
import { highestOf } from '../../model/span';
import { THIRDS_GRID, TONE_GRID } from '../bandGrid';

export const BELL_KINDS = ['mud', 'presence', 'sibilance'] as const;

/** What the levels of good recordings are like. After a change in this file, fit it again. */
export interface ColourModel {
  typicalDb: number[];
  /** Row n weighs levels 0 to n, in thousandths, into the part of level n that those before it do not foretell. */
  whitening: number[][];
}

export interface Colour {
  /** Of a bell in the fault's usual place, as it would be behind an equalizer with these gains in each band. */
  gainDb(kind: ToneKind, behind?: number[]): number;
  /** Where such a bell is strongest. */
  centreHz(kind: ToneKind): number;
  /** What no equalizer could explain, so no boost moves it: about 0.45 in a full mix, and over 1 for a lone singer. */
  oddness: number;
}

const SPECTRA: Record<Content, (keyof Spectra)[]> = {
  music: ['average', 'flutter', 'hits', 'quiet'],
  speech: ['average', 'flutter', 'quiet'],
};
const THIRDS = THIRDS_GRID.within([88, 14000]);
/** Every sample rate carries these, so each spectrum is taken against its level in them. */
const LEVEL_THIRDS = THIRDS_GRID.within([177, 2800]);
const DEPTH = 10 ** (-80 / 20);
/** A fall like this from one third to the next is where a codec or a telephone line ends, not a tone. */
const CLIFF = { fromHz: 3500, leastDb: 10, surelyDb: 20 };
const DRAWN_DB = 9;
/** So that a bell past the recording's bandwidth has no gain, rather than any. */
const LEAST_PRECISION = 1e-4;
/** A centre an octave from the usual one needs this much more gain to win, so that one strong note does not. */
const OFF_CENTRE_DB = 24;

function thirdsOf(sixthsDb: number[]): number[] {
  const levelOf = (third: number): number => (sixthsDb[2 * third] + sixthsDb[2 * third + 1]) / 2;
  const referenceDb = mean(LEVEL_THIRDS.map(levelOf));
  return THIRDS.map((third) => levelOf(third) - referenceDb);
}

function shapeOf(amplitudes: ArrayLike<number>): number[] {
  const bands = Array.from(amplitudes);
  const floor = DEPTH * highestOf(bands, (amplitude) => amplitude) + 1e-20;
  return thirdsOf(bands.map((amplitude) => gainToDb(Math.max(floor, amplitude))));
}

/** Low thirds first, so that a recording with no highs just ends sooner. */
function interleaved(content: Content, shapeIn: (spectrum: keyof Spectra) => number[]): number[] {
  const shapes = SPECTRA[content].map(shapeIn);
  const levels: number[] = [];
  for (const at of THIRDS.keys()) for (const shape of shapes) levels.push(shape[at]);
  return levels;
}

export function levelsOf({ spectra }: Timbre, content: Content): number[] {
  return interleaved(content, (spectrum) => shapeOf(spectra[spectrum]));
}

/** For each level: from 1 within the recording's bandwidth to 0 past it. */
export function trustOf({ spectra, sampleRate }: Timbre, content: Content): number[] {
  const shapes = SPECTRA[content].map((spectrum) => shapeOf(spectra[spectrum]));
  let trust = 1;
  const trusts = THIRDS.map((third, at) => {
    if (THIRDS_GRID.edgesHz[third + 1] > sampleRate / 2) return 0;
    if (THIRDS_GRID.edgesHz[third] < CLIFF.fromHz) return 1;
    const fallDb = highestOf(shapes, (shape) => shape[at - 1] - shape[at]);
    return (trust *= clamp((CLIFF.surelyDb - fallDb) / (CLIFF.surelyDb - CLIFF.leastDb), 0, 1));
  });
  return interleaved(content, () => trusts);
}

function addedBy(gainsDb: number[], content: Content): number[] {
  const shape = thirdsOf(gainsDb);
  return interleaved(content, () => shape);
}

/** What each dB of a bell adds to the levels. */
export function bellLevels(kind: ToneKind, centreHz: number, content: Content): number[] {
  return addedBy(responseDb([toneFilter(kind, centreHz, DRAWN_DB, MODEL_RATE)]), content).map((db) => db / DRAWN_DB);
}

/** The sum of squares that is left of `values` by the best mixture of `shapes`. */
function unexplained(values: Float64Array, shapes: Float64Array[]): number {
  const matches = Float64Array.from(shapes, (shape) => inner(shape, values));
  const explained = whitened(choleskyOf(shapes, LEAST_PRECISION), matches);
  return Math.max(0, inner(values, values) - inner(explained, explained));
}

export function colourOf(timbre: Timbre, content: Content, { typicalDb, whitening }: ColourModel): Colour {
  const trust = trustOf(timbre, content);
  const rows = whitening.map((row) => new Float64Array(row));
  const white = (levelsDb: number[]): Float64Array => {
    const levels = new Float64Array(levelsDb);
    return levels.map((_, at) => (trust[at] * inner(rows[at], levels)) / 1000);
  };
  const bellAt = (kind: ToneKind, centreHz: number): Float64Array => white(bellLevels(kind, centreHz, content));
  const gainOf = (bell: Float64Array, levels: Float64Array): number =>
    inner(bell, levels) / (inner(bell, bell) + LEAST_PRECISION);
  const track = white(levelsOf(timbre, content).map((db, at) => db - typicalDb[at]));
  const equalizers = THIRDS.map((third) =>
    white(
      addedBy(
        TONE_GRID.centresHz.map((_, band) => Number(band >> 1 === third)),
        content,
      ),
    ),
  );
  return {
    gainDb: (kind, behind) => {
      const bell = bellAt(kind, REGIONS[kind].usualHz);
      return gainOf(bell, track) + (behind ? gainOf(bell, white(addedBy(behind, content))) : 0);
    },
    centreHz: (kind) => {
      const { usualHz, search } = REGIONS[kind];
      const centresHz = TONE_GRID.within([
        search[0],
        clamp(HIGHEST_CORNER * timbre.sampleRate, usualHz, search[1]),
      ]).map((band) => Math.round(TONE_GRID.centresHz[band]));
      const scores = centresHz.map(
        (hz) => gainOf(bellAt(kind, hz), track) - OFF_CENTRE_DB * Math.log2(hz / usualHz) ** 2,
      );
      return centresHz[scores.indexOf(Math.max(...scores))];
    },
    oddness: Math.sqrt(unexplained(track, equalizers) / dot(trust, trust)),
  };
}
