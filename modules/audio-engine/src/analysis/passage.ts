import { lufsToPower, powerToLufs } from '../dsp/loudnessScale';
import type { TrackProfile } from '../model/analysis';

/** The ungated loudness between two times; `null` for silence. A window that is partly inside counts in part. */
export function passageLufs({ detail }: TrackProfile, startMs: number, endMs: number): number | null {
  const { stepMs, values } = detail.passageLufs;
  let energy = 0;
  let coveredMs = 0;
  for (let at = Math.max(0, Math.floor(startMs / stepMs)); at < values.length && at * stepMs < endMs; at++) {
    const insideMs = Math.min(endMs, (at + 1) * stepMs) - Math.max(startMs, at * stepMs);
    const lufs = values[at];
    if (lufs !== null) energy += insideMs * lufsToPower(lufs);
    coveredMs += insideMs;
  }
  return coveredMs > 0 ? powerToLufs(energy / coveredMs) : null;
}
