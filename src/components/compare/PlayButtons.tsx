import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/common/Icon';
import { Tappable } from '@/src/components/common/Tappable';
import { TOUCH_SIZE } from '@/src/theme/measures';
import type { SymbolName } from '@/src/theme/symbols';

import { usePlayback, usePlayer } from './usePlayer';

const SKIP_MS = 15_000;

export function PlayButtons({ gap }: { gap: number }): ReactElement {
  const { canPlay, play, pause, skip } = usePlayer();
  const { playing } = usePlayback();
  const button = (label: string, symbol: SymbolName, size: number, onPress: () => void): ReactElement => (
    <Tappable aria-label={label} disabled={!canPlay} onPress={onPress} style={styles.button}>
      <Icon name={symbol} size={size} />
    </Tappable>
  );
  return (
    <View style={[styles.row, { gap }]}>
      {button('Back 15 seconds', 'skipBack', 26, () => skip(-SKIP_MS))}
      {playing ? button('Pause', 'pause', 42, pause) : button('Play', 'play', 42, play)}
      {button('Forward 15 seconds', 'skipForward', 26, () => skip(SKIP_MS))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  button: { width: TOUCH_SIZE + 4, height: TOUCH_SIZE + 4, alignItems: 'center', justifyContent: 'center' },
});
