import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SOFT_SHADOW, TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette, type PaletteColor } from '@/src/theme/palette';
import type { SymbolName } from '@/src/theme/symbols';

import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  symbol: SymbolName;
  /** What a screen reader says. */
  label: string;
  color?: PaletteColor;
  size?: number;
}

export function IconButton({ symbol, label, color = 'blue', size, style, ...tappable }: IconButtonProps): ReactElement {
  return (
    <Tappable aria-label={label} {...tappable} style={[styles.disc, style]}>
      <Icon name={symbol} size={size} color={color} />
    </Tappable>
  );
}

/** What a header's buttons float on: glass where the system has it, a soft shadow elsewhere. */
export function Capsule({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  return isLiquidGlassAvailable() && isGlassEffectAPIAvailable() ? (
    <GlassView isInteractive style={styles.capsule}>
      {children}
    </GlassView>
  ) : (
    <View style={[styles.capsule, { backgroundColor: palette.surface, boxShadow: SOFT_SHADOW }]}>{children}</View>
  );
}

export function RoundButton(button: IconButtonProps): ReactElement {
  return (
    <Capsule>
      <IconButton {...button} />
    </Capsule>
  );
}

const styles = StyleSheet.create({
  capsule: { flexDirection: 'row', borderRadius: TOUCH_SIZE / 2 },
  disc: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
