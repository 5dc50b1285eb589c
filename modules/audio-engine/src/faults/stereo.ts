import { beyondRepair, byLimit, graded, severityOf, type Facts, type FaultRule, type FaultRules } from './rule';
import type { StereoKind } from '../analysis/stereo/schema';
import { dbToGain } from '../dsp/level';
import { formatControl } from '../model/controls';
import { lengthOf } from '../model/span';
import { formatHz, formatLength, formatLevel } from '../model/wording';

/** What two unrelated channels lose when they are played as one. */
export const NORMAL_MONO_LOSS_DB = 3;
export const WEAK_SIDE_DB = { low: 6, medium: 9, silent: 30 };
const NARROWED_SIDE_DB = -2;

type Phase = Facts & { correlation: number };
type Balance = Facts & { weakSide: 'left' | 'right' };

const monoLoss = (excess: number): string =>
  `${formatLevel(Math.max(0, NORMAL_MONO_LOSS_DB + excess), 'dB')} lost in mono`;

function phaseWords({ excess, correlation }: Phase): { note: string; evidence: string } {
  const lossDb = NORMAL_MONO_LOSS_DB + excess;
  const loss = lossDb > 30 ? 'almost nothing is left' : `it loses ${formatLevel(lossDb, 'dB')}`;
  return {
    note: 'Left and right work against each other. It sounds hollow on headphones, and thin or gone on a phone speaker.',
    evidence: `The correlation is ${formatLevel(correlation, '', 2)}; played in mono, ${loss}.`,
  };
}

function lopsided(isSilent: boolean): FaultRule<Balance> {
  return {
    type: 'stereo',
    phrase: isSilent ? 'a silent side' : 'a weak side',
    words: ({ excess, span, weakSide }) => {
      const strong = weakSide === 'left' ? 'right' : 'left';
      const gap = isSilent ? `over ${WEAK_SIDE_DB.silent} dB` : formatLevel(WEAK_SIDE_DB.low + excess, 'dB');
      return {
        title: `The ${weakSide} side ${span ? 'drops out' : isSilent ? 'is silent' : 'is much weaker'}`,
        note: isSilent ? `On headphones the sound is only in the ${strong} ear.` : `The sound leans to the ${strong}.`,
        evidence: `The ${weakSide} side is ${gap} under the ${strong}${span ? ` for ${formatLength(lengthOf(span))}` : ''}.`,
        fix: `If it is not meant that way, ${isSilent ? `export the ${strong} side as mono` : 'centre the balance'} in an editor.`,
      };
    },
    figure: (excess) => `${formatLevel(WEAK_SIDE_DB.low + excess, 'dB')} apart`,
    severity: ({ excess, span }) =>
      span ? 'low' : severityOf(WEAK_SIDE_DB.low + excess, WEAK_SIDE_DB.medium, WEAK_SIDE_DB.silent),
    treatment: null,
    judge: isSilent ? beyondRepair : byLimit,
  };
}

export const STEREO_FAULTS = {
  'out-of-phase': {
    type: 'stereo',
    phrase: 'sound that cancels in mono',
    words: (facts: Phase) => ({
      ...phaseWords(facts),
      title: facts.span ? 'Out-of-phase passage' : 'Out of phase',
      fix: `Lower Stereo width until it holds up in mono.${facts.span ? '' : ' Auto Wash sets it for you.'}`,
    }),
    figure: monoLoss,
    severity: ({ correlation, span }: Phase) => severityOf(-correlation, span ? 0.5 : 0.1, span ? 0.8 : 0.5),
    treatment: {
      control: 'stereoWidth',
      tune: (_issue, { detail }) => ({
        wanted: dbToGain(NARROWED_SIDE_DB - Math.max(0, detail.traits.sideToMidDb ?? 0)),
        because: (width) =>
          `Narrowed to ${formatControl('stereoWidth', width)}: so wide an image would thin out on one speaker`,
      }),
    },
    passageTreatment: null,
    judge: byLimit,
    undo: 'Lower Stereo width.',
  },
  inverted: {
    type: 'stereo',
    phrase: 'an inverted side',
    words: (facts: Phase) => ({
      ...phaseWords(facts),
      title: 'One side is inverted',
      fix: 'Flip the polarity of one channel in an editor, or check the cable that recorded it.',
    }),
    figure: monoLoss,
    severity: () => 'high',
    treatment: null,
    judge: byLimit,
  },
  'bass-in-mono': {
    type: 'stereo',
    phrase: 'bass that cancels in mono',
    words: ({ excess, underHz }: Facts & { underHz: number }) => ({
      title: 'Bass is lost in mono',
      note: 'The low end thins out on one speaker or a subwoofer, and feels off-centre on headphones.',
      evidence: `Under ${formatHz(underHz)} left and right cancel; in mono that bass loses ${formatLevel(NORMAL_MONO_LOSS_DB + excess, 'dB', 0)}.`,
      fix: 'Raise Mono bass to centre it. Auto Wash sets it for you.',
    }),
    figure: monoLoss,
    severity: graded({ medium: 2.5, high: 7 }),
    treatment: {
      control: 'monoBassHz',
      tune: (_issue, { detail }) => ({
        wanted: detail.traits.bassOutOfPhaseHz,
        because: (hz) => `Centred the bass below ${hz} Hz: it was out of phase, and would vanish on one speaker`,
      }),
    },
    judge: byLimit,
    undo: 'Lower Stereo width, or raise Mono bass.',
  },
  'silent-side': lopsided(true),
  'weak-side': lopsided(false),
} satisfies FaultRules<StereoKind>;
