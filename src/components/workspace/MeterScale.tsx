import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { usePalette } from '@/src/theme/palette';
import { clamp, type Meter } from 'audio-engine';

const DOT_RADIUS = 5;
/** Leaves room for a dot at either end of the scale. */
const EDGE_PERCENT = 4;

interface MeterScaleProps {
  meter: Meter;
  before: number | null;
  after?: number | null;
}

/** The meter's range, with its good part in green and a dot for each reading. */
export function MeterScale({ meter: { min, max, good }, before, after }: MeterScaleProps): ReactElement {
  const palette = usePalette();
  const percent = (value: number): number =>
    EDGE_PERCENT + clamp((value - min) / (max - min), 0, 1) * (100 - 2 * EDGE_PERCENT);
  const dot = (value: number | null | undefined, fill: string): ReactElement | false =>
    typeof value === 'number' && (
      <Circle cx={`${percent(value)}%`} cy={6} r={DOT_RADIUS} fill={fill} stroke={palette.well} strokeWidth={1.5} />
    );

  return (
    <View aria-hidden style={styles.scale}>
      <Svg width="100%" height={12}>
        <Rect y={4} width="100%" height={4} rx={2} fill={palette.hairline} opacity={0.6} />
        <Rect
          x={`${percent(good[0])}%`}
          y={4}
          width={`${percent(good[1]) - percent(good[0])}%`}
          height={4}
          rx={2}
          fill={palette.green}
        />
        {dot(before, after === undefined ? palette.ink : palette.grey)}
        {dot(after, palette.blue)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { marginTop: 'auto', paddingTop: 4 },
});
