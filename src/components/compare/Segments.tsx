import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Label } from '@/src/components/common/Label';
import { Tappable } from '@/src/components/common/Tappable';
import { GROUP_RADIUS, MOTION_MS, SOFT_SHADOW, TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette, type PaletteColor } from '@/src/theme/palette';
import { selectionHaptic } from '@/src/utils/haptics';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** A key to the waveform's colours. */
  swatch?: PaletteColor[];
  disabled?: boolean;
}

interface SegmentsProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({ label, segments, value, onChange }: SegmentsProps<Value>): ReactElement {
  const palette = usePalette();
  const share = 100 / segments.length;
  const chosen = segments.findIndex((segment) => segment.value === value);
  const slide = useAnimatedStyle(() => ({ left: withTiming(`${chosen * share}%`, { duration: MOTION_MS }) }));

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      <View style={[styles.track, { backgroundColor: palette.chip }]}>
        <Animated.View style={[styles.slot, { width: `${share}%` }, slide]}>
          <View style={[styles.thumb, { backgroundColor: palette.raised }]} />
        </Animated.View>
      </View>
      {segments.map((segment, index) => (
        <Tappable
          key={segment.label}
          role="radio"
          aria-checked={index === chosen}
          disabled={segment.disabled}
          style={styles.segment}
          onPress={() => {
            onChange(segment.value);
            selectionHaptic();
          }}
        >
          {segment.swatch && (
            <View style={styles.swatch}>
              {segment.swatch.map((color) => (
                <View key={color} style={[styles.fill, { backgroundColor: palette[color] }]} />
              ))}
            </View>
          )}
          <Label look={index === chosen ? 'label' : 'secondary'} inBar maxFontSizeMultiplier={1.15}>
            {segment.label}
          </Label>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', height: TOUCH_SIZE },
  track: { position: 'absolute', left: 0, right: 0, top: 4, bottom: 4, borderRadius: GROUP_RADIUS },
  slot: { position: 'absolute', top: 0, bottom: 0, padding: 2 },
  thumb: { flex: 1, borderRadius: GROUP_RADIUS - 2, boxShadow: SOFT_SHADOW },
  segment: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5 },
  swatch: { width: 8, height: 8, borderRadius: 4, overflow: 'hidden', flexDirection: 'row' },
  fill: { flex: 1 },
});
