import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { Icon } from '@/src/components/common/Icon';
import { Tappable } from '@/src/components/common/Tappable';
import { usePlayer } from '@/src/components/compare/usePlayer';
import { TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import type { SymbolName } from '@/src/theme/symbols';

import { RULER_HEIGHT, STRIP_HEIGHT, TOUCH_STOP } from './measures';
import { shows, timeAt, zoomed, type Viewport } from './viewport';

const STEP = 2.5;

/** Zoom without a pinch, from the room at the band's end. It centres on the playhead where that is in view. */
export function ZoomButtons({ viewport }: { viewport: SharedValue<Viewport> }): ReactElement {
  const { waveBand } = usePalette();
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
      <View style={[styles.disc, { backgroundColor: waveBand }]}>
        <Icon name={symbol} size={19} color="mutedInk" />
      </View>
    </Tappable>
  );
  return (
    <View style={styles.end}>
      {button('Zoom in', 'zoomIn', STEP, canZoomIn)}
      {button('Zoom out', 'zoomOut', 1 / STEP, canZoomOut)}
    </View>
  );
}

const styles = StyleSheet.create({
  end: {
    position: 'absolute',
    right: 0,
    top: STRIP_HEIGHT,
    bottom: RULER_HEIGHT,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  button: { ...TOUCH_STOP, width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
  disc: { marginRight: 4, padding: 4, borderRadius: 14 },
});
