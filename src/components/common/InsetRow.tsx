import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, TOUCH_SIZE } from '@/src/theme/measures';
import type { PaletteColor } from '@/src/theme/palette';

import { Label } from './Label';
import { Tappable, type TappableProps } from './Tappable';

interface InsetRowProps extends Omit<TappableProps, 'children' | 'style'> {
  title: string;
  titleColor?: PaletteColor;
  /** A second line. */
  detail?: string;
  /** Text at the row's end. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function InsetRow({
  title,
  titleColor,
  detail,
  value,
  leading,
  trailing,
  ...tappable
}: InsetRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Label color={titleColor}>{title}</Label>
        {detail && (
          <Label look="secondary" color="mutedInk">
            {detail}
          </Label>
        )}
      </View>
      {value && (
        <Label color="mutedInk" figures style={styles.value}>
          {value}
        </Label>
      )}
      {trailing}
    </>
  );
  return tappable.onPress ? (
    <Tappable {...tappable} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View testID={tappable.testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  words: { flex: 1, gap: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
});
