import type { Span } from '../model/span';

/** Adds a stretch to a list in time order, joined to the last one where they touch. */
export function extendStretches(stretches: Span[], startMs: number, endMs: number): void {
  const last = stretches.at(-1);
  if (last && startMs - last.endMs < 1) last.endMs = endMs;
  else stretches.push({ startMs, endMs });
}
