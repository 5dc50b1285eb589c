import { useFocusEffect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/src/components/common/Label';
import { IconButton } from '@/src/components/common/RoundButton';
import { useSize } from '@/src/hooks/useSize';
import { GUTTER } from '@/src/theme/measures';
import type { SymbolName } from '@/src/theme/symbols';
import { formatTime } from 'audio-engine';

import { readoutWidth, TimeReadout } from './TimeReadout';
import { usePlayback, usePlayer } from './usePlayer';

const SKIP_MS = 15_000;
const SMALL_READOUT = 17;
/** Both ends ask for this, which centres Play where there is room. Where there is not, the time gives way first. */
const END_WIDTH = 132;

function PlayButtons({ gap }: { gap: number }): ReactElement {
  const { canPlay, play, pause, skip } = usePlayer();
  const { playing } = usePlayback();
  const button = (label: string, symbol: SymbolName, size: number, onPress: () => void): ReactElement => (
    <IconButton label={label} symbol={symbol} size={size} color="ink" disabled={!canPlay} onPress={onPress} />
  );
  return (
    <View style={[styles.buttons, { gap }]}>
      {button('Back 15 seconds', 'skipBack', 24, () => skip(-SKIP_MS))}
      {playing ? button('Pause', 'pause', 40, pause) : button('Play', 'play', 40, play)}
      {button('Forward 15 seconds', 'skipForward', 24, () => skip(SKIP_MS))}
    </View>
  );
}

interface TransportProps {
  /** A large readout stands over the buttons. */
  roomy?: boolean;
  /** The screen's main button. */
  children?: ReactNode;
}

export function Transport({ roomy, children }: TransportProps): ReactElement {
  const { durationMs, holdOpen } = usePlayer();
  const [timeRoom, measureTime] = useSize(END_WIDTH);
  // Sound never plays on behind a screen that has no way to stop it.
  useFocusEffect(holdOpen);

  return (
    <View style={[styles.transport, roomy && styles.roomy]}>
      {roomy && <TimeReadout fontSize={34} centered precise />}
      <View style={styles.row}>
        <View onLayout={measureTime} style={styles.time}>
          {!roomy && (
            <TimeReadout fontSize={SMALL_READOUT} precise={timeRoom.width >= readoutWidth(SMALL_READOUT, true)} />
          )}
          <Label look={roomy ? 'footnote' : 'tiny'} color="mutedInk" figures inBar maxFontSizeMultiplier={1.1}>
            {`${roomy ? 'Length' : 'of'} ${formatTime(durationMs)}`}
          </Label>
        </View>
        <PlayButtons gap={roomy ? 4 : 0} />
        <View style={children ? styles.main : styles.empty}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  transport: { alignItems: 'center', paddingHorizontal: GUTTER },
  roomy: { paddingTop: 6 },
  row: { alignSelf: 'stretch', height: 56, flexDirection: 'row', alignItems: 'center' },
  buttons: { flexDirection: 'row' },
  time: { flexBasis: END_WIDTH, flexGrow: 1, flexShrink: 20, minWidth: readoutWidth(SMALL_READOUT, false) },
  main: { flexBasis: END_WIDTH, flexGrow: 1, flexShrink: 1, paddingLeft: 4, alignItems: 'flex-end' },
  empty: { flexBasis: END_WIDTH, flexGrow: 1, flexShrink: 20 },
});
