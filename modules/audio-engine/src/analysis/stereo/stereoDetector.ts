import type { StereoTraits } from './schema';
import { stereoImageOf, type StereoImage } from './stereoImage';
import { powerToDb } from '../../dsp/level';
import { NORMAL_MONO_LOSS_DB, WEAK_SIDE_DB } from '../../faults/stereo';
import type { Detection } from '../../faults/table';
import { grouped, spanOf, timed, type Span } from '../../model/span';
import { readBass, withoutBass, type BassReading } from '../bass';
import type { Detector } from '../detector';
import { pooled, type Step } from '../level/levelLog';

/** Under this the side is 6 dB over the middle: a channel is upside down, and narrowing would only thin it. */
const INVERTED_CORRELATION = -0.6;
/** A step this far under the track's mean power is a pause, whose noise has a phase of its own. */
const AUDIBLE_SHARE = 10 ** -2.5;
/** A side this far under the middle is rounding, not width. */
const IDENTICAL_SIDE_DB = -55;
const BRIDGED_GAP_MS = 300;
const MERGE_GAP_MS = 3000;
const MOST_PASSAGES = 5;
/** Wide reverb dips under zero all the time. The shallower the dip, the longer it has to last. */
const OUT_OF_PHASE = [
  { correlation: -0.7, ms: 500 },
  { correlation: -0.4, ms: 1500 },
  { correlation: 0, ms: 5000 },
];
const DROPOUT = { db: 45, ms: 1500 };

type TimedStep = Span & { item: Step };

function imageOf(run: TimedStep[]): StereoImage {
  return stereoImageOf(pooled(run.map(({ item }) => item)));
}

function phaseOf({ correlation, sideToMidDb }: StereoImage, span?: Span): Detection {
  const kind = !span && correlation <= INVERTED_CORRELATION ? 'inverted' : 'out-of-phase';
  return { kind, span, correlation, excess: powerToDb(1 + 10 ** (sideToMidDb / 10)) - NORMAL_MONO_LOSS_DB };
}

function balanceOf({ balanceDb }: StereoImage, span?: Span): Detection {
  const gapDb = Math.abs(balanceDb);
  const kind = gapDb >= WEAK_SIDE_DB.silent ? 'silent-side' : 'weak-side';
  return { kind, span, weakSide: balanceDb > 0 ? 'right' : 'left', excess: gapDb - WEAK_SIDE_DB.low };
}

function bassOf({ bassOutOfPhaseHz: underHz, monoLossDb }: BassReading): Detection {
  const band = { centreHz: Math.round(underHz / 2), widthOctaves: 2 };
  return { kind: 'bass-in-mono', band, underHz, excess: monoLossDb - NORMAL_MONO_LOSS_DB };
}

/** `upper` is the image above any out-of-phase bass. */
function detectionsOf(steps: readonly Step[], stepMs: number, bass: BassReading, upper: StereoImage): Detection[] {
  const whole = stereoImageOf(pooled(steps));
  /** Runs of audible steps that pass `isHit`, kept if they pass `isFault` as a whole, and merged. */
  const passages = (isHit: (image: StereoImage) => boolean, isFault: (run: TimedStep[]) => boolean): TimedStep[][] => {
    const hits = timed(steps, stepMs, (step) => {
      const image = stereoImageOf(step);
      return image.power > AUDIBLE_SHARE * whole.power && isHit(image);
    });
    return grouped(grouped(hits, BRIDGED_GAP_MS).filter(isFault).flat(), MERGE_GAP_MS, MOST_PASSAGES);
  };

  const detections: Detection[] = [];
  const isOnlyBass = bass.bassOutOfPhaseHz > 0 && upper.correlation >= 0;
  if (isOnlyBass) detections.push(bassOf(bass));
  else if (whole.correlation < 0) detections.push(phaseOf(whole));
  else {
    const runs = passages(
      (image) => image.correlation < 0,
      (run) =>
        OUT_OF_PHASE.some(({ correlation, ms }) => run.length * stepMs >= ms && imageOf(run).correlation < correlation),
    );
    detections.push(...runs.map((run) => phaseOf(imageOf(run), spanOf(run))));
  }
  if (Math.abs(whole.balanceDb) >= WEAK_SIDE_DB.low) detections.push(balanceOf(whole));
  else {
    for (const side of [1, -1]) {
      const runs = passages(
        (image) => side * image.balanceDb >= DROPOUT.db,
        (run) => run.length * stepMs >= DROPOUT.ms,
      );
      detections.push(...runs.map((run) => balanceOf(imageOf(run), spanOf(run))));
    }
  }
  if (bass.bassOutOfPhaseHz > 0 && !isOnlyBass && whole.correlation > INVERTED_CORRELATION)
    detections.push(bassOf(bass));
  return detections;
}

export const stereoDetector: Detector<StereoTraits, 'correlation'> = () => ({
  finish: ({ levels: { steps }, stepMs, total, stereo, bass: bassLog, content }) => {
    const bass = readBass(bassLog, stereoImageOf(total).power, content);
    const { monoLossDb, ...bassTraits } = bass;
    const upper = stereoImageOf(withoutBass(total, bassLog, bass.bassOutOfPhaseHz));
    return {
      traits: {
        ...bassTraits,
        sideToMidDb: stereo && stereo.sideToMidDb > IDENTICAL_SIDE_DB ? upper.sideToMidDb : null,
      },
      readings: { correlation: total.peak === 0 ? null : (stereo?.correlation ?? 1) },
      detections: stereo ? detectionsOf(steps, stepMs, bass, upper) : [],
      remeasure: ({ type, kind, startMs, endMs }) => {
        if (type !== 'stereo') return null;
        if (kind === 'bass-in-mono') return bassOf(bass).excess;
        const image = stereoImageOf(pooled(steps.slice(Math.round(startMs / stepMs), Math.ceil(endMs / stepMs))));
        return (kind === 'silent-side' || kind === 'weak-side' ? balanceOf : phaseOf)(image).excess;
      },
    };
  },
});
