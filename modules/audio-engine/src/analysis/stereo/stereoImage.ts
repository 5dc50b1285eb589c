import { clamp, powerToDb } from '../../dsp/level';
import type { Step } from '../level/levelLog';

/** The most that one level is said to lie above or below another. */
const SPAN_DB = 60;

export interface StereoImage {
  /** Mean square of the two channels together, without DC. */
  power: number;
  /** 0 where a side is silent. */
  correlation: number;
  /** How far left is above right. */
  balanceDb: number;
  sideToMidDb: number;
}

function ratioDb(above: number, below: number): number {
  return above === below ? 0 : clamp(powerToDb(Math.max(0, above) / Math.max(0, below)) || 0, -SPAN_DB, SPAN_DB);
}

/** DC is taken out first, since the same offset in both channels would pass for a centred sound. */
export function stereoImageOf({ frames, leftSum, rightSum, leftEnergy, rightEnergy, product }: Step): StereoImage {
  const count = Math.max(1, frames);
  const left = Math.max(0, leftEnergy - leftSum ** 2 / count);
  const right = Math.max(0, rightEnergy - rightSum ** 2 / count);
  const shared = product - (leftSum * rightSum) / count;
  const balanceDb = ratioDb(left, right);
  return {
    power: (left + right) / count,
    correlation: left * right > 0 && Math.abs(balanceDb) < SPAN_DB ? clamp(shared / Math.sqrt(left * right), -1, 1) : 0,
    balanceDb,
    sideToMidDb: ratioDb(left + right - 2 * shared, left + right + 2 * shared),
  };
}
