import { END_ROOM } from './measures';

/** The stretch of the track that fills the timeline, between the room at its two ends. */
export interface Viewport {
  startMs: number;
  spanMs: number;
  width: number;
  durationMs: number;
  minSpanMs: number;
}

export function msPerPoint({ spanMs, width }: Viewport): number {
  'worklet';
  return spanMs / Math.max(1, width - 2 * END_ROOM);
}

export function xOf(viewport: Viewport, ms: number): number {
  'worklet';
  return END_ROOM + (ms - viewport.startMs) / msPerPoint(viewport);
}

/** Never outside the track. */
export function timeAt(viewport: Viewport, x: number): number {
  'worklet';
  return Math.min(viewport.durationMs, Math.max(0, viewport.startMs + (x - END_ROOM) * msPerPoint(viewport)));
}

export function shows({ startMs, spanMs }: Viewport, ms: number): boolean {
  'worklet';
  return ms >= startMs && ms <= startMs + spanMs;
}

export function scrolledTo(viewport: Viewport, startMs: number): Viewport {
  'worklet';
  return { ...viewport, startMs: Math.max(0, Math.min(viewport.durationMs - viewport.spanMs, startMs)) };
}

export function scrolledBy(viewport: Viewport, points: number): Viewport {
  'worklet';
  return scrolledTo(viewport, viewport.startMs + points * msPerPoint(viewport));
}

/** Magnifies by `factor`, with `anchorMs` at `x` as far as the ends of the track allow. */
export function zoomed(viewport: Viewport, factor: number, anchorMs: number, x: number): Viewport {
  'worklet';
  const spanMs = Math.min(viewport.durationMs, Math.max(viewport.minSpanMs, viewport.spanMs / factor));
  const resized = { ...viewport, spanMs };
  return scrolledTo(resized, anchorMs - (x - END_ROOM) * msPerPoint(resized));
}

/** The viewport, rounded so that it changes only now and then, and widened to cover all that can show until it does. */
export interface Neighbourhood {
  fromMs: number;
  toMs: number;
  msPerPoint: number;
}

export function neighbourhoodOf(viewport: Viewport): Neighbourhood {
  'worklet';
  const zoomSteps = Math.round(3 * Math.log2(viewport.durationMs / viewport.spanMs));
  const spanMs = viewport.durationMs / 2 ** (zoomSteps / 3);
  const pageMs = spanMs / 2;
  const pageStartMs = Math.floor(viewport.startMs / pageMs) * pageMs;
  return {
    fromMs: Math.max(0, pageStartMs - pageMs / 2),
    toMs: Math.min(viewport.durationMs, pageStartMs + 4 * pageMs),
    msPerPoint: msPerPoint({ ...viewport, spanMs }),
  };
}

const ROUND_STEPS_MS = [0.1, 0.2, 0.5, 1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800].map((s) => s * 1000);

/** The shortest step that reads well on a clock and is at least this long. */
export function roundStep(atLeastMs: number): number {
  return ROUND_STEPS_MS.find((stepMs) => stepMs >= atLeastMs) ?? ROUND_STEPS_MS[ROUND_STEPS_MS.length - 1];
}
