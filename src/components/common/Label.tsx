import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { usePalette, type PaletteColor } from '@/src/theme/palette';
import { BAR_TEXT_SCALE, BROWSER_TEXT_SCALE, MAX_TEXT_SCALE, TEXT_STYLES, type TextRole } from '@/src/theme/typography';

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
  const face = TEXT_STYLES[look];
  const maxScale = text.maxFontSizeMultiplier ?? (inBar ? BAR_TEXT_SCALE : MAX_TEXT_SCALE);
  const scale = Math.min(BROWSER_TEXT_SCALE, maxScale);
  return (
    <Text
      numberOfLines={inBar ? 1 : undefined}
      {...text}
      maxFontSizeMultiplier={maxScale}
      style={[
        face,
        { color: palette[color], fontSize: face.fontSize * scale, lineHeight: face.lineHeight * scale },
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
