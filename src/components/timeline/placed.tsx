// What the UI thread places and redraws as the view moves, without a React render.
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import type { Span } from 'audio-engine';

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

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A stroked path that the UI thread redraws. */
export function LivePath({ path, ...stroke }: PathProps & { path: Readonly<SharedValue<string>> }): ReactElement {
  const shape = useAnimatedProps(() => ({ d: path.value }));
  return <AnimatedPath fill="none" strokeLinecap="round" {...stroke} animatedProps={shape} />;
}

const styles = StyleSheet.create({
  box: { position: 'absolute', left: 0, alignItems: 'center' },
  shade: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
});
