// What a whole track sounds like, as the tonal faults are read from it.
import type { Texture } from './texture';
import { ESS_BANDS, heldPower, PROGRAMME_BANDS, type ToneLog } from './toneLog';
import { clamp, gainToDb, powerToDb } from '../../dsp/level';
import { mean, percentile } from '../../dsp/statistics';
import type { Content } from '../../model/analysis';
import { meanPowers, sumOver, TONE_GRID } from '../bandGrid';

/** Each is an amplitude per band of TONE_GRID. Only its shape has meaning. */
export interface Spectra {
  /** Root mean square, which the loudest moments lead. */
  loud: ArrayLike<number>;
  /** From 2 kHz up, the share of the sound that a band keeps nine tenths of the time. Fizz shows, and hi-hats do not. */
  constant: ArrayLike<number>;
  /** As `loud`, with 5 to 9 kHz at the level of the strongest S sounds. */
  ess: ArrayLike<number>;
}

export interface Timbre {
  spectra: Spectra;
  texture: Texture;
  /** The band powers behind a voice. They are no fault of tone, so `loud`, `constant` and `ess` are without them. */
  noise: Float32Array;
  sampleRate: number;
  /** How far the strongest S sounds stand over their band's median. Cymbals, distortion and hiss hardly do. */
  essContrastDb: number;
}

/** Shares of the mean frame power. */
const PRESENT = 1e-6;
const ACTIVE = 10 ** -2.5;
const STRONG = 10 ** -1.5;
const PAUSE_SHARE = 0.1;
const CONSTANT_BANDS = TONE_GRID.within([2000, 16000]);
const EVEN_BANDS = TONE_GRID.within([88, 7000]);
const MIDDLE_BANDS = TONE_GRID.within([177, 2800]);
/** Ranking more frames would only cost time. */
const MOST_RANKED = 512;
/** Spectral subtraction after Berouti: noise swings above its mean, so more than the mean is taken. */
const OVER_SUBTRACTION = 2;
const SPECTRAL_FLOOR = 0.03;

interface Frame {
  powers: Float32Array;
  total: number;
}

const frameOf = (powers: Float32Array): Frame => ({ powers, total: sumOver(powers, PROGRAMME_BANDS) });

/** With each band counted against its own average, so that a soft S is no pause, and a colouration moves no frame. */
function evenFrameOf(powers: Float32Array, amplitudeSums: Float64Array): Frame {
  let level = 0;
  for (const band of EVEN_BANDS) level += Math.sqrt(Math.max(0, powers[band])) / (amplitudeSums[band] + 1e-20);
  return { powers, total: level * level };
}

function louderThan(share: number, frames: Frame[]): Frame[] {
  const least = share * mean(frames.map(({ total }) => total));
  return frames.filter(({ total }) => total > least);
}

function pausesIn(frames: Frame[]): Frame[] {
  const present = louderThan(PRESENT, frames);
  const totals = present.map(({ total }) => total);
  const limit = percentile(totals, PAUSE_SHARE);
  return present.filter(({ total }) => total <= limit);
}

const lessNoise = (power: number, noise: number): number =>
  Math.max(power - OVER_SUBTRACTION * noise, SPECTRAL_FLOOR * power);

/** Each band's share of its frame, at one rank among the frames. */
function rankedShares(frames: Frame[], rank: number, bands = PROGRAMME_BANDS): Float64Array {
  const [ranked, shares] = [new Float64Array(TONE_GRID.count), new Float64Array(frames.length)];
  for (const band of bands) {
    for (let at = 0; at < shares.length; at++) shares[at] = Math.max(0, frames[at].powers[band]) / frames[at].total;
    ranked[band] = Math.sqrt(percentile(shares, rank));
  }
  return ranked;
}

const thinned = (frames: Frame[]): Frame[] =>
  frames.filter((_, at) => at % Math.ceil(frames.length / MOST_RANKED) === 0);

/**
 * Of a voice, the pauses: breath and room, through the same microphone but without the formants. Of music, what each band
 * keeps between its notes.
 */
function quietOf(frames: Frame[], content: Content, { amplitudeSums }: ToneLog): Float64Array {
  const even = ({ powers }: Frame): Frame => evenFrameOf(powers, amplitudeSums);
  return content === 'speech'
    ? rankedShares(pausesIn(frames.map(even)), 0.5)
    : rankedShares(louderThan(STRONG, thinned(frames).map(even)), 0.1);
}

/** The power at 5 to 9 kHz that holds as an S does, in each frame that has sound. */
function heldEssPowers({ voicePowers, essPowers }: ToneLog): number[] {
  const audible = ACTIVE * mean(voicePowers);
  const held: number[] = [];
  for (let frame = 0; frame < essPowers.length; frame += Math.ceil(essPowers.length / (8 * MOST_RANKED))) {
    if (voicePowers[frame] + essPowers[frame] > audible) held.push(heldPower(essPowers, frame));
  }
  return held;
}

/** `null` for a track with no sound in the bands. */
export function timbreOf(log: ToneLog, { levelsDb, othersDb, traits }: Texture, content: Content): Timbre | null {
  const frames = log.sample.frames().map(frameOf);
  const noise = meanPowers(content === 'speech' ? pausesIn(frames) : []);
  const powers = log.powerSums.map((total, band) => lessNoise(total / log.voicePowers.length, noise[band]));
  const total = sumOver(powers, PROGRAMME_BANDS);
  if (!(total > 0)) return null;

  const noiseTotal = sumOver(noise, PROGRAMME_BANDS);
  const strong = thinned(frames)
    .filter((frame) => lessNoise(frame.total, noiseTotal) > STRONG * total)
    .map((frame) =>
      noiseTotal > 0 ? frameOf(frame.powers.map((power, band) => lessNoise(power, noise[band]))) : frame,
    );
  const held = heldEssPowers(log);
  const floor = 1e-9 * total;
  const [strongestEss, usualEss] = [0.96, 0.5].map((share) => Math.max(floor, percentile(held, share)));
  const essGain = strongestEss / (sumOver(powers, ESS_BANDS) + floor);
  const quiet = quietOf(frames, content, log);
  const quietDb = levelsDb
    .map((_, band) => clamp(band, PROGRAMME_BANDS[0], PROGRAMME_BANDS.at(-1)!))
    .map((band) => gainToDb(quiet[band] + 1e-12) - levelsDb[band]);
  const quietMeanDb = sumOver(quietDb, MIDDLE_BANDS) / MIDDLE_BANDS.length;
  const noiseDb = Array.from(noise, (power, band) => powerToDb(power / (powers[band] + 1e-30) + 1e-6));
  return {
    texture: {
      levelsDb,
      othersDb: [...othersDb, quietDb.map((db) => db - quietMeanDb)],
      traits: content === 'speech' ? [...traits, noiseDb] : traits,
    },
    spectra: {
      loud: powers.map(Math.sqrt),
      constant: rankedShares(strong, 0.1, CONSTANT_BANDS),
      ess: powers.map((power, band) => Math.sqrt(ESS_BANDS.includes(band) ? essGain * power : power)),
    },
    noise,
    sampleRate: log.sampleRate,
    essContrastDb: powerToDb(strongestEss / usualEss),
  };
}
