import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useSize } from '@/src/hooks/useSize';
import { SOFT_SHADOW, TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import { clamp } from 'audio-engine';

const THUMB_SIZE = 28;

interface SliderProps extends ViewProps {
  /** The thumb's place, 0 to 1. */
  position: number;
  disabled: boolean;
  /** While a finger drags; `null` when it lets go. */
  onDrag: (position: number | null) => void;
  onRelease: (position: number) => void;
}

export function Slider({ position, disabled, onDrag, onRelease, ...view }: SliderProps): ReactElement {
  const palette = usePalette();
  const [{ width }, onLayout] = useSize();
  const travel = Math.max(1, width - THUMB_SIZE);
  const positionAt = (x: number): number => clamp((x - THUMB_SIZE / 2) / travel, 0, 1);

  // Only a sideways move takes hold, so that scrolling the list never changes a value.
  const drag = Gesture.Pan()
    .enabled(!disabled)
    .runOnJS(true)
    .activeOffsetX([-3, 3])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => onDrag(positionAt(x)))
    .onEnd(({ x }, finished) => finished && onRelease(positionAt(x)))
    .onFinalize(() => onDrag(null));
  const tap = Gesture.Tap()
    .enabled(!disabled)
    .runOnJS(true)
    .maxDistance(8)
    .onEnd(({ x }, finished) => finished && onRelease(positionAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        {...view}
        collapsable={false}
        aria-disabled={disabled}
        style={[styles.target, disabled && styles.disabled]}
        onLayout={onLayout}
      >
        <View style={[styles.track, { backgroundColor: palette.hairline }]}>
          <View style={[styles.track, { width: THUMB_SIZE / 2 + position * travel, backgroundColor: palette.blue }]} />
        </View>
        <View style={[styles.thumb, { left: position * travel, backgroundColor: palette.onFill }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  track: { height: 4, borderRadius: 2 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    boxShadow: `${SOFT_SHADOW}, 0 0 1px rgba(0, 0, 0, 0.3)`,
  },
});
