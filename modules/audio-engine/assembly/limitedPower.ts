// Adds up an envelope's powers as the limiter would leave them, a batch at a time, for wash/loudness/prediction.ts.

export const BATCH = 4096;

export const powers: usize = memory.data(4 * BATCH, 16);
/** The gain at the end of each entry. */
export const edges: usize = memory.data(4 * BATCH, 16);
/** As f64: the sum up to the start of each entry, earlier batches included, and then up to the end of the last. */
export const totals: usize = memory.data(8 * (BATCH + 1), 16);
export let lowestGain: f32 = 1;
export let workingEntries = 0;
let lastEdge: f32 = 1;

export function restart(): void {
  store<f64>(totals, 0, 8 * BATCH);
  lowestGain = lastEdge = 1;
  workingEntries = 0;
}

/** Only the entries from `first` up to `end` are the track's. The limiter works where its gain is under `working`. */
export function add(first: i32, end: i32, working: f32): void {
  let total = load<f64>(totals, 8 * BATCH);
  let lowest = lowestGain;
  let count = workingEntries;
  let before = lastEdge;
  store<f64>(totals, total);
  for (let at = 0; at < BATCH; at++) {
    const edge = load<f32>(edges + 4 * at);
    const gain = (before + edge) / 2;
    before = edge;
    if (at >= first && at < end) {
      if (gain < lowest) lowest = gain;
      count += (gain < working) as i32;
      total += load<f32>(powers + 4 * at) * gain * gain;
    }
    store<f64>(totals + 8 * at, total, 8);
  }
  lowestGain = lowest;
  workingEntries = count;
  lastEdge = before;
}
