import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/src/components/common/RoundButton';
import type { SymbolName } from '@/src/theme/symbols';

import { usePlayback, usePlayer } from './usePlayer';

const SKIP_MS = 15_000;

export function PlayButtons({ gap }: { gap: number }): ReactElement {
  const { canPlay, play, pause, skip } = usePlayer();
  const { playing } = usePlayback();
  const button = (label: string, symbol: SymbolName, size: number, onPress: () => void): ReactElement => (
    <IconButton label={label} symbol={symbol} size={size} color="ink" disabled={!canPlay} onPress={onPress} />
  );
  return (
    <View style={[styles.row, { gap }]}>
      {button('Back 15 seconds', 'skipBack', 24, () => skip(-SKIP_MS))}
      {playing ? button('Pause', 'pause', 40, pause) : button('Play', 'play', 40, play)}
      {button('Forward 15 seconds', 'skipForward', 24, () => skip(SKIP_MS))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
});
