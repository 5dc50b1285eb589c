import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Label } from '@/src/components/common/Label';
import { usePlayback, usePlayer } from '@/src/components/compare/usePlayer';
import { MOTION_MS } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import type { Span } from 'audio-engine';

import { drawnBetween, movedTo } from './loopEdits';
import { LoopHandle } from './LoopHandle';
import { RULER_HEIGHT, STRIP_HEIGHT, TOUCHED_STRIP_HEIGHT } from './measures';
import { Shade } from './placed';
import { timeAt, type Viewport } from './viewport';

interface LoopStripProps {
  viewport: SharedValue<Viewport>;
  over: PanGesture;
}

/** Drag along the strip to draw a loop, drag the loop to move it, and tap to switch it on or off. */
export function LoopStrip({ viewport, over }: LoopStripProps): ReactElement {
  const palette = usePalette();
  const { durationMs, setLoop, toggleLoop } = usePlayer();
  const { loop, looping } = usePlayback();
  const liveLoop = useSharedValue(loop);
  useEffect(() => liveLoop.set(loop), [liveLoop, loop]);

  const height = useSharedValue(STRIP_HEIGHT);
  const grow = useAnimatedStyle(() => ({ height: height.value }));
  const grip = useSharedValue<{ ms: number; held: Span | null }>({ ms: 0, held: null });

  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .maxPointers(1)
      .activeOffsetX([-4, 4])
      .blocksExternalGesture(over)
      .onBegin(({ x }) => {
        const ms = timeAt(viewport.value, x);
        const under = liveLoop.value;
        grip.value = { ms, held: under && ms >= under.startMs && ms <= under.endMs ? under : null };
        height.value = withTiming(TOUCHED_STRIP_HEIGHT, { duration: MOTION_MS });
      })
      .onUpdate(({ x }) => {
        const { ms, held } = grip.value;
        const nowMs = timeAt(viewport.value, x);
        liveLoop.value = held
          ? movedTo(held, held.startMs + nowMs - ms, durationMs)
          : drawnBetween(ms, nowMs, durationMs);
      })
      .onEnd(() => {
        if (liveLoop.value) scheduleOnRN(setLoop, liveLoop.value);
      })
      .onFinalize(() => {
        height.value = withTiming(STRIP_HEIGHT, { duration: MOTION_MS });
      });
    const tap = Gesture.Tap().onEnd((_, finished) => {
      if (finished) scheduleOnRN(toggleLoop);
    });
    return Gesture.Race(drag, tap);
  }, [durationMs, grip, height, liveLoop, over, setLoop, toggleLoop, viewport]);

  return (
    <>
      {looping && (
        <Shade
          viewport={viewport}
          passage={liveLoop}
          style={[styles.region, { backgroundColor: `${palette.loop}24`, borderColor: palette.loop }]}
        />
      )}
      <GestureDetector gesture={gesture}>
        <View testID="loop-strip" aria-hidden collapsable={false} style={styles.target}>
          <Animated.View style={[styles.strip, { backgroundColor: palette.chip }, grow]}>
            {!loop && (
              <Label look="tiny" color="mutedInk" centered numberOfLines={1} maxFontSizeMultiplier={1}>
                Drag here to loop a passage
              </Label>
            )}
            <Shade
              viewport={viewport}
              passage={liveLoop}
              style={{ backgroundColor: looping || !loop ? palette.loop : palette.beforeBars }}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      {loop &&
        looping &&
        (['startMs', 'endMs'] as const).map((edge) => (
          <LoopHandle key={edge} edge={edge} loop={loop} liveLoop={liveLoop} viewport={viewport} over={over} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, left: 0, right: 0, height: TOUCHED_STRIP_HEIGHT },
  strip: { justifyContent: 'center' },
  region: { bottom: RULER_HEIGHT, borderWidth: 1.5 },
});
