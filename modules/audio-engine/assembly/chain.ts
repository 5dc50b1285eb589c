// The inner loops of the mastering chain. Addresses are of f32 samples, and lengths are whole cells.
// What to filter, and by how much, is decided in TypeScript: see dsp/rack.ts.
import { highestLane, laneSum } from './shared/lanes';
import { gapPeaks, peakBound, prepareOversampler } from './shared/oversampler';

const CELL_FRAMES = 32;
const CELL_BYTES = CELL_FRAMES * 4;
const PER_FRAME: f32 = 1 / (CELL_FRAMES as f32);

export const arena: usize = memory.data(1 << 21, 16);

prepareOversampler();

function weigh(first: v128, firstWeights: v128, second: v128, secondWeights: v128): v128 {
  return f32x4.add(f32x4.mul(first, firstWeights), f32x4.mul(second, secondWeights));
}

/**
 * Runs a two-state filter four samples at a time. `section` holds six vectors of weights on the outputs (from the
 * four inputs and the two states), six on the change of state, and then the state.
 */
export function filter(section: usize, from: usize, to: usize, cells: i32): void {
  const outX0 = v128.load(section, 0);
  const outX1 = v128.load(section, 16);
  const outX2 = v128.load(section, 32);
  const outX3 = v128.load(section, 48);
  const outS0 = v128.load(section, 64);
  const outS1 = v128.load(section, 80);
  const nextX0 = v128.load(section, 96);
  const nextX1 = v128.load(section, 112);
  const nextX2 = v128.load(section, 128);
  const nextX3 = v128.load(section, 144);
  const nextS0 = v128.load(section, 160);
  const nextS1 = v128.load(section, 176);
  let state = v128.load(section, 192);
  for (let at: usize = 0, end: usize = cells * CELL_BYTES; at < end; at += 16) {
    const x0 = v128.load32_splat(from + at, 0);
    const x1 = v128.load32_splat(from + at, 4);
    const x2 = v128.load32_splat(from + at, 8);
    const x3 = v128.load32_splat(from + at, 12);
    const s0 = v128.shuffle<f32>(state, state, 0, 0, 0, 0);
    const s1 = v128.shuffle<f32>(state, state, 1, 1, 1, 1);
    const direct = f32x4.add(weigh(x0, outX0, x1, outX1), weigh(x2, outX2, x3, outX3));
    const fed = f32x4.add(weigh(x0, nextX0, x1, nextX1), weigh(x2, nextX2, x3, nextX3));
    v128.store(to + at, f32x4.add(direct, weigh(s0, outS0, s1, outS1)));
    state = f32x4.add(f32x4.add(state, fed), weigh(s0, nextS0, s1, nextS1));
  }
  // Denormal numbers, which a filter decays to in silence, are many times slower.
  v128.store(section, v128.and(state, f32x4.gt(f32x4.abs(state), f32x4.splat(1e-15))), 192);
}

/** Adds each cell's mean of `first` times `second` to `totals`. */
export function addProducts(first: usize, second: usize, totals: usize, cells: i32): void {
  for (let cell = 0; cell < cells; cell++) {
    let sum = f32x4.splat(0);
    for (let at: usize = cell * CELL_BYTES, end = at + CELL_BYTES; at < end; at += 32) {
      const a = first + at;
      const b = second + at;
      sum = f32x4.add(sum, weigh(v128.load(a), v128.load(b), v128.load(a, 16), v128.load(b, 16)));
    }
    store<f32>(totals + cell * 4, load<f32>(totals + cell * 4) + laneSum(sum) * PER_FRAME);
  }
}

/** `to` becomes `to` times `kept`, plus `from` under a gain that runs straight from one entry of `gains` to the next. */
export function mixRamped(from: usize, gains: usize, to: usize, kept: f32, cells: i32): void {
  const keep = f32x4.splat(kept);
  for (let cell = 0; cell < cells; cell++) {
    const start = v128.load32_splat(gains + cell * 4);
    const step = f32x4.mul(f32x4.sub(v128.load32_splat(gains + cell * 4, 4), start), f32x4.splat(PER_FRAME));
    let position = f32x4(0, 1, 2, 3);
    for (let at: usize = cell * CELL_BYTES, end = at + CELL_BYTES; at < end; at += 16) {
      const gain = f32x4.add(start, f32x4.mul(step, position));
      v128.store(to + at, weigh(v128.load(from + at), gain, v128.load(to + at), keep));
      position = f32x4.add(position, f32x4.splat(4));
    }
  }
}

/** Turns two signals into their sum and their difference, each with its own gain. */
export function sumAndDifference(first: usize, second: usize, sumGain: f32, differenceGain: f32, cells: i32): void {
  for (let at: usize = 0, end: usize = cells * CELL_BYTES; at < end; at += 16) {
    const a = v128.load(first + at);
    const b = v128.load(second + at);
    v128.store(first + at, f32x4.mul(f32x4.add(a, b), f32x4.splat(sumGain)));
    v128.store(second + at, f32x4.mul(f32x4.sub(a, b), f32x4.splat(differenceGain)));
  }
}

export function reverse(samples: usize, cells: i32): void {
  for (let front = samples, back = samples + cells * CELL_BYTES - 16; front < back; front += 16, back -= 16) {
    const first = v128.load(front);
    const last = v128.load(back);
    v128.store(front, v128.shuffle<f32>(last, last, 3, 2, 1, 0));
    v128.store(back, v128.shuffle<f32>(first, first, 3, 2, 1, 0));
  }
}

/** Raises each entry of `peaks` to its cell's true peak. A cell that cannot pass `floor` is left out. */
export function raisePeaks(from: usize, peaks: usize, floor: f32, cells: i32): void {
  for (let cell = 0; cell < cells; cell++) {
    const start = from + cell * CELL_BYTES;
    const known = load<f32>(peaks + cell * 4);
    if (peakBound(start, CELL_FRAMES) <= max(floor, known)) continue;
    let highest = f32x4.splat(known);
    for (let at = start; at < start + CELL_BYTES; at += 16) highest = f32x4.pmax(highest, gapPeaks(at));
    store<f32>(peaks + cell * 4, highestLane(highest));
  }
}
