import { useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePlayer } from '@/src/components/compare/usePlayer';

import { BAR_PITCH } from './measures';
import { neighbourhoodOf, scrolledTo, shows, type Neighbourhood, type Viewport } from './viewport';

const CLOSEST_SPAN_MS = 1000;
/** The playhead moves less than this in a frame, unless it was sent somewhere. */
const JUMP_MS = 400;

/** The live viewport for the UI thread, and the neighbourhood in which React keeps labels and markers mounted. */
export function useViewport(width: number, bucketMs: number): { viewport: SharedValue<Viewport>; near: Neighbourhood } {
  const { playhead, scrubMs, durationMs: trackMs } = usePlayer();
  const durationMs = Math.max(1, trackMs);
  const minSpanMs = Math.min(durationMs, Math.max(CLOSEST_SPAN_MS, (bucketMs * width) / BAR_PITCH / 2));
  const whole = { startMs: 0, spanMs: durationMs, width, durationMs, minSpanMs };
  const viewport = useSharedValue(whole);
  const [near, setNear] = useState(() => neighbourhoodOf(whole));

  useEffect(() => {
    const current = viewport.get();
    const kept = current.durationMs === durationMs ? current : { startMs: 0, spanMs: durationMs };
    viewport.set({ ...kept, width, durationMs, minSpanMs });
  }, [viewport, width, durationMs, minSpanMs]);

  useAnimatedReaction(
    () => neighbourhoodOf(viewport.value),
    (next, last) => {
      if (next.fromMs !== last?.fromMs || next.toMs !== last.toMs || next.msPerPoint !== last.msPerPoint) {
        scheduleOnRN(setNear, next);
      }
    },
  );

  // Turns the page as the playhead leaves it, but lets be someone who has scrolled away to look elsewhere.
  useAnimatedReaction(
    () => playhead.value,
    (ms, lastMs) => {
      const view = viewport.value;
      if (lastMs === null || scrubMs.value !== null || shows(view, ms)) return;
      if (Math.abs(ms - lastMs) > JUMP_MS) viewport.value = scrolledTo(view, ms - view.spanMs / 3);
      else if (shows(view, lastMs)) viewport.value = scrolledTo(view, ms - view.spanMs / 20);
    },
  );

  return { viewport, near };
}
