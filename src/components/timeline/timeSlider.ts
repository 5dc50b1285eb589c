import type { ViewProps } from 'react-native';

import { adjustableProps } from '@/src/components/common/adjustable';
import { formatTime } from 'audio-engine';

import { roundStep, type Viewport } from './viewport';

/** "1:07.5", with the tenth left out where it is zero. */
export function formatMoment(ms: number): string {
  const tenths = Math.round(ms / 100);
  return `${formatTime(tenths * 100)}${tenths % 10 === 0 ? '' : `.${tenths % 10}`}`;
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
