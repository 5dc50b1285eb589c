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

// @ts-expect-error: AssemblyScript allows a decorator on a function.
@inline
function dot(weights: usize, samples: usize): f32 {
  let a = f32x4.splat(0);
  let b = a;
  let c = a;
  let d = a;
  for (const end = weights + rowBytes; weights < end; weights += 64, samples += 64) {
    a = f32x4.add(a, f32x4.mul(v128.load(weights), v128.load(samples)));
    b = f32x4.add(b, f32x4.mul(v128.load(weights, 16), v128.load(samples, 16)));
    c = f32x4.add(c, f32x4.mul(v128.load(weights, 32), v128.load(samples, 32)));
    d = f32x4.add(d, f32x4.mul(v128.load(weights, 48), v128.load(samples, 48)));
  }
  const quad = f32x4.add(f32x4.add(a, b), f32x4.add(c, d));
  const pair = f32x4.add(quad, v128.shuffle<f32>(quad, quad, 2, 3, 0, 1));
  return f32x4.extract_lane(pair, 0) + f32x4.extract_lane(pair, 1);
}

/** Writes `count` samples of one channel. The first lies `phase / up` of a sample into the window at `input`. */
export function filter(input: usize, phase: i32, output: usize, count: i32): void {
  const wholeStep = (down / up) * 4;
  const phaseStep = down % up;
  for (let at = 0; at < count; at++) {
    let sample: f32;
    if (rows == up) {
      sample = dot(table + phase * rowBytes, input);
    } else {
      const place = (<f64>phase * rows) / up;
      const row = table + <usize>place * rowBytes;
      const before = dot(row, input);
      sample = before + <f32>(place - Math.floor(place)) * (dot(row + rowBytes, input) - before);
    }
    store<f32>(output + at * 4, sample);
    phase += phaseStep;
    const carries = phase >= up;
    phase -= select(up, 0, carries);
    input += wholeStep + select(4, 0, carries);
  }
}
