import type { Span } from './span';
import { formatLevel, formatTime } from './wording';

/** Bounds what is stored with a report. */
export const MAX_STRETCHES = 100;
const LISTED_STRETCHES = 3;

/** Adds a stretch to a list in time order, joined to the last one where they touch. */
export function extendStretches(stretches: Span[], startMs: number, endMs: number): void {
  const last = stretches.at(-1);
  if (last && startMs - last.endMs < 1)
    Object.assign(last, { startMs: Math.min(last.startMs, startMs), endMs: Math.max(last.endMs, endMs) });
  else stretches.push({ startMs, endMs });
}

/** "at 0:04 for 43 ms, 1:10 for 2.0 s". */
export function describeStretches(stretches: Span[]): string {
  const listed = stretches.slice(0, LISTED_STRETCHES).map(({ startMs, endMs }) => {
    const lengthMs = Math.round(endMs - startMs);
    return `${formatTime(startMs)} for ${lengthMs < 1000 ? `${lengthMs} ms` : formatLevel(lengthMs / 1000, 's')}`;
  });
  const more = stretches.length - listed.length;
  return `at ${listed.join(', ')}${more > 0 ? ` and ${more} more` : ''}`;
}
