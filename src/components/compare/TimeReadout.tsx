import { useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';

import { usePalette } from '@/src/theme/palette';
import { TEXT_STYLES } from '@/src/theme/typography';

import { usePlayer } from './usePlayer';

// An input is the one view whose text the UI thread can change without a React render.
const LiveText = Animated.createAnimatedComponent(TextInput);

/** "03:07.25". A track lasts an hour at most, so the minutes always fit two digits. */
function readoutOf(positionMs: number): string {
  'worklet';
  const parts = [positionMs / 60_000, (positionMs / 1000) % 60, (positionMs / 10) % 100];
  const [minutes, seconds, hundredths] = parts.map((part) => String(Math.floor(part)).padStart(2, '0'));
  return `${minutes}:${seconds}.${hundredths}`;
}

/** Hidden from screen readers, which get the position from the waveform. */
export function TimeReadout({ fontSize, centered }: { fontSize: number; centered: boolean }): ReactElement {
  const { playhead } = usePlayer();
  const text = useAnimatedProps(() => ({ text: readoutOf(playhead.value) }) as TextInputProps);
  // The UI thread writes only when the playhead moves, which a paused one does not. An input takes
  // its default only as it mounts, hence the key.
  const [mountedAtMs, setMountedAtMs] = useState(0);
  useLayoutEffect(() => setMountedAtMs(playhead.get()), [playhead]);
  const size = { fontSize, width: fontSize * 4.8, height: Math.ceil(fontSize * 1.25) };
  return (
    <View aria-hidden style={styles.untouchable}>
      <LiveText
        key={mountedAtMs}
        testID="time-readout"
        readOnly
        tabIndex={-1}
        allowFontScaling={false}
        defaultValue={readoutOf(mountedAtMs)}
        animatedProps={text}
        style={[styles.text, size, { color: usePalette().ink, textAlign: centered ? 'center' : 'left' }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  text: { fontFamily: TEXT_STYLES.readout.fontFamily, fontVariant: ['tabular-nums'], padding: 0 },
});
