import type { ViewProps } from 'react-native';

import { adjustableProps } from '@/src/components/common/adjustable';
import { formatTime } from 'audio-engine';

import type { Viewport } from './viewport';

/** "1:07.5", with the tenth left out where it is zero. */
export function formatMoment(ms: number): string {
  const tenths = Math.round(ms / 100);
  return `${formatTime(tenths * 100)}${tenths % 10 === 0 ? '' : `.${tenths % 10}`}`;
}

const ROUND_STEPS_MS = [0.1, 0.2, 0.5, 1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800].map((s) => s * 1000);

/** The shortest step that reads well on a clock and is at least this long. */
export function roundStep(atLeastMs: number): number {
  return ROUND_STEPS_MS.find((stepMs) => stepMs >= atLeastMs) ?? ROUND_STEPS_MS[ROUND_STEPS_MS.length - 1];
}

interface TimeSlider {
  label: string;
  ms: number;
  durationMs: number;
  viewport: { get(): Viewport };
  onMove: (byMs: number) => void;
}

/** Lets a screen reader or the arrow keys move a moment, in steps that get finer as the view zooms in. */
export function timeSliderProps({ label, ms, durationMs, viewport, onMove }: TimeSlider): ViewProps {
  return adjustableProps({
    label,
    valueText: `${formatMoment(ms)} of ${formatTime(durationMs)}`,
    value: Math.round(ms / 100) / 10,
    min: 0,
    max: Math.round(durationMs / 100) / 10,
    onStep: (direction) => onMove(direction * roundStep(viewport.get().spanMs / 50)),
  });
}
