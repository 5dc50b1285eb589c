import {
  beyondRepair,
  byLimit,
  HEARD_DB,
  onceRepaired,
  type Facts,
  type FaultRule,
  type FaultRules,
  type Treatment,
} from './rule';
import type { ClippingKind } from '../analysis/clipping/schema';
import { sum } from '../dsp/statistics';
import type { Severity } from '../model/analysis';
import { formatChange, formatLevel } from '../model/wording';

/** The excess is the number of clipped samples, in dB. How dense they are decides the severity. */
type Clipped = Facts & { severity: Severity; places: number; levelDb: number };

function sampleCount(...excesses: number[]): string {
  const samples = sum(excesses.map((excess) => (excess > 0 ? Math.round(10 ** (excess / 10)) : 0)));
  return `${String(samples).replace(/\B(?=(\d{3})+$)/g, ',')} samples`;
}

const REBUILD: Treatment = {
  repair: 'clipping',
  did: (measured) =>
    `Rebuilt the cut-off tops by estimate: ${sampleCount(...measured.map(({ issue }) => issue.excess))} were flat.`,
};

const where = (places: number): string => (places > 1 ? `, in ${places} places` : '');

/** A rebuilt top is an estimate, so it is never called fixed. */
function cutOff(title: string, level: (levelDb: number) => string): FaultRule<Clipped> {
  return {
    type: 'clipping',
    phrase: 'clipping',
    words: ({ excess, severity, places, levelDb }) => ({
      title,
      note:
        severity === 'low'
          ? 'A few peaks were cut off flat. They are short enough that you may not hear them.'
          : 'The tops of the wave were cut off flat, which is heard as crackle or gritty distortion.',
      evidence: `${sampleCount(excess)} are cut off at ${level(levelDb)}${where(places)}.`,
      fix: 'Auto Wash rebuilds the tops by estimate. If you can, record or export it again at a lower level.',
    }),
    figure: sampleCount,
    severity: ({ severity }) => severity,
    treatment: REBUILD,
    judge: onceRepaired(({ issue, after }) => (issue.excess - after < HEARD_DB ? 'unchanged' : 'improved')),
    leftOver:
      'The rebuilt tops are an estimate. If you still hear crackle, record or export it again at a lower level.',
  };
}

export const CLIPPING_FAULTS = {
  'flat-tops': cutOff('Clipping', () => 'full scale'),
  'turned-down': cutOff('Clipping, turned down afterwards', (levelDb) => formatLevel(levelDb, 'dBFS')),
  'slight-clipping': {
    type: 'clipping',
    phrase: 'a few clipped peaks',
    words: ({ excess, places }: Clipped) => ({
      title: 'A few clipped peaks',
      note: 'They are too short to be heard. Loud masters often have some.',
      evidence: `${sampleCount(excess)} are cut off${where(places)}.`,
      fix: 'Nothing needs to be done.',
    }),
    figure: sampleCount,
    severity: () => 'low',
    treatment: null,
    judge: beyondRepair,
  },
  overs: {
    type: 'clipping',
    phrase: 'peaks that are too high',
    words: ({ excess, severity, places, levelDb }: Clipped) => ({
      title: severity === 'low' ? 'Stray peaks at full scale' : 'Louder than full scale',
      note:
        severity === 'low'
          ? 'A few peaks run into the limit of what can be played. You are unlikely to hear it, and loud MP3 and AAC files often do this.'
          : 'The wave is bigger than any player can put out, so it crackles and distorts on playback.',
      evidence: `${sampleCount(excess)} reach full scale${where(places)}; the highest is at ${formatChange(levelDb, 'dBFS')}.`,
      fix: 'Peak ceiling brings these peaks down whole. Auto Wash and every preset do that.',
    }),
    figure: sampleCount,
    severity: ({ severity }: Clipped) => severity,
    treatment: { control: 'ceilingDbtp' },
    judge: byLimit,
    matter: 'peaks',
  },
} satisfies FaultRules<ClippingKind>;
