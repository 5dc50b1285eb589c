import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/common/Icon';
import { Label } from '@/src/components/common/Label';
import { Tappable } from '@/src/components/common/Tappable';
import { TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette, type PaletteColor } from '@/src/theme/palette';
import type { SymbolName } from '@/src/theme/symbols';
import { useIsLargeText } from '@/src/theme/typography';

interface DisclosureProps {
  symbol: SymbolName;
  color: PaletteColor;
  title: string;
  detail: string;
  badge?: ReactNode;
  open: boolean;
  onToggle: () => void;
  testID: string;
  children: ReactNode;
}

/** A row of an inset group that opens to show more. */
export function Disclosure(props: DisclosureProps): ReactElement {
  const { symbol, color, title, detail, badge, open, onToggle, testID, children } = props;
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  return (
    <View testID={testID}>
      <Tappable aria-expanded={open} onPress={onToggle} style={styles.summary}>
        <View style={[styles.disc, { backgroundColor: palette[color] }]}>
          <Icon name={symbol} size={16} color="onFill" />
        </View>
        <View style={isLargeText ? styles.stacked : styles.beside}>
          <View style={!isLargeText && styles.fill}>
            <Label look="strong">{title}</Label>
            <Label look="footnote" color="mutedInk" figures>
              {detail}
            </Label>
          </View>
          <View style={styles.badge}>{badge}</View>
        </View>
        <Icon name={open ? 'collapse' : 'expand'} size={16} color="mutedInk" />
      </Tappable>
      {open && <View style={styles.body}>{children}</View>}
    </View>
  );
}

/** A named line of what an open row has to say. */
export function Fact({ name, text }: { name: string; text: string }): ReactElement {
  return (
    <View accessible>
      <Label look="chip" color="mutedInk">
        {name}
      </Label>
      <Label look="secondary">{text}</Label>
    </View>
  );
}

export function FactRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.facts}>{children}</View>;
}

const styles = StyleSheet.create({
  summary: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 9,
  },
  disc: { width: 28, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center', marginRight: 4 },
  beside: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  stacked: { flex: 1, gap: 2 },
  badge: { flexDirection: 'row' },
  fill: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, rowGap: 8 },
  body: { paddingHorizontal: 12, paddingTop: 2, paddingBottom: 14, gap: 10 },
});
