import {
  beyondRepair,
  byFall,
  graded,
  onceRepaired,
  type Facts,
  type FaultRule,
  type FaultRules,
  type Remeasured,
} from './rule';
import { HUM_UNDER_DB, NOISE_UNDER_DB } from '../analysis/limits';
import type { Hum, NoiseKind } from '../analysis/noise/schema';
import type { Content } from '../model/analysis';
import { formatHz, formatLevel } from '../model/wording';

/** With a line above this, hum is heard as a buzz. */
const BUZZ_HZ = 500;
const WANTED: Record<Content, string> = { speech: 'the voice', music: 'the music' };

/** "21 dB under", for an excess over a limit that lies `limitDb` under the track's loudness. */
function distance(limitDb: number): (excess: number) => string {
  return (excess) => `${formatLevel(Math.abs(limitDb - excess), 'dB', 0)} ${excess > limitDb ? 'over' : 'under'}`;
}

const noiseFigure = distance(NOISE_UNDER_DB);
const humFigure = distance(HUM_UNDER_DB);

function fromTo([{ issue, after }]: Remeasured[], figure: (excess: number) => string, content: Content): string {
  return `from ${figure(issue.excess)} ${WANTED[content]} to ${figure(after)}.`;
}

function nothingButNoise(fix: string): Omit<FaultRule<Facts & { lufs: number }>, 'severity'> {
  return {
    type: 'noise',
    phrase: 'nothing but noise',
    words: ({ lufs }) => ({
      title: 'Only noise',
      note: 'There is no voice or music in this file, only a steady noise such as a room or a fan.',
      evidence: `It stays near ${formatLevel(lufs, 'LUFS', 0)} from start to end, with no words or notes above it.`,
      fix,
    }),
    figure: () => 'Only noise',
    treatment: null,
    judge: beyondRepair,
  };
}

export const NOISE_FAULTS = {
  background: {
    type: 'noise',
    phrase: 'background noise',
    words: ({ excess }: Facts) => ({
      title: 'Background noise',
      note: 'Hiss, a fan or the room is heard behind the voice, most of all between the words.',
      evidence: `In the pauses, the noise is ${noiseFigure(excess)} the voice; a clean recording has ${NOISE_UNDER_DB} dB or more.`,
      fix: 'Noise reduction lowers it and leaves a little of the room. Auto Wash switches that on.',
    }),
    figure: noiseFigure,
    severity: graded({ medium: 4, high: 15 }),
    treatment: {
      repair: 'noise',
      did: (measured, { content }) => `Took the background noise ${fromTo(measured, noiseFigure, content)}`,
    },
    judge: byFall,
    leftOver:
      'Voice Clean and Deep Clean take the most. Beyond that, record nearer the microphone or in a quieter place.',
  },
  hum: {
    type: 'noise',
    phrase: 'mains hum',
    words: ({ excess, hum: { hz, lines } }: Facts & { hum: Hum }, content) => {
      const [lowestHz, highestHz] = [lines[0], lines[lines.length - 1]].map(({ harmonic }) => harmonic * hz);
      const tones =
        lines.length === 1
          ? `A steady tone at ${formatLevel(lowestHz, 'Hz')} is`
          : `${lines.length} steady tones, at multiples of ${formatLevel(hz, 'Hz')} up to ${formatHz(highestHz)}, are`;
      return {
        title: highestHz > BUZZ_HZ ? 'Mains buzz' : 'Mains hum',
        note: 'A drone from the power supply, a lamp or a cable runs through the recording.',
        evidence: `${tones} ${humFigure(excess)} ${WANTED[content]}.`,
        fix: `Hum removal takes out those tones and leaves ${WANTED[content]} as it is. Auto Wash switches that on.`,
      };
    },
    figure: humFigure,
    severity: graded({ medium: 10, high: 25 }),
    treatment: {
      repair: 'hum',
      did: (measured, { content }) => `Took the mains hum ${fromTo(measured, humFigure, content)}`,
    },
    // Noise reduction clears the pauses of it, but not the words.
    judge: onceRepaired(byFall),
    leftOver:
      'The rest cannot be told from the noise around it. Next time, keep the cables away from chargers and lamps.',
  },
  'only-noise': {
    ...nothingButNoise('Check that this is the right file, and that the right microphone was recording.'),
    severity: () => 'high',
    nothingToClean: 'This file is only noise, so there is nothing to clean or to make louder.',
  },
  // Loud enough to be meant, as rain for a film or a test signal is.
  'steady-noise': {
    ...nothingButNoise('If that is the sound you want, it can be mastered like any other. If not, check the file.'),
    severity: () => 'medium',
  },
} satisfies FaultRules<NoiseKind>;
