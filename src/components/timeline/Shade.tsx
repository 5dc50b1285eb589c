import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Span } from 'audio-engine';

import { xOf, type Viewport } from './viewport';

/** Far enough past the screen's edge to hide a border. */
const OVERHANG = 4;

interface ShadeProps extends ViewProps {
  viewport: SharedValue<Viewport>;
  passage: Readonly<SharedValue<Span | null>>;
}

/** A box over a passage, cut to the screen so that a zoomed-in hour never makes a huge view. */
export function Shade({ viewport, passage, style, ...view }: ShadeProps): ReactElement {
  const place = useAnimatedStyle(() => {
    if (!passage.value) return { opacity: 0, left: 0, width: 0 };
    const left = Math.max(-OVERHANG, xOf(viewport.value, passage.value.startMs));
    const right = Math.min(viewport.value.width + OVERHANG, xOf(viewport.value, passage.value.endMs));
    return { opacity: right >= left ? 1 : 0, left, width: Math.max(2, right - left) };
  });
  return <Animated.View {...view} style={[styles.shade, style, place]} />;
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
});
