import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/common/Icon';
import { Tappable } from '@/src/components/common/Tappable';
import { CARD_RADIUS, TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';

interface DisclosureProps {
  summary: ReactNode;
  open: boolean;
  onToggle: () => void;
  testID?: string;
  children: ReactNode;
}

/** A card that opens to show more. */
export function Disclosure({ summary, open, onToggle, testID, children }: DisclosureProps): ReactElement {
  const palette = usePalette();
  return (
    <View testID={testID} style={[styles.card, { backgroundColor: palette.well }]}>
      <Tappable aria-expanded={open} onPress={onToggle} style={styles.summary}>
        {summary}
        <Icon name={open ? 'collapse' : 'expand'} size={18} color="mutedInk" />
      </Tappable>
      {open && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS },
  summary: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12 },
  body: { paddingHorizontal: 12, paddingBottom: 12, gap: 10 },
});
