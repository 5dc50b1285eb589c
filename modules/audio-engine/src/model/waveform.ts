/**
 * Peaks for every zoom level, one character to a bucket. Text survives JSON and SQLite, and lets the app
 * read just the bars on screen without decoding an hour of audio in Hermes.
 */
export interface Waveform {
  /** The amplitude that the highest character stands for. */
  peak: number;
  /** The length of a bucket in `levels[0]`. Each further level doubles it. */
  bucketMs: number;
  levels: string[];
}

const LOWEST_CODE = 35;
const STEPS = 91;

/** Square-root spacing keeps detail in quiet passages. `share` is amplitude over the track's peak. */
export function peakCode(share: number): number {
  return LOWEST_CODE + Math.round(Math.sqrt(share) * STEPS);
}

/** The highest amplitude between two times, read from the coarsest level that resolves them. */
export function peakBetween({ peak, bucketMs, levels }: Waveform, startMs: number, endMs: number): number {
  // The app draws its bars on the UI thread.
  'worklet';
  const wanted = Math.floor(Math.log2((endMs - startMs) / bucketMs)) - 1;
  const depth = Math.max(0, Math.min(levels.length - 1, wanted));
  const level = levels[depth];
  const stepMs = bucketMs * 2 ** depth;
  const end = Math.min(level.length, Math.ceil(endMs / stepMs));
  let code = LOWEST_CODE;
  for (let at = Math.max(0, Math.floor(startMs / stepMs)); at < end; at++) {
    code = Math.max(code, level.charCodeAt(at));
  }
  return peak * ((code - LOWEST_CODE) / STEPS) ** 2;
}
