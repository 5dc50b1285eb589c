import { PowerDetector } from '../dsp/filter';
import { dbToGain } from '../dsp/level';
import { lufsToPower } from '../dsp/loudnessScale';
import { PeakDetector } from '../dsp/peakDetector';
import { CELL_FRAMES, CHUNK_CELLS } from '../dsp/rack';
import { resampledLength } from '../dsp/resampledLength';
import { sum } from '../dsp/statistics';
import type { Job } from '../job';
import type { TonePass } from './tonePass';

/** What reaches the gain, reduced to the two numbers per stretch that decide loudness after limiting. */
export interface Survey {
  sampleRate: number;
  frames: number;
  /** The length of one entry: a cell, or several on a long track. */
  entryFrames: number;
  /** True peaks. One too low for any target to limit may read as 0. */
  peaks: Float32Array;
  /** K-weighted power, summed over the channels. */
  powers: Float32Array;
  highestPeak: number;
  /** What trial renders measured, by their gain and ceiling. */
  checks: Map<string, number | null>;
}

/** 16 MB, which holds every cell of 23 minutes at 48 kHz. */
const MAX_ENTRIES = 2 ** 21;
/** The loudest target under the lowest ceiling leaves peaks 7 dB over the loudness, less what limiting takes. */
const LOWEST_LIMITED = dbToGain(4);

async function measure(pass: TonePass, job: Job): Promise<Survey> {
  const { request, sampleRate } = pass;
  const { source, analysis } = request.profile;
  const expectedFrames = resampledLength(source.frames, source.sampleRate, sampleRate);
  const cells = Math.ceil(expectedFrames / CELL_FRAMES);
  const pooling = Math.max(0, Math.ceil(Math.log2(cells / MAX_ENTRIES)));
  const peaks = new Float32Array((cells >> pooling) + 1);
  const powers = new Float32Array(peaks.length);

  const rack = pass.newRack();
  const peakDetector = new PeakDetector(rack);
  const powerDetector = PowerDetector.loudness(rack);
  let highestPeak = 0;
  const record = (first: number, cellPeaks: Float32Array, cellPowers: Float32Array): void => {
    const weight = 2 ** -pooling;
    let highest = highestPeak;
    for (let cell = 0; cell < CHUNK_CELLS && first + cell <= cells; cell++) {
      const peak = cellPeaks[cell];
      const peakEntry = Math.max(0, first + cell - PeakDetector.DELAY_CELLS) >> pooling;
      if (peak > peaks[peakEntry]) peaks[peakEntry] = peak;
      if (peak > highest) highest = peak;
      powers[(first + cell) >> pooling] += weight * cellPowers[cell];
    }
    highestPeak = highest;
  };

  const sourcePower = lufsToPower(analysis.integratedLufs ?? 0);
  let firstCell = 0;
  let powerSum = 0;
  for await (const { lanes } of pass.chunks(rack, { keeps: true })) {
    await job.checkpoint({ stage: 'tuning', fraction: Math.min(1, firstCell / cells), rounds: [] });
    const cellPowers = powerDetector.read(lanes);
    powerSum += sum(cellPowers);
    // The chain can take most of the source's level away, so the floor also follows what has come through.
    const level = Math.sqrt(Math.min(sourcePower, powerSum / (firstCell + CHUNK_CELLS)));
    record(firstCell, peakDetector.read(lanes, Math.min(highestPeak, level * LOWEST_LIMITED)), cellPowers);
    firstCell += CHUNK_CELLS;
  }
  return {
    sampleRate,
    frames: expectedFrames,
    entryFrames: CELL_FRAMES << pooling,
    peaks,
    powers,
    highestPeak,
    checks: new Map(),
  };
}

let latest: { key: string; survey: Survey } | null = null;

/**
 * Runs the track through everything ahead of the gain. The latest survey is kept, so that an export, or a new
 * loudness or ceiling, needs no second one. A profile's thousands of readings stand for the audio itself.
 */
export async function surveyOf(pass: TonePass, job: Job): Promise<Survey> {
  const { request, sampleRate } = pass;
  const { targetLufs, ceilingDbtp, ...tone } = request.controls;
  const { source, analysis, detail } = request.profile;
  const key = JSON.stringify([sampleRate, Object.entries(tone).sort(), source.frames, analysis, detail]);
  if (latest?.key === key) return latest.survey;
  latest = null;
  const survey = await measure(pass, job);
  latest = { key, survey };
  return survey;
}
