import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { Label } from '@/src/components/common/Label';
import { usePlayer } from '@/src/components/compare/usePlayer';
import { SOFT_SHADOW } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';

import { RULER_HEIGHT, STRIP_HEIGHT } from './measures';
import { AtTime } from './placed';
import { TimeHandle } from './TimeHandle';
import type { Viewport } from './viewport';

const KNOB_SIZE = 28;
const CAPTIONS_WIDTH = 140;

interface DividerProps {
  viewport: SharedValue<Viewport>;
  over: PanGesture;
  liveMs: SharedValue<number>;
  restingMs: number;
}

export function Divider({ viewport, over, liveMs, restingMs }: DividerProps): ReactElement {
  const palette = usePalette();
  const { previewDivider, setDivider } = usePlayer();
  const onDrag = useCallback(
    (ms: number) => {
      'worklet';
      liveMs.value = ms;
      scheduleOnRN(previewDivider, ms);
    },
    [liveMs, previewDivider],
  );
  return (
    <>
      <AtTime aria-hidden viewport={viewport} ms={liveMs} width={CAPTIONS_WIDTH} style={styles.captions}>
        <Label look="tiny" color="mutedInk" inBar style={[styles.caption, styles.leading]}>
          Before
        </Label>
        <Label look="tiny" color="blueInk" inBar style={styles.caption}>
          After
        </Label>
      </AtTime>
      <TimeHandle
        label="Split divider"
        viewport={viewport}
        over={over}
        liveMs={liveMs}
        restingMs={restingMs}
        onDrag={onDrag}
        onDrop={setDivider}
        style={styles.divider}
      >
        <View style={[styles.line, { backgroundColor: palette.ink }]} />
        <View style={[styles.knob, { backgroundColor: palette.onFill }]}>
          <Svg width={KNOB_SIZE} height={KNOB_SIZE}>
            <Path
              d="M11 10l-4 4 4 4M17 10l4 4-4 4"
              fill="none"
              stroke={palette.blueFill}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
        <View style={[styles.line, { backgroundColor: palette.ink }]} />
      </TimeHandle>
    </>
  );
}

const styles = StyleSheet.create({
  divider: { top: STRIP_HEIGHT, bottom: RULER_HEIGHT },
  line: { flex: 1, width: 1.5 },
  knob: { borderRadius: KNOB_SIZE / 2, boxShadow: `${SOFT_SHADOW}, 0 0 1px rgba(0, 0, 0, 0.5)` },
  captions: { top: STRIP_HEIGHT + 1, flexDirection: 'row', gap: 12, pointerEvents: 'none' },
  caption: { flex: 1 },
  leading: { textAlign: 'right' },
});
