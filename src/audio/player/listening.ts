import type { Span } from 'audio-engine';

export type Side = 'before' | 'after';
export type CompareMode = Side | 'split';

/** What the listener has asked to hear. */
export interface Listening {
  mode: CompareMode;
  dividerMs: number;
  loop: Span | null;
}

/** Shorter than this, a loop is mostly the pause that its own seek makes. */
export const MIN_LOOP_MS = 500;

/** A card's passage can be one click long, which says nothing without the sound around it. */
const CONTEXT_MS = 2000;

export function sideAt({ mode, dividerMs }: Listening, positionMs: number): Side {
  if (mode !== 'split') return mode;
  return positionMs < dividerMs ? 'before' : 'after';
}

export function contains({ startMs, endMs }: Span, positionMs: number): boolean {
  return positionMs >= startMs && positionMs < endMs;
}

/** The passage, widened where it is too short to judge, and moved to lie inside the track. */
export function loopAround({ startMs, endMs }: Span, durationMs: number): Span {
  const lengthMs = Math.min(durationMs, Math.max(CONTEXT_MS, endMs - startMs));
  const fromMs = Math.max(0, Math.min(durationMs - lengthMs, (startMs + endMs - lengthMs) / 2));
  return { startMs: fromMs, endMs: fromMs + lengthMs };
}
