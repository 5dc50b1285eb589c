import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { xOf, type Viewport } from './viewport';

interface AtTimeProps extends ViewProps {
  viewport: SharedValue<Viewport>;
  ms: number | Readonly<SharedValue<number>>;
  width: number;
}

/** A box centred on a moment of the track, which the UI thread keeps there. */
export function AtTime({ viewport, ms, width, style, ...view }: AtTimeProps): ReactElement {
  const place = useAnimatedStyle(() => {
    const x = xOf(viewport.value, typeof ms === 'number' ? ms : ms.value);
    return { transform: [{ translateX: Math.max(-width, Math.min(viewport.value.width + width, x)) - width / 2 }] };
  });
  return <Animated.View {...view} style={[styles.box, { width }, style, place]} />;
}

const styles = StyleSheet.create({
  box: { position: 'absolute', left: 0, alignItems: 'center' },
});
