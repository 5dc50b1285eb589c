import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CARD_RADIUS, GUTTER, TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette, type PaletteColor } from '@/src/theme/palette';
import type { SymbolName } from '@/src/theme/symbols';

import { Icon } from './Icon';
import { Label } from './Label';
import { Tappable, type TappableProps } from './Tappable';

type ButtonKind = 'filled' | 'tinted' | 'plain' | 'destructive';

const KINDS: Record<ButtonKind, { fill: PaletteColor | null; ink: PaletteColor }> = {
  filled: { fill: 'blueFill', ink: 'onFill' },
  tinted: { fill: 'blueTint', ink: 'blueInk' },
  plain: { fill: null, ink: 'blueInk' },
  destructive: { fill: 'redFill', ink: 'onFill' },
};

interface ButtonProps extends Omit<TappableProps, 'children'> {
  title: string;
  /** A screen has at most one filled button. */
  kind?: ButtonKind;
  symbol?: SymbolName;
  busy?: boolean;
  /** In a bar of fixed height, where it has little width to spare. */
  inBar?: boolean;
}

export function Button({
  title,
  kind = 'tinted',
  symbol,
  busy,
  inBar,
  disabled,
  style,
  ...tappable
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { fill, ink } = KINDS[kind];
  return (
    <Tappable
      aria-label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      {...tappable}
      style={[styles.button, inBar && styles.inBar, fill && { backgroundColor: palette[fill] }, style]}
    >
      {busy ? <ActivityIndicator color={palette[ink]} /> : symbol && <Icon name={symbol} size={20} color={ink} />}
      <Label
        look={kind === 'filled' && !inBar ? 'headline' : 'strong'}
        color={ink}
        centered
        maxFontSizeMultiplier={inBar ? 1.1 : 1.6}
        style={styles.title}
      >
        {title}
      </Label>
    </Tappable>
  );
}

/** Buttons side by side, which stack when their titles do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.slot}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: CARD_RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  inBar: { paddingHorizontal: 6, paddingVertical: 0, gap: 6 },
  title: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  slot: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
