import type { Mask, MaskSetup } from './maskMaker';
import { THREADS, withMasks } from './masks';
import { BANDS, HOPS_PER_FRAME, SpectralFilter } from './spectralFilter';
import { clamp, dbToGain } from '../../dsp/level';
import { LONG_MS, type Track } from '../../formats/track';
import type { PresetId } from '../../model/presets';
import type { Span } from '../../model/span';
import type { Block } from '../../ports';
import type { Repair } from '../repair';
import { blocksBetween, keptResults, segmentsOf } from '../segments';

/** The network needs the time before a segment to settle, and a word's start is seen coming from the time after. */
const SECONDS = { before: 0.35, length: 4.5, after: 0.09 };
/** The estimator settles much sooner. */
const SETTLING_HOPS = 8 * HOPS_PER_FRAME;
/** How far under the voice the noise should end, and the most that is taken to get it there. */
const DEPTHS = { usual: { aimDb: 50, mostDb: 27 }, deep: { aimDb: 58, mostDb: 33 } };
const DEEP_PRESETS: PresetId[] = ['voice-clean', 'deep-clean'];
/** The repair fades out over this time before a covered span, and in again after it. */
const FADE_MS = 1000;

const masksOf = keptResults<Mask>();

/** The share of the source that passes untouched at a time. It is what keeps the room's own tone in the pauses. */
function keptAt(ms: number, depthDb: number, covered: readonly Span[]): number {
  const awayMs = Math.min(FADE_MS, ...covered.map(({ startMs, endMs }) => Math.max(0, startMs - ms, ms - endMs)));
  return dbToGain((-depthDb * awayMs) / FADE_MS);
}

async function* denoised(
  input: Track,
  setup: MaskSetup,
  kept: (ms: number) => number,
  fromFrame: number,
): AsyncGenerator<Block> {
  const { sampleRate, channels, durationMs } = input.info;
  const filter = new SpectralFilter(sampleRate, channels);
  const { hop } = filter;
  const inHops = (seconds: number): number => hop * Math.round((seconds * sampleRate) / hop);
  const grid = { before: inHops(SECONDS.before), length: inHops(SECONDS.length), after: inHops(SECONDS.after) };
  const output = Array.from({ length: channels }, () => new Float32Array(grid.length));
  const segments = segmentsOf(input, grid, Math.floor(fromFrame / grid.length));
  const masks = masksOf(JSON.stringify([input.key, setup]));
  const threads = THREADS[durationMs > LONG_MS ? 'longTrack' : 'usual'];
  for await (const { index, samples, frames, mask } of withMasks(segments, setup, masks, threads)) {
    const start = index * grid.length;
    filter.restart(mask.noise);
    for (let at = -SETTLING_HOPS * hop; at < frames; at += hop) {
      const frame = (grid.before + at) / hop;
      const centreMs = (1000 * Math.max(0, start + at + filter.size / 2)) / sampleRate;
      filter.analyze(samples, grid.before + at);
      const finished = filter.suppress(mask.gains.subarray(frame * BANDS, (frame + 1) * BANDS), kept(centreMs));
      if (at >= 0) output.forEach((channel, side) => channel.set(finished[side], at));
    }
    yield* blocksBetween(output, fromFrame - start, frames);
  }
}

export const reduceNoise: Repair = (input, { presetId, profile: { analysis, detail } }) => {
  const { background } = detail.traits;
  if (!background || analysis.integratedLufs === null) return input;
  const { levelsDb, underDb, covered } = background;
  const { aimDb, mostDb } = DEPTHS[DEEP_PRESETS.includes(presetId) ? 'deep' : 'usual'];
  const depthDb = clamp(aimDb - underDb, 0, mostDb);
  const setup = {
    sampleRate: input.info.sampleRate,
    lufs: analysis.integratedLufs,
    levelsDb,
  };
  return {
    ...input,
    key: JSON.stringify([input.key, 'noise', depthDb, covered]),
    blocks: (fromFrame = 0) => denoised(input, setup, (ms) => keptAt(ms, depthDb, covered), fromFrame),
  };
};
