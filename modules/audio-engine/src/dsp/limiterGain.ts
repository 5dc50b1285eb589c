const ATTACK_MS = 5;
/** With the attack, this spans half a wave down to 30 Hz, so that the gain does not follow a bass note's shape. */
const HOLD_MS = 12;
const RELEASE_MS = 40;
/** A lone peak is released quickly; dense limiting recovers at this pace, so that it does not flutter. */
const MEMORY_MS = 400;

/** The lowest of the last `length` values, in constant time on average. */
class SlidingMinimum {
  private readonly values: Float64Array;
  private readonly times: Int32Array;
  private readonly mask: number;
  private first = 0;
  private end = 0;
  private now = 0;

  constructor(private readonly length: number) {
    const size = 2 ** Math.ceil(Math.log2(length + 1));
    this.values = new Float64Array(size);
    this.times = new Int32Array(size);
    this.mask = size - 1;
  }

  next(value: number): number {
    const { values, times, mask } = this;
    while (this.end > this.first && values[(this.end - 1) & mask] >= value) this.end--;
    values[this.end & mask] = value;
    times[this.end++ & mask] = this.now;
    if (this.now++ - times[this.first & mask] >= this.length) this.first++;
    return values[this.first & mask];
  }
}

/** The mean of the last `length` values, which start as 1. */
class SlidingMean {
  private readonly values: Float64Array;
  private sum: number;
  private at = 0;

  constructor(length: number) {
    this.values = new Float64Array(length).fill(1);
    this.sum = length;
  }

  next(value: number): number {
    const { values, at } = this;
    this.sum += value - values[at];
    values[at] = value;
    this.at = at + 1 === values.length ? 0 : at + 1;
    return this.sum / values.length;
  }
}

/**
 * A limiter's gain, from the peak of each cell. It touches no audio, so the loudness solve runs it on stored peaks.
 * Every value that is averaged into a gain is at or under what that moment needs, so the gain never overshoots.
 */
export class LimiterGain {
  /** `next` gives the gain at the end of the cell this far back. */
  readonly delayCells: number;
  private readonly held: SlidingMinimum;
  private readonly firstMean: SlidingMean;
  private readonly secondMean: SlidingMean;
  private readonly release: number;
  private readonly forgetting: number;
  private remembered = 1;
  private released = 1;

  constructor(
    private readonly threshold: number,
    cellsPerSecond: number,
  ) {
    const cellsIn = (ms: number): number => (ms * cellsPerSecond) / 1000;
    const halfAttack = Math.max(1, Math.round(cellsIn(ATTACK_MS / 2)));
    this.delayCells = 2 * halfAttack - 1;
    this.held = new SlidingMinimum(Math.max(2 * halfAttack, Math.round(cellsIn(ATTACK_MS + HOLD_MS))));
    this.firstMean = new SlidingMean(halfAttack);
    this.secondMean = new SlidingMean(halfAttack);
    this.release = 1 - Math.exp(-1 / cellsIn(RELEASE_MS));
    this.forgetting = 1 - Math.exp(-1 / cellsIn(MEMORY_MS));
  }

  next(peak: number): number {
    const held = this.held.next(peak > this.threshold ? this.threshold / peak : 1);
    this.remembered += this.forgetting * (held - this.remembered);
    const aim = held < this.remembered ? held : this.remembered;
    const risen = this.released + this.release * (aim - this.released);
    this.released = held < risen ? held : risen;
    return this.secondMean.next(this.firstMean.next(this.released));
  }
}
