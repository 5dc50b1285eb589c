import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useProjectJobKind } from '@/src/hooks/useProject';
import { TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';

export function JobSpinner({ projectId }: { projectId: string }): ReactElement | null {
  const palette = usePalette();
  return (
    useProjectJobKind(projectId) && (
      <ActivityIndicator aria-label="Rendering" color={palette.blue} style={styles.spinner} />
    )
  );
}

const styles = StyleSheet.create({
  spinner: { width: TOUCH_SIZE },
});
