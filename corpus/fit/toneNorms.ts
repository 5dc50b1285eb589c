// What is normal in tone, from measurements of good recordings.
import { crc32 } from 'node:zlib';

import { colourOf } from 'audio-engine/analysis/tone/colour';
import type { Forecaster } from 'audio-engine/analysis/tone/forecast';
import { readingOf, type Norms } from 'audio-engine/analysis/tone/readTone';
import { byKind } from 'audio-engine/analysis/tone/regions';
import type { ToneKind } from 'audio-engine/analysis/tone/schema';
import { percentile } from 'audio-engine/dsp/statistics';
import type { Content } from 'audio-engine/model/analysis';

import { fitNetwork, usualOf, type Fitted } from './forecaster';

/**
 * The share of the recordings that count as normal. It trades faults found against good recordings cut. Nobody has vetted
 * them, and cheap microphones often colour a voice.
 */
const NORMAL_SHARES: Record<Content, Record<ToneKind, number>> = {
  music: { mud: 0.87, presence: 0.9, brittle: 0.98, sibilance: 0.98 },
  speech: { mud: 0.85, presence: 0.88, brittle: 0.9, sibilance: 0.75 },
};
const FOLDS = 4;

const foldOf = ({ group }: Fitted): number => crc32(group) % FOLDS;

/** One network for each fold of the recordings, which it has not seen. */
export function fitForecaster(recordings: Fitted[], content: Content): Forecaster {
  const usual = usualOf(recordings);
  const without = (fold: number): Fitted[] => recordings.filter((recording) => foldOf(recording) !== fold);
  return {
    usual,
    networks: Array.from({ length: FOLDS }, (_, fold) => fitNetwork(without(fold), content, usual, fold)),
  };
}

/** Each recording is read by the network that has not seen it, so the ends of normal hold for new ones. */
export function normsOf(recordings: Fitted[], content: Content, forecaster: Forecaster): Norms {
  const wholes = recordings.map((recording) => {
    const [timbre] = recording.timbres;
    return { timbre, colour: colourOf(timbre, { ...forecaster, networks: [forecaster.networks[foldOf(recording)]] }) };
  });
  const normalDb = byKind((kind) => {
    const readings = wholes.map((whole) => readingOf(kind, content, whole));
    return Number(percentile(readings, NORMAL_SHARES[content][kind]).toFixed(1));
  });
  return { normalDb, forecaster };
}
