import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { usePalette } from '@/src/theme/palette';

/** A stack of screens that draw their own headers. */
export function ScreenStack(): ReactElement {
  const palette = usePalette();
  // From iOS 26 a swipe anywhere would go back, and take the drags meant for the waveform and the sliders.
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: palette.page },
      }}
    />
  );
}
