import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { BAR_TEXT_SCALE } from '@/src/theme/measures';
import { usePalette, type PaletteColor } from '@/src/theme/palette';
import { TEXT_STYLES, type TextRole } from '@/src/theme/typography';

interface LabelProps extends TextProps {
  look?: TextRole;
  color?: PaletteColor;
  /** Tabular figures, for a number that changes. */
  figures?: boolean;
  centered?: boolean;
  /** In a bar of fixed height: one line, with limited growth under large text. */
  inBar?: boolean;
}

export function Label({
  look = 'body',
  color = 'ink',
  figures,
  centered,
  inBar,
  style,
  ...text
}: LabelProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      {...(inBar && { numberOfLines: 1, maxFontSizeMultiplier: BAR_TEXT_SCALE })}
      {...text}
      style={[
        TEXT_STYLES[look],
        { color: palette[color] },
        figures && styles.figures,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
