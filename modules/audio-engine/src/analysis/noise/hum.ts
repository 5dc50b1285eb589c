// Mains hum is a series of steady lines at the multiples of one frequency near 50 or 60 Hz.
import type { LineLog, LineSpectrum } from './lineSpectrum';
import type { Hum } from './schema';
import { dbToPower, powerToDb } from '../../dsp/level';
import { median, percentile, sum } from '../../dsp/statistics';
import type { Content } from '../../model/analysis';

const MAINS_HZ = [50, 60];
/**
 * Music gets the stricter test. `offHz`: the nearest notes are a G at 49.0 Hz and a B flat at 58.3. `absent`: the share
 * of frames that may lack a line, since a bass note can be held for much of a song. `around`: the share of the nearby
 * bins that a line must stand over, since a loop makes a whole comb of them.
 */
const STRICTNESS: Record<Content, { offHz: number; absent: number; around: number }> = {
  speech: { offHz: 0.85, absent: 0.5, around: 0.6 },
  music: { offHz: 0.45, absent: 0.1, around: 0.9 },
};
/** Only one speaker's microphone may hum, so speech is also searched in parts. */
const PARTS = 3;
const LEAST_PART_FRAMES = 5;
const LOWEST_HZ = 45;
/** A line is the highest point within `own` of it, and is weighed against what lies within `around`. */
const REACH_HZ = { own: 3, around: 22 };
const LINE_DB = 7;
/** The sum of what a series' lines have over LINE_DB: one clear line, or a few faint ones. */
const SERIES_DB = 6;
/** Hum has no wider gap between harmonics. A line beyond one fits by chance. */
const WIDEST_GAP = 4;
/** Notes and vowels come and go by more than this. */
const STEADY = dbToPower(5);
const TOLERANCE_HZ = 0.35;
/** A line this far under the noise beside it cannot be told from none. */
const HIDDEN = dbToPower(-10);

interface Peak {
  hz: number;
  /** Over LINE_DB. */
  standsDb: number;
}

function around({ binHz, powers }: LineSpectrum, bin: number, reachHz: number): Float32Array {
  const reach = Math.round(reachHz / binHz);
  return powers.subarray(bin - reach, bin + reach + 1);
}

function shareOver(powers: Float32Array, level: number): number {
  let count = 0;
  for (let at = 0; at < powers.length; at++) if (powers[at] > level) count++;
  return count / powers.length;
}

function peaksOf(spectrum: LineSpectrum, content: Content): Peak[] {
  const { binHz, powers, swings } = spectrum;
  const peaks: Peak[] = [];
  for (let bin = Math.floor(LOWEST_HZ / binHz); bin < powers.length - REACH_HZ.around / binHz; bin++) {
    if (swings[bin] > STEADY || powers[bin] <= powers[bin - 1] || powers[bin] <= powers[bin + 1]) continue;
    if (shareOver(around(spectrum, bin, REACH_HZ.own), powers[bin]) > 0) continue;
    const nearby = around(spectrum, bin, REACH_HZ.around);
    // Counting rules out most peaks, and is much cheaper than sorting.
    if (shareOver(nearby, powers[bin] / dbToPower(LINE_DB)) > 0.5) continue;
    const floor = percentile(nearby, STRICTNESS[content].around);
    const standsDb = powerToDb(powers[bin] / floor) - LINE_DB;
    if (standsDb <= 0 || floor === 0) continue;
    const [below, top, above] = [-1, 0, 1].map((step) => Math.log(powers[bin + step]));
    peaks.push({ hz: binHz * (bin + (above - below) / (2 * (2 * top - below - above))), standsDb });
  }
  return peaks;
}

type Series = (Peak & { harmonic: number })[];

function seriesOn(hz: number, peaks: Peak[]): Series {
  const lines = peaks
    .map((peak) => ({ ...peak, harmonic: Math.round(peak.hz / hz) }))
    .filter((peak) => Math.abs(peak.hz - peak.harmonic * hz) < TOLERANCE_HZ);
  const stray = lines.findIndex(({ harmonic }, at) => at > 0 && harmonic - lines[at - 1].harmonic > WIDEST_GAP);
  return stray < 0 ? lines : lines.slice(0, stray);
}

/** The mains frequencies of which a peak could be a harmonic. */
function fundamentalsOf({ hz }: Peak, offHz: number): number[] {
  return MAINS_HZ.flatMap((mainsHz) => {
    const fundamental = hz / Math.round(hz / mainsHz);
    return Math.abs(fundamental - mainsHz) <= offHz ? [fundamental] : [];
  });
}

/** What stands over the noise at each of `harmonics`, however little. */
export function humAt(spectrum: LineSpectrum, hz: number, harmonics: readonly { harmonic: number }[]): Hum {
  const lines = harmonics.map(({ harmonic }) => {
    const bin = Math.round((harmonic * hz) / spectrum.binHz);
    const floor = median(around(spectrum, bin, REACH_HZ.around));
    const power = Math.max(...around(spectrum, bin, TOLERANCE_HZ)) - floor;
    return { harmonic, levelDb: powerToDb(Math.max(power, HIDDEN * floor, Number.EPSILON)) };
  });
  return { hz, lines };
}

/** The whole track, and then any parts of it. */
export function spectraOf(log: LineLog, content: Content): LineSpectrum[] {
  const frames = log.finish();
  const count = content === 'speech' && frames >= PARTS * LEAST_PART_FRAMES ? PARTS : 0;
  const edge = (at: number): number => Math.round((at * frames) / PARTS);
  const parts = Array.from({ length: count }, (_, at) => [edge(at), edge(at + 1)]);
  return [[0, frames], ...parts].map(([first, end]) => log.steadyPart(first, end, STRICTNESS[content].absent));
}

/** The higher a series starts, the more lines it takes to tell it from a whistle or a chord. */
function startsLow(series: Series): boolean {
  return series[0].harmonic <= series.length + 2;
}

export function findHum(spectrum: LineSpectrum, content: Content): Hum | null {
  const peaks = peaksOf(spectrum, content);
  const strength = (series: Series): number => sum(series.map(({ standsDb }) => standsDb));
  const best = peaks
    .flatMap((peak) => fundamentalsOf(peak, STRICTNESS[content].offHz))
    .map((hz) => seriesOn(hz, peaks))
    .filter((series) => startsLow(series) && strength(series) >= SERIES_DB)
    .sort((a, b) => strength(b) - strength(a))
    .at(0);
  if (!best) return null;
  // Least squares, in which a high or clear line says most about the frequency.
  const hz =
    sum(best.map((line) => line.standsDb * line.harmonic * line.hz)) /
    sum(best.map((line) => line.standsDb * line.harmonic ** 2));
  return humAt(spectrum, Math.round(1000 * hz) / 1000, best);
}
