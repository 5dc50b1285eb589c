import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type ScrollViewProps } from 'react-native';

/** Messages that stay in view. They scroll in place where they would crowd out the rest of the window. */
export function PinnedNotes({ style, ...scroll }: ScrollViewProps): ReactElement {
  const maxHeight = Math.max(150, useWindowDimensions().height * 0.28);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.notes}
      {...scroll}
      style={[styles.frame, { maxHeight }, style]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0 },
  notes: { gap: 8 },
});
