import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { Icon } from '@/src/components/common/Icon';
import { Tappable } from '@/src/components/common/Tappable';
import { usePlayer } from '@/src/components/compare/usePlayer';
import { TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import type { SymbolName } from '@/src/theme/symbols';

import { RULER_HEIGHT } from './measures';
import { shows, timeAt, zoomed, type Viewport } from './viewport';

const STEP = 2.5;
const BACKDROP_WIDTH = 2 * TOUCH_SIZE + 20;

/** Zoom without a pinch. It centres on the playhead where that is in view. */
export function ZoomButtons({ viewport }: { viewport: SharedValue<Viewport> }): ReactElement {
  const { page } = usePalette();
  const { playhead } = usePlayer();
  const [canZoomIn, setCanZoomIn] = useState(true);
  const [canZoomOut, setCanZoomOut] = useState(false);
  useAnimatedReaction(
    () => viewport.value.spanMs > viewport.value.minSpanMs,
    (can, could) => can !== could && scheduleOnRN(setCanZoomIn, can),
  );
  useAnimatedReaction(
    () => viewport.value.spanMs < viewport.value.durationMs,
    (can, could) => can !== could && scheduleOnRN(setCanZoomOut, can),
  );

  const zoom = (factor: number): void => {
    'worklet';
    const view = viewport.value;
    const middle = view.width / 2;
    viewport.value = zoomed(view, factor, shows(view, playhead.value) ? playhead.value : timeAt(view, middle), middle);
  };
  const button = (label: string, symbol: SymbolName, factor: number, enabled: boolean): ReactElement => (
    <Tappable aria-label={label} disabled={!enabled} onPress={() => scheduleOnUI(zoom, factor)} style={styles.button}>
      <Icon name={symbol} size={19} color="blue" />
    </Tappable>
  );
  return (
    <View style={styles.corner}>
      <Svg width={BACKDROP_WIDTH} height={RULER_HEIGHT} style={styles.backdrop}>
        <Defs>
          <LinearGradient id="ruler-fade">
            <Stop offset={0} stopColor={page} stopOpacity={0} />
            <Stop offset={0.2} stopColor={page} />
          </LinearGradient>
        </Defs>
        <Rect width={BACKDROP_WIDTH} height={RULER_HEIGHT} fill="url(#ruler-fade)" />
      </Svg>
      {button('Zoom out', 'zoomOut', 1 / STEP, canZoomOut)}
      {button('Zoom in', 'zoomIn', STEP, canZoomIn)}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: 0, bottom: 0, flexDirection: 'row' },
  backdrop: { position: 'absolute', right: 0, bottom: 0, pointerEvents: 'none' },
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 2 },
});
