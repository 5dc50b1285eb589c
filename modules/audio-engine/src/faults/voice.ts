import { byFall, byLimit, graded, onceRepaired, type Facts, type FaultRules, type Remeasured } from './rule';
import type { VoiceKind } from '../analysis/voice/schema';
import { highestOf } from '../model/span';
import { formatLevel } from '../model/wording';

export const EVEN_VOICES_LU = 2;
/** Against the loudness of the voice. */
export const HEARD_POP_DB = -7;
/** Over the sound around it. */
export const HEARD_CLICK_DB = 8;

/** `count` is for the whole track. */
type Counted = Facts & { count: number };

const decibels = (db: number): string => formatLevel(Math.abs(db), 'dB', 0);
const voiceGap = (excess: number): string => `${formatLevel(Math.abs(EVEN_VOICES_LU + excess), 'dB')} apart`;
const popLevel = (excess: number): string =>
  `${decibels(HEARD_POP_DB + excess)} ${HEARD_POP_DB + excess < 0 ? 'under' : 'over'} the voice`;
const clickRise = (excess: number): string => `${decibels(Math.max(0, HEARD_CLICK_DB + excess))} over the sound`;
const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

function worstChange(measured: Remeasured[], figure: (excess: number) => string): string {
  const [before, after] = [highestOf(measured, ({ issue }) => issue.excess), highestOf(measured, (each) => each.after)];
  return `from ${figure(before)} to ${figure(after)}`;
}

export const VOICE_FAULTS = {
  'quiet-voice': {
    type: 'loudness',
    phrase: 'uneven voices',
    words: ({ excess }: Facts) => ({
      title: 'A quieter voice',
      note: 'One speaker is softer, or further from the microphone. Listeners will keep reaching for the volume.',
      evidence: `The speech here is ${decibels(EVEN_VOICES_LU + excess)} under the loudest voice.`,
      fix: 'Auto Wash brings the voices to one level.',
    }),
    figure: voiceGap,
    severity: graded({ medium: 2.5, high: 10 }),
    treatment: {
      repair: 'levelling',
      did: (measured) => `Brought the quiet and loud voices together, ${worstChange(measured, voiceGap)}.`,
    },
    judge: byLimit,
    leftOver: 'Raise Compression to even out the rest.',
    matter: 'voices',
  },
  pops: {
    type: 'noise',
    phrase: 'microphone pops',
    words: ({ excess, count }: Counted) => ({
      title: 'Pops',
      note: 'Breath from a P or B, or a knock, hits the microphone with a low thump.',
      evidence: `The recording has ${counted(count, 'pop')}; this one is ${popLevel(excess)}.`,
      fix: 'Auto Wash takes out each thump and leaves the word. Next time, speak past the microphone or use a pop filter.',
    }),
    figure: popLevel,
    severity: graded({ medium: 8, high: 18 }),
    treatment: {
      repair: 'pops',
      did: (measured, { detail }) =>
        `Softened ${counted(detail.traits.pops.length, 'pop')}, the strongest ${worstChange(measured, popLevel)}.`,
    },
    judge: byFall,
    leftOver: 'Raise Low cut if you still hear them.',
    matter: 'pops',
  },
  click: {
    type: 'noise',
    phrase: 'a stray click',
    words: ({ excess, count }: Counted) => ({
      title: count === 1 ? 'A stray click' : 'Stray clicks',
      note: 'A sharp tick, as a bad edit or a loose cable leaves.',
      evidence: `It stands ${clickRise(excess)} around it.`,
      fix: 'Auto Wash fills it in from the sound around it.',
    }),
    figure: clickRise,
    severity: graded({ medium: 4, high: 22 }),
    treatment: {
      repair: 'pops',
      did: (measured, { detail }) =>
        `Filled in ${counted(detail.traits.clicks.length, 'click')}, ${worstChange(measured, clickRise)}.`,
    },
    // A limiter hides a click from the meter by turning the sound around it down.
    judge: onceRepaired(byLimit),
    matter: 'clicks',
  },
} satisfies FaultRules<VoiceKind>;
