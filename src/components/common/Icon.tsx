import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette, type PaletteColor } from '@/src/theme/palette';
import { SYMBOLS, type SymbolName } from '@/src/theme/symbols';

interface IconProps {
  name: SymbolName;
  size?: number;
  color?: PaletteColor;
}

/** Hidden from screen readers: the control that holds it carries the words. */
export function Icon({ name, size = 22, color = 'ink' }: IconProps): ReactElement {
  const tint = usePalette()[color];
  const [symbol, glyph] = SYMBOLS[name];
  return (
    <View aria-hidden>
      <SymbolView
        name={symbol}
        size={size}
        tintColor={tint}
        fallback={<MaterialCommunityIcons name={glyph} size={size} color={tint} />}
      />
    </View>
  );
}
