import { balanceFaults, balanceOf, leanOf, type ChannelFaults } from './balance';
import { wholeMix } from './channelMix';
import type { Matrix, StereoTraits } from './schema';
import { stereoImageOf, type StereoImage } from './stereoImage';
import { audibleSteps, imageBeside, imageOf, runsOf, type Run } from './stereoRuns';
import { dbToPower, powerToDb } from '../../dsp/level';
import { NORMAL_MONO_LOSS_DB } from '../../faults/stereo';
import type { Detection } from '../../faults/table';
import { spanOf, type Span } from '../../model/span';
import { BASS_GRID, sumOver } from '../bandGrid';
import { readBass, withoutBass, type BassReading } from '../bass';
import type { Detector, Gathered } from '../detector';
import { pooled } from '../level/levelLog';

/** Under `likely` the side is 6 dB over the middle: a channel is upside down, and narrowing would only thin it. */
const INVERTED_CORRELATION = { possible: -0.1, likely: -0.6, sure: -0.9 };
const IN_PHASE_CORRELATION = 0.3;
const FLIPPED: Matrix = [
  [1, 0],
  [0, -1],
];
/** A side this far under the middle is rounding, not width. */
const IDENTICAL_SIDE_DB = -55;
/** A side this much weaker cannot cancel the other. */
const CANCELLING_WITHIN_DB = 15;
const MOST_PASSAGES = 24;
/** Wide reverb dips under zero all the time. The shallower the dip, the longer it has to last. */
const OUT_OF_PHASE = [
  { correlation: -0.7, ms: 500 },
  { correlation: -0.4, ms: 1500 },
  { correlation: 0, ms: 5000 },
];

function phaseOf({ correlation, sideToMidDb }: StereoImage): { correlation: number; excess: number } {
  return { correlation, excess: powerToDb(1 + dbToPower(sideToMidDb)) - NORMAL_MONO_LOSS_DB };
}

const outOfPhase = (image: StereoImage, span?: Span): Detection => ({ kind: 'out-of-phase', span, ...phaseOf(image) });

function bassOf({ bassOutOfPhaseHz: underHz, monoLossDb }: BassReading): Detection {
  const band = { centreHz: Math.round(underHz / 2), widthOctaves: 2 };
  return { kind: 'bass-in-mono', band, underHz, excess: monoLossDb - NORMAL_MONO_LOSS_DB };
}

/** However wide a mix is, its bass is in the middle. So the bass tells an inverted channel from too much width. */
function isInverted(
  whole: StereoImage,
  upper: StereoImage,
  { lowestContentHz }: BassReading,
  { bass }: Gathered,
): boolean {
  const { possible, likely, sure } = INVERTED_CORRELATION;
  const bands = BASS_GRID.within([lowestContentHz, Infinity]);
  const inBass = sumOver(bass.crossSums, bands) / sumOver(bass.powerSums, bands);
  return (
    upper.correlation <= possible &&
    whole.correlation <= (inBass <= likely ? possible : inBass >= IN_PHASE_CORRELATION ? sure : likely)
  );
}

/** `upper` is the image above any out-of-phase bass. */
function phaseFaults(
  whole: StereoImage,
  upper: StereoImage,
  bass: BassReading,
  audible: Run,
  gathered: Gathered,
): ChannelFaults {
  const inBass = bass.bassOutOfPhaseHz > 0 ? [bassOf(bass)] : [];
  const runs = runsOf(
    audible,
    (image) => image.correlation < 0 && Math.abs(image.balanceDb) < CANCELLING_WITHIN_DB,
  ).filter((run) =>
    OUT_OF_PHASE.some(
      ({ correlation, ms }) => run.length * gathered.stepMs >= ms && imageOf(run).correlation < correlation,
    ),
  );
  const harmOf = (run: Run): number => -imageOf(run).correlation * run.length;
  const worst = runs.sort((a, b) => harmOf(b) - harmOf(a)).slice(0, MOST_PASSAGES);
  const passages = worst.map((run) => outOfPhase(imageOf(run), spanOf(run)));

  if (inBass.length > 0 && upper.correlation >= 0) return { detections: inBass, mixes: [] };
  if (whole.correlation >= 0) return { detections: [...passages, ...inBass], mixes: [] };
  if ((imageBeside(worst, audible)?.correlation ?? 0) >= IN_PHASE_CORRELATION)
    return { detections: passages, mixes: [] };
  return isInverted(whole, upper, bass, gathered)
    ? { detections: [{ kind: 'inverted', ...phaseOf(whole) }], mixes: [wholeMix(FLIPPED, gathered)] }
    : { detections: [outOfPhase(whole), ...inBass], mixes: [] };
}

function faultsOf(upper: StereoImage, bass: BassReading, gathered: Gathered): ChannelFaults {
  const whole = gathered.stereo;
  if (!whole) return { detections: [], mixes: [] };
  const audible = audibleSteps(gathered);
  const balance = balanceFaults(whole, audible, gathered);
  // Mixing the whole track anew settles its phase too.
  if (balance.detections.some(({ span }) => !span)) return balance;
  const phase = phaseFaults(whole, upper, bass, audible, gathered);
  return { detections: [...phase.detections, ...balance.detections], mixes: [...phase.mixes, ...balance.mixes] };
}

export const stereoDetector: Detector<StereoTraits, 'correlation'> = () => ({
  finish: (gathered) => {
    const { levels, stepMs, total, stereo, content } = gathered;
    const bass = readBass(gathered.bass, stereoImageOf(total).power, content);
    const { monoLossDb, ...bassTraits } = bass;
    const upper = stereoImageOf(withoutBass(total, gathered.bass, bass.bassOutOfPhaseHz));
    const { detections, mixes } = faultsOf(upper, bass, gathered);
    return {
      traits: {
        ...bassTraits,
        sideToMidDb: stereo && stereo.sideToMidDb > IDENTICAL_SIDE_DB ? upper.sideToMidDb : null,
        channelMixes: mixes,
      },
      readings: { correlation: total.peak === 0 ? null : (stereo?.correlation ?? 1) },
      detections,
      remeasure: ({ type, kind, startMs, endMs }) => {
        if (type !== 'stereo') return null;
        if (kind === 'bass-in-mono') return bassOf(bass).excess;
        if (kind === 'split-voices') return leanOf(audibleSteps(gathered));
        const image = stereoImageOf(
          pooled(levels.steps.slice(Math.round(startMs / stepMs), Math.ceil(endMs / stepMs))),
        );
        return (kind === 'out-of-phase' || kind === 'inverted' ? phaseOf : balanceOf)(image).excess;
      },
    };
  },
});
