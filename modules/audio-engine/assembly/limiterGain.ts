// The loops of dsp/limiterGain.ts. They work on depths: the share of the signal, 0 to 1, that has to go.
// Each step slides a window over its values in place, and gives how many are left. Loops run past that into spare room.

const CAPACITY = 8192;
const BYTES = 4 * (CAPACITY + 8);

/** Peaks before `run`, and gains after it. */
export const cells: usize = memory.data(BYTES, 16);
/** What the latest cells before these needed. */
const history: usize = memory.data(BYTES, 16);
const needed: usize = memory.data(BYTES, 16);
const depths: usize = memory.data(BYTES, 16);

/** The highest or the lowest of each `length` values, by doubling the span that each one stands for. */
function slidingExtreme(values: usize, count: i32, length: i32, isHighest: bool): i32 {
  for (let span = 1; span < length; span *= 2) {
    const ahead = min(span, length - span);
    count -= ahead;
    for (let at = values, end = values + 4 * count; at < end; at += 16) {
      const near = v128.load(at);
      const far = v128.load(at + 4 * ahead);
      v128.store(at, isHighest ? f32x4.pmax(near, far) : f32x4.pmin(near, far));
    }
  }
  return count;
}

function slidingMean(values: usize, count: i32, length: i32): i32 {
  const weight = 1 / (length as f64);
  const last = 4 * (length - 1);
  let sum: f64 = 0;
  let dropped: f64 = 0;
  for (let at = values; at < values + last; at += 4) sum += load<f32>(at);
  for (let at = values, end = values + 4 * count - last; at < end; at += 4) {
    sum += (load<f32>(at + last) as f64) - dropped;
    dropped = load<f32>(at);
    store<f32>(at, (sum * weight) as f32);
  }
  return count - length + 1;
}

/**
 * Leads into and out of each depth along an S-curve. All that is averaged into a result is at least as deep as the
 * two values that it stands between, so it never falls short.
 */
function ramp(count: i32, half: i32): i32 {
  return slidingMean(depths, slidingMean(depths, slidingExtreme(depths, count, 2 * half, true), half), half);
}

/** Fills `needed` with the history and then these cells' depths, and says whether any is above 0. */
function gather(count: i32, kept: i32, threshold: f32): bool {
  const limit = f32x4.splat(threshold);
  memory.copy(needed, history, 4 * kept);
  for (let at = 0; at < 4 * count; at += 16) {
    const share = f32x4.div(limit, f32x4.pmax(limit, v128.load(cells + at)));
    v128.store(needed + 4 * kept + at, f32x4.sub(f32x4.splat(1), share));
  }
  memory.copy(history, needed + 4 * count, 4 * kept);
  for (let at = needed, end = needed + 4 * (kept + count); at < end; at += 16) {
    if (v128.any_true(v128.load(at))) return true;
  }
  return false;
}

export function restart(): void {
  memory.fill(history, 0, BYTES);
}

/** `kept` is how many values the steps drop in all. */
export function run(
  count: i32,
  kept: i32,
  threshold: f32,
  bridge: i32,
  halfSlow: i32,
  slowShare: f32,
  halfFast: i32,
): void {
  const isWorking = gather(count, kept, threshold);
  if (isWorking) {
    const bridged = slidingExtreme(needed, slidingExtreme(needed, kept + count, bridge, true), bridge, false);
    memory.copy(depths, needed, 4 * bridged);
    const slowed = ramp(bridged, halfSlow);
    const dropped = 4 * (2 * halfSlow - 2);
    for (let at = 0; at < 4 * slowed; at += 16) {
      const slow = f32x4.mul(v128.load(depths + at), f32x4.splat(slowShare));
      v128.store(depths + at, f32x4.pmax(slow, v128.load(needed + dropped + at)));
    }
    ramp(slowed, halfFast);
  }
  for (let at = 0, from = isWorking ? depths : needed; at < 4 * count; at += 16) {
    v128.store(cells + at, f32x4.sub(f32x4.splat(1), v128.load(from + at)));
  }
}
