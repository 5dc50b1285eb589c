// The costly half of noise reduction. RNNoise's own output changes even a clean voice, so it is used only to learn
// where the speech is. That is small enough to keep, and is later applied to the source itself.
import { hasten } from './hasten';
import { RNNOISE_RATE, type Rnnoise } from './rnnoise';
import { BANDS, CENTRES_HZ, FULL_GAIN, SpectralFilter } from './spectralFilter';
import { TONE_GRID } from '../../analysis/bandGrid';
import { clamp, dbToGain, dbToPower, powerToDb } from '../../dsp/level';
import { resampledLength } from '../../dsp/resampledLength';
import { Resampler } from '../../dsp/resampler';
import { designFilter } from '../../dsp/resamplerFilter';
import { dot, percentile, sum } from '../../dsp/statistics';
import type { Block } from '../../ports';

/** The network hears every track at one loudness. */
const NETWORK_LUFS = -26;
/** It tells speech from noise as well at this speed, in half the time. */
const NETWORK_SPEED = 2;
const FULL_SCALE = 32_768;
/** A band's quietest frames show its noise. */
const QUIET_SHARE = 0.15;
/** A frame is judged with these neighbours, or the noise's own dips would be chosen. */
const QUIET_REACH_HOPS = 3;
/** In unbroken speech they show the voice too, so they may stand only this far over the noise that analysis heard. */
const OVER_ANALYSIS = dbToPower(6);
/** A frame this far under that noise is silence, and shows nothing. */
const SILENT = dbToPower(-35);
const NO_POWER = 1e-20;
/** The network is believed less the further a sound stands over the noise, so a laugh or a sung line is safe. */
const BELIEVED_OVER_NOISE = dbToPower(22);
/** Between these levels of speech against the noise, a frame goes from a pause to a word. */
const SPEAKING_DB = { from: -6, to: 3 };
const SPEECH_BANDS = CENTRES_HZ.indexOf(8000);
const PAUSE_DB = -14;
/** The share of the network's cut, in dB, that is made. Its whole cut would thin a word. */
const NETWORK_SAY = { word: 0.5, pause: 1 };
/** A word is held, and then faded, for this many hops on either side. */
const WORD_HOPS = { hold: 4, fade: 2 };

export interface MaskSetup {
  sampleRate: number;
  lufs: number;
  /** The noise that analysis heard, on the TONE_GRID. */
  levelsDb: number[];
}

export interface Mask {
  /** The noise's power in each bin. */
  noise: Float32Array;
  /** For each frame, the gain of each band. */
  gains: Uint8Array;
}

/** Each value's mean with those up to `reach` away. */
function smoothed(values: Float32Array, reach: number): Float32Array {
  const means = new Float32Array(values.length);
  for (let at = 0; at < values.length; at++) {
    const first = Math.max(0, at - reach);
    const end = Math.min(values.length, at + reach + 1);
    let total = 0;
    for (let near = first; near < end; near++) total += values[near];
    means[at] = total / (end - first);
  }
  return means;
}

/** For each band, its power in the frames from each of `starts` on. */
function bandPowers(filter: SpectralFilter, samples: Block, starts: number[]): Float32Array[] {
  const bands = CENTRES_HZ.map(() => new Float32Array(starts.length));
  starts.forEach((start, frame) => {
    filter.analyze(samples, start);
    for (let band = 0; band < BANDS; band++) bands[band][frame] = filter.bandPower(band) + NO_POWER;
  });
  return bands;
}

function powerBetween(levelsDb: number[], lowHz: number, highHz: number): number {
  const { edgesHz } = TONE_GRID;
  return sum(
    levelsDb.map((db, band) => {
      const sharedHz = Math.min(highHz, edgesHz[band + 1]) - Math.max(lowHz, edgesHz[band]);
      return (dbToPower(db) * Math.max(0, sharedHz)) / (edgesHz[band + 1] - edgesHz[band]);
    }),
  );
}

export class MaskMaker {
  private readonly filter: SpectralFilter;
  private readonly networkFilter = new SpectralFilter(RNNOISE_RATE, 1, NETWORK_SPEED);
  /** By band. */
  private readonly expectedNoise: number[];
  private readonly resampler: Resampler | null;
  private readonly mono: Float32Array;
  private readonly hastened: Float32Array;
  private readonly heard: Float32Array;

  /** All segments are as long, and have as many channels, as `like`. */
  constructor(
    private readonly network: Rnnoise,
    private readonly setup: MaskSetup,
    like: Block,
  ) {
    this.filter = new SpectralFilter(setup.sampleRate, like.length);
    const edgesHz = this.filter.edges.map((bin) => bin * this.filter.binHz);
    this.expectedNoise = CENTRES_HZ.map((_, band) => powerBetween(setup.levelsDb, edgesHz[band], edgesHz[band + 1]));
    this.resampler =
      setup.sampleRate === RNNOISE_RATE ? null : new Resampler(designFilter(setup.sampleRate, RNNOISE_RATE), 1);
    this.mono = new Float32Array(like[0].length);
    this.hastened = new Float32Array(Math.floor(like[0].length / NETWORK_SPEED));
    this.heard = new Float32Array(resampledLength(this.hastened.length, setup.sampleRate, RNNOISE_RATE));
  }

