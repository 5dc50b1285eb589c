import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, READING_WIDTH } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';

/** Stays in view under a ScrollColumn. */
export function FooterBar({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.bar, { borderColor: palette.hairline }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth, flexShrink: 0 },
  column: {
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    gap: 8,
  },
});
