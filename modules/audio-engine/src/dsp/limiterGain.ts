// The limiter's gain computer. It works on depths: the share of the signal, 0 to 1, that has to go.
// Each step takes a window that slides over its values in place, and so gives back fewer than it got.

/** Peaks that follow each other within this are one sound, down to a 20 Hz wave or beat, and the gain holds across. */
const BRIDGE_MS = 50;
/** Ramps this long move the gain too slowly to be heard as distortion. */
const SLOW_RAMP_MS = 40;
/** The share of each depth that they take. More would pull down what lies round a drum hit, which is heard as pumping. */
const SLOW_SHARE = 0.7;
/** The ramps that take the rest. */
const FAST_RAMP_MS = 4;

/** The highest of each `length` values, or with a `sign` of -1 the lowest (van Herk 1992). */
function slidingExtreme(values: Float32Array, length: number, scratch: Float32Array, sign = 1): Float32Array {
  for (let start = 0; start < values.length; start += length) {
    const end = Math.min(start + length, values.length);
    for (let at = start, most = -1; at < end; at++) {
      if (sign * values[at] > most) most = sign * values[at];
      scratch[at] = most;
    }
    for (let at = end - 1, most = -1; at >= start; at--) {
      if (sign * values[at] > most) most = sign * values[at];
      values[at] = most;
    }
  }
  const count = values.length - length + 1;
  for (let at = 0; at < count; at++) {
    const ahead = scratch[at + length - 1];
    values[at] = sign * (ahead > values[at] ? ahead : values[at]);
  }
  return values.subarray(0, count);
}

function slidingMean(values: Float32Array, length: number): Float32Array {
  const count = values.length - length + 1;
  const weight = 1 / length;
  let sum = 0;
  for (let at = 0; at < length - 1; at++) sum += values[at];
  for (let at = 0; at < count; at++) {
    const whole = sum + values[at + length - 1];
    sum = whole - values[at];
    values[at] = whole * weight;
  }
  return values.subarray(0, count);
}

/** How many values `ramped` drops from the front. It drops one more from the back. */
const reachOf = (halfRamp: number): number => 2 * halfRamp - 2;

/**
 * Leads into and out of each depth along an S-curve. All that is averaged into a result is at least as deep as the
 * two values that it stands between, so it never falls short.
 */
function ramped(depths: Float32Array, halfRamp: number, scratch: Float32Array): Float32Array {
  return slidingMean(slidingMean(slidingExtreme(depths, 2 * halfRamp, scratch), halfRamp), halfRamp);
}

/**
 * A limiter's gain, from the peak of each cell. It looks ahead, so its release follows the material: it holds through
 * a bass note or a chord, and lets go at once after a lone hit. It touches no audio, so the loudness solve runs it on
 * stored peaks.
 */
export class LimiterGain {
  /** A gain belongs to the end of the cell this far back, and depends on no cell further than this from it. */
  readonly delayCells: number;
  private readonly bridge: number;
  private readonly halfSlow: number;
  private readonly halfFast: number;
  private readonly history: Float32Array;
  private readonly buffers: Float32Array[];

  constructor(
    private readonly threshold: number,
    cellsPerSecond: number,
    batchCells: number,
  ) {
    const cellsIn = (ms: number): number => Math.max(1, Math.round((ms * cellsPerSecond) / 1000));
    this.bridge = cellsIn(BRIDGE_MS);
    this.halfSlow = cellsIn(SLOW_RAMP_MS / 2);
    this.halfFast = cellsIn(FAST_RAMP_MS / 2);
    this.delayCells = this.bridge + reachOf(this.halfSlow) + reachOf(this.halfFast) + 1;
    this.history = new Float32Array(2 * this.delayCells - 2);
    this.buffers = [0, 1, 2].map(() => new Float32Array(this.history.length + batchCells));
  }

  /** Turns the next `batchCells` peaks into gains, in place. */
  run(values: Float32Array): void {
    const { threshold, history } = this;
    const [needed] = this.buffers;
    needed.set(history);
    let isIdle = history.every((depth) => depth === 0);
    for (let at = 0; at < values.length; at++) {
      const isOver = values[at] > threshold;
      needed[history.length + at] = isOver ? 1 - threshold / values[at] : 0;
      if (isOver) isIdle = false;
    }
    history.set(needed.subarray(values.length));
    const depths = isIdle ? needed : this.smoothed(needed);
    for (let at = 0; at < values.length; at++) values[at] = 1 - depths[at];
  }

  private smoothed(needed: Float32Array): Float32Array {
    const { bridge, halfSlow, halfFast } = this;
    const [, copy, scratch] = this.buffers;
    const bridged = slidingExtreme(slidingExtreme(needed, bridge, scratch), bridge, scratch, -1);
    copy.set(bridged);
    const depths = ramped(copy.subarray(0, bridged.length), halfSlow, scratch);
    const reach = reachOf(halfSlow);
    for (let at = 0; at < depths.length; at++) {
      const slow = SLOW_SHARE * depths[at];
      depths[at] = slow > bridged[at + reach] ? slow : bridged[at + reach];
    }
    return ramped(depths, halfFast, scratch);
  }
}
