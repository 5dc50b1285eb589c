// Short synthetic tracks for the detectors' tests.
import { analyzed } from './analyzed';
import { concat, sine, whiteNoise } from './signals';
import { clamp } from '../dsp/level';
import type { Issue, IssueType, TrackReport } from '../model/analysis';

export const RATE = 32000;

export const tone = (db: number, seconds: number, hz = 1000): Float32Array =>
  sine({ hz, db, seconds, sampleRate: RATE });
export const silence = (seconds: number): Float32Array => new Float32Array(seconds * RATE);
export const scaled = (signal: Float32Array, gain: number): Float32Array => signal.map((sample) => sample * gain);
export const cutOff = (seconds: number): Float32Array => tone(6, seconds, 217).map((sample) => clamp(sample, -1, 1));
export const clippedAtTwo = concat([tone(-14, 2), cutOff(0.3), tone(-14, 2)]);

/** Noise that falls towards the highs about as music does. */
export function musicLike(seconds: number, seed = 1): Float32Array {
  const states = [0, 0, 0];
  return whiteNoise(seconds * RATE, -3, seed).map((sample) => {
    [0.02, 0.2].forEach((rate, at) => (states[at] += rate * (sample - states[at])));
    return (states[2] += 0.5 * (3 * states[0] + 0.7 * states[1] - states[2]));
  });
}

export const reportOn = (...channels: Float32Array[]): TrackReport => analyzed({ channels, sampleRate: RATE });
export const issuesOf = (report: TrackReport, type: IssueType): Issue[] =>
  report.issues.filter((issue) => issue.type === type);
export const briefly = (issues: Issue[]): unknown[][] =>
  issues.map(({ kind, severity, startMs, endMs }) => [kind, severity, startMs, endMs]);
