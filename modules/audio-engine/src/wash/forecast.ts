import { dbToGain, gainToDb } from '../dsp/level';
import { LimiterGain } from '../dsp/limiterGain';
import { gatedLufs, MOMENTARY_STEPS, powerToLufs, STEPS_PER_SECOND } from '../dsp/loudnessScale';
import { sum } from '../dsp/statistics';
import type { Survey } from './survey';

export interface Forecast {
  lufs: number | null;
  limiterMaxDb: number;
  /** The share of the track in which the limiter takes off more than 1 dB. */
  limiterShare: number;
}

const WORKING_GAIN = dbToGain(-1);

/** Runs the limiter's own gain over a survey, and so tells what a render would measure without making one. */
export function forecast(survey: Survey, gainDb: number, ceilingDb: number): Forecast {
  const { peaks, powers, entryFrames, sampleRate, frames } = survey;
  const threshold = dbToGain(ceilingDb - gainDb);
  const limiter = survey.highestPeak > threshold ? new LimiterGain(threshold, sampleRate / entryFrames) : null;
  const delay = limiter?.delayCells ?? 0;
  const stepFrames = Math.round(sampleRate / STEPS_PER_SECOND);
  const energies = new Float64Array(Math.ceil((powers.length * entryFrames) / stepFrames) + 1);

  let step = 0;
  let room = stepFrames;
  let energy = 0;
  let before = 1;
  let lowest = 1;
  let working = 0;
  for (let entry = -delay; entry < powers.length; entry++) {
    const after = limiter ? limiter.next(entry + delay < peaks.length ? peaks[entry + delay] : 0) : 1;
    const gain = (before + after) / 2;
    before = after;
    if (entry < 0) continue;
    if (gain < lowest) lowest = gain;
    if (gain < WORKING_GAIN) working++;
    const power = powers[entry] * gain * gain;
    energy += power * Math.min(room, entryFrames);
    room -= entryFrames;
    if (room <= 0) {
      energies[step++] = energy;
      energy = -room * power;
      room += stepFrames;
    }
  }
  energies[step] = energy;

  const boost = dbToGain(gainDb) ** 2;
  const wholeSteps = energies.subarray(0, Math.floor(frames / stepFrames));
  return {
    lufs:
      wholeSteps.length < MOMENTARY_STEPS
        ? powerToLufs((boost * sum(energies)) / frames)
        : gatedLufs(wholeSteps.map((stepEnergy) => (boost * stepEnergy) / stepFrames)),
    limiterMaxDb: gainToDb(1 / lowest),
    limiterShare: working / powers.length,
  };
}
