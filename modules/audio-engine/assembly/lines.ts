// Fine spectra in which the pauses outweigh the words, and each bin's levels in order across them.
import { BUFFER_BYTES, configureFft, fft, HALF } from './shared/fft';
import { laneSum } from './shared/lanes';
import { binPowers } from './shared/pairedBins';

export const FRAME = 8192;
export const MAX_FRAMES = 30;
export const BINS = 2880;
const ROW_BYTES = BINS * 4;
/** About one cycle of the mains. */
const CELL = 64;
const CELL_BYTES = CELL * 4;
/** All cells as quiet as this share of them count alike, so that one dip does not decide a frame. */
const QUIET_SHARE: f32 = 0.1;
const DEEPEST_PAUSE: f32 = 1e-6;

export const left: usize = memory.data(BUFFER_BYTES, 16);
export const right: usize = left + HALF;
/** One row of BINS for each frame that `sort` took: the lowest level of every bin, then the next, and so on. */
export const sorted: usize = memory.data(MAX_FRAMES * ROW_BYTES, 16);
const rows: usize = memory.data(MAX_FRAMES * ROW_BYTES, 16);
const scratch: usize = memory.data(BUFFER_BYTES, 16);
const energies: usize = memory.data((FRAME / CELL + 1) * 4, 16);

configureFft(FRAME);

function meanOf(samples: usize, cells: i32): v128 {
  let total = f32x4.splat(0);
  for (let at = 0; at < cells * CELL_BYTES; at += 16) total = f32x4.add(total, v128.load(samples + at));
  return f32x4.splat(laneSum(total) / ((cells * CELL) as f32));
}

/** Removes any offset and fills `energies`. A muted cell says nothing of the hum under the words, and gets Infinity. */
function measureCells(cells: i32): void {
  const leftOffset = meanOf(left, cells);
  const rightOffset = meanOf(right, cells);
  for (let cell = 0, at = left; cell < cells; cell++) {
    let energy = f32x4.splat(0);
    let bits = energy;
    for (const end = at + CELL_BYTES; at < end; at += 16) {
      bits = v128.or(bits, f32x4.abs(v128.or(v128.load(at), v128.load(at, HALF))));
      const l = f32x4.sub(v128.load(at), leftOffset);
      const r = f32x4.sub(v128.load(at, HALF), rightOffset);
      v128.store(at, l);
      v128.store(at, r, HALF);
      energy = f32x4.add(energy, f32x4.add(f32x4.mul(l, l), f32x4.mul(r, r)));
    }
    store<f32>(energies + cell * 4, v128.any_true(bits) ? laneSum(energy) : Infinity);
  }
}

function quietEnergy(cells: i32): f32 {
  let heard: f32 = 0;
  let total: f32 = 0;
  for (let cell = 0; cell < cells; cell++) {
    if (!isFinite(load<f32>(energies + cell * 4))) continue;
    heard++;
    total += load<f32>(energies + cell * 4);
  }
  let quiet = total;
  for (let cell = 0; cell < cells; cell++) {
    const energy = load<f32>(energies + cell * 4);
    if (energy >= quiet) continue;
    let rank: f32 = 0;
    for (let other = 0; other < cells; other++) rank += load<f32>(energies + other * 4) <= energy ? 1 : 0;
    if (rank > QUIET_SHARE * heard) quiet = energy;
  }
  return max(max(quiet, (DEEPEST_PAUSE * total) / (cells as f32)), f32.MIN_NORMAL_VALUE);
}

/** Applies a Hann window that also falls as a cell gets louder, and gives its sum. */
function weigh(cells: i32): f32 {
  const quiet = quietEnergy(cells);
  let from: f32 = 0;
  let total: f32 = 0;
  for (let cell = 0, at = left; cell < cells; cell++) {
    const hann = Mathf.sin((Mathf.PI * ((cell + 1) as f32)) / (cells as f32));
    const to =
      (hann * hann * quiet) / max(quiet, max(load<f32>(energies + cell * 4), load<f32>(energies + cell * 4, 4)));
    const slope = (to - from) / (CELL as f32);
    let weight = f32x4(from, from + slope, from + 2 * slope, from + 3 * slope);
    for (const end = at + CELL_BYTES; at < end; at += 16) {
      v128.store(at, f32x4.mul(v128.load(at), weight));
      v128.store(at, f32x4.mul(v128.load(at, HALF), weight), HALF);
      weight = f32x4.add(weight, f32x4.splat(4 * slope));
    }
    total += to * (CELL as f32);
    from = to;
  }
  return total;
}

/** Keeps, as `row`, the mean square of a steady tone in each bin of the first `length` samples, and clears them. */
export function add(row: i32, length: i32): void {
  const cells = max(1, (length + CELL - 1) / CELL);
  measureCells(cells);
  const total = max<f32>(1, weigh(cells));
  binPowers(fft(left, scratch), FRAME * 4, rows + row * ROW_BYTES, ROW_BYTES, 1 / (total * total));
  memory.fill(left, 0, BUFFER_BYTES);
}

/** An insertion sort of the rows from `first` up to `end`, four bins at a time. */
export function sort(first: i32, end: i32): void {
  for (let bin = 0; bin < ROW_BYTES; bin += 16) {
    for (let row = first; row < end; row++) {
      let highest = v128.load(rows + row * ROW_BYTES + bin);
      let at = sorted + bin;
      for (let earlier = first; earlier < row; earlier++, at += ROW_BYTES) {
        const held = v128.load(at);
        v128.store(at, f32x4.pmin(held, highest));
        highest = f32x4.pmax(held, highest);
      }
      v128.store(at, highest);
    }
  }
}
