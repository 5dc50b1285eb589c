import { MIN_LOOP_MS } from '@/src/audio/player/listening';
import type { Span } from 'audio-engine';

export type LoopEdge = keyof Span;

/** One edge moved, as far as the other edge and the shortest loop allow. */
export function withEdgeAt({ startMs, endMs }: Span, edge: LoopEdge, ms: number, durationMs: number): Span {
  'worklet';
  return edge === 'startMs'
    ? { startMs: Math.max(0, Math.min(ms, endMs - MIN_LOOP_MS)), endMs }
    : { startMs, endMs: Math.min(durationMs, Math.max(ms, startMs + MIN_LOOP_MS)) };
}

/** The same length from another start, inside the track. */
export function movedTo({ startMs, endMs }: Span, fromMs: number, durationMs: number): Span {
  'worklet';
  const lengthMs = Math.min(durationMs, endMs - startMs);
  const movedMs = Math.max(0, Math.min(durationMs - lengthMs, fromMs));
  return { startMs: movedMs, endMs: movedMs + lengthMs };
}

/** The loop that a drag draws, in either direction. */
export function drawnBetween(oneMs: number, otherMs: number, durationMs: number): Span {
  'worklet';
  const lengthMs = Math.max(MIN_LOOP_MS, Math.abs(otherMs - oneMs));
  return movedTo({ startMs: 0, endMs: lengthMs }, Math.min(oneMs, otherMs), durationMs);
}
