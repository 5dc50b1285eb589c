/** Where the sound was at one moment. Plain data, so that the UI thread can move the playhead from it. */
export interface Clock {
  positionMs: number;
  /** `Date.now()`, the one time base that the JavaScript and UI threads are sure to share. */
  at: number;
  /** The position never runs past this; equal to `positionMs` while the sound stands still. */
  limitMs: number;
}

export function standingAt(positionMs: number): Clock {
  return { positionMs, at: 0, limitMs: positionMs };
}

export function positionAt({ positionMs, at, limitMs }: Clock, now: number): number {
  'worklet';
  return Math.min(limitMs, positionMs + Math.max(0, now - at));
}
