import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GROUP_RADIUS, GUTTER } from '@/src/theme/measures';
import { usePalette, type PaletteColor } from '@/src/theme/palette';

import { Label } from './Label';

interface InsetGroupProps {
  title?: string;
  footnote?: string | null;
  /** `well` on the plain page. */
  fill?: PaletteColor;
  children: ReactNode;
}

/** Rows on a rounded card, with a hairline between each two. */
export function InsetGroup({ title, footnote, fill = 'surface', children }: InsetGroupProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.group}>
      {title && (
        <Label look="section" color="mutedInk" role="heading" style={styles.inset}>
          {title}
        </Label>
      )}
      <View style={[styles.card, { backgroundColor: palette[fill] }]}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={[styles.hairline, { backgroundColor: palette.hairline }]} />}
              {row}
            </Fragment>
          ))}
      </View>
      {footnote && (
        <Label look="footnote" color="mutedInk" style={styles.inset}>
          {footnote}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  inset: { paddingHorizontal: GUTTER },
  card: { borderRadius: GROUP_RADIUS, overflow: 'hidden' },
  hairline: { height: StyleSheet.hairlineWidth, marginLeft: GUTTER },
});
