// The test signals of EBU Tech 3341 and 3342. All are stereo, with the same sine in both channels.
import { concat, sine } from './signals';
import { gainToDb } from '../dsp/level';

/** 1 kHz, as one level after another. */
type ToneSteps = [dbfs: number, seconds: number][];

const stepsOf = (levels: number[], lengths: number[] = []): ToneSteps =>
  levels.map((dbfs, at) => [dbfs, lengths[at] ?? 20]);

export const LOUDNESS_CASES: { steps: ToneSteps; lufs: number }[] = [
  { steps: stepsOf([-23]), lufs: -23 },
  { steps: stepsOf([-33]), lufs: -33 },
  { steps: stepsOf([-36, -23, -36], [10, 60, 10]), lufs: -23 },
  { steps: stepsOf([-72, -36, -23, -36, -72], [10, 10, 60, 10, 10]), lufs: -23 },
  { steps: stepsOf([-26, -20, -26], [20, 20.1, 20]), lufs: -23 },
];

export const RANGE_CASES: { steps: ToneSteps; lu: number }[] = [
  { steps: stepsOf([-20, -30]), lu: 10 },
  { steps: stepsOf([-20, -15]), lu: 5 },
  { steps: stepsOf([-40, -20]), lu: 20 },
  { steps: stepsOf([-50, -35, -20, -35, -50]), lu: 15 },
];

export function steppedTone(steps: ToneSteps, sampleRate: number): Float32Array {
  return concat(
    steps.flatMap(([db, seconds]) =>
      new Array<Float32Array>(Math.round(seconds * 10)).fill(sine({ hz: 1000, db, seconds: 0.1, sampleRate })),
    ),
  );
}

interface PeakCase {
  amplitude: number;
  samplesPerCycle: number;
  phaseDegrees: number;
  dbtp: number;
}

export const TRUE_PEAK_CASES: PeakCase[] = [
  { amplitude: 0.5, samplesPerCycle: 4, phaseDegrees: 0, dbtp: -6 },
  { amplitude: 0.5, samplesPerCycle: 4, phaseDegrees: 45, dbtp: -6 },
  { amplitude: 0.5, samplesPerCycle: 6, phaseDegrees: 60, dbtp: -6 },
  { amplitude: 0.5, samplesPerCycle: 8, phaseDegrees: 67.5, dbtp: -6 },
  { amplitude: 1.41, samplesPerCycle: 4, phaseDegrees: 45, dbtp: 3 },
];

/** Faded, since a sudden start or end has a higher peak of its own. */
export function peakTone({ amplitude, samplesPerCycle, phaseDegrees }: PeakCase, sampleRate: number): Float32Array {
  const hz = sampleRate / samplesPerCycle;
  const tone = sine({ hz, db: gainToDb(amplitude), seconds: 0.5, sampleRate, phaseDegrees });
  return tone.map((sample, at) => sample * Math.min(1, at / 500, (tone.length - 1 - at) / 500));
}
