import { gatedLufs, lufsToPower, STEPS_PER_SECOND } from '../dsp/loudnessScale';
import type { Series } from '../model/analysis';
import { lengthOf, type Span } from '../model/span';

/** A longer passage is read in longer steps, which keeps this quick on a phone. */
const MOST_STEPS = 3600;

/** The loudness of a passage, gated as a whole track's is; `null` for silence. */
export function passageLufs({ stepMs, values }: Series, { startMs, endMs }: Span): number | null {
  const span = { startMs, endMs: Math.min(endMs, values.length * stepMs) };
  const steps = Math.min(MOST_STEPS, Math.round((lengthOf(span) * STEPS_PER_SECOND) / 1000));
  const powers = Array.from({ length: steps }, (_, at) => {
    const lufs = values[Math.floor((span.startMs + ((at + 0.5) * lengthOf(span)) / steps) / stepMs)] ?? null;
    return lufs === null ? 0 : lufsToPower(lufs);
  });
  return gatedLufs(powers);
}
