import { byFall, graded, HEARD_DB, type Facts, type FaultRule, type FaultRules, type Remeasured } from './rule';
import type { ToneKind } from '../analysis/tone/schema';
import type { Band, Content, Issue, IssueType, TrackProfile } from '../model/analysis';
import { CONTROLS, snapControl, type ControlId } from '../model/controls';
import { REPAIRS } from '../model/repairs';
import { formatHz, formatLevel, formatTime } from '../model/wording';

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

const TONAL: Record<ToneKind, Tonal> = {
  mud: {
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
  },
  presence: {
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
  },
  brittle: {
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
  },
  sibilance: {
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
  },
};

/** One step of a control. A larger one would be a cliff between no cut and the first. */
const LEAST_EXCESS_DB = 0.1;
/** A little over 1, since a bell is at its full depth only in the middle of the band. */
const CUT_PER_DB = 1.25;
/** A marked passage stands far over its track, so its cut starts where it is heard. It may be meant, so it is only eased. */
const PASSAGE_CUT_DB = { least: 2, most: 5 };

const decibels = (db: number): string => formatLevel(db, 'dB');

/** The cut that a fault of the whole track calls for. Within normal it is negative: the room that is left. */
export function cutFor(kind: ToneKind, excessDb: number): number {
  return Math.min(CUT_PER_DB * excessDb, CONTROLS[TONAL[kind].control].max);
}

export function passageCutFor(excessDb: number): number {
  return Math.min(PASSAGE_CUT_DB.least + CUT_PER_DB * excessDb, PASSAGE_CUT_DB.most);
}

/** Every cut that a control makes: Harshness cut has one for a hard edge and one for brittle highs. */
function describeCuts(control: ControlId, { issues }: TrackProfile): string {
  const cuts = (Object.keys(TONAL) as ToneKind[]).flatMap((kind) => {
    const issue = issues.find((found) => found.kind === kind && found.control === control && found.wholeTrack);
    if (!issue) return [];
    const depth = decibels(snapControl(control, cutFor(kind, issue.excess)));
    return { amount: `${depth} at ${placeOf(issue)}`, cause: TONAL[kind].cause };
  });
  const all = (part: 'amount' | 'cause'): string => cuts.map((cut) => cut[part]).join(' and ');
  return `Cut ${control === 'mudCutDb' ? '' : 'up to '}${all('amount')}: ${all('cause')}`;
}

function placeOf({ band }: Issue): string {
  return formatHz(band?.centreHz ?? 0);
}

function describePassage({ issue, after }: Remeasured): string {
  const fall = decibels(Math.max(0, issue.excess - after));
  return `${issue.title} at ${formatTime(issue.startMs)}: eased by ${fall} around ${placeOf(issue)}.`;
}

function tonal(kind: ToneKind): FaultRule<Facts & { band: Band }> {
  const { type, control, phrase, title, passageTitle, heard } = TONAL[kind];
  const { label } = CONTROLS[control];
  return {
    type,
    phrase,
    words: ({ excess, span, band }, content) => ({
      title: span ? passageTitle : title,
      note: `${heard[content]}${span ? ', more here than elsewhere' : ''}.`,
      evidence:
        `The sound around ${formatHz(band.centreHz)} is ${decibels(excess)} past what is normal ` +
        (span ? 'within one track.' : `for ${content === 'music' ? 'a finished mix' : 'a recorded voice'}.`),
      fix: span
        ? `Auto Wash eases just this passage. If it is meant that way, switch off ${REPAIRS.passages.label}.`
        : `Raise ${label}, which aims at that spot. Auto Wash sets it for you.`,
    }),
    figure: (excess) =>
      `${Math.abs(excess) < LEAST_EXCESS_DB ? 'just' : decibels(Math.abs(excess))} ${excess > 0 ? 'past' : 'inside'} normal`,
    severity: graded({ over: LEAST_EXCESS_DB, medium: HEARD_DB / CUT_PER_DB, high: 4 }),
    treatment: {
      control,
      tune: ({ excess }, profile) => ({ wanted: cutFor(kind, excess), because: () => describeCuts(control, profile) }),
    },
    passageTreatment: {
      repair: 'passages',
      control,
      did: (measured) =>
        [...measured]
          .sort((a, b) => a.issue.startMs - b.issue.startMs)
          .map(describePassage)
          .join(' '),
    },
    judge: byFall,
    undo: `This range stands out more than it did in the source. Raise ${label} if you hear it.`,
  };
}

export const TONAL_FAULTS = {
  mud: tonal('mud'),
  presence: tonal('presence'),
  brittle: tonal('brittle'),
  sibilance: tonal('sibilance'),
} satisfies FaultRules<ToneKind>;
