import { dbToGain } from '../../dsp/level';
import { TruePeakMeter } from '../../dsp/truePeak';
import type { Block } from '../../ports';
import { PEAK_LIMIT_DBTP, SILENCE_DBFS } from '../limits';
import type { Slicer } from '../slicer';

export const SLICES_PER_STEP = 10;
const SILENCE = dbToGain(SILENCE_DBFS);
/** In a faint track, silence lies this far under its peak. */
const SILENCE_UNDER_PEAK = dbToGain(-35);
const PEAK_LIMIT = dbToGain(PEAK_LIMIT_DBTP);

/** Levels of one 100 ms step. Energies are sums over its frames. */
export interface Step {
  frames: number;
  peak: number;
  passesPeakLimit: boolean;
  leftSum: number;
  rightSum: number;
  leftEnergy: number;
  rightEnergy: number;
  product: number;
}

function emptyStep(): Step {
  return {
    frames: 0,
    peak: 0,
    passesPeakLimit: false,
    leftSum: 0,
    rightSum: 0,
    leftEnergy: 0,
    rightEnergy: 0,
    product: 0,
  };
}

/** Steps taken as one. */
export function pooled(steps: readonly Step[]): Step {
  const total = emptyStep();
  for (const step of steps) {
    total.frames += step.frames;
    total.peak = Math.max(total.peak, step.peak);
    total.passesPeakLimit ||= step.passesPeakLimit;
    total.leftSum += step.leftSum;
    total.rightSum += step.rightSum;
    total.leftEnergy += step.leftEnergy;
    total.rightEnergy += step.rightEnergy;
    total.product += step.product;
  }
  return total;
}

function isSilentAt(samples: Block, at: number): boolean {
  return Math.abs(samples[0][at]) < SILENCE && Math.abs(samples[samples.length - 1][at]) < SILENCE;
}

/** The first frame above silence, and the frame after the last. */
interface Sound {
  start: number;
  end: number;
}

/** Peaks, energies and the ends of the sound, ten times a second. */
export class LevelLog {
  readonly steps: Step[] = [];
  private overSilence: Sound | null = null;
  private readonly truePeak: TruePeakMeter;
  private slices = 0;
  private peak = 0;

  constructor(sampleRate: number, channels: number) {
    this.truePeak = new TruePeakMeter(sampleRate, channels);
  }

  add(slice: Slicer): void {
    if (this.slices++ % SLICES_PER_STEP === 0) this.steps.push(emptyStep());
    const step = this.steps[this.steps.length - 1];
    step.frames += slice.frames;
    step.peak = Math.max(step.peak, slice.peak);
    this.peak = Math.max(this.peak, step.peak);
    step.leftSum += slice.sum(0);
    step.rightSum += slice.sum(1);
    step.leftEnergy += slice.energy(0);
    step.rightEnergy += slice.energy(1);
    step.product += slice.product;
    if (this.truePeak.push(slice.samples, step.passesPeakLimit ? Infinity : PEAK_LIMIT)) step.passesPeakLimit = true;
    if (slice.peak >= SILENCE) this.extendSound(slice);
  }

  /** `null` for digital silence. The ends of a faint track are known only to a step. */
  get sound(): Sound | null {
    const { steps, peak } = this;
    if (peak === 0 || peak * SILENCE_UNDER_PEAK >= SILENCE) return this.overSilence;
    const isSound = (step: Step): boolean => step.peak >= peak * SILENCE_UNDER_PEAK;
    return {
      start: steps[0].frames * steps.findIndex(isSound),
      end: Math.min(pooled(steps).frames, steps[0].frames * (steps.findLastIndex(isSound) + 1)),
    };
  }

  /** The track's true peak, as an amplitude. */
  finish(): number {
    return this.truePeak.finish();
  }

  private extendSound({ samples, startFrame, frames }: Slicer): void {
    if (!this.overSilence) {
      let first = 0;
      while (isSilentAt(samples, first)) first++;
      this.overSilence = { start: startFrame + first, end: 0 };
    }
    let end = frames;
    while (isSilentAt(samples, end - 1)) end--;
    this.overSilence.end = startFrame + end;
  }
}
