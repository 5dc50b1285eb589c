import { stereoImageOf, type StereoImage } from './stereoImage';
import { powerToDb } from '../../dsp/level';
import { grouped, lengthOf, spanOf, timed, type Span } from '../../model/span';
import { formatHz, formatLevel } from '../../model/wording';
import type { BassReading } from '../bass';
import { formatLength, severityOf, type Finding } from '../issues/finding';
import { pooled, type Step } from '../level/levelLog';

const INVERTED_CORRELATION = -0.9;
const WEAK_SIDE_DB = { low: 6, medium: 9, silent: 30 };
/** A step this far under the track's mean power is a pause, whose noise has a phase of its own. */
const AUDIBLE_SHARE = 10 ** -2.5;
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

function phaseFinding({ correlation, sideToMidDb }: StereoImage, span?: Span): Finding {
  const lossDb = powerToDb(1 + 10 ** (sideToMidDb / 10));
  const isInverted = correlation <= INVERTED_CORRELATION;
  const loss = lossDb > 30 ? 'almost nothing is left' : `it loses ${formatLevel(lossDb, 'dB')}`;
  return {
    type: 'stereo',
    kind: 'out-of-phase',
    severity: severityOf(-correlation, span ? 0.5 : 0.1, span ? 0.8 : 0.5),
    span,
    title: span ? 'Out-of-phase passage' : isInverted ? 'One side is inverted' : 'Out of phase',
    note: 'Left and right work against each other. It sounds hollow on headphones, and thin or gone on a phone speaker.',
    evidence: `The correlation is ${formatLevel(correlation, '', 2)}; played in mono, ${loss}.`,
    fix: isInverted
      ? 'Processing here cannot repair this. Flip the polarity of one channel in an editor, or check the cable that recorded it.'
      : 'Lower Stereo width until it holds up in mono.',
    control: isInverted ? null : 'stereoWidth',
    excess: lossDb - 3,
  };
}

function sideFinding({ balanceDb }: StereoImage, span?: Span): Finding {
  const gapDb = Math.abs(balanceDb);
  const [weak, strong] = balanceDb > 0 ? ['right', 'left'] : ['left', 'right'];
  const isSilent = gapDb >= WEAK_SIDE_DB.silent;
  return {
    type: 'stereo',
    kind: isSilent ? 'silent-side' : 'weak-side',
    severity: span ? 'low' : severityOf(gapDb, WEAK_SIDE_DB.medium, WEAK_SIDE_DB.silent),
    span,
    title: `The ${weak} side ${span ? 'drops out' : isSilent ? 'is silent' : 'is much weaker'}`,
    note: isSilent ? `On headphones the sound is only in the ${strong} ear.` : `The sound leans to the ${strong}.`,
    evidence: `The ${weak} side is ${isSilent ? `over ${WEAK_SIDE_DB.silent} dB` : formatLevel(gapDb, 'dB')} under the ${strong}${span ? ` for ${formatLength(lengthOf(span))}` : ''}.`,
    fix: `Processing here cannot repair this. If it is not meant that way, ${isSilent ? `export the ${strong} side as mono` : 'centre the balance'} in an editor.`,
    control: null,
    excess: gapDb - WEAK_SIDE_DB.low,
  };
}

function bassFinding({ bassOutOfPhaseHz, monoLossDb }: BassReading): Finding {
  return {
    type: 'stereo',
    kind: 'bass-in-mono',
    severity: severityOf(monoLossDb, 5.5, 10),
    title: 'Bass is lost in mono',
    note: 'The low end thins out on one speaker or a subwoofer, and feels off-centre on headphones.',
    evidence: `Under ${formatHz(bassOutOfPhaseHz)} left and right cancel; in mono that bass loses ${formatLevel(monoLossDb, 'dB', 0)}.`,
    fix: 'Raise Mono bass to centre it. Auto Wash sets it for you.',
    control: 'monoBassHz',
    band: { centreHz: Math.round(bassOutOfPhaseHz / 2), widthOctaves: 2 },
    excess: monoLossDb - 3,
  };
}

/** `upper` is the image above any out-of-phase bass. */
export function stereoFindings(
  steps: readonly Step[],
  stepMs: number,
  bass: BassReading,
  upper: StereoImage,
): Finding[] {
  const whole = stereoImageOf(pooled(steps));
  /** Runs of audible steps that pass `isHit`, kept if they pass `isFault` as a whole, and merged. */
  const passages = (isHit: (image: StereoImage) => boolean, isFault: (run: TimedStep[]) => boolean): TimedStep[][] => {
    const hits = timed(steps, stepMs, (step) => {
      const image = stereoImageOf(step);
      return image.power > AUDIBLE_SHARE * whole.power && isHit(image);
    });
    return grouped(grouped(hits, BRIDGED_GAP_MS).filter(isFault).flat(), MERGE_GAP_MS, MOST_PASSAGES);
  };

  const findings: Finding[] = [];
  const isOnlyBass = bass.bassOutOfPhaseHz > 0 && upper.correlation >= 0;
  if (isOnlyBass) findings.push(bassFinding(bass));
  else if (whole.correlation < 0) findings.push(phaseFinding(whole));
  else {
    const runs = passages(
      (image) => image.correlation < 0,
      (run) =>
        OUT_OF_PHASE.some(({ correlation, ms }) => run.length * stepMs >= ms && imageOf(run).correlation < correlation),
    );
    findings.push(...runs.map((run) => phaseFinding(imageOf(run), spanOf(run))));
  }
  if (Math.abs(whole.balanceDb) >= WEAK_SIDE_DB.low) findings.push(sideFinding(whole));
  else {
    for (const side of [1, -1]) {
      const runs = passages(
        (image) => side * image.balanceDb >= DROPOUT.db,
        (run) => run.length * stepMs >= DROPOUT.ms,
      );
      findings.push(...runs.map((run) => sideFinding(imageOf(run), spanOf(run))));
    }
  }
  if (bass.bassOutOfPhaseHz > 0 && !isOnlyBass && whole.correlation > INVERTED_CORRELATION)
    findings.push(bassFinding(bass));
  return findings;
}
