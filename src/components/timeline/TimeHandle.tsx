import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePlayer } from '@/src/components/compare/usePlayer';
import { TOUCH_SIZE } from '@/src/theme/measures';

import { AtTime } from './placed';
import { timeSliderProps } from './timeSlider';
import { timeAt, xOf, type Viewport } from './viewport';

interface TimeHandleProps {
  label: string;
  viewport: SharedValue<Viewport>;
  /** The drag of the surface underneath. */
  over: PanGesture;
  /** Where it is drawn. */
  liveMs: Readonly<SharedValue<number>>;
  /** Where it was last let go. */
  restingMs: number;
  /** A worklet, called on the UI thread all through a drag. */
  onDrag: (ms: number) => void;
  onDrop: (ms: number) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A moment that can be dragged along the track, or stepped by screen reader and keyboard. */
export function TimeHandle(props: TimeHandleProps): ReactElement {
  const { label, viewport, over, liveMs, restingMs, onDrag, onDrop, style, children } = props;
  const { durationMs } = usePlayer();
  // Screen coordinates, since the handle's own move along with it.
  const grip = useSharedValue(0);
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .maxPointers(1)
        .activeOffsetX([-2, 2])
        .blocksExternalGesture(over)
        .onBegin(({ absoluteX }) => {
          grip.value = absoluteX - xOf(viewport.value, liveMs.value);
        })
        .onUpdate(({ absoluteX }) => {
          onDrag(timeAt(viewport.value, absoluteX - grip.value));
        })
        .onEnd(({ absoluteX }) => {
          scheduleOnRN(onDrop, timeAt(viewport.value, absoluteX - grip.value));
        }),
    [grip, liveMs, onDrag, onDrop, over, viewport],
  );
  const onMove = (byMs: number): void => onDrop(Math.max(0, Math.min(durationMs, restingMs + byMs)));

  return (
    <AtTime viewport={viewport} ms={liveMs} width={TOUCH_SIZE} style={style}>
      <GestureDetector gesture={drag}>
        <View
          {...timeSliderProps({ label, ms: restingMs, durationMs, viewport, onMove })}
          collapsable={false}
          style={styles.target}
        >
          {children}
        </View>
      </GestureDetector>
    </AtTime>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, alignSelf: 'stretch', alignItems: 'center', cursor: 'pointer' },
});
