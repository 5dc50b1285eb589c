import { beyondRepair, byLimit, graded, type Facts, type FaultRule, type FaultRules } from './rule';
import type { LevelKind } from '../analysis/level/schema';
import {
  HEADROOM_LIMIT_DB,
  LOUDNESS_RANGE_LUFS,
  PEAK_LIMIT_DBTP,
  SILENCE_DBFS,
  SILENCE_LIMIT_MS,
} from '../analysis/limits';
import { formatChange, formatLength, formatLevel } from '../model/wording';

type Recurring = Facts & { places: number };

const { min: QUIETEST, max: LOUDEST } = LOUDNESS_RANGE_LUFS;
const UNDER_SILENCE = `under ${formatLevel(SILENCE_DBFS, 'dBFS', 0)}`;

const often = (places: number): string => (places > 1 ? ` in ${places} places` : '');

function loudnessEvidence(lufs: number): string {
  return `It measures ${formatLevel(lufs, 'LUFS')}; the usual range is ${formatLevel(QUIETEST, '', 0)} to ${formatLevel(LOUDEST, 'LUFS', 0)}.`;
}

/** Gain moves silence across its threshold without trimming any, so it is never called fixed. */
function silentEnd(phrase: string, title: string, note: string): FaultRule {
  const figure = (excess: number): string => formatLength(SILENCE_LIMIT_MS + 1000 * excess);
  return {
    type: 'silence',
    phrase,
    words: ({ excess }) => ({
      title,
      note,
      evidence: `${figure(excess)} stays ${UNDER_SILENCE}.`,
      fix: 'Trim it in an editor. This app keeps the length of a track exactly as it is.',
    }),
    figure,
    severity: graded({ medium: 3, high: 18 }),
    treatment: null,
    judge: beyondRepair,
  };
}

export const LEVEL_FAULTS = {
  'true-peak': {
    type: 'peaks',
    phrase: 'peaks that are too high',
    words: ({ excess, places }: Recurring) => ({
      title: 'Peaks too high',
      note: 'The loudest instants can crackle on some players, and after a streaming service converts the file.',
      evidence: `Peaks pass ${formatLevel(PEAK_LIMIT_DBTP, 'dBTP', 0)}${often(places)}; the highest is ${formatChange(PEAK_LIMIT_DBTP + excess, 'dBTP')}.`,
      fix: 'Peak ceiling holds them down. Auto Wash and every preset do that.',
    }),
    figure: (excess) => formatChange(PEAK_LIMIT_DBTP + excess, 'dBTP'),
    severity: graded({ medium: 1, high: 3 }),
    treatment: { control: 'ceilingDbtp' },
    judge: byLimit,
    undo: `Lower Peak ceiling to ${formatLevel(PEAK_LIMIT_DBTP, 'dBTP', 0)}.`,
    matter: 'peaks',
  },
  'sample-peak': {
    type: 'headroom',
    phrase: 'peaks that are too high',
    words: ({ excess, places }: Recurring) => {
      const shownDb = Number((HEADROOM_LIMIT_DB - excess).toFixed(1));
      const room = shownDb === 0 ? 'at' : `${formatLevel(Math.abs(shownDb), 'dB')} ${shownDb > 0 ? 'under' : 'over'}`;
      return {
        title: shownDb > 0 ? 'Little headroom' : 'No headroom',
        note: 'Nothing is heard from this alone, but any boost in an editor or a player would push the track into distortion.',
        evidence: `Less than ${HEADROOM_LIMIT_DB} dB is left${often(places)}; the highest sample is ${room} full scale.`,
        fix: 'Peak ceiling makes room. Auto Wash and every preset do that.',
      };
    },
    figure: (excess) => formatChange(excess - HEADROOM_LIMIT_DB, 'dBFS'),
    severity: graded({ medium: 2, high: 7 }),
    treatment: { control: 'ceilingDbtp' },
    judge: byLimit,
    undo: `Lower Peak ceiling to ${formatLevel(PEAK_LIMIT_DBTP, 'dBTP', 0)}.`,
    matter: 'peaks',
  },
  loud: {
    type: 'loudness',
    phrase: 'a very high level',
    words: ({ excess }: Facts) => ({
      title: 'Very loud',
      note: 'It is tiring to listen to, and streaming services will turn it down anyway.',
      evidence: loudnessEvidence(LOUDEST + excess),
      fix: 'Loudness turns it down, and Auto Wash sets that for you. Punch that was squeezed out does not come back.',
    }),
    figure: (excess) => formatLevel(LOUDEST + excess, 'LUFS'),
    severity: graded({ medium: 1, high: 3 }),
    treatment: { control: 'targetLufs' },
    judge: byLimit,
  },
  quiet: {
    type: 'loudness',
    phrase: 'a low level',
    words: ({ excess }: Facts) => ({
      title: 'Too quiet',
      note: 'Listeners will have to turn it up, and whatever plays next will be too loud.',
      evidence: loudnessEvidence(QUIETEST - excess),
      fix: 'Loudness brings it up, and Auto Wash sets that for you.',
    }),
    figure: (excess) => formatLevel(QUIETEST - excess, 'LUFS'),
    severity: graded({ medium: 2, high: 10 }),
    treatment: { control: 'targetLufs' },
    judge: byLimit,
    undo: 'Raise Loudness, unless you were asked for a level this low.',
  },
  silent: {
    type: 'silence',
    phrase: 'no sound',
    words: () => ({
      title: 'No sound',
      note: 'Nothing can be heard in this file.',
      evidence: 'It has no loudness at all, however far it is turned up.',
      fix: 'Check that this is the right file, and that the microphone or the export was not muted.',
    }),
    figure: () => 'Silent',
    severity: () => 'high',
    treatment: null,
    judge: beyondRepair,
    nothingToClean: 'This file is silent, so there is nothing to clean.',
  },
  lead: silentEnd(
    'a silent start',
    'Silent start',
    'Listeners wait for the sound, and may think that it is not playing.',
  ),
  tail: silentEnd('a silent ending', 'Silent ending', 'There is dead air before whatever plays next.'),
} satisfies FaultRules<LevelKind>;
