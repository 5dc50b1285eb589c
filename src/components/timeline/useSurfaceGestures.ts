import { useEffect, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture, type PanGesture, type TapGesture } from 'react-native-gesture-handler';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePlayer } from '@/src/components/compare/usePlayer';

import { scrolledBy, timeAt, zoomed, type Viewport } from './viewport';

/** A finger held this close to an edge scrolls a zoomed view, faster the closer it is. */
const EDGE = 48;
const EDGE_POINTS_PER_MS = 0.5;

interface SurfaceGestures {
  /** For the whole timeline: drag to seek, drag the ruler to scroll, pinch to zoom. */
  surface: ComposedGesture;
  /** The drag within `surface`, which a handle's own drag has to block. */
  drag: PanGesture;
  tap: TapGesture;
}

export function useSurfaceGestures(viewport: SharedValue<Viewport>, rulerTop: number): SurfaceGestures {
  const { scrubMs, seekTo } = usePlayer();
  const fingerX = useSharedValue<number | null>(null);
  const scrolling = useSharedValue(false);
  const anchorMs = useSharedValue(0);
  const [scrubbing, setScrubbing] = useState(false);

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const x = fingerX.value;
    const view = viewport.value;
    if (x === null || view.spanMs >= view.durationMs) return;
    const depth = Math.min(0, x - EDGE) + Math.max(0, x - view.width + EDGE);
    if (depth === 0) return;
    const next = scrolledBy(view, (depth / EDGE) * EDGE_POINTS_PER_MS * (timeSincePreviousFrame ?? 0));
    viewport.value = next;
    scrubMs.value = timeAt(next, x);
  }, false);
  useEffect(() => edgeScroll.setActive(scrubbing), [edgeScroll, scrubbing]);

  return useMemo(() => {
    const drag = Gesture.Pan()
      .maxPointers(1)
      .activeOffsetX([-6, 6])
      .onStart(({ x, y }) => {
        scrolling.value = y >= rulerTop && viewport.value.spanMs < viewport.value.durationMs;
        if (scrolling.value) return;
        fingerX.value = x;
        scrubMs.value = timeAt(viewport.value, x);
        scheduleOnRN(setScrubbing, true);
      })
      .onChange(({ x, changeX }) => {
        if (scrolling.value) viewport.value = scrolledBy(viewport.value, -changeX);
        if (fingerX.value === null) return;
        fingerX.value = x;
        scrubMs.value = timeAt(viewport.value, x);
      })
      .onEnd((_, finished) => {
        const targetMs = scrubMs.value;
        if (finished && targetMs !== null) scheduleOnRN(seekTo, targetMs);
        else scrubMs.value = null;
        fingerX.value = null;
        scheduleOnRN(setScrubbing, false);
      });

    const pinch = Gesture.Pinch()
      .onStart(({ focalX }) => {
        // The first finger down has usually begun a drag, which was not meant as one.
        fingerX.value = null;
        scrubMs.value = null;
        scrolling.value = false;
        anchorMs.value = timeAt(viewport.value, focalX);
      })
      .onChange(({ scaleChange, focalX, numberOfPointers }) => {
        if (numberOfPointers > 1) viewport.value = zoomed(viewport.value, scaleChange, anchorMs.value, focalX);
      });

    const tap = Gesture.Tap()
      .maxDistance(6)
      .maxDuration(2000)
      .onEnd(({ x }, finished) => {
        if (finished) scheduleOnRN(seekTo, timeAt(viewport.value, x));
      });

    return { surface: Gesture.Simultaneous(drag, pinch), drag, tap };
  }, [anchorMs, fingerX, rulerTop, scrolling, scrubMs, seekTo, viewport]);
}
