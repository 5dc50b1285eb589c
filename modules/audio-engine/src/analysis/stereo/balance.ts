// Sound that is on one side: for the whole track, for a passage, or for each of two voices.
import { levelStepAt, wholeMix } from './channelMix';
import type { ChannelMix, Matrix } from './schema';
import { stereoImageOf, type StereoImage } from './stereoImage';
import { imageBeside, imageOf, runsOf, type Run } from './stereoRuns';
import { clamp, dbToGain, dbToPower } from '../../dsp/level';
import { gatedLufs } from '../../dsp/loudnessScale';
import { median, percentile } from '../../dsp/statistics';
import { WEAK_SIDE_DB } from '../../faults/stereo';
import type { Detection } from '../../faults/table';
import { grouped, spanOf, type Span } from '../../model/span';
import type { Gathered } from '../detector';

/** Music is panned hard on purpose, so there a side has to be dead. */
const DROPOUT = { db: { music: 45, speech: 20 }, steps: 15 };
const MERGE_GAP_MS = 3000;
const MOST_DROPOUTS = 5;
/** A side this far down holds crosstalk and noise, and is not worth raising. */
const USELESS_SIDE_DB = 20;
/** A side speaks where it is this far over its own pauses, and over the other side. */
const SPEAKING = { overPauseDb: 12, overOtherDb: 6, underTrackDb: 35 };
/** Each of two voices speaks this much, and together they leave little sound in the middle. */
const SPLIT = { steps: 15, eachShare: 0.02, bothShare: 0.6, mostGapDb: 24 };

/** Faults of the stereo image, and the mixes that mend them. */
export interface ChannelFaults {
  detections: Detection[];
  mixes: ChannelMix[];
}

const onBothSides = (left: number, right: number): Matrix => [
  [left, right],
  [left, right],
];
const strongSideOf = ({ balanceDb }: StereoImage): Matrix => (balanceDb > 0 ? onBothSides(1, 0) : onBothSides(0, 1));

export function balanceOf({ balanceDb }: StereoImage): { weakSide: 'left' | 'right'; excess: number } {
  return { weakSide: balanceDb > 0 ? 'right' : 'left', excess: Math.abs(balanceDb) - WEAK_SIDE_DB.low };
}

/** How far past normal the sound leans, to whichever side, at a typical moment. */
export function leanOf(audible: Run): number {
  return median(audible.map(({ item }) => balanceOf(stereoImageOf(item)).excess));
}

/** One voice on each side, as a recorder with two microphones saves them. Each is brought to the other's level. */
function splitVoices(gathered: Gathered, audible: Run): ChannelFaults | null {
  const images = gathered.levels.steps.map(stereoImageOf);
  const faintest = stereoImageOf(gathered.total).power * dbToPower(-SPEAKING.underTrackDb);
  const sides = [1, -1].map((sign) => {
    const powers = images.map(({ power, balanceDb }) => power / (1 + dbToPower(-sign * balanceDb)));
    const least = Math.max(faintest, percentile(powers, 0.1) * dbToPower(SPEAKING.overPauseDb));
    const sounds = powers.map((power) => power > least);
    return {
      sounds,
      speaks: images.map(({ balanceDb }, at) => sounds[at] && sign * balanceDb >= SPEAKING.overOtherDb),
    };
  });
  const sounding = images.filter((_, at) => sides.some(({ sounds }) => sounds[at])).length;
  const [left, right] = sides.map(({ speaks }) => speaks.filter(Boolean).length);
  const isSplit =
    Math.min(left, right) >= Math.max(SPLIT.steps, SPLIT.eachShare * sounding) &&
    left + right >= SPLIT.bothShare * sounding;
  const excess = isSplit ? leanOf(audible) : 0;
  if (excess <= 0) return null;
  const [leftLufs, rightLufs] = sides.map(
    ({ speaks }) =>
      gatedLufs(gathered.loudness.stepPowers.map((power, at) => (speaks[levelStepAt(at, gathered)] ? power : 0))) ?? 0,
  );
  const rightGain = dbToGain(clamp(leftLufs - rightLufs, -SPLIT.mostGapDb, SPLIT.mostGapDb));
  return { detections: [{ kind: 'split-voices', excess }], mixes: [wholeMix(onBothSides(1, rightGain), gathered)] };
}

/** A voice is best heard from its strong side alone. Music keeps both sides, at one level. */
function lopsided(whole: StereoImage, gathered: Gathered): ChannelFaults {
  const gapDb = Math.abs(whole.balanceDb);
  const kind = gapDb >= WEAK_SIDE_DB.silent ? 'silent-side' : 'weak-side';
  const evened: Matrix = [
    [1, 0],
    [0, (whole.correlation < 0 ? -1 : 1) * dbToGain(whole.balanceDb)],
  ];
  const matrix = gathered.content === 'speech' || gapDb >= USELESS_SIDE_DB ? strongSideOf(whole) : evened;
  return { detections: [{ kind, ...balanceOf(whole) }], mixes: [wholeMix(matrix, gathered)] };
}

function dropouts(sides: Run[][], { content, stepMs }: Gathered): ChannelFaults {
  const kind = content === 'speech' ? 'one-sided-passage' : 'silent-side';
  const detections = sides.flatMap((runs) =>
    grouped(runs.flat(), MERGE_GAP_MS, MOST_DROPOUTS).map((run): Detection => ({
      kind,
      span: spanOf(run),
      ...balanceOf(imageOf(run)),
    })),
  );
  const runs = content === 'speech' ? sides.flat().sort(([a], [b]) => a.startMs - b.startMs) : [];
  const spans: (Span | undefined)[] = runs.map(spanOf);
  // A side goes and comes back somewhere within a step.
  const mixes = runs.map((run, at) => ({
    startMs: Math.max(spanOf(run).startMs - stepMs, spans[at - 1]?.endMs ?? 0),
    endMs: Math.min(spanOf(run).endMs + stepMs, (spans[at + 1]?.startMs ?? Infinity) - stepMs),
    matrix: strongSideOf(imageOf(run)),
  }));
  return { detections, mixes };
}

export function balanceFaults(whole: StereoImage, audible: Run, gathered: Gathered): ChannelFaults {
  const { content } = gathered;
  const split = content === 'speech' && splitVoices(gathered, audible);
  if (split) return split;
  const sides = [1, -1].map((sign) =>
    runsOf(audible, ({ balanceDb }) => sign * balanceDb >= DROPOUT.db[content]).filter(
      (run) => run.length >= DROPOUT.steps,
    ),
  );
  const leans = (image: StereoImage): boolean => balanceOf(image).excess >= 0;
  return leans(whole) && leans(imageBeside(sides.flat(), audible) ?? whole)
    ? lopsided(whole, gathered)
    : dropouts(sides, gathered);
}
