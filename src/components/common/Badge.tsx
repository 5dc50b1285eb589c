import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/src/theme/palette';
import { TONES, type Tone } from '@/src/theme/tones';

import { Label } from './Label';

export function Badge({ tone, text }: { tone: Tone; text: string }): ReactElement {
  const { color } = TONES[tone];
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: `${palette[color]}14` }]}>
      <Label look="tiny" color={color}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 6, paddingHorizontal: 7, paddingVertical: 3 },
});
