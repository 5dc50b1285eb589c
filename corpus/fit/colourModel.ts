// How the levels of good recordings vary together.
import {
  BELL_KINDS,
  bellLevels,
  colourOf,
  levelsOf,
  trustOf,
  type ColourModel,
} from 'audio-engine/analysis/tone/colour';
import { REGIONS } from 'audio-engine/analysis/tone/regions';
import type { Timbre } from 'audio-engine/analysis/tone/spectra';
import { choleskyOf, whitened } from 'audio-engine/analysis/tone/whitening';
import { dot, median, sum } from 'audio-engine/dsp/statistics';
import type { Content } from 'audio-engine/model/analysis';

export interface Weighted {
  timbre: Timbre;
  weight: number;
}

/** Variance, in dB², that each level is given on top of its own, so that the fit does not lean on chance. */
const LOADING: Record<Content, number> = { music: 2, speech: 0.5 };
/** Bells of this size are counted among the ways in which recordings vary, so that one fault hardly reads as another. */
const FAULT_DB = 3;

interface Sample {
  levels: number[];
  weight: number;
}

/** The mean levels, and the columns of the matrix that whitens the swings around them. */
function spreadOf(samples: Sample[], content: Content): { means: number[]; columns: Float64Array[] } {
  const bells = BELL_KINDS.map((kind) => bellLevels(kind, REGIONS[kind].usualHz, content));
  const total = sum(samples.map(({ weight }) => weight));
  const means = bells[0].map((_, at) => sum(samples.map(({ levels, weight }) => weight * levels[at])) / total);
  const swings = means.map((db, at) =>
    Float64Array.of(
      ...samples.map(({ levels, weight }) => (levels[at] - db) * Math.sqrt(weight / total)),
      ...bells.map((bell) => FAULT_DB * bell[at]),
    ),
  );
  const factor = choleskyOf(swings, LOADING[content]);
  const units = means.map((_, at) => Float64Array.from(means, (_, other) => Number(other === at)));
  return { means, columns: units.map((unit) => whitened(factor, unit)) };
}

/** Each level is learnt from the recordings whose bandwidth reaches it. */
function estimate(recordings: Weighted[], content: Content): ColourModel {
  const samples = recordings.map(({ timbre, weight }) => ({
    weight,
    levels: levelsOf(timbre, content),
    trust: trustOf(timbre, content),
  }));
  const model: ColourModel = { typicalDb: [], whitening: [] };
  const spreads: ReturnType<typeof spreadOf>[] = [];
  for (const at of samples[0].levels.keys()) {
    const reaching = samples.filter(({ trust }) => trust[at] > 0.5);
    const { means, columns } = (spreads[reaching.length] ??= spreadOf(reaching, content));
    const row = columns.slice(0, at + 1).map((column) => Math.round(1000 * column[at]));
    model.typicalDb.push(Number(((dot(row, means) - dot(row, model.typicalDb)) / row[at]).toFixed(1)));
    model.whitening.push(row);
  }
  return model;
}

/** Twice, so that the recordings that seemed odd at first count for less. */
export function fitColourModel(recordings: Weighted[], content: Content): ColourModel {
  const first = estimate(recordings, content);
  const spreads = recordings.map(({ timbre }) => colourOf(timbre, content, first).oddness ** 2);
  const usual = median(spreads);
  return estimate(
    recordings.map(({ timbre, weight }, at) => ({ timbre, weight: weight / (usual / 2 + spreads[at]) })),
    content,
  );
}
