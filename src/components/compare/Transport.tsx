import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/common/Icon';
import { Label } from '@/src/components/common/Label';
import { Tappable } from '@/src/components/common/Tappable';
import { GUTTER, TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import { selectionHaptic } from '@/src/utils/haptics';
import { formatTime } from 'audio-engine';

import { PlayButtons } from './PlayButtons';
import { TimeReadout } from './TimeReadout';
import { usePlayback, usePlayer } from './usePlayer';

function LoopButton(): ReactElement {
  const palette = usePalette();
  const { canPlay, toggleLoop } = usePlayer();
  const { looping } = usePlayback();
  return (
    <Tappable
      role="switch"
      aria-label="Loop"
      aria-checked={looping}
      disabled={!canPlay}
      style={[styles.loop, looping && { backgroundColor: `${palette.loop}55` }]}
      onPress={() => {
        toggleLoop();
        selectionHaptic();
      }}
    >
      <Icon name="loop" color={looping ? 'ink' : 'mutedInk'} />
    </Tappable>
  );
}

/** Compact is one row; otherwise a large readout stands over the buttons. */
export function Transport({ compact = false }: { compact?: boolean }): ReactElement {
  const { durationMs, holdOpen } = usePlayer();
  // Sound never plays on behind a screen that has no way to stop it.
  useFocusEffect(holdOpen);

  return (
    <View style={styles.transport}>
      {!compact && <TimeReadout fontSize={34} centered />}
      <View style={styles.row}>
        <View style={styles.side}>
          {compact && <TimeReadout fontSize={19} centered={false} />}
          <Label look={compact ? 'tiny' : 'footnote'} color="mutedInk" figures inBar>
            {`${compact ? 'of' : 'Length'} ${formatTime(durationMs)}`}
          </Label>
        </View>
        <PlayButtons gap={compact ? 2 : 14} />
        <View style={[styles.side, styles.end]}>
          <LoopButton />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  transport: { alignItems: 'center', paddingHorizontal: GUTTER },
  row: { alignSelf: 'stretch', height: 56, flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1 },
  end: { alignItems: 'flex-end' },
  loop: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
