import { peakBetween, type Waveform } from 'audio-engine';

import { BAR_PITCH, BAR_STROKE } from './measures';
import { msPerPoint, timeAt, xOf, type Viewport } from './viewport';

export interface BarShape {
  waveform: Waveform;
  /** Half a bar's height, in points, at an amplitude of 1. */
  reach: number;
  middleY: number;
}

/**
 * An SVG path with one upright stroke for each bar that is on screen and between two times. The bars keep to a grid
 * in time, not on the screen, so that they do not shimmer as the view scrolls.
 */
export function barsPath(
  { waveform, reach, middleY }: BarShape,
  viewport: Viewport,
  fromMs: number,
  toMs: number,
): string {
  'worklet';
  const barMs = BAR_PITCH * msPerPoint(viewport);
  const first = Math.max(Math.floor(timeAt(viewport, 0) / barMs), Math.round(fromMs / barMs));
  const end = Math.min(Math.ceil(timeAt(viewport, viewport.width) / barMs - 1e-6), Math.round(toMs / barMs));
  const firstX = Math.round(xOf(viewport, (first + 0.5) * barMs));
  let path = 'M0 0';
  for (let bar = first; bar < end; bar++) {
    const peak = peakBetween(waveform, bar * barMs, (bar + 1) * barMs);
    // The round caps add the rest, and leave a dot for silence.
    const half = Math.max(0.25, Math.round(peak * reach * 2 - BAR_STROKE) / 2);
    path += `M${firstX + (bar - first) * BAR_PITCH} ${middleY - half}v${2 * half}`;
  }
  return path;
}
