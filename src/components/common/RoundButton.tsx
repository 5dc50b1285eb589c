import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SOFT_SHADOW, TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette, type PaletteColor } from '@/src/theme/palette';
import type { SymbolName } from '@/src/theme/symbols';

import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface RoundButtonProps extends Omit<TappableProps, 'children'> {
  symbol: SymbolName;
  /** What a screen reader says. */
  label: string;
  color?: PaletteColor;
}

/** The floating header button: glass where the system has it, a soft shadow elsewhere. */
export function RoundButton({ symbol, label, color = 'blue', ...tappable }: RoundButtonProps): ReactElement {
  const palette = usePalette();
  const icon = <Icon name={symbol} color={color} />;
  return (
    <Tappable aria-label={label} {...tappable}>
      {isLiquidGlassAvailable() && isGlassEffectAPIAvailable() ? (
        <GlassView isInteractive style={styles.disc}>
          {icon}
        </GlassView>
      ) : (
        <View style={[styles.disc, { backgroundColor: palette.surface, boxShadow: SOFT_SHADOW }]}>{icon}</View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
