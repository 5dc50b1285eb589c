import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A stroked path that the UI thread redraws. */
export function LivePath({ path, ...stroke }: PathProps & { path: Readonly<SharedValue<string>> }): ReactElement {
  const shape = useAnimatedProps(() => ({ d: path.value }));
  return <AnimatedPath fill="none" strokeLinecap="round" {...stroke} animatedProps={shape} />;
}
