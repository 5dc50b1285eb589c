// The average spectrum of a good recording depends on its notes and its voice as much as on a fault. So it is averaged
// in several ways: a colouration shows in all of them, and a loud note only in one.
import { ESS_BANDS, heldPower, PROGRAMME_BANDS, type ToneLog } from './toneLog';
import { HIGHEST_CORNER } from '../../dsp/filterShape';
import { powerToDb } from '../../dsp/level';
import { mean, median, percentile } from '../../dsp/statistics';
import type { Content } from '../../model/analysis';
import { sumOver, TONE_GRID } from '../bandGrid';
import { gapOf, WINDOW_MS } from '../content';
import { HARMONIC_BANDS } from '../contentLog';

/** Each is an amplitude per band of TONE_GRID. Only its shape has meaning. */
export interface Spectra {
  /** Root mean square, which the loudest moments lead. */
  loud: ArrayLike<number>;
  average: ArrayLike<number>;
  /** Only the sound that newly arrives, so held notes drop out. */
  attack: ArrayLike<number>;
  /** The share of the sound that each band keeps nine tenths of the time. Fizz shows in it, and hi-hats do not. */
  constant: ArrayLike<number>;
  /** The quietest frames: breath and room, through the same microphone as a voice, but without its formants. */
  quiet: ArrayLike<number>;
  /** As `loud`, with 5 to 9 kHz at the level of the strongest S sounds. */
  ess: ArrayLike<number>;
}

export interface Timbre {
  spectra: Spectra;
  /** The sample rate leaves the bands above this empty. */
  topHz: number;
  /** How far the strongest S sounds stand over their band's median. Cymbals, distortion and hiss hardly do. */
  essContrastDb: number;
  /** The inverse of spectral flatness at 160 Hz to 2 kHz: 2 to 6 dB in a mix, and more for one note at a time. */
  sparsenessDb: number;
  /** The usual depth of the gaps in the sound: under 12 dB in a mix, and over 20 for an unaccompanied singer. */
  gapDb: number;
}

/** Shares of the mean frame power. */
const PRESENT = 1e-6;
const ACTIVE = 10 ** -2.5;
const STRONG = 10 ** -1.5;
const PAUSE_SHARE = 0.1;
/** Ranking more frames would only cost time. */
const MOST_RANKED = 1000;
/** Spectral subtraction after Berouti: noise swings above its mean, so more than the mean is taken. */
const OVER_SUBTRACTION = 2;
const SPECTRAL_FLOOR = 0.03;

const totalOf = (powers: ArrayLike<number>): number => sumOver(powers, PROGRAMME_BANDS);

function meansOf(frames: Float32Array[]): { powers: Float64Array; amplitudes: Float64Array } {
  const [powers, amplitudes] = [new Float64Array(TONE_GRID.count), new Float64Array(TONE_GRID.count)];
  const share = 1 / frames.length;
  for (const frame of frames) {
    for (let band = 0; band < frame.length; band++) {
      const power = Math.max(0, frame[band]);
      powers[band] += share * power;
      amplitudes[band] += share * Math.sqrt(power);
    }
  }
  return { powers, amplitudes };
}

function louderThan(share: number, frames: Float32Array[]): Float32Array[] {
  const least = share * mean(frames.map(totalOf));
  return frames.filter((powers) => totalOf(powers) > least);
}

function pausesOf(log: ToneLog): Float32Array[] {
  const frames = louderThan(PRESENT, log.sample.frames());
  const limit = percentile(frames.map(totalOf), PAUSE_SHARE);
  return frames.filter((powers) => totalOf(powers) <= limit);
}

/** The band powers behind a voice. */
export function noiseFloorOf(log: ToneLog): Float64Array {
  return meansOf(pausesOf(log)).powers;
}

function withoutNoise(frames: Float32Array[], noise: Float64Array): Float32Array[] {
  const store = new Float32Array(frames.length * noise.length);
  return frames.map((frame, at) => {
    const left = store.subarray(at * noise.length, (at + 1) * noise.length);
    for (let band = 0; band < noise.length; band++) {
      left[band] = Math.max(frame[band] - OVER_SUBTRACTION * noise[band], SPECTRAL_FLOOR * frame[band]);
    }
    return left;
  });
}

/** Each band's share of its frame, at one rank among the frames. */
function rankedShares(frames: Float32Array[], rank: number): number[] {
  const totals = frames.map(totalOf);
  const shares = new Float64Array(frames.length);
  return TONE_GRID.centresHz.map((_, band) => {
    for (let at = 0; at < shares.length; at++) shares[at] = Math.max(0, frames[at][band]) / totals[at];
    return Math.sqrt(percentile(shares, rank));
  });
}

/** Against the track's own average, so that a colouration does not enter. */
function sparsenessOf(powers: Float32Array, average: Float64Array, floor: number): number {
  let total = 0;
  let product = 1;
  for (const band of HARMONIC_BANDS) {
    const whitened = (floor + Math.max(0, powers[band])) / (floor + average[band] ** 2);
    total += whitened;
    product *= whitened;
  }
  return powerToDb(total / HARMONIC_BANDS.length) - powerToDb(product) / HARMONIC_BANDS.length;
}

function usualGapDb({ voicePowers, hopMs }: ToneLog): number {
  const length = Math.round(WINDOW_MS / hopMs);
  const starts = Array.from({ length: Math.ceil(voicePowers.length / length) }, (_, at) => at * length);
  return median(starts.map((from) => gapOf(voicePowers.slice(from, from + length))));
}

/** The power at 5 to 9 kHz that holds as an S does, in each frame that has sound. */
function heldEssPowers({ voicePowers, essPowers }: ToneLog): number[] {
  const audible = ACTIVE * mean(voicePowers);
  return essPowers
    .map((_, frame) => heldPower(essPowers, frame))
    .filter((_, frame) => voicePowers[frame] + essPowers[frame] > audible);
}

/** Without the noise behind a voice, which is no fault of tone. `null` for a track with no sound in the bands. */
export function timbreOf(log: ToneLog, content: Content): Timbre | null {
  const pauses = content === 'speech' ? pausesOf(log) : [];
  const frames = pauses.length > 0 ? withoutNoise(log.sample.frames(), meansOf(pauses).powers) : log.sample.frames();
  const { powers, amplitudes } = meansOf(frames);
  const floor = 1e-9 * totalOf(powers);
  if (!(floor > 0)) return null;

  const strong = louderThan(STRONG, frames).filter((_, at, { length }) => at % Math.ceil(length / MOST_RANKED) === 0);
  const held = heldEssPowers(log);
  const [strongestEss, usualEss] = [0.96, 0.5].map((share) => Math.max(floor, percentile(held, share)));
  const essGain = strongestEss / (sumOver(powers, ESS_BANDS) + floor);
  return {
    spectra: {
      loud: powers.map(Math.sqrt),
      average: amplitudes,
      attack: log.attackSums,
      constant: rankedShares(strong, 0.1),
      quiet: rankedShares(pauses, 0.5),
      ess: powers.map((power, band) => Math.sqrt(ESS_BANDS.includes(band) ? essGain * power : power)),
    },
    topHz: HIGHEST_CORNER * log.sampleRate,
    essContrastDb: powerToDb(strongestEss / usualEss),
    gapDb: usualGapDb(log),
    sparsenessDb: mean(strong.map((frame) => sparsenessOf(frame, amplitudes, floor))),
  };
}
