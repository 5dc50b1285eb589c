import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, ScrollColumn } from '@/src/components/common/Screen';
import { CompareSwitch } from '@/src/components/compare/CompareSwitch';
import { Transport } from '@/src/components/compare/Transport';
import { useOpenProject } from '@/src/components/workspace/OpenProject';
import { PresetChips } from '@/src/components/workspace/PresetChips';
import { StatusStrip } from '@/src/components/workspace/StatusStrip';
import { useWindowShape } from '@/src/hooks/useWindowShape';
import { GUTTER, PLAYER_WIDTH } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';

import { ControlList } from './ControlList';

export function ControlsScreen(): ReactElement {
  const view = useOpenProject();
  const shape = useWindowShape();
  const isSideways = shape === 'sideways';
  const edge = { borderColor: usePalette().hairline };
  return (
    <Screen title="Controls" grouped>
      {shape !== 'cramped' && <PresetChips />}
      <View style={[styles.fill, isSideways && styles.panes]}>
        <View style={styles.fill}>
          <ScrollColumn>
            {shape === 'cramped' && (
              <View style={styles.fullWidth}>
                <PresetChips />
              </View>
            )}
            <ControlList />
          </ScrollColumn>
        </View>
        <View style={[isSideways ? styles.beside : styles.below, edge]}>
          <StatusStrip forControls />
          <CompareSwitch view={view} />
          <Transport />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fullWidth: { margin: -GUTTER },
  panes: { flexDirection: 'row-reverse' },
  below: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: 4 },
  beside: { width: PLAYER_WIDTH, justifyContent: 'flex-end' },
});
