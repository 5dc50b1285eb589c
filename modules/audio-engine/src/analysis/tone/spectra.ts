// The average spectrum of a good recording depends on its notes and its voice more than on a fault. So the
// spectrum is looked at in several ways: a colouration shows in all of them, and a loud note only in one.
import { powerToDb } from '../../dsp/level';
import { mean, percentile } from '../../dsp/statistics';
import { sumOver, TONE_GRID } from '../bandGrid';
import { heldPower, PROGRAMME_BANDS, type ToneLog } from './toneLog';

/** Each is an amplitude per band of TONE_GRID. Only its shape has meaning. */
export interface Spectra {
  /** Root mean square, which the loudest moments lead. */
  loud: ArrayLike<number>;
  average: ArrayLike<number>;
  /** Only the sound that newly arrives, so held notes drop out. */
  attack: ArrayLike<number>;
  /** The geometric mean, which shows what is always there and overlooks single hits. */
  constant: ArrayLike<number>;
  /** The brightest frames: in speech, consonants that have no pitch. */
  bright: ArrayLike<number>;
  /** The quietest frames: breath and room, through the same microphone and equalizer as the voice. */
  quiet: ArrayLike<number>;
}

export interface EssLevels {
  /** The strongest 5% of held levels at 5 to 9 kHz, against the track's mean level. */
  overTrackDb: number;
  /** The same, against that band's own median. */
  overBandDb: number;
}

const BRIGHT_BANDS = TONE_GRID.within([2800, 14000]);
/** Shares of the mean frame power. */
const PRESENT = 1e-6;
const ACTIVE = 10 ** -2.5;
const STRONG = 10 ** -1.5;
const EXTREME_SHARE = 0.12;

interface Frame {
  powers: Float32Array;
  total: number;
}

function geometricMean(frames: Frame[]): Float64Array {
  const logs = new Float64Array(TONE_GRID.count);
  for (const { powers, total } of frames) {
    for (let band = 0; band < logs.length; band++) logs[band] += Math.log(Math.max(powers[band], total * 1e-12));
  }
  return logs.map((log) => Math.exp(log / (2 * frames.length)));
}

function lowestBy(frames: Frame[], rank: (frame: Frame) => number): Frame[] {
  const ranks = frames.map(rank);
  const limit = percentile(ranks, EXTREME_SHARE);
  return frames.filter((_, at) => ranks[at] <= limit);
}

/** `null` for a track with no sound in the bands. */
export function spectraOf(log: ToneLog): Spectra | null {
  const frames = log.sample.frames().map((powers) => ({ powers, total: sumOver(powers, PROGRAMME_BANDS) }));
  const meanPower = mean(frames.map(({ total }) => total));
  if (!(meanPower > 0)) return null;
  const above = (share: number): Frame[] => frames.filter(({ total }) => total > share * meanPower);
  return {
    loud: log.powerSums.map(Math.sqrt),
    average: log.amplitudeSums,
    attack: log.attackSums,
    constant: geometricMean(above(STRONG)),
    bright: geometricMean(lowestBy(above(ACTIVE), ({ powers, total }) => -sumOver(powers, BRIGHT_BANDS) / total)),
    quiet: geometricMean(lowestBy(above(PRESENT), ({ total }) => total)),
  };
}

export function essLevelsOf({ voicePowers, essPowers }: ToneLog): EssLevels {
  const audible = ACTIVE * mean(voicePowers);
  const active = voicePowers.flatMap((power, frame) => (power + essPowers[frame] > audible ? [frame] : []));
  const level = mean(active.map((frame) => voicePowers[frame]));
  const held = active.map((frame) => heldPower(essPowers, frame));
  const floor = level * 1e-9;
  const strongest = Math.max(floor, percentile(held, 0.96));
  return {
    overTrackDb: powerToDb(strongest / level) || 0,
    overBandDb: powerToDb(strongest / Math.max(floor, percentile(held, 0.5))) || 0,
  };
}
