import { useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';

import { usePalette } from '@/src/theme/palette';
import { TEXT_STYLES } from '@/src/theme/typography';

import { usePlayer } from './usePlayer';

// An input is the one view whose text the UI thread can change without a React render.
const LiveText = Animated.createAnimatedComponent(TextInput);

/** "03:07.25" or "03:07". A track lasts an hour at most, so the minutes always fit two digits. */
function readoutOf(positionMs: number, precise: boolean): string {
  'worklet';
  const parts = [positionMs / 60_000, (positionMs / 1000) % 60, (positionMs / 10) % 100];
  const [minutes, seconds, hundredths] = parts.map((part) => String(Math.floor(part)).padStart(2, '0'));
  return precise ? `${minutes}:${seconds}.${hundredths}` : `${minutes}:${seconds}`;
}

export function readoutWidth(fontSize: number, precise: boolean): number {
  return Math.ceil(fontSize * (precise ? 4.7 : 3));
}

interface TimeReadoutProps {
  fontSize: number;
  /** With hundredths. */
  precise: boolean;
  centered?: boolean;
}

/** Hidden from screen readers, which get the position from the waveform. */
export function TimeReadout({ fontSize, precise, centered }: TimeReadoutProps): ReactElement {
  const { playhead } = usePlayer();
  const text = useAnimatedProps(() => ({ text: readoutOf(playhead.value, precise) }) as TextInputProps);
  // The UI thread writes only when the playhead moves, which a paused one does not. An input takes
  // its default only as it mounts, hence the key.
  const [mountedAtMs, setMountedAtMs] = useState(0);
  useLayoutEffect(() => setMountedAtMs(playhead.get()), [playhead, precise]);
  const atMount = readoutOf(mountedAtMs, precise);
  const size = { fontSize, width: readoutWidth(fontSize, precise), height: Math.ceil(fontSize * 1.25) };
  return (
    <View aria-hidden style={styles.untouchable}>
      <LiveText
        key={atMount}
        testID="time-readout"
        readOnly
        tabIndex={-1}
        allowFontScaling={false}
        defaultValue={atMount}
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
