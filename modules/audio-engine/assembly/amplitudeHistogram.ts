// A histogram of a stretch of samples, by their size.
/** A quarter of a second at the highest rate that imports. */
export const CAPACITY = 96_000;
const MOST_BINS = 64;

export const samples: usize = memory.data(4 * CAPACITY, 16);
export const counts: usize = memory.data(4 * MOST_BINS, 16);

/** Counts every `stride`th of the first `frames` samples into the bin of its size times `scale`. */
export function count(frames: i32, stride: i32, scale: f32): void {
  memory.fill(counts, 0, 4 * MOST_BINS);
  for (let at = samples, end = samples + 4 * frames; at < end; at += 4 * stride) {
    const slot = counts + 4 * (((abs(load<f32>(at)) * scale) as i32) & (MOST_BINS - 1));
    store<i32>(slot, load<i32>(slot) + 1);
  }
}
