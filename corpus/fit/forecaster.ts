// Teaches a network the spectra of good recordings, from their textures.
import { bellLevels } from 'audio-engine/analysis/tone/colour';
import {
  evidenceOf,
  forecastOf,
  SHAPES,
  thirdsOf,
  trustOf,
  type Evidence,
  type Forecaster,
  type PackedNetwork,
  type PackedSheet,
} from 'audio-engine/analysis/tone/forecast';
import type { Sheet } from 'audio-engine/analysis/tone/network';
import type { Timbre } from 'audio-engine/analysis/tone/spectra';
import { whitened } from 'audio-engine/analysis/tone/whitening';
import { clamp } from 'audio-engine/dsp/level';
import { seededRandom } from 'audio-engine/dsp/random';
import { inner, median, sum } from 'audio-engine/dsp/statistics';
import type { Content } from 'audio-engine/model/analysis';

import type { PublicRecording } from './publicRecordings';
import { newNetwork, train } from './training';

export interface Fitted extends Pick<PublicRecording, 'group' | 'times'> {
  /** Of the whole recording, and then of each clip in it. */
  timbres: Timbre[];
}

const WIDTHS = [32, 32, 32];
const EXAMPLES: Record<Content, number> = { music: 64_000, speech: 40_000 };
/** The degrees of freedom of the Student's t that a whole spectrum, and a bell's gain, are held to. */
const FREEDOM = { spectrum: 8, bell: 5 };
/** Every half octave, since a bell anywhere teaches what a bell is. */
const BELLS = Array.from({ length: 11 }, (_, at) => bellLevels('mud', 212 * 2 ** (at / 2)));
/** A recording is transposed by up to this many bands. The top ones stay, since a codec shapes them. */
const MOST_SHIFT: Record<Content, number> = { music: 4, speech: 2 };
const UNSHIFTED_BANDS = 7;
const NARROWED = { share: 0.1, rates: [8000, 16_000, 22_050] };

/** Of the surprise at the spectrum, plus that at each bell's gain, which in a good recording should be 0. */
function lossGradient(evidence: Evidence, output: Sheet): Sheet {
  const { factor, surprise } = forecastOf(evidence, output);
  const say = (FREEDOM.spectrum + sum(evidence.trust)) / (FREEDOM.spectrum + inner(surprise, surprise));
  const fits = BELLS.map((levels) => {
    const bell = whitened(factor, levels);
    const precision = inner(bell, bell);
    const match = inner(bell, surprise);
    const byGain = ((FREEDOM.bell + 1) * match) / (FREEDOM.bell + match ** 2 / precision);
    return { bell, precision, match, byGain, byVariance: (precision - byGain * match) / 2 };
  });
  return SHAPES.map((shapes, centre) => {
    const row = new Float64Array(output[centre].length);
    shapes.forEach((heights, kind) => {
      const shape = whitened(factor, heights);
      const shown = inner(shape, surprise);
      let [byAmount, bySpread] = [-say * shown, (inner(shape, shape) - say * shown ** 2) / 2];
      for (const { bell, precision, match, byGain, byVariance } of fits) {
        const asBell = inner(shape, bell) / precision;
        byAmount -= byGain * asBell;
        bySpread += asBell * (byVariance * asBell - byGain * (shown - match * asBell));
      }
      row[kind] = byAmount;
      row[shapes.length + kind] = 2 * Math.exp(2 * output[centre][shapes.length + kind]) * bySpread;
    });
    evidence.othersDb.forEach(
      (values, other) => (row[2 * shapes.length + other] = (row[0] * values[centre]) / shapes[0][centre]),
    );
    return row;
  });
}

export function usualOf(recordings: Fitted[]): Forecaster['usual'] {
  const wholes = recordings.map(({ timbres: [{ texture, sampleRate }] }) => {
    const levelsDb = thirdsOf(texture.levelsDb);
    const trusted = trustOf(levelsDb, sampleRate).filter((trust) => trust > 0.5).length;
    return [levelsDb, ...[...texture.othersDb, ...texture.traits].map(thirdsOf)].map((values) => [
      ...values.subarray(0, trusted),
    ]);
  });
  const middleOf = (values: number[]): number => Number(median(values).toPrecision(3));
  const traits = wholes[0].slice(1).map((_, trait) => wholes.flatMap((lists) => lists[trait + 1]));
  const middles = traits.map(middleOf);
  return {
    levelsDb: SHAPES.map((_, third) => middleOf(wholes.flatMap(([levelsDb]) => levelsDb[third] ?? []))),
    middles,
    spreads: traits.map((values, trait) => middleOf(values.map((value) => Math.abs(value - middles[trait])))),
  };
}

function packed(sheet: Sheet): PackedSheet {
  const values = sheet.flatMap((row) => [...row]);
  const step = Number((Math.max(...values.map(Math.abs)) / 126).toPrecision(3));
  const bytes = Int8Array.from(values, (value) => Math.round(value / step));
  return { rows: sheet.length, step, base64: Buffer.from(bytes.buffer).toString('base64') };
}

export function fitNetwork(
  recordings: Fitted[],
  content: Content,
  usual: Forecaster['usual'],
  seed: number,
): PackedNetwork {
  const random = seededRandom(seed);
  const anyOf = <Item>(items: Item[]): Item => items[Math.floor(random() * items.length)];
  const counted = recordings.flatMap((recording) => Array<Fitted>(recording.times).fill(recording));
  const outputs = 2 * SHAPES[0].length + recordings[0].timbres[0].texture.othersDb.length;
  const layers = newNetwork(SHAPES.length, [usual.middles.length + 1, ...WIDTHS, outputs], random);
  train(layers, EXAMPLES[content], () => {
    const { texture, sampleRate } = anyOf(anyOf(counted).timbres);
    const shift = (2 * random() - 1) * (MOST_SHIFT[content] + 0.49);
    const shifted = (values: number[]): number[] =>
      values.map((_, band) => {
        const room = Math.max(0, values.length - UNSHIFTED_BANDS - band);
        return values[Math.max(0, band + Math.round(clamp(shift, -room, room)))];
      });
    const evidence = evidenceOf(
      {
        texture: {
          levelsDb: shifted(texture.levelsDb),
          othersDb: texture.othersDb.map(shifted),
          traits: texture.traits.map(shifted),
        },
        sampleRate: Math.min(sampleRate, random() < NARROWED.share ? anyOf(NARROWED.rates) : Infinity),
      },
      usual,
    );
    return { input: evidence.traits, gradientAt: (output) => lossGradient(evidence, output) };
  });
  return layers.map(({ weights, biases }) => ({ weights: packed(weights), biases: packed(biases) }));
}
