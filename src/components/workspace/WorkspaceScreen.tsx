import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '@/src/components/common/Screen';
import { CompareSwitch } from '@/src/components/compare/CompareSwitch';
import { Transport } from '@/src/components/compare/Transport';
import { ControlList } from '@/src/components/controls/ControlList';
import { Timeline } from '@/src/components/timeline/Timeline';
import { useIsTablet } from '@/src/hooks/useIsTablet';
import { GUTTER, SIDE_COLUMN_WIDTH } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import { clamp } from 'audio-engine';

import { ActionStrip } from './ActionStrip';
import { Diagnosis, type IssueFocus } from './Diagnosis';
import { MeterGrid } from './MeterGrid';
import { useOpenProject } from './OpenProject';
import { PresetChips } from './PresetChips';
import { ProjectError } from './ProjectError';
import { ShortfallCallout } from './ShortfallCallout';
import { SpectrumChart } from './SpectrumChart';

/** Under this window height a tablet gets the phone's lower waveform and one-row transport. */
const SHORT_TABLET = 900;

export function WorkspaceScreen(): ReactElement {
  const view = useOpenProject();
  const { project, report, render } = view;
  const isTablet = useIsTablet();
  const { height } = useWindowDimensions();
  const isRoomy = isTablet && height >= SHORT_TABLET;
  const edge = { borderColor: usePalette().hairline };
  const [focus, setFocus] = useState<IssueFocus | null>(null);
  const [areControlsOpen, setControlsOpen] = useState(false);

  const meters = report && <MeterGrid before={report.analysis} after={render?.after.analysis} />;
  const spectrum = report && report.analysis.integratedLufs !== null && (
    <SpectrumChart report={report} render={render} />
  );
  const revealIssue = useCallback((index: number) => {
    setControlsOpen(false);
    setFocus({ index, reveal: true });
  }, []);

  return (
    <Screen title={project.name}>
      <View style={styles.panes}>
        <View style={styles.fill}>
          <Timeline
            view={view}
            height={Math.round(clamp(height * (isRoomy ? 0.34 : 0.22), 130, 420))}
            selectedIssue={focus?.index ?? null}
            onIssuePress={revealIssue}
          />
          <CompareSwitch view={view} />
          <View style={[styles.middle, edge]}>
            {isTablet ? (
              <ScrollView contentContainerStyle={styles.column}>
                {meters}
                {spectrum}
              </ScrollView>
            ) : (
              <Diagnosis view={view} focus={focus} onFocus={setFocus} meters={meters} spectrum={spectrum} />
            )}
          </View>
          <PresetChips view={view} />
          <ActionStrip
            view={view}
            controlsOpen={isTablet ? areControlsOpen : undefined}
            onControls={() =>
              isTablet ? setControlsOpen(!areControlsOpen) : router.navigate(`/project/${project.id}/controls`)
            }
          />
          <Transport compact={!isRoomy} />
        </View>
        {isTablet && (
          <View testID="side-column" style={[styles.side, edge]}>
            {areControlsOpen ? (
              <ScrollView contentContainerStyle={styles.column}>
                <ProjectError />
                <ControlList view={view} fill="well" />
                <ShortfallCallout view={view} />
              </ScrollView>
            ) : (
              <Diagnosis view={view} focus={focus} onFocus={setFocus} />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  middle: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth, borderBottomWidth: StyleSheet.hairlineWidth },
  side: {
    width: SIDE_COLUMN_WIDTH,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  column: { paddingHorizontal: GUTTER, paddingVertical: 10, gap: 8 },
});
