import type { ToneFault } from './faults';
import type { TonePassage } from './passages';
import type { ToneReadings } from './readTone';
import type { Content, Issue } from '../../model/analysis';
import { formatHz, formatLevel } from '../../model/wording';
import { severityOf, type Finding } from '../issues/finding';

interface Wording extends Pick<Issue, 'type' | 'control' | 'title'> {
  passageTitle: string;
  heard: Record<Content, string>;
  remedy: string;
}

const WORDING: Record<ToneFault, Wording> = {
  mud: {
    type: 'mud',
    control: 'mudCutDb',
    title: 'Muddy low mids',
    passageTitle: 'Muddy passage',
    heard: {
      music: 'The mix sounds thick and boxy, and the instruments blur into one another',
      speech: 'The voice sounds boomy and boxy, which makes words harder to follow',
    },
    remedy: 'Mud cut',
  },
  presence: {
    type: 'harshness',
    control: 'harshCutDb',
    title: 'Harsh upper mids',
    passageTitle: 'Harsh passage',
    heard: {
      music: 'The sound has a hard, piercing edge that tires the ear when it is turned up',
      speech: 'The voice has a hard, piercing edge that tires the ear',
    },
    remedy: 'Harshness cut',
  },
  brittle: {
    type: 'harshness',
    control: 'harshCutDb',
    title: 'Brittle highs',
    passageTitle: 'Brittle passage',
    heard: {
      music: 'A glassy fizz sits on top of the music',
      speech: 'A thin, glassy fizz sits on top of the voice',
    },
    remedy: 'Harshness cut',
  },
  sibilance: {
    type: 'sibilance',
    control: 'deEssDb',
    title: 'Sharp S sounds',
    passageTitle: 'Passage with sharp S sounds',
    heard: {
      music: 'S and T sounds, or cymbals like them, spit out of the mix',
      speech: 'S and T sounds hiss and spit, most of all on headphones',
    },
    remedy: 'De-esser',
  },
};

/** A smaller cut than this is not heard. */
const LEAST_CUT_DB = 0.3;
const MEDIUM_CUT_DB = 0.7;
const HIGH_CUT_DB = 6;
/** A passage may differ from the rest on purpose, so it takes far more to call it a fault. */
const MEDIUM_PASSAGE_DB = 8;
const HIGH_PASSAGE_DB = 12;
const MOST_PASSAGES = 3;

function traitFinding(
  fault: ToneFault,
  { riseDb, excessDb, band }: ToneReadings[ToneFault],
  content: Content,
): Finding {
  const { type, control, title, heard, remedy } = WORDING[fault];
  const typical = content === 'music' ? 'a typical good mix' : 'a typical good voice recording';
  return {
    type,
    kind: fault,
    severity: severityOf(excessDb, MEDIUM_CUT_DB, HIGH_CUT_DB),
    title,
    note: `${heard[content]}.`,
    evidence: `The sound around ${formatHz(band.centreHz)} is about ${formatLevel(riseDb, 'dB', 0)} stronger than in ${typical}.`,
    fix: `Raise ${remedy}, which aims at that spot. Auto Wash sets it for you.`,
    control,
    band,
    excess: excessDb,
  };
}

function passageFinding({ fault, startMs, endMs, riseDb, excessDb, band }: TonePassage, content: Content): Finding {
  const { type, control, passageTitle, heard, remedy } = WORDING[fault];
  return {
    type,
    kind: fault,
    severity: severityOf(excessDb, MEDIUM_PASSAGE_DB, HIGH_PASSAGE_DB),
    span: { startMs, endMs },
    title: passageTitle,
    note: `${heard[content]}, more here than elsewhere.`,
    evidence: `The sound around ${formatHz(band.centreHz)} is ${formatLevel(riseDb, 'dB', 0)} stronger than in the rest of the track.`,
    fix: `Loop it and listen. If it is not meant that way, raise ${remedy}; that acts on the whole track.`,
    control,
    band,
    excess: excessDb,
  };
}

export function toneFindings(readings: ToneReadings, passages: TonePassage[], content: Content): Finding[] {
  return (Object.keys(WORDING) as ToneFault[]).flatMap((fault) => [
    ...(readings[fault].excessDb >= LEAST_CUT_DB ? [traitFinding(fault, readings[fault], content)] : []),
    ...passages
      .filter((passage) => passage.fault === fault && passage.excessDb > 0)
      .sort((a, b) => b.excessDb - a.excessDb)
      .slice(0, MOST_PASSAGES)
      .map((passage) => passageFinding(passage, content)),
  ]);
}
