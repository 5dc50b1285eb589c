const ATTACK_MS = 5;
/** With the attack, this spans half a wave down to 40 Hz, so that the gain does not follow a bass note's shape. */
const HOLD_MS = 8;
/** A slower release turns down whole vowels and drum hits, which shifts the track's tone and needs deeper limiting. */
const RELEASE_MS = 8;

/** Turns each value into the highest of the last `length`, or into `floor` if that is higher. */
class PeakHold {
  private readonly recent: Float32Array;
  private at = 0;
  private highestAt = 0;

  constructor(
    length: number,
    private readonly floor: number,
  ) {
    this.recent = new Float32Array(length).fill(floor);
  }

  run(values: Float32Array): void {
    const { recent, floor } = this;
    let { at, highestAt } = this;
    for (let index = 0; index < values.length; index++) {
      const highest = recent[highestAt];
      recent[at] = values[index] > floor ? values[index] : floor;
      if (recent[at] >= highest) highestAt = at;
      else if (highestAt === at) {
        for (let other = 0; other < recent.length; other++) if (recent[other] > recent[highestAt]) highestAt = other;
      }
      values[index] = recent[highestAt];
      if (++at === recent.length) at = 0;
    }
    this.at = at;
    this.highestAt = highestAt;
  }
}

/** Turns each value into the mean of the last `length`, which start as 1. */
class SlidingMean {
  private readonly recent: Float32Array;
  private sum: number;
  private at = 0;

  constructor(length: number) {
    this.recent = new Float32Array(length).fill(1);
    this.sum = length;
  }

  run(values: Float32Array): void {
    const { recent } = this;
    const weight = 1 / recent.length;
    let { at, sum } = this;
    for (let index = 0; index < values.length; index++) {
      sum += values[index] - recent[at];
      recent[at] = values[index];
      values[index] = sum * weight;
      if (++at === recent.length) at = 0;
    }
    this.at = at;
    this.sum = sum;
  }
}

/**
 * A limiter's gain, from the peak of each cell. It touches no audio, so the loudness solve runs it on stored peaks.
 * Every value that is averaged into a gain is at or under what that moment needs, so the gain never overshoots.
 */
export class LimiterGain {
  /** A gain belongs to the end of the cell this far back. */
  readonly delayCells: number;
  private readonly threshold: number;
  private readonly hold: PeakHold;
  private readonly smoothers: SlidingMean[];
  private readonly release: number;
  private released = 1;

  constructor(threshold: number, cellsPerSecond: number) {
    const cellsIn = (ms: number): number => (ms * cellsPerSecond) / 1000;
    const halfAttack = Math.max(1, Math.round(cellsIn(ATTACK_MS / 2)));
    this.delayCells = 2 * halfAttack - 1;
    this.threshold = Math.fround(threshold);
    this.hold = new PeakHold(Math.max(2 * halfAttack, Math.round(cellsIn(ATTACK_MS + HOLD_MS))), this.threshold);
    this.smoothers = [new SlidingMean(halfAttack), new SlidingMean(halfAttack)];
    this.release = 1 - Math.exp(-1 / cellsIn(RELEASE_MS));
  }

  /** Turns the next peaks into gains, in place. */
  run(values: Float32Array): void {
    this.hold.run(values);
    this.recover(values);
    for (const smoother of this.smoothers) smoother.run(values);
  }

  private recover(values: Float32Array): void {
    const { threshold, release } = this;
    let { released } = this;
    for (let index = 0; index < values.length; index++) {
      const needed = threshold / values[index];
      released += release * (needed - released);
      if (released > needed) released = needed;
      values[index] = released;
    }
    this.released = released;
  }
}
