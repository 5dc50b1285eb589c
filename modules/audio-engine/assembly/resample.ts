// The polyphase filter's inner loop. dsp/resampler.ts designs the filter and lays out the memory.

export const FREE_MEMORY: usize = __heap_base;

let table: usize = 0;
let rowBytes: usize = 0;
let rows: i32 = 0;
let up: i32 = 0;
let down: i32 = 0;

/** `table` has `rowCount + 1` rows of `taps` weights, and `taps` is a multiple of 16. */
export function configure(tableAt: usize, taps: i32, rowCount: i32, upFactor: i32, downFactor: i32): void {
  table = tableAt;
  rowBytes = taps * 4;
  rows = rowCount;
  up = upFactor;
  down = downFactor;
}

/** The left result in lane 0 and the right in lane 1. Both sides share each load of the weights. */
function dot(weights: usize, left: usize, right: usize): v128 {
  let leftEven = f32x4.splat(0);
  let leftOdd = leftEven;
  let rightEven = leftEven;
  let rightOdd = leftEven;
  for (const end = weights + rowBytes; weights < end; weights += 64, left += 64, right += 64) {
    const a = v128.load(weights);
    const b = v128.load(weights, 16);
    const c = v128.load(weights, 32);
    const d = v128.load(weights, 48);
    leftEven = f32x4.add(leftEven, f32x4.add(f32x4.mul(a, v128.load(left)), f32x4.mul(b, v128.load(left, 16))));
    leftOdd = f32x4.add(leftOdd, f32x4.add(f32x4.mul(c, v128.load(left, 32)), f32x4.mul(d, v128.load(left, 48))));
    rightEven = f32x4.add(rightEven, f32x4.add(f32x4.mul(a, v128.load(right)), f32x4.mul(b, v128.load(right, 16))));
    rightOdd = f32x4.add(rightOdd, f32x4.add(f32x4.mul(c, v128.load(right, 32)), f32x4.mul(d, v128.load(right, 48))));
  }
  const lefts = f32x4.add(leftEven, leftOdd);
  const rights = f32x4.add(rightEven, rightOdd);
  const pairs = f32x4.add(v128.shuffle<f32>(lefts, rights, 0, 4, 1, 5), v128.shuffle<f32>(lefts, rights, 2, 6, 3, 7));
  return f32x4.add(pairs, v128.shuffle<f32>(pairs, pairs, 2, 3, 0, 1));
}

/**
 * Writes `count` frames. The first lies `phase / up` of a sample into the window at `input`. The right channel's
 * input and output lie `stride` bytes after the left's, which for mono is 0.
 */
export function filter(input: usize, phase: i32, output: usize, count: i32, stride: usize): void {
  const wholeStep = (down / up) * 4;
  const phaseStep = down % up;
  for (const end = output + count * 4; output < end; output += 4) {
    let frame: v128;
    if (rows === up) {
      frame = inline.always(dot(table + phase * rowBytes, input, input + stride));
    } else {
      const place = ((phase as f64) * rows) / up;
      const row = table + (place as usize) * rowBytes;
      const before = dot(row, input, input + stride);
      const change = f32x4.sub(dot(row + rowBytes, input, input + stride), before);
      frame = f32x4.add(before, f32x4.mul(change, f32x4.splat((place - Math.floor(place)) as f32)));
    }
    v128.store32_lane(output, frame, 0);
    v128.store32_lane(output + stride, frame, 1);
    phase += phaseStep;
    const carries = phase >= up;
    phase -= select(up, 0, carries);
    input += wholeStep + select(4, 0, carries);
  }
}
