import { router } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Capsule, IconButton } from '@/src/components/common/RoundButton';
import { Screen } from '@/src/components/common/Screen';
import { CompareSwitch } from '@/src/components/compare/CompareSwitch';
import { Transport } from '@/src/components/compare/Transport';
import { ControlList } from '@/src/components/controls/ControlList';
import { LEAST_TIMELINE_HEIGHT } from '@/src/components/timeline/measures';
import { Timeline } from '@/src/components/timeline/Timeline';
import { useWindowShape } from '@/src/hooks/useWindowShape';
import { GUTTER, PLAYER_WIDTH, SIDE_COLUMN_WIDTH } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import type { Issue } from 'audio-engine';

import { Charts } from './Charts';
import { Diagnosis, type IssueFocus } from './Diagnosis';
import { markedIssues } from './IssueCard';
import { MainButton } from './MainButton';
import { Meters } from './Meters';
import { useDiagnosis, useOpenProject } from './OpenProject';
import { PresetChips } from './PresetChips';
import { StatusStrip } from './StatusStrip';

/** From this window height a tablet has the large time readout. */
const TALL_TABLET = 900;

interface ToolsProps {
  /** Only where the controls open in the side column. */
  controlsOpen?: boolean;
  onToggleControls: () => void;
}

function Tools({ controlsOpen, onToggleControls }: ToolsProps): ReactElement {
  const { project, report, render, exports } = useOpenProject();
  const canMaster = useDiagnosis()?.canMaster;
  const palette = usePalette();
  const open = (screen: 'controls' | 'export' | 'release') => () => router.navigate(`/project/${project.id}/${screen}`);
  return (
    <Capsule>
      {!render && (
        <IconButton
          symbol="export"
          label="Export"
          disabled={!report && exports.length === 0}
          onPress={open('export')}
        />
      )}
      <IconButton
        symbol="controls"
        label="Controls"
        aria-expanded={controlsOpen}
        disabled={!canMaster}
        style={controlsOpen && { backgroundColor: palette.blueTint }}
        onPress={controlsOpen === undefined ? open('controls') : onToggleControls}
      />
      <IconButton symbol="checklist" label="Release Prep" disabled={!report} onPress={open('release')} />
    </Capsule>
  );
}

/**
 * On an upright phone the diagnosis lies between the waveform and the transport. On a tablet or a phone on its side it
 * has a column of its own, which the controls can take over.
 */
export function WorkspaceScreen(): ReactElement {
  const view = useOpenProject();
  const { project, report, render } = view;
  const shape = useWindowShape();
  const { height } = useWindowDimensions();
  const edge = { borderColor: usePalette().hairline };
  const [focus, setFocus] = useState<IssueFocus | null>(null);
  const [areControlsOpen, setControlsOpen] = useState(false);
  const [isTablet, isSideways] = [shape === 'tablet', shape === 'sideways'];
  const hasSide = isTablet || isSideways;

  const cards = useDiagnosis()?.cards;
  const issues = useMemo(() => cards?.flatMap(markedIssues) ?? [], [cards]);
  const revealIssue = useCallback((issue: Issue) => {
    setControlsOpen(false);
    setFocus({ issue, reveal: true });
  }, []);
  const timelineHeight = Math.max(LEAST_TIMELINE_HEIGHT, Math.round(height * (isTablet ? 0.22 : 0.2)));
  const listening = (
    <>
      <View style={isSideways ? styles.fill : { height: timelineHeight }}>
        <Timeline view={view} issues={issues} selected={focus?.issue} onIssuePress={revealIssue} />
      </View>
      <CompareSwitch view={view} />
    </>
  );
  const meters = report && <Meters report={report} after={render?.after.analysis} withScales={isTablet} />;
  const charts = report && <Charts report={report} render={render} />;
  const diagnosis = (
    <Diagnosis
      focus={focus}
      onFocus={setFocus}
      listening={shape === 'cramped' && listening}
      {...(!isTablet && { meters, charts })}
    />
  );
  const presets = (
    <View style={[styles.presets, edge]}>
      <StatusStrip forControls={hasSide && areControlsOpen} />
      <PresetChips />
    </View>
  );

  return (
    <Screen
      title={project.name}
      actions={
        <Tools
          controlsOpen={hasSide ? areControlsOpen : undefined}
          onToggleControls={() => setControlsOpen(!areControlsOpen)}
        />
      }
    >
      <View style={styles.panes}>
        <View style={[styles.fill, isSideways && styles.sidewaysPlayer]}>
          {shape !== 'cramped' && listening}
          {!isSideways && (
            <>
              <View style={[styles.middle, edge]}>
                {isTablet ? (
                  <ScrollView contentContainerStyle={styles.column}>
                    {meters}
                    {charts}
                  </ScrollView>
                ) : (
                  diagnosis
                )}
              </View>
              {presets}
            </>
          )}
          <Transport roomy={isTablet && height >= TALL_TABLET}>
            <MainButton />
          </Transport>
        </View>
        {hasSide && (
          <View testID="side-column" style={[styles.side, isTablet ? styles.tabletSide : styles.fill, edge]}>
            {areControlsOpen ? (
              <ScrollView contentContainerStyle={styles.column}>
                <ControlList fill="well" />
              </ScrollView>
            ) : (
              diagnosis
            )}
            {isSideways && presets}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  sidewaysPlayer: { minWidth: PLAYER_WIDTH },
  middle: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth },
  presets: { paddingTop: 4, paddingBottom: 2, borderTopWidth: StyleSheet.hairlineWidth },
  side: { borderLeftWidth: StyleSheet.hairlineWidth, borderTopWidth: StyleSheet.hairlineWidth },
  tabletSide: { width: SIDE_COLUMN_WIDTH },
  column: { paddingHorizontal: GUTTER, paddingVertical: 10, gap: 10 },
});
