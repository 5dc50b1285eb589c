// An excerpt's gain is a prediction, so the whole render that takes over from it can be a little louder or quieter.
import { clamp, dbToGain, gainToDb } from 'audio-engine';

import type { Take } from './take';

const STEP_DB = 0.2;

/** The volume that matches a take to the other side. */
type VolumeOf = (take: Take) => number;

/** A gain on the heard take that turns such a step into a slope. */
export class Glide {
  private db = 0;
  private towardsDb = 0;

  volumeOf(take: Take, matched: VolumeOf): number {
    return Math.min(1, matched(take) * dbToGain(this.db));
  }

  advance(): void {
    this.db += clamp(this.towardsDb - this.db, -STEP_DB, STEP_DB);
  }

  /**
   * Starts `to` as loud as `from` is now. A player cannot amplify, so where even full volume is too little and
   * `canWait`, this says no, and turns `from` down for a later try.
   */
  handOver(from: Take | undefined, to: Take, matched: VolumeOf, canWait: boolean): boolean {
    const levelDb = (take: Take): number => (take.master?.gainDb ?? 0) + gainToDb(matched(take));
    const stepDb = from?.master && from.master.id === to.master?.id ? levelDb(to) - levelDb(from) : this.db;
    const startDb = this.db - stepDb;
    const mustWait = canWait && gainToDb(matched(to)) + startDb > STEP_DB / 4;
    this.towardsDb = mustWait ? stepDb : 0;
    if (!mustWait) this.db = startDb;
    return !mustWait;
  }
}
