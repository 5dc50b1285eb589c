// The loudest sounds of a track have a tone of their own, such as a kick drum's or an open vowel's, so a limiter that
// turns them down shifts the tone of the whole. This predicts the shift, and fits a gentle equalizer against it.
import { entryGains } from './loudness/prediction';
import { SPECTRA_GRID, type Moment } from './spectra';
import type { LevelEnvelope } from './loudness/envelope';
import { bellShape } from '../analysis/tone/bellGain';
import { bell, HIGHEST_CORNER, type FilterShape } from '../dsp/filterShape';
import { clamp, powerToDb } from '../dsp/level';
import { mean, sum } from '../dsp/statistics';
import type { Band } from '../model/analysis';

/** Where no band moves by more than this against the loudness, the tone is left as it is. */
const NOTICEABLE_DB = 0.8;
/** So is it where the bands that carry the sound all move together: the spread of their shifts is under this. */
const UNEVEN_DB = 0.35;
/** A shorter clip has too few peaks for their tone to be more than chance. */
const SHORTEST_SECONDS = 3;
const MAX_OFFSET_DB = 2;
/** The most that the offset can lift one band over another, and so add to the limiter's work. */
export const OFFSET_SPAN_DB = 2 * MAX_OFFSET_DB;
const MAX_BELLS = 4;
const SMALLEST_BELL_DB = 0.3;
const WIDTHS_OCTAVES = [0.7, 1.4, 2.8];
/** A band with less of the power than this is past the recording's bandwidth. */
const EMPTY_SHARE = 1e-6;

interface Shift {
  hz: number;
  /** Of the track's power. */
  share: number;
  /** What limiting does to the band, against what it does to the loudness. */
  db: number;
}

/** The power at one moment before and after the limiter, seen through the spectrum's window. */
function powersAt({ startFrame, frames }: Moment, envelope: LevelEnvelope, gains: Float32Array): [number, number] {
  const first = startFrame / envelope.entryFrames;
  const entries = frames / envelope.entryFrames;
  let [before, after] = [0, 0];
  for (let at = 0; at < entries && first + at < gains.length; at++) {
    const window = Math.sin((Math.PI * (at + 0.5)) / entries) ** 2;
    const power = envelope.powers[first + at] * window * window;
    before += power;
    after += power * gains[first + at] * gains[first + at];
  }
  return [before, after];
}

function shiftsOf(envelope: LevelEnvelope, gains: Float32Array): Shift[] {
  const before = new Float64Array(SPECTRA_GRID.count);
  const after = new Float64Array(SPECTRA_GRID.count);
  let [wholeBefore, wholeAfter] = [0, 0];
  for (const moment of envelope.moments) {
    const [plain, limited] = powersAt(moment, envelope, gains);
    const kept = plain > 0 ? limited / plain : 1;
    wholeBefore += plain;
    wholeAfter += limited;
    for (let band = 0; band < before.length; band++) {
      before[band] += moment.powers[band];
      after[band] += moment.powers[band] * kept;
    }
  }
  const [total, wholeDb] = [sum(before), powerToDb(wholeAfter / wholeBefore)];
  return SPECTRA_GRID.centresHz
    .map((hz, band) => ({ hz, share: before[band] / total, db: powerToDb(after[band] / before[band]) - wholeDb }))
    .filter(({ hz, share }) => share > EMPTY_SHARE && hz < HIGHEST_CORNER * envelope.sampleRate);
}

function isNoticeable(shifts: Shift[]): boolean {
  const usualDb = sum(shifts.map(({ share, db }) => share * db));
  const spreadDb = Math.sqrt(sum(shifts.map(({ share, db }) => share * (db - usualDb) ** 2)));
  return spreadDb > UNEVEN_DB && shifts.some(({ db }) => Math.abs(db) > NOTICEABLE_DB);
}

function centred(values: number[]): number[] {
  const middle = mean(values);
  return values.map((value) => value - middle);
}

/** Takes the bell that explains most of the curve, then the next for what is left. The overall level is free. */
function bellsFor(centresHz: number[], curveDb: number[]): (Band & { db: number })[] {
  const choices = centresHz.flatMap((centreHz) =>
    WIDTHS_OCTAVES.map((widthOctaves) => {
      const shape = centred(centresHz.map((hz) => bellShape(Math.log2(hz / centreHz), widthOctaves)));
      return { centreHz, widthOctaves, shape, size: sum(shape.map((height) => height ** 2)) };
    }),
  );
  const bells: (Band & { db: number })[] = [];
  let leftDb = centred(curveDb);
  while (bells.length < MAX_BELLS) {
    const fits = choices.map((choice) => {
      const match = sum(choice.shape.map((height, at) => height * leftDb[at]));
      return { ...choice, db: match / choice.size, explained: match ** 2 / choice.size };
    });
    const best = fits.reduce((a, b) => (b.explained > a.explained ? b : a));
    if (Math.abs(best.db) < SMALLEST_BELL_DB) break;
    bells.push(best);
    leftDb = leftDb.map((db, at) => db - best.db * best.shape[at]);
  }
  return bells;
}

/** The filters to put ahead of the gain so that limiting keeps the tone. Mostly there are none. */
export function toneOffset(envelope: LevelEnvelope, gainDb: number, ceilingDb: number): FilterShape[] {
  if (envelope.moments.length === 0 || envelope.frames < SHORTEST_SECONDS * envelope.sampleRate) return [];
  const shifts = shiftsOf(envelope, entryGains(envelope, gainDb, ceilingDb));
  if (!isNoticeable(shifts)) return [];
  const centresHz = shifts.map(({ hz }) => hz);
  const bells = bellsFor(
    centresHz,
    shifts.map(({ db }) => clamp(-db, -MAX_OFFSET_DB, MAX_OFFSET_DB)),
  );
  // Bells that overlap add up, so the bound is put on their sum.
  const heightsDb = centresHz.map((hz) =>
    sum(bells.map(({ centreHz, widthOctaves, db }) => db * bellShape(Math.log2(hz / centreHz), widthOctaves))),
  );
  const scale = Math.min(1, OFFSET_SPAN_DB / (Math.max(...heightsDb) - Math.min(...heightsDb)));
  return bells.map((band) => bell(band, scale * band.db, envelope.sampleRate));
}
