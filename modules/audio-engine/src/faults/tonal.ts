import { byFall, graded, type Facts, type FaultRule, type FaultRules } from './rule';
import type { ToneKind } from '../analysis/tone/schema';
import type { Band, Content, IssueType } from '../model/analysis';
import { CONTROLS, type ControlId } from '../model/controls';
import { formatHz, formatLevel } from '../model/wording';

interface Tonal {
  type: IssueType;
  control: ControlId;
  phrase: string;
  title: string;
  passageTitle: string;
  heard: Record<Content, string>;
  /** Auto Wash's reason for its cut. */
  cause: string;
}

function tonal({ type, control, phrase, title, passageTitle, heard, cause }: Tonal): FaultRule<Facts & { band: Band }> {
  const { label } = CONTROLS[control];
  return {
    type,
    phrase,
    words: ({ excess, span, band }, content) => ({
      title: span ? passageTitle : title,
      note: `${heard[content]}${span ? ', more here than elsewhere' : ''}.`,
      evidence: `The sound around ${formatHz(band.centreHz)} is ${formatLevel(excess, 'dB')} past normal.`,
      fix: span
        ? `Loop it and listen. If it is not meant that way, raise ${label}.`
        : `Raise ${label}, which aims at that spot. Auto Wash sets it for you.`,
    }),
    figure: (excess) =>
      excess > 0 ? `${formatLevel(excess, 'dB')} past normal` : `${formatLevel(-excess, 'dB')} inside normal`,
    severity: graded({ over: 0.5, medium: 0.7, high: 6 }),
    treatment: {
      control,
      tune: ({ excess, band }) => ({
        wanted: excess,
        because: (db) =>
          `Cut ${type === 'mud' ? '' : 'up to '}${formatLevel(db, 'dB')} at ${formatHz(band?.centreHz ?? 0)}: ${cause}`,
      }),
    },
    passageTreatment: null,
    judge: byFall,
    undo: `Other cuts have left this range standing out. Ease them, or raise ${label}.`,
  };
}

export const TONAL_FAULTS = {
  mud: tonal({
    type: 'mud',
    control: 'mudCutDb',
    phrase: 'muddy low mids',
    title: 'Muddy low mids',
    passageTitle: 'Muddy passage',
    heard: {
      music: 'The mix sounds thick and boxy, and the instruments blur into one another',
      speech: 'The voice sounds boomy and boxy, which makes words harder to follow',
    },
    cause: 'the low mids were thick',
  }),
  presence: tonal({
    type: 'harshness',
    control: 'harshCutDb',
    phrase: 'a harsh edge',
    title: 'Harsh upper mids',
    passageTitle: 'Harsh passage',
    heard: {
      music: 'The sound has a hard, piercing edge that tires the ear when it is turned up',
      speech: 'The voice has a hard, piercing edge that tires the ear',
    },
    cause: 'the upper mids were piercing',
  }),
  brittle: tonal({
    type: 'harshness',
    control: 'harshCutDb',
    phrase: 'brittle highs',
    title: 'Brittle highs',
    passageTitle: 'Brittle passage',
    heard: {
      music: 'A glassy fizz sits on top of the music',
      speech: 'A thin, glassy fizz sits on top of the voice',
    },
    cause: 'the highs were brittle',
  }),
  sibilance: tonal({
    type: 'sibilance',
    control: 'deEssDb',
    phrase: 'sharp S sounds',
    title: 'Sharp S sounds',
    passageTitle: 'Passage with sharp S sounds',
    heard: {
      music: 'S and T sounds, or cymbals like them, spit out of the mix',
      speech: 'S and T sounds hiss and spit, most of all on headphones',
    },
    cause: 'S and T sounds were sharp',
  }),
} satisfies FaultRules<ToneKind>;
