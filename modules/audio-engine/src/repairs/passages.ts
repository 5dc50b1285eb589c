// Eases each marked passage: a tonal one with a cut at its own frequency, and an out-of-phase one in its stereo image.
// Outside the passages and their fades, the samples are the source's.
import type { Repair } from './repair';
import { blocksBetween, segmentsOf } from './segments';
import { isToneKind, toneFilter } from '../analysis/tone/regions';
import { Filter } from '../dsp/filter';
import { removedBy, type FilterShape } from '../dsp/filterShape';
import { clamp, dbToPower } from '../dsp/level';
import { CELL_FRAMES, CHUNK_CELLS, CHUNK_FRAMES, Rack, type Lane } from '../dsp/rack';
import { NARROWED_SIDE_DB, NORMAL_MONO_LOSS_DB } from '../faults/stereo';
import { passageCutFor } from '../faults/tonal';
import type { Track } from '../formats/track';
import type { Issue } from '../model/analysis';
import type { Block } from '../ports';

const FADE_MS = 250;
/** A side passes through silence as it turns over, so that has to be quick. */
const FLIP_MS = 20;
/** With this much more power in the side than in the middle, one channel is upside down. */
const INVERTED_SIDE_TO_MID = 4;

/** Adds `amount` times `from` to `to`, as far as the passage has faded in. */
type Blend = (from: Lane, amount: number, to: Lane) => void;

interface Treatment {
  fadeMs: number;
  apply(channels: readonly Lane[], blend: Blend): void;
}

function cut(rack: Rack, shape: FilterShape): Treatment {
  const remover = new Filter(rack, [removedBy(shape)]);
  const removed = rack.allocateLanes();
  return {
    fadeMs: FADE_MS,
    apply: (channels, blend) =>
      remover.run(channels, removed).forEach((lane, channel) => blend(lane, -1, channels[channel])),
  };
}

/** The middle gains what the side loses, so the passage stays as loud as it was. */
function narrowing(rack: Rack, sideToMid: number): Treatment {
  const wanted = Math.min(sideToMid, dbToPower(NARROWED_SIDE_DB));
  const midGain = Math.sqrt((1 + sideToMid) / (1 + wanted));
  const sideGain = midGain * Math.sqrt(wanted / sideToMid);
  return {
    fadeMs: FADE_MS,
    apply: ([mid, side], blend) => {
      rack.sumAndDifference(mid, side, 0.5, 0.5);
      blend(mid, midGain - 1, mid);
      blend(side, sideGain - 1, side);
      rack.sumAndDifference(mid, side, 1, 1);
    },
  };
}

const FLIP: Treatment = { fadeMs: FLIP_MS, apply: ([, right], blend) => blend(right, -2, right) };

function treatmentFor({ kind, band, excess }: Issue, rack: Rack): Treatment {
  if (isToneKind(kind) && band)
    return cut(rack, toneFilter(kind, band.centreHz, -passageCutFor(excess), rack.sampleRate));
  const sideToMid = dbToPower(NORMAL_MONO_LOSS_DB + excess) - 1;
  return sideToMid > INVERTED_SIDE_TO_MID ? FLIP : narrowing(rack, sideToMid);
}

interface PassageStage {
  touches(startFrame: number): boolean;
  process(channels: readonly Lane[], startFrame: number): void;
}

/** Treats the chunks that lie in the issue's range. Each fade is centred on an end of it. */
function passageStage(issue: Issue, rack: Rack): PassageStage {
  const { fadeMs, apply } = treatmentFor(issue, rack);
  const gains = rack.allocate(CHUNK_CELLS + 1);
  const msAt = (frame: number): number => (1000 * frame) / rack.sampleRate;
  return {
    touches: (startFrame) =>
      msAt(startFrame + CHUNK_FRAMES) >= issue.startMs - fadeMs && msAt(startFrame) <= issue.endMs + fadeMs,
    process: (channels, startFrame) =>
      apply(channels, (from, amount, to) => {
        for (let cell = 0; cell <= CHUNK_CELLS; cell++) {
          const ms = msAt(startFrame + cell * CELL_FRAMES);
          const inside = clamp(0.5 + Math.min(ms - issue.startMs, issue.endMs - ms) / fadeMs, 0, 1);
          gains[cell] = amount * inside * inside * (3 - 2 * inside);
        }
        rack.mixRamped(from, gains, to, 'add');
      }),
  };
}

async function* eased(input: Track, issues: Issue[], fromFrame: number): AsyncGenerator<Block> {
  const rack = new Rack(input.info.sampleRate, input.info.channels);
  const stages = issues.map((issue) => passageStage(issue, rack));
  const lanes = rack.allocateLanes();
  // A chunk early, so that a filter has settled where a run starts inside its passage.
  const first = Math.max(0, Math.floor(fromFrame / CHUNK_FRAMES) - 1);
  for await (const { index, samples, frames } of segmentsOf(
    input,
    { before: 0, length: CHUNK_FRAMES, after: 0 },
    first,
  )) {
    const startFrame = index * CHUNK_FRAMES;
    const due = stages.filter((stage) => stage.touches(startFrame));
    if (due.length > 0) lanes.forEach((lane, channel) => lane.set(samples[channel]));
    for (const stage of due) stage.process(lanes, startFrame);
    yield* blocksBetween(due.length > 0 ? lanes : samples, fromFrame - startFrame, frames);
  }
}

export const easePassages: Repair = (input, { profile }) => {
  const issues = profile.issues.filter(({ repair }) => repair === 'passages');
  const settings = issues.map(({ kind, startMs, endMs, band, excess }) => [kind, startMs, endMs, band, excess]);
  return {
    ...input,
    key: `${input.key} passages ${JSON.stringify(settings)}`,
    blocks: (fromFrame = 0) => eased(input, issues, fromFrame),
  };
};
