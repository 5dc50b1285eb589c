// The inner loops of the mastering chain. Addresses are of f32 samples, and lengths are whole cells.
// What to filter, and by how much, is decided in TypeScript: see dsp/rack.ts.
import { highestLane, laneSum } from './shared/lanes';
import { gapPeaks, peakBound, prepareOversampler } from './shared/oversampler';

const CELL_FRAMES = 32;
const CELL_BYTES = CELL_FRAMES * 4;
const PER_FRAME: f32 = 1 / (CELL_FRAMES as f32);

export const arena: usize = memory.data(1 << 21, 16);
const SECTION_BYTES = 3 * 6 * 16;
/** The weights of the filter that is running. At a fixed address, they cost no registers. */
const current: usize = memory.data(SECTION_BYTES, 16);

prepareOversampler();

function weigh(first: v128, firstWeights: v128, second: v128, secondWeights: v128): v128 {
  return f32x4.add(f32x4.mul(first, firstWeights), f32x4.mul(second, secondWeights));
}

/** Two pairs, by the two vectors at `weights`. */
function weighAt(first: v128, second: v128, weights: usize): v128 {
  return inline.always(weigh(first, v128.load(weights), second, v128.load(weights, 16)));
}

/**
 * Runs a two-state filter on two signals, four samples at a time. Each vector holds pairs of left and right. `section`
 * has six vectors of weights, on the four inputs and the two states, for each of: the first two outputs, the last two, and
 * the change of state. The state follows. The two signals may be one.
 */
export function filter(section: usize, left: usize, right: usize, leftTo: usize, rightTo: usize, cells: i32): void {
  memory.copy(current, section, SECTION_BYTES);
  let state = v128.load(section, SECTION_BYTES);
  for (let at: usize = 0, end: usize = cells * CELL_BYTES; at < end; at += 16) {
    const lefts = v128.load(left + at);
    const rights = v128.load(right + at);
    const early = v128.shuffle<f32>(lefts, rights, 0, 4, 1, 5);
    const late = v128.shuffle<f32>(lefts, rights, 2, 6, 3, 7);
    const x0 = v128.shuffle<f32>(early, early, 0, 1, 0, 1);
    const x1 = v128.shuffle<f32>(early, early, 2, 3, 2, 3);
    const x2 = v128.shuffle<f32>(late, late, 0, 1, 0, 1);
    const x3 = v128.shuffle<f32>(late, late, 2, 3, 2, 3);
    const s0 = v128.shuffle<f32>(state, state, 0, 1, 0, 1);
    const s1 = v128.shuffle<f32>(state, state, 2, 3, 2, 3);
    const first = inline.always(f32x4.add(weighAt(x0, x1, current), weighAt(s0, s1, current + 64)));
    const direct = inline.always(f32x4.add(weighAt(x0, x1, current + 96), weighAt(x2, x3, current + 128)));
    const last = f32x4.add(direct, inline.always(weighAt(s0, s1, current + 160)));
    const fed = inline.always(f32x4.add(weighAt(x0, x1, current + 192), weighAt(x2, x3, current + 224)));
    state = f32x4.add(f32x4.add(state, fed), inline.always(weighAt(s0, s1, current + 256)));
    v128.store(rightTo + at, v128.shuffle<f32>(first, last, 1, 3, 5, 7));
    v128.store(leftTo + at, v128.shuffle<f32>(first, last, 0, 2, 4, 6));
  }
  // Denormal numbers, which a filter decays to in silence, are many times slower.
  v128.store(section, v128.and(state, f32x4.gt(f32x4.abs(state), f32x4.splat(1e-15))), SECTION_BYTES);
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
