import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Label } from '@/src/components/common/Label';
import { usePalette } from '@/src/theme/palette';

import { RULER_HEIGHT } from './measures';
import { AtTime } from './placed';
import { formatMoment } from './timeSlider';
import { roundStep, type Neighbourhood, type Viewport } from './viewport';

const LABEL_WIDTH = 56;

interface RulerProps {
  viewport: SharedValue<Viewport>;
  near: Neighbourhood;
}

export function Ruler({ viewport, near }: RulerProps): ReactElement {
  const palette = usePalette();
  const stepMs = roundStep(LABEL_WIDTH * near.msPerPoint);
  const ticksMs: number[] = [];
  for (let ms = Math.ceil(near.fromMs / stepMs) * stepMs; ms <= near.toMs; ms += stepMs) ticksMs.push(ms);
  return (
    <View aria-hidden style={styles.ruler}>
      {ticksMs.map((ms) => (
        <AtTime key={ms} viewport={viewport} ms={ms} width={LABEL_WIDTH}>
          <View style={[styles.tick, { backgroundColor: palette.hairline }]} />
          <Label look="tiny" color="mutedInk" figures inBar>
            {formatMoment(ms)}
          </Label>
        </AtTime>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { position: 'absolute', left: 0, right: 0, bottom: 0, height: RULER_HEIGHT, pointerEvents: 'none' },
  tick: { width: 1, height: 5, marginBottom: 1 },
});
