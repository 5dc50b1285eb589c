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

/** Averages each `step` frames into one sample, and filters it. */
export function decimate(bins: i32, binSamples: i32, step: i32): void {
  const feedback = f64x2.add(corner, damping);
  const scale = f64x2.div(f64x2.splat(1), f64x2.add(f64x2.splat(1), f64x2.mul(corner, feedback)));
  const twice = f64x2.add(corner, corner);
  const lastLanes = i32x4.lt_s(i32x4(0, 1, 2, 3), i32x4.splat(step & 3));
  const share: f32 = 1 / (step as f32);
  let input = FRAMES;
  let output = SAMPLES;
  for (let bin = 0; bin < bins; bin++) {
    let bandNow = flushed(band);
    let lowNow = flushed(low);
    let highNow = high;
    let squares = f32x4.splat(0);
    let power: f64 = 0;
    let offset: f64 = 0;
    for (const binEnd = output + 4 * binSamples; output < binEnd; output += 4) {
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

      const mean: f64 = laneSum(total) * share;
      offset += mean / binSamples;
      // The filter starts settled, or a DC offset would be a click.
      if (!hasStarted) lowNow = f64x2(mean, 0);
      hasStarted = true;
      const inputs = v128.shuffle<f64>(f64x2.splat(mean), highNow, 0, 2);
      highNow = f64x2.mul(f64x2.sub(f64x2.sub(inputs, lowNow), f64x2.mul(feedback, bandNow)), scale);
      lowNow = f64x2.add(lowNow, f64x2.mul(twice, f64x2.add(bandNow, f64x2.mul(corner, highNow))));
      bandNow = f64x2.add(bandNow, f64x2.mul(twice, highNow));
      const sample = f64x2.extract_lane(highNow, 1);
      store<f32>(output, sample as f32);
      power += sample * sample;
    }
    band = bandNow;
    low = lowNow;
    high = highNow;
    store<f32>(BIN_POWERS + 4 * bin, (power / binSamples) as f32);
    store<f32>(
      FULL_POWERS + 4 * bin,
      max(0, ((laneSum(squares) * share) as f64) / binSamples - offset * offset) as f32,
    );
  }
}
