// Finds the peaks between samples: a 32-tap Kaiser sinc gives three points in each gap, and parabolas through
// them find the top. Call `prepareOversampler` once. Addresses are of f32 samples.
import { highestLane } from './lanes';

/** The gap after sample n depends on samples n - REACH + 1 to n + REACH. */
export const REACH: i32 = 16;
const KAISER_BETA: f64 = 9;

/** For each pair of samples around a gap: the midpoint's weight, then the quarter points' even and odd weights. */
const weights: usize = memory.data(REACH * 48, 16);
let curveGain: f32 = 0;

function besselI0(x: f64): f64 {
  let sum: f64 = 1;
  let term: f64 = 1;
  for (let k: f64 = 1; k < 30; k++) {
    term *= (x * x) / (4 * k * k);
    sum += term;
  }
  return sum;
}

function windowedSinc(distance: f64): f64 {
  const edge = distance / REACH;
  const window = besselI0(KAISER_BETA * Math.sqrt(1 - edge * edge)) / besselI0(KAISER_BETA);
  return (window * Math.sin(Math.PI * distance)) / (Math.PI * distance);
}

/** How far the point at `phase` can lie from the line between its two samples, per unit of second difference. */
function worstDeparture(phase: f64): f64 {
  let slope: f64 = 0;
  let weight: f64 = 0;
  let total: f64 = 0;
  for (let tap = 1 - REACH; tap <= REACH; tap++) {
    const line = tap === 0 ? 1 - phase : tap === 1 ? phase : 0;
    slope += windowedSinc((tap as f64) - phase) - line;
    weight += slope;
    total += Math.abs(weight);
  }
  return total;
}

export function prepareOversampler(): void {
  for (let pair = 0; pair < REACH; pair++) {
    const near = windowedSinc((pair as f64) + 0.25);
    const far = windowedSinc((pair as f64) + 0.75);
    v128.store(weights + pair * 48, f32x4.splat(windowedSinc((pair as f64) + 0.5) as f32), 0);
    v128.store(weights + pair * 48, f32x4.splat(((near + far) / 2) as f32), 16);
    v128.store(weights + pair * 48, f32x4.splat(((near - far) / 2) as f32), 32);
  }
  curveGain = Math.max(worstDeparture(0.5), worstDeparture(0.25)) as f32;
}

/** The largest magnitude that the parabola through three even-spaced points reaches between the outer two. */
function parabolaPeak(before: v128, centre: v128, after: v128): v128 {
  const slope = f32x4.mul(f32x4.sub(after, before), f32x4.splat(0.5));
  const bend = f32x4.sub(f32x4.add(centre, centre), f32x4.add(before, after));
  const turnsInside = f32x4.lt(f32x4.abs(slope), f32x4.abs(bend));
  const rise = f32x4.mul(f32x4.mul(slope, f32x4.splat(0.5)), f32x4.div(slope, bend));
  const top = f32x4.abs(f32x4.add(centre, v128.and(rise, turnsInside)));
  return f32x4.pmax(top, f32x4.pmax(f32x4.abs(before), f32x4.abs(after)));
}

/** The true peak of the gap after each of the four samples at `at`, both of its ends included. */
export function gapPeaks(at: usize): v128 {
  let middle = f32x4.splat(0);
  let even = middle;
  let odd = middle;
  let back = at;
  let ahead = at + 4;
  for (let weight = weights; weight < weights + REACH * 48; weight += 48) {
    const earlier = v128.load(back);
    const later = v128.load(ahead);
    const sum = f32x4.add(earlier, later);
    middle = f32x4.add(middle, f32x4.mul(sum, v128.load(weight, 0)));
    even = f32x4.add(even, f32x4.mul(sum, v128.load(weight, 16)));
    odd = f32x4.add(odd, f32x4.mul(f32x4.sub(earlier, later), v128.load(weight, 32)));
    back -= 4;
    ahead += 4;
  }
  return f32x4.pmax(
    parabolaPeak(v128.load(at), f32x4.add(even, odd), middle),
    parabolaPeak(middle, f32x4.sub(even, odd), v128.load(at, 4)),
  );
}

/**
 * A level that `gapPeaks` cannot pass in the `count` gaps from `at` on (a multiple of 4), at a tenth of its cost:
 * the sample peak, plus what the sharpest bend within reach can add.
 */
export function peakBound(at: usize, count: i32): f32 {
  const end = at + count * 4;
  let peak = f32x4.abs(v128.load32_splat(end));
  for (let sample = at; sample < end; sample += 16) peak = f32x4.pmax(peak, f32x4.abs(v128.load(sample)));
  let bend = f32x4.splat(0);
  const last = end + (REACH - 6) * 4;
  for (let next = at - (REACH - 1) * 4; next < last + 16; next += 16) {
    const sample = min(next, last);
    const centre = v128.load(sample, 4);
    const outer = f32x4.add(v128.load(sample), v128.load(sample, 8));
    bend = f32x4.pmax(bend, f32x4.abs(f32x4.sub(outer, f32x4.add(centre, centre))));
  }
  return highestLane(peak) + curveGain * highestLane(bend);
}
