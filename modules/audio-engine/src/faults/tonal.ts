import {
  byFall,
  graded,
  HEARD_DB,
  type Facts,
  type FaultRule,
  type FaultRules,
  type Remeasured,
  type Tuning,
} from './rule';
import type { ToneKind } from '../analysis/tone/schema';
import type { Band, Content, Issue, IssueType, TrackProfile } from '../model/analysis';
import { CONTROLS, snapControl, type ControlId } from '../model/controls';
import { REPAIRS } from '../model/repairs';
import { highestOf } from '../model/span';
import { formatHz, formatLevel, formatTime } from '../model/wording';

interface Tonal {
  type: IssueType;
  control: ControlId;
  phrase: string;
  title: string;
  passageTitle: string;
  heard: Record<Content, string>;
  /** Auto Wash's reason for its cut: what was how. */
  cause: [subject: string, fault: string];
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
    cause: ['the low mids', 'thick'],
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
    cause: ['the upper mids', 'piercing'],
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
    cause: ['the highs', 'brittle'],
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
    cause: ['S and T sounds', 'sharp'],
  },
};

/** One step of a control. A larger one would be a cliff between no cut and the first. */
const LEAST_EXCESS_DB = 0.1;
/** A little over 1, since a bell is at its full depth only in the middle of the band. */
const CUT_PER_DB = 1.25;
/** A slighter fault of the whole track gets no card: its cut would move the band by less than is heard. */
const CARDED_EXCESS_DB = 1.2;
/** A marked passage stands far over its track, so its cut starts where it is heard. It may be meant, so it is only eased. */
const PASSAGE_CUT_DB = { least: 2, most: 5 };

const grade = graded({ over: LEAST_EXCESS_DB, medium: HEARD_DB / CUT_PER_DB, high: 4 });
const decibels = (db: number): string => formatLevel(db, 'dB');

/** The cut that a fault of the whole track calls for. Within normal it is negative: the room that is left. */
export function cutFor(kind: ToneKind, excessDb: number): number {
  return Math.min(CUT_PER_DB * excessDb, CONTROLS[TONAL[kind].control].max);
}

export function passageCutFor(excessDb: number): number {
  return Math.min(PASSAGE_CUT_DB.least + CUT_PER_DB * excessDb, PASSAGE_CUT_DB.most);
}

/**
 * What Auto Wash asks of a control; `null` for nothing. Harshness cut serves a hard edge and brittle highs, and a fault
 * too slight for a card is cut too, so that the first card comes with no cliff.
 */
export function tonalTuning(control: ControlId, { issues, detail }: TrackProfile): Tuning | null {
  const cuts = (Object.keys(TONAL) as ToneKind[]).flatMap((kind) => {
    const issue = issues.find((found) => found.kind === kind && found.wholeTrack);
    const { excessDb, centreHz } = issue?.band ? { ...issue.band, excessDb: issue.excess } : detail.traits.tone[kind];
    const isSlight = excessDb > LEAST_EXCESS_DB && excessDb < CARDED_EXCESS_DB;
    if (TONAL[kind].control !== control || !(issue || isSlight)) return [];
    const [subject, fault] = TONAL[kind].cause;
    const db = cutFor(kind, excessDb);
    const amount = `${decibels(snapControl(control, db))} at ${formatHz(centreHz)}`;
    return { db, amount, cause: `${subject} were ${isSlight ? 'slightly ' : ''}${fault}` };
  });
  if (cuts.length === 0) return null;
  const all = (part: 'amount' | 'cause'): string => cuts.map((cut) => cut[part]).join(' and ');
  return {
    wanted: highestOf(cuts, ({ db }) => db),
    because: () => `Cut ${control === 'mudCutDb' ? '' : 'up to '}${all('amount')}: ${all('cause')}`,
  };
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
    severity: (facts) => (facts.span || facts.excess >= CARDED_EXCESS_DB ? grade(facts) : null),
    treatment: {
      control,
      tune: (_issue, profile) => tonalTuning(control, profile)!,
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
