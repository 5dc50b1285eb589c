import { LOUDNESS_RANGE_LUFS, PEAK_LIMIT_DBTP } from './limits';

export interface Meter {
  id: 'integratedLufs' | 'truePeakDbtp' | 'crestDb' | 'correlation';
  label: string;
  unit: string;
  digits: number;
  /** The ends of the scale. A reading can lie beyond them. */
  min: number;
  max: number;
  good: [number, number];
  explanation: string;
  /** A word or two. */
  describe(value: number): string;
}

const { min: QUIETEST, max: LOUDEST } = LOUDNESS_RANGE_LUFS;
const CREST_DB = { min: 9, max: 24 };
const SAFE_CORRELATION = 0.2;

export const METERS: Meter[] = [
  {
    id: 'integratedLufs',
    label: 'Loudness',
    unit: 'LUFS',
    digits: 1,
    min: -36,
    max: 0,
    good: [QUIETEST, LOUDEST],
    explanation:
      'How loud the whole track feels. Closer to zero is louder. Streaming services play music at about −14, and podcasts sit near −16.',
    describe: (lufs) => (lufs < QUIETEST ? 'Quiet' : lufs > LOUDEST ? 'Very loud' : 'Good'),
  },
  {
    id: 'truePeakDbtp',
    label: 'True peak',
    unit: 'dBTP',
    digits: 1,
    min: -18,
    max: 3,
    good: [-18, PEAK_LIMIT_DBTP],
    explanation:
      'The highest instant of the wave. Above 0 it distorts. Staying at −1 or lower leaves room for the conversion that streaming services do.',
    describe: (dbtp) => (dbtp > 0 ? 'Too high' : dbtp > PEAK_LIMIT_DBTP ? 'Tight' : 'Safe'),
  },
  {
    id: 'crestDb',
    label: 'Crest',
    unit: 'dB',
    digits: 1,
    min: 0,
    max: 30,
    good: [CREST_DB.min, CREST_DB.max],
    explanation:
      'How far the peaks stand above the average level. A low number sounds squashed and tiring; a very high one means a few spikes over a quiet track.',
    describe: (db) => (db < CREST_DB.min ? 'Squashed' : db > CREST_DB.max ? 'Spiky' : 'Lively'),
  },
  {
    id: 'correlation',
    label: 'Correlation',
    unit: '',
    digits: 2,
    min: -1,
    max: 1,
    good: [SAFE_CORRELATION, 1],
    explanation:
      'How alike left and right are. 1 is mono, and lower is wider. Under 0 the two sides cancel, so parts vanish on a phone speaker.',
    describe: (correlation) => {
      if (correlation < 0) return 'Out of phase';
      return correlation < SAFE_CORRELATION ? 'Very wide' : correlation > 0.995 ? 'Mono' : 'Good';
    },
  },
];
