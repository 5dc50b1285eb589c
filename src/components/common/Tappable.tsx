import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TappableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A button that shows when it is pressed or disabled. */
export function Tappable({ style, disabled, ...pressable }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressable}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.35 },
});
