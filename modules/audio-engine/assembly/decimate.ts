// Decimates one channel, a window at a time, for verify/decimated.ts.
import { laneSum } from './shared/lanes';

const MAX_SAMPLES: i32 = 2048;
const MAX_STEP: i32 = 256;

export const FRAMES: usize = memory.data(4 * (MAX_SAMPLES * MAX_STEP + 4), 16);
export const SAMPLES: usize = memory.data(4 * MAX_SAMPLES, 16);
export const BIN_POWERS: usize = memory.data(4 * MAX_SAMPLES, 16);
export const FULL_POWERS: usize = memory.data(4 * MAX_SAMPLES, 16);

// Two high-pass sections, one in each lane. The second works one sample behind, on the first's last output.
let corner = f64x2.splat(0);
let damping = f64x2.splat(0);
let band = f64x2.splat(0);
let low = f64x2.splat(0);
let high = f64x2.splat(0);
let hasStarted = false;

export function configure(tangent: f64, firstDamping: f64, secondDamping: f64): void {
  corner = f64x2.splat(tangent);
  damping = f64x2(firstDamping, secondDamping);
}

/** Keeps a decaying state out of the slow, subnormal range. */
function flushed(state: v128): v128 {
  return v128.and(state, f64x2.gt(f64x2.abs(state), f64x2.splat(1e-15)));
}

/** Averages each `step` frames into one sample, and gives the frames' power without their offset. */
function average(input: usize, output: usize, samples: i32, step: i32): f32 {
  const lastLanes = i32x4.lt_s(i32x4(0, 1, 2, 3), i32x4.splat(step & 3));
  const share: f32 = 1 / (step as f32);
  let squares = f32x4.splat(0);
  let offset: f64 = 0;
  for (const end = output + 4 * samples; output < end; output += 4) {
    const wholeEnd = input + 4 * (step & ~3);
    let total = v128.and(v128.load(wholeEnd), lastLanes);
    let square = f32x4.mul(total, total);
    for (; input < wholeEnd; input += 16) {
      const frames = v128.load(input);
      total = f32x4.add(total, frames);
      square = f32x4.add(square, f32x4.mul(frames, frames));
    }
    input += 4 * (step & 3);
    squares = f32x4.add(squares, square);
    const mean = inline.always(laneSum(total)) * share;
    store<f32>(output, mean);
    offset += mean;
  }
  offset /= samples;
  return max(0, ((laneSum(squares) * share) as f64) / samples - offset * offset) as f32;
}

/** Filters samples in place, and gives their power. */
function highPass(start: usize, samples: i32): f32 {
  const tangent = corner;
  const feedback = f64x2.add(tangent, damping);
  const scale = f64x2.div(f64x2.splat(1), f64x2.add(f64x2.splat(1), f64x2.mul(tangent, feedback)));
  const twice = f64x2.add(tangent, tangent);
  let bandNow = inline.always(flushed(band));
  // The filter starts settled, or a DC offset would be a click.
  let lowNow = hasStarted ? inline.always(flushed(low)) : f64x2(load<f32>(start), 0);
  let highNow = high;
  let power: f64 = 0;
  hasStarted = true;
  for (let at = start, end = start + 4 * samples; at < end; at += 4) {
    const inputs = v128.shuffle<f64>(f64x2.promote_low_f32x4(v128.load32_zero(at)), highNow, 0, 2);
    highNow = f64x2.mul(f64x2.sub(f64x2.sub(inputs, lowNow), f64x2.mul(feedback, bandNow)), scale);
    lowNow = f64x2.add(lowNow, f64x2.mul(twice, f64x2.add(bandNow, f64x2.mul(tangent, highNow))));
    bandNow = f64x2.add(bandNow, f64x2.mul(twice, highNow));
    const sample = f64x2.extract_lane(highNow, 1);
    v128.store32_lane(at, f32x4.demote_f64x2_zero(highNow), 1);
    power += sample * sample;
  }
  band = bandNow;
  low = lowNow;
  high = highNow;
  return (power / samples) as f32;
}

export function decimate(bins: i32, binSamples: i32, step: i32): void {
  for (let bin = 0; bin < bins; bin++) {
    const start = 4 * bin * binSamples;
    store<f32>(FULL_POWERS + 4 * bin, average(FRAMES + start * step, SAMPLES + start, binSamples, step));
    store<f32>(BIN_POWERS + 4 * bin, highPass(SAMPLES + start, binSamples));
  }
}
