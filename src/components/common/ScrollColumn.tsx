import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER, READING_WIDTH } from '@/src/theme/measures';

/** The scrolling body of a form or report, kept to a readable width on a tablet. */
export function ScrollColumn({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', padding: GUTTER, paddingBottom: 32, gap: 22 },
});
