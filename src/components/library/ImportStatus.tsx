import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { cancelImports } from '@/src/actions/importing';
import { Button } from '@/src/components/common/Button';
import { Callout } from '@/src/components/common/Callout';
import { Label } from '@/src/components/common/Label';
import { GUTTER, READING_WIDTH } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';

import type { Importer } from './useImporter';

/** An import under way, or why it was refused. Not a dialog: iOS cannot show one while the picker closes. */
export function ImportStatus({ importer: { progress, error, dismiss } }: { importer: Importer }): ReactElement | null {
  const palette = usePalette();
  if (error !== null) {
    return (
      <View style={styles.status}>
        <Callout tone="fail" message={error}>
          <Button title="OK" onPress={dismiss} />
        </Callout>
      </View>
    );
  }
  if (progress === null) return null;
  return (
    <View style={[styles.status, styles.progress]}>
      <ActivityIndicator aria-hidden color={palette.blue} />
      <Label look="secondary" role="status" numberOfLines={2} style={styles.words}>
        {progress}
      </Label>
      <Button title="Cancel" kind="plain" onPress={() => void cancelImports()} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', padding: GUTTER },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 4 },
  words: { flex: 1, minWidth: 0 },
});
