import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/common/Button';
import { Icon } from '@/src/components/common/Icon';
import { Label } from '@/src/components/common/Label';
import { Tappable } from '@/src/components/common/Tappable';
import { BlindCheck } from '@/src/components/compare/BlindCheck';
import { useProjectJobKind } from '@/src/hooks/useProject';
import type { ProjectView } from '@/src/storage/records';
import { GUTTER } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import type { SymbolName } from '@/src/theme/symbols';

import { JobProgressLine } from './JobProgressLine';
import { WashButton } from './WashButton';

interface ToolProps {
  symbol: SymbolName;
  label: string;
  disabled: boolean;
  selected?: boolean;
  onPress: () => void;
}

function Tool({ symbol, label, selected, ...tappable }: ToolProps): ReactElement {
  const palette = usePalette();
  return (
    <Tappable
      aria-label={label}
      aria-expanded={selected}
      {...tappable}
      style={[styles.tool, selected && { backgroundColor: palette.blueTint }]}
    >
      <Icon name={symbol} color={selected ? 'blue' : 'ink'} />
      <Label look="tiny" color={selected ? 'blueInk' : 'mutedInk'} inBar maxFontSizeMultiplier={1.1}>
        {label}
      </Label>
    </Tappable>
  );
}

interface ActionStripProps {
  view: ProjectView;
  /** Only on a tablet, where the controls open in the side column. */
  controlsOpen?: boolean;
  onControls: () => void;
}

/** The tools and the one filled button. A running job takes the strip over, so that it can be watched and cancelled. */
export function ActionStrip({ view, controlsOpen, onControls }: ActionStripProps): ReactElement {
  const { project, report, render } = view;
  const palette = usePalette();
  const jobKind = useProjectJobKind(project.id);
  const [isBlindOpen, setBlindOpen] = useState(false);
  const openExport = (): void => router.navigate(`/project/${project.id}/export`);

  return (
    <View style={[styles.strip, { borderColor: palette.hairline }]}>
      {jobKind && jobKind !== 'prepare' ? (
        <View style={styles.progress}>
          <JobProgressLine projectId={project.id} />
        </View>
      ) : (
        <>
          <Tool symbol="controls" label="Controls" disabled={!report} selected={controlsOpen} onPress={onControls} />
          {render ? (
            <Tool symbol="blind" label="Blind Check" disabled={!view.before} onPress={() => setBlindOpen(true)} />
          ) : (
            <Tool symbol="export" label="Export" disabled={!report} onPress={openExport} />
          )}
          <Tool
            symbol="checklist"
            label="Release Prep"
            disabled={!report}
            onPress={() => router.navigate(`/project/${project.id}/release`)}
          />
          <View style={styles.main}>
            {render ? (
              <Button kind="filled" symbol="export" title="Export" onPress={openExport} />
            ) : (
              <WashButton view={view} />
            )}
          </View>
        </>
      )}
      <BlindCheck visible={isBlindOpen} onClose={() => setBlindOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 6,
    paddingRight: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  tool: {
    flexGrow: 1,
    maxWidth: 110,
    minHeight: 48,
    paddingHorizontal: 6,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  main: { flexGrow: 2, flexShrink: 1, maxWidth: 240, marginLeft: 6 },
  progress: { flex: 1, paddingLeft: GUTTER - 6 },
});
