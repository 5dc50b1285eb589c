import {
  byLimit,
  graded,
  severityOf,
  type Facts,
  type FaultRule,
  type FaultRules,
  type Remeasured,
  type Treatment,
} from './rule';
import type { StereoKind } from '../analysis/stereo/schema';
import { dbToGain } from '../dsp/level';
import { formatControl } from '../model/controls';
import type { RepairId } from '../model/repairs';
import { lengthOf } from '../model/span';
import { formatHz, formatLength, formatLevel, formatTime } from '../model/wording';

/** What two unrelated channels lose when they are played as one. */
export const NORMAL_MONO_LOSS_DB = 3;
export const WEAK_SIDE_DB = { low: 6, medium: 9, silent: 30 };
export const NARROWED_SIDE_DB = -2;

type Phase = Facts & { correlation: number };
type Balance = Facts & { weakSide: 'left' | 'right' };

/** Past this a figure says only how quiet the noise is. */
const upToSilent = (db: number): string =>
  db >= WEAK_SIDE_DB.silent ? `over ${WEAK_SIDE_DB.silent} dB` : formatLevel(Math.max(0, db), 'dB');
const monoLoss = (excess: number): string => `${upToSilent(NORMAL_MONO_LOSS_DB + excess)} lost in mono`;
const sidesApart = (excess: number): string => `${upToSilent(WEAK_SIDE_DB.low + excess)} apart`;

function phaseWords({ excess, correlation }: Phase): { note: string; evidence: string } {
  const lossDb = NORMAL_MONO_LOSS_DB + excess;
  const loss = lossDb > 30 ? 'almost nothing is left' : `it loses ${formatLevel(lossDb, 'dB')}`;
  return {
    note: 'Left and right work against each other. It sounds hollow on headphones, and thin or gone on a phone speaker.',
    evidence: `The correlation is ${formatLevel(correlation, '', 2)}; played in mono, ${loss}.`,
  };
}

function placesOf(measured: Remeasured[]): string {
  const [{ issue }] = measured;
  if (issue.wholeTrack) return '';
  return measured.length > 1 ? ` in ${measured.length} passages` : ` at ${formatTime(issue.startMs)}`;
}

/** Its sentence gives the figures of the worst issue. */
function repairBy(repair: RepairId, deed: string, figure: FaultRule['figure']): Treatment {
  return {
    repair,
    did: (measured) =>
      `${deed}${placesOf(measured)}: from ${figure(measured[0].issue.excess)} to ${figure(measured[0].after)}.`,
  };
}

function balanceWords({ excess, span, weakSide }: Balance): { note: string; evidence: string } {
  const strong = weakSide === 'left' ? 'right' : 'left';
  const isOneSided = span || WEAK_SIDE_DB.low + excess >= WEAK_SIDE_DB.silent;
  return {
    note: isOneSided ? `On headphones the sound is only in the ${strong} ear.` : `The sound leans to the ${strong}.`,
    evidence: `The two sides are ${sidesApart(excess)}${span ? ` for ${formatLength(lengthOf(span))}` : ''}.`,
  };
}

const BALANCE = { type: 'stereo', figure: sidesApart, judge: byLimit } as const;

export const STEREO_FAULTS = {
  'out-of-phase': {
    type: 'stereo',
    phrase: 'sound that cancels in mono',
    words: (facts: Phase) => ({
      ...phaseWords(facts),
      title: facts.span ? 'Out-of-phase passage' : 'Out of phase',
      fix: facts.span
        ? 'Auto Wash puts this passage in phase, and leaves the rest alone.'
        : 'Lower Stereo width until it holds up in mono. Auto Wash sets it for you.',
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
    passageTreatment: repairBy('passages', 'Put left and right in phase', monoLoss),
    judge: byLimit,
    undo: 'Lower Stereo width.',
  },
  inverted: {
    type: 'stereo',
    phrase: 'an inverted side',
    words: (facts: Phase) => ({
      ...phaseWords(facts),
      title: 'One side is inverted',
      fix: 'Auto Wash turns that side back. If it happens again, check the cable that recorded it.',
    }),
    figure: monoLoss,
    severity: () => 'high',
    treatment: repairBy('channels', 'Turned the inverted side back', monoLoss),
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
  'silent-side': {
    ...BALANCE,
    phrase: 'a silent side',
    words: (facts: Balance) => ({
      ...balanceWords(facts),
      title: `The ${facts.weakSide} side ${facts.span ? 'drops out' : 'is silent'}`,
      fix: facts.span
        ? 'Music is often panned like this on purpose, so Auto Wash leaves it. If it was not, export the mix again.'
        : 'Auto Wash puts the sound on both sides.',
    }),
    severity: ({ span }) => (span ? 'low' : 'high'),
    treatment: repairBy('channels', 'Put the sound on both sides', sidesApart),
    passageTreatment: null,
  },
  'weak-side': {
    ...BALANCE,
    phrase: 'a weak side',
    words: (facts: Balance) => ({
      ...balanceWords(facts),
      title: `The ${facts.weakSide} side is much weaker`,
      fix: 'Auto Wash centres the sound.',
    }),
    severity: ({ excess }) => severityOf(WEAK_SIDE_DB.low + excess, WEAK_SIDE_DB.medium, WEAK_SIDE_DB.silent),
    treatment: repairBy('channels', 'Evened out left and right', sidesApart),
    undo: 'Lower Stereo width.',
  },
  'one-sided-passage': {
    ...BALANCE,
    phrase: 'a side that drops out',
    words: (facts: Balance) => ({
      ...balanceWords(facts),
      title: `The ${facts.weakSide} side drops out`,
      fix: 'Auto Wash puts the voice on both sides there.',
    }),
    severity: () => 'medium',
    treatment: repairBy('channels', 'Put the voice on both sides', sidesApart),
  },
  'split-voices': {
    ...BALANCE,
    phrase: 'one voice on each side',
    words: ({ excess }: Facts) => ({
      title: 'One voice on each side',
      note: 'On headphones each speaker is in one ear, and with a single earbud one of them is missing.',
      evidence: `While someone speaks, the two sides are ${sidesApart(excess)}.`,
      fix: 'Auto Wash centres both voices, at one level.',
    }),
    severity: graded({ medium: 6, high: 18 }),
    treatment: repairBy('channels', 'Centred both voices, and brought left and right together', sidesApart),
  },
} satisfies FaultRules<StereoKind>;