  maskOf(samples: Block): Mask {
    const { filter } = this;
    const starts = Array.from({ length: filter.framesIn(samples) }, (_, frame) => frame * filter.hop);
    const powers = bandPowers(filter, samples, starts);
    const noise = this.noiseIn(samples, powers);
    const bandNoise = powers.map((_, band) => sum(noise.subarray(filter.edges[band], filter.edges[band + 1])));
    const shares = this.speechShares(samples, starts);
    const voiced = bandNoise.slice(0, SPEECH_BANDS).filter((power) => power > 0).length;
    const overNoise = new Float32Array(starts.length);
    for (let band = 0; band < BANDS; band++) {
      const [share, power, floor] = [shares[band], powers[band], bandNoise[band]];
      for (let frame = 0; frame < share.length; frame++) {
        share[frame] = Math.max(share[frame], 1 - (BELIEVED_OVER_NOISE * floor) / power[frame]);
        if (band < voiced) overNoise[frame] += (share[frame] * power[frame]) / (voiced * floor);
      }
    }

    const speaking = overNoise.map((ratio) => {
      const speechDb = powerToDb(ratio);
      return clamp((speechDb - SPEAKING_DB.from) / (SPEAKING_DB.to - SPEAKING_DB.from), 0, 1);
    });
    const held = speaking.map((_, at) =>
      Math.max(...speaking.subarray(Math.max(0, at - WORD_HOPS.hold), at + WORD_HOPS.hold + 1)),
    );
    const gains = new Uint8Array(starts.length * BANDS);
    smoothed(held, WORD_HOPS.fade).forEach((degree, frame) => {
      const gain = FULL_GAIN * dbToGain(PAUSE_DB * (1 - degree));
      const exponent = (NETWORK_SAY.word * degree + NETWORK_SAY.pause * (1 - degree)) / 2;
      for (let band = 0; band < BANDS; band++)
        gains[frame * BANDS + band] = Math.round(gain * Math.exp(exponent * Math.log(shares[band][frame])));
    });
    return { noise, gains };
  }

  /** In each band, the mean spectrum of the frames in which that band is quietest. */
  private noiseIn(samples: Block, powers: Float32Array[]): Float32Array {
    const { filter, expectedNoise } = this;
    const { edges } = filter;
    const silence = SILENT * sum(expectedNoise);
    const totals = new Float32Array(powers[0].length);
    for (const band of powers) for (let frame = 0; frame < band.length; frame++) totals[frame] += band[frame];
    const nearSilence = smoothed(
      totals.map((power) => Number(power < silence)),
      QUIET_REACH_HOPS,
    );
    const heardFrames = [...totals.keys()].filter((frame) => nearSilence[frame] === 0);
    const levels = powers.map((band) => smoothed(band, QUIET_REACH_HOPS));
    const quiet = levels.map((band) =>
      percentile(
        heardFrames.map((frame) => band[frame]),
        QUIET_SHARE,
      ),
    );
    const noise = new Float32Array(edges[BANDS]);
    const counts = quiet.map(() => 0);
    for (const frame of heardFrames) {
      let spectrum: Float32Array | undefined;
      for (let band = 0; band < BANDS; band++) {
        if (levels[band][frame] > quiet[band]) continue;
        spectrum ??= filter.analyze(samples, frame * filter.hop);
        for (let bin = edges[band]; bin < edges[band + 1]; bin++) noise[bin] += spectrum[bin];
        counts[band]++;
      }
    }
    counts.forEach((count, band) => {
      const bins = noise.subarray(edges[band], edges[band + 1]);
      // Analysis does not hear the rumble at the foot of the first band.
      const most = band === 0 ? Infinity : OVER_ANALYSIS * expectedNoise[band];
      const scale = Math.min(1 / Math.max(1, count), most / (sum(bins) + NO_POWER));
      bins.set(bins.map((power) => scale * power + NO_POWER));
    });
    return noise;
  }

  /** For each band, the share of each frame's power that the network lets through. */
  private speechShares([left, right = left]: Block, starts: number[]): Float32Array[] {
    const { filter, networkFilter, mono, hastened, heard } = this;
    const { sampleRate, lufs } = this.setup;
    // An inverted channel would cancel the voice.
    const polarity = right !== left && dot(left, right) < 0 ? -1 : 1;
    const gain = (FULL_SCALE * dbToGain(NETWORK_LUFS - lufs)) / 2;
    for (let at = 0; at < mono.length; at++) mono[at] = gain * (left[at] + polarity * right[at]);
    hasten(mono, hastened, sampleRate);
    if (this.resampler) this.resampler.convert(hastened, heard);
    else heard.set(hastened);
    const networkStarts = starts.map((start) => {
      const centre = Math.round(((start + filter.size / 2) * RNNOISE_RATE) / (NETWORK_SPEED * sampleRate));
      return clamp(centre - networkFilter.size / 2, 0, heard.length - networkFilter.size);
    });
    const before = bandPowers(networkFilter, [heard], networkStarts);
    this.network.keepSpeech(heard);
    return bandPowers(networkFilter, [heard], networkStarts).map((after, band) =>
      after.map((power, frame) => Math.min(1, power / before[band][frame])),
    );
  }
}
