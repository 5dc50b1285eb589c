import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type TapGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePlayback, usePlayer } from '@/src/components/compare/usePlayer';

import { timeSliderProps } from './timeSlider';
import type { Viewport } from './viewport';

/** The waveform as a control: a tap seeks, and a screen reader or keyboard finds a slider. */
export function SeekSurface({ viewport, tap }: { viewport: SharedValue<Viewport>; tap: TapGesture }): ReactElement {
  const { playhead, scrubMs, durationMs, skip } = usePlayer();
  const { playing } = usePlayback();
  const [spokenMs, setSpokenMs] = useState(0);
  const stepMs = playing ? 1000 : 100;
  useAnimatedReaction(
    () => (scrubMs.value === null ? Math.floor((playhead.value + 50) / stepMs) * stepMs : null),
    (ms, lastMs) => {
      if (ms !== null && ms !== lastMs) scheduleOnRN(setSpokenMs, ms);
    },
  );
  return (
    <GestureDetector gesture={tap}>
      <View
        {...timeSliderProps({ label: 'Playback position', ms: spokenMs, durationMs, viewport, onMove: skip })}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
