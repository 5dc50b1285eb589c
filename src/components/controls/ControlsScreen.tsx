import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/src/components/common/Screen';
import { ScrollColumn } from '@/src/components/common/ScrollColumn';
import { CompareSwitch } from '@/src/components/compare/CompareSwitch';
import { Transport } from '@/src/components/compare/Transport';
import { JobSpinner } from '@/src/components/workspace/JobSpinner';
import { useOpenProject } from '@/src/components/workspace/OpenProject';
import { PresetChips } from '@/src/components/workspace/PresetChips';
import { ProjectError } from '@/src/components/workspace/ProjectError';
import { ShortfallCallout } from '@/src/components/workspace/ShortfallCallout';
import { usePalette } from '@/src/theme/palette';

import { ControlList } from './ControlList';

export function ControlsScreen(): ReactElement {
  const view = useOpenProject();
  const palette = usePalette();
  return (
    <Screen title="Controls" grouped actions={<JobSpinner projectId={view.project.id} />}>
      <PresetChips view={view} />
      <ScrollColumn>
        <ProjectError />
        <ControlList view={view} />
        <ShortfallCallout view={view} />
      </ScrollColumn>
      <View style={[styles.player, { borderColor: palette.hairline }]}>
        <CompareSwitch view={view} />
        <Transport compact />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  player: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: 6 },
});
