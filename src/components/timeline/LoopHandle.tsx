import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { usePlayer } from '@/src/components/compare/usePlayer';
import { TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import type { Span } from 'audio-engine';

import { withEdgeAt, type LoopEdge } from './loopEdits';
import { STRIP_HEIGHT } from './measures';
import { TimeHandle } from './TimeHandle';
import type { Viewport } from './viewport';

/** The targets reach outwards, so that both can be held on a loop that is only a few points wide. */
const OUTWARD = 14;

interface LoopHandleProps {
  edge: LoopEdge;
  loop: Span;
  liveLoop: SharedValue<Span | null>;
  viewport: SharedValue<Viewport>;
  over: PanGesture;
}

export function LoopHandle({ edge, loop, liveLoop, viewport, over }: LoopHandleProps): ReactElement {
  const palette = usePalette();
  const { durationMs, setLoop } = usePlayer();
  const liveMs = useDerivedValue(() => (liveLoop.value ?? loop)[edge]);
  const onDrag = useCallback(
    (ms: number) => {
      'worklet';
      liveLoop.value = withEdgeAt(loop, edge, ms, durationMs);
    },
    [durationMs, edge, liveLoop, loop],
  );
  const onDrop = useCallback(
    (ms: number) => setLoop(withEdgeAt(loop, edge, ms, durationMs)),
    [durationMs, edge, loop, setLoop],
  );
  const outward = edge === 'startMs' ? -OUTWARD : OUTWARD;
  return (
    <TimeHandle
      label={edge === 'startMs' ? 'Loop start' : 'Loop end'}
      viewport={viewport}
      over={over}
      liveMs={liveMs}
      restingMs={loop[edge]}
      onDrag={onDrag}
      onDrop={onDrop}
      style={[styles.handle, { left: outward }]}
    >
      <View style={[styles.tab, { left: -outward, backgroundColor: palette.loop }]}>
        <View style={styles.groove} />
      </View>
    </TimeHandle>
  );
}

const styles = StyleSheet.create({
  handle: { top: 0, height: TOUCH_SIZE },
  tab: { width: 10, height: STRIP_HEIGHT + 6, borderRadius: 4, alignItems: 'center', justifyContent: 'center' },
  groove: { width: 2, height: 10, borderRadius: 1, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
});
